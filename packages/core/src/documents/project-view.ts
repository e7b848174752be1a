import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Project } from "@taptrail/protocol/entities/project";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Section } from "@taptrail/protocol/entities/section";
import {
  findLiveRow,
  listLiveRows,
  sortByOrder,
  type ContentDocument,
  type Table,
  type Tables,
} from "./document";
import { getLayers, LayeredMap } from "./layered-map";
import { createRowIndexer, memoizeByIdentity } from "./row-index";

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

type Arrangement = Pick<ProjectView, "sections" | "screenGroups" | "screens" | "screensById">;

const getScreenArranger = memoizeByIdentity((sectionTable: Table<"section">) => {
  const sections = sortByOrder(listLiveRows(sectionTable));
  return memoizeByIdentity((screenTable: Table<"screen">): Arrangement => {
    const screenGroups = groupScreens(sections, sortByOrder(listLiveRows(screenTable)));
    const screens = screenGroups.flatMap((group) => group.screens);
    const screensById = new Map(screens.map((screen) => [screen.id, screen]));
    return { sections, screenGroups, screens, screensById };
  });
});

/** The live sections and screens in project order. Memoized, so neither table may change later. */
export function arrangeScreens(tables: Tables): Arrangement {
  return getScreenArranger(tables.section)(tables.screen);
}

type HotspotIndex = ProjectView["hotspotsByScreenId"];

const indexByScreenId = createRowIndexer((hotspot: Hotspot) => hotspot.screenId);

const getIndexAligner = memoizeByIdentity((screens: Screen[]) =>
  memoizeByIdentity(
    (index: HotspotIndex) => new Map(screens.map(({ id }) => [id, index.get(id) ?? []])),
  ),
);

/** One entry per live screen, in project order. A hotspot edit reuses the aligned base layer. */
function indexHotspots(
  table: Table<"hotspot">,
  { screens, screensById }: Arrangement,
): HotspotIndex {
  const { base, overlay } = getLayers(indexByScreenId(table));
  const liveEntries = [...overlay].filter(([screenId]) => screensById.has(screenId));
  return new LayeredMap(getIndexAligner(screens)(base), liveEntries);
}

function createProjectView(project: Project, tables: Tables): ProjectView {
  const arrangement = arrangeScreens(tables);
  const hotspotsByScreenId = indexHotspots(tables.hotspot, arrangement);
  return { ...arrangement, project, hotspotsByScreenId, tables };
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

/** True when `hotspot` needs a target and has none, or its target screen is not in `screensById`. */
export function isUnlinked(hotspot: Hotspot, screensById: ProjectView["screensById"]): boolean {
  if (hotspot.targetType === "back") return false;
  if (hotspot.targetType === "url") return hotspot.url === null;
  if (hotspot.targetId === null) return hotspot.targetType !== "input";
  return !screensById.has(hotspot.targetId);
}

/** The target screen's name, "Back", the URL, "Text field" or "Unlinked". */
export function getHotspotTargetName({ screensById }: ProjectView, hotspot: Hotspot): string {
  if (hotspot.targetType === "back") return "Back";
  if (hotspot.targetType === "input" && hotspot.targetId === null) return "Text field";
  return hotspot.url ?? screensById.get(hotspot.targetId ?? "")?.name ?? "Unlinked";
}
