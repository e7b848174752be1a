import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { drawIcon } from "../icons";
import { PHONE } from "../screen-design";
import { createRect, drawCircle, drawPanel, drawPath, drawRect, drawStroke } from "../shapes";
import { drawSystemBars } from "../system-bars";
import { drawText, drawTextLines } from "../text";
import {
  drawButton,
  drawCaptionedLabel,
  drawIconButton,
  drawPrice,
  MAIN_BUTTON,
  RIGHT_BUTTON,
} from "./controls";
import { drawPlant, drawPlantTile, PLANTS } from "./plants";
import { createTabScreen } from "./tab-screen";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

export const WELCOME_SCREEN: PlantShopScreen = {
  name: "Welcome",
  background: COLORS.lilac,
  footerHeight: PHONE.height - 556,
  markup: [
    drawPath("M55 530V262a140 140 0 0 1 280 0V530Z", "#fff6ea"),
    drawCircle(262, 218, 44, COLORS.yellow),
    drawStroke("M195 122V530M55 290H335", COLORS.lilac, 6),
    drawRect(createRect(0, 516, 390, 328), COLORS.white),
    drawRect(createRect(0, 516, 390, 40), "#c4b3fb"),
    drawPlant(PLANTS.monstera, { x: 195, y: 534, scale: 1.16 }),
    drawPlant(PLANTS.snakePlant, { x: 62, y: 542, scale: 0.6 }),
    drawPlant(PLANTS.pilea, { x: 322, y: 542, scale: 0.54 }),
    drawIcon("leaf", 158, 82, COLORS.ink, 24),
    drawText("frond", 176, 91, { ...TEXT.title, size: 26 }),
    drawTextLines(["Plants that like", "your place"], 20, 620, TEXT.display),
    drawTextLines(
      ["Picked for your light, potted by hand", "and at your door this week."],
      20,
      699,
      TEXT.body,
    ),
    drawButton("Get started", MAIN_BUTTON),
    drawSystemBars(COLORS.ink),
  ],
  hotspots: { "Get started": { rect: MAIN_BUTTON, target: "Shop", transition: "fade" } },
};

const BANNER = createRect(20, 114, 350, 172);

const FILTER_BUTTON = createRect(314, 1140, 56, 56);

const FILTERS = [
  { label: "All", x: 20, width: 54 },
  { label: "Low light", x: 82, width: 94 },
  { label: "Pet safe", x: 184, width: 88 },
  { label: "Full sun", x: 280, width: 90 },
];

function getProductRect(index: number): Rect {
  return createRect(20 + (index % 2) * 182, 362 + Math.floor(index / 2) * 258, 168, 242);
}

export const SHOP_SCREEN = createTabScreen({
  name: "Shop",
  height: 1300,
  markup: [
    drawIconButton("basket", RIGHT_BUTTON),
    drawPanel(BANNER, COLORS.violet, 24, [
      drawCircle(296, 226, 96, COLORS.yellow),
      drawPlant(PLANTS.monstera, { x: 292, y: 340, scale: 0.7 }),
      drawText("Plant of the month", 40, 148, { ...TEXT.caption, color: COLORS.white }),
      drawTextLines(["Big leaves,", "little effort"], 40, 181, {
        ...TEXT.title,
        size: 27,
        color: COLORS.white,
      }),
      drawButton("Meet Monstera", createRect(40, 230, 132, 36), COLORS.white, COLORS.ink),
    ]),
    FILTERS.map(({ label, x, width }, index) => {
      const rect = createRect(x, 305, width, 38);
      return index === 0
        ? drawButton(label, rect)
        : drawButton(label, rect, COLORS.field, COLORS.ink);
    }),
    Object.values(PLANTS).map((plant, index) => {
      const { x, y, w } = getProductRect(index);
      return [
        drawPlantTile(plant, createRect(x, y, w, 190)),
        drawCaptionedLabel(plant.name, plant.description, x + 4, y + 219),
        drawPrice(plant.price, x + w - 4, y + 215),
      ];
    }),
    drawIconButton("filter", FILTER_BUTTON, COLORS.ink, COLORS.white),
  ],
  hotspots: {
    Filters: {
      rect: FILTER_BUTTON,
      target: "Filters",
      isOverlay: true,
      overlayKind: "drawer-right",
      keepInView: true,
    },
    Basket: { rect: RIGHT_BUTTON, target: "Basket", transition: "slide-left" },
    Banner: { rect: BANNER, target: "Monstera" },
    Monstera: { rect: getProductRect(0), target: "Monstera" },
  },
});
