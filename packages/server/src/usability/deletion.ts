import { eq, inArray } from "drizzle-orm";
import { recordActivity } from "../activity/record-activity";
import { projects, tests } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction, type Transaction } from "../database/connection";
import { deleteMediaPrefixJob } from "../media/deletion-jobs";
import { getSessionAudioPrefix, getTestAudioPrefix } from "./audio-clips";
import { publishResultsChanged } from "./live-results";
import { changeSession } from "./session-rows";
import { audioClips, sessions } from "./tables";
import type { OwnedSession } from "./test-rows";

export async function deleteAudio(context: ServerContext, owned: OwnedSession): Promise<void> {
  const prefix = getSessionAudioPrefix(owned);
  await changeSession(context, owned, async (session, transaction) => {
    await transaction.delete(audioClips).where(eq(audioClips.sessionId, session.id));
    await context.jobQueue.enqueue(transaction, deleteMediaPrefixJob, { prefix });
    return { audioKey: null, isAudioDeleted: true };
  });
}

export async function deleteSession(
  context: ServerContext,
  owned: OwnedSession,
  actorId: string,
): Promise<void> {
  const { orgId, test, session } = owned;
  const prefix = getSessionAudioPrefix(owned);
  await runTransaction(context.database, async (transaction) => {
    await transaction.delete(sessions).where(eq(sessions.id, session.id));
    await context.jobQueue.enqueue(transaction, deleteMediaPrefixJob, { prefix });
    await recordActivity(transaction, { orgId, actorId, at: getTimestamp(context.clock) }, [
      {
        verb: "session-deleted",
        objectType: "test",
        objectId: test.id,
        objectName: test.title,
        projectId: test.projectId,
      },
    ]);
  });
  context.eventBus.publish({ type: "activity", orgId });
  publishResultsChanged(context, owned);
}

/** Queues the deletion of the tests' stored audio. Call it while their rows still exist. */
export async function enqueueTestAudioDeletion(
  { jobQueue }: ServerContext,
  transaction: Transaction,
  testIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({ testId: tests.id, orgId: projects.orgId })
    .from(tests)
    .innerJoin(projects, eq(projects.id, tests.projectId))
    .where(inArray(tests.id, testIds));
  for (const { orgId, testId } of rows) {
    const prefix = getTestAudioPrefix(orgId, testId);
    await jobQueue.enqueue(transaction, deleteMediaPrefixJob, { prefix });
  }
}
