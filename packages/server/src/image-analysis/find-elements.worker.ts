import { findElements } from "@taptrail/core/image-analysis/find-elements";
import type { RgbImage } from "@taptrail/core/image-analysis/gradient-map";
import type { Size } from "@taptrail/core/geometry/rect";
import type { Rect } from "@taptrail/protocol/entities/hotspot";

export interface ElementTask {
  image: RgbImage;
  sourceSize: Size;
}

export default function runElementTask({ image, sourceSize }: ElementTask): Rect[] {
  return findElements(image, sourceSize);
}
