import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { z } from "zod";
import { parseInput } from "@taptrail/protocol/parse-input";
import { FormField } from "../controls/form-field";
import type { TextFieldProps } from "../controls/text-field";
import { getErrorMessage } from "../error-message";
import { Text } from "../text";
import { openDialog } from "./dialog-host";
import { Sheet, SheetActions } from "./sheet";

interface TextPrompt {
  title: string;
  /** Shown above the field. */
  message?: string;
  label: string;
  submitLabel: string;
  isDestructive?: boolean;
  initialValue?: string;
  placeholder?: string;
  inputProps?: Pick<
    TextFieldProps,
    "lineCount" | "inputMode" | "autoCapitalize" | "autoCorrect" | "selectTextOnFocus"
  >;
  schema: z.ZodType<string, string>;
  /** An error that this throws is shown beside the field, and the sheet stays open. */
  onSubmit(value: string): unknown;
}

function PromptForm({ prompt, onClose }: { prompt: TextPrompt; onClose(): void }): ReactNode {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: prompt.initialValue ?? "" },
  });
  const submitForm = handleSubmit(async ({ text }) => {
    try {
      await prompt.onSubmit(parseInput(prompt.schema, text));
      onClose();
    } catch (error) {
      setError("text", { message: getErrorMessage(error) });
    }
  });
  return (
    <>
      {prompt.message ? <Text tone="muted">{prompt.message}</Text> : null}
      <FormField
        control={control}
        name="text"
        label={prompt.label}
        placeholder={prompt.placeholder}
        autoFocus
        selectTextOnFocus
        {...prompt.inputProps}
        enterKeyHint="done"
        blurOnSubmit
        onSubmitEditing={() => submitForm()}
      />
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onClose },
          {
            label: prompt.submitLabel,
            variant: prompt.isDestructive ? "destructive" : "primary",
            isPending: formState.isSubmitting,
            onPress: submitForm,
          },
        ]}
      />
    </>
  );
}

/** Asks for a short text, such as a name. Enter submits it. */
export function promptText(prompt: TextPrompt): void {
  void openDialog<void>((close) => (
    <Sheet title={prompt.title} onClose={close}>
      <PromptForm prompt={prompt} onClose={close} />
    </Sheet>
  ));
}
