import { LIMITS } from "@taptrail/protocol/limits";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { NumberField } from "@/features/drafts/number-field";
import { Field } from "@/ui/controls/field";
import { Slider } from "@/ui/controls/slider";
import { Column, Row } from "@/ui/stack";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { createHotspotSource } from "./field-sources";

const STEP_MS = 50;

export function DurationField({ value }: { value: number }): ReactNode {
  const { selection } = useEditor();
  const { updateSelection } = useEditorEdits();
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
            previewValue={draggedValue}
            source={createHotspotSource(
              selection,
              "durationMs",
              (hotspot) => hotspot.durationMs,
              (durationMs) => ({ durationMs }),
            )}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" }, number: { width: 96 } });
