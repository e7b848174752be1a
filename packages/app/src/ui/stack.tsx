import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

type Spacing = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 24 | 32 | 48;

interface StackProps extends ViewProps {
  gap?: Spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Row({ gap = 8, fill, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.row(gap), fill && styles.fill, style]} />;
}

export function Column({ gap = 8, fill, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.column(gap), fill && styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: (gap: number) => ({ flexDirection: "row", alignItems: "center", gap }),
  column: (gap: number) => ({ gap }),
  fill: { flex: 1, minWidth: 0 },
});
