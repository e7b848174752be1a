import type { ContentDocument, Table } from "@taptrail/core/documents/document";
import type { EditOptions } from "@taptrail/core/edits/apply-edits";
import { commitEdits, type Commit } from "@taptrail/core/edits/commit";
import { getEditImageKey } from "@taptrail/core/edits/images";
import {
  listRepositionedHotspots,
  writeLabels,
} from "@taptrail/core/screen-reading/hotspot-labels";
import type { Edit } from "@taptrail/protocol/edits";
import { eq } from "drizzle-orm";
import { describeCommit } from "../activity/describe-commit";
import { recordActivity, type ActivityEntry } from "../activity/record-activity";
import type { Transaction } from "../database/connection";
import { orgs } from "../orgs/tables";
import { readLabelChanges } from "../screen-reading/stored-readings";
import { saveAutomaticVersion } from "../versions/save-version";
import { linkActivityToVersion } from "../versions/version-activity";
import type { Author } from "./author";
import { appendChange } from "./change-log";
import { stampFields } from "./field-stamps";
import { readRows, writeRows } from "./row-store";
import { readStoredImages } from "./stored-images";
import { mergeStaleVariables, recordVariableRevisions } from "./variable-revisions";

export interface WritePlan extends Pick<EditOptions, "writeRows"> {
  edits: readonly Edit[];
  /** Images to attach to waiting screens, besides those that `edits` name. */
  imageKeys?: string[];
  /** Replaces the activity that would be derived from `edits`. */
  activity?: ActivityEntry[];
  /** The project's last-edited time, for a write that is nobody's edit. Defaults to now. */
  updatedAt?: string;
}

export interface PersistedCommit extends Commit {
  /** True when the document as it was before the commit has been saved as a version. */
  hasSavedVersion: boolean;
}

interface CommitInput {
  orgId: string;
  author: Author | null;
  document: ContentDocument;
  plan: WritePlan;
  timestamp: string;
}

async function readReferableFolders(
  transaction: Transaction,
  orgId: string,
  edits: readonly Edit[],
): Promise<Table<"folder">> {
  if (!edits.some((edit) => edit.entity === "project")) return new Map();
  const rows = await readRows(transaction, { kind: "org", id: orgId });
  return new Map(rows.folder?.map((folder) => [folder.id, folder]));
}

/** Applies `plan`, and labels the hotspots that it positions with the text under them. */
async function buildCommit(transaction: Transaction, input: CommitInput): Promise<Commit> {
  const { orgId, document, plan, timestamp } = input;
  const { edits } = plan;
  const imageKeys = [
    ...edits.flatMap((edit) => getEditImageKey(edit) ?? []),
    ...(plan.imageKeys ?? []),
  ];
  const options = {
    timestamp: plan.updatedAt ?? timestamp,
    writeRows: plan.writeRows,
    images: await readStoredImages(transaction, orgId, imageKeys),
    folders: await readReferableFolders(transaction, orgId, edits),
  };
  const commit = commitEdits(document, edits, options);
  const { tables } = commit.document;
  const hotspots = listRepositionedHotspots(tables, commit.writes);
  const labelsById = await readLabelChanges(transaction, orgId, tables, hotspots);
  if (labelsById.size === 0) return commit;
  return commitEdits(document, edits, {
    ...options,
    writeRows(batch) {
      plan.writeRows?.(batch);
      writeLabels(batch, labelsById);
    },
  });
}

/** Applies `plan` to the locked `document`, and stores its rows, stamps, log entry and activity. */
export async function persistCommit(
  transaction: Transaction,
  input: CommitInput,
): Promise<PersistedCommit> {
  const { orgId, author, document, plan, timestamp } = input;
  const edits = author
    ? await mergeStaleVariables(transaction, document, plan.edits, author)
    : plan.edits;
  const commit = await buildCommit(transaction, { ...input, plan: { ...plan, edits } });
  const { version } = commit.change;
  await writeRows(transaction, commit.writes, version);
  if (document.scope.kind === "org")
    await transaction.update(orgs).set({ documentVersion: version }).where(eq(orgs.id, orgId));
  await appendChange(transaction, orgId, commit.change, timestamp);
  const savedVersion = await saveAutomaticVersion(transaction, {
    document,
    edits,
    commit,
    authorId: author?.userId ?? null,
    timestamp,
  });
  if (author) {
    await recordVariableRevisions(transaction, commit, author.clientId);
    const conflicts = await stampFields(transaction, {
      orgId,
      clientId: author.clientId,
      edits,
      document,
      commit,
    });
    const entries =
      plan.activity ??
      linkActivityToVersion(
        describeCommit(commit, edits, conflicts),
        document.scope.id,
        savedVersion,
      );
    await recordActivity(transaction, { orgId, actorId: author.userId, at: timestamp }, entries);
  }
  return { ...commit, hasSavedVersion: savedVersion !== null };
}
