import type { Size } from "../geometry/rect";

// Text and lines keep their size at every zoom, so these lengths are in points on the canvas.
const CAPTION_HEIGHT = 46;
const LANE_WIDTH = 6;
const ARROW_CLEARANCE = 14;
const MIN_CAPTION_OVERHANG = 16;
const HEADING_HEIGHT = 44;

/** Lengths are in map coordinates. */
export interface Spacing {
  /** From this scale, a caption has room for two lines and adjacent edges are distinct. */
  legibleScale: number;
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
export function createSpacing(nodeSize: Size, legibleScale: number, captionWidth: number): Spacing {
  const overhang = (captionWidth - nodeSize.width * legibleScale) / 2;
  return {
    legibleScale,
    captionOverhang: Math.max(overhang, MIN_CAPTION_OVERHANG) / legibleScale,
    captionHeight: CAPTION_HEIGHT / legibleScale,
    laneWidth: LANE_WIDTH / legibleScale,
    arrowClearance: ARROW_CLEARANCE / legibleScale,
    headingHeight: HEADING_HEIGHT / legibleScale,
  };
}
