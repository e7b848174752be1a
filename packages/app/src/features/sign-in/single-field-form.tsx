import { parseInput } from "@taptrail/protocol/parse-input";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import type { z } from "zod";
import { Button } from "@/ui/controls/button";
import { TextField, type TextFieldProps } from "@/ui/controls/text-field";
import { getErrorMessage } from "@/ui/error-message";
import { Column } from "@/ui/stack";

export const EMAIL_INPUT_PROPS = {
  placeholder: "name@company.com",
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

interface SingleFieldFormProps extends TextFieldProps {
  schema: z.ZodType<string, string>;
  submitLabel: string;
  /** Submits as soon as the text is valid. */
  isAutoSubmit?: boolean;
  /** An error that this throws is shown beside the field. */
  onSubmit(value: string): Promise<unknown>;
}

export function SingleFieldForm({
  schema,
  submitLabel,
  isAutoSubmit,
  onSubmit,
  defaultValue = "",
  ...fieldProps
}: SingleFieldFormProps): ReactNode {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: defaultValue },
  });
  const { field, fieldState } = useController({ control, name: "text" });

  function submitForm(): void {
    if (formState.isSubmitting) return;
    void handleSubmit(async ({ text }) => {
      try {
        await onSubmit(parseInput(schema, text));
      } catch (error) {
        setError("text", { message: getErrorMessage(error) });
      }
    })();
  }

  function changeText(text: string): void {
    field.onChange(text);
    if (isAutoSubmit && schema.safeParse(text).success) submitForm();
  }

  return (
    <Column gap={12}>
      <TextField
        {...fieldProps}
        value={field.value}
        error={fieldState.error?.message}
        enterKeyHint="go"
        onChangeText={changeText}
        onSubmitEditing={submitForm}
      />
      <Button
        variant="primary"
        label={submitLabel}
        isPending={formState.isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}
