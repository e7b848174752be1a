import type { RenditionName, VerticalRange } from "../images/renditions";

/** A4 landscape, in points. */
export const PAGE_SIZE = { width: 842, height: 595 } as const;
export const PAGE_MARGIN = 20;

export const PAGE_COLORS = {
  paper: "#ffffff",
  panel: "#f2f1ec",
  /** Behind the transparent parts of a screen, so that a white overlay keeps its shape. */
  matte: "#e4e2dc",
  rule: "#dedcd6",
  text: "#26262b",
  muted: "#55555e",
} as const;

/** In points, from the top left corner of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RectShape {
  type: "rect";
  box: Box;
  radius?: number;
  fill?: { color: string; opacity?: number };
  stroke?: { color: string; width: number };
}

/** One line of text. */
export interface TextShape {
  type: "text";
  text: string;
  x: number;
  baseline: number;
  fontSize: number;
  color: string;
  isBold?: boolean;
  /** Orders the words and punctuation. The line is positioned as any other. */
  isRightToLeft?: boolean;
  /** The part of the line that is at `x`; its start by default. */
  anchor?: "middle" | "end";
}

/** A horizontal strip of one tile of a screen's image. */
export interface ImageShape {
  type: "image";
  box: Box;
  imageKey: string;
  tileName: RenditionName;
  /** In fractions of the tile's height. */
  crop: VerticalRange;
}

export type LinkDestination = { pageNumber: number } | { url: string };

export interface LinkShape {
  type: "link";
  box: Box;
  destination: LinkDestination;
}

export type Shape = RectShape | TextShape | ImageShape | LinkShape;

/** What one page draws, back to front. */
export type PdfPage = Shape[];

export function insetBox({ x, y, width, height }: Box, inset: number): Box {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function listImageShapes(page: PdfPage): ImageShape[] {
  return page.filter((shape) => shape.type === "image");
}

/** The text of `shape`, inside a Unicode directional isolate when it reads from right to left. */
export function getDirectedText({ text, isRightToLeft }: TextShape): string {
  return isRightToLeft ? `\u2067${text}\u2069` : text;
}
