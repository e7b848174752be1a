import type { Change } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import type { EntityName, Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import {
  applyChange,
  collectRows,
  type ContentDocument,
  type Table,
  type Tables,
} from "../documents/document";
import { applyEdits, type EditOptions } from "./apply-edits";
import { isWriteOf, type RowWrite } from "./draft";
import { ENTITY_RULES } from "./rules/registry";

interface CommitOptions extends EditOptions {
  /** The org's folders, to which a project's `folderId` refers. */
  folders: Table<"folder">;
}

export interface Commit {
  document: ContentDocument;
  change: Change;
  writes: RowWrite[];
}

function checkReferences<E extends EntityName>(
  tables: Tables,
  { entity, before, after }: RowWrite<E>,
): void {
  const rules = ENTITY_RULES[entity];
  const previousReferences = before && rules.listReferences?.(before);
  rules.listReferences?.(after).forEach((reference, index) => {
    if (reference.id === null || reference.id === previousReferences?.[index]?.id) return;
    if (tables[reference.entity].has(reference.id)) return;
    const container = reference.entity === "folder" ? "organisation" : "project";
    throw new ApiError("invalid", `That ${reference.entity} isn't in this ${container}`, {
      field: reference.field,
    });
  });
}

/** The authoritative form of `applyEdits`: it also checks references and raises the version. */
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
  return { document: applyChange(document, change), change, writes };
}
