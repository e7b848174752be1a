import type { Prototype } from "@taptrail/core/play/prototype";
import type { Test } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import type { Executor } from "../database/connection";
import { publications } from "./tables";

const MAX_CACHED_SCREEN_COUNT = 20_000;

// A link token always names one immutable prototype, whereas a purged test's id can be reused.
const prototypesByLinkToken = new LRUCache<string, Prototype>({
  maxSize: MAX_CACHED_SCREEN_COUNT,
  sizeCalculation: (prototype) => prototype.screens.length,
});

export async function readFrozenPrototype(executor: Executor, test: Test): Promise<Prototype> {
  if (test.linkToken === null) throw new ApiError("not_found", "This test isn't published yet");
  const cachedPrototype = prototypesByLinkToken.get(test.linkToken);
  if (cachedPrototype) return cachedPrototype;
  const [publication] = await executor
    .select()
    .from(publications)
    .where(eq(publications.testId, test.id));
  if (!publication) throw new ApiError("not_found", "This test no longer exists");
  prototypesByLinkToken.set(test.linkToken, publication.prototype);
  return publication.prototype;
}

/** What gives meaning to the screen indexes in a session's visits. */
export interface TestScreens {
  screenIds: string[];
  /** -1 for a test with no goal. */
  goalIndex: number;
}

/** A draft has no frozen screens, and no sessions either. */
export async function readTestScreens(executor: Executor, test: Test): Promise<TestScreens> {
  const screens =
    test.status === "draft" ? [] : (await readFrozenPrototype(executor, test)).screens;
  return {
    screenIds: screens.map((screen) => screen.id),
    goalIndex: screens.findIndex((screen) => screen.id === test.goalScreenId),
  };
}
