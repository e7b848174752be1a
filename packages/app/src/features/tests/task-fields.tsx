import { LIMITS } from "@taptrail/protocol/limits";
import type { TaskStep } from "@taptrail/protocol/test-steps";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { RemoteChangeNotice } from "@/features/drafts/remote-change-notice";
import { ScreenField } from "@/features/screen-picker/screen-field";
import { ScreenPickerSheet } from "@/features/screen-picker/screen-picker-sheet";
import { Button } from "@/ui/controls/button";
import { Switch } from "@/ui/controls/switch";
import { TextField } from "@/ui/controls/text-field";
import { Column, Row } from "@/ui/stack";
import type { StepForm } from "./use-step-form";

const COUNTER_THRESHOLD = 0.8 * LIMITS.taskLength;

interface TaskFieldsProps {
  task: TaskStep;
  form: StepForm;
}

function GoalFields({ task: { goalScreenIds }, form }: TaskFieldsProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const rowIds = goalScreenIds.length > 0 ? goalScreenIds : [null];
  const footerProps = {
    hint:
      rowIds.length > 1
        ? "Reaching any of them counts as success."
        : "Optional. Reaching it counts as success.",
    error: form.getError("goalScreenIds", "goalScreenId"),
  };

  function replaceGoal(index: number, ...screenIds: string[]): void {
    const ids = [...goalScreenIds.slice(0, index), ...screenIds, ...goalScreenIds.slice(index + 1)];
    form.chooseValue("goalScreenIds", [...new Set(ids)]);
  }

  return (
    <Column>
      {rowIds.map((screenId, index) => (
        <ScreenField
          key={index}
          {...(index === rowIds.length - 1 && footerProps)}
          label={index === 0 ? "Goal screen" : `Goal screen ${index + 1}`}
          isLabelHidden={index > 0}
          placeholder={screenId ? "Deleted screen" : "No goal"}
          value={screenId}
          onChange={(pickedId) => replaceGoal(index, pickedId)}
          onClear={() => replaceGoal(index)}
        />
      ))}
      {goalScreenIds.length > 0 && (
        <Row>
          <Button
            variant="ghost"
            tone="accent"
            icon={Plus}
            label="Add another goal"
            onPress={() => setIsAdding(true)}
          />
        </Row>
      )}
      {isAdding && (
        <ScreenPickerSheet
          title="Another goal"
          onPick={(screenId) => replaceGoal(goalScreenIds.length, screenId)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}

function EaseSwitch({ task, form }: TaskFieldsProps): ReactNode {
  return (
    <Switch
      label="Ask “How easy was that?”"
      hint="After the task, testers rate it from 1 to 7 and can say why."
      value={task.asksEase}
      onChange={(asksEase) => form.chooseValue("asksEase", asksEase)}
    />
  );
}

function getTaskHint({ text }: TaskStep): string {
  const characterCount = [...text].length;
  return characterCount < COUNTER_THRESHOLD
    ? "Say what to achieve, not what to tap."
    : `${characterCount} of ${LIMITS.taskLength} characters`;
}

/** A short name tells tasks apart in the results, so a test's only step needs none. */
export function TaskFields({
  task,
  form,
  isOnlyStep,
}: TaskFieldsProps & { isOnlyStep: boolean }): ReactNode {
  return (
    <>
      <TextField
        {...form.focusProps}
        label="Task"
        placeholder="You want a weekend away in May. Find a place you like and book it."
        hint={getTaskHint(task)}
        autoFocus={!isOnlyStep && task.text === ""}
        lineCount={4}
        value={task.text}
        error={form.getError("text", "task")}
        onChangeText={(text) => form.typeValue("text", text)}
      />
      <RemoteChangeNotice text={form.remoteText} />
      <ScreenField
        label="Start screen"
        value={task.startScreenId}
        error={form.getError("startScreenId", "startScreenId")}
        onChange={(screenId) => form.chooseValue("startScreenId", screenId)}
      />
      <GoalFields task={task} form={form} />
      {!isOnlyStep && (
        <TextField
          {...form.focusProps}
          label="Short name"
          placeholder="Book a stay"
          hint="Optional. Names this task in the results. Testers don't see it."
          value={task.name}
          error={form.getError("name")}
          onChangeText={(name) => form.typeValue("name", name)}
        />
      )}
      <EaseSwitch task={task} form={form} />
    </>
  );
}
