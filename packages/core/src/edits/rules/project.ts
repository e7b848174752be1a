import type { Project } from "@taptrail/protocol/entities/project";
import { ApiError } from "@taptrail/protocol/errors";
import { findLiveRow } from "../../documents/document";
import { arrangeScreens } from "../../documents/project-view";
import { findDefaultStartScreen } from "../../screens/start-screen";
import type { EditBatch } from "../edit-batch";
import type { EntityRules } from "./entity-rules";

const COVER_IMAGE_COUNT = 3;
const MAX_DELETED_START_SCREEN_COUNT = 20;

export const projectRules: EntityRules<"project"> = {
  createRow(batch, baseRow, payload) {
    if (batch.scope.kind !== "project" || batch.scope.id !== baseRow.id) {
      throw new ApiError("invalid", "A project can't be created inside another document");
    }
    batch.insertRow("project", { ...baseRow, updatedAt: batch.timestamp, ...payload });
  },
  updateRow(batch, project, { restoredVersionId: _restoredVersionId, ...patch }) {
    batch.updateRow("project", project, patch);
  },
};

/** The first screen by order takes over from a deleted one. Only a first import passes over overlays. */
function findNewStartScreenId(
  batch: EditBatch,
  previousStartScreenId: string | null,
): string | null {
  const { screens } = arrangeScreens(batch.tables);
  return (previousStartScreenId ? screens[0] : findDefaultStartScreen(screens))?.id ?? null;
}

/** A deleted start screen is the start again once restored, unless a user has chosen another. */
function resolveStartScreen(
  batch: EditBatch,
  project: Project,
  previousStartScreenId: string | null,
): Pick<Project, "startScreenId" | "deletedStartScreenIds"> {
  const isLive = (id: string | null): boolean => findLiveRow(batch.tables.screen, id) !== undefined;
  const isChosen = batch.isExplicit(project.id, "startScreenId") && isLive(project.startScreenId);
  if (isChosen && isLive(previousStartScreenId))
    return { startScreenId: project.startScreenId, deletedStartScreenIds: [] };

  const candidateIds = [
    ...new Set([...project.deletedStartScreenIds, previousStartScreenId, project.startScreenId]),
  ].filter((id) => id !== null);
  const liveId = isChosen ? project.startScreenId : candidateIds.find(isLive);
  const earlierIds = liveId ? candidateIds.slice(0, candidateIds.indexOf(liveId)) : candidateIds;
  return {
    startScreenId: liveId ?? findNewStartScreenId(batch, previousStartScreenId),
    deletedStartScreenIds: earlierIds
      .filter((id) => !isLive(id))
      .slice(0, MAX_DELETED_START_SCREEN_COUNT),
  };
}

/** Recomputes the project's derived fields. `previousStartScreenId` is from before the batch. */
export function refreshProject(batch: EditBatch, previousStartScreenId: string | null): void {
  const project = batch.tables.project.get(batch.scope.id);
  if (!project) return;
  const { screens } = arrangeScreens(batch.tables);
  const start = resolveStartScreen(batch, project, previousStartScreenId);
  const startScreen = findLiveRow(batch.tables.screen, start.startScreenId);
  const coverScreens = startScreen
    ? [...new Set([startScreen, ...screens.slice(0, COVER_IMAGE_COUNT)])]
    : [];
  const coverImages = coverScreens
    .slice(0, COVER_IMAGE_COUNT)
    .map(({ imageKey, width, height, placeholder }) => ({ imageKey, width, height, placeholder }));
  const derivedValues = { updatedAt: batch.timestamp, screenCount: screens.length, coverImages };
  const writtenFields = start.startScreenId === project.startScreenId ? [] : ["startScreenId"];
  batch.putRow("project", { ...project, ...derivedValues, ...start }, writtenFields);
}
