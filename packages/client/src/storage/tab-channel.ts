import type { Change } from "@taptrail/protocol/changes";

export type TabMessage =
  | { type: "queue-changed"; queue: string }
  | { type: "change-acknowledged"; change: Change };

/** Coordinates the browser tabs that share one KeyValueStore. A phone has a single participant. */
export interface TabChannel {
  runExclusive(lockName: string, run: () => Promise<void>): Promise<void>;
  /** Reaches every participant but the sender. */
  broadcast(message: TabMessage): void;
  subscribe(listener: (message: TabMessage) => void): () => void;
}

export const SINGLE_TAB_CHANNEL: TabChannel = {
  runExclusive: (_lockName, run) => run(),
  broadcast: () => {},
  subscribe: () => () => {},
};
