import sharp from "sharp";
import { drawText } from "../../dev/seed/artwork/text";

const INK = "#1c1c1e";
const ACCENT = "#0a58e0";
const TAB_LABELS = ["Recipes", "Basket", "Account"];

/** In points of a 390 by 844 phone. */
export const BUTTON = { x: 24, y: 400, w: 342, h: 52 };

function drawTabBar(selectedIndex) {
  const tabs = TAB_LABELS.map((label, index) => {
    const [x, color] = [65 + 130 * index, index === selectedIndex ? ACCENT : "#6b6b70"];
    return `<rect x="${x - 10}" y="772" width="20" height="20" rx="${4 * index}" fill="${color}"/>
      ${drawText(label, x, 810, { size: 12, weight: 500, color, align: "center" })}`;
  });
  return `<rect y="760" width="390" height="1" fill="#ccc"/>${tabs.join("")}`;
}

function renderScreen({ title, text, button = "", selectedTab = -1 }) {
  const centered = { size: 17, weight: 500, align: "center" } as const;
  const shapes = [
    drawText(title, 195, 76, { ...centered, color: INK }),
    drawText(text, 24, 300, { size: 16, weight: 500, color: INK }),
    button &&
      `<rect x="${BUTTON.x}" y="${BUTTON.y}" width="${BUTTON.w}" height="${BUTTON.h}" rx="10" fill="${ACCENT}"/>
      ${drawText(button, 195, 432, { ...centered, color: "#fff" })}`,
    selectedTab >= 0
      ? drawTabBar(selectedTab)
      : `<path d="M32 61l-9 9 9 9" fill="none" stroke="${INK}" stroke-width="2.5"/>`,
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="780" height="1688" viewBox="0 0 390 844">
    <rect width="390" height="844" fill="#fff"/>${shapes.join("")}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const DESIGNS = {
  Recipes: { text: "Saffron risotto", selectedTab: 0 },
  Basket: { text: "Three lemons", button: "Check out", selectedTab: 1 },
  Checkout: { text: "Leave it with the neighbour", button: "Continue" },
  Account: { text: "Member since spring", selectedTab: 2 },
};

export const READABLE_TITLES = Object.keys(DESIGNS);

/** A PNG of one screen of a small app, with text drawn as outlines. */
export function renderReadableScreen(title: string, overrides = {}) {
  return renderScreen({ title, ...DESIGNS[title], ...overrides });
}
