import { createImagePair, type DecodedPair } from "@taptrail/core/image-pairs/image-pair";
import { locateBars, type BarFractions } from "@taptrail/core/image-pairs/locate-bars";
import { locateRect } from "@taptrail/core/image-pairs/locate-rect";
import type { Rect } from "@taptrail/protocol/entities/hotspot";

/** Regions of the source image, in its fractions. */
export interface RegionQuery {
  rects: Rect[];
  bars?: BarFractions;
}

/** The same regions in fractions of the target image. Null means not found with confidence. */
export interface LocatedRegions {
  rects: (Rect | null)[];
  bars: BarFractions | null;
}

export default function locateRegions({
  rects,
  bars,
  ...images
}: DecodedPair & RegionQuery): LocatedRegions {
  const pair = createImagePair(images);
  return {
    rects: rects.map((rect) => locateRect(pair, rect)),
    bars: bars ? locateBars(pair, bars) : null,
  };
}
