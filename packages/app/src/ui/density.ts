import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import { LAYOUT } from "./theme/tokens";

export interface Density {
  isTouch: boolean;
  controlHeight: number;
  rowHeight: number;
  iconSize: number;
}

const TOUCH_DENSITY: Density = { isTouch: true, controlHeight: 44, rowHeight: 52, iconSize: 20 };
const MOUSE_DENSITY: Density = { isTouch: false, controlHeight: 32, rowHeight: 46, iconSize: 16 };

function subscribeToWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

function getIsCompact(): boolean {
  return Dimensions.get("window").width <= LAYOUT.compactMaxWidth;
}

/** The one width check: true for the phone layout. */
export function useIsCompact(): boolean {
  return useSyncExternalStore(subscribeToWindow, getIsCompact);
}

/** A tablet has the wide layout with touch-sized controls. */
export function useDensity(): Density {
  return useIsCompact() || HAS_COARSE_POINTER ? TOUCH_DENSITY : MOUSE_DENSITY;
}
