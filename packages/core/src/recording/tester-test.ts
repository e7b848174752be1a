import type { Test } from "@taptrail/protocol/entities/test";
import { omitNames, type Prototype } from "../play/prototype";

type TestSettings = Pick<Test, "title" | "task" | "goalScreenId" | "voiceEnabled" | "showHints">;

/** All that a tester may know of a test. */
export interface TesterTest extends TestSettings {
  orgName: string;
  /** False once the test is closed. Only a running session still gets it then. */
  isOpen: boolean;
  prototype: Prototype;
}

/** The data that the server embeds in the tester page. */
export type TesterPageData =
  | { status: "open"; test: TesterTest; linkToken: string; workletUrl: string }
  | { status: "closed" | "unknown" };

export function createTesterTest(
  test: TestSettings & Pick<Test, "status">,
  prototype: Prototype,
  orgName: string,
): TesterTest {
  const { title, task, goalScreenId, voiceEnabled, showHints } = test;
  return {
    title,
    task,
    goalScreenId,
    voiceEnabled,
    showHints,
    orgName,
    isOpen: test.status !== "closed",
    prototype: omitNames(prototype),
  };
}
