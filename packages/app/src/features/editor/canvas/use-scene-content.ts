import type { Scene } from "@taptrail/core/editor/scene";
import { useStore } from "zustand";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import type { CameraView } from "../state/camera";
import { useEditor } from "../state/editor-context";

/** The part of the scene that does not change while the camera moves. */
export function useSceneContent(): Omit<Scene, keyof CameraView> {
  const { screen, hotspots, selection, elements, canEdit, store } = useEditor();
  const tool = useStore(store, (state) => state.tool);
  return {
    screen,
    hotspots,
    selection,
    elements,
    tool,
    isTouch: HAS_COARSE_POINTER,
    isReadOnly: !canEdit,
  };
}
