import { SESSION_LIMITS, STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import type { Answer, AttemptReport, EndReason } from "@taptrail/protocol/sessions";
import type { ExtensibleEngine } from "../play/engine";
import { EMPTY_ANSWER, makeStorable, type AnswerValues } from "./answers";
import { createEventRecorder, type RecordedEvent } from "./event-recorder";
import type { Outbox } from "./outbox";
import type { SessionClock } from "./session-clock";
import type { StepPosition } from "./step-sequence";

export interface StepRecorder {
  /** Stores the position at which a reload resumes. The phase `task` starts an attempt. */
  enterPosition(position: StepPosition): void;
  /** Records what happens in `engine` until `endAttempt`. */
  watchEngine(engine: ExtensibleEngine): void;
  markGoalReached(): void;
  endAttempt(reason: EndReason): void;
  /** Keeps an unsent answer on the device, for a reload. */
  storeDraftAnswer(values: AnswerValues): void;
  submitAnswer(kind: Answer["kind"]): void;
  flushScroll(): void;
}

/** Queues each step's events, attempt and answers in `outbox`. */
export function createStepRecorder(
  outbox: Outbox,
  clock: SessionClock,
  onLimitReached: () => void,
): StepRecorder {
  const events = createEventRecorder(clock.getTime, recordEvent);
  let engine: ExtensibleEngine | undefined;
  let unsubscribe: (() => void) | undefined;

  function recordEvent(event: RecordedEvent): void {
    const { eventCount, unsentEvents, stepIndex } = outbox.getSession();
    if (eventCount === SESSION_LIMITS.eventCount) return onLimitReached();
    outbox.updateSession({
      unsentEvents: [...unsentEvents, { ...event, stepIndex, seq: eventCount }],
      eventCount: eventCount + 1,
      elapsedMs: clock.getTime(),
      history: engine?.getHistory() ?? [],
    });
    if (event.type === "navigate") outbox.flush();
  }

  /** A report holds the whole state of its attempt, so it replaces an unsent one. */
  function reportAttempt(endReason: EndReason | null): void {
    const { stepIndex, phaseStartT: startT, hintT, unsentAttempts } = outbox.getSession();
    const elapsedMs = clock.getTime();
    const report: AttemptReport = {
      stepIndex,
      startT,
      hintT,
      endReason,
      endT: endReason && elapsedMs,
    };
    const otherReports = unsentAttempts.filter((other) => other.stepIndex !== stepIndex);
    outbox.updateSession({ elapsedMs, unsentAttempts: [...otherReports, report] });
  }

  function recordHint(): void {
    if (outbox.getSession().hintT !== null) return;
    outbox.updateSession({ hintT: clock.getTime() });
    reportAttempt(null);
  }

  function storeToggles(): void {
    const toggledIds = engine?.getControlValues?.().toggledIds ?? [];
    if (toggledIds !== outbox.getSession().toggledIds) outbox.updateSession({ toggledIds });
  }

  return {
    flushScroll: events.flushScroll,
    markGoalReached: () => outbox.updateSession({ hasReachedGoal: true }),
    storeDraftAnswer: (answer) => outbox.updateSession({ answer }),
    enterPosition(position) {
      const now = clock.getTime();
      outbox.updateSession({
        ...position,
        phaseStartT: now,
        elapsedMs: now,
        history: [],
        toggledIds: [],
        hasReachedGoal: false,
        hintT: null,
      });
      if (position.phase === "task") reportAttempt(null);
      outbox.flush();
    },
    watchEngine(nextEngine) {
      engine = nextEngine;
      unsubscribe = engine.subscribe((event) => {
        if (event.type === "controls") storeToggles();
        else if (event.type === "reveal") recordHint();
        else events.handlePlayEvent(event);
      });
    },
    endAttempt(reason) {
      unsubscribe?.();
      events.flushScroll();
      reportAttempt(reason);
    },
    submitAnswer(kind) {
      const { stepIndex, phaseStartT: startT, answer, unsentAnswers } = outbox.getSession();
      const text = makeStorable(answer.text, STUDY_LIMITS.answerLength);
      const sentAnswer = { ...answer, text, kind, stepIndex, startT, endT: clock.getTime() };
      outbox.updateSession({ answer: EMPTY_ANSWER, unsentAnswers: [...unsentAnswers, sentAnswer] });
    },
  };
}
