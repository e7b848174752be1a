import { createContext } from "react";
import type { LayoutRectangle } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import { useRequiredContext } from "@/data/required-context";
import { preferenceStore } from "@/platform/preference-store";

/** The menu or sheet that is open. The page hosts it, so it outlives a card that changes rows. */
type GridOverlay =
  | { kind: "screen-menu"; screenIds: string[]; anchor: LayoutRectangle | null }
  | { kind: "move-to-section" | "bars"; screenIds: string[] }
  | { kind: "viewport" };

export interface GridState {
  mode: "browsing" | "selecting" | "reordering";
  selectedIds: ReadonlySet<string>;
  /** The screen that a Shift-click extends the selection from. */
  anchorId: string | null;
  /** The screen whose card has keyboard focus. */
  focusedId: string | null;
  /** The screen whose card takes keyboard focus as soon as it is mounted. */
  focusRequestId: string | null;
  /** The screen that was opened by keyboard, whose card takes focus again on return. */
  returnFocusId: string | null;
  /** The screen or section that the grid scrolls into view next. */
  revealRequestId: string | null;
  draggedIds: readonly string[];
  dropTarget: { rowKey: string; column: number } | null;
  collapsedKeys: ReadonlySet<string>;
  overlay: GridOverlay | null;
}

export interface GridStore extends StoreApi<GridState> {
  selectScreens(screenIds: Iterable<string>): void;
  toggleScreen(screenId: string): void;
  /** `screenId`, followed by the rest of the selection if that includes it. */
  listTargetIds(screenId: string): string[];
  /** Clears the selection and leaves the selecting or reordering mode. */
  resetMode(): void;
  focusScreen(screenId: string): void;
  toggleSection(groupKey: string): void;
  openOverlay(overlay: GridOverlay): void;
  closeOverlay(): void;
}

function toggleMember(members: ReadonlySet<string>, member: string): Set<string> {
  const nextMembers = new Set(members);
  if (!nextMembers.delete(member)) nextMembers.add(member);
  return nextMembers;
}

export function createGridStore(projectId: string): GridStore {
  const preferenceKey = `taptrail.collapsed-sections.${projectId}`;
  const store = createStore<GridState>(() => ({
    mode: "browsing",
    selectedIds: new Set(),
    anchorId: null,
    focusedId: null,
    focusRequestId: null,
    returnFocusId: null,
    revealRequestId: null,
    draggedIds: [],
    dropTarget: null,
    collapsedKeys: new Set(preferenceStore.getItem(preferenceKey)?.split(",")),
    overlay: null,
  }));
  const { getState, setState } = store;
  return {
    ...store,
    selectScreens: (screenIds) => setState({ mode: "selecting", selectedIds: new Set(screenIds) }),
    toggleScreen(screenId) {
      const selectedIds = toggleMember(getState().selectedIds, screenId);
      const mode = selectedIds.size > 0 ? "selecting" : "browsing";
      setState({ mode, selectedIds, anchorId: screenId });
    },
    listTargetIds(screenId) {
      const { selectedIds } = getState();
      return selectedIds.has(screenId) ? [...new Set([screenId, ...selectedIds])] : [screenId];
    },
    resetMode: () => setState({ mode: "browsing", selectedIds: new Set(), anchorId: null }),
    focusScreen: (screenId) => setState({ focusRequestId: screenId, revealRequestId: screenId }),
    toggleSection(groupKey) {
      const collapsedKeys = toggleMember(getState().collapsedKeys, groupKey);
      setState({ collapsedKeys });
      preferenceStore.setItem(preferenceKey, [...collapsedKeys].join(","));
    },
    openOverlay: (overlay) => setState({ overlay }),
    closeOverlay: () => setState({ overlay: null }),
  };
}

export const GridStoreContext = createContext<GridStore | null>(null);

export function useGridStore(): GridStore {
  return useRequiredContext(GridStoreContext, "ScreensPage");
}

export function useGridState<Value>(select: (state: GridState) => Value): Value {
  return useStore(useGridStore(), select);
}
