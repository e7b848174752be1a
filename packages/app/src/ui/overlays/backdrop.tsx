import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";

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
  backdrop: { position: "absolute", inset: 0, cursor: "auto" },
  dimmed: { backgroundColor: theme.colors.backdrop },
}));
