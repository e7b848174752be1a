import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ScrollOverflow } from "./use-scroll-overflow";

interface ScrollEdgesProps {
  overflow: ScrollOverflow;
  /** The scroll view that has `overflow.scrollProps`. */
  children: ReactNode;
}

/** Draws a line at each end of a scroll view that hides content. */
export function ScrollEdges({ overflow, children }: ScrollEdgesProps): ReactNode {
  return (
    <View style={styles.frame}>
      {children}
      {overflow.hasContentAbove && <View style={[styles.line, styles.topLine]} />}
      {overflow.hasContentBelow && <View style={[styles.line, styles.bottomLine]} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flexShrink: 1 },
  line: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: theme.colors.outline,
  },
  topLine: { top: 0 },
  bottomLine: { bottom: 0 },
}));
