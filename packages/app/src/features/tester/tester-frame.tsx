import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

/** The tester's screens have no app chrome. Each adds the bottom inset itself. */
export function TesterFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return <View style={styles.frame(top, left, right)}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  frame: (paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    paddingTop,
    paddingLeft,
    paddingRight,
    backgroundColor: theme.colors.page,
  }),
}));
