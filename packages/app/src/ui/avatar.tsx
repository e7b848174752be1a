import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./text";
import { RADIUS } from "./theme/tokens";

/** Each reaches a contrast of 4.5 with white. */
const IDENTITY_COLORS = [
  "#7261a3",
  "#2f7a63",
  "#9c6330",
  "#a8527a",
  "#3f6fae",
  "#a4523f",
  "#5f7431",
  "#2e7683",
] as const;

/** A stable colour for the org, project or person with this `id`. */
export function getIdentityColor(id: string): string {
  const hash = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_COLORS[hash % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}

export function getInitial(name: string): string {
  const [initial = ""] = /[\p{L}\p{N}]/u.exec(name) ?? name;
  return initial.toUpperCase();
}

interface AvatarProps {
  id: string;
  name: string;
  size?: number;
  /** People are circles; orgs and projects are squares. */
  shape?: "square" | "circle";
}

export function Avatar({ id, name, size = 20, shape = "square" }: AvatarProps): ReactNode {
  const borderRadius = shape === "circle" ? RADIUS.full : Math.round(size / 4);
  return (
    <View aria-hidden style={styles.avatar(size, borderRadius, getIdentityColor(id))}>
      <Text
        size={size < 28 ? "caption" : "label"}
        font="medium"
        tone="onDestructive"
        allowFontScaling={false}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: (size: number, borderRadius: number, backgroundColor: string) => ({
    width: size,
    height: size,
    borderRadius,
    backgroundColor,
    alignItems: "center",
    justifyContent: "center",
  }),
});
