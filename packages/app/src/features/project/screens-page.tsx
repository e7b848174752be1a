import ImagePlus from "lucide-react-native/icons/image-plus";
import Undo from "lucide-react-native/icons/undo-2";
import { useMemo, useState, type ReactNode } from "react";
import { usePermission, useProject, useProjectScope } from "@/data/page-scope";
import { ScreenDropZone } from "@/features/add-screens/screen-drop-zone";
import { useAddScreens } from "@/features/add-screens/use-add-screens";
import { useHistoryCommands } from "@/features/commands/use-history-commands";
import { OpenCountProvider } from "@/features/comments/open-counts";
import { CheckButton } from "@/features/prototype-check/check-button";
import { SuggestionsCard } from "@/features/suggestions/suggestions-card";
import { ProjectPage } from "@/layout/project-page";
import { useIsNarrow } from "@/layout/use-is-narrow";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Menu } from "@/ui/overlays/menu";
import { GridCommands } from "./commands/grid-commands";
import { usePageCommands } from "./commands/use-page-commands";
import { EmptyProject } from "./empty-project";
import { createGridStore, GridStoreContext, useGridState, useGridStore } from "./grid-store";
import { CARD_SIZE_APPEARANCE, CardSizeButton, CardSizeSheet } from "./grid/card-size-menu";
import { ScreenGrid } from "./grid/screen-grid";
import { ReorderBar } from "./reorder/reorder-bar";
import { ReorderList } from "./reorder/reorder-list";
import { SelectionBar } from "./selection-bar";
import { GridOverlays } from "./sheets/grid-overlays";

function AddScreensButton(): ReactNode {
  const isCompact = useIsCompact();
  const isIconOnly = useIsNarrow() && !isCompact;
  const { listAddCommands } = useAddScreens();
  const appearance = { icon: ImagePlus, label: "Add screens", variant: "secondary" } as const;
  return (
    <Menu title="Add screens" commands={usePermission("content.write") ? listAddCommands() : []}>
      {(trigger) =>
        isIconOnly ? (
          <IconButton {...trigger} {...appearance} />
        ) : (
          <Button {...trigger} {...appearance} fill={isCompact} />
        )
      }
    </Menu>
  );
}

function ScreensFrame(): ReactNode {
  const isCompact = useIsCompact();
  const canEdit = usePermission("content.write");
  const screens = useProject((view) => view.screens);
  const sections = useProject((view) => view.sections);
  const hasScreens = screens.length > 0;
  const isEmpty = !hasScreens && sections.length === 0;
  const { undo, redo } = useHistoryCommands();
  // `Page` already offers Redo to the keyboard and the palette.
  const menuRedo = { ...redo, id: "redo-from-menu", shortcuts: undefined, isKeyboardOnly: true };
  const hasSizeButton = !useIsNarrow() && !isCompact;
  const [isChoosingSize, setIsChoosingSize] = useState(false);
  const sizeCommand = hasScreens &&
    !hasSizeButton && {
      ...CARD_SIZE_APPEARANCE,
      id: "card-size",
      run: () => setIsChoosingSize(true),
    };
  const { resetMode } = useGridStore();
  const mode = useGridState((state) => (canEdit && hasScreens ? state.mode : "browsing"));
  const docksByMode = {
    browsing: null,
    selecting: <SelectionBar />,
    reordering: <ReorderBar onDone={resetMode} />,
  };
  const screenList = mode === "reordering" ? <ReorderList /> : <ScreenGrid />;
  return (
    <ProjectPage
      tab="screens"
      commands={[!redo.isDisabled && menuRedo, ...usePageCommands(), sizeCommand]}
      dock={canEdit && !isEmpty && <AddScreensButton />}
      dockOverride={docksByMode[mode]}
      actions={
        <>
          {!undo.isDisabled && (
            <IconButton icon={Undo} label="Undo last change" onPress={undo.run} />
          )}
          {hasScreens && <CheckButton yieldsToSuggestions />}
          {hasScreens && hasSizeButton && <CardSizeButton />}
          {!isCompact && <AddScreensButton />}
        </>
      }
    >
      <ScreenDropZone>
        {mode !== "reordering" && <SuggestionsCard />}
        {isEmpty ? <EmptyProject /> : screenList}
      </ScreenDropZone>
      {isChoosingSize && <CardSizeSheet onClose={() => setIsChoosingSize(false)} />}
      {canEdit && <GridCommands />}
      {canEdit && <GridOverlays />}
    </ProjectPage>
  );
}

export function ScreensPage(): ReactNode {
  const projectId = useProjectScope().id;
  const store = useMemo(() => createGridStore(projectId), [projectId]);
  return (
    <GridStoreContext value={store}>
      <OpenCountProvider>
        <ScreensFrame />
      </OpenCountProvider>
    </GridStoreContext>
  );
}
