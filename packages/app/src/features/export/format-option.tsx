import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { Icon } from "@/ui/icon";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";

interface FormatOptionProps {
  label: string;
  description: string;
  icon: LucideIcon;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function FormatOption({
  description,
  icon,
  isSelected,
  ...props
}: FormatOptionProps): ReactNode {
  const tone = isSelected ? "accent" : "muted";
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={description}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Column gap={2} fill>
        <Text font="medium">{props.label}</Text>
        <Text size="small" tone="muted">
          {description}
        </Text>
      </Column>
      <Icon icon={isSelected ? CircleCheck : Circle} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.outline,
  },
  selected: { borderColor: theme.colors.accent, backgroundColor: theme.colors.selected },
}));
