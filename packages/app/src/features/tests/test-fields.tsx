import type { Draft } from "@taptrail/client/drafts/draft";
import type { PublishProblem } from "@taptrail/core/recording/publishing";
import { LIMITS } from "@taptrail/protocol/limits";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { RemoteChangeNotice } from "@/features/drafts/remote-change-notice";
import { ScreenField } from "@/features/screen-picker/screen-field";
import { Card, CardBody } from "@/ui/card";
import { Switch } from "@/ui/controls/switch";
import { TextField } from "@/ui/controls/text-field";
import type { TestValues } from "./use-test-draft";

function useTextProps(draft: Draft<TestValues>, name: "title" | "task") {
  const { values, errors } = useStore(draft.state);
  return {
    value: values[name],
    error: errors[name],
    onFocus: () => draft.beginEditing(),
    onChangeText: (text: string) => draft.setValues({ [name]: text }),
    onBlur: () => draft.finishEditing(),
  };
}

function useChoiceProps<Name extends keyof TestValues>(draft: Draft<TestValues>, name: Name) {
  return {
    value: useStore(draft.state, ({ values }) => values[name]),
    onChange(value: TestValues[Name]) {
      draft.beginEditing();
      draft.setValues({ [name]: value });
      draft.finishEditing();
    },
  };
}

interface TestFieldsProps {
  draft: Draft<TestValues>;
  problem: PublishProblem | null;
}

export function TestFields({ draft, problem }: TestFieldsProps): ReactNode {
  const { remoteValues } = useStore(draft.state);
  const title = useTextProps(draft, "title");
  const task = useTextProps(draft, "task");
  const startScreen = useChoiceProps(draft, "startScreenId");
  const goalScreen = useChoiceProps(draft, "goalScreenId");
  const voice = useChoiceProps(draft, "voiceEnabled");
  const hints = useChoiceProps(draft, "showHints");
  const getProblem = (field: PublishProblem["field"]): string | undefined =>
    problem?.field === field ? problem.message : undefined;
  return (
    <>
      <TextField {...title} label="Title" hint="Testers see this too." />
      <RemoteChangeNotice text={remoteValues.title} />
      <TextField
        {...task}
        label="Task"
        placeholder="You want a weekend away in May. Find a place you like and book it."
        hint={`Say what to achieve, not what to tap. ${[...task.value].length} of ${LIMITS.taskLength} characters.`}
        error={task.error ?? getProblem("task")}
        lineCount={4}
      />
      <RemoteChangeNotice text={remoteValues.task} />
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
