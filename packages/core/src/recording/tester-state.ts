type TesterStep =
  | "intro"
  | "consent"
  | "microphone"
  | "starting"
  | "start-failed"
  | "task"
  | "saving"
  | "thanks"
  | "closed";

export interface TesterState {
  step: TesterStep;
  /** `unavailable` means that the tester allowed voice, but it cannot be recorded. */
  voice: "off" | "recording" | "unavailable";
  /** The microphone's live level, from 0 to 100. */
  level: number;
  hasReachedGoal: boolean;
  /** The tester pressed "I'm stuck", and has yet to confirm giving up. */
  isStuck: boolean;
  isOffline: boolean;
  /** The server's reason for `start-failed`; null when it could not be reached. */
  errorMessage: string | null;
}

export const INITIAL_TESTER_STATE: TesterState = {
  step: "intro",
  voice: "off",
  level: 0,
  hasReachedGoal: false,
  isStuck: false,
  isOffline: false,
  errorMessage: null,
};
