import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { FormScrollView } from "@/platform/keyboard";
import { useDensity } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { Row } from "@/ui/stack";
import { LAYOUT } from "@/ui/theme/tokens";
import { CommandButton, CommandIconButton } from "../commands/command-button";
import { useGeometryCommands } from "../commands/use-geometry-commands";
import { useHotspotCommands } from "../commands/use-hotspot-commands";
import { useSelectionMenu } from "../commands/use-menu-commands";
import { useEditor } from "../state/editor-context";
import { InspectorTabBar, InspectorTabContent } from "./inspector-tabs";

function SelectionActions(): ReactNode {
  const { isTouch } = useDensity();
  const { share, remove } = useHotspotCommands();
  const { narrow, widen } = useGeometryCommands();
  const menuCommands = useSelectionMenu();
  return (
    <Row gap={4} style={styles.actions}>
      {isTouch ? (
        <CommandIconButton command={share} variant="secondary" />
      ) : (
        <CommandButton command={share} icon={undefined} fill style={styles.shareButton} />
      )}
      <CommandIconButton command={narrow} variant="secondary" />
      <CommandIconButton command={widen} variant="secondary" />
      <CommandIconButton command={remove} variant="secondary" />
      <MenuButton
        title="Hotspot"
        label="More actions"
        commands={menuCommands}
        variant="secondary"
      />
    </Row>
  );
}

/** The wide layout's right column. */
export function Inspector(): ReactNode {
  const { selection, canEdit, store } = useEditor();
  const { isTouch } = useDensity();
  const tab = useStore(store, (state) => state.tab);
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="complementary" aria-label="Inspector" style={styles.inspector(bottom)}>
      <View style={styles.header(isTouch)}>
        <InspectorTabBar />
      </View>
      <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: 16 }}>
        <InspectorTabContent />
      </FormScrollView>
      {canEdit && tab === "hotspot" && selection.length > 0 && <SelectionActions />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  inspector: (paddingBottom: number) => ({
    width: LAYOUT.inspectorWidth,
    paddingBottom,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  }),
  header: (isTouch: boolean) => ({
    height: isTouch ? 56 : 48,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  }),
  shareButton: { paddingHorizontal: 4 },
  actions: {
    justifyContent: "flex-end",
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  },
}));
