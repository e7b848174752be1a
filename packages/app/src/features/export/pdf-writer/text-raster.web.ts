import { getDirectedText, type TextShape } from "@taptrail/core/export/page-model";
import { FONT_FAMILIES } from "@/ui/theme/font-families";
import { createCanvasContext } from "./canvas.web";

/** The measures of a line that the browser draws, in pixels. */
const RASTER = { fontSize: 96, ascent: 120, descent: 48, padding: 8 };

/** One line of text as an image. `fontSize` and `descent` are in its pixels. */
export interface TextRaster {
  png: ArrayBuffer;
  fontSize: number;
  descent: number;
}

/** Runs on the main thread, which has the page's fonts. */
export async function rasterizeText(shape: TextShape): Promise<TextRaster> {
  const { color, isBold } = shape;
  const { fontSize, ascent, descent, padding } = RASTER;
  const text = getDirectedText(shape);
  const font = `${fontSize}px ${isBold ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}`;
  await document.fonts.load(font, text);
  const context = createCanvasContext({ width: 1, height: ascent + descent });
  context.font = font;
  // Resizing a canvas resets its context, so the font is set again.
  context.canvas.width = Math.ceil(context.measureText(text).width) + padding;
  context.font = font;
  context.fillStyle = color;
  context.fillText(text, 0, ascent);
  return { png: await (await context.canvas.convertToBlob()).arrayBuffer(), fontSize, descent };
}
