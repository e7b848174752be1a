import { hasChoices } from "@taptrail/core/studies/steps";
import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import { QUESTION_FORMATS, type QuestionStep } from "@taptrail/protocol/test-steps";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { RemoteChangeNotice } from "@/features/drafts/remote-change-notice";
import { Button, IconButton } from "@/ui/controls/button";
import { Field } from "@/ui/controls/field";
import { Select } from "@/ui/controls/select";
import { TextField } from "@/ui/controls/text-field";
import { Row } from "@/ui/stack";
import { FORMAT_LABELS } from "./step-kinds";
import type { StepForm } from "./use-step-form";

const MIN_CHOICE_COUNT = 2;
const FORMAT_OPTIONS = QUESTION_FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] }));
const SCALE_ENDS = [
  { field: "minLabel", label: "1 means", placeholder: "Not at all" },
  { field: "maxLabel", label: `${STUDY_LIMITS.maxRating} means`, placeholder: "Completely" },
] as const;

interface QuestionFieldsProps {
  question: QuestionStep;
  form: StepForm;
}

function ChoiceFields({ question, form }: QuestionFieldsProps): ReactNode {
  const [addedIndex, setAddedIndex] = useState(-1);
  const rowCount = Math.max(question.choices.length, MIN_CHOICE_COUNT);
  const choices = Array.from({ length: rowCount }, (_, index) => question.choices[index] ?? "");
  const replaceChoice = (index: number, ...texts: string[]): string[] =>
    choices.flatMap((choice, otherIndex) => (otherIndex === index ? texts : choice));

  function addChoice(): void {
    setAddedIndex(choices.length);
    form.chooseValue("choices", [...choices, ""]);
  }

  return (
    <Field label="Choices" error={form.getError("choices", "choices")}>
      {choices.map((choice, index) => (
        <Row key={index} gap={4}>
          <TextField
            {...form.focusProps}
            fill
            label={`Choice ${index + 1}`}
            isLabelHidden
            placeholder={`Choice ${index + 1}`}
            autoFocus={index === addedIndex}
            value={choice}
            onChangeText={(text) => form.typeValue("choices", replaceChoice(index, text))}
          />
          {choices.length > MIN_CHOICE_COUNT && (
            <IconButton
              icon={X}
              tone="muted"
              label={`Remove choice ${index + 1}`}
              onPress={() => form.chooseValue("choices", replaceChoice(index))}
            />
          )}
        </Row>
      ))}
      {choices.length < STUDY_LIMITS.choiceCount && (
        <Row>
          <Button
            variant="ghost"
            tone="accent"
            icon={Plus}
            label="Add a choice"
            onPress={addChoice}
          />
        </Row>
      )}
    </Field>
  );
}

export function QuestionFields({ question, form }: QuestionFieldsProps): ReactNode {
  return (
    <>
      <TextField
        {...form.focusProps}
        label="Question"
        lineCount={2}
        autoFocus={question.text === ""}
        value={question.text}
        error={form.getError("text", "question")}
        onChangeText={(text) => form.typeValue("text", text)}
      />
      <RemoteChangeNotice text={form.remoteText} />
      <Field label="Answer">
        <Select
          label="Answer"
          options={FORMAT_OPTIONS}
          value={question.format}
          onChange={(format) => form.chooseValue("format", format)}
        />
      </Field>
      {hasChoices(question) && <ChoiceFields question={question} form={form} />}
      {question.format === "scale" && (
        <Row gap={12} style={{ alignItems: "flex-start" }}>
          {SCALE_ENDS.map(({ field, ...labels }) => (
            <TextField
              key={field}
              {...form.focusProps}
              {...labels}
              fill
              value={question[field]}
              error={form.getError(field)}
              onChangeText={(text) => form.typeValue(field, text)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
