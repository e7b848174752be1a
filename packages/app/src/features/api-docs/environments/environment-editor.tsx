import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useProjectScope } from "@/data/page-scope";
import { FormField } from "@/ui/controls/form-field";
import { FormSheet } from "../forms/form-sheet";
import { KeyValueField, removeBlankEntries } from "../forms/key-value-field";
import { useDraftForm } from "../forms/use-draft-form";
import { useFormDialog } from "../forms/use-form-dialog";
import {
  buildSaveEdits,
  describeRemoteChanges,
  environmentFormSchema,
  selectFormValues,
  type EnvironmentFormValues,
  type EnvironmentTarget,
} from "./environment-form-values";
import { selectEnvironment } from "./use-environments";

interface EnvironmentEditorProps {
  target: EnvironmentTarget;
  onClose(isSaved: boolean): void;
}

function EnvironmentEditor({ target, onClose }: EnvironmentEditorProps): ReactNode {
  const scope = useProjectScope();
  const { form, draft } = useDraftForm<EnvironmentFormValues>(
    {
      key: target.isNew ? `environment/${scope.id}/new` : `environment/${target.id}/form`,
      scope,
      selectValues: (tables) => selectFormValues(target, tables),
      buildEdits: (changes, base) => buildSaveEdits(target, changes, base, scope.id),
    },
    environmentFormSchema,
  );
  const remoteValues = useStore(draft.state, (state) => state.remoteValues);
  const needsName = target.isNew && !target.defaultName;

  function saveEnvironment(): void {
    const refusal = draft.save();
    if (refusal) {
      form.setError(refusal.body.field === "name" ? "name" : "root", { message: refusal.message });
    } else {
      selectEnvironment(scope.id, target.id);
      onClose(true);
    }
  }

  function submitForm(): void {
    form.setValue("entries", removeBlankEntries(form.getValues("entries")));
    void form.handleSubmit(saveEnvironment)();
  }

  return (
    <FormSheet
      title={target.isNew ? "New environment" : "Edit environment"}
      width={620}
      control={form.control}
      draft={draft}
      remoteChanges={describeRemoteChanges(draft.getBaseValues(), remoteValues)}
      onClose={() => onClose(false)}
      onSubmit={submitForm}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Staging"
        autoFocus={needsName}
      />
      <KeyValueField
        control={form.control}
        name="entries"
        noun="Variable"
        kind="variable"
        focusedKey={needsName ? undefined : target.suggestions?.[0]?.key}
        hint="Paths start from the address in “base”. Lock a variable to make it secret: viewers never get its value."
      />
    </FormSheet>
  );
}

/** Returns a function that opens the editor. */
export function useEnvironmentEditor(): (target: EnvironmentTarget) => void {
  const openForm = useFormDialog();
  return (target) =>
    void openForm((close) => <EnvironmentEditor target={target} onClose={close} />);
}
