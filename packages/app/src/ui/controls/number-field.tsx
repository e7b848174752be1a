import { useState, type ReactNode } from "react";
import { Text } from "../text";
import { TextField, type TextFieldProps } from "./text-field";

// A decimal comma is accepted, but "1,000" could be one or a thousand.
const NUMBER_PATTERN = /^-?(\d+|\d*(\.\d+|,\d{1,2}))$/;

interface NumberFieldProps extends Omit<TextFieldProps, "value"> {
  value: number;
  unit: string;
  /** Called on blur or Enter. Returns a message to refuse the value and keep the typed text. */
  onCommit(value: number): string | undefined;
}

/** While the user types, a change to `value` does not replace the text. */
export function NumberField({ value, unit, onCommit, ...props }: NumberFieldProps): ReactNode {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [error, setError] = useState<string | undefined>();

  function commitDraft(): void {
    if (draftText === null) return;
    const text = draftText.normalize("NFKC").replace(unit, "").trim();
    const message = NUMBER_PATTERN.test(text)
      ? onCommit(Number(text.replace(",", ".")))
      : "Enter a plain number";
    setError(message);
    if (!message) setDraftText(null);
  }

  return (
    <TextField
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      {...props}
      value={draftText ?? String(value)}
      error={error}
      onChangeText={setDraftText}
      onBlur={commitDraft}
      trailing={
        <Text tone="muted" numberOfLines={1} style={{ flexShrink: 0 }}>
          {unit}
        </Text>
      }
    />
  );
}
