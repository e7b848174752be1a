import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

const NO_INSETS = { top: 0, left: 0, right: 0 };

interface TesterFrameProps {
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** The tester's screens have no app chrome. Each adds the bottom inset itself. */
export function TesterFrame({ isEdgeToEdge, children }: TesterFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { top, left, right } = isEdgeToEdge ? NO_INSETS : insets;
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
