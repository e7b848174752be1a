import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ThemeColors } from "@/ui/theme-colors";

/** Pages draw their own header. The navigator needs its own background, or dark mode flashes white. */
export function PageStack(): ReactNode {
  return (
    <ThemeColors>
      {(colors) => (
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        />
      )}
    </ThemeColors>
  );
}
