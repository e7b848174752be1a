import X from "lucide-react-native/icons/x";
import { useId, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type TextInputKeyPressEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import type { Command } from "@/ui/command";
import { IconButton } from "@/ui/controls/button";
import { SearchField } from "@/ui/controls/search-field";
import { useIsCompact } from "@/ui/density";
import { Backdrop } from "@/ui/overlays/backdrop";
import { Layer } from "@/ui/overlays/layer";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { LISTBOX_PROPS } from "./listbox";
import { PaletteOption } from "./palette-option";
import { usePaletteGroups, type PaletteSources } from "./use-palette-groups";

const INDEX_OFFSETS_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface CommandPaletteProps {
  sources: PaletteSources;
  onClose(): void;
}

function PalettePanel({ sources, onClose }: CommandPaletteProps): ReactNode {
  const listId = useId();
  const [query, setQuery] = useState("");
  const [activeIndex, setActiveIndex] = useState(0);
  const groups = usePaletteGroups(sources, query);
  const commands = groups.flatMap((group) => group.commands);
  const activeCommand = commands[activeIndex];
  const getOptionId = (command: Command): string => `${listId}-${commands.indexOf(command)}`;

  function changeQuery(text: string): void {
    setQuery(text);
    setActiveIndex(0);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const offset = INDEX_OFFSETS_BY_KEY[event.nativeEvent.key];
    if (!offset || commands.length === 0) return;
    event.preventDefault();
    setActiveIndex((activeIndex + offset + commands.length) % commands.length);
  }

  function runCommand(command: Command): void {
    onClose();
    command.run();
  }

  return (
    <View style={styles.panel}>
      <Row gap={4} style={styles.header}>
        <SearchField
          label="Search projects, screens and actions"
          placeholder="Projects, screens and actions"
          role="combobox"
          aria-expanded={commands.length > 0}
          aria-controls={listId}
          aria-activedescendant={activeCommand && getOptionId(activeCommand)}
          autoFocus
          fill
          value={query}
          blurOnSubmit={false}
          onChangeText={changeQuery}
          onKeyPress={handleKeyPress}
          onSubmitEditing={() => activeCommand && runCommand(activeCommand)}
        />
        <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
      </Row>
      {commands.length === 0 ? (
        <Text role="status" tone="muted" isCentered style={styles.noMatches}>
          Nothing matches. Try fewer words.
        </Text>
      ) : (
        <ScrollView
          id={listId}
          {...LISTBOX_PROPS}
          aria-label="Results"
          keyboardShouldPersistTaps="handled"
        >
          {groups.map((group) => (
            <View key={group.title} role="group" aria-label={group.title} style={styles.group}>
              <Text aria-hidden size="small" tone="muted" font="medium" style={styles.groupTitle}>
                {group.title}
              </Text>
              {group.commands.map((command, index) => (
                <PaletteOption
                  key={index}
                  id={getOptionId(command)}
                  command={command}
                  isActive={command === activeCommand}
                  onPress={() => runCommand(command)}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

/** Anchored to the top, so that the field stays still and clear of the keyboard as results change. */
export function CommandPalette(props: CommandPaletteProps): ReactNode {
  const topMargin = useSafeAreaInsets().top + (useIsCompact() ? 8 : 96);
  return (
    <Layer label="Search" onClose={props.onClose}>
      <Backdrop isDimmed onPress={props.onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={styles.stage(topMargin)}
      >
        <PalettePanel {...props} />
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: (paddingTop: number) => ({
    flex: 1,
    alignItems: "center",
    paddingHorizontal: 8,
    paddingTop,
  }),
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 600,
    maxHeight: 560,
    marginBottom: 16,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
    boxShadow: theme.overlayShadow,
  },
  header: { padding: 12, paddingRight: 8, borderBottomWidth: 1, borderColor: theme.colors.divider },
  noMatches: { padding: 32 },
  group: { paddingHorizontal: 8, paddingBottom: 8 },
  groupTitle: { paddingHorizontal: 8, paddingTop: 8, paddingBottom: 4 },
}));
