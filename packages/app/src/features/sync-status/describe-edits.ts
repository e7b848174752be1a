import type { Tables } from "@taptrail/core/documents/document";
import { formatCount } from "@taptrail/core/text/format";
import type { Edit } from "@taptrail/protocol/edits";

const VERBS = { create: "Add", update: "Change", delete: "Delete", restore: "Restore" };

function findName(fields: object | undefined): string | undefined {
  return fields && "name" in fields && typeof fields.name === "string" ? fields.name : undefined;
}

function describeEdit(edit: Edit, tables: Tables): string {
  const currentName = findName(tables[edit.entity].get(edit.id));
  const newName = "payload" in edit ? findName(edit.payload) : undefined;
  if (edit.op === "update" && newName) return `Rename ${edit.entity} to “${newName}”`;
  const name = newName ?? currentName;
  return `${VERBS[edit.op]} ${edit.entity}${name ? ` “${name}”` : ""}`;
}

/** Names a gesture by its first edit. `tables` supplies the names of the rows that it touches. */
export function describeEdits([firstEdit, ...otherEdits]: Edit[], tables: Tables): string {
  if (!firstEdit) return "Change";
  const description = describeEdit(firstEdit, tables);
  return otherEdits.length === 0
    ? description
    : `${description} and ${formatCount(otherEdits.length, "related change")}`;
}
