import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity, useIsLargeText } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";

export const OPTION_GAP = 6;

interface OptionGridProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; shortLabel?: string; icon: LucideIcon }[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Receives the option that is hovered or focused, and null when none is. */
  onHighlight?(value: Value | null): void;
}

/** A radio group of icons with labels, three to a row, or two with large text. */
export function OptionGrid<Value extends string>(props: OptionGridProps<Value>): ReactNode {
  const { options, onChange, onHighlight } = props;
  const { controlHeight } = useDensity();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.options}>
      {options.map(({ value, label, shortLabel = label, icon }) => {
        const isChosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isChosen}
            onPress={() => isChosen || onChange(value)}
            onHoverIn={() => onHighlight?.(value)}
            onHoverOut={() => onHighlight?.(null)}
            onFocus={() => onHighlight?.(value)}
            onBlur={() => onHighlight?.(null)}
            style={[styles.option(controlHeight, isLargeText), isChosen && styles.chosenOption]}
          >
            <Icon icon={icon} size={15} />
            <Text size="label" numberOfLines={1}>
              {shortLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { flexDirection: "row", flexWrap: "wrap", gap: OPTION_GAP },
  option: (minHeight: number, isLargeText: boolean) => ({
    minHeight,
    flexBasis: isLargeText ? "45%" : "30%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.outline,
  }),
  chosenOption: { borderColor: theme.colors.accent, backgroundColor: theme.colors.selected },
}));
