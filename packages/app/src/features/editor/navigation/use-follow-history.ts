import { findEditedScreenId } from "@taptrail/core/editor/edited-screen";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useClient } from "@/data/account";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { openScreen } from "./open-screen";

/** Opens the screen whose hotspots an undo or redo has changed, so that none happens unseen. */
export function useFollowHistory(screenId: string): void {
  const { history } = useClient();
  const project = useProjectSettings();
  const screensById = useProject((view) => view.screensById);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    return history.state.subscribe((stacks, previousStacks) => {
      for (const name of ["undo", "redo"] as const) {
        const step = stacks[project.id]?.[name].at(-1);
        if (!step || previousStacks[project.id]?.[name].includes(step)) continue;
        const editedId = findEditedScreenId(step);
        if (editedId && editedId !== screenId && screensById.has(editedId)) openScreen(editedId);
      }
    });
  }, [history, project.id, screensById, screenId, isFocused]);
}
