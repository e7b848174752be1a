import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Project } from "@taptrail/protocol/entities/project";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Section } from "@taptrail/protocol/entities/section";
import {
  findLiveRow,
  listLiveRows,
  sortByOrder,
  type ContentDocument,
  type Tables,
} from "./document";

export interface ScreenGroup {
  /** Null for the last group, which holds the screens that are in no section. */
  section: Section | null;
  screens: Screen[];
}

/** A project without its tombstones, sorted and indexed for reading. */
export interface ProjectView {
  project: Project;
  sections: Section[];
  screenGroups: ScreenGroup[];
  /** In project order: by section, then by `order`. */
  screens: Screen[];
  screensById: ReadonlyMap<string, Screen>;
  /** Has an entry for every screen in `screens`. */
  hotspotsByScreenId: ReadonlyMap<string, Hotspot[]>;
  /** The underlying rows, for tests, API docs and tombstones. */
  tables: Tables;
}

function groupScreens(sections: Section[], screens: Screen[]): ScreenGroup[] {
  const groups = new Map<string | null, ScreenGroup>(
    sections.map((section) => [section.id, { section, screens: [] }]),
  );
  const defaultGroup: ScreenGroup = { section: null, screens: [] };
  for (const screen of screens) (groups.get(screen.sectionId) ?? defaultGroup).screens.push(screen);
  return [...groups.values(), defaultGroup];
}

/** The live sections and screens in project order. */
export function arrangeScreens(
  tables: Tables,
): Pick<ProjectView, "sections" | "screenGroups" | "screens"> {
  const sections = sortByOrder(listLiveRows(tables.section));
  const screenGroups = groupScreens(sections, sortByOrder(listLiveRows(tables.screen)));
  return { sections, screenGroups, screens: screenGroups.flatMap((group) => group.screens) };
}

function createProjectView(project: Project, tables: Tables): ProjectView {
  const { sections, screenGroups, screens } = arrangeScreens(tables);
  const screensById = new Map(screens.map((screen) => [screen.id, screen]));
  const hotspotsByScreenId = new Map<string, Hotspot[]>(screens.map((screen) => [screen.id, []]));
  for (const hotspot of listLiveRows(tables.hotspot))
    hotspotsByScreenId.get(hotspot.screenId)?.push(hotspot);
  return { project, sections, screenGroups, screens, screensById, hotspotsByScreenId, tables };
}

const viewCache = new WeakMap<Tables, ProjectView>();

/** Returns null for a deleted or missing project. Memoized on the identity of `tables`. */
export function selectProjectView({ scope, tables }: ContentDocument): ProjectView | null {
  const project = findLiveRow(tables.project, scope.id);
  if (!project) return null;
  const view = viewCache.get(tables) ?? createProjectView(project, tables);
  viewCache.set(tables, view);
  return view;
}

/** True when `hotspot` has no target, or its target screen is not in `screensById`. */
export function isUnlinked(hotspot: Hotspot, screensById: ProjectView["screensById"]): boolean {
  if (hotspot.targetType === "back") return false;
  if (hotspot.targetType === "url") return hotspot.url === null;
  return hotspot.targetId === null || !screensById.has(hotspot.targetId);
}

/** The target screen's name, "Back", the URL or "Unlinked". */
export function getHotspotTargetName({ screensById }: ProjectView, hotspot: Hotspot): string {
  if (hotspot.targetType === "back") return "Back";
  return hotspot.url ?? screensById.get(hotspot.targetId ?? "")?.name ?? "Unlinked";
}
