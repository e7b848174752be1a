import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { SystemBars } from "react-native-edge-to-edge";
import { useStore } from "zustand";
import { themeStore } from "@/ui/theme/preference";
import { THEMES } from "@/ui/theme/tokens";

/** Themes the system bars, and the window that shows behind the app while it rotates. */
export function SystemChrome(): ReactNode {
  const themeName = useStore(themeStore, (state) => state.themeName);
  useEffect(() => void setBackgroundColorAsync(THEMES[themeName].colors.page), [themeName]);
  return <SystemBars style={themeName === "dark" ? "light" : "dark"} />;
}
