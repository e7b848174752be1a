import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDensity } from "../density";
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
  /** Narrows the padding of the segments. Defaults to true for more than four. */
  isDense?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isDense = options.length > 4,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { controlHeight } = useDensity();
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
            <View
              style={[styles.face, isDense && styles.narrowFace, isSelected && styles.selectedFace]}
            >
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
  track: { flexDirection: "row", borderRadius: RADIUS.card, backgroundColor: theme.colors.field },
  segment: (minHeight: number) => ({
    minHeight,
    flexGrow: 1,
    flexShrink: 1,
    padding: 2,
    borderRadius: RADIUS.card,
  }),
  face: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
  narrowFace: { paddingHorizontal: 1 },
  selectedFace: { backgroundColor: theme.colors.page, boxShadow: "0 1px 2px rgba(0, 0, 0, 0.12)" },
}));
