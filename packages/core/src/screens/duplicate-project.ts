import type { Edit } from "@taptrail/protocol/edits";
import { buildPinCopyEdits } from "../api-docs/copy-pins";
import { listLiveRows } from "../documents/document";
import type { ProjectView } from "../documents/project-view";
import { buildCopyEdit, generateCopyIds } from "./copy-rows";

/** Creates the project `copy.id` with the prototype and API docs of `view`, and none of its tests. */
export function buildProjectCopyEdits(
  view: ProjectView,
  copy: { id: string; name: string },
  generateId: () => string,
): Edit[] {
  const { project, sections, screens, tables } = view;
  const hotspots = [...view.hotspotsByScreenId.values()].flat();
  const endpoints = listLiveRows(tables.endpoint);
  const environments = listLiveRows(tables.environment);
  const rows = [...sections, ...screens, ...hotspots, ...endpoints, ...environments];
  const copyIds = generateCopyIds(
    [...rows.map((row) => row.id), ...hotspots.map((hotspot) => hotspot.sharedId)],
    generateId,
  );
  const mapId = (id: string | null): string | null => copyIds.get(id) ?? null;
  const projectId = copy.id;

  const screenCopies = screens.map((screen) => ({
    ...screen,
    projectId,
    sectionId: mapId(screen.sectionId),
    timerTargetId: mapId(screen.timerTargetId),
  }));
  const hotspotCopies = hotspots.map((hotspot) => ({
    ...hotspot,
    screenId: mapId(hotspot.screenId),
    targetId: mapId(hotspot.targetId),
    sharedId: mapId(hotspot.sharedId),
  }));
  const { orgId, folderId, viewport } = project;
  const startScreenId = mapId(project.startScreenId);
  return [
    {
      op: "create",
      entity: "project",
      id: projectId,
      payload: { orgId, folderId, viewport, startScreenId, name: copy.name },
    },
    ...sections.map((row) => buildCopyEdit("section", { ...row, projectId }, copyIds)),
    ...screenCopies.map((row) => buildCopyEdit("screen", row, copyIds)),
    ...hotspotCopies.map((row) => buildCopyEdit("hotspot", row, copyIds)),
    ...endpoints.map((row) => buildCopyEdit("endpoint", { ...row, projectId }, copyIds)),
    ...buildPinCopyEdits(view, { screens, hotspots }, copyIds, generateId),
    ...environments.map((row) => buildCopyEdit("environment", { ...row, projectId }, copyIds)),
  ];
}
