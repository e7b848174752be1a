import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";
import { Text } from "./text";
import { RADIUS } from "./theme/tokens";

export type PillTone = "muted" | "accent" | "success" | "warning" | "danger" | "shared";

interface PillProps {
  label: string;
  tone?: PillTone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = "muted", icon }: PillProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.pill(tone)}>
        {icon && <Icon icon={icon} tone={tone} size={12} />}
        <Text size="caption" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Keeps the pill at its own width inside a column.
  container: { flexDirection: "row", maxWidth: "100%" },
  pill: (tone: PillTone) => ({
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 4,
    minHeight: 20,
    paddingHorizontal: 8,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
}));
