import { StyleSheet, UnistylesRuntime } from "react-native-unistyles";
import { themeStore } from "./preference";
import { THEMES } from "./tokens";

type Themes = typeof THEMES;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Themes {}
}

// `adaptiveThemes` stays off: on web, turning it back on leaves a stale theme class on the root.
StyleSheet.configure({
  themes: THEMES,
  settings: { initialTheme: themeStore.getState().themeName },
});
themeStore.subscribe(({ themeName }) => UnistylesRuntime.setTheme(themeName));
