import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDensity, useIsLargeText } from "../density";
import { Text } from "../text";
import { RADIUS } from "../theme/tokens";
import { Touchable } from "./touchable";

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Narrows the padding of the segments. Defaults to true for more than three. */
  isDense?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isDense = options.length > 3,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { controlHeight } = useDensity();
  const regularPadding = useIsLargeText() ? 4 : 10;
  const padding = isDense ? 1 : regularPadding;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={styles.segment(controlHeight)}
          >
            <View style={[styles.face(padding), isSelected && styles.selectedFace]}>
              <Text size="label" tone={isSelected ? "text" : "muted"} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Segments that do not fit wrap, so that no label is truncated.
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.card,
    backgroundColor: theme.colors.field,
  },
  segment: (minSize: number) => ({
    minWidth: minSize,
    minHeight: minSize,
    flexGrow: 1,
    flexShrink: 1,
    padding: 2,
    borderRadius: RADIUS.card,
  }),
  face: (paddingHorizontal: number) => ({
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal,
    borderRadius: RADIUS.control,
  }),
  selectedFace: {
    backgroundColor: theme.colors.raised,
    boxShadow: "0 1px 2px rgba(0, 0, 0, 0.12)",
  },
}));
