import { isSecretVariable } from "@taptrail/core/api-docs/secrets/recognize";
import type { Variable } from "@taptrail/core/api-docs/variable-changes";
import type { DocumentedEntry } from "@taptrail/protocol/entities/endpoint";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/ui/controls/button";
import { Switch } from "@/ui/controls/switch";
import { TextField } from "@/ui/controls/text-field";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { CODE_FIELD_PROPS } from "./code-field-props";

export type FormEntry = DocumentedEntry & Variable;

export interface EntryRowProps {
  entry: FormEntry;
  /** A variable can be secret. A header or a param can be described. */
  kind: "variable" | "documented";
  /** Such as "Header 2". */
  label: string;
  focusedCell?: "key" | "value";
  keyError?: string;
  valueError?: string;
  descriptionError?: string;
  onChange(patch: Partial<FormEntry>): void;
  /** Without it the entry is fixed, as a path param is, and so is its name. */
  onRemove?(): void;
}

function EntryDetails({ entry, label, descriptionError, onChange }: EntryRowProps): ReactNode {
  return (
    <Column gap={4} style={styles.details}>
      <TextField
        label={`${label} description`}
        isLabelHidden
        placeholder="Description"
        lineCount={2}
        value={entry.description ?? ""}
        error={descriptionError}
        onChangeText={(text) => onChange({ description: text || undefined })}
      />
      <Switch
        label="Required"
        value={entry.isRequired ?? false}
        onChange={(isOn) => onChange({ isRequired: isOn || undefined })}
      />
      <Switch
        label="Deprecated"
        value={entry.isDeprecated ?? false}
        onChange={(isOn) => onChange({ isDeprecated: isOn || undefined })}
      />
    </Column>
  );
}

export function EntryRow(props: EntryRowProps): ReactNode {
  const { entry, kind, label, focusedCell, keyError, valueError, onChange, onRemove } = props;
  const isLandscape = useIsLandscapePhone();
  const isStacked = useIsCompact() && !isLandscape;
  const [isRevealed, setIsRevealed] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const name = entry.key || label.toLowerCase();
  const isSecret =
    kind === "variable" && (entry.isSecret ?? isSecretVariable(entry.key, entry.value));
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      tone="muted"
      label={`${isRevealed ? "Hide" : "Show"} ${name}`}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.reveal}
    />
  );
  return (
    <Column gap={6} style={isStacked && styles.stackedEntry}>
      <Row gap={6} style={onRemove ? styles.entry : styles.fixedEntry}>
        <View style={styles.cells(isStacked)}>
          <Column style={!isStacked && styles.cell(2)}>
            {onRemove ? (
              <TextField
                {...CODE_FIELD_PROPS}
                label={`${label} name`}
                isLabelHidden
                placeholder="Name"
                autoFocus={focusedCell === "key"}
                value={entry.key}
                error={keyError}
                onChangeText={(key) => onChange({ key })}
              />
            ) : (
              <Text size="label" font="mono" style={styles.fixedName}>
                {entry.key}
              </Text>
            )}
          </Column>
          <Column style={!isStacked && styles.cell(3)}>
            <TextField
              {...CODE_FIELD_PROPS}
              label={onRemove ? `${label} value` : label}
              isLabelHidden
              placeholder="Value"
              autoFocus={focusedCell === "value"}
              secureTextEntry={isSecret && !isRevealed}
              trailing={isSecret && revealButton}
              value={entry.value}
              error={valueError}
              onChangeText={(value) => onChange({ value })}
            />
          </Column>
        </View>
        <View style={styles.buttons(isStacked)}>
          {kind === "variable" ? (
            <IconButton
              role="switch"
              aria-checked={isSecret}
              icon={isSecret ? Lock : LockOpen}
              tone={isSecret ? "accent" : "muted"}
              label={`Keep ${name} secret`}
              onPress={() => onChange({ isSecret: !isSecret })}
            />
          ) : (
            <IconButton
              aria-expanded={isExpanded}
              icon={NotebookPen}
              tone={isExpanded ? "accent" : "muted"}
              label={`Describe ${name}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {onRemove && (
            <IconButton icon={X} tone="muted" label={`Remove ${name}`} onPress={onRemove} />
          )}
        </View>
      </Row>
      {(isExpanded || props.descriptionError !== undefined) && <EntryDetails {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: { alignItems: "flex-start" },
  fixedEntry: { alignItems: "flex-end" },
  fixedName: { marginVertical: "auto" },
  stackedEntry: { paddingBottom: 8 },
  cells: (isStacked: boolean) => ({
    flex: 1,
    flexDirection: isStacked ? "column" : "row",
    gap: isStacked ? 4 : 6,
  }),
  cell: (flex: number) => ({ flex, minWidth: 0 }),
  buttons: (isStacked: boolean) => ({
    flexDirection: isStacked ? "column-reverse" : "row",
    gap: isStacked ? 4 : 0,
  }),
  // Cancels the field's padding and border, so that the field keeps its height.
  reveal: { marginRight: -10, marginVertical: -1 },
  details: {
    marginBottom: 8,
    paddingLeft: 12,
    borderLeftWidth: 2,
    borderColor: theme.colors.divider,
  },
}));
