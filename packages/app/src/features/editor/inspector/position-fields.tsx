import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { NumberField } from "@/features/drafts/number-field";
import { Row } from "@/ui/stack";
import { useEditor } from "../state/editor-context";
import { createHotspotSource } from "./field-sources";

const FIELD_ROWS = [
  [
    { field: "x", label: "Left", dimension: "width" },
    { field: "y", label: "Top", dimension: "height" },
  ],
  [
    { field: "w", label: "Width", dimension: "width" },
    { field: "h", label: "Height", dimension: "height" },
  ],
] as const;

/** The hotspot's rectangle in image pixels, for exact values and for use without a pointer. */
export function PositionFields({ hotspot }: { hotspot: Hotspot }): ReactNode {
  const { screen } = useEditor();
  return FIELD_ROWS.map((fields) => (
    <Row key={fields[0].field} gap={12} style={styles.row}>
      {fields.map(({ field, label, dimension }) => (
        <NumberField
          key={`${field}/${screen[dimension]}`}
          fill
          label={label}
          unit="px"
          source={createHotspotSource(
            [hotspot],
            field,
            (row) => Math.round(row[field] * screen[dimension]),
            (valuePx) => ({ [field]: valuePx / screen[dimension] }),
          )}
        />
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
