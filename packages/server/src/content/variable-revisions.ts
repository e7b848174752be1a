import { createHash } from "node:crypto";
import { listChangedKeys } from "@taptrail/core/api-docs/variable-changes";
import { findVariable } from "@taptrail/core/api-docs/variables";
import type { ContentDocument } from "@taptrail/core/documents/document";
import type { Commit } from "@taptrail/core/edits/commit";
import { isWriteOf } from "@taptrail/core/edits/edit-batch";
import type { Edit, UpdateEdit } from "@taptrail/protocol/edits";
import type { Environment, Variables } from "@taptrail/protocol/entities/environment";
import { and, eq, gt } from "drizzle-orm";
import type { Transaction } from "../database/connection";
import type { Author } from "./author";
import { variableRevisions } from "./tables";

type Revision = typeof variableRevisions.$inferSelect;

/** Null for a variable that does not exist. */
function hashValue(environmentId: string, value: string | undefined): string | null {
  if (value === undefined) return null;
  return createHash("sha256").update(environmentId).update(value).digest("base64url");
}

export function hashReplacedValues(
  environmentId: string,
  previous: Variables,
  next: Variables,
): Revision["replacedHashes"] {
  return Object.fromEntries(
    listChangedKeys(previous, next).map((key) => [
      key,
      hashValue(environmentId, findVariable(previous, key)),
    ]),
  );
}

export async function recordVariableRevisions(
  transaction: Transaction,
  { writes, change }: Commit,
  clientId: string,
): Promise<void> {
  for (const write of writes) {
    if (!isWriteOf(write, "environment") || !write.before) continue;
    const { id, variables } = write.after;
    await transaction.insert(variableRevisions).values({
      environmentId: id,
      version: change.version,
      clientId,
      replacedHashes: hashReplacedValues(id, write.before.variables, variables),
    });
  }
}

/** Rewrites the whole map in `edit` as the changes that its author made to the map that they saw. */
function mergeStaleEdit(
  edit: UpdateEdit<"environment">,
  environment: Environment,
  revisions: Revision[],
  author: Author,
): Edit {
  // A client's queue builds each edit on its earlier ones, although all carry the same version.
  const isSeen = ({ clientId }: Revision): boolean =>
    author.hasOwnClientId === true && clientId === author.clientId;
  if (revisions.every(isSeen)) return edit;

  const seenHashes = new Map<string, string | null>();
  for (const revision of revisions) {
    for (const [key, hash] of Object.entries(revision.replacedHashes)) {
      if (isSeen(revision)) seenHashes.delete(key);
      else if (!seenHashes.has(key)) seenHashes.set(key, hash);
    }
  }
  const { variables = environment.variables, secretKeys = [], ...payload } = edit.payload;
  const valueChanges = listChangedKeys(environment.variables, variables)
    .filter((key) => seenHashes.get(key) !== hashValue(edit.id, findVariable(variables, key)))
    .map((key) => ({ key, value: findVariable(variables, key) ?? null }));
  // A stale list may lack a mark that was added since, so it removes none.
  const markChanges = secretKeys.map((key) => ({ key, isSecret: true }));
  const variableChanges = [...valueChanges, ...markChanges, ...(payload.variableChanges ?? [])];
  return { ...edit, payload: { ...payload, variableChanges } };
}

/** `edits`, with each whole `variables` map that has an older `version` merged per key. */
export async function mergeStaleVariables(
  transaction: Transaction,
  { tables }: ContentDocument,
  edits: readonly Edit[],
  author: Author,
): Promise<Edit[]> {
  const mergedEdits = [...edits];
  for (const [index, edit] of edits.entries()) {
    if (edit.op !== "update" || edit.entity !== "environment") continue;
    const environment = tables.environment.get(edit.id);
    const { version = Infinity, payload } = edit;
    const isWhole = payload.variables !== undefined || payload.secretKeys !== undefined;
    if (!isWhole || !environment || version >= environment.version) continue;
    const revisions = await transaction
      .select()
      .from(variableRevisions)
      .where(
        and(eq(variableRevisions.environmentId, edit.id), gt(variableRevisions.version, version)),
      )
      .orderBy(variableRevisions.version);
    mergedEdits[index] = mergeStaleEdit(edit, environment, revisions, author);
  }
  return mergedEdits;
}
