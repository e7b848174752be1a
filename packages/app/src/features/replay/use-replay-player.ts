import {
  createReplayPlayer,
  type ReplayPlayer,
  type ReplaySource,
  type ReplayState,
} from "@taptrail/core/results/replay-player";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useIsForeground } from "@/features/play/use-is-foreground";

/** The state changes on each frame, so a component selects only what it draws. */
export function useReplayState<Value>(
  player: ReplayPlayer,
  select: (state: ReplayState) => Value,
): Value {
  return useSyncExternalStore(player.subscribe, () => select(player.getState()));
}

/** A player for the first `source`, which advances on each frame and pauses in the background. */
export function useReplayPlayer(source: ReplaySource, initialT: number): ReplayPlayer {
  const [player] = useState(() => {
    const createdPlayer = createReplayPlayer(source);
    createdPlayer.seek(initialT);
    return createdPlayer;
  });
  const isPlaying = useReplayState(player, (state) => state.isPlaying);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) player.setPlaying(false);
  }, [player, isForeground]);

  useEffect(() => {
    if (!isPlaying) return;
    let previousTime = performance.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const time = performance.now();
      frameId = requestAnimationFrame(advanceFrame);
      player.advance(time - previousTime);
      previousTime = time;
    });
    return () => cancelAnimationFrame(frameId);
  }, [player, isPlaying]);

  return player;
}
