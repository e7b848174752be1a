import type { Change, Scope } from "@taptrail/protocol/changes";
import { and, between, eq, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../database/connection";
import type { DocumentHead } from "./document-head";
import { changes } from "./tables";

function matchDocument(orgId: string, scope: Scope): SQL | undefined {
  return and(
    eq(changes.orgId, orgId),
    eq(changes.scopeKind, scope.kind),
    eq(changes.scopeId, scope.id),
  );
}

function matchChanges(
  { orgId, scope, version }: DocumentHead,
  firstVersion: number,
): SQL | undefined {
  return and(matchDocument(orgId, scope), between(changes.version, firstVersion, version));
}

/** True when every version from `firstVersion` to `head.version` has a logged change. */
export async function isLogComplete(
  executor: Executor,
  head: DocumentHead,
  firstVersion: number,
): Promise<boolean> {
  const changeCount = await executor.$count(changes, matchChanges(head, firstVersion));
  return changeCount === head.version - firstVersion + 1;
}

/** The logged changes from `firstVersion` to `head.version`. Expired ones are missing. */
export async function listChanges(
  executor: Executor,
  head: DocumentHead,
  firstVersion: number,
): Promise<Change[]> {
  const { scope } = head;
  const entries = await executor
    .select({ version: changes.version, rows: changes.rows })
    .from(changes)
    .where(matchChanges(head, firstVersion))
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

export async function deleteChangeLog(
  transaction: Transaction,
  orgId: string,
  scope: Scope,
): Promise<void> {
  await transaction.delete(changes).where(matchDocument(orgId, scope));
}
