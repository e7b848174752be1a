import { IDLE, type Gesture } from "@taptrail/core/editor/gestures/gesture";
import type { Tool } from "@taptrail/core/editor/scene";
import type { Point } from "@taptrail/core/geometry/rect";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { LayoutRectangle } from "react-native";
import { createStore, type StoreApi } from "zustand";

export type InspectorTab = "hotspot" | "screen" | "api";

type DialogName = "share-hotspots" | "apply-bars" | "link-screen" | "go-to-screen";

interface EditorState {
  /** Can hold ids of deleted hotspots, so that an undo brings them back selected. */
  selectedIds: readonly string[];
  gesture: Gesture;
  /** The hotspot or the element under the mouse. */
  hoveredRect: Rect | null;
  /** A tap that waits for the image's elements. A later tap or selection supersedes it. */
  pendingTap: Point | null;
  tool: Tool;
  tab: InspectorTab;
  /** Whether the compact layout shows the inspector's tabs in a sheet. */
  isInspectorOpen: boolean;
  /** The height of the compact layout's open sheet, or 0. */
  sheetHeight: number;
  dialog: DialogName | null;
  contextMenuAnchor: LayoutRectangle | null;
}

export interface EditorStore extends StoreApi<EditorState> {
  selectHotspots(ids: readonly string[]): void;
  openInspector(tab: InspectorTab): void;
  setDialog(dialog: DialogName | null): void;
  cancelGesture(): void;
}

export function createEditorStore(initialTab: InspectorTab): EditorStore {
  const store = createStore<EditorState>(() => ({
    selectedIds: [],
    gesture: IDLE,
    hoveredRect: null,
    pendingTap: null,
    tool: "draw",
    tab: initialTab,
    isInspectorOpen: false,
    sheetHeight: 0,
    dialog: null,
    contextMenuAnchor: null,
  }));
  return {
    ...store,
    selectHotspots: (selectedIds) =>
      store.setState(({ tab, tool }) => ({
        selectedIds,
        hoveredRect: null,
        pendingTap: null,
        isInspectorOpen: false,
        dialog: null,
        tab: selectedIds.length > 0 ? "hotspot" : tab,
        tool: selectedIds.length === 0 && tool === "select" ? "draw" : tool,
      })),
    openInspector: (tab) => store.setState({ tab, isInspectorOpen: true, selectedIds: [] }),
    setDialog: (dialog) => store.setState({ dialog }),
    cancelGesture: () => store.setState({ gesture: IDLE }),
  };
}
