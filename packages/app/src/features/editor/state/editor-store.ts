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
  /** The number of gesture outcomes that have been carried out. */
  outcomeCount: number;
  /** The hotspot or the element under the mouse. */
  hoveredRect: Rect | null;
  /** A tap that waits for the image's elements. A later tap or selection supersedes it. */
  pendingTap: Point | null;
  /** The point around which Narrow and Widen work: the last tap that fitted a hotspot. */
  fitPoint: Point | null;
  tool: Tool;
  tab: InspectorTab;
  /** Whether the compact layout shows the inspector's tabs in a sheet. */
  isInspectorOpen: boolean;
  /** Whether the inspector was opened for the timer's fields. */
  isTimerRequested: boolean;
  /** Whether the selected hotspot's overlay is drawn over the picture. */
  showsOverlay: boolean;
  /** The height that a bottom sheet covers, or 0. */
  sheetHeight: number;
  dialog: DialogName | null;
  contextMenuAnchor: LayoutRectangle | null;
}

export interface EditorStore extends StoreApi<EditorState> {
  selectHotspots(ids: readonly string[]): void;
  openInspector(tab: InspectorTab): void;
  setDialog(dialog: DialogName | null): void;
  openTimerFields(): void;
}

/** One array, so that clearing an empty selection does not render the editor again. */
const NO_IDS: readonly string[] = [];

export function createEditorStore(initialTab: InspectorTab): EditorStore {
  const store = createStore<EditorState>(() => ({
    selectedIds: NO_IDS,
    outcomeCount: 0,
    hoveredRect: null,
    pendingTap: null,
    fitPoint: null,
    tool: "draw",
    tab: initialTab,
    isInspectorOpen: false,
    isTimerRequested: false,
    showsOverlay: true,
    sheetHeight: 0,
    dialog: null,
    contextMenuAnchor: null,
  }));
  return {
    ...store,
    selectHotspots: (selectedIds) =>
      store.setState(({ tab, tool }) => ({
        selectedIds: selectedIds.length > 0 ? selectedIds : NO_IDS,
        hoveredRect: null,
        pendingTap: null,
        isInspectorOpen: false,
        isTimerRequested: false,
        dialog: null,
        tab: selectedIds.length > 0 ? "hotspot" : tab,
        tool: selectedIds.length === 0 && tool === "select" ? "draw" : tool,
      })),
    openInspector: (tab) =>
      store.setState({ tab, isInspectorOpen: true, isTimerRequested: false, selectedIds: NO_IDS }),
    setDialog: (dialog) => store.setState({ dialog }),
    openTimerFields: () =>
      store.setState({
        tab: "screen",
        isInspectorOpen: true,
        isTimerRequested: true,
        selectedIds: NO_IDS,
      }),
  };
}
