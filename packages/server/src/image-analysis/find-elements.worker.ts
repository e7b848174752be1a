import { findBoxes, type ImageBoxes } from "@taptrail/core/image-analysis/find-elements";
import type { RgbImage } from "@taptrail/core/image-analysis/gradient-map";
import type { Size } from "@taptrail/core/geometry/rect";

export interface ElementTask {
  image: RgbImage;
  sourceSize: Size;
}

export default function runElementTask({ image, sourceSize }: ElementTask): ImageBoxes {
  return findBoxes(image, sourceSize);
}
