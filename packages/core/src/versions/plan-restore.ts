import { editSchema, type Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import {
  getReferencedId,
  listReferences,
  type Patch,
  type Row,
} from "@taptrail/protocol/entities/registry";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Section } from "@taptrail/protocol/entities/section";
import { ApiError } from "@taptrail/protocol/errors";
import { sortByOrder } from "../documents/document";
import type { ProjectView } from "../documents/project-view";
import type { OrderedEntity } from "../edits/ordering";
import { listChangedFields } from "./compare";

type RestoredEntity = OrderedEntity | "hotspot";

/** The field groups in which the rows of one shared hotspot may differ. */
const PER_SCREEN_FIELDS = new Set(["rect", "needsCheck", "origin"]);

export interface RestoreRequest {
  versionId: string;
  snapshot: ProjectView;
  /** Omitted to restore the whole version. */
  screenIds?: readonly string[];
}

interface RestoredRows {
  sections: Section[];
  screens: Screen[];
  hotspots: Hotspot[];
}

interface RestoreContext {
  current: ProjectView;
  restoredIds: ReadonlySet<string>;
}

/** A reference to a row that was purged, and is not being restored, would be refused. */
function clearMissingReferences<E extends RestoredEntity>(
  { current, restoredIds }: RestoreContext,
  entity: E,
  row: Row<E>,
): Row<E> {
  const missingReferences = listReferences(entity).filter((reference) => {
    const id = getReferencedId(row, reference.field);
    return id !== null && !restoredIds.has(id) && !current.tables[reference.entity].has(id);
  });
  return { ...row, ...Object.fromEntries(missingReferences.map(({ field }) => [field, null])) };
}

/** `isImageReplaced` assigns even equal values, so that no rule derives others from the new image. */
function planRow<E extends RestoredEntity>(
  context: RestoreContext,
  entity: E,
  savedRow: Row<E>,
  isImageReplaced = false,
): Edit[] {
  const { id } = savedRow;
  const payload = clearMissingReferences(context, entity, savedRow);
  const currentRow: Row<E> | undefined = context.current.tables[entity].get(id);
  if (!currentRow) return [editSchema.parse({ op: "create", entity, id, payload })];

  const edits: Edit[] = [];
  if (currentRow.deletedAt !== null) edits.push(editSchema.parse({ op: "restore", entity, id }));
  if (isImageReplaced || listChangedFields(entity, currentRow, payload).length > 0)
    edits.push(editSchema.parse({ op: "update", entity, id, payload, propagate: false }));
  return edits;
}

function planDeletes(entity: RestoredEntity, currentRows: Row[], savedRows: Row[]): Edit[] {
  const savedIds = new Set(savedRows.map((row) => row.id));
  return currentRows
    .filter(({ id }) => !savedIds.has(id))
    .map(({ id }) => ({ op: "delete", entity, id }));
}

function listHotspots(view: ProjectView, screens: Screen[]): Hotspot[] {
  return screens.flatMap((screen) => view.hotspotsByScreenId.get(screen.id) ?? []);
}

function planRows(current: ProjectView, { sections, screens, hotspots }: RestoredRows): Edit[] {
  const restoredIds = new Set([...sections, ...screens, ...hotspots].map((row) => row.id));
  const context = { current, restoredIds };
  const replacedScreenIds = new Set(
    screens
      .filter(({ id, imageKey }) => current.tables.screen.get(id)?.imageKey !== imageKey)
      .map((screen) => screen.id),
  );
  // Read from the table, since the view omits the hotspots of a deleted screen.
  const currentHotspots = [...current.tables.hotspot.values()].filter(
    (hotspot) => hotspot.deletedAt === null && restoredIds.has(hotspot.screenId),
  );
  return [
    ...planDeletes("hotspot", currentHotspots, hotspots),
    ...sections.flatMap((section) => planRow(context, "section", section)),
    ...screens.flatMap((screen) => planRow(context, "screen", screen)),
    ...hotspots.flatMap((hotspot) =>
      planRow(context, "hotspot", hotspot, replacedScreenIds.has(hotspot.screenId)),
    ),
  ];
}

/** Moves each row that would otherwise not follow its saved predecessor. */
function planMoves(
  current: ProjectView,
  entity: OrderedEntity,
  rows: Row<OrderedEntity>[],
): Edit[] {
  const moves: Edit[] = [];
  let afterId: string | null = null;
  let lastUnmovedOrder = -Infinity;
  for (const { id } of sortByOrder(rows)) {
    const order = current.tables[entity].get(id)?.order;
    if (order !== undefined && order > lastUnmovedOrder) lastUnmovedOrder = order;
    else moves.push({ op: "update", entity, id, payload: { afterId } });
    afterId = id;
  }
  return moves;
}

function planWholeVersion(current: ProjectView, snapshot: ProjectView): Edit[] {
  const { sections, screens } = snapshot;
  return [
    ...planRows(current, { sections, screens, hotspots: listHotspots(snapshot, screens) }),
    ...planMoves(current, "section", sections),
    ...planMoves(current, "screen", screens),
    ...planDeletes("screen", current.screens, screens),
    ...planDeletes("section", current.sections, sections),
  ];
}

/** A restored row leaves its shared hotspot when the rows on `otherScreens` now act differently. */
function detachDivergedHotspots(
  current: ProjectView,
  otherScreens: Screen[],
  hotspots: Hotspot[],
): Hotspot[] {
  const siblings = new Map(listHotspots(current, otherScreens).map((row) => [row.sharedId, row]));
  return hotspots.map((hotspot) => {
    const sibling = hotspot.sharedId === null ? undefined : siblings.get(hotspot.sharedId);
    const changedFields = sibling ? listChangedFields("hotspot", sibling, hotspot) : [];
    const hasDiverged = changedFields.some((field) => !PER_SCREEN_FIELDS.has(field));
    return hasDiverged ? { ...hotspot, sharedId: null } : hotspot;
  });
}

/** A screen that still exists stays in its current section and position. */
function planScreens(current: ProjectView, snapshot: ProjectView, ids: Set<string>): Edit[] {
  const screens = [...ids].map((id) => {
    const screen = snapshot.screensById.get(id);
    if (!screen)
      throw new ApiError("invalid", "That screen isn't in this version", { field: "screenIds" });
    return { ...screen, sectionId: (current.screensById.get(id) ?? screen).sectionId };
  });
  const otherScreens = current.screens.filter((screen) => !ids.has(screen.id));
  const hotspots = detachDivergedHotspots(current, otherScreens, listHotspots(snapshot, screens));
  return planRows(current, { sections: [], screens, hotspots });
}

/** The current start screen stays, unless the restore deletes it. */
function planProjectPatch({ project }: ProjectView, snapshot: ProjectView): Patch<"project"> {
  const { viewport, startScreenId } = snapshot.project;
  const deletesStartScreen =
    project.startScreenId !== null && !snapshot.screensById.has(project.startScreenId);
  return {
    ...(viewport !== project.viewport && { viewport }),
    ...(deletesStartScreen && { startScreenId }),
  };
}

/** The edits that bring `current` back to a version, with the same row ids. Empty when it is there. */
export function planRestore(
  current: ProjectView,
  { versionId, snapshot, screenIds }: RestoreRequest,
): Edit[] {
  const rowEdits = screenIds
    ? planScreens(current, snapshot, new Set(screenIds))
    : planWholeVersion(current, snapshot);
  const projectPatch = screenIds ? {} : planProjectPatch(current, snapshot);
  if (rowEdits.length === 0 && Object.keys(projectPatch).length === 0) return [];
  const payload = { ...projectPatch, restoredVersionId: versionId };
  return [...rowEdits, { op: "update", entity: "project", id: current.project.id, payload }];
}

export function isVersionRestore(edits: readonly Edit[]): boolean {
  return edits.some(
    (edit) =>
      edit.entity === "project" &&
      edit.op === "update" &&
      edit.payload.restoredVersionId !== undefined,
  );
}
