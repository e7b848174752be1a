import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Color } from "@taptrail/protocol/screen-reading";
import type { Size } from "../geometry/rect";
import { getArea } from "../geometry/rect-math";
import { getColorDistance } from "../image-analysis/color-distance";
import { findComponents, type Component } from "../image-analysis/components";
import type { GradientMap, RgbImage } from "../image-analysis/gradient-map";

const EDGE_THRESHOLD = 26;
/** A glyph with less contrast, such as a piece of a shadow, is not amplified to full opacity. */
const MIN_FULL_CONTRAST = 64;
/** Sizes are in points. */
const MAX_GLYPH_HEIGHT = 96;
const MIN_OUTLINE_HEIGHT = 15;
const MAX_LINE_HEIGHT = 5;
const MIN_LINE_WIDTH = 24;

/** A letter, a run of touching letters or an icon. The rectangle is in pixels. */
export interface Glyph extends Rect {
  /** Per pixel of the rectangle, from 0 for the background colour to 255 for `color`. */
  opacities: Uint8Array;
  color: Color;
  background: Color;
}

function getPixelColor({ width, pixels }: RgbImage, x: number, y: number): Color {
  const offset = (y * width + x) * 3;
  return [pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0];
}

/** False for a divider, a picture, and the outline of a button, a field or a card. */
function isGlyph({ bounds, isEdge, runs }: Component, pixelsPerPoint: number): boolean {
  const width = bounds.w / pixelsPerPoint;
  const height = bounds.h / pixelsPerPoint;
  if (!isEdge || height > MAX_GLYPH_HEIGHT || Math.min(bounds.w, bounds.h) < 3) return false;
  if (height <= MAX_LINE_HEIGHT) return width < MIN_LINE_WIDTH;
  if (height < MIN_OUTLINE_HEIGHT || width < 1.3 * height) return true;
  const edgePixelCount = runs.reduce((sum, { start, end }) => sum + end - start, 0);
  const hasStraightSide = runs.some(({ start, end }) => end - start >= 0.45 * bounds.w);
  return edgePixelCount / getArea(bounds) > (hasStraightSide ? 0.3 : 0.1);
}

function extractGlyph(image: RgbImage, { bounds, runs }: Component): Glyph {
  // The pixel above the topmost edge is outside the glyph.
  const background = getPixelColor(image, runs[0]?.start ?? bounds.x, Math.max(bounds.y - 1, 0));
  const distances = new Uint8Array(getArea(bounds));
  let color = background;
  let contrast = 1;
  for (let y = 0; y < bounds.h; y++) {
    for (let x = 0; x < bounds.w; x++) {
      const pixelColor = getPixelColor(image, bounds.x + x, bounds.y + y);
      const distance = getColorDistance(pixelColor, background);
      distances[y * bounds.w + x] = distance;
      if (distance > contrast) [color, contrast] = [pixelColor, distance];
    }
  }
  const gain = 255 / Math.max(contrast, MIN_FULL_CONTRAST);
  const opacities = distances.map((distance) => distance * gain);
  return { ...bounds, opacities, color, background };
}

/** Sorted by top edge, so a glyph precedes those that it encloses. */
export function findGlyphs(image: RgbImage, map: GradientMap, pixelsPerPoint: number): Glyph[] {
  return findComponents(map, EDGE_THRESHOLD)
    .filter((component) => isGlyph(component, pixelsPerPoint))
    .map((component) => extractGlyph(image, component));
}

/** The inner edge of a large "O" is a component of its own, with inverted colours. */
export function removeEnclosedGlyphs(glyphs: readonly Glyph[]): Glyph[] {
  let openGlyphs: Glyph[] = [];
  return glyphs.filter((glyph) => {
    openGlyphs = openGlyphs.filter(({ y, h }) => y + h > glyph.y);
    const isEnclosed = openGlyphs.some(
      ({ x, y, w, h }) => x < glyph.x && x + w > glyph.x + glyph.w && y + h > glyph.y + glyph.h,
    );
    if (!isEnclosed) openGlyphs.push(glyph);
    return !isEnclosed;
  });
}

/**
 * Draws `glyphs` black on white, as 8-bit gray pixels. Text recognition reads this more accurately
 * than the screen itself, where text has any colour and lies among borders and pictures.
 */
export function drawGlyphs(glyphs: readonly Glyph[], { width, height }: Size): Uint8Array {
  const pixels = new Uint8Array(width * height).fill(255);
  for (const glyph of glyphs) {
    glyph.opacities.forEach((opacity, index) => {
      const offset = (glyph.y + Math.floor(index / glyph.w)) * width + glyph.x + (index % glyph.w);
      pixels[offset] = Math.min(pixels[offset] ?? 0, 255 - opacity);
    });
  }
  return pixels;
}
