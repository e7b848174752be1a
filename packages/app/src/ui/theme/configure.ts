import { StyleSheet } from "react-native-unistyles";
import { THEMES } from "./tokens";

type Themes = typeof THEMES;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Themes {}
}

StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });
