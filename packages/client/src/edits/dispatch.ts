import type { Tables } from "@taptrail/core/documents/document";
import { applyEdits } from "@taptrail/core/edits/apply-edits";
import { listFieldGroups, pickFields } from "@taptrail/core/edits/field-groups";
import { createUndoStep, type UndoStep } from "@taptrail/core/edits/invert";
import { findBaseImage } from "@taptrail/core/edits/rules/base-image";
import type { Scope } from "@taptrail/protocol/changes";
import { editSchema, type Edit } from "@taptrail/protocol/edits";
import { parseInput } from "@taptrail/protocol/parse-input";
import type { EditQueue } from "./edit-queue";
import type { OpStore } from "./op-store";
import type { OptimisticViews } from "./optimistic-view";

interface DispatchDependencies {
  views: OptimisticViews;
  opStore: OpStore;
  queue: EditQueue;
  generateId(): string;
}

/** Validates and queues one gesture. Throws an `invalid` ApiError, and then queues nothing. */
export type Dispatch = (scope: Scope, edits: readonly Edit[]) => UndoStep;

/** The JSON round trip drops undefined values, as storage and the wire would. */
function normalizeEdit(edit: Edit): Edit {
  return parseInput(editSchema, JSON.parse(JSON.stringify(edit)));
}

/** Defaults `version` to the one on screen, and adds the rest of each field group that is touched. */
function completeEdit(edit: Edit, tables: Tables): Edit {
  const row = tables[edit.entity].get(edit.id);
  if (edit.op !== "update" || !row) return edit;
  const fields = listFieldGroups(edit.entity, Object.keys(edit.payload)).flatMap(
    (group) => group.fields,
  );
  return editSchema.parse({
    ...edit,
    version: edit.version ?? row.version,
    payload: { ...pickFields(row, fields), ...edit.payload },
  });
}

/** Records what `edit` assumes, since a colleague can change that while it is queued. */
function addPreconditions(edit: Edit, before: Tables, after: Tables): Edit {
  if (edit.op === "delete" && edit.entity === "test") return { ...edit, onlyIfDraft: true };
  const baseImage = findBaseImage(edit, before, after);
  if (!baseImage || !("payload" in edit)) return edit;
  return editSchema.parse({ ...edit, payload: { ...edit.payload, baseImage } });
}

export function createDispatch({
  views,
  opStore,
  queue,
  generateId,
}: DispatchDependencies): Dispatch {
  return (scope, rawEdits) => {
    const createdAt = new Date().toISOString();
    const edits = rawEdits.map(normalizeEdit);
    const view = views.getEditableView(scope);
    const result = applyEdits(view, edits, { timestamp: createdAt });
    const lastSequence = opStore.state.getState().pendingOps.at(-1)?.sequence ?? 0;
    queue.enqueue({
      format: 1,
      id: generateId(),
      sequence: Math.max(Date.now(), lastSequence + 1),
      scope,
      edits: edits
        .map((edit) => completeEdit(edit, result.tables))
        .map((edit) => addPreconditions(edit, view.tables, result.tables)),
      createdAt,
    });
    return createUndoStep(view.tables, result);
  };
}
