import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getGap } from "./box-math";
import type { Label } from "./labels";
import { hasAccentColor } from "./words";

const MIN_SWITCH_ASPECT_RATIO = 1.55;
const MAX_SWITCH_ASPECT_RATIO = 2.4;
/** A round letter stands closer to the next one. */
const MIN_CAPTION_GAP = 3.5;

/** The checkbox, radio button or switch that `label` is, or starts with. */
export function findCheckbox({ words: [mark, caption] }: Label): Rect | undefined {
  if (!mark?.isRoundedRect || mark.w > MAX_SWITCH_ASPECT_RATIO * mark.h) return undefined;
  const isSwitch = mark.w >= MIN_SWITCH_ASPECT_RATIO * mark.h;
  // A square or round icon is neither empty nor filled with an accent colour.
  if (!isSwitch && !mark.ink.isHollow && !hasAccentColor(mark.ink)) return undefined;
  return !caption || getGap(mark, caption).x >= MIN_CAPTION_GAP ? mark : undefined;
}
