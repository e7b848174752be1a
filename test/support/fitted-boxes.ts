import { findElementAt } from "@taptrail/core/editor/elements";
import { scaleRect } from "@taptrail/core/image-analysis/box-math";
import { findBoxes, getAnalysisSize } from "@taptrail/core/image-analysis/find-elements";
import { decodeRgb } from "@taptrail/server/image-analysis/decode-rgb";
import sharp from "sharp";
import { expect } from "vitest";
import { renderImage } from "./images";

/** Analyses `shapes` on white. The result gives the `[x, y, w, h]` that a tap selects, in pixels. */
export async function analyzeShapes(size: { width: number; height: number }, shapes: string[]) {
  const png = await renderImage({ ...size, color: "#fff", shapes: shapes.join("") });
  const { elements } = findBoxes(await decodeRgb(sharp(png), getAnalysisSize(size)), size);
  const boxes = elements.map((element) => scaleRect(element, size.width, size.height));
  return (x: number, y: number) => {
    const box = findElementAt(boxes, { x, y });
    return box && [box.x, box.y, box.w, box.h];
  };
}

/** Matches a box to within 2.5 pixels. */
export const expectBox = (...values: number[]) =>
  values.map((value) => expect.closeTo(value, -0.7));
