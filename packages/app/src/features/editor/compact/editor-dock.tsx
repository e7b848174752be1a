import { isFitted } from "@taptrail/core/editor/camera";
import Hand from "lucide-react-native/icons/hand";
import Maximize from "lucide-react-native/icons/maximize";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useProject } from "@/data/page-scope";
import { useHistoryCommands } from "@/features/commands/use-history-commands";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsLandscapePhone } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { Row } from "@/ui/stack";
import { LAYOUT } from "@/ui/theme/tokens";
import { CommandIconButton } from "../commands/command-button";
import { useScreenMenu } from "../commands/use-menu-commands";
import { useNavigationCommands } from "../commands/use-navigation-commands";
import { useEditor } from "../state/editor-context";

export function EditorDock(): ReactNode {
  const screens = useProject((view) => view.screens);
  const { screen, canEdit, store, camera } = useEditor();
  const { previous, next } = useNavigationCommands();
  const { redo } = useHistoryCommands();
  const isLandscape = useIsLandscapePhone();
  const menuCommands = useScreenMenu();
  const isPanning = useStore(store, (state) => state.tool === "pan");
  const isZoomed = useStore(camera.store, ({ view }) => !isFitted(view.frame, view.layout));
  return (
    <Row fill={!isLandscape} gap={0} style={isLandscape ? styles.landscapeDock : styles.dock}>
      <Row fill gap={0}>
        <CommandIconButton command={previous} />
        <Button
          variant="ghost"
          label={`${screens.indexOf(screen) + 1} of ${screens.length}`}
          accessibilityHint="Opens another screen"
          onPress={() => store.setDialog("go-to-screen")}
        />
        <CommandIconButton command={next} />
      </Row>
      {isZoomed && <IconButton icon={Maximize} label="Zoom to fit" onPress={camera.zoomToFit} />}
      {canEdit && (
        <IconButton
          icon={Hand}
          role="switch"
          label="Scroll with one finger"
          aria-checked={isPanning}
          isActive={isPanning}
          onPress={() => store.setState({ tool: isPanning ? "draw" : "pan" })}
        />
      )}
      <MenuButton
        title={screen.name}
        label="Screen actions"
        commands={[!redo.isDisabled && redo, ...menuCommands]}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  dock: { marginHorizontal: -10, marginVertical: -6 },
  // As wide as the sheet, which then covers the dock and leaves the header's actions in reach.
  landscapeDock: {
    width: LAYOUT.landscapePanelWidth - 10,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  },
}));
