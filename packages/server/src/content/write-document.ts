import { hideRowSecrets } from "@taptrail/core/api-docs/secrets/hide-secrets";
import {
  createEmptyDocument,
  createSnapshot,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import type { Change, Scope } from "@taptrail/protocol/changes";
import { ApiError, isRefusal } from "@taptrail/protocol/errors";
import { hasPermission, type Permission } from "@taptrail/protocol/roles";
import { createDocumentEvent } from "@taptrail/protocol/socket-events";
import { enqueuePinJobs } from "../comments/follow-pins";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, type Transaction } from "../database/connection";
import { translateDatabaseError } from "../database/errors";
import { checkPermission, findRole } from "../orgs/access";
import { enqueueReadingJob } from "../screen-reading/reading-jobs";
import { createVersionsChangedEvent } from "../versions/version-changes";
import type { Author } from "./author";
import { findChange } from "./change-log";
import { findDocumentHead, type DocumentHead } from "./document-head";
import { runDocumentTransaction } from "./document-transaction";
import { enqueueFollowJobs } from "./follow-jobs";
import { persistCommit, type PersistedCommit, type WritePlan } from "./persist-commit";
import { findReceipt, storeReceipt, type Receipt } from "./receipts";

export interface WriteRequest {
  scope: Scope;
  /** Null for the server's own writes, which skip the role check and leave no activity. */
  author: Author | null;
  /** What the role of `author` must allow. Defaults to `content.write`. */
  permissions?: Permission[];
  /** The org of the project that this request creates. */
  newProjectOrgId?: string;
  /** Runs under the document's lock, after the role check. May write other tables, or throw. */
  plan(document: ContentDocument, transaction: Transaction): WritePlan | Promise<WritePlan>;
}

type Outcome =
  | { type: "committed"; orgId: string; commit: PersistedCommit }
  | { type: "repeated"; change: Change }
  | { type: "refused"; error: ApiError };

async function requireHead(
  transaction: Transaction,
  { scope, newProjectOrgId }: WriteRequest,
): Promise<DocumentHead> {
  const head = await findDocumentHead(transaction, scope);
  if (head) return head;
  if (scope.kind === "project" && newProjectOrgId)
    return { scope, orgId: newProjectOrgId, version: 0 };
  throw new ApiError(
    "invalid",
    `This ${scope.kind === "org" ? "organisation" : "project"} no longer exists`,
  );
}

async function commitRequest(
  context: ServerContext,
  transaction: Transaction,
  request: WriteRequest,
): Promise<Outcome> {
  const { scope, author, permissions = ["content.write"] } = request;
  const head = await requireHead(transaction, request);
  if (author) {
    const role = await findRole(transaction, head.orgId, author.userId);
    for (const permission of permissions) checkPermission(role, permission);
  }
  const document =
    head.version === 0
      ? createEmptyDocument(scope)
      : await context.documentCache.load(transaction, head);
  const plan = await request.plan(document, transaction);
  const timestamp = getTimestamp(context.clock);
  const commit = await persistCommit(transaction, {
    orgId: head.orgId,
    author,
    document,
    plan,
    timestamp,
  });
  await enqueueFollowJobs(context.jobQueue, transaction, commit);
  await enqueuePinJobs(context.jobQueue, transaction, commit);
  await enqueueReadingJob(context, transaction, commit);
  await storeReceipt(transaction, author, { scopeId: scope.id, version: commit.change.version });
  return { type: "committed", orgId: head.orgId, commit };
}

async function replayReceipt(
  context: ServerContext,
  transaction: Transaction,
  request: WriteRequest,
  receipt: Receipt,
): Promise<Outcome> {
  if ("refusal" in receipt)
    throw new ApiError(receipt.refusal.code, receipt.refusal.message, receipt.refusal);
  if (receipt.scopeId !== request.scope.id)
    throw new ApiError("invalid", "This Idempotency-Key was used for another request");
  const head = await requireHead(transaction, request);
  const role = request.author && (await findRole(transaction, head.orgId, request.author.userId));
  checkPermission(role, "content.read");
  // Receipts outlive the change log. The current snapshot contains the expired change.
  const loggedChange = await findChange(transaction, { ...head, version: receipt.version });
  const change =
    loggedChange ?? createSnapshot(await context.documentCache.load(transaction, head));
  // The author may have been demoted since.
  const rows = hasPermission(role, "secrets.read") ? change.rows : hideRowSecrets(change.rows);
  return { type: "repeated", change: { ...change, rows } };
}

async function resolveRequest(
  context: ServerContext,
  transaction: Transaction,
  request: WriteRequest,
): Promise<Outcome> {
  await acquireLock(transaction, request.scope.id);
  const receipt = await findReceipt(transaction, request.author);
  if (receipt) return replayReceipt(context, transaction, request, receipt);

  // The savepoint lets a refusal be stored while the lock is still held.
  await transaction.$client.query("savepoint before_commit");
  try {
    return await commitRequest(context, transaction, request);
  } catch (thrown) {
    const error = translateDatabaseError(thrown) ?? thrown;
    if (!isRefusal(error)) throw thrown;
    await transaction.$client.query("rollback to savepoint before_commit");
    await storeReceipt(transaction, request.author, { refusal: error.body });
    return { type: "refused", error };
  }
}

/** The only way to change content: one transaction per request, then one event per commit. */
export async function writeDocument(
  context: ServerContext,
  request: WriteRequest,
): Promise<Change> {
  const outcome = await runDocumentTransaction(context.database, request.scope.id, (transaction) =>
    resolveRequest(context, transaction, request),
  );
  if (outcome.type === "refused") throw outcome.error;
  if (outcome.type === "repeated") return outcome.change;

  const { orgId, commit } = outcome;
  context.documentCache.store(orgId, commit.document);
  const activityEvents = request.author ? [{ type: "activity" as const, orgId }] : [];
  context.eventBus.publish(createDocumentEvent(orgId, commit.change), ...activityEvents);
  if (commit.hasSavedVersion)
    context.eventBus.publish(createVersionsChangedEvent({ orgId, projectId: request.scope.id }));
  return commit.change;
}
