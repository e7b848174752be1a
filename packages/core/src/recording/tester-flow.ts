import { ApiError } from "@taptrail/protocol/errors";
import type { EndReason } from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";
import type { ExtensibleEngine } from "../play/engine";
import { EMPTY_ANSWER, type AnswerValues } from "./answers";
import type { OutboxStatus } from "./outbox";
import { startSessionRecorder, type RecorderPorts, type SessionRecorder } from "./session-recorder";
import {
  getNextPosition,
  getStepStart,
  isQuestionPhase,
  type StepPhase,
  type StepPosition,
} from "./step-sequence";
import { createStoredSession, writeStoredSession, type StoredSession } from "./stored-sessions";
import { createTaskEngine, type CreateEngine } from "./task-engine";
import { formatFinishRedirectUrl, type TestLink } from "./test-link";
import {
  INITIAL_TESTER_STATE,
  isSessionRunning,
  isVoiceOn,
  type TesterState,
} from "./tester-state";
import type { TesterTest } from "./tester-test";

const PERMISSION_TIMEOUT_MS = 30_000;

export interface TesterPorts extends RecorderPorts {
  generateId(): string;
}

export interface TesterFlow<Engine extends ExtensibleEngine = ExtensibleEngine> {
  sessionId: string;
  /** Each step has an engine of its own. */
  getEngine(): Engine;
  getState(): TesterState;
  subscribe(listener: () => void): () => void;
  confirmIntro(): void;
  allowVoice(): void;
  /** Also abandons an unanswered microphone prompt. */
  declineVoice(): void;
  retryStart(): void;
  stopVoice(): void;
  startTask(): void;
  setStuck(isStuck: boolean): void;
  setViewport(size: Size): void;
  setHidden(isHidden: boolean): void;
  endTask(reason: Exclude<EndReason, "left">): void;
  changeAnswer(changes: Partial<AnswerValues>): void;
  /** An empty answer skips the question. */
  submitAnswer(): void;
  /** The tester navigates away. A running session ends as `left`, and is still delivered. */
  leave(): void;
}

interface TesterFlowOptions<Engine extends ExtensibleEngine> {
  test: TesterTest;
  link: TestLink;
  ports: TesterPorts;
  createEngine: CreateEngine<Engine>;
  /** The session that a reload or a crash interrupted. */
  resumedSession?: StoredSession;
}

/** The state machine behind both the tester page and the app's tester screens. */
export function createTesterFlow<Engine extends ExtensibleEngine>(
  options: TesterFlowOptions<Engine>,
): TesterFlow<Engine> {
  const { test, link, ports, resumedSession } = options;
  const { microphone, transport, storage } = ports;
  const sessionId = resumedSession?.id ?? ports.generateId();
  const participant = resumedSession?.participant ?? link.participant;
  const listeners = new Set<() => void>();
  const engineOptions = { ...options, onGoalReached: handleGoalReached };
  let engine = createTaskEngine(engineOptions, resumedSession ?? { stepIndex: 0 });
  let requestedSession: StoredSession | undefined;
  let recorder: SessionRecorder | null = null;
  let consentVoice = false;
  let isHidden = false;
  let isEndingQueued = false;
  let state: TesterState = { ...INITIAL_TESTER_STATE, step: test.isOpen ? "intro" : "closed" };

  function updateState(changes: Partial<TesterState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function handleGoalReached(): void {
    if (!test.announcesSuccess || state.step !== "task") return;
    recorder?.markGoalReached();
    updateState({ hasReachedGoal: true, isStuck: false });
  }

  function endAttempt(reason: EndReason): void {
    engine.setPaused(true);
    recorder?.endAttempt(reason);
  }

  function endSession(reason: EndReason): void {
    if (!isSessionRunning(state)) return;
    if (state.step === "task" && reason === "left") endAttempt(reason);
    const finishUrl =
      reason !== "left" && test.finishUrl
        ? formatFinishRedirectUrl(link.serverUrl, sessionId, participant)
        : null;
    updateState({ step: "saving", voice: "off", finishUrl });
    recorder?.end(reason);
    isEndingQueued = true;
  }

  function showPosition({ stepIndex, phase }: StepPosition, session?: StoredSession): void {
    const { hasReachedGoal = false, answer = EMPTY_ANSWER } = session ?? {};
    if (phase === "task") recorder?.watchEngine(engine);
    updateState({ step: phase, stepIndex, hasReachedGoal, answer, isStuck: false });
  }

  function advanceFrom(phase: StepPhase, endReason?: EndReason): void {
    const position = getNextPosition(test.steps, { stepIndex: state.stepIndex, phase }, endReason);
    if (!position) return endSession("finished");
    if (position.stepIndex !== state.stepIndex) engine = createTaskEngine(engineOptions, position);
    recorder?.enterPosition(position);
    showPosition(position);
  }

  function handleStatus(status: OutboxStatus): void {
    if (!isSessionRunning(state) && state.step !== "saving") return;
    if (status === "refused") {
      endSession("left");
      updateState({ step: "closed" });
    } else if (status === "saved" && isEndingQueued) updateState({ step: "thanks" });
    else updateState({ isOffline: status === "offline", isRetrying: status === "retrying" });
  }

  function openMicrophone(): Promise<boolean> {
    return microphone.open().then(
      () => true,
      () => false,
    );
  }

  async function runSession(session: StoredSession): Promise<void> {
    recorder = startSessionRecorder(session, ports, {
      onStatus: handleStatus,
      onCapture: (voice, level) => updateState({ voice, level }),
      onVoiceLost: () => updateState({ voice: "unavailable" }),
      onLimitReached: () => endSession("left"),
    });
    showPosition(session, session);
    if (session.hasEnded) return endSession(session.unsentEnding?.reason ?? "finished");
    recorder.setHidden(isHidden);
    if (!session.isVoiceOn || !isSessionRunning(state)) return;
    if (!resumedSession || (await openMicrophone())) recorder.startVoice();
    else updateState({ voice: "unavailable" });
  }

  function closeFlow(): void {
    if (isVoiceOn(state)) microphone.close();
    if (requestedSession && !recorder) writeStoredSession(storage, sessionId, null);
    updateState({ step: "closed", voice: "off" });
  }

  /** The request is stored first, so that a reload repeats it and starts no second session. */
  async function startSession(session: StoredSession): Promise<void> {
    if (!session.pendingStart) return runSession(session);
    const { idempotencyKey, ...consent } = session.pendingStart;
    const start = {
      ...consent,
      id: sessionId,
      linkToken: link.linkToken,
      testerLabel: participant,
    };
    requestedSession = session;
    writeStoredSession(storage, sessionId, session);
    updateState({ step: "starting" });
    try {
      const token = await transport.startSession(link.serverUrl, start, idempotencyKey);
      if (state.step === "starting")
        void runSession({ ...session, token, pendingStart: null, startTime: Date.now() });
    } catch (error) {
      const refusal = error instanceof ApiError ? error : null;
      if (refusal?.code === "gone" || refusal?.code === "not_found") closeFlow();
      else updateState({ step: "start-failed", errorMessage: refusal?.message ?? null });
    }
  }

  function startNewSession(): void {
    const session = createStoredSession({
      ...link,
      ...getStepStart(test.steps, 0),
      id: sessionId,
      isVoiceOn: isVoiceOn(state),
      pendingStart: { consentVoice, idempotencyKey: ports.generateId() },
    });
    void startSession(session);
  }

  function continueWithVoice(voice: TesterState["voice"]): void {
    if (state.step !== "consent" && state.step !== "microphone") return;
    updateState({ voice });
    startNewSession();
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

  if (resumedSession) void startSession(resumedSession);

  return {
    sessionId,
    allowVoice,
    getEngine: () => engine,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    confirmIntro() {
      if (state.step !== "intro") return;
      if (test.voiceEnabled) updateState({ step: "consent" });
      else startNewSession();
    },
    declineVoice() {
      consentVoice = false;
      continueWithVoice("off");
    },
    retryStart() {
      if (state.step === "start-failed" && requestedSession) void startSession(requestedSession);
    },
    stopVoice() {
      recorder?.stopVoice();
      updateState({ voice: "off" });
    },
    startTask() {
      if (state.step === "brief") advanceFrom("brief");
    },
    endTask(reason) {
      if (state.step !== "task") return;
      endAttempt(reason);
      advanceFrom("task", reason);
    },
    changeAnswer(changes) {
      if (!isQuestionPhase(state.step)) return;
      updateState({ answer: { ...state.answer, ...changes } });
      recorder?.storeDraftAnswer(state.answer);
    },
    submitAnswer() {
      const { step } = state;
      if (!isQuestionPhase(step)) return;
      recorder?.submitAnswer(step);
      advanceFrom(step);
    },
    setStuck: (isStuck) => updateState({ isStuck }),
    setViewport: (size) => recorder?.setViewport(size),
    setHidden(nextIsHidden) {
      if (nextIsHidden === isHidden) return;
      isHidden = nextIsHidden;
      if (isSessionRunning(state)) recorder?.setHidden(isHidden);
      else if (isHidden && isVoiceOn(state)) microphone.close();
    },
    leave: () => (isSessionRunning(state) ? endSession("left") : closeFlow()),
  };
}
