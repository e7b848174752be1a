import { COMMENTS_TOPIC } from "@taptrail/protocol/comment-limits";
import { getCommentsQueryKey } from "@taptrail/protocol/comments";
import { inArray, sql } from "drizzle-orm";
import { runDocumentTransaction } from "../content/document-transaction";
import type { ServerContext } from "../context";
import { acquireLock, type Transaction } from "../database/connection";
import { commentThreads } from "./tables";

/**
 * The only way to change threads. `write` runs under the project's lock and returns the ids of the
 * threads that it changed. They get new revisions, and their readers are told after the commit.
 */
export async function runThreadTransaction<ThreadIds extends string[]>(
  { database, eventBus }: ServerContext,
  { orgId, projectId }: { orgId: string; projectId: string },
  write: (transaction: Transaction) => Promise<ThreadIds>,
): Promise<ThreadIds> {
  const { threadIds, rows } = await runDocumentTransaction(
    database,
    projectId,
    async (transaction) => {
      await acquireLock(transaction, projectId);
      const changedIds = await write(transaction);
      const changedRows = await transaction
        .update(commentThreads)
        .set({ revision: sql`default` })
        .where(inArray(commentThreads.id, changedIds))
        .returning({ linkId: commentThreads.linkId });
      return { threadIds: changedIds, rows: changedRows };
    },
  );
  eventBus.publish({ type: "invalidated", orgId, queryKey: getCommentsQueryKey(projectId) });
  for (const linkId of new Set(rows.flatMap((row) => row.linkId ?? [])))
    eventBus.publish({ type: "link.changed", linkId, topic: COMMENTS_TOPIC });
  return threadIds;
}
