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

/** A stable colour for `key`: the id of an org or project, or a person's name. */
export function getIdentityColor(key: string): string {
  const hash = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_COLORS[hash % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}

function getInitial(name: string): string {
  const [initial = ""] = /[\p{L}\p{N}]/u.exec(name) ?? name;
  return initial.toUpperCase();
}

interface InitialBadgeProps {
  name: string;
  color: string;
  size: number;
  borderRadius: number;
}

function InitialBadge({ name, color, size, borderRadius }: InitialBadgeProps): ReactNode {
  return (
    <View aria-hidden style={styles.avatar(size, borderRadius, color)}>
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

interface AvatarProps {
  id: string;
  name: string;
  size?: number;
}

/** The square of an org or a project. */
export function Avatar({ id, name, size = 20 }: AvatarProps): ReactNode {
  const color = getIdentityColor(id);
  return <InitialBadge name={name} color={color} size={size} borderRadius={Math.round(size / 4)} />;
}

/** The circle of a person. `name` picks its colour, because a comment carries no author id. */
export function PersonAvatar({ name, size }: { name: string; size: number }): ReactNode {
  const color = getIdentityColor(name);
  return <InitialBadge name={name} color={color} size={size} borderRadius={RADIUS.full} />;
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
