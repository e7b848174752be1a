import { VIEWPORT_KINDS, type ViewportKind } from "@taptrail/protocol/viewports";
import type { Size } from "../geometry/rect";

/** The device that a project is designed for, with its size in points. */
export interface Viewport extends Size {
  kind: ViewportKind;
}

interface Device extends Size {
  /** The range of height over width among real devices of this kind. */
  minRatio: number;
  maxRatio: number;
}

const SAMPLE_SCREEN_COUNT = 5;
const MAX_SCANNED_SCREEN_COUNT = 20;
/** A keyboard can make an upright phone's area wider than it is high. */
const MAX_PORTRAIT_PHONE_WIDTH = 480;

const DEVICES: Record<ViewportKind, Device> = {
  phone: { width: 390, height: 844, minRatio: 1.75, maxRatio: 2.25 },
  tablet: { width: 820, height: 1180, minRatio: 1.3, maxRatio: 1.6 },
  desktop: { width: 1440, height: 900, minRatio: 0.5, maxRatio: 0.8 },
};

/** A large phone at 4x. */
const MAX_PHONE_WIDTH_PX = 1760;
const TABLET_WIDTHS = [744, 768, 800, 810, 820, 834, 1024, 1032];
const DESKTOP_WIDTHS = [1200, 1280, 1366, 1400, 1440, 1512, 1728];

function hasDeviceRatio({ width, height }: Size, { minRatio, maxRatio }: Device): boolean {
  return height / width >= minRatio && height / width <= maxRatio;
}

function rotateSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

export function hasPhoneShape(screen: Size): boolean {
  return screen.width <= MAX_PHONE_WIDTH_PX && hasDeviceRatio(screen, DEVICES.phone);
}

function guessScreenKind(screen: Size): ViewportKind {
  const { width, height } = screen;
  if (hasPhoneShape(screen)) return "phone";
  if (height / width < 1 / DEVICES.tablet.maxRatio) return "desktop";
  if (DESKTOP_WIDTHS.includes(width) || width === 2 * DEVICES.desktop.width) return "desktop";
  const shortSide = Math.min(width, height);
  if (TABLET_WIDTHS.includes(shortSide) || TABLET_WIDTHS.includes(shortSide / 2)) return "tablet";
  return width > height || width > MAX_PHONE_WIDTH_PX ? "desktop" : "phone";
}

/** A dialog or sheet that is cropped from a phone's screen has the shape of a desktop screen. */
function omitPhoneOverlays(screens: readonly Size[]): Size[] {
  const phoneWidthPx = screens.find(hasPhoneShape)?.width ?? 0;
  const isOverlay = (screen: Size): boolean =>
    screen.width <= phoneWidthPx &&
    !DESKTOP_WIDTHS.includes(screen.width) &&
    !TABLET_WIDTHS.includes(screen.width) &&
    guessScreenKind(screen) === "desktop";
  return screens.filter((screen) => !isOverlay(screen));
}

/** The kind that most of the first `screens` suggest. */
function guessViewportKind(screens: readonly Size[]): ViewportKind {
  const guesses = screens.map(guessScreenKind);
  const countVotes = (kind: ViewportKind): number =>
    guesses.filter((guess) => guess === kind).length;
  return VIEWPORT_KINDS.reduce((best, kind) => (countVotes(kind) > countVotes(best) ? kind : best));
}

/**
 * A null `chosenKind` is guessed. The viewport takes the shape of the first screen that is one
 * device high, so that such screens fill it exactly.
 */
export function resolveViewport(
  chosenKind: ViewportKind | null,
  screens: readonly Size[],
): Viewport {
  const firstScreens = omitPhoneOverlays(screens.slice(0, MAX_SCANNED_SCREEN_COUNT)).slice(
    0,
    SAMPLE_SCREEN_COUNT,
  );
  const kind = chosenKind ?? guessViewportKind(firstScreens);
  const device = DEVICES[kind];
  const upright = firstScreens.find((screen) => hasDeviceRatio(screen, device));
  const rotated = firstScreens.find(
    (screen) => kind !== "desktop" && hasDeviceRatio(rotateSize(screen), device),
  );
  const shape = upright ?? rotated ?? device;
  const width = shape === rotated ? device.height : device.width;
  return { kind, width, height: (width * shape.height) / shape.width };
}

/** Scales `viewport` down to fit `bounds`. The width is whole, so that the picture stays sharp. */
export function fitViewport(viewport: Size, bounds: Size): Size {
  const scale = Math.min(1, bounds.width / viewport.width, bounds.height / viewport.height);
  const width = Math.max(Math.floor(viewport.width * scale), 1);
  return { width, height: (width * viewport.height) / viewport.width };
}

/** The size of the unframed stage. A portrait prototype is not enlarged to fill a landscape area. */
export function fillArea(viewport: Size, { width, height }: Size): Size {
  const isLandscapeArea = width > Math.max(height, MAX_PORTRAIT_PHONE_WIDTH);
  const isColumn = isLandscapeArea && viewport.height > viewport.width;
  return { width: isColumn ? Math.min(width, viewport.width) : width, height };
}

/** True when `screen`, fitted to the width, needs no scrolling on the device it was drawn for. */
export function isOneViewportHigh(screen: Size, viewport: Size): boolean {
  return (screen.height * viewport.width) / screen.width <= viewport.height + 1;
}
