import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADIUS } from "../theme/tokens";
import { registerOpenPanel } from "./toast";

export const PANEL_HANDLE_HEIGHT = 20;
export const PANEL_TOP_MARGIN = 24;
export const PANEL_BOTTOM_PADDING = 16;

export function PanelHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

export function PanelSurface({ children }: { children?: ReactNode }): ReactNode {
  useEffect(() => registerOpenPanel(), []);
  return <View style={styles.surface}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  surface: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.colors.card,
    boxShadow: "0 -4px 24px rgba(0, 0, 0, 0.16)",
  },
  handle: { height: PANEL_HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: theme.colors.outline },
}));
