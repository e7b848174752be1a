import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FormScrollView } from "@/platform/keyboard";
import { useIsCompact } from "./density";
import { LAYOUT } from "./theme/tokens";

/** The centred, scrolling column for forms and short lists. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactNode {
  const padding = useIsCompact() ? 16 : 32;
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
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
