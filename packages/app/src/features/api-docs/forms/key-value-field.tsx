import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import {
  get,
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { Button } from "@/ui/controls/button";
import { Field } from "@/ui/controls/field";
import { Row } from "@/ui/stack";
import { EntryRow, type EntryRowProps, type FormEntry } from "./entry-row";

interface KeyValueFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, KeyValue[]>;
  /** What one entry is, such as "Header". */
  noun: string;
  kind?: EntryRowProps["kind"];
  hint?: string;
  /** The key of the entry whose value takes the focus on mount. */
  focusedKey?: string;
}

export function removeBlankEntries(entries: readonly FormEntry[]): FormEntry[] {
  return entries.filter(
    ({ key, value, description = "" }) => (key + value + description).trim() !== "",
  );
}

/** An editable list of names and values, bound to a react-hook-form field. */
export function KeyValueField<Values extends FieldValues>({
  control,
  name,
  noun,
  kind = "documented",
  hint,
  focusedKey,
}: KeyValueFieldProps<Values>): ReactNode {
  const { field, fieldState, formState } = useController({ control, name });
  const entries: FormEntry[] = field.value;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function updateEntry(index: number, patch: Partial<FormEntry>): void {
    field.onChange(
      entries.map((entry, otherIndex) => (otherIndex === index ? { ...entry, ...patch } : entry)),
    );
  }

  function getFocusedCell(index: number, key: string): EntryRowProps["focusedCell"] {
    if (index === addedIndex) return "key";
    return key === focusedKey ? "value" : undefined;
  }

  function addEntry(): void {
    setAddedIndex(entries.length);
    field.onChange([...entries, { key: "", value: "" }]);
  }

  return (
    <Field
      label={`${noun}s`}
      hint={entries.length > 0 ? hint : undefined}
      error={fieldState.error?.message}
    >
      {entries.map((entry, index) => (
        <EntryRow
          key={index}
          entry={entry}
          kind={kind}
          label={`${noun} ${index + 1}`}
          focusedCell={getFocusedCell(index, entry.key)}
          keyError={get(formState.errors, `${name}.${index}.key.message`)}
          valueError={get(formState.errors, `${name}.${index}.value.message`)}
          descriptionError={get(formState.errors, `${name}.${index}.description.message`)}
          onChange={(patch) => updateEntry(index, patch)}
          onRemove={() => field.onChange(entries.filter((other) => other !== entry))}
        />
      ))}
      <Row>
        <Button icon={Plus} label={`Add ${noun.toLowerCase()}`} onPress={addEntry} />
      </Row>
    </Field>
  );
}
