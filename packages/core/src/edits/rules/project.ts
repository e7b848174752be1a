import { ApiError } from "@taptrail/protocol/errors";
import { findLiveRow } from "../../documents/document";
import { arrangeScreens } from "../../documents/project-view";
import type { EditBatch } from "../edit-batch";
import type { EntityRules } from "./entity-rules";

const COVER_IMAGE_COUNT = 3;

export const projectRules: EntityRules<"project"> = {
  createRow(batch, baseRow, payload) {
    if (batch.scope.kind !== "project" || batch.scope.id !== baseRow.id) {
      throw new ApiError("invalid", "A project can't be created inside another document");
    }
    batch.insertRow("project", { ...baseRow, updatedAt: batch.timestamp, ...payload });
  },
  updateRow(batch, project, patch) {
    batch.updateRow("project", project, patch);
  },
};

/** Recomputes the project's derived fields, and replaces a start screen that no longer exists. */
export function refreshProject(batch: EditBatch): void {
  const project = batch.tables.project.get(batch.scope.id);
  if (!project) return;
  const { screens } = arrangeScreens(batch.tables);
  const startScreen = findLiveRow(batch.tables.screen, project.startScreenId) ?? screens[0];
  const startScreenId = startScreen?.id ?? null;
  const coverScreens = startScreen
    ? [...new Set([startScreen, ...screens.slice(0, COVER_IMAGE_COUNT)])]
    : [];
  const coverImages = coverScreens
    .slice(0, COVER_IMAGE_COUNT)
    .map(({ imageKey, width, height, placeholder }) => ({ imageKey, width, height, placeholder }));
  const derivedValues = { updatedAt: batch.timestamp, screenCount: screens.length, coverImages };
  const writtenFields = startScreenId === project.startScreenId ? [] : ["startScreenId"];
  batch.putRow("project", { ...project, ...derivedValues, startScreenId }, writtenFields);
}
