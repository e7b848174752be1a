import { useEffect, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useIsLandscapePhone } from "../density";
import { LAYOUT, RADIUS } from "../theme/tokens";
import { registerOpenPanel } from "./toast";

export interface PanelProps {
  /** Stays above the scrolling content, and drags the panel. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Called when the user swipes the panel down. It rises again if it stays mounted. */
  onClose(): void;
  children: ReactNode;
}

/** On a phone on its side, a panel is centred and may take nearly the whole height. */
export function usePanelBounds(): { maxHeight: number; sideMargin: number } {
  const { width, height } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  if (!useIsLandscapePhone()) return { maxHeight: height - top - 24, sideMargin: 0 };
  return {
    maxHeight: height - top - 8,
    sideMargin: Math.max((width - LAYOUT.landscapeSheetWidth) / 2, left, right),
  };
}

export function PanelHeader({
  hasContentAbove,
  children,
}: {
  hasContentAbove: boolean;
  children: ReactNode;
}): ReactNode {
  const handleHeight = useIsLandscapePhone() ? 10 : 19;
  return (
    <View testID="panel-header" style={styles.header(hasContentAbove)}>
      <View style={styles.handle(handleHeight)}>
        <View style={styles.grip} />
      </View>
      {children}
    </View>
  );
}

/** Clears the home bar, and casts a shadow while there is more to scroll to. */
export function PanelFooter({
  hasContentBelow,
  children,
}: {
  hasContentBelow: boolean;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  return (
    <View
      testID="panel-footer"
      style={[
        styles.footer(paddingBottom, Boolean(children)),
        hasContentBelow && styles.raisedFooter,
      ]}
    >
      {children}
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
  header: (hasContentAbove: boolean) => ({
    borderBottomWidth: 1,
    borderColor: hasContentAbove ? theme.colors.divider : "transparent",
  }),
  footer: (paddingBottom: number, hasActions: boolean) => ({
    paddingHorizontal: 16,
    paddingTop: hasActions ? 8 : 0,
    paddingBottom,
    backgroundColor: theme.colors.card,
  }),
  raisedFooter: {
    boxShadow: `0 -1px 0 ${theme.colors.divider}, 0 -10px 12px -6px rgba(0, 0, 0, 0.14)`,
  },
  handle: (height: number) => ({ height, alignItems: "center", justifyContent: "center" }),
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: theme.colors.outline },
}));
