import { getCommonValue } from "@taptrail/core/editor/descriptions";
import type { ComponentProps, ReactNode } from "react";
import { useStore } from "zustand";
import { ScreenPickerSheet } from "@/features/screen-picker/screen-picker-sheet";
import { Sheet } from "@/ui/overlays/sheet";
import { openScreen } from "./navigation/open-screen";
import { ApplyBarsForm } from "./sharing/apply-bars-form";
import { ShareHotspotsForm } from "./sharing/share-hotspots-form";
import { useEditor } from "./state/editor-context";
import { useRankedTargets } from "./suggestions/use-ranked-targets";
import { useLinkSelection } from "./state/use-link-selection";

const DIALOG_WIDTH = 600;

function TargetPickerSheet(props: ComponentProps<typeof ScreenPickerSheet>): ReactNode {
  return <ScreenPickerSheet {...props} screens={useRankedTargets()} />;
}

export function EditorDialogs(): ReactNode {
  const { screen, selection, elements, store } = useEditor();
  const linkSelection = useLinkSelection();
  const dialog = useStore(store, (state) => state.dialog);
  const closeDialog = (): void => store.setDialog(null);

  switch (dialog) {
    case null:
      return null;
    case "share-hotspots":
      return (
        selection.length > 0 && (
          <Sheet title="Use on other screens" width={DIALOG_WIDTH} onClose={closeDialog}>
            <ShareHotspotsForm
              screen={screen}
              selection={selection}
              elements={elements}
              onCancel={closeDialog}
              onShared={() => store.selectHotspots([])}
            />
          </Sheet>
        )
      );
    case "apply-bars":
      return (
        <Sheet title="Apply to other screens" width={DIALOG_WIDTH} onClose={closeDialog}>
          <ApplyBarsForm screen={screen} onClose={closeDialog} />
        </Sheet>
      );
    case "link-screen":
      return (
        <TargetPickerSheet
          title="Link to a screen"
          selectedId={getCommonValue(selection, "targetId")}
          onPick={(targetId) => linkSelection(targetId)}
          onClose={closeDialog}
        />
      );
    case "go-to-screen":
      return (
        <ScreenPickerSheet
          title="Open a screen"
          selectedId={screen.id}
          onPick={openScreen}
          onClose={closeDialog}
        />
      );
  }
}
