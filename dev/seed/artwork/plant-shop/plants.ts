import type { Rect } from "@taptrail/protocol/entities/hotspot";
import {
  createRect,
  drawCircle,
  drawElement,
  drawGroup,
  drawPanel,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
  type Transform,
} from "../shapes";
import {
  drawCactus,
  drawMonstera,
  drawPalm,
  drawPilea,
  drawRubberPlant,
  drawSnakePlant,
} from "./foliage";
import { COLORS } from "./theme";

const POT_HEIGHT = 76;
const PLANT_HEIGHT = 305;

function drawTaperedPot(color: string): Markup {
  return [
    drawPath("M-43-62H43L35-7Q34 0 27 0H-27Q-34 0-35-7Z", color),
    drawPath("M-43-62H43L35-7Q34 0 27 0H14Q24-20 24-52H-41.5Z", COLORS.ink, { opacity: 0.12 }),
    drawRect(createRect(-48, -POT_HEIGHT, 96, 18), color, 5),
  ];
}

function drawRibbedPot(color: string): Markup {
  return [
    drawPath("M-44-76H44V-18Q44 0 26 0H-26Q-44 0-44-18Z", color),
    drawRepeated(6, (index) =>
      drawStroke(`M${index * 12 - 30}-64V-13`, COLORS.ink, 3.4, { opacity: 0.12 }),
    ),
  ];
}

function drawRoundPot(color: string): Markup {
  return [
    drawPath("M-37-76H37C58-52 52-12 26 0H-26C-52-12-58-52-37-76Z", color),
    drawStroke("M-36-42q6-10 12 0t12 0 12 0 12 0 12 0 12 0", COLORS.white, 3.4, { opacity: 0.85 }),
  ];
}

export interface Plant {
  name: string;
  description: string;
  price: string;
  backdropColor: string;
  foliage: Markup;
  pot: Markup;
}

export const PLANTS = {
  monstera: {
    name: "Monstera",
    description: "Bright shade",
    price: "£38",
    backdropColor: COLORS.peach,
    foliage: drawMonstera(),
    pot: drawTaperedPot(COLORS.coral),
  },
  snakePlant: {
    name: "Snake plant",
    description: "Any light",
    price: "£22",
    backdropColor: COLORS.lilac,
    foliage: drawSnakePlant(),
    pot: drawRibbedPot(COLORS.white),
  },
  pilea: {
    name: "Pilea",
    description: "Pet safe",
    price: "£14",
    backdropColor: COLORS.butter,
    foliage: drawPilea(),
    pot: drawRoundPot(COLORS.violet),
  },
  palm: {
    name: "Parlour palm",
    description: "Low light",
    price: "£29",
    backdropColor: COLORS.sky,
    foliage: drawPalm(),
    pot: drawRibbedPot(COLORS.yellow),
  },
  rubberPlant: {
    name: "Rubber plant",
    description: "Bright shade",
    price: "£32",
    backdropColor: COLORS.pink,
    foliage: drawRubberPlant(),
    pot: drawRoundPot(COLORS.ink),
  },
  cactus: {
    name: "Cactus",
    description: "Full sun",
    price: "£18",
    backdropColor: COLORS.mint,
    foliage: drawCactus(),
    pot: drawTaperedPot(COLORS.yellow),
  },
} satisfies Record<string, Plant>;

/** `transform` positions the centre of the pot's base. */
export function drawPlant({ foliage, pot }: Plant, transform: Transform): Markup {
  return drawGroup(transform, [
    drawElement("ellipse", { cx: 6, rx: 56, ry: 6, fill: COLORS.ink, opacity: 0.12 }),
    drawGroup({ x: 0, y: -POT_HEIGHT }, foliage),
    pot,
  ]);
}

/** The product picture of `plant`, fitted to `rect`. */
export function drawPlantTile(plant: Plant, rect: Rect, radius = 20): Markup {
  const { x, y, w, h } = rect;
  return drawPanel(rect, plant.backdropColor, radius, [
    drawCircle(x + w / 2, y + h * 0.46, Math.min(w, h) * 0.38, COLORS.white, 0.45),
    drawPlant(plant, { x: x + w / 2, y: y + h * 0.91, scale: (h * 0.82) / PLANT_HEIGHT }),
  ]);
}
