import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clusterRects, getGap, scaleRect, type Cluster } from "./box-math";
import type { RgbImage } from "./gradient-map";
import { isText, MAX_WORD_GAP } from "./labels";

/** The amount by which the blue channel exceeds the red one. */
const MIN_LINK_BLUENESS = 90;

/** True when `glyph`, in pixels, is blue on a background that is not. */
function isBlueGlyph({ width, pixels }: RgbImage, glyph: Rect): boolean {
  const isBlue = (x: number, y: number): boolean => {
    const index = 3 * (Math.round(y) * width + Math.round(x));
    return (pixels[index + 2] ?? 0) - (pixels[index] ?? 0) >= MIN_LINK_BLUENESS;
  };
  if (isBlue(glyph.x, glyph.y - 3)) return false;
  for (let y = glyph.y; y < glyph.y + glyph.h; y++) {
    for (let x = glyph.x; x < glyph.x + glyph.w; x++) if (isBlue(x, y)) return true;
  }
  return false;
}

/** The runs of blue words in `labels`, in points. */
export function findLinks(image: RgbImage, pixelsPerPoint: number, labels: Cluster[]): Rect[] {
  return labels
    .flatMap(({ members }) =>
      clusterRects(
        members.filter((glyph) => isBlueGlyph(image, scaleRect(glyph, pixelsPerPoint))),
        (first, second) => getGap(first, second).x <= MAX_WORD_GAP,
      ),
    )
    .filter(isText);
}
