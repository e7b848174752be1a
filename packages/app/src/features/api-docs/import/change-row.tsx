import { excerptDifference } from "@taptrail/core/api-docs/update/excerpt";
import type { OfferedChange } from "@taptrail/core/api-docs/update/three-way";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { CheckMark } from "@/ui/controls/check-mark";
import { Touchable } from "@/ui/controls/touchable";
import { useFontScale } from "@/ui/density";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

interface ChangeRowProps {
  /** The endpoint or environment that `change` belongs to. */
  title: string;
  change: OfferedChange;
  isTaken: boolean;
  onToggle(): void;
}

function ValueLine({
  label,
  text,
  isKept,
}: {
  label: string;
  text: string;
  isKept: boolean;
}): ReactNode {
  const fontScale = useFontScale();
  return (
    <Row style={styles.valueLine}>
      <Text size="small" tone="muted" style={styles.valueLabel(fontScale)}>
        {label}
      </Text>
      <Column fill>
        <Text
          size="small"
          font={text ? "mono" : "regular"}
          tone={isKept ? "text" : "muted"}
          style={styles.value}
        >
          {text || "None"}
        </Text>
      </Column>
    </Row>
  );
}

export function ChangeRow({ title, change, isTaken, onToggle }: ChangeRowProps): ReactNode {
  const [currentText, fileText] = excerptDifference(change.currentText, change.fileText);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTaken}
      label={`${title}: ${change.label}`}
      accessibilityHint={`From ${currentText || "none"} to ${fileText || "none"}`}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckMark isChecked={isTaken} />
      <Column gap={2} fill>
        <Row>
          <Text size="label">{change.label}</Text>
          {change.isConflict && <Pill tone="warning" label="Edited here" />}
        </Row>
        <ValueLine label="Now" text={currentText} isKept={!isTaken} />
        <ValueLine label="File" text={fileText} isKept={isTaken} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    _web: { outlineOffset: -2 },
  },
  valueLine: { alignItems: "flex-start" },
  valueLabel: (fontScale: number) => ({ minWidth: 32 * fontScale, flexShrink: 0 }),
  value: { _web: { overflowWrap: "anywhere" } },
});
