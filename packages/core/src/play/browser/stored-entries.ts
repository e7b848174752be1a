import type { PlayHistory } from "../history";

const STORAGE_KEY = "taptrail.play-entries";

/** What a player knows of the browser's entries. It outlives a reload, as they do. */
export interface EntryState {
  depth: number;
  /** By depth, the play history that Forward restores. */
  forwardHistories: Record<number, PlayHistory>;
}

export function storeEntryState(state: EntryState): void {
  try {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, href: location.href }));
  } catch {
    // Storage is blocked or full, so a reloaded player starts with no Forward.
  }
}

/** The state that this page stored when it was unloaded. Only the first call can return it. */
export function takeEntryState(): EntryState | null {
  try {
    const state: (EntryState & { href: string }) | null = JSON.parse(
      sessionStorage.getItem(STORAGE_KEY) ?? "null",
    );
    sessionStorage.removeItem(STORAGE_KEY);
    const [load] = performance.getEntriesByType("navigation");
    const isSameEntry = load instanceof PerformanceNavigationTiming && load.type !== "navigate";
    return isSameEntry && state?.href === load.name && state.href === location.href ? state : null;
  } catch {
    return null;
  }
}
