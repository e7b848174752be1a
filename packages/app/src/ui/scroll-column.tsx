import type { ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FormScrollView } from "@/platform/keyboard";
import { useIsCompact } from "./density";
import { LAYOUT } from "./theme/tokens";

export interface ScrollColumnProps extends Pick<ScrollViewProps, "refreshControl" | "children"> {
  /** The maximum width of the content. */
  width?: number;
}

/** The centred, scrolling column for forms and short lists. */
export function ScrollColumn({
  refreshControl,
  width = LAYOUT.columnWidth,
  children,
}: ScrollColumnProps): ReactNode {
  const padding = useIsCompact() ? 16 : 32;
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View style={styles.column(width, padding, bottom)}>{children}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  column: (width: number, padding: number, bottomInset: number) => ({
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: width + 2 * padding,
    gap: 24,
    paddingHorizontal: padding,
    paddingTop: padding,
    paddingBottom: padding + bottomInset,
  }),
});
