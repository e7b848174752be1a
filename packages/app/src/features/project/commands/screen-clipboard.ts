import type { ProjectView } from "@taptrail/core/documents/project-view";
import { describeScreens } from "@taptrail/core/screens/delete";
import {
  buildPasteEdits,
  copyScreens,
  type CopiedScreens,
  type PasteTarget,
} from "@taptrail/core/screens/duplicate";
import { formatCount } from "@taptrail/core/text/format";
import type { Screen } from "@taptrail/protocol/entities/screen";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { createStore, useStore } from "zustand";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { copyText } from "@/platform/copy-text";
import { generateId } from "@/platform/generate-id";
import type { Command } from "@/ui/command";
import { showToast } from "@/ui/overlays/toast";

const clipboardStore = createStore<{ copied: CopiedScreens | null }>(() => ({ copied: null }));

export function copyToClipboard(view: ProjectView, screens: Screen[]): void {
  clipboardStore.setState({ copied: copyScreens(view, screens) });
  // Replaces any image on the system clipboard, which the next paste would otherwise import.
  void copyText(screens.map((screen) => screen.name).join("\n"));
  showToast(`Copied ${describeScreens(screens)}`);
}

/** Disabled unless the clipboard holds screens of this org, since images belong to one org. */
export function usePasteCommand(target: PasteTarget): Command {
  const view = useProjectView();
  const applyEdits = useApplyEdits();
  const copied = useStore(clipboardStore, (state) =>
    state.copied?.orgId === view.project.orgId ? state.copied : null,
  );
  return {
    id: "paste-screens",
    label: `Paste ${copied ? formatCount(copied.screens.length, "screen") : "screens"}`,
    icon: ClipboardPaste,
    shortcuts: ["mod+v"],
    isDisabled: !copied,
    run: () =>
      copied &&
      applyEdits(buildPasteEdits(view, copied, target, generateId), {
        undoMessage: `Pasted ${describeScreens(copied.screens)}`,
      }),
  };
}
