import { toRect, type PixelBox } from "../../support/editor-scene";

/** A hotspot on a screen of 390 by 844. */
export function buildHotspotAt(box: PixelBox, fields = {}) {
  return { ...toRect(box, { width: 390, height: 844 }), ...fields };
}

export const CARD_BOX: PixelBox = [20, 200, 350, 240];
export const BUTTON_BOX: PixelBox = [40, 360, 200, 56];

function drawBox([x, y, width, height]: PixelBox, color: string) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="10" fill="${color}"/>`;
}

/** A card that holds a button. */
export const CARD_IMAGE = {
  color: "white",
  shapes: drawBox(CARD_BOX, "#cbd5e1") + drawBox(BUTTON_BOX, "#166534"),
};

/** Home has the card image and two hotspots that lead to Detail. */
export const LINKED_SCREENS = {
  Home: {
    image: CARD_IMAGE,
    hotspots: [
      buildHotspotAt([40, 60, 120, 60], { to: "Detail" }),
      buildHotspotAt([210, 720, 120, 60], { to: "Detail" }),
    ],
  },
  Detail: {},
};

export const TAB_BAR_HEIGHT = 80;

/** A 3x export, `height` points high, with a bar of five tabs at its foot. */
export function buildTabbedImage(height: number, activeTabIndex: number) {
  const barTop = height - TAB_BAR_HEIGHT;
  const tabs = [0, 1, 2, 3, 4].map((index) => {
    const color = index === activeTabIndex ? "#2563eb" : "#64748b";
    const centerX = 39 + index * 78;
    return `<circle cx="${centerX}" cy="${barTop + 26}" r="10" fill="none" stroke="${color}" stroke-width="2"/>
      <rect x="${centerX - 16}" y="${barTop + 44}" width="32" height="6" rx="3" fill="${color}"/>`;
  });
  const bar = `<rect y="${barTop}" width="390" height="${TAB_BAR_HEIGHT}" fill="#e2e8f0"/>`;
  const shapes = `<g transform="scale(3)">${CARD_IMAGE.shapes}${bar}${tabs.join("")}</g>`;
  return { width: 1170, height: height * 3, color: "white", shapes };
}
