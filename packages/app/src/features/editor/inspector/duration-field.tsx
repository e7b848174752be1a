import { LIMITS } from "@taptrail/protocol/limits";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Field } from "@/ui/controls/field";
import { NumberField } from "@/ui/controls/number-field";
import { Slider } from "@/ui/controls/slider";
import { Column, Row } from "@/ui/stack";
import { useEditorEdits } from "../state/use-editor-edits";

const STEP_MS = 50;

export function DurationField({ value }: { value: number }): ReactNode {
  const { updateSelection, commitSelection } = useEditorEdits();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  return (
    <Field label="Duration">
      <Row gap={12} style={styles.row}>
        <Column fill>
          <Slider
            label="Duration"
            value={value}
            min={LIMITS.transitionMs.min}
            max={LIMITS.transitionMs.max}
            step={STEP_MS}
            onPreview={setDraggedValue}
            onCommit={(durationMs) => updateSelection({ durationMs })}
          />
        </Column>
        <Column style={styles.number}>
          <NumberField
            label="Duration"
            isLabelHidden
            unit="ms"
            value={draggedValue ?? value}
            onCommit={(durationMs) => commitSelection({ durationMs })}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" }, number: { width: 96 } });
