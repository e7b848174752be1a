import type { ReactNode } from "react";
import { Text } from "../text";
import { DraftField } from "./draft-field";
import type { TextFieldProps } from "./text-field";

// A decimal comma is accepted, but "1,000" could be one or a thousand.
const NUMBER_PATTERN = /^-?(\d+|\d*(\.\d+|,\d{1,2}))$/;

/** Reads a typed number, with or without its `unit`. Returns NaN for any other text. */
export function parseNumberText(typedText: string, unit: string): number {
  const text = typedText.normalize("NFKC").replace(unit, "").trim();
  return NUMBER_PATTERN.test(text) ? Number(text.replace(",", ".")) : NaN;
}

interface NumberFieldProps extends Omit<TextFieldProps, "value"> {
  value: number;
  unit: string;
  /** Called on blur or Enter. Returns a message to refuse the value and keep the typed text. */
  onCommit(value: number): string | undefined;
}

export function NumberField({ value, unit, onCommit, ...props }: NumberFieldProps): ReactNode {
  function commitText(draftText: string): string | undefined {
    const number = parseNumberText(draftText, unit);
    return Number.isNaN(number) ? "Enter a plain number" : onCommit(number);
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
