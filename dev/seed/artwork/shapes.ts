import type { Rect } from "@taptrail/protocol/entities/hotspot";

/** SVG markup. Arrays nest freely and are concatenated in order. */
export type Markup = string | Markup[];

type Attributes = Record<string, string | number>;

function joinMarkup(markup: Markup): string {
  return typeof markup === "string" ? markup : markup.map(joinMarkup).join("");
}

export function drawElement(tag: string, attributes: Attributes, children: Markup = ""): string {
  const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<${tag} ${pairs.join(" ")}>${joinMarkup(children)}</${tag}>`;
}

export function createRect(x: number, y: number, w: number, h: number): Rect {
  return { x, y, w, h };
}

export function drawRect(
  { x, y, w, h }: Rect,
  fill: string,
  radius = 0,
  attributes: Attributes = {},
): string {
  return drawElement("rect", { x, y, width: w, height: h, rx: radius, fill, ...attributes });
}

export function drawCircle(cx: number, cy: number, r: number, fill: string, opacity = 1): string {
  return drawElement("circle", { cx, cy, r, fill, opacity });
}

export function drawPath(d: string, fill: string, attributes: Attributes = {}): string {
  return drawElement("path", { d, fill, ...attributes });
}

export function drawStroke(
  d: string,
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  const caps = { "stroke-linecap": "round", "stroke-linejoin": "round" };
  return drawPath(d, "none", { stroke, "stroke-width": width, ...caps, ...attributes });
}

export interface Transform {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise, in degrees. */
  angle?: number;
}

export function drawGroup({ x, y, scale = 1, angle = 0 }: Transform, children: Markup): string {
  const transform = `translate(${x} ${y}) rotate(${angle}) scale(${scale})`;
  return drawElement("g", { transform }, children);
}

/** A rounded, filled rectangle that clips `children`. */
export function drawPanel(rect: Rect, fill: string, radius: number, children: Markup): Markup {
  const id = `clip-${rect.x}-${rect.y}-${rect.w}-${rect.h}`;
  return [
    drawElement("clipPath", { id }, drawRect(rect, fill, radius)),
    drawElement("g", { "clip-path": `url(#${id})` }, [drawRect(rect, fill), children]),
  ];
}

export function drawRepeated(count: number, drawItem: (index: number) => Markup): Markup {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}
