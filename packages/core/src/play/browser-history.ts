import type { PlayEngine } from "./engine";

/** The part of a browser's `window` that Back needs. */
interface HistoryHost {
  history: {
    readonly state: { playDepth?: number } | null;
    pushState(state: object, title: string): void;
    replaceState(state: object, title: string): void;
    go(delta: number): void;
  };
  addEventListener(type: "popstate", listener: () => void): void;
  removeEventListener(type: "popstate", listener: () => void): void;
}

export interface HistoryBinding {
  /** The number of browser entries between the current one and the one that opened the player. */
  getDepth(): number;
  /** Writes the depth into the current entry, after a router has replaced that entry's state. */
  stampEntry(): void;
  unbind(): void;
}

/**
 * Makes the browser's Back pop the engine's history, and leave the player when that is empty.
 * Each visit gets an entry while its tap is fresh, since browsers skip entries that a page adds
 * after a Back. A Back hotspot leaves a spare entry behind, which the next visit reuses.
 */
export function bindBrowserHistory(engine: PlayEngine, host: HistoryHost): HistoryBinding {
  const { history } = host;
  let depth = history.state?.playDepth ?? 0;

  function stampEntry(): void {
    history.replaceState({ ...history.state, playDepth: depth }, "");
  }

  function pushMissingEntries(): void {
    while (depth < engine.getHistory().length - 1) {
      if (history.state?.playDepth !== depth) stampEntry();
      depth += 1;
      history.pushState({ ...history.state, playDepth: depth }, "");
    }
  }

  function handlePopState(): void {
    const previousDepth = depth;
    depth = history.state?.playDepth ?? depth;
    for (let step = depth; step < previousDepth; step++) {
      if (!engine.goBack()) return history.go(-depth - 1);
    }
  }

  const unsubscribe = engine.subscribe((event) => {
    if (event.type === "navigate") pushMissingEntries();
  });
  host.addEventListener("popstate", handlePopState);
  return {
    getDepth: () => depth,
    stampEntry,
    unbind() {
      unsubscribe();
      host.removeEventListener("popstate", handlePopState);
    },
  };
}
