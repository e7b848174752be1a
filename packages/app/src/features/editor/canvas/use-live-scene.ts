import type { Drag, Gesture } from "@taptrail/core/editor/gestures/gesture";
import { previewGesture } from "@taptrail/core/editor/gestures/preview";
import type { Scene } from "@taptrail/core/editor/scene";
import { omitScreenSwipes } from "@taptrail/core/screens/carousel";
import { useEffect } from "react";
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { useStore } from "zustand";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import type { EditorView } from "../state/camera";
import { useEditor } from "../state/editor-context";

type SceneContent = Omit<Scene, keyof EditorView>;

/** The editor's state on the UI thread. */
export interface LiveScene {
  content: SharedValue<SceneContent>;
  /** A drag that has ended, and stays on show until its edit has reached `content`. */
  releasedDrag: SharedValue<Drag | null>;
  shownGesture: DerivedValue<Gesture>;
  /** The scene with `shownGesture` applied. */
  preview: DerivedValue<Scene>;
}

/** The part of the scene that does not change while the camera moves. */
function useSceneContent(): SceneContent {
  const { screen, hotspots, selection, elements, canEdit, store } = useEditor();
  const tool = useStore(store, (state) => state.tool);
  return {
    screen,
    hotspots: omitScreenSwipes(hotspots),
    selection: omitScreenSwipes(selection),
    elements,
    tool,
    isTouch: HAS_COARSE_POINTER,
    isReadOnly: !canEdit,
  };
}

export function useLiveScene(): LiveScene {
  const { camera, gesture, store } = useEditor();
  const { frame, layout } = camera;
  const renderedContent = useSceneContent();
  const outcomeCount = useStore(store, (state) => state.outcomeCount);
  const content = useSharedValue(renderedContent);
  const releasedDrag = useSharedValue<Drag | null>(null);
  useEffect(() => content.set(renderedContent));
  useEffect(() => releasedDrag.set(null), [releasedDrag, outcomeCount]);

  const shownGesture = useDerivedValue(() => releasedDrag.get() ?? gesture.get());
  const preview = useDerivedValue(() =>
    previewGesture(
      { ...content.get(), frame: frame.get(), layout: layout.get() },
      shownGesture.get(),
    ),
  );
  return { content, releasedDrag, shownGesture, preview };
}
