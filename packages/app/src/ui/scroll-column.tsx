import type { ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FormScrollView } from "@/platform/keyboard";
import { useIsCompact } from "./density";
import { LAYOUT } from "./theme/tokens";

/** The centred, scrolling column for forms and short lists. */
export function ScrollColumn({
  refreshControl,
  children,
}: Pick<ScrollViewProps, "refreshControl" | "children">): ReactNode {
  const padding = useIsCompact() ? 16 : 32;
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View style={styles.column(padding, bottom)}>{children}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  column: (padding: number, bottomInset: number) => ({
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: LAYOUT.columnWidth + 2 * padding,
    gap: 24,
    paddingHorizontal: padding,
    paddingTop: padding,
    paddingBottom: padding + bottomInset,
  }),
});
