import { clamp, type Point, type Size } from "../geometry/rect";
import type { PrototypeScreen } from "./prototype";

/** A scrim that a designer draws around a dialog is more transparent than this. */
const MIN_SOLID_ALPHA = 200;

/** A screen's decoded placeholder, as unpremultiplied RGBA bytes. */
export interface Pixels extends Size {
  data: ArrayLike<number>;
}

function readChannel({ width, height, data }: Pixels, point: Point, channel: number): number {
  const column = clamp(Math.floor(point.x * width), 0, width - 1);
  const row = clamp(Math.floor(point.y * height), 0, height - 1);
  return data[(row * width + column) * 4 + channel] ?? 0;
}

export function isTransparentAt(pixels: Pixels, imagePoint: Point): boolean {
  return readChannel(pixels, imagePoint, 3) < MIN_SOLID_ALPHA;
}

/** The colour in which the body ends. It fills the viewport below a screen that is too short. */
export function getFillColor(pixels: Pixels, screen: PrototypeScreen): string {
  const point = { x: 0, y: 1 - screen.footerPx / screen.height - 1 / pixels.height };
  return `rgb(${[0, 1, 2].map((channel) => readChannel(pixels, point, channel)).join(", ")})`;
}
