import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { buildPinCopyEdits } from "../api-docs/copy-pins";
import type { ProjectView } from "../documents/project-view";
import { pickRect } from "../geometry/rect-math";
import { buildCopyEdit, createCopyName, generateCopyIds } from "./copy-rows";

/** Screens and their hotspots, as they were when they were copied. */
export interface CopiedScreens {
  projectId: string;
  orgId: string;
  screens: Screen[];
  hotspots: Hotspot[];
}

export interface PasteTarget {
  sectionId: string | null;
  /** Without it, the copies are appended to the section. */
  afterId?: string;
}

export function copyScreens(view: ProjectView, screens: Screen[]): CopiedScreens {
  const hotspots = screens.flatMap((screen) => view.hotspotsByScreenId.get(screen.id) ?? []);
  return { projectId: view.project.id, orgId: view.project.orgId, screens, hotspots };
}

/** The rectangle of a shared `hotspot`, which may have been moved on its image since it was copied. */
function getCurrentRect(
  { tables }: ProjectView,
  copiedImageKeys: ReadonlyMap<string, string>,
  hotspot: Hotspot,
): Rect {
  const row = tables.hotspot.get(hotspot.id);
  const hasSameImage =
    tables.screen.get(hotspot.screenId)?.imageKey === copiedImageKeys.get(hotspot.screenId);
  return pickRect(hasSameImage && row?.sharedId === hotspot.sharedId ? row : hotspot);
}

/**
 * Creates `copied` in the project `view`. Links among the copied screens point at the copies;
 * links to other screens are kept if `view` has those screens, and are unlinked otherwise.
 */
export function buildPasteEdits(
  view: ProjectView,
  copied: CopiedScreens,
  target: PasteTarget,
  generateId: () => string,
): Edit[] {
  const isSameProject = copied.projectId === view.project.id;
  const sharedIds = isSameProject ? [] : copied.hotspots.map((hotspot) => hotspot.sharedId);
  const rowIds = [...copied.screens, ...copied.hotspots].map((row) => row.id);
  const copyIds = generateCopyIds([...rowIds, ...sharedIds], generateId);
  const keepTarget = (id: string | null): string | null =>
    id !== null && view.tables.screen.has(id) ? id : null;
  const mapTarget = (id: string | null): string | null => copyIds.get(id) ?? keepTarget(id);

  const usedNames = new Set(view.screens.map((screen) => screen.name));
  const usedSourceNames = new Set(view.screens.map((screen) => screen.sourceName));
  const screenEdits: Edit[] = [];
  for (const screen of copied.screens) {
    const copy = {
      ...screen,
      projectId: view.project.id,
      sectionId: target.sectionId,
      name: createCopyName(screen.name, usedNames),
      // A later export of the file must match one screen only.
      ...(usedSourceNames.has(screen.sourceName) && { sourceName: null, sourcePaths: [] }),
      timerTargetId: mapTarget(screen.timerTargetId),
      ...(target.afterId && { afterId: screenEdits.at(-1)?.id ?? target.afterId }),
    };
    usedNames.add(copy.name);
    screenEdits.push(buildCopyEdit("screen", copy, copyIds));
  }

  const copiedImageKeys = new Map(copied.screens.map(({ id, imageKey }) => [id, imageKey]));
  const hotspotEdits = copied.hotspots.map((hotspot) => {
    // A copy that joins an existing shared hotspot must keep the target of its other rows.
    const link =
      isSameProject && hotspot.sharedId !== null
        ? {
            ...getCurrentRect(view, copiedImageKeys, hotspot),
            targetId: keepTarget(hotspot.targetId),
          }
        : {
            targetId: mapTarget(hotspot.targetId),
            sharedId: copyIds.get(hotspot.sharedId) ?? null,
          };
    const copy = { ...hotspot, ...link, screenId: copyIds.get(hotspot.screenId) };
    return buildCopyEdit("hotspot", copy, copyIds);
  });
  return [...screenEdits, ...hotspotEdits, ...buildPinCopyEdits(view, copied, copyIds, generateId)];
}

/** The position after the last of `screens`, or the end of the project if there are none. */
export function getPasteTarget(screens: readonly Screen[]): PasteTarget {
  const lastScreen = screens.at(-1);
  return { sectionId: lastScreen?.sectionId ?? null, afterId: lastScreen?.id };
}
