import { Appearance, type ColorSchemeName } from "react-native";

/** Makes system UI, such as the keyboard and pickers, follow the app's theme. */
export function overrideColorScheme(colorScheme: ColorSchemeName): void {
  Appearance.setColorScheme(colorScheme);
}
