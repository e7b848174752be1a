import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { drawIcon, type IconName } from "../icons";
import { PHONE } from "../screen-design";
import { createRect, drawRect, type Markup } from "../shapes";
import { drawSystemBars } from "../system-bars";
import { drawText } from "../text";
import { COLORS, TEXT } from "./theme";

export const LEFT_BUTTON = createRect(20, 54, 44, 44);
export const RIGHT_BUTTON = createRect(326, 54, 44, 44);
export const MAIN_BUTTON = createRect(20, 750, 350, 56);
export const HEADER_HEIGHT = 108;
/** The fixed bar that holds MAIN_BUTTON. */
export const FOOTER_HEIGHT = 106;

export function drawButton(
  label: string,
  rect: Rect,
  fill = COLORS.ink,
  color = COLORS.white,
): Markup {
  const size = rect.h > 44 ? 17 : 14;
  const style = { ...TEXT.label, size, color, align: "center" } as const;
  return [
    drawRect(rect, fill, rect.h / 2),
    drawText(label, rect.x + rect.w / 2, rect.y + rect.h / 2 + size * 0.36, style),
  ];
}

export function drawIconButton(
  icon: IconName,
  rect: Rect,
  fill = COLORS.field,
  color = COLORS.ink,
): Markup {
  return [
    drawRect(rect, fill, rect.h / 2),
    drawIcon(icon, rect.x + rect.w / 2, rect.y + rect.h / 2, color, Math.max(rect.h * 0.46, 16)),
  ];
}

export function drawOutlinedCard(rect: Rect, isSelected = false): Markup {
  const stroke = isSelected ? COLORS.ink : COLORS.divider;
  return drawRect(rect, COLORS.white, 20, { stroke, "stroke-width": isSelected ? 2 : 1.5 });
}

export function drawDivider(y: number, inset = 20): Markup {
  return drawRect(createRect(inset, y, PHONE.width - 2 * inset, 1), COLORS.divider);
}

/** A label above its caption, centred vertically on `y`. */
export function drawCaptionedLabel(label: string, caption: string, x: number, y: number): Markup {
  return [drawText(label, x, y - 4, TEXT.label), drawText(caption, x, y + 16, TEXT.caption)];
}

export function drawPrice(price: string, x: number, y: number): Markup {
  return drawText(price, x, y, { ...TEXT.label, align: "right" });
}

/** The system bars, a Back button and a centred title. */
export function drawNavigationBar(title: string): Markup {
  return [
    drawSystemBars(COLORS.ink),
    drawIconButton("back", LEFT_BUTTON),
    drawText(title, PHONE.width / 2, 83, { ...TEXT.heading, align: "center" }),
  ];
}
