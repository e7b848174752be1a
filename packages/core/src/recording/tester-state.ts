import { EMPTY_ANSWER, type AnswerValues } from "./answers";
import { isQuestionPhase, type StepPhase } from "./step-sequence";
import type { CaptureStatus } from "./voice-recorder";

type TesterStep =
  | "intro"
  | "consent"
  | "microphone"
  | "starting"
  | "start-failed"
  | StepPhase
  | "saving"
  | "thanks"
  | "closed";

export interface TesterState {
  step: TesterStep;
  /** Which of the test's steps is running. */
  stepIndex: number;
  answer: AnswerValues;
  /** Set once every step is done, for a test with a finishing address. */
  finishUrl: string | null;
  /** `unavailable` means that the tester allowed voice, but it cannot be recorded. */
  voice: "off" | CaptureStatus | "unavailable";
  /** The microphone's live level, from 0 to 100. */
  level: number;
  /** Stays false in a test that does not announce success. */
  hasReachedGoal: boolean;
  /** The tester pressed "I'm stuck", and has yet to confirm giving up. */
  isStuck: boolean;
  isOffline: boolean;
  /** An upload failed although the device may be online, and is being retried. */
  isRetrying: boolean;
  /** The server's reason for `start-failed`; null when it could not be reached. */
  errorMessage: string | null;
}

export const INITIAL_TESTER_STATE: TesterState = {
  step: "intro",
  stepIndex: 0,
  answer: EMPTY_ANSWER,
  finishUrl: null,
  voice: "off",
  level: 0,
  hasReachedGoal: false,
  isStuck: false,
  isOffline: false,
  isRetrying: false,
  errorMessage: null,
};

export function isSessionRunning({ step }: TesterState): boolean {
  return step === "brief" || step === "task" || isQuestionPhase(step);
}

/** True while voice is recorded or may resume by itself, so the tester must be able to stop it. */
export function isVoiceOn({ voice }: TesterState): boolean {
  return voice !== "off" && voice !== "unavailable";
}
