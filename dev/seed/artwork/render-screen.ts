import sharp from "sharp";
import { PHONE, type ScreenDesign } from "./screen-design";
import { createRect, drawElement, drawRect } from "./shapes";

export const PIXELS_PER_POINT = 3;

/** Renders `design` as a PNG. */
export function renderScreen(design: ScreenDesign): Promise<Buffer> {
  const { background, markup, width = PHONE.width, height = PHONE.height } = design;
  const attributes = {
    xmlns: "http://www.w3.org/2000/svg",
    viewBox: `0 0 ${width} ${height}`,
    width: width * PIXELS_PER_POINT,
    height: height * PIXELS_PER_POINT,
  };
  const children = [drawRect(createRect(0, 0, width, height), background), markup];
  return sharp(Buffer.from(drawElement("svg", attributes, children)))
    .png()
    .toBuffer();
}
