import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import {
  get,
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button, IconButton } from "@/ui/controls/button";
import { Field } from "@/ui/controls/field";
import { TextField } from "@/ui/controls/text-field";
import { useIsCompact } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { CODE_FIELD_PROPS } from "./code-field-props";

interface KeyValueFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, KeyValue[]>;
  /** What one entry is, such as "Header". */
  noun: string;
  hint?: string;
  /** The key of the entry whose value takes the focus on mount. */
  focusedKey?: string;
}

export function removeBlankEntries(entries: readonly KeyValue[]): KeyValue[] {
  return entries.filter(({ key, value }) => (key + value).trim() !== "");
}

/** An editable list of names and values, bound to a react-hook-form field. */
export function KeyValueField<Values extends FieldValues>({
  control,
  name,
  noun,
  hint,
  focusedKey,
}: KeyValueFieldProps<Values>): ReactNode {
  const { field, fieldState, formState } = useController({ control, name });
  const entries: KeyValue[] = field.value;
  const isCompact = useIsCompact();
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function updateEntry(index: number, patch: Partial<KeyValue>): void {
    field.onChange(
      entries.map((entry, otherIndex) => (otherIndex === index ? { ...entry, ...patch } : entry)),
    );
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
      {entries.map(({ key, value }, index) => (
        <Row key={index} gap={6} style={styles.entry}>
          <View style={styles.cells(isCompact)}>
            <Column style={!isCompact && styles.cell(2)}>
              <TextField
                {...CODE_FIELD_PROPS}
                label={`${noun} ${index + 1} name`}
                isLabelHidden
                placeholder="Name"
                autoFocus={index === addedIndex}
                value={key}
                error={get(formState.errors, `${name}.${index}.key.message`)}
                onChangeText={(text) => updateEntry(index, { key: text })}
              />
            </Column>
            <Column style={!isCompact && styles.cell(3)}>
              <TextField
                {...CODE_FIELD_PROPS}
                label={`${noun} ${index + 1} value`}
                isLabelHidden
                placeholder="Value"
                autoFocus={key === focusedKey}
                value={value}
                error={get(formState.errors, `${name}.${index}.value.message`)}
                onChangeText={(text) => updateEntry(index, { value: text })}
              />
            </Column>
          </View>
          <IconButton
            icon={X}
            tone="muted"
            label={`Remove ${key || noun.toLowerCase()}`}
            onPress={() =>
              field.onChange(entries.filter((_entry, otherIndex) => otherIndex !== index))
            }
          />
        </Row>
      ))}
      <Row>
        <Button icon={Plus} label={`Add ${noun.toLowerCase()}`} onPress={addEntry} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: "flex-start" },
  cells: (isCompact: boolean) => ({
    flex: 1,
    flexDirection: isCompact ? "column" : "row",
    gap: isCompact ? 4 : 6,
    paddingBottom: isCompact ? 8 : 0,
  }),
  cell: (flex: number) => ({ flex, minWidth: 0 }),
});
