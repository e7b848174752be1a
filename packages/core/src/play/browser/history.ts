import { clamp } from "../../geometry/rect";
import type { ExtensibleEngine } from "../engine";
import { omitModeless } from "../history";
import { NO_MOTION } from "../transitions";
import { storeEntryState, takeEntryState } from "./stored-entries";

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

/** Goes back `depth` entries, to the one that opened the player. */
export function rewindEntries(depth: number, onRewound: () => void): void {
  if (depth === 0) return onRewound();
  // The timeout lets the page's other popstate listeners finish first.
  window.addEventListener("popstate", () => setTimeout(onRewound), { once: true });
  history.go(-depth);
}

/**
 * Makes the browser's Back pop the engine's history, and leave the player when that is empty.
 * Forward restores what Back popped.
 * Each visit gets an entry while its tap is fresh, since browsers skip entries that a page adds
 * after a Back. There may be more entries than visits; a new visit takes a spare one first.
 */
export function bindHistory(engine: ExtensibleEngine, initialDepth?: number): HistoryBinding {
  const listeners = new AbortController();
  // A router overwrites the entry's state on a reload, so the depth is also stored.
  const storedState = takeEntryState();
  let depth: number = initialDepth ?? history.state?.playDepth ?? storedState?.depth ?? 0;
  let forwardHistories = storedState?.forwardHistories ?? {};
  let spareEntryTimeout: ReturnType<typeof setTimeout> | undefined;
  const getEngineDepth = (): number => omitModeless(engine.getHistory()).length - 1;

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

  function goForward(isAnimated: boolean): void {
    const visits = forwardHistories[depth] ?? [];
    const visit = visits.at(-1);
    if (!visit) return;
    const motion = {
      transition: visit.transition,
      durationMs: visit.durationMs,
      isReversed: false,
    };
    engine.showHistory(visits, isAnimated ? motion : NO_MOTION, "forward");
  }

  // With `hasUAVisualTransition`, the browser has animated the change, as for an iOS edge swipe.
  function handlePopState({ state, hasUAVisualTransition }: PopStateEvent): void {
    const previousDepth = depth;
    depth = state?.playDepth ?? depth;
    clearTimeout(spareEntryTimeout);
    if (depth === previousDepth) return;
    if (depth > previousDepth) return goForward(!hasUAVisualTransition);
    forwardHistories[previousDepth] = omitModeless(engine.getHistory());
    // Some of the entries that were passed may have been spare.
    const stepCount = clamp(getEngineDepth() - depth, 1, previousDepth - depth);
    for (let step = 0; step < stepCount; step++) {
      if (!engine.goBack(hasUAVisualTransition ? NO_MOTION : undefined))
        return history.go(-depth - 1);
    }
  }

  const unsubscribe = engine.subscribe((event) => {
    if (event.type !== "navigate" || event.cause === "hover" || event.cause === "dismiss") return;
    if (event.cause === "hotspot" || event.cause === "jump") forwardHistories = {};
    pushEntriesUpTo(getEngineDepth());
    clearTimeout(spareEntryTimeout);
    if (event.cause === "hotspot")
      spareEntryTimeout = setTimeout(
        () => pushEntriesUpTo(getEngineDepth() + 1),
        SPARE_ENTRY_DELAY_MS,
      );
  });
  window.addEventListener("popstate", handlePopState, { signal: listeners.signal });
  window.addEventListener("pagehide", () => storeEntryState({ depth, forwardHistories }), {
    signal: listeners.signal,
  });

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
      rewindEntries(depth, onRewound);
    },
  };
}
