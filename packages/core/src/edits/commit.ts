import type { Change } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import {
  getReferencedId,
  listReferences,
  type EntityName,
  type Row,
} from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import {
  applyChange,
  collectRows,
  type ContentDocument,
  type Table,
  type Tables,
} from "../documents/document";
import { checkDocumentSize } from "../documents/document-size";
import { applyEdits, type EditOptions } from "./apply-edits";
import { isWriteOf, type RowWrite } from "./edit-batch";

interface CommitOptions extends EditOptions {
  /** The org's folders, to which a project's `folderId` refers. */
  folders: Table<"folder">;
}

export interface Commit {
  document: ContentDocument;
  change: Change;
  writes: RowWrite[];
}

function checkReferences(tables: Tables, { entity, before, after }: RowWrite): void {
  for (const { field, entity: referencedEntity } of listReferences(entity)) {
    const id = getReferencedId(after, field);
    if (id === null || tables[referencedEntity].has(id)) continue;
    if (before && getReferencedId(before, field) === id) continue;
    const container = referencedEntity === "folder" ? "organisation" : "project";
    throw new ApiError("invalid", `That ${referencedEntity} isn't in this ${container}`, { field });
  }
}

/** The authoritative form of `applyEdits`: it also checks references and size, and raises the version. */
export function commitEdits(
  document: ContentDocument,
  edits: readonly Edit[],
  options: CommitOptions,
): Commit {
  const { tables, writes } = applyEdits(document, edits, options);
  const referableTables =
    document.scope.kind === "org" ? tables : { ...tables, folder: options.folders };
  for (const write of writes) checkReferences(referableTables, write);

  const version = document.version + 1;
  const rows = collectRows(<E extends EntityName>(entity: E): Row<E>[] =>
    writes
      .filter((write) => isWriteOf(write, entity))
      .map((write: RowWrite<E>) => ({ ...write.after, version })),
  );
  const change = { scope: document.scope, version, rows };
  const committedDocument = applyChange(document, change);
  // The server's own writes, such as attaching an image, have no edits and nobody to refuse.
  if (edits.length > 0) checkDocumentSize(document.tables, committedDocument.tables);
  return { document: committedDocument, change, writes };
}
