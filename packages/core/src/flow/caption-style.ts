import { clamp } from "../geometry/rect";
import type { Spacing } from "./spacing";

const FONT_SIZES = { min: 9, max: 12 };
/** The font size that would fill a caption's room, below which it loses a line. */
const MIN_SCALED_FONT_SIZES = { oneLine: 6.5, twoLines: 8.5 };

export interface CaptionStyle {
  fontSize: number;
  lineHeight: number;
  lineCount: number;
}

/** Captions follow the zoom between a least and a greatest size. Null when they have no room. */
export function getCaptionStyle(scale: number, spacing: Spacing): CaptionStyle | null {
  const scaledFontSize = (spacing.captionFontSize * scale) / spacing.legibleScale;
  if (scaledFontSize < MIN_SCALED_FONT_SIZES.oneLine) return null;
  const fontSize = clamp(Math.floor(scaledFontSize + 0.01), FONT_SIZES.min, FONT_SIZES.max);
  return {
    fontSize,
    lineHeight: Math.floor(1.25 * fontSize),
    lineCount: scaledFontSize >= MIN_SCALED_FONT_SIZES.twoLines ? 2 : 1,
  };
}
