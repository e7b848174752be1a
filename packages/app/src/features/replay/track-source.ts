import type { TrackPlayer } from "@taptrail/core/results/replay-player";

interface TrackSource {
  uri: string;
  headers: Record<string, string>;
}

/** Resolves once the track can play. Aborting `signal` releases the player. */
export type OpenTrackPlayer = (source: TrackSource, signal: AbortSignal) => Promise<TrackPlayer>;
