import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { attachInstantSurface, STUDY_PROTOTYPE } from "../../../../test/support/study-prototype";
import { createPlayEngine } from "../play/engine";
import { createEventRecorder } from "../recording/event-recorder";
import { createReplayPlayer } from "./replay-player";

const STEP_MS = 700;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pressHotspot = (index: number) => (engine) => {
  const hotspot = engine.getCurrentScreen().hotspots[index];
  if (hotspot) engine.handleHotspotPress(hotspot);
};

const ACTIONS = {
  pressFirst: pressHotspot(0),
  pressSecond: pressHotspot(1),
  tapNothing: (engine) => engine.handleTap({ x: 10, y: 300 }),
  scroll: (engine) => engine.handleScroll(engine.getScene().activeLayerKey, 0.25),
  goBack: (engine) => engine.goBack(),
  restart: (engine) => engine.restart(),
};

/** Returns a replay of the actions, and the history that the tester had after each. */
function recordActions(actionNames: string[]) {
  const [events, histories, startTime] = [[], [], Date.now()];
  const engine = createPlayEngine(STUDY_PROTOTYPE);
  const recorder = createEventRecorder(
    () => Date.now() - startTime + 1,
    (event) => events.push({ ...event, seq: events.length }),
  );
  engine.subscribe(recorder.handlePlayEvent);
  attachInstantSurface(engine);
  for (const name of actionNames) {
    ACTIONS[name](engine);
    vi.advanceTimersByTime(STEP_MS);
    histories.push(engine.getHistory());
  }
  const durationMs = actionNames.length * STEP_MS;
  const player = createReplayPlayer({ prototype: STUDY_PROTOTYPE, events, durationMs });
  attachInstantSurface(player.engine);
  return { player, histories };
}

function checkAnyActions(check: (recording: ReturnType<typeof recordActions>) => void) {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    maxLength: 30,
    size: "max",
  });
  fc.assert(
    fc.property(actionNames, (names) => check(recordActions(names))),
    { seed: 5, numRuns: 80 },
  );
}

test("playing shows the screens, overlays and scroll offsets that the tester saw", () => {
  checkAnyActions(({ player, histories }) => {
    player.setPlaying(true);
    for (const history of histories) {
      player.advance(STEP_MS);
      expect(player.engine.getHistory()).toEqual(history);
    }
  });
});

test("seeking backwards shows them too", () => {
  checkAnyActions(({ player, histories }) => {
    for (let index = histories.length - 1; index >= 0; index--) {
      player.seek((index + 1) * STEP_MS);
      expect(player.engine.getHistory()).toEqual(histories[index]);
    }
  });
});

describe("with a track from 1 s to 3 s", () => {
  function playWithAudio() {
    const player = createReplayPlayer({ prototype: STUDY_PROTOTYPE, events: [], durationMs: 5000 });
    const audio = { play: vi.fn(), pause: vi.fn(), getPosition: vi.fn(() => 0) };
    player.setAudio(new Map([[{ audioKey: "key", t: 1000, durationMs: 2000 }, audio]]));
    player.setPlaying(true);
    return { player, audio };
  }

  test("the track starts when the clock reaches it, at the chosen speed", () => {
    const { player, audio } = playWithAudio();
    player.setSpeed(2);
    player.advance(490);
    player.advance(20);
    expect(audio.play.mock.calls).toEqual([[20, 2]]);
  });

  test("a seek moves the audio by the track's offset", () => {
    const { player, audio } = playWithAudio();
    player.seek(2500);
    expect(audio.play.mock.calls).toEqual([[1500, 1]]);
  });

  test("the clock follows the audio, and waits while it buffers", () => {
    const { player, audio } = playWithAudio();
    player.seek(1000);
    audio.getPosition.mockReturnValue(40);
    player.advance(900);
    expect(player.getState().t).toBe(1040);
  });

  test("the replay runs to its end when the audio ends early", () => {
    const { player, audio } = playWithAudio();
    player.seek(1000);
    audio.getPosition.mockReturnValue(null);
    player.advance(1000);
    player.advance(9000);
    expect(player.getState()).toEqual({ t: 5000, isPlaying: false, speed: 1 });
  });
});
