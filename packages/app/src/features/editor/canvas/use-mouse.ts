import { NO_MODIFIERS, type Modifiers } from "@taptrail/core/editor/scene";
import type { RefObject } from "react";
import type { View } from "react-native";

/** A phone has no cursor and no modifier keys. */
export function useMouse(_surfaceRef: RefObject<View | null>): () => Modifiers {
  return () => NO_MODIFIERS;
}
