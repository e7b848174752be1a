import { zodResolver } from "@hookform/resolvers/zod";
import { diffEndpoints, formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { listLiveRows } from "@taptrail/core/documents/document";
import type { Edit } from "@taptrail/protocol/edits";
import type { EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { AccountContext } from "@/data/account";
import { ProjectContext, useProject, useProjectSettings, useProjectStore } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { openDialog } from "@/ui/overlays/dialog-host";
import { FormSheet } from "../forms/form-sheet";
import { removeBlankEntries } from "../forms/key-value-field";
import { EndpointFormFields } from "./endpoint-form-fields";
import {
  convertToFields,
  convertToFormValues,
  endpointFormSchema,
  type EndpointFormValues,
} from "./endpoint-form-values";

interface EndpointDraft {
  id: string;
  isNew: boolean;
  /** The fields as they were when the editor opened. */
  fields: EndpointFields;
}

interface EndpointEditorProps {
  draft: EndpointDraft;
  onClose(isSaved: boolean): void;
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

function EndpointEditor({ draft, onClose }: EndpointEditorProps): ReactNode {
  const project = useProjectSettings();
  const endpointTable = useProject((projectView) => projectView.tables.endpoint);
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
      listLiveRows(endpointTable).some((other) => formatEndpoint(other) === label)
    ) {
      setError("path", { message: `${label} is already documented` });
    } else if (applyEdits(buildSaveEdits(draft, convertToFields(values), project.id))) {
      onClose(true);
    }
  }

  function submitForm(): void {
    for (const name of ["queryParams", "headers"] as const)
      setValue(name, removeBlankEntries(getValues(name)));
    void handleSubmit(saveEndpoint)();
  }

  return (
    <FormSheet
      title={draft.isNew ? "New endpoint" : "Edit endpoint"}
      width={720}
      control={control}
      onClose={() => onClose(false)}
      onSubmit={submitForm}
    >
      <EndpointFormFields control={control} isNew={draft.isNew} />
    </FormSheet>
  );
}

/**
 * Returns a function that opens the editor and resolves with whether the draft was saved. The editor
 * mounts at the app's root, so it outlasts a page that the browser's Back button removes.
 */
export function useEndpointEditor(): (draft: EndpointDraft) => Promise<boolean> {
  const projectStore = useProjectStore();
  return (draft) =>
    openDialog<boolean>((close) => (
      <ProjectContext value={projectStore}>
        <AccountContext.Consumer>
          {(account) => account && <EndpointEditor draft={draft} onClose={close} />}
        </AccountContext.Consumer>
      </ProjectContext>
    ));
}
