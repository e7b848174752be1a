import { compareProjects, type ScreenComparison } from "@taptrail/core/versions/compare";
import { getVersionTitle } from "@taptrail/core/versions/describe";
import type { Edit } from "@taptrail/protocol/edits";
import { useMemo, useState } from "react";
import { usePermission, useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useCommands } from "@/layout/command-registry";
import type { Command } from "@/ui/command";
import type { LoadedVersion } from "../version-queries";
import type { Comparison } from "./comparison";

interface ComparisonState {
  comparison: Comparison;
  /** The selected screen. Undefined when no screen differs. */
  screen: ScreenComparison | undefined;
  /** The first screen with a hotspot to check, once the selected one has none left. */
  nextFlaggedScreen: ScreenComparison | undefined;
  selectScreen(screenId: string): void;
}

function hasFlaggedHotspot({ hotspots }: ScreenComparison): boolean {
  return hotspots.some(({ after }) => after?.needsCheck);
}

/** Until the user selects or edits a screen, the first that needs attention is selected. */
export function useComparison(base: LoadedVersion, target: LoadedVersion | null): ComparisonState {
  const currentView = useProjectView();
  const canEdit = usePermission("content.write");
  const applyEdits = useApplyEdits();
  const [selectedId, selectScreen] = useState<string>();
  const targetView = target?.snapshot ?? currentView;
  const screens = useMemo(
    () => compareProjects(base.snapshot, targetView).filter(({ status }) => status !== "unchanged"),
    [base.snapshot, targetView],
  );
  const screen =
    screens.find(({ row }) => row.id === selectedId) ??
    screens.find(hasFlaggedHotspot) ??
    screens[0];

  function editHotspots(edits: Edit[], undoMessage?: string): void {
    selectScreen(screen?.row.id);
    applyEdits(edits, { undoMessage });
  }

  function createStepCommand(label: string, shortcut: string, offset: number): Command {
    const neighbour = screen && screens[screens.indexOf(screen) + offset];
    return {
      id: `compare-${shortcut}`,
      label,
      shortcuts: [shortcut],
      isDisabled: !neighbour,
      run: () => selectScreen(neighbour?.row.id),
    };
  }

  useCommands("Changed screens", [
    createStepCommand("Previous screen", "[", -1),
    createStepCommand("Next screen", "]", 1),
  ]);
  const comparison = {
    before: { title: getVersionTitle(base.version), view: base.snapshot },
    after: { title: target ? getVersionTitle(target.version) : "Now", view: targetView },
    isCurrent: target === null,
    screens,
    editHotspots: canEdit && target === null ? editHotspots : null,
  };
  const nextFlaggedScreen =
    screen && !hasFlaggedHotspot(screen) ? screens.find(hasFlaggedHotspot) : undefined;
  return { comparison, screen, nextFlaggedScreen, selectScreen };
}
