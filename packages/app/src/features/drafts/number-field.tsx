import { ApiError } from "@taptrail/protocol/errors";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import { TextField, type TextFieldProps } from "@/ui/controls/text-field";
import { Text } from "@/ui/text";
import { useFieldDraft, type FieldSource } from "./draft-field";

// A decimal comma is accepted, but "1,000" could be one or a thousand.
const NUMBER_PATTERN = /^-?(\d+|\d*(\.\d+|,\d{1,2}))$/;

/** Reads a typed number, with or without its `unit`. Returns NaN for any other text. */
export function parseNumberText(typedText: string, unit: string): number {
  const text = typedText.normalize("NFKC").replace(unit, "").trim();
  return NUMBER_PATTERN.test(text) ? Number(text.replace(",", ".")) : NaN;
}

function convertToTextSource(source: FieldSource<number>, unit: string): FieldSource<string> {
  return {
    key: source.key,
    selectValue: (tables) => source.selectValue(tables)?.toString(),
    buildEdits(text) {
      const number = parseNumberText(text, unit);
      if (Number.isNaN(number)) throw new ApiError("invalid", "Enter a plain number");
      return source.buildEdits(number);
    },
  };
}

interface NumberFieldProps extends TextFieldProps {
  source: FieldSource<number>;
  unit: string;
  /** Shown in place of the value, such as while a slider is dragged. */
  previewValue?: number | null;
}

function KeyedNumberField({ source, unit, previewValue, ...props }: NumberFieldProps): ReactNode {
  const { draft, fieldProps } = useFieldDraft(convertToTextSource(source, unit), props);
  const isSuperseded = useStore(
    draft.state,
    ({ remoteValues, errors, isDirty }) =>
      remoteValues.text !== undefined && (!isDirty || errors.text !== undefined),
  );
  // Sliders and drags write the same value. Theirs replaces text that is not about to be saved.
  useEffect(() => {
    if (isSuperseded) draft.discardFields();
  }, [draft, isSuperseded]);

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      {...fieldProps}
      value={previewValue?.toString() ?? fieldProps.value}
      trailing={
        <Text tone="muted" numberOfLines={1} style={{ flexShrink: 0 }}>
          {unit}
        </Text>
      }
    />
  );
}

export function NumberField(props: NumberFieldProps): ReactNode {
  return <KeyedNumberField key={props.source.key} {...props} />;
}
