import { getIntersectionOverUnion, scaleRect } from "@taptrail/core/image-analysis/box-math";
import { drawText } from "../../dev/seed/artwork/text";
import { renderImage } from "./images";

const TEXT_STYLE = { size: 16, weight: 500, color: "#1c1c1e" } as const;
const TAB_LABELS = ["Home", "Search", "Profile"];

const drawBox = ({ x, y, w, h }, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

const drawLabel = (label, { x, y, w, h }, style = {}) =>
  drawText(label, x + w / 2, y + h / 2 + 6, { ...TEXT_STYLE, align: "center", ...style });

// A block draws itself below `top` in a frame of `width`, and names the rectangle of its control.

export const createBanner = () => (top, width) => {
  const rect = { x: 16, y: top + 8, w: width - 32, h: 57 };
  return { height: 73, shapes: drawBox(rect, "#ffe9a8", 12) + drawLabel("Free delivery", rect) };
};

export const createRow =
  (name, label = name) =>
  (top, width) => ({
    name,
    height: 48,
    rect: { x: 0, y: top, w: width, h: 48 },
    shapes: `${drawText(label, 20, top + 30, TEXT_STYLE)}
    <path d="M${width - 28} ${top + 18}l6 6l-6 6" fill="none" stroke="#888" stroke-width="2"/>
    ${drawBox({ x: 20, y: top + 47, w: width - 20, h: 1 }, "#d0d0d5")}`,
  });

/** Text without a box. `w` is the width of `label`. */
export const createLink =
  (name, { label = name, w }) =>
  (top) => ({
    name,
    height: 48,
    rect: { x: 20, y: top + 12, w, h: 24 },
    shapes: drawText(label, 20, top + 30, TEXT_STYLE),
  });

export const createGap = (height) => () => ({ height, shapes: "" });

export const createSwitch =
  (name, { isOn = true, color = "#34c759" } = {}) =>
  (top, width) => {
    const rect = { x: width - 70, y: top + 9, w: 50, h: 30 };
    const knob = { x: rect.x + (isOn ? 22 : 2), y: rect.y + 2, w: 26, h: 26 };
    const track = drawBox(rect, isOn ? color : "#aaa", 15) + drawBox(knob, "#fff", 13);
    return { name, height: 48, rect, shapes: drawText(name, 20, top + 30, TEXT_STYLE) + track };
  };

export const createButton =
  (name, { label = name, x = 20, w = 160, fill = "#0a60ff", color = "#fff", zoom = 1 } = {}) =>
  (top) => {
    const rect = { x, y: top + 8, w: w * zoom, h: 44 * zoom };
    const shapes =
      drawBox(rect, fill, 10 * zoom) + drawLabel(label, rect, { color, size: 16 * zoom });
    return { name, height: rect.h + 16, rect, shapes };
  };

export interface ScreenLayout {
  blocks: ((top: number, width: number) => { height; shapes; name?; rect? })[];
  width?: number;
  height?: number;
  /** Pixels per point. */
  scale?: number;
  headerHeight?: number;
  footerHeight?: number;
  format?: "png" | "jpeg";
}

/** Renders `blocks` between a header and a tab bar. `rects` has each control, in image fractions. */
export async function renderLayout(layout: ScreenLayout) {
  const {
    blocks,
    width = 390,
    height = 700,
    scale = 2,
    headerHeight = 80,
    footerHeight = 64,
    format,
  } = layout;
  const header = { x: 0, y: 0, w: width, h: headerHeight };
  const footer = { x: 0, y: height - footerHeight, w: width, h: footerHeight };
  const floatingButton = { x: width - 136, y: footer.y - 64, w: 120, h: 48 };
  const rects = { "Floating button": floatingButton };
  const shapes = [drawBox(header, "#fff"), drawLabel("Settings", { ...header, h: 100 })];
  let top = headerHeight + 12;
  for (const drawBlock of blocks) {
    const block = drawBlock(top, width);
    if (block.name) rects[block.name] = block.rect;
    shapes.push(block.shapes);
    top += block.height;
  }
  shapes.push(
    drawBox(floatingButton, "#b0c0f5", 14),
    drawLabel("New note", floatingButton),
    drawBox(footer, "#fff"),
  );
  for (const [index, label] of TAB_LABELS.entries()) {
    rects[label] = { x: (index * width) / 3, y: footer.y + 4, w: width / 3, h: 48 };
    shapes.push(drawLabel(label, rects[label]));
  }
  const image = await renderImage({
    width: width * scale,
    height: height * scale,
    color: "#ececf1",
    shapes: `<g transform="scale(${scale})">${shapes.join("")}</g>`,
    format,
  });
  const entries = Object.entries(rects).map(([name, rect]) => [
    name,
    scaleRect(rect, 1 / width, 1 / height),
  ]);
  return { image, rects: Object.fromEntries(entries) };
}

export function isOnControl(rect, control) {
  return rect !== null && getIntersectionOverUnion(rect, control) >= 0.85;
}
