import type { PublishProblem } from "@taptrail/core/recording/publishing";
import { LIMITS } from "@taptrail/protocol/limits";
import type { ReactNode } from "react";
import { useController, type FieldPathByValue } from "react-hook-form";
import { ScreenField } from "@/features/screen-picker/screen-field";
import { Card, CardBody } from "@/ui/card";
import { Switch } from "@/ui/controls/switch";
import { TextField } from "@/ui/controls/text-field";
import type { TestForm, TestValues } from "./use-test-form";

function useTextProps({ form, saveChanges }: TestForm, name: FieldPathByValue<TestValues, string>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur() {
      field.onBlur();
      saveChanges();
    },
  };
}

function useChoiceProps<Name extends keyof TestValues>(
  { form, saveChanges }: TestForm,
  name: Name,
) {
  const { field } = useController({ control: form.control, name });
  return {
    value: field.value,
    onChange(value: TestValues[Name]) {
      field.onChange(value);
      saveChanges();
    },
  };
}

interface TestFieldsProps {
  testForm: TestForm;
  problem: PublishProblem | null;
}

export function TestFields({ testForm, problem }: TestFieldsProps): ReactNode {
  const title = useTextProps(testForm, "title");
  const task = useTextProps(testForm, "task");
  const startScreen = useChoiceProps(testForm, "startScreenId");
  const goalScreen = useChoiceProps(testForm, "goalScreenId");
  const voice = useChoiceProps(testForm, "voiceEnabled");
  const hints = useChoiceProps(testForm, "showHints");
  const getProblem = (field: PublishProblem["field"]): string | undefined =>
    problem?.field === field ? problem.message : undefined;
  return (
    <>
      <TextField {...title} label="Title" hint="Testers see this too." />
      <TextField
        {...task}
        label="Task"
        placeholder="You want a weekend away in May. Find a place you like and book it."
        hint={`Say what to achieve, not what to tap. ${[...task.value].length} of ${LIMITS.taskLength} characters.`}
        lineCount={4}
      />
      <ScreenField {...startScreen} label="Start screen" error={getProblem("startScreenId")} />
      <ScreenField
        {...goalScreen}
        label="Goal screen"
        placeholder="No goal"
        hint="Optional. Reaching it counts as success."
        error={getProblem("goalScreenId")}
        onClear={() => goalScreen.onChange(null)}
      />
      <Card>
        <CardBody>
          <Switch
            {...voice}
            label="Record voice"
            hint="Testers are asked to think aloud, and can say no. The camera is never used."
          />
        </CardBody>
        <CardBody>
          <Switch
            {...hints}
            label="Show tap hints"
            hint="A missed tap flashes the clickable areas, as in Play. Switch this off for a stricter test."
          />
        </CardBody>
      </Card>
    </>
  );
}
