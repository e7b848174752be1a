import { zodResolver } from "@hookform/resolvers/zod";
import { listVariableEntries } from "@taptrail/core/api-docs/variables";
import type { Edit } from "@taptrail/protocol/edits";
import { variableSchema, type EnvironmentFields } from "@taptrail/protocol/entities/environment";
import { nameSchema } from "@taptrail/protocol/fields";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useProjectScope } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { generateId } from "@/platform/generate-id";
import { FormField } from "@/ui/controls/form-field";
import { FormSheet } from "../forms/form-sheet";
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
  /** Variables that get an empty row. One that is new and left empty is not saved. */
  suggestedKeys?: string[];
}

interface EnvironmentEditorProps {
  draft: EnvironmentDraft;
  onClose(): void;
}

export function EnvironmentEditor({ draft, onClose }: EnvironmentEditorProps): ReactNode {
  const projectId = useProjectScope().id;
  const applyEdits = useApplyEdits();
  const { suggestedKeys = [] } = draft;
  const newKeys = suggestedKeys.filter((key) => !Object.hasOwn(draft.variables, key));
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: draft.name,
      entries: [
        ...listVariableEntries(draft.variables),
        ...newKeys.map((key) => ({ key, value: "" })),
      ],
    },
  });

  function saveEnvironment({ name, entries }: z.infer<typeof formSchema>): void {
    const savedEntries = entries.filter(({ key, value }) => value !== "" || !newKeys.includes(key));
    const payload = {
      name,
      variables: Object.fromEntries(savedEntries.map(({ key, value }) => [key, value])),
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
    <FormSheet
      title={draft.id ? "Edit environment" : "New environment"}
      width={620}
      control={control}
      onClose={onClose}
      onSubmit={submitForm}
    >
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
        focusedKey={draft.name === "" ? undefined : suggestedKeys[0]}
        hint="Paths start from the address in “base”. Everyone in the organisation can read these values."
      />
    </FormSheet>
  );
}
