import { clamp } from "../../geometry/rect";
import type { PlayEngine } from "../engine";

/** Browsers keep 50 entries, and the one that opened the player must stay among them. */
const MAX_DEPTH = 30;
/** Adding an entry delays a frame, so the next visit's is added once the current screen is painted. */
const SPARE_ENTRY_DELAY_MS = 150;

export interface HistoryBinding {
  /** The number of browser entries between the current one and the one that opened the player. */
  getDepth(): number;
  /** Writes the depth into the current entry, after a router has replaced that entry's state. */
  stampEntry(): void;
  unbind(): void;
  /** Unbinds, and returns to the entry that opened the player. */
  rewind(onRewound: () => void): void;
}

/**
 * Makes the browser's Back pop the engine's history, and leave the player when that is empty.
 * Each visit gets an entry while its tap is fresh, since browsers skip entries that a page adds
 * after a Back. There may be more entries than visits; a new visit takes a spare one first.
 */
export function bindHistory(
  engine: PlayEngine,
  initialDepth: number = history.state?.playDepth ?? 0,
): HistoryBinding {
  const listeners = new AbortController();
  let depth = initialDepth;
  let spareEntryTimeout: ReturnType<typeof setTimeout> | undefined;
  const getEngineDepth = (): number => engine.getHistory().length - 1;

  function stampEntry(): void {
    history.replaceState({ ...history.state, playDepth: depth }, "");
  }

  function pushEntriesUpTo(targetDepth: number): void {
    while (depth < Math.min(targetDepth, MAX_DEPTH)) {
      if (history.state?.playDepth !== depth) stampEntry();
      depth += 1;
      history.pushState({ ...history.state, playDepth: depth }, "");
    }
  }

  function handlePopState({ state }: PopStateEvent): void {
    const previousDepth = depth;
    depth = state?.playDepth ?? depth;
    clearTimeout(spareEntryTimeout);
    if (depth >= previousDepth) return;
    // Some of the entries that were passed may have been spare.
    const stepCount = clamp(getEngineDepth() - depth, 1, previousDepth - depth);
    for (let step = 0; step < stepCount; step++) {
      if (!engine.goBack()) return history.go(-depth - 1);
    }
  }

  const unsubscribe = engine.subscribe((event) => {
    if (event.type !== "navigate") return;
    pushEntriesUpTo(getEngineDepth());
    clearTimeout(spareEntryTimeout);
    if (event.cause === "hotspot")
      spareEntryTimeout = setTimeout(
        () => pushEntriesUpTo(getEngineDepth() + 1),
        SPARE_ENTRY_DELAY_MS,
      );
  });
  window.addEventListener("popstate", handlePopState, { signal: listeners.signal });

  function unbind(): void {
    unsubscribe();
    clearTimeout(spareEntryTimeout);
    listeners.abort();
  }

  return {
    getDepth: () => depth,
    stampEntry,
    unbind,
    rewind(onRewound) {
      if (listeners.signal.aborted) return;
      unbind();
      if (depth === 0) return onRewound();
      // The timeout lets the page's other popstate listeners finish first.
      window.addEventListener("popstate", () => setTimeout(onRewound), { once: true });
      history.go(-depth);
    },
  };
}
