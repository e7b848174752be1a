import { ApiError } from "@taptrail/protocol/errors";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { buildField, buildPrototype, buildToggle } from "../../../../test/support/prototypes";
import {
  advanceTime,
  createDevice,
  startTask,
  tapLink,
  tapNothing,
} from "../../../../test/support/tester-device";
import { flushStoredSessions } from "./outbox";
import { findInterruptedSession, listStoredSessions } from "./stored-sessions";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("voice", () => {
  test("is not offered when the test has it off", async () => {
    const flow = createDevice().openPage({ voiceEnabled: false });
    flow.confirmIntro();
    await advanceTime();
    expect(flow.getState()).toMatchObject({ step: "task", voice: "off" });
  });

  test("leaves the microphone untouched when declined", async () => {
    const { flow, microphone, server } = await startTask("declineVoice");
    flow.endTask("finished");
    await advanceTime();
    expect(server.starts).toMatchObject([{ consentVoice: false }]);
    for (const method of ["open", "start", "close"])
      expect(microphone[method]).not.toHaveBeenCalled();
  });

  test("is skipped when the permission is denied", async () => {
    const device = createDevice();
    device.microphone.open.mockRejectedValue(new Error("denied"));
    const { flow } = await startTask("allowVoice", device);
    expect(flow.getState()).toMatchObject({ step: "task", voice: "unavailable" });
  });

  test("is skipped when the prompt goes unanswered", async () => {
    const device = createDevice();
    device.microphone.open.mockReturnValue(new Promise(() => {}));
    const { flow } = await startTask("allowVoice", device);
    await advanceTime(30_000);
    expect(flow.getState()).toMatchObject({ step: "task", voice: "unavailable" });
  });

  test("releases a microphone that is granted after the tester moved on", async () => {
    const device = createDevice();
    device.microphone.open.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000)));
    const { flow, microphone } = await startTask("allowVoice", device);
    flow.declineVoice();
    await advanceTime(5000);
    expect(microphone.start).not.toHaveBeenCalled();
    expect(microphone.close).toHaveBeenCalledOnce();
  });

  test("is not recorded while the page is hidden", async () => {
    const { flow, server } = await startTask("allowVoice");
    for (const change of [
      () => flow.setHidden(true),
      () => flow.setHidden(false),
      flow.stopVoice,
    ]) {
      await advanceTime(1000);
      change();
    }
    await advanceTime();
    expect(server.clips).toMatchObject([
      { t: 0, durationMs: 1000 },
      { t: 1000, durationMs: 1000 },
    ]);
  });

  test("releases the microphone while the page is hidden", async () => {
    const { flow, microphone } = await startTask("allowVoice");
    flow.setHidden(true);
    expect(microphone.close).toHaveBeenCalledOnce();
  });

  test("counts as recording only once a frame has arrived", async () => {
    const { flow } = await startTask("allowVoice");
    expect(flow.getState().voice).toBe("starting");
    await advanceTime(100);
    expect(flow.getState().voice).toBe("recording");
  });

  test("counts as interrupted within 1.5 s of the last frame", async () => {
    const { flow, capture } = await startTask("allowVoice");
    await advanceTime(250);
    capture.isMuted = true;
    await advanceTime(1500);
    expect(flow.getState()).toMatchObject({ voice: "interrupted", level: 0 });
  });

  test("is restarted after an interruption, on the session's clock", async () => {
    const { server, microphone } = await startTask("allowVoice");
    await advanceTime(450);
    microphone.close();
    await advanceTime(2600);
    expect(server.clips).toMatchObject([
      { t: 0, durationMs: 400 },
      { t: 2000, durationMs: 1000 },
    ]);
  });

  test("ends when the microphone cannot be acquired again", async () => {
    const { flow, microphone } = await startTask("allowVoice");
    flow.setHidden(true);
    microphone.start.mockRejectedValue(new Error("denied"));
    flow.setHidden(false);
    await advanceTime(10_000);
    expect(flow.getState().voice).toBe("unavailable");
    expect(microphone.start).toHaveBeenCalledTimes(2);
  });

  test("does not delay Thanks while a second prompt goes unanswered", async () => {
    const { flow, microphone } = await startTask("allowVoice");
    flow.setHidden(true);
    microphone.start.mockReturnValue(new Promise(() => {}));
    flow.setHidden(false);
    flow.endTask("finished");
    await advanceTime();
    expect(flow.getState().step).toBe("thanks");
  });

  test("ends when storage is full, and the task goes on", async () => {
    const { flow, ports } = await startTask("allowVoice");
    ports.storeClip.mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await advanceTime(2000);
    expect(flow.getState()).toMatchObject({ step: "task", voice: "unavailable" });
  });

  test("that fails to upload does not count as offline", async () => {
    const { flow, ports } = await startTask("allowVoice");
    ports.transport.sendClip = () => Promise.reject(new Error("timeout"));
    await advanceTime(5000);
    expect(flow.getState()).toMatchObject({ isOffline: false, isRetrying: true });
  });

  test("stays stopped after a reload", async () => {
    const { flow, microphone, openPage } = await startTask("allowVoice");
    flow.stopVoice();
    openPage();
    expect(microphone.open).toHaveBeenCalledOnce();
  });
});

describe("controls", () => {
  const [toggle, field] = [buildToggle("on"), buildField(null, { y: 0.5 })];
  const prototype = buildPrototype({ form: { hotspots: [toggle, field] }, on: {} });

  async function startForm() {
    const device = createDevice();
    return startTask("declineVoice", { ...device, openPage: () => device.openPage({ prototype }) });
  }

  test("typing is recorded once, and its text is neither sent nor stored", async () => {
    const { flow, server, ports } = await startForm();

    for (const text of ["secr", "secret"]) flow.getEngine().handleTextChange(field, text);
    await advanceTime(2000);

    expect(server.events).toMatchObject([{ type: "input", hotspotId: field.id }]);
    expect(JSON.stringify([server, listStoredSessions(ports.storage)])).not.toContain("secr");
  });

  test("a toggle keeps its state after a reload", async () => {
    const { flow, openPage } = await startForm();

    flow.getEngine().handleHotspotPress(toggle);

    expect(openPage().getEngine().getControlValues().toggledIds).toEqual([toggle.id]);
  });
});

describe("events", () => {
  test("leave within 2 seconds", async () => {
    const { flow, server } = await startTask("declineVoice");
    await advanceTime(300);
    tapNothing(flow);
    await advanceTime(1700);
    expect(server.events).toEqual([
      {
        seq: 0,
        t: 300,
        stepIndex: 0,
        type: "tap",
        screenId: "home",
        x: 0.25,
        y: 0.25,
        hotspotId: null,
        isMiss: true,
        cause: null,
      },
    ]);
  });

  test("leave at once on navigation", async () => {
    const { flow, server } = await startTask("declineVoice");
    tapLink(flow);
    expect(server.events).toMatchObject([
      { type: "tap", hotspotId: "to-basket", isMiss: false },
      { type: "navigate", screenId: "basket", cause: "hotspot", hotspotId: "to-basket" },
    ]);
  });

  test("leave at once when the page is hidden", async () => {
    const { flow, server } = await startTask("declineVoice");
    tapNothing(flow);
    flow.setHidden(true);
    expect(server.events).toHaveLength(1);
  });

  test("sample a scroll and keep its last position", async () => {
    const { flow, server } = await startTask("declineVoice");
    for (let frame = 1; frame <= 8; frame++) {
      flow.getEngine().handleScroll("home", frame / 100);
      await advanceTime(16);
    }
    await advanceTime(2000);
    expect(server.events.map(({ y }) => y)).toEqual([0.05, 0.08]);
  });
});

test("reaching the goal is acknowledged", async () => {
  const { flow } = await startTask("declineVoice");
  for (let step = 0; step < 2; step++) {
    tapLink(flow);
    await advanceTime(1000);
  }
  expect(flow.getState()).toMatchObject({ step: "task", hasReachedGoal: true });
});

describe("offline", () => {
  async function finishOffline() {
    const task = await startTask("allowVoice");
    task.server.failure = new Error("offline");
    tapNothing(task.flow);
    await advanceTime(5000);
    task.flow.endTask("finished");
    await advanceTime(5000);
    return task;
  }

  const DELIVERED = {
    events: [{ type: "tap" }],
    clips: [0, 1000, 2000, 3000, 4000].map((t) => ({ t, durationMs: 1000 })),
    endings: [{ reason: "finished", t: 5000 }],
  };

  test("Thanks waits until everything is saved", async () => {
    const { flow, server } = await finishOffline();
    expect(flow.getState()).toMatchObject({ step: "saving", isOffline: true });
    server.failure = null;
    await advanceTime(2000);
    expect(flow.getState().step).toBe("thanks");
    expect(server).toMatchObject(DELIVERED);
  });

  test("a reload while saving goes on to Thanks", async () => {
    const { server, openPage } = await finishOffline();
    vi.clearAllTimers();
    server.failure = null;
    const flow = openPage();
    await advanceTime();
    expect(flow.getState().step).toBe("thanks");
    expect(server).toMatchObject(DELIVERED);
  });

  test("a later visit delivers what a closed page left, and then stores nothing", async () => {
    const { server, ports } = await finishOffline();
    vi.clearAllTimers();
    server.failure = null;
    flushStoredSessions(ports);
    await advanceTime();
    expect(server).toMatchObject(DELIVERED);
    expect(listStoredSessions(ports.storage)).toEqual([]);
  });
});

test("a reload resumes the screen, the numbering and the clock", async () => {
  const { flow, server, openPage } = await startTask("declineVoice");
  tapLink(flow);
  await advanceTime(3000);
  flow.setHidden(true);
  vi.clearAllTimers();
  await advanceTime(5000);
  tapNothing(openPage({ isOpen: false }));
  await advanceTime(2000);
  expect(server.starts).toHaveLength(1);
  expect(server.events.at(-1)).toMatchObject({ seq: 2, t: 3000, screenId: "basket" });
});

test.each([
  [9, true],
  [11, false],
])("%i minutes after a crash, the session can be resumed: %s", async (minuteCount, isResumable) => {
  const { ports } = await startTask("declineVoice");
  vi.clearAllTimers();
  await advanceTime(minuteCount * 60_000);
  expect(findInterruptedSession(ports.storage) !== undefined).toBe(isResumable);
});

test("a session ends by itself at the time limit", async () => {
  const { server } = await startTask("declineVoice");
  await advanceTime(SESSION_LIMITS.durationMs);
  expect(server.endings).toMatchObject([{ reason: "left" }]);
});

test("a test that closed during the intro says so", async () => {
  const device = createDevice();
  device.server.failure = new ApiError("gone", "This test has ended");
  expect((await startTask("declineVoice", device)).flow.getState().step).toBe("closed");
});

test("a deleted session ends the task and releases the microphone", async () => {
  const { flow, server, microphone } = await startTask("allowVoice");
  server.failure = new ApiError("unauthorized", "This session has ended");
  tapLink(flow);
  await advanceTime();
  expect(flow.getState().step).toBe("closed");
  expect(microphone.close).toHaveBeenCalledOnce();
});
