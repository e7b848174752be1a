import { ApiError } from "@taptrail/protocol/errors";
import { findLiveRow } from "../../documents/document";
import { arrangeScreens } from "../../documents/project-view";
import type { Draft } from "../draft";
import type { EntityRules } from "./entity-rules";

const COVER_IMAGE_COUNT = 3;

export const projectRules: EntityRules<"project"> = {
  createRow(draft, baseRow, payload) {
    if (draft.scope.kind !== "project" || draft.scope.id !== baseRow.id) {
      throw new ApiError("invalid", "A project can't be created inside another document");
    }
    draft.insertRow("project", { ...baseRow, updatedAt: draft.timestamp, ...payload });
  },
  updateRow(draft, project, patch) {
    draft.updateRow("project", project, patch);
  },
};

/** Recomputes the project's derived fields, and replaces a start screen that no longer exists. */
export function refreshProject(draft: Draft): void {
  const project = draft.tables.project.get(draft.scope.id);
  if (!project) return;
  const { screens } = arrangeScreens(draft.tables);
  const startScreen = findLiveRow(draft.tables.screen, project.startScreenId) ?? screens[0];
  const startScreenId = startScreen?.id ?? null;
  const coverScreens = startScreen
    ? [...new Set([startScreen, ...screens.slice(0, COVER_IMAGE_COUNT)])]
    : [];
  const coverImages = coverScreens
    .slice(0, COVER_IMAGE_COUNT)
    .map(({ imageKey, width, height, placeholder }) => ({ imageKey, width, height, placeholder }));
  const derivedValues = { updatedAt: draft.timestamp, screenCount: screens.length, coverImages };
  const writtenFields = startScreenId === project.startScreenId ? [] : ["startScreenId"];
  draft.putRow("project", { ...project, ...derivedValues, startScreenId }, writtenFields);
}
