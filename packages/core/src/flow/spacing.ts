import type { Size } from "../geometry/rect";

// Text and lines do not scale with the map, so these lengths are in points on the canvas.
const MIN_CAPTION_OVERHANG = 16;
const HEADING_HEIGHT = 44;

/** By the font size of the captions. Each `minCaptionWidth` holds a word of 12 letters. */
const DENSITIES = {
  12: {
    minCaptionWidth: 84,
    captionPadding: 2,
    captionHeight: 46,
    laneWidth: 6,
    arrowClearance: 14,
  },
  10: {
    minCaptionWidth: 70,
    captionPadding: 1,
    captionHeight: 35,
    laneWidth: 4,
    arrowClearance: 10,
  },
  9: { minCaptionWidth: 59, captionPadding: 0, captionHeight: 31, laneWidth: 3, arrowClearance: 8 },
};

export type CaptionFontSize = keyof typeof DENSITIES;

/** Lengths are in map coordinates. */
export interface Spacing {
  /** From this scale, a caption has room for two lines and adjacent edges are distinct. */
  legibleScale: number;
  /** In points at `legibleScale`. */
  captionFontSize: CaptionFontSize;
  /** In points, on each side of the text. */
  captionPadding: number;
  /** A caption is centred above its node, and extends this far beyond each side. */
  captionOverhang: number;
  captionHeight: number;
  laneWidth: number;
  /** Leaves room for an arrowhead between a node and the first lane below it. */
  arrowClearance: number;
  /** The extra space above the isolated screens, which holds their heading. */
  headingHeight: number;
}

/** `captionWidth` is in points at `legibleScale`. */
export function createSpacing(
  nodeSize: Size,
  legibleScale: number,
  captionFontSize: CaptionFontSize,
  captionWidth = DENSITIES[captionFontSize].minCaptionWidth,
): Spacing {
  const { captionPadding, captionHeight, laneWidth, arrowClearance } = DENSITIES[captionFontSize];
  const overhang = (captionWidth - nodeSize.width * legibleScale) / 2;
  return {
    legibleScale,
    captionFontSize,
    captionPadding,
    captionOverhang: Math.max(overhang, MIN_CAPTION_OVERHANG) / legibleScale,
    captionHeight: captionHeight / legibleScale,
    laneWidth: laneWidth / legibleScale,
    arrowClearance: arrowClearance / legibleScale,
    headingHeight: HEADING_HEIGHT / legibleScale,
  };
}
