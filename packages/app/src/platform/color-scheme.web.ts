import type { ColorSchemeName } from "react-native";

/** index.html derives `color-scheme` from the theme class that Unistyles sets on the root element. */
export function overrideColorScheme(_colorScheme: ColorSchemeName): void {}
