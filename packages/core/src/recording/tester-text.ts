import { listTasks } from "../studies/steps";
import { formatCount } from "../text/format";
import { getTaskCaption } from "./step-prompt";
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

/** What is shown before and after the session, so that the tester page and the app say the same. */
export interface StepContent {
  icon?: StepIcon;
  title: string;
  description?: string;
  task?: string;
  notes?: string[];
  actions?: StepAction[];
}

/** The link to a test's finishing address, below Thanks. */
export function getFinishLinkLabel(finishUrl: string): string {
  return `Continue to ${new URL(finishUrl).hostname}`;
}

export const CLOSED_STEP: StepContent = {
  icon: "alert",
  title: "This test has ended",
  description: "If you were asked to take it, tell the person who sent the link.",
};

export const UNKNOWN_LINK_STEP: StepContent = {
  icon: "alert",
  title: "This test link doesn't work",
  description: "Check that you copied the whole address, or ask for the link again.",
};

const STATUS_SUFFIXES: Record<TesterState["voice"], string> = {
  off: "",
  starting: "",
  recording: " · recording, so think aloud",
  interrupted: " · the microphone is paused",
  unavailable: " · voice isn't being recorded",
};

const OFFLINE_STATUS = "Offline. Carry on, nothing is lost.";

function describeSaving({ isOffline, isRetrying }: TesterState): string {
  if (isOffline) return "Waiting for a connection";
  return isRetrying ? "Saving is taking longer than usual" : "Saving…";
}

/** The line above the task. */
export function describeTaskStatus(state: TesterState, test: TesterTest): string {
  if (state.isStuck) return "Stuck? That's useful to know too.";
  if (state.hasReachedGoal) return "You got there! Finish when you're ready.";
  if (state.isOffline) return OFFLINE_STATUS;
  return getTaskCaption(test, state.stepIndex) + STATUS_SUFFIXES[state.voice];
}

/** The floating control's button that shows the task. It is the only status in view on a phone. */
export function getTaskButtonLabel({ hasReachedGoal, voice }: TesterState): string {
  if (hasReachedGoal) return "You got there!";
  if (voice === "interrupted") return "Task · voice paused";
  return voice === "unavailable" ? "Task · no voice" : "Task";
}

/** The line below a brief or a question. */
export function describeRecordingProblem({ isOffline, voice }: TesterState): string | null {
  if (isOffline) return OFFLINE_STATUS;
  if (voice === "interrupted") return "The microphone is paused.";
  return voice === "unavailable" ? "Your voice isn't being recorded." : null;
}

function describeSize({ steps }: TesterTest): string {
  const taskCount = listTasks(steps).length;
  const questionCount = steps.length - taskCount;
  const questions = questionCount > 0 ? ` and ${formatCount(questionCount, "question")}` : "";
  return `You'll get ${formatCount(taskCount, "task")}${questions}, one at a time.`;
}

/** Returns null while the session is running. */
export function describeStep(state: TesterState, test: TesterTest): StepContent | null {
  const declineAction = { label: "Continue without voice", command: "declineVoice" } as const;
  switch (state.step) {
    case "intro":
      return {
        title: test.title,
        description: `${test.orgName} would like you to try a design. There are no wrong answers.`,
        task: test.steps.length === 1 ? test.task : undefined,
        notes: [
          ...(test.steps.length > 1 ? [describeSize(test)] : []),
          "This is a prototype, so not everything responds.",
          "Your taps, scrolling, time and answers are recorded. You need no account.",
        ],
        actions: [{ label: "Start", variant: "primary", command: "confirmIntro" }],
      };
    case "consent":
      return {
        icon: "microphone",
        title: "Will you think aloud?",
        description: "Hearing what you look for and expect explains your taps. It's optional.",
        notes: [
          "Only your voice is recorded, and only during the test. The camera is never used.",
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
        description: "Your device is asking for permission. The test starts once you answer.",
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
    case "brief":
    case "task":
    case "question":
    case "ease":
    case "give-up":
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
