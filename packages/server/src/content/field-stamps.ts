import type { ContentDocument } from "@taptrail/core/documents/document";
import type { Commit } from "@taptrail/core/edits/commit";
import { findConflicts, listFieldStamps, type Conflict } from "@taptrail/core/edits/conflicts";
import type { Edit } from "@taptrail/protocol/edits";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Transaction } from "../database/connection";
import { fieldStamps } from "./tables";

interface StampInput {
  orgId: string;
  clientId: string;
  edits: readonly Edit[];
  document: ContentDocument;
  commit: Commit;
}

/** Records who wrote each field of `commit`, and returns the conflicts that the commit resolved. */
export async function stampFields(
  transaction: Transaction,
  input: StampInput,
): Promise<Conflict[]> {
  const { orgId, clientId, edits, document, commit } = input;
  const staleIds = edits
    .filter(
      (edit) =>
        edit.op === "update" && edit.version !== document.tables[edit.entity].get(edit.id)?.version,
    )
    .map((edit) => edit.id);
  const stamps =
    staleIds.length === 0
      ? []
      : await transaction
          .select()
          .from(fieldStamps)
          .where(and(eq(fieldStamps.orgId, orgId), inArray(fieldStamps.rowId, staleIds)));

  const newStamps = listFieldStamps(commit, clientId);
  if (newStamps.length > 0) {
    await transaction.execute(sql`
      insert into ${fieldStamps} (org_id, row_id, field, version, client_id)
      select ${orgId}, * from json_to_recordset(${JSON.stringify(newStamps)})
        as record("rowId" uuid, field text, version integer, "clientId" text)
      on conflict (org_id, row_id, field) do update set version = excluded.version, client_id = excluded.client_id`);
  }
  return findConflicts({
    edits,
    before: document.tables,
    after: commit.document.tables,
    stamps,
    clientId,
  });
}
