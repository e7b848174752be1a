import type { Change } from "@taptrail/protocol/changes";
import { and, between, eq } from "drizzle-orm";
import type { Executor, Transaction } from "../database/connection";
import type { DocumentHead } from "./document-head";
import { changes } from "./tables";

/** The logged changes from `firstVersion` to `head.version`. Expired ones are missing. */
export async function listChanges(
  executor: Executor,
  head: DocumentHead,
  firstVersion: number,
): Promise<Change[]> {
  const { orgId, scope } = head;
  const entries = await executor
    .select({ version: changes.version, rows: changes.rows })
    .from(changes)
    .where(
      and(
        eq(changes.orgId, orgId),
        eq(changes.scopeKind, scope.kind),
        eq(changes.scopeId, scope.id),
        between(changes.version, firstVersion, head.version),
      ),
    )
    .orderBy(changes.version);
  return entries.map(({ version, rows }) => ({ scope, version, rows }));
}

export async function findChange(
  executor: Executor,
  head: DocumentHead,
): Promise<Change | undefined> {
  const [change] = await listChanges(executor, head, head.version);
  return change;
}

export async function appendChange(
  transaction: Transaction,
  orgId: string,
  change: Change,
  createdAt: string,
): Promise<void> {
  const { scope, version, rows } = change;
  await transaction
    .insert(changes)
    .values({ orgId, scopeKind: scope.kind, scopeId: scope.id, version, rows, createdAt });
}
