import type { PublishProblem } from "@taptrail/core/recording/publishing";
import { getStepFieldKey } from "@taptrail/core/studies/step-changes";
import type { StepFields } from "@taptrail/protocol/test-steps";
import { useStore } from "zustand";
import { saveChoice, type TestDraft, type TestValues } from "./use-test-draft";

/** One step's part of the test's draft. */
export interface StepForm {
  /** For a text field's focus and blur. */
  focusProps: { onFocus(): void; onBlur(): void };
  typeValue<Field extends keyof StepFields>(field: Field, value: StepFields[Field]): void;
  chooseValue<Field extends keyof StepFields>(field: Field, value: StepFields[Field]): void;
  /** Why the value of `field` was not saved, or else why `problemField` prevents publishing. */
  getError(field: keyof StepFields, problemField?: PublishProblem["field"]): string | undefined;
  /** What a colleague has saved to the step's text while it was being typed in. */
  remoteText: string | undefined;
}

export function useStepForm(
  draft: TestDraft,
  stepId: string,
  problems: PublishProblem[],
): StepForm {
  const { errors, remoteValues } = useStore(draft.state);
  const createValues = (field: keyof StepFields, value: unknown): Partial<TestValues> => ({
    [getStepFieldKey(stepId, field)]: { [field]: value },
  });
  return {
    focusProps: { onFocus: () => draft.beginEditing(), onBlur: () => draft.finishEditing() },
    typeValue: (field, value) => draft.setValues(createValues(field, value)),
    chooseValue: (field, value) => saveChoice(draft, createValues(field, value)),
    getError: (field, problemField) =>
      errors[getStepFieldKey(stepId, field)] ??
      problems.find((problem) => problem.field === problemField)?.message,
    remoteText: remoteValues[getStepFieldKey(stepId, "text")]?.text,
  };
}
