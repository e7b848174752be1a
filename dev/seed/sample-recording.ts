import type { Answer, AttemptReport, EndReason, SessionEvent } from "@taptrail/protocol/sessions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import { generateEvents } from "./sample-events";
import type { SampleProject } from "./sample-project";
import type { SampleAttempt, SampleSession } from "./sample-sessions";

const FINISH_DELAY_MS = 2500;
const ANSWER_DURATION_MS = 4000;

export interface SampleRecording {
  events: SessionEvent[];
  attempts: AttemptReport[];
  answers: Answer[];
  notes: { t: number; text: string }[];
  endT: number;
  endReason: EndReason;
}

/** Lays out the tasks and answers of `session` on one clock. */
export function generateRecording(
  sample: SampleProject,
  steps: TestStep[],
  session: SampleSession,
  getRandom: () => number,
): SampleRecording {
  const recording: SampleRecording = {
    events: [],
    attempts: [],
    answers: [],
    notes: [],
    endT: 0,
    endReason: "finished",
  };

  function addAnswer(fields: Partial<Answer> & Pick<Answer, "stepIndex" | "kind">): void {
    const { stepIndex, kind, rating = null, choiceIndexes = [], text = "" } = fields;
    const [startT, endT] = [recording.endT, recording.endT + ANSWER_DURATION_MS];
    recording.answers.push({ stepIndex, kind, startT, endT, rating, choiceIndexes, text });
    recording.endT = endT;
  }

  function addAttempt(stepIndex: number, attempt: SampleAttempt): void {
    const { reason = "finished", rating, text, note } = attempt;
    const [startT, firstSeq] = [recording.endT, recording.events.length];
    const events = generateEvents(sample, attempt.steps, getRandom).map((event) => ({
      ...event,
      stepIndex,
      seq: firstSeq + event.seq,
      t: startT + event.t,
    }));
    const lastMiss = events.filter(({ isMiss }) => isMiss).at(-1);
    if (note && lastMiss) recording.notes.push({ t: lastMiss.t, text: note });
    recording.events.push(...events);
    recording.endT = (events.at(-1)?.t ?? startT) + FINISH_DELAY_MS;
    recording.attempts.push({
      stepIndex,
      startT,
      endT: recording.endT,
      endReason: reason,
      hintT: null,
    });
    if (reason === "left") recording.endReason = "left";
    if (reason === "gave-up") addAnswer({ stepIndex, kind: "give-up", text });
    if (rating)
      addAnswer({ stepIndex, kind: "ease", rating, text: reason === "gave-up" ? "" : text });
  }

  for (const [stepIndex, step] of steps.entries()) {
    if (recording.endReason === "left") break;
    const attempt = session.attempts[stepIndex];
    if (attempt) addAttempt(stepIndex, attempt);
    else if (step.type === "question" && step.format === "text")
      addAnswer({ stepIndex, kind: "question", text: session.wish });
    else addAnswer({ stepIndex, kind: "question", choiceIndexes: session.choiceIndexes });
  }
  return recording;
}
