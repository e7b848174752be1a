import { rgb, type RGB } from "@cantoo/pdf-lib";
import { PAGE_SIZE, type Box } from "@taptrail/core/export/page-model";

/** PDF measures from the bottom left corner. */
export function convertBox(box: Box): Box {
  return { ...box, y: PAGE_SIZE.height - box.y - box.height };
}

export function convertColor(hexColor: string): RGB {
  const readChannel = (offset: number): number =>
    parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return rgb(readChannel(1), readChannel(3), readChannel(5));
}
