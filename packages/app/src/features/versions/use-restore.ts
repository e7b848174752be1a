import { formatCount } from "@taptrail/core/text/format";
import { compareProjects, countScreenChanges } from "@taptrail/core/versions/compare";
import { getVersionLabel } from "@taptrail/core/versions/describe";
import { planRestore } from "@taptrail/core/versions/plan-restore";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useProjectStore } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { confirmAction } from "@/ui/overlays/confirm";
import { showToast } from "@/ui/overlays/toast";
import type { LoadedVersion } from "./version-queries";

interface RestoreActions {
  restoreScreen(loaded: LoadedVersion, screen: Screen): void;
  /** Asks for confirmation first. */
  restoreVersion(loaded: LoadedVersion): Promise<void>;
}

export function useRestore(): RestoreActions {
  const { getView } = useProjectStore();
  const applyEdits = useApplyEdits();

  function applyRestore(loaded: LoadedVersion, name: string, screenIds?: string[]): void {
    const { version, snapshot } = loaded;
    const edits = planRestore(getView(), { versionId: version.id, snapshot, screenIds });
    if (edits.length === 0) showToast("There is nothing to restore");
    else applyEdits(edits, { undoMessage: `Restored “${name}”` });
  }

  return {
    restoreScreen: (loaded, screen) => applyRestore(loaded, screen.name, [screen.id]),
    async restoreVersion(loaded) {
      const label = getVersionLabel(loaded.version, Date.now());
      const { addedCount } = countScreenChanges(compareProjects(loaded.snapshot, getView()));
      const deletion =
        addedCount > 0 ? `, and ${formatCount(addedCount, "newer screen")} will be deleted` : "";
      const isConfirmed = await confirmAction({
        title: `Restore “${label}”?`,
        message: `Screens, sections and hotspots will go back to how they were${deletion}. What you have now is saved in History first. API docs and tests stay as they are.`,
        confirmLabel: "Restore",
      });
      if (isConfirmed) applyRestore(loaded, label);
    },
  };
}
