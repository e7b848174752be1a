import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { CommandGroup } from "@/layout/command-registry";
import { HAS_APPLE_KEYS } from "@/platform/shortcut-keys";
import { LabeledGroup } from "@/ui/card";
import type { Command } from "@/ui/command";
import { Sheet } from "@/ui/overlays/sheet";
import { listAlternativeKeyLabels } from "@/ui/shortcut";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

function ShortcutRow({ command: { label, shortcuts = [] } }: { command: Command }): ReactNode {
  return (
    <Row gap={4}>
      <Column fill>
        <Text>{label}</Text>
      </Column>
      {listAlternativeKeyLabels(shortcuts, HAS_APPLE_KEYS).map((keyLabels, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text size="caption" tone="muted">
              or
            </Text>
          )}
          {keyLabels.map((keyLabel) => (
            <View key={keyLabel} style={styles.keyCap}>
              <Text size="caption" isCentered>
                {keyLabel}
              </Text>
            </View>
          ))}
        </Fragment>
      ))}
    </Row>
  );
}

export function ShortcutSheet({
  groups,
  onClose,
}: {
  groups: CommandGroup[];
  onClose(): void;
}): ReactNode {
  const shortcutGroups = groups
    .map(({ title, commands }) => ({
      title,
      commands: commands.filter((command) => command.shortcuts),
    }))
    .filter(({ commands }) => commands.length > 0);
  return (
    <Sheet title="Keyboard shortcuts" width={520} onClose={onClose}>
      {/* Focusable, so that the keyboard can scroll a list that holds no control. */}
      <Column gap={24} role="group" aria-label="Shortcuts on this page" tabIndex={0}>
        {shortcutGroups.map(({ title, commands }) => (
          <LabeledGroup key={title} title={title}>
            {commands.map((command) => (
              <ShortcutRow key={command.id} command={command} />
            ))}
          </LabeledGroup>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  keyCap: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.field,
  },
}));
