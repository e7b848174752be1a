import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../icon";
import { Text } from "../text";
import { RADIUS } from "../theme/tokens";
import { Touchable } from "./touchable";

interface EdgeTabButtonProps {
  label: string;
  icon: LucideIcon;
  count: number;
  top: `${number}%`;
  onPress(): void;
}

/** A small tab on the right edge of its parent, which covers little of a prototype. */
export function EdgeTabButton({ label, icon, count, top, onPress }: EdgeTabButtonProps): ReactNode {
  const { right } = useSafeAreaInsets();
  return (
    <Touchable label={label} feedback="fade" onPress={onPress} style={styles.target(top)}>
      <View style={styles.tab(right)}>
        <Icon icon={icon} size={14} />
        {count > 0 && (
          <Text size="caption" tone="accent" font="medium" isTabular>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: (top: `${number}%`) => ({
    position: "absolute",
    top,
    right: 0,
    minWidth: 44,
    alignItems: "flex-end",
  }),
  tab: (rightInset: number) => ({
    minWidth: 24 + rightInset,
    paddingRight: rightInset,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
    backgroundColor: theme.colors.card,
    boxShadow: "0 1px 6px rgba(0, 0, 0, 0.3)",
  }),
}));
