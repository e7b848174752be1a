import type { TesterFlow } from "./tester-flow";
import type { TesterState } from "./tester-state";
import type { TesterTest } from "./tester-test";

type StepCommand = keyof Pick<
  TesterFlow,
  "confirmIntro" | "allowVoice" | "declineVoice" | "retryStart"
>;

export type StepIcon = "microphone" | "check" | "alert" | "spinner";

export interface StepAction {
  label: string;
  variant?: "primary";
  command: StepCommand;
  /** How long the button stays disabled after it appears. */
  delayMs?: number;
}

/** "Allow voice" can appear where "Start" was, and a double tap must not count as consent. */
const CONSENT_DELAY_MS = 400;

/** What a step outside the task shows, so that the tester page and the app say the same. */
export interface StepContent {
  icon?: StepIcon;
  title: string;
  description?: string;
  task?: string;
  notes?: string[];
  actions?: StepAction[];
}

export const CLOSED_STEP: StepContent = {
  icon: "alert",
  title: "This test has ended",
  description: "It takes no more answers. If you expected it to, ask the person who sent the link.",
};

export const UNKNOWN_LINK_STEP: StepContent = {
  icon: "alert",
  title: "This test link doesn't work",
  description: "Check that you copied the whole address, or ask for the link again.",
};

const STATUS_BY_VOICE: Record<TesterState["voice"], string> = {
  off: "Your task",
  starting: "Your task",
  recording: "Your task · recording, so think aloud",
  interrupted: "Your task · the microphone is paused",
  unavailable: "Your task · voice isn't being recorded",
};

function describeSaving({ isOffline, isRetrying }: TesterState): string {
  if (isOffline) return "Waiting for a connection";
  return isRetrying ? "Saving is taking longer than usual" : "Saving…";
}

/** The one line above the task. Its height never changes, so neither does the prototype's. */
export function describeTaskStatus(state: TesterState): string {
  if (state.isStuck) return "Stuck? That's useful to know too.";
  if (state.hasReachedGoal) return "You got there! Finish when you're ready.";
  if (state.isOffline) return "Offline. Carry on, nothing is lost.";
  return STATUS_BY_VOICE[state.voice];
}

/** Returns null for the task itself. */
export function describeStep(state: TesterState, test: TesterTest): StepContent | null {
  const declineAction = { label: "Continue without voice", command: "declineVoice" } as const;
  switch (state.step) {
    case "intro":
      return {
        title: test.title,
        description: `${test.orgName} would like you to try a design. There are no wrong answers.`,
        task: test.task,
        notes: [
          "This is a prototype, so not everything responds.",
          "Your taps, scrolling and time in it are recorded. Your name isn't.",
        ],
        actions: [{ label: "Start", variant: "primary", command: "confirmIntro" }],
      };
    case "consent":
      return {
        icon: "microphone",
        title: "Will you think aloud?",
        description: "Hearing what you look for and expect explains your taps. It's optional.",
        notes: [
          "Only your voice is recorded, and only during the task. The camera is never used.",
          `Editors and admins at ${test.orgName} can listen to it.`,
          "You can stop the recording at any time.",
        ],
        actions: [
          {
            label: "Allow voice",
            variant: "primary",
            command: "allowVoice",
            delayMs: CONSENT_DELAY_MS,
          },
          declineAction,
        ],
      };
    case "microphone":
      return {
        icon: "microphone",
        title: "Allow the microphone",
        description: "Your device is asking for permission. The task starts once you answer.",
        actions: [declineAction],
      };
    case "starting":
      return { icon: "spinner", title: "Starting…" };
    case "start-failed":
      return {
        icon: "alert",
        title: "Couldn't start the test",
        description: state.errorMessage ?? "Check your connection and try again.",
        actions: [{ label: "Try again", variant: "primary", command: "retryStart" }],
      };
    case "task":
      return null;
    case "saving":
      return {
        icon: "spinner",
        title: describeSaving(state),
        description: "Keep this open until your session is saved.",
      };
    case "thanks":
      return {
        icon: "check",
        title: "Thanks",
        description: `Your session is saved, and it will help ${test.orgName} improve this design.`,
      };
    case "closed":
      return CLOSED_STEP;
  }
}
