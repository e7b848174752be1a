import { randomUUID } from "node:crypto";
import { createPlayEngine } from "@taptrail/core/play/engine";
import { listStoredSessions } from "@taptrail/core/recording/stored-sessions";
import { createTesterFlow } from "@taptrail/core/recording/tester-flow";
import { vi } from "vitest";
import { attachInstantSurface, STUDY_PROTOTYPE } from "./study-prototype";
import { buildTask } from "./test-steps";

const TEST = {
  title: "Checkout",
  task: "Pay",
  steps: [buildTask({ id: "home" }, [{ id: "paid" }])],
  announcesSuccess: true,
  finishUrl: null,
  orgName: "Org",
  goalScreenId: "paid",
  voiceEnabled: true,
  showHints: true,
  isOpen: true,
  prototype: STUDY_PROTOTYPE,
};

export const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

/** A tester's device and a server that keeps what it gets. It needs fake timers. */
export function createDevice() {
  const server = {
    failure: null,
    starts: [],
    events: [],
    attempts: {},
    answers: [],
    viewports: [],
    clips: [],
    endings: [],
  };
  const items = new Map();
  const handleCall = (store) => async (_address, payload) => {
    if (server.failure) throw server.failure;
    store(payload);
    return "token";
  };
  let frameTimer;
  const capture = { isMuted: false };
  const ports = {
    generateId: randomUUID,
    storeClip: vi.fn(() => "clip"),
    storage: {
      getItem: (key) => items.get(key) ?? null,
      setItem: (key, value) => items.set(key, value),
    },
    transport: {
      startSession: handleCall((start) => server.starts.push(start)),
      sendEvents: handleCall(({ events, attempts, answers, viewports }) => {
        for (const event of events) server.events[event.seq] = event;
        for (const attempt of attempts) server.attempts[attempt.stepIndex] = attempt;
        server.answers = [...new Set([...server.answers, ...answers])];
        server.viewports = viewports;
      }),
      sendClip: handleCall((clip) => server.clips.push(clip)),
      sendEnding: handleCall((ending) => server.endings.push(ending)),
      discardClip() {},
    },
    microphone: {
      open: vi.fn(async () => {}),
      close: vi.fn(() => clearInterval(frameTimer)),
      start: vi.fn(async (onFrame) => {
        clearInterval(frameTimer);
        frameTimer = setInterval(() => {
          if (!capture.isMuted) onFrame({ samples: new Int16Array(1600), endTime: Date.now() });
        }, 100);
      }),
    },
  };

  function openPage(testFields = {}, participant?: string) {
    const [resumedSession] = listStoredSessions(ports.storage);
    const link = { serverUrl: "https://taptrail.test", linkToken: "link", participant };
    const flow = createTesterFlow({
      test: { ...TEST, ...testFields },
      link,
      ports,
      resumedSession,
      createEngine: createPlayEngine,
    });
    const shownEngines = new Set();
    function showTask() {
      if (flow.getState().step !== "task" || shownEngines.has(flow.getEngine())) return;
      shownEngines.add(flow.getEngine());
      attachInstantSurface(flow.getEngine());
    }
    flow.subscribe(showTask);
    showTask();
    return flow;
  }

  return { server, ports, capture, microphone: ports.microphone, openPage };
}

export async function startTask(answer: "allowVoice" | "declineVoice", device = createDevice()) {
  const flow = device.openPage();
  flow.confirmIntro();
  flow[answer]();
  await advanceTime();
  return { ...device, flow };
}

export const tapLink = (flow) => flow.getEngine().handleTap({ x: 100, y: 50 });
export const tapNothing = (flow) => flow.getEngine().handleTap({ x: 100, y: 500 });
