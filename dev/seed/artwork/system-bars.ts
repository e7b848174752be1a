import { PHONE } from "./screen-design";
import { createRect, drawCircle, drawRect, drawRepeated, drawStroke, type Markup } from "./shapes";
import { drawText } from "./text";

export function drawHomeIndicator(color: string, screenHeight = PHONE.height): Markup {
  return drawRect(createRect(128, screenHeight - 13, 134, 5), color, 2.5);
}

/** The status bar and the home indicator. */
export function drawSystemBars(color: string, screenHeight = PHONE.height): Markup {
  return [
    drawText("9:41", 58, 35, { size: 16, weight: 600, color, align: "center" }),
    drawRepeated(4, (index) =>
      drawRect(createRect(287 + index * 5, 31 - index * 2.5, 3.2, 4 + index * 2.5), color, 1),
    ),
    drawStroke("M313 27.5a10 10 0 0 1 14 0M316 31a5.6 5.6 0 0 1 8 0", color, 2),
    drawCircle(320, 34, 1.5, color),
    drawRect(createRect(335, 23, 25, 12), "none", 4, { stroke: color, opacity: 0.45 }),
    drawRect(createRect(337, 25, 18, 8), color, 2.2),
    drawHomeIndicator(color, screenHeight),
  ];
}
