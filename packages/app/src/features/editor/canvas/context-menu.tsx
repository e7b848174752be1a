import type { ReactNode } from "react";
import { useStore } from "zustand";
import { MenuOverlay } from "@/ui/overlays/menu";
import { useGeometryCommands } from "../commands/use-geometry-commands";
import { useHotspotCommands } from "../commands/use-hotspot-commands";
import { useScreenMenu, useSelectionMenu } from "../commands/use-menu-commands";
import { useEditor } from "../state/editor-context";

/** The menu of a right click: the selection's commands, or without one the screen's. */
export function ContextMenu(): ReactNode {
  const { screen, selection, store } = useEditor();
  const anchor = useStore(store, (state) => state.contextMenuAnchor);
  const { share, remove } = useHotspotCommands();
  const { narrow, widen } = useGeometryCommands();
  const selectionCommands = [narrow, widen, share, ...useSelectionMenu(), remove];
  const screenCommands = useScreenMenu();
  if (!anchor) return null;
  return (
    <MenuOverlay
      title={selection.length > 0 ? "Hotspot" : screen.name}
      commands={selection.length > 0 ? selectionCommands : screenCommands}
      anchor={anchor}
      onClose={() => store.setState({ contextMenuAnchor: null })}
    />
  );
}
