import type { Test, TestSettings } from "@taptrail/protocol/entities/test";
import { omitNames, type Prototype } from "../play/prototype";

/** All that a tester may know of a test. */
export interface TesterTest extends TestSettings, Pick<Test, "task" | "goalScreenId" | "steps"> {
  orgName: string;
  /** False once the test is closed. Only a running session still gets it then. */
  isOpen: boolean;
  prototype: Prototype;
}

/** The data that the server embeds in the tester page. */
export type TesterPageData =
  | { status: "open"; test: TesterTest; linkToken: string; workletUrl: string }
  | { status: "closed" | "unknown" };

export function createTesterTest(test: Test, prototype: Prototype, orgName: string): TesterTest {
  const { title, task, goalScreenId, voiceEnabled, showHints, announcesSuccess, finishUrl } = test;
  return {
    title,
    task,
    goalScreenId,
    voiceEnabled,
    showHints,
    announcesSuccess,
    // The rest of the address can hold a completion code, so only a finished session gets it.
    finishUrl: finishUrl && new URL(finishUrl).origin,
    steps: test.steps.map((step) => (step.type === "task" ? { ...step, name: "" } : step)),
    orgName,
    isOpen: test.status !== "closed",
    prototype: omitNames(prototype),
  };
}
