import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsCompact } from "./density";
import { FONT_FAMILIES } from "./theme/font-families";
import { MAX_FONT_SCALE, type Tone } from "./theme/tokens";

/** Font sizes in the wide and the compact layout. */
const TEXT_SIZES = {
  caption: { wide: 12, compact: 12 },
  small: { wide: 12, compact: 14 },
  label: { wide: 14, compact: 14 },
  body: { wide: 14, compact: 16 },
  title: { wide: 16, compact: 18 },
  heading: { wide: 22, compact: 22 },
  display: { wide: 26, compact: 26 },
};

type Font = keyof typeof FONT_FAMILIES;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof TEXT_SIZES;
  tone?: Tone;
  font?: Font;
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  size = "body",
  tone = "text",
  font = "regular",
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const fontSize = TEXT_SIZES[size][useIsCompact() ? "compact" : "wide"];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text(fontSize, tone, font),
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (fontSize: number, tone: Tone, font: Font) => ({
    fontSize,
    lineHeight: 2 * Math.round(fontSize * 0.7),
    fontFamily: FONT_FAMILIES[font],
    color: theme.colors[tone],
    flexShrink: 1,
    // Right-to-left names stay beside their icons in this left-to-right layout.
    textAlign: "left",
    _web: { fontVariantLigatures: font === "mono" ? "none" : "no-contextual" },
  }),
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
}));
