import { sortInReadingOrder } from "@taptrail/core/geometry/rect-math";
import { IDLE, type Gesture } from "@taptrail/core/editor/gestures/gesture";
import { listIds } from "@taptrail/core/editor/scene";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { createContext, useLayoutEffect, useState, type ReactNode } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { usePermission, useProject } from "@/data/page-scope";
import { useRequiredContext } from "@/data/required-context";
import { useEditorCamera, type EditorCamera } from "./camera";
import { createEditorStore, type EditorStore } from "./editor-store";
import { useElements, type ScreenElements } from "./use-elements";

interface Editor extends ScreenElements {
  screen: Screen;
  /** The screen's hotspots, in reading order. */
  hotspots: Hotspot[];
  selection: Hotspot[];
  /** Identifies the set of selected hotspots. */
  selectionKey: string;
  canEdit: boolean;
  store: EditorStore;
  camera: EditorCamera;
  /** The state of the gesture state machine, which runs on the UI thread. */
  gesture: SharedValue<Gesture>;
}

const EditorContext = createContext<Editor | null>(null);

/** Not available inside a modal `Sheet` on a phone, whose children render through a portal. */
export function useEditor(): Editor {
  return useRequiredContext(EditorContext, "EditorProvider");
}

interface EditorProviderProps {
  screen: Screen;
  initialHotspotId: string | undefined;
  /** Opens with the timer's fields on show. */
  startsAtTimer: boolean;
  children: ReactNode;
}

/** The gesture and the camera stay in shared values, so a drag renders nothing. */
export function EditorProvider({
  screen,
  initialHotspotId,
  startsAtTimer,
  children,
}: EditorProviderProps): ReactNode {
  const isTimed = screen.isLoading || screen.timerMs !== null;
  const [store] = useState(() => createEditorStore(isTimed ? "screen" : "hotspot"));
  const camera = useEditorCamera(screen);
  const gesture = useSharedValue(IDLE);
  const selectedIds = useStore(store, (state) => state.selectedIds);
  const hotspots = sortInReadingOrder(
    useProject(useShallow((view) => view.hotspotsByScreenId.get(screen.id) ?? [])),
  );
  const selection = hotspots.filter((hotspot) => selectedIds.includes(hotspot.id));

  useLayoutEffect(() => {
    gesture.set(IDLE);
    store.selectHotspots(initialHotspotId ? [initialHotspotId] : []);
  }, [store, gesture, screen.id, initialHotspotId]);
  useLayoutEffect(() => {
    if (startsAtTimer) store.openTimerFields();
  }, [store, startsAtTimer]);

  const editor: Editor = {
    ...useElements(screen),
    screen,
    hotspots,
    selection,
    selectionKey: listIds(selection).sort().join(),
    canEdit: usePermission("content.write"),
    store,
    camera,
    gesture,
  };
  return <EditorContext value={editor}>{children}</EditorContext>;
}
