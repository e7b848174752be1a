import { sql } from "drizzle-orm";
import { getTokenIdleCutoff } from "../auth/tokens";
import { projects, receipts } from "../content/tables";
import type { ServerContext } from "../context";
import { orgs } from "../orgs/tables";

/**
 * Deletes the receipts that are older than an idle token. A client's latest receipt in a document
 * stays: its reply may have been lost, and the client replays that op after its next sign-in.
 */
export async function purgeReceipts({ database, clock }: ServerContext): Promise<void> {
  await database.execute(sql`
    with scoped as (select *, (outcome ->> 'scopeId')::uuid as scope_id from ${receipts}),
    replayable as (
      select distinct on (user_id, client_id, scope_id) user_id, idempotency_key from scoped
      where scope_id in (select id from ${projects} union all select id from ${orgs})
      order by user_id, client_id, scope_id, (outcome ->> 'version')::integer desc)
    delete from ${receipts}
    where ${receipts.createdAt} < ${getTokenIdleCutoff(clock)} and not exists (
      select from replayable
      where user_id = ${receipts.userId} and idempotency_key = ${receipts.idempotencyKey})`);
}
