import { diffEndpoints, formatEndpoint, getRouteKey } from "@taptrail/core/api-docs/endpoint";
import { listLiveRows, type Tables } from "@taptrail/core/documents/document";
import type { Edit } from "@taptrail/protocol/edits";
import { DEFAULT_ENDPOINT_FIELDS, type EndpointFields } from "@taptrail/protocol/entities/endpoint";
import { ApiError } from "@taptrail/protocol/errors";
import { parseInput } from "@taptrail/protocol/parse-input";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useProjectScope } from "@/data/page-scope";
import { FormSheet } from "../forms/form-sheet";
import { removeBlankEntries } from "../forms/key-value-field";
import { useDraftForm } from "../forms/use-draft-form";
import { useFormDialog } from "../forms/use-form-dialog";
import { EndpointFormFields } from "./endpoint-form-fields";
import {
  convertToFields,
  convertToFormValues,
  describeFormValues,
  endpointFormSchema,
  type EndpointFormValues,
} from "./endpoint-form-values";

interface EditorTarget {
  /** The endpoint that a save writes. It is created unless this equals `sourceId`. */
  id: string;
  /** The endpoint that the form starts from, or null for an empty form. */
  sourceId: string | null;
}

interface EndpointEditorProps {
  target: EditorTarget;
  onClose(isSaved: boolean): void;
}

function selectFormValues({ sourceId }: EditorTarget, tables: Tables): EndpointFormValues {
  return convertToFormValues(tables.endpoint.get(sourceId ?? "") ?? DEFAULT_ENDPOINT_FIELDS);
}

function checkRouteIsUnused(fields: EndpointFields, tables: Tables): void {
  const routeKey = getRouteKey(fields);
  const duplicate = listLiveRows(tables.endpoint).find((other) => getRouteKey(other) === routeKey);
  if (duplicate) {
    const message = `${formatEndpoint(duplicate)} is already documented`;
    throw new ApiError("invalid", message, { field: "path" });
  }
}

function buildSaveEdits(
  target: EditorTarget,
  changes: Partial<EndpointFormValues>,
  tables: Tables,
  projectId: string,
): Edit[] {
  const { id } = target;
  const savedValues = selectFormValues(target, tables);
  const savedFields = convertToFields(savedValues);
  const fields = convertToFields(parseInput(endpointFormSchema, { ...savedValues, ...changes }));
  const isNew = id !== target.sourceId;
  if (isNew || getRouteKey(fields) !== getRouteKey(savedFields)) checkRouteIsUnused(fields, tables);
  return isNew
    ? [{ op: "create", entity: "endpoint", id, payload: { ...fields, projectId } }]
    : [{ op: "update", entity: "endpoint", id, payload: diffEndpoints(savedFields, fields) }];
}

function EndpointEditor({ target, onClose }: EndpointEditorProps): ReactNode {
  const scope = useProjectScope();
  const isNew = target.id !== target.sourceId;
  const { form, draft } = useDraftForm<EndpointFormValues>(
    {
      key: `endpoint/${target.sourceId ?? scope.id}/${isNew ? "new" : "form"}`,
      scope,
      selectValues: (tables) => selectFormValues(target, tables),
      buildEdits: (changes, { tables }) => buildSaveEdits(target, changes, tables, scope.id),
    },
    endpointFormSchema,
  );
  const remoteValues = useStore(draft.state, (state) => state.remoteValues);

  function saveEndpoint(): void {
    const refusal = draft.save();
    if (!refusal) return onClose(true);
    form.setError(refusal.body.field === "path" ? "path" : "root", { message: refusal.message });
  }

  function submitForm(): void {
    for (const name of ["queryParams", "headers"] as const)
      form.setValue(name, removeBlankEntries(form.getValues(name)));
    const responses = form.getValues("otherResponses");
    form.setValue(
      "otherResponses",
      responses.filter((response) => Object.values(response).some(Boolean)),
    );
    void form.handleSubmit(saveEndpoint)();
  }

  return (
    <FormSheet
      title={isNew ? "New endpoint" : "Edit endpoint"}
      width={720}
      control={form.control}
      draft={draft}
      remoteChanges={describeFormValues(remoteValues)}
      onClose={() => onClose(false)}
      onSubmit={submitForm}
    >
      <EndpointFormFields control={form.control} isNew={isNew} />
    </FormSheet>
  );
}

/** Returns a function that opens the editor and resolves with whether it was saved. */
export function useEndpointEditor(): (target: EditorTarget) => Promise<boolean> {
  const openForm = useFormDialog();
  return (target) => openForm((close) => <EndpointEditor target={target} onClose={close} />);
}
