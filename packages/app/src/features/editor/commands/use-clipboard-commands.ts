import { placeCopies, type CopiedHotspots } from "@taptrail/core/editor/clipboard";
import { buildDeleteEdits } from "@taptrail/core/editor/hotspot-edits";
import { formatCount } from "@taptrail/core/text/format";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Copy from "lucide-react-native/icons/copy";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Scissors from "lucide-react-native/icons/scissors";
import { createStore, useStore } from "zustand";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";
import { useIsCompact } from "@/ui/density";
import { showToast } from "@/ui/overlays/toast";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";

/** By org id. It outlives the page, so hotspots can be pasted into another project. */
const clipboardStore = createStore<Record<string, CopiedHotspots>>(() => ({}));

export function useClipboardCommands(): Record<"copy" | "cut" | "paste" | "duplicate", Command> {
  const view = useProjectView();
  const { orgId } = view.project;
  const { screen, selection, store } = useEditor();
  const { createCopies } = useEditorEdits();
  const applyEdits = useApplyEdits();
  const isCompact = useIsCompact();
  const copied = useStore(clipboardStore, (clipboards) => clipboards[orgId]);
  const selected: CopiedHotspots = { screen, hotspots: selection };
  const isDisabled = selection.length === 0;

  function copySelection(): void {
    clipboardStore.setState({ [orgId]: selected });
    showToast(`Copied ${formatCount(selection.length, "hotspot")}`);
    // The sheet covers the controls that lead to another screen.
    if (isCompact) store.selectHotspots([]);
  }

  function cutSelection(): void {
    clipboardStore.setState({ [orgId]: selected });
    applyEdits(buildDeleteEdits(selection));
  }

  return {
    copy: {
      id: "copy-hotspots",
      label: "Copy",
      icon: Copy,
      shortcuts: ["mod+c"],
      isDisabled,
      run: copySelection,
    },
    cut: {
      id: "cut-hotspots",
      label: "Cut",
      icon: Scissors,
      shortcuts: ["mod+x"],
      isDisabled,
      run: cutSelection,
    },
    paste: {
      id: "paste-hotspots",
      label: copied ? `Paste ${formatCount(copied.hotspots.length, "hotspot")}` : "Paste",
      icon: ClipboardPaste,
      shortcuts: ["mod+v"],
      isDisabled: !copied,
      run: () => copied && createCopies(placeCopies(view, copied, screen)),
    },
    duplicate: {
      id: "duplicate-hotspots",
      label: "Duplicate",
      icon: CopyPlus,
      shortcuts: ["mod+d"],
      isDisabled,
      run: () => createCopies(placeCopies(view, selected, screen)),
    },
  };
}
