import { findElementAt } from "@taptrail/core/editor/elements";
import { scaleRect } from "@taptrail/core/image-analysis/box-math";
import { findBoxes, getAnalysisSize } from "@taptrail/core/image-analysis/find-elements";
import { decodeRgb } from "@taptrail/server/image-analysis/decode-rgb";
import sharp from "sharp";
import { expect } from "vitest";
import { drawText } from "../../dev/seed/artwork/text";
import { renderImage } from "./images";

export const drawLine = (text, x, centerY, style = {}) =>
  drawText(text, x, centerY + 5, { size: 15, weight: 400, color: "#222", ...style });
export const drawBox = (x, y, w, h, fill = "#eee", radius = 6) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
export const drawDivider = (x, y, w) => drawBox(x, y, w, 1, "#ccc", 0);
export const drawCheckbox = (x, y) =>
  `<rect x="${x - 6.5}" y="${y - 6.5}" width="13" height="13" rx="2" fill="none" stroke="#777"/>`;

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
