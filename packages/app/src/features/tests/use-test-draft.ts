import { zodResolver } from "@hookform/resolvers/zod";
import { testFormSchema, testPatchSchema, type Test } from "@taptrail/protocol/entities/test";
import { useEffect, useEffectEvent } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useClient } from "@/data/account";
import { useProjectScope, useProjectSettings } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { showErrorToast } from "@/ui/overlays/toast";

export type TestValues = z.infer<typeof testFormSchema>;

const FIELD_NAMES = testFormSchema.keyof().options;

export interface TestForm {
  form: UseFormReturn<TestValues>;
  /** Saves each changed field that is valid. A new test is created once all of its fields are. */
  saveChanges(): void;
}

/** A form with no Save button. A colleague's edits show in the fields that are not being edited. */
export function useTestForm(id: string, test: Test | undefined): TestForm {
  const project = useProjectSettings();
  const { views } = useClient();
  const scope = useProjectScope();
  const applyEdits = useApplyEdits();
  const form = useForm<TestValues>({
    resolver: zodResolver(testFormSchema),
    mode: "onTouched",
    defaultValues: {
      title: `${project.name} test`,
      task: "",
      startScreenId: project.startScreenId,
      goalScreenId: null,
      voiceEnabled: false,
      showHints: true,
    },
    values: test && testFormSchema.parse(test),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  function createTest(): boolean {
    const values = testFormSchema.safeParse(form.getValues()).data;
    if (!values) return false;
    const payload = { ...values, projectId: project.id };
    return applyEdits([{ op: "create", entity: "test", id, payload }]);
  }

  function updateField(name: keyof TestValues): boolean {
    const payload = testPatchSchema.safeParse({ [name]: form.getValues(name) }).data;
    return payload !== undefined && applyEdits([{ op: "update", entity: "test", id, payload }]);
  }

  function listChangedNames(): (keyof TestValues)[] {
    return FIELD_NAMES.filter((name) => form.getFieldState(name).isDirty);
  }

  function markSaved(name: keyof TestValues): void {
    form.resetField(name, { defaultValue: form.getValues(name) });
  }

  function saveChanges(): void {
    // A blur and a press can both save before the next render, so `test` may be out of date.
    const savedTest = views.getView(scope)?.tables.test.get(id);
    const changedNames = listChangedNames();
    if (!savedTest) {
      if (createTest()) changedNames.forEach(markSaved);
    } else if (savedTest.status === "draft" && savedTest.deletedAt === null) {
      for (const name of changedNames) if (updateField(name)) markSaved(name);
    }
  }

  const saveOnUnmount = useEffectEvent(() => {
    saveChanges();
    const [issue] = testFormSchema.safeParse(form.getValues()).error?.issues ?? [];
    if (issue && listChangedNames().length > 0)
      showErrorToast(`Your change to the test wasn't saved. ${issue.message}.`);
  });
  useEffect(() => () => saveOnUnmount(), []);
  return { form, saveChanges };
}
