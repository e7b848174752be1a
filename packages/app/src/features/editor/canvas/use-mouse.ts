import { NO_MODIFIERS, type Modifiers } from "@taptrail/core/editor/scene";
import type { RefObject } from "react";
import type { View } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import type { LiveScene } from "./use-live-scene";

/** A phone has no cursor and no modifier keys. */
export function useMouse(
  _surfaceRef: RefObject<View | null>,
  _liveScene: LiveScene,
): SharedValue<Modifiers> {
  return useSharedValue(NO_MODIFIERS);
}
