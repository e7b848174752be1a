import { zodResolver } from "@hookform/resolvers/zod";
import { diffEndpoints, formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { listLiveRows } from "@taptrail/core/documents/document";
import type { Edit } from "@taptrail/protocol/edits";
import type { EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { FormBody } from "../forms/form-body";
import { FormSheet, type FormSheetControls } from "../forms/form-sheet";
import { removeBlankEntries } from "../forms/key-value-field";
import { EndpointFormFields } from "./endpoint-form-fields";
import {
  convertToFields,
  convertToFormValues,
  endpointFormSchema,
  type EndpointFormValues,
} from "./endpoint-form-values";

export interface EndpointDraft {
  id: string;
  isNew: boolean;
  /** The fields as they were when the editor opened. */
  fields: EndpointFields;
}

interface EndpointEditorProps {
  draft: EndpointDraft;
  onSaved(): void;
  onClose(): void;
}

/** An update holds only the fields that were changed, so a teammate's edit of another one stays. */
function buildSaveEdits(
  { id, isNew, fields: initialFields }: EndpointDraft,
  fields: EndpointFields,
  projectId: string,
): Edit[] {
  if (isNew) return [{ op: "create", entity: "endpoint", id, payload: { ...fields, projectId } }];
  const payload = diffEndpoints(initialFields, fields);
  return Object.keys(payload).length > 0 ? [{ op: "update", entity: "endpoint", id, payload }] : [];
}

function EndpointForm({
  draft,
  onSaved,
  sheet,
}: EndpointEditorProps & { sheet: FormSheetControls }): ReactNode {
  const { project, tables } = useProject();
  const applyEdits = useApplyEdits();
  const { control, getValues, setValue, setError, handleSubmit } = useForm({
    resolver: zodResolver(endpointFormSchema),
    defaultValues: convertToFormValues(draft.fields),
  });

  function saveEndpoint(values: EndpointFormValues): void {
    const label = formatEndpoint(values);
    const isNewLabel = draft.isNew || label !== formatEndpoint(draft.fields);
    if (
      isNewLabel &&
      listLiveRows(tables.endpoint).some((other) => formatEndpoint(other) === label)
    ) {
      setError("path", { message: `${label} is already documented` });
    } else if (applyEdits(buildSaveEdits(draft, convertToFields(values), project.id))) {
      onSaved();
    }
  }

  function submitForm(): void {
    for (const name of ["queryParams", "headers"] as const)
      setValue(name, removeBlankEntries(getValues(name)));
    void handleSubmit(saveEndpoint)();
  }

  return (
    <FormBody control={control} sheet={sheet} onSubmit={submitForm}>
      <EndpointFormFields control={control} isNew={draft.isNew} />
    </FormBody>
  );
}

export function EndpointEditor(props: EndpointEditorProps): ReactNode {
  return (
    <FormSheet
      title={props.draft.isNew ? "New endpoint" : "Edit endpoint"}
      width={720}
      onClose={props.onClose}
    >
      {(sheet) => <EndpointForm {...props} sheet={sheet} />}
    </FormSheet>
  );
}
