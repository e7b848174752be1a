import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { ENTITIES, type EntityName, type Row } from "@taptrail/protocol/entities/registry";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenChangeCounts } from "@taptrail/protocol/versions";
import { dequal } from "dequal";
import type { ProjectView } from "../documents/project-view";
import { listFieldGroups } from "../edits/field-groups";

/** Editable fields that record how other values were derived. A user sees no difference in them. */
const PROVENANCE_FIELDS = new Set([
  "sourceName",
  "sourcePaths",
  "barOrigin",
  "origin",
  "isResized",
  "isAnalyzing",
  "dismissedSuggestions",
]);

/** One row in two states of a project. It exists in at least one of them. */
export interface RowComparison<R> {
  status: "added" | "removed" | "changed" | "unchanged";
  before: R | null;
  after: R | null;
  /** `after`, or `before` for a removed row. */
  row: R;
  /** The names of the editable field groups whose values differ. */
  changedFields: string[];
}

export type HotspotComparison = RowComparison<Hotspot>;

/** Its status is `changed` also when only its hotspots differ. */
export interface ScreenComparison extends RowComparison<Screen> {
  hotspots: HotspotComparison[];
}

/** The names of the editable field groups in which two states of a row differ. */
export function listChangedFields<E extends EntityName>(
  entity: E,
  before: Row<E>,
  after: Row<E>,
  ignoredFields?: ReadonlySet<string>,
): string[] {
  if (before === after) return [];
  const previousValues: Record<string, unknown> = before;
  const changedEntries = Object.entries(after).filter(
    ([field, value]) => !ignoredFields?.has(field) && !dequal(previousValues[field], value),
  );
  if (changedEntries.length === 0) return [];
  // The patch schema strips the fields that no edit can write.
  const patch = ENTITIES[entity].schemas.patch.parse(Object.fromEntries(changedEntries));
  return listFieldGroups(entity, Object.keys(patch)).map((group) => group.name);
}

function compareRows<E extends EntityName>(
  entity: E,
  beforeRows: readonly Row<E>[] = [],
  afterRows: readonly Row<E>[] = [],
): RowComparison<Row<E>>[] {
  const unmatchedRows = new Map(beforeRows.map((row) => [row.id, row]));
  const comparisons = afterRows.map((after): RowComparison<Row<E>> => {
    const before = unmatchedRows.get(after.id);
    unmatchedRows.delete(after.id);
    if (!before) return { status: "added", before: null, after, row: after, changedFields: [] };
    const changedFields = listChangedFields(entity, before, after, PROVENANCE_FIELDS);
    const status = changedFields.length > 0 ? "changed" : "unchanged";
    return { status, before, after, row: after, changedFields };
  });
  for (const before of unmatchedRows.values())
    comparisons.push({ status: "removed", before, after: null, row: before, changedFields: [] });
  return comparisons;
}

/** Every screen of either view: those of `after` in project order, and then the removed ones. */
export function compareProjects(before: ProjectView, after: ProjectView): ScreenComparison[] {
  return compareRows("screen", before.screens, after.screens).map((screen) => {
    const hotspots = compareRows(
      "hotspot",
      before.hotspotsByScreenId.get(screen.row.id),
      after.hotspotsByScreenId.get(screen.row.id),
    );
    const hasOnlyHotspotChanges =
      screen.status === "unchanged" && hotspots.some(({ status }) => status !== "unchanged");
    return { ...screen, status: hasOnlyHotspotChanges ? "changed" : screen.status, hotspots };
  });
}

export function countScreenChanges(screens: readonly ScreenComparison[]): ScreenChangeCounts {
  const countStatus = (status: ScreenComparison["status"]): number =>
    screens.filter((screen) => screen.status === status).length;
  return {
    addedCount: countStatus("added"),
    changedCount: countStatus("changed"),
    removedCount: countStatus("removed"),
  };
}
