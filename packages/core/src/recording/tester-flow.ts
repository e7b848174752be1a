import { ApiError } from "@taptrail/protocol/errors";
import type { EndReason } from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";
import { createPlayEngine, type PlayEngine } from "../play/engine";
import type { OutboxStatus } from "./outbox";
import { startSessionRecorder, type RecorderPorts, type SessionRecorder } from "./session-recorder";
import { createStoredSession, type StoredSession } from "./stored-sessions";
import type { TestLink } from "./test-link";
import { INITIAL_TESTER_STATE, isVoiceOn, type TesterState } from "./tester-state";
import type { TesterTest } from "./tester-test";

const PERMISSION_TIMEOUT_MS = 30_000;

export interface TesterPorts extends RecorderPorts {
  generateId(): string;
}

export interface TesterFlow {
  engine: PlayEngine;
  sessionId: string;
  getState(): TesterState;
  subscribe(listener: () => void): () => void;
  confirmIntro(): void;
  allowVoice(): void;
  /** Also abandons an unanswered microphone prompt. */
  declineVoice(): void;
  retryStart(): void;
  stopVoice(): void;
  setStuck(isStuck: boolean): void;
  setViewport(size: Size): void;
  setHidden(isHidden: boolean): void;
  endTask(reason: EndReason): void;
  /** The tester navigates away. A running session ends as `left`, and is still delivered. */
  leave(): void;
}

interface TesterFlowOptions {
  test: TesterTest;
  link: TestLink;
  ports: TesterPorts;
  /** The session that a reload or a crash interrupted. */
  resumedSession?: StoredSession;
}

/** The state machine behind both the tester page and the app's tester screens. */
export function createTesterFlow(options: TesterFlowOptions): TesterFlow {
  const { test, link, ports, resumedSession } = options;
  const { microphone, transport } = ports;
  const sessionId = resumedSession?.id ?? ports.generateId();
  const idempotencyKey = ports.generateId();
  const listeners = new Set<() => void>();
  const engine = createPlayEngine(test.prototype, {
    showHints: test.showHints,
    history: resumedSession?.history,
  });
  engine.setControlValues({ toggledIds: resumedSession?.toggledIds ?? [], textsById: {} });
  let recorder: SessionRecorder | null = null;
  let consentVoice = false;
  let isHidden = false;
  let isEndingQueued = false;
  let state: TesterState = { ...INITIAL_TESTER_STATE, step: test.isOpen ? "intro" : "closed" };

  function updateState(changes: Partial<TesterState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function endTask(reason: EndReason): void {
    if (state.step !== "task") return;
    engine.setPaused(true);
    updateState({ step: "saving", voice: "off" });
    recorder?.end(reason);
    isEndingQueued = true;
  }

  function handleStatus(status: OutboxStatus): void {
    if (state.step !== "task" && state.step !== "saving") return;
    if (status === "refused") {
      endTask("left");
      updateState({ step: "closed" });
    } else if (status === "saved" && isEndingQueued) updateState({ step: "thanks" });
    else updateState({ isOffline: status === "offline", isRetrying: status === "retrying" });
  }

  function runTask(session: StoredSession): SessionRecorder {
    recorder = startSessionRecorder(session, engine, ports, {
      onStatus: handleStatus,
      onCapture: (voice, level) => updateState({ voice, level }),
      onVoiceLost: () => updateState({ voice: "unavailable" }),
      onLimitReached: () => endTask("left"),
    });
    updateState({ step: "task", hasReachedGoal: session.hasReachedGoal });
    recorder.setHidden(isHidden);
    return recorder;
  }

  function closeFlow(): void {
    if (isVoiceOn(state)) microphone.close();
    updateState({ step: "closed", voice: "off" });
  }

  async function startSession(): Promise<void> {
    const { serverUrl, linkToken } = link;
    updateState({ step: "starting" });
    try {
      const start = { id: sessionId, linkToken, consentVoice };
      const token = await transport.startSession(serverUrl, start, idempotencyKey);
      if (state.step !== "starting") return;
      const session = createStoredSession(
        { id: sessionId, serverUrl, token },
        linkToken,
        isVoiceOn(state),
      );
      const { startVoice } = runTask(session);
      if (session.isVoiceOn) startVoice();
    } catch (error) {
      const refusal = error instanceof ApiError ? error : null;
      if (refusal?.code === "gone" || refusal?.code === "not_found") closeFlow();
      else updateState({ step: "start-failed", errorMessage: refusal?.message ?? null });
    }
  }

  function openMicrophone(): Promise<boolean> {
    return microphone.open().then(
      () => true,
      () => false,
    );
  }

  function continueWithVoice(voice: TesterState["voice"]): void {
    if (state.step !== "consent" && state.step !== "microphone") return;
    updateState({ voice });
    void startSession();
  }

  async function allowVoice(): Promise<void> {
    if (state.step !== "consent") return;
    consentVoice = true;
    updateState({ step: "microphone" });
    const timeout = setTimeout(() => continueWithVoice("unavailable"), PERMISSION_TIMEOUT_MS);
    const isGranted = await openMicrophone();
    clearTimeout(timeout);
    continueWithVoice(isGranted ? "starting" : "unavailable");
    const isGrantedTooLate = isGranted && !isVoiceOn(state);
    if (isGrantedTooLate) microphone.close();
  }

  async function resumeSession(session: StoredSession): Promise<void> {
    const { startVoice } = runTask(session);
    if (session.hasEnded) return endTask(session.unsentEnding?.reason ?? "finished");
    if (!session.isVoiceOn || state.step !== "task") return;
    if (await openMicrophone()) startVoice();
    else updateState({ voice: "unavailable" });
  }

  engine.subscribe((event) => {
    if (event.type !== "navigate" || event.screenId !== test.goalScreenId) return;
    recorder?.markGoalReached();
    updateState({ hasReachedGoal: true, isStuck: false });
  });
  if (resumedSession) void resumeSession(resumedSession);

  return {
    engine,
    sessionId,
    allowVoice,
    endTask,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    confirmIntro() {
      if (state.step !== "intro") return;
      if (test.voiceEnabled) updateState({ step: "consent" });
      else void startSession();
    },
    declineVoice() {
      consentVoice = false;
      continueWithVoice("off");
    },
    retryStart() {
      if (state.step === "start-failed") void startSession();
    },
    stopVoice() {
      recorder?.stopVoice();
      updateState({ voice: "off" });
    },
    setStuck: (isStuck) => updateState({ isStuck }),
    setViewport: (size) => recorder?.setViewport(size),
    setHidden(nextIsHidden) {
      if (nextIsHidden === isHidden) return;
      isHidden = nextIsHidden;
      if (state.step === "task") recorder?.setHidden(isHidden);
      else if (isHidden && isVoiceOn(state)) microphone.close();
    },
    leave: () => (state.step === "task" ? endTask("left") : closeFlow()),
  };
}
