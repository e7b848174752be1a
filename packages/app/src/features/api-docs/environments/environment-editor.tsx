import { zodResolver } from "@hookform/resolvers/zod";
import type { Edit } from "@taptrail/protocol/edits";
import { variableSchema, type EnvironmentFields } from "@taptrail/protocol/entities/environment";
import { nameSchema } from "@taptrail/protocol/fields";
import { useEffect, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { generateId } from "@/platform/generate-id";
import { FormField } from "@/ui/controls/form-field";
import { SheetActions } from "@/ui/overlays/sheet";
import { FormSheet, type FormSheetControls } from "../forms/form-sheet";
import { KeyValueField, removeBlankEntries } from "../forms/key-value-field";
import { selectEnvironment } from "./use-environments";

const formSchema = z.object({
  name: nameSchema,
  entries: z.array(variableSchema).superRefine((entries, context) => {
    entries.forEach(({ key }, index) => {
      if (entries.findIndex((other) => other.key === key) === index) return;
      context.addIssue({
        code: "custom",
        path: [index, "key"],
        message: "This name is already used",
      });
    });
  }),
});

export interface EnvironmentDraft extends EnvironmentFields {
  /** Null for a new environment. */
  id: string | null;
  focusedKey?: string;
}

interface EnvironmentEditorProps {
  draft: EnvironmentDraft;
  onClose(): void;
}

function EnvironmentForm({
  draft,
  onClose,
  onCancel,
  onDirtyChange,
}: EnvironmentEditorProps & FormSheetControls): ReactNode {
  const projectId = useProject().project.id;
  const applyEdits = useApplyEdits();
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: draft.name,
      entries: Object.entries(draft.variables).map(([key, value]) => ({ key, value })),
    },
  });
  useEffect(() => onDirtyChange(formState.isDirty), [onDirtyChange, formState.isDirty]);

  function saveEnvironment({ name, entries }: z.infer<typeof formSchema>): void {
    const payload = {
      name,
      variables: Object.fromEntries(entries.map(({ key, value }) => [key, value])),
    };
    const edit: Edit = draft.id
      ? { op: "update", entity: "environment", id: draft.id, payload }
      : {
          op: "create",
          entity: "environment",
          id: generateId(),
          payload: { ...payload, projectId },
        };
    if (!applyEdits([edit])) return;
    selectEnvironment(projectId, edit.id);
    onClose();
  }

  function submitForm(): void {
    setValue("entries", removeBlankEntries(getValues("entries")));
    void handleSubmit(saveEnvironment)();
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Staging"
        autoFocus={draft.name === ""}
      />
      <KeyValueField
        control={control}
        name="entries"
        noun="Variable"
        focusedKey={draft.focusedKey}
        hint="base is the address that paths start from. Everyone in the organisation can read these values."
      />
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onCancel },
          { label: "Save", variant: "primary", onPress: submitForm },
        ]}
      />
    </>
  );
}

export function EnvironmentEditor(props: EnvironmentEditorProps): ReactNode {
  return (
    <FormSheet
      title={props.draft.id ? "Edit environment" : "New environment"}
      width={620}
      onClose={props.onClose}
    >
      {(controls) => <EnvironmentForm {...props} {...controls} />}
    </FormSheet>
  );
}
