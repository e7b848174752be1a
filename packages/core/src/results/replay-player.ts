import type { AudioTrack, SessionEvent } from "@taptrail/protocol/sessions";
import { clamp } from "../geometry/rect";
import { INITIAL_CONTROL_VALUES } from "../play/controls";
import { createPlayEngine, type PlayEngine } from "../play/engine";
import { createHistory } from "../play/history";
import type { Prototype } from "../play/prototype";
import { listReplaySteps } from "./replay-timeline";

/** Plays one audio track. Positions are milliseconds from the start of the track. */
export interface TrackPlayer {
  play(positionMs: number, speed: number): void;
  pause(): void;
  /** Stands still while the track seeks or buffers. Null once it has ended or failed. */
  getPosition(): number | null;
}

export interface ReplayState {
  t: number;
  isPlaying: boolean;
  speed: number;
}

export interface ReplaySource {
  prototype: Prototype;
  events: SessionEvent[];
  durationMs: number;
  /** Whether a missed tap flashed the hotspots for the tester. */
  showHints: boolean;
}

export interface ReplayPlayer {
  engine: PlayEngine;
  getState(): ReplayState;
  subscribe(listener: () => void): () => void;
  setAudio(players: ReadonlyMap<AudioTrack, TrackPlayer>): void;
  setPlaying(isPlaying: boolean): void;
  setSpeed(speed: number): void;
  seek(t: number): void;
  /** Call on each frame while playing, with the real time since the last call. */
  advance(elapsedMs: number): void;
}

/** While a track sounds, its position is the replay's clock, so voice and events cannot drift. */
export function createReplayPlayer(source: ReplaySource): ReplayPlayer {
  const { prototype, events, durationMs, showHints } = source;
  const steps = listReplaySteps(prototype, events);
  const engine = createPlayEngine(prototype, { isPassive: true, showHints });
  const listeners = new Set<() => void>();
  const endedPlayers = new Set<TrackPlayer>();
  let audio: [AudioTrack, TrackPlayer][] = [];
  let activeAudio: [AudioTrack, TrackPlayer] | undefined;
  let state: ReplayState = { t: 0, isPlaying: false, speed: 1 };
  let nextStepIndex = 0;

  function selectAudio(): void {
    const { t, isPlaying, speed } = state;
    const nextAudio = audio.find(
      ([track, player]) =>
        isPlaying && t >= track.t && t < track.t + track.durationMs && !endedPlayers.has(player),
    );
    if (nextAudio === activeAudio) return;
    activeAudio?.[1].pause();
    activeAudio = nextAudio;
    nextAudio?.[1].play(t - nextAudio[0].t, speed);
  }

  function updateState(changes: Partial<ReplayState>): void {
    state = { ...state, ...changes };
    selectAudio();
    listeners.forEach((listener) => listener());
  }

  function resetAudio(): void {
    activeAudio?.[1].pause();
    activeAudio = undefined;
    endedPlayers.clear();
  }

  function seek(requestedT: number): void {
    const t = clamp(requestedT, 0, durationMs);
    nextStepIndex = steps.filter((step) => step.event.t <= t).length;
    const step = steps[nextStepIndex - 1];
    engine.setControlValues(step?.controlValues ?? INITIAL_CONTROL_VALUES);
    engine.showHistory(step?.history ?? createHistory(prototype));
    resetAudio();
    updateState({ t });
  }

  function readClock(elapsedMs: number): number {
    if (activeAudio) {
      const [track, player] = activeAudio;
      const positionMs = player.getPosition();
      if (positionMs !== null) return Math.max(track.t + positionMs, state.t);
      endedPlayers.add(player);
    }
    return state.t + elapsedMs * state.speed;
  }

  function showStepsUntil(t: number): void {
    for (let step = steps[nextStepIndex]; step && step.event.t <= t; step = steps[nextStepIndex]) {
      const { type, screenId, hotspotId, x, y, isMiss } = step.event;
      engine.setControlValues(step.controlValues);
      if (type === "navigate") engine.showHistory(step.history, step.motion);
      else if (type === "scroll") engine.scrollTo(y ?? 0);
      else if (type === "tap")
        engine.showTap({ screenId, hotspotId, x: x ?? 0, y: y ?? 0 }, isMiss);
      nextStepIndex += 1;
    }
  }

  return {
    engine,
    seek,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setAudio(players) {
      resetAudio();
      audio = [...players];
      selectAudio();
    },
    setPlaying(isPlaying) {
      if (isPlaying && state.t === durationMs) seek(0);
      updateState({ isPlaying });
    },
    setSpeed(speed) {
      resetAudio();
      updateState({ speed });
    },
    advance(elapsedMs) {
      if (!state.isPlaying) return;
      const t = Math.min(readClock(elapsedMs), durationMs);
      showStepsUntil(t);
      updateState({ t, isPlaying: t < durationMs });
    },
  };
}
