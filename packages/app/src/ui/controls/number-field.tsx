import type { ReactNode } from "react";
import { Text } from "../text";
import { DraftField } from "./draft-field";
import type { TextFieldProps } from "./text-field";

// A decimal comma is accepted, but "1,000" could be one or a thousand.
const NUMBER_PATTERN = /^-?(\d+|\d*(\.\d+|,\d{1,2}))$/;

interface NumberFieldProps extends Omit<TextFieldProps, "value"> {
  value: number;
  unit: string;
  /** Called on blur or Enter. Returns a message to refuse the value and keep the typed text. */
  onCommit(value: number): string | undefined;
}

export function NumberField({ value, unit, onCommit, ...props }: NumberFieldProps): ReactNode {
  function commitText(draftText: string): string | undefined {
    const text = draftText.normalize("NFKC").replace(unit, "").trim();
    return NUMBER_PATTERN.test(text)
      ? onCommit(Number(text.replace(",", ".")))
      : "Enter a plain number";
  }

  return (
    <DraftField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      value={String(value)}
      onCommit={commitText}
      trailing={
        <Text tone="muted" numberOfLines={1} style={{ flexShrink: 0 }}>
          {unit}
        </Text>
      }
    />
  );
}
