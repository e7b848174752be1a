import { clamp } from "@taptrail/core/geometry/rect";

const MARGIN = 12;
/** Matches the media query in thread-card.css. It includes a large phone on its side. */
const MIN_POPOVER_WINDOW_WIDTH = 720;
const wideLayoutQuery = matchMedia("(min-width: 720px) and (min-height: 480px)");

export function isWideLayout(): boolean {
  return wideLayoutQuery.matches;
}

/** The part of the page that an on-screen keyboard leaves. */
function getVisibleArea(): { top: number; height: number } {
  return { top: visualViewport?.offsetTop ?? 0, height: visualViewport?.height ?? innerHeight };
}

/**
 * Puts `card` beside `pin` in a wide window. In a narrow one it is a sheet above the keyboard, and
 * `device` moves up as far as it must to keep the pin in sight.
 */
export function positionCard(card: HTMLElement, device: HTMLElement, pin?: HTMLElement): void {
  const area = getVisibleArea();
  device.style.translate = "";
  card.style.setProperty("--visible-height", `${area.height}px`);
  const anchor = (pin ?? device).getBoundingClientRect();
  const lowestTop = area.top + area.height - card.getBoundingClientRect().height;
  if (innerWidth < MIN_POPOVER_WINDOW_WIDTH) {
    Object.assign(card.style, { left: "", top: `${lowestTop}px` });
    if (pin) device.style.translate = `0 ${Math.min(lowestTop - anchor.bottom - 2 * MARGIN, 0)}px`;
    return;
  }
  const fitsOnRight = anchor.right + card.offsetWidth + MARGIN < innerWidth;
  const left = fitsOnRight ? anchor.right : anchor.left - card.offsetWidth;
  card.style.left = `${Math.max(left, MARGIN)}px`;
  card.style.top = `${clamp(anchor.top, area.top + MARGIN, lowestTop - MARGIN)}px`;
}
