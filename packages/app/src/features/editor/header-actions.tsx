import { getZoom, isFitted } from "@taptrail/core/editor/camera";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useHistoryCommands } from "@/features/commands/use-history-commands";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Menu, MenuButton } from "@/ui/overlays/menu";
import { Row } from "@/ui/stack";
import { CommandButton, CommandIconButton } from "./commands/command-button";
import { useScreenMenu } from "./commands/use-menu-commands";
import { useNavigationCommands } from "./commands/use-navigation-commands";
import { useViewCommands } from "./commands/use-view-commands";
import type { EditorView } from "./state/camera";
import { useEditor } from "./state/editor-context";

/** Below this window width, the filmstrip and the inspector leave room for three icon buttons only. */
const FULL_HEADER_MIN_WIDTH = 1080;

function formatZoom(view: EditorView): string {
  if (isFitted(view.frame, view.layout)) return "Fit";
  return `${Math.round(getZoom(view.frame, view.layout) * 100)}%`;
}

function ZoomMenu(): ReactNode {
  const zoomLabel = useStore(useEditor().camera.store, ({ view }) => formatZoom(view));
  const { zoomCommands } = useViewCommands();
  return (
    <Menu title="Zoom" commands={zoomCommands}>
      {(trigger) => (
        <Button
          {...trigger}
          variant="ghost"
          tone="muted"
          label={zoomLabel}
          aria-label={`Zoom: ${zoomLabel}`}
          trailingIcon={ChevronDown}
        />
      )}
    </Menu>
  );
}

export function HeaderActions(): ReactNode {
  const { screen, canEdit, store } = useEditor();
  const { undo, redo } = useHistoryCommands();
  const { play } = useNavigationCommands();
  const { zoomCommands } = useViewCommands();
  const screenCommands = useScreenMenu();
  const isCompact = useIsCompact();
  const hasFullHeader = useWindowDimensions().width >= FULL_HEADER_MIN_WIDTH;

  if (isCompact) {
    return (
      <>
        {canEdit && <CommandIconButton command={undo} />}
        <IconButton
          icon={SlidersHorizontal}
          label={canEdit ? "Screen settings" : "Screen details"}
          onPress={() => store.openInspector("screen")}
        />
        <CommandIconButton command={play} />
      </>
    );
  }
  return (
    <>
      <Row gap={hasFullHeader ? 4 : 0}>
        {canEdit && <CommandIconButton command={undo} />}
        {canEdit && hasFullHeader && <CommandIconButton command={redo} />}
        {hasFullHeader && <ZoomMenu />}
        <MenuButton
          title={screen.name}
          label="Screen actions"
          commands={
            hasFullHeader ? screenCommands : [canEdit && redo, ...zoomCommands, ...screenCommands]
          }
        />
      </Row>
      {hasFullHeader ? (
        <CommandButton command={play} variant="primary" />
      ) : (
        <CommandIconButton command={play} variant="primary" />
      )}
    </>
  );
}
