import type { ReactNode } from "react";
import { useStore } from "zustand";
import { themeStore } from "@/ui/theme/preference";
import { THEMES } from "@/ui/theme/tokens";

/** Themes a mobile browser's bars. React moves the element into the document's head. */
export function SystemChrome(): ReactNode {
  const themeName = useStore(themeStore, (state) => state.themeName);
  return <meta name="theme-color" content={THEMES[themeName].colors.page} />;
}
