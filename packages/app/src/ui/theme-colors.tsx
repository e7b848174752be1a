import type { ReactNode } from "react";
import { withUnistyles } from "react-native-unistyles";
import type { Colors } from "./theme/tokens";

interface ThemeColorsProps {
  colors: Colors;
  children(colors: Colors): ReactNode;
}

/** Hands resolved colours to SVG, Skia and other third-party views, which take no Unistyles style. */
export const ThemeColors = withUnistyles(
  ({ colors, children }: ThemeColorsProps) => children(colors),
  (theme) => ({ colors: theme.colors }),
);
