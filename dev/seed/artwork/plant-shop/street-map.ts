import type { IconName } from "../icons";
import {
  createRect,
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Markup,
} from "../shapes";
import { drawIconButton } from "./controls";
import { COLORS } from "./theme";

/** A 390 by 600 map of an invented town. */
export function drawStreetMap(): Markup {
  const drawTrees = (x: number, y: number): Markup =>
    drawRepeated(5, (index) => drawCircle(x + index * 13, y + ((index * 29) % 44), 8, "#8fd6a9"));
  return [
    drawRect(createRect(0, 0, 390, 600), "#ede9f8"),
    drawPath("M70 130H170V230H70ZM270 330H390V430H270Z", COLORS.mint),
    drawTrees(94, 160),
    drawTrees(300, 358),
    drawStroke("M-20 250C60 270 30 370 130 380S220 520 410 500", "#bfdcff", 34),
    drawStroke(
      "M120 0V130M220 130V330M330 0V330M0 70H390M170 180H390M170 280H390M0 490H170",
      COLORS.white,
      5,
    ),
    drawStroke(
      "M70 0V600M170 0V600M270 0V600M0 130H390M0 230H390M0 330H390M0 430H390",
      COLORS.white,
      12,
    ),
  ];
}

export function drawMapPin(icon: IconName, x: number, y: number, color: string): Markup {
  return [
    drawCircle(x, y, 38, color, 0.18),
    drawCircle(x, y, 25, COLORS.white),
    drawIconButton(icon, createRect(x - 22, y - 22, 44, 44), color, COLORS.white),
  ];
}
