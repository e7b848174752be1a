import type { ReactNode } from "react";
import { Platform, Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Android's gesture-handler passes touches through a view that has no background. */
export const TOUCH_BLOCKING_COLOR = Platform.select({ android: "rgba(0, 0, 0, 0.01)" });

export function Backdrop({ isDimmed, onPress }: { isDimmed: boolean; onPress(): void }): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={[styles.backdrop, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: {
    position: "absolute",
    inset: 0,
    cursor: "auto",
    backgroundColor: TOUCH_BLOCKING_COLOR,
  },
  dimmed: { backgroundColor: theme.colors.backdrop },
}));
