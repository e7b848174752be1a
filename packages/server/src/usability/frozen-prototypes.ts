import type { ProjectView } from "@taptrail/core/documents/project-view";
import { createPrototype, type Prototype } from "@taptrail/core/play/prototype";
import { createTestPrototype } from "@taptrail/core/recording/publishing";
import type { Test } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import { eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { createSingleFlight } from "../concurrency/single-flight";
import type { Executor, Transaction } from "../database/connection";
import { memoizeQuery } from "../database/queries";
import { findSnapshot } from "../snapshots/read-snapshot";
import { saveSnapshot } from "../snapshots/save-snapshot";
import { publications } from "./tables";

const MAX_CACHED_SCREEN_COUNT = 20_000;

// A link token always names one immutable prototype, whereas a purged test's id can be reused.
const prototypesByLinkToken = new LRUCache<string, Prototype>({
  maxSize: MAX_CACHED_SCREEN_COUNT,
  sizeCalculation: (prototype) => prototype.screens.length,
});
const shareLoad = createSingleFlight<Prototype | null>();

/** Saves what `test` shows of `view`. `transaction` must hold the project's document lock. */
export async function freezePrototype(
  transaction: Transaction,
  test: Test,
  view: ProjectView,
): Promise<void> {
  const { screens, viewport } = createTestPrototype(view, test.steps);
  const screenIds = screens.map((screen) => screen.id);
  const sectionIds = new Set(screenIds.flatMap((id) => view.screensById.get(id)?.sectionId ?? []));
  await transaction.insert(publications).values({
    testId: test.id,
    snapshotId: await saveSnapshot(transaction, view),
    screenIds,
    sectionIds: [...sectionIds],
    viewport,
  });
}

const getPublicationQuery = memoizeQuery((executor) =>
  executor
    .select()
    .from(publications)
    .where(eq(publications.testId, sql.placeholder("testId")))
    .prepare("select_publication"),
);

export async function findFrozenPrototype(
  executor: Executor,
  test: Test,
): Promise<Prototype | null> {
  const [publication] = await getPublicationQuery(executor).execute({ testId: test.id });
  const snapshot = publication && (await findSnapshot(executor, publication.snapshotId));
  if (!snapshot) return null;
  const wholePrototype = createPrototype(snapshot);
  const screensById = new Map(wholePrototype.screens.map((screen) => [screen.id, screen]));
  return {
    ...wholePrototype,
    viewport: publication.viewport,
    startScreenId: test.startScreenId,
    screens: publication.screenIds.flatMap((id) => screensById.get(id) ?? []),
  };
}

export async function readFrozenPrototype(executor: Executor, test: Test): Promise<Prototype> {
  if (test.linkToken === null) throw new ApiError("not_found", "This test isn't published yet");
  const prototype =
    prototypesByLinkToken.get(test.linkToken) ??
    (await shareLoad(test.linkToken, () => findFrozenPrototype(executor, test)));
  if (!prototype) throw new ApiError("not_found", "This test no longer exists");
  prototypesByLinkToken.set(test.linkToken, prototype);
  return prototype;
}

/** What the screen indexes in visits refer to. A draft has no frozen screens, and no sessions. */
export async function readTestScreenIds(executor: Executor, test: Test): Promise<string[]> {
  if (test.status === "draft") return [];
  return (await readFrozenPrototype(executor, test)).screens.map((screen) => screen.id);
}
