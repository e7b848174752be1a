import escapeHtml from "escape-html";
import {
  getDirectedText,
  PAGE_SIZE,
  type ImageShape,
  type PdfPage,
  type Shape,
} from "./page-model";

/** A little shorter than the paper: if iOS ignores the page breaks, one drawing still fits a page. */
const DRAWING_HEIGHT = PAGE_SIZE.height - 4;

const STYLE_SHEET = `
@page { margin: 0 }
body { margin: 0; font-family: -apple-system, system-ui, sans-serif }
svg { display: block; width: 100%; break-inside: avoid }
svg + svg { break-before: page; page-break-before: always }
text { white-space: pre; font-variant-ligatures: none }`;

type Attributes = Record<string, string | number | undefined>;
type ImageUris = ReadonlyMap<ImageShape, string>;

function renderElement(name: string, attributes: Attributes, innerHtml = ""): string {
  const attributeHtml = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([key, value]) =>
        ` ${key}="${typeof value === "number" ? +value.toFixed(2) : escapeHtml(value)}"`,
    )
    .join("");
  return `<${name}${attributeHtml}>${innerHtml}</${name}>`;
}

function renderShape(shape: Shape, imageUris: ImageUris): string {
  switch (shape.type) {
    case "rect":
      return renderElement("rect", {
        ...shape.box,
        rx: shape.radius,
        fill: shape.fill?.color ?? "none",
        "fill-opacity": shape.fill?.opacity,
        stroke: shape.stroke?.color,
        "stroke-width": shape.stroke?.width,
      });
    case "text": {
      const attributes = {
        x: shape.x,
        y: shape.baseline,
        fill: shape.color,
        "font-size": shape.fontSize,
        "font-weight": shape.isBold ? 600 : undefined,
        "text-anchor": shape.anchor,
      };
      return renderElement("text", attributes, escapeHtml(getDirectedText(shape)));
    }
    case "image":
      return renderElement("image", {
        ...shape.box,
        href: imageUris.get(shape),
        preserveAspectRatio: "none",
      });
    case "link": {
      const { box, destination } = shape;
      const href = "url" in destination ? destination.url : `#page-${destination.pageNumber}`;
      return renderElement("a", { href }, renderElement("rect", { ...box, "fill-opacity": 0 }));
    }
  }
}

/** SVG scales to the paper, whose size in CSS pixels differs between iOS and Android. */
export function renderPageSvg(page: PdfPage, pageNumber: number, imageUris: ImageUris): string {
  const attributes = {
    id: `page-${pageNumber}`,
    viewBox: `0 0 ${PAGE_SIZE.width} ${DRAWING_HEIGHT}`,
  };
  return renderElement(
    "svg",
    attributes,
    page.map((shape) => renderShape(shape, imageUris)).join(""),
  );
}

export function renderPrintHtml(title: string, pageSvgs: string[]): string {
  return `<!doctype html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head><body>${pageSvgs.join("")}</body></html>`;
}
