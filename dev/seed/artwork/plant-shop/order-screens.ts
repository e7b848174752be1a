import {
  createRect,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from "../shapes";
import { drawSystemBars } from "../system-bars";
import { drawText, drawTextLines } from "../text";
import {
  drawButton,
  drawCaptionedLabel,
  drawIconButton,
  LEFT_BUTTON,
  MAIN_BUTTON,
} from "./controls";
import { drawPlant, drawPlantTile, PLANTS } from "./plants";
import { drawMapPin, drawStreetMap } from "./street-map";
import { COLORS, TEXT, type PlantShopScreen } from "./theme";

export const PLACING_ORDER_SCREEN: PlantShopScreen = {
  name: "Placing order",
  background: COLORS.butter,
  loadingTarget: "Order placed",
  markup: [
    [250, 190, 130].map((radius) => drawCircle(195, 350, radius, COLORS.white, 0.32)),
    drawStroke("M195 220a130 130 0 1 1-112.6 195", COLORS.coral, 8),
    drawPlant(PLANTS.pilea, { x: 193, y: 436, scale: 0.66 }),
    drawText("Placing your order", 195, 654, { ...TEXT.title, align: "center" }),
    drawText("Finding the two leafiest in the greenhouse", 195, 684, {
      ...TEXT.body,
      color: COLORS.ink,
      align: "center",
    }),
    drawSystemBars(COLORS.ink),
  ],
  hotspots: {},
};

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const CONFETTI_COLORS = [COLORS.yellow, COLORS.white, COLORS.coral, COLORS.mint, COLORS.pink];

function drawConfetti(centerX: number, centerY: number): Markup {
  return CONFETTI_COLORS.map((color, colorIndex) =>
    drawRepeated(7, (pieceIndex) => {
      const index = pieceIndex * CONFETTI_COLORS.length + colorIndex;
      const distance = 160 + index * 1.7;
      const x = centerX + Math.cos(index * GOLDEN_ANGLE) * distance;
      const y = centerY + Math.sin(index * GOLDEN_ANGLE) * distance;
      const piece =
        index % 3 === 0 ? drawCircle(0, 0, 4, color) : drawPath("M0 9Q9 0 0-9Q-9 0 0 9", color);
      return drawGroup({ x, y, angle: index * 47 }, piece);
    }),
  );
}

const TRACK_BUTTON = createRect(20, 684, 350, 56);

export const ORDER_PLACED_SCREEN: PlantShopScreen = {
  name: "Order placed",
  background: COLORS.violet,
  footerHeight: 172,
  markup: [
    drawConfetti(195, 290),
    drawCircle(195, 290, 138, COLORS.peach),
    drawPlant(PLANTS.monstera, { x: 195, y: 400, scale: 0.74 }),
    drawCircle(294, 388, 34, COLORS.violet),
    drawIconButton("check", createRect(266, 360, 56, 56), COLORS.yellow),
    drawText("Order placed", 195, 574, { ...TEXT.display, color: COLORS.white, align: "center" }),
    drawTextLines(["Clear a sunny corner. Your plants", "arrive on Thursday morning."], 195, 608, {
      ...TEXT.body,
      color: COLORS.white,
      align: "center",
    }),
    drawButton("Track order", TRACK_BUTTON, COLORS.white, COLORS.ink),
    drawButton("Back to shop", MAIN_BUTTON, "#5639d4"),
    drawSystemBars(COLORS.white),
  ],
  hotspots: {
    "Track order": { rect: TRACK_BUTTON, target: "Track order", transition: "slide-up" },
    "Back to shop": { rect: MAIN_BUTTON, target: "Shop", transition: "slide-right" },
  },
};

export const TRACK_ORDER_SCREEN: PlantShopScreen = {
  name: "Track order",
  background: COLORS.white,
  markup: [
    drawStreetMap(),
    drawStroke("M70 480V430H170V330", COLORS.violet, 6),
    drawStroke("M170 330V230H270V170", COLORS.violet, 6, { "stroke-dasharray": "0.1 11" }),
    drawCircle(70, 480, 10, COLORS.violet),
    drawCircle(70, 480, 4, COLORS.white),
    drawMapPin("home", 270, 160, COLORS.coral),
    drawMapPin("van", 170, 330, COLORS.violet),
    drawIconButton("close", LEFT_BUTTON, COLORS.ink, COLORS.white),
    drawRect(createRect(0, 530, 390, 350), COLORS.white, 32),
    drawText("On its way", 20, 584, TEXT.title),
    drawText("Three stops away, with you by 10:15", 20, 611, TEXT.body),
    ["Potted", "Packed", "On its way", "Home"].map((step, index) => [
      drawRect(
        createRect(20 + index * 89, 640, 83, 6),
        index < 3 ? COLORS.violet : COLORS.divider,
        3,
      ),
      drawText(step, 20 + index * 89, 668, TEXT.caption),
    ]),
    drawRect(createRect(20, 702, 350, 96), COLORS.field, 24),
    drawPlantTile(PLANTS.monstera, createRect(32, 714, 72, 72), 16),
    drawPlantTile(PLANTS.pilea, createRect(112, 714, 72, 72), 16),
    drawCaptionedLabel("2 plants", "Order 2048 · £52", 202, 750),
    drawSystemBars(COLORS.ink),
  ],
  hotspots: { Close: { rect: LEFT_BUTTON, targetType: "back" } },
};
