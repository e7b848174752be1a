import { clamp } from "@taptrail/core/geometry/rect";
import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import { LAYOUT, MAX_FONT_SCALE } from "./theme/tokens";

export interface Density {
  isTouch: boolean;
  controlHeight: number;
  rowHeight: number;
  iconSize: number;
}

const TOUCH_DENSITY: Density = { isTouch: true, controlHeight: 44, rowHeight: 52, iconSize: 20 };
const MOUSE_DENSITY: Density = { isTouch: false, controlHeight: 32, rowHeight: 46, iconSize: 16 };

const LARGE_TEXT_SCALE = 1.15;

function subscribeToWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

function getIsLandscapePhone(): boolean {
  const window = Dimensions.get("window");
  const screen = Dimensions.get("screen");
  // An on-screen keyboard shortens a browser's window, which must not change a tablet's layout.
  const height = HAS_COARSE_POINTER ? Math.min(screen.width, screen.height) : window.height;
  return window.width >= LAYOUT.landscapeMinWidth && height <= LAYOUT.landscapeMaxHeight;
}

function getIsCompact(): boolean {
  return Dimensions.get("window").width <= LAYOUT.compactMaxWidth || getIsLandscapePhone();
}

function getFontScale(): number {
  return clamp(Dimensions.get("window").fontScale, 1, MAX_FONT_SCALE);
}

/** The factor by which the system's text size enlarges text, for sizes that must hold some. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToWindow, getFontScale);
}

/** True when text is so large that what shares a line must wrap or stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}

/** True for the short, wide form of the phone layout. */
export function useIsLandscapePhone(): boolean {
  return useSyncExternalStore(subscribeToWindow, getIsLandscapePhone);
}

/** True for the phone layout, in either orientation, so that a rotation remounts nothing. */
export function useIsCompact(): boolean {
  return useSyncExternalStore(subscribeToWindow, getIsCompact);
}

/** A tablet has the wide layout with touch-sized controls. */
export function useDensity(): Density {
  return useIsCompact() || HAS_COARSE_POINTER ? TOUCH_DENSITY : MOUSE_DENSITY;
}
