import { randomUUID } from "node:crypto";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import {
  buildCreate,
  buildHotspot,
  buildScreen,
  commitToDocument,
  createProjectDocument,
} from "./edits";

/** A target screen's name, or hotspot fields with the names `to` and `shared` in place of ids. */
type OutlineLink = string | { to?: string; shared?: string; [field: string]: unknown };

/** Screens by name, in order. The first is the start screen. */
export type Outline = Record<
  string,
  { section?: string; links?: OutlineLink[]; timer?: string; [field: string]: unknown }
>;

export function buildOutlineEdits(projectId: string, outline: Outline, image = {}) {
  const ids: Record<string, string> = {};
  const getId = (name?: string) => (name ? (ids[name] ??= randomUUID()) : null);
  const sectionNames = new Set(Object.values(outline).flatMap(({ section }) => section ?? []));
  const edits = [...sectionNames].map((name) =>
    buildCreate("section", { projectId, name }, getId(name)),
  );

  for (const [name, { section, links = [], timer, ...fields }] of Object.entries(outline)) {
    const timerFields = timer && { timerMs: 1500, timerTargetId: getId(timer) };
    const screenFields = { name, sectionId: getId(section), ...image, ...timerFields, ...fields };
    edits.push({ ...buildScreen(projectId, screenFields), id: getId(name) });
    links.forEach((link, index) => {
      const { to, shared, ...hotspotFields } = typeof link === "string" ? { to: link } : link;
      const position = { y: 0.1 + (0.8 * index) / links.length, h: 0.05 };
      edits.push(
        buildHotspot(getId(name), {
          ...position,
          targetId: getId(to),
          sharedId: getId(shared),
          ...hotspotFields,
        }),
      );
    });
  }
  return { edits, ids };
}

function wrapDocument(document, ids: Record<string, string>) {
  const view = selectProjectView(document)!;
  return {
    view,
    ids,
    getScreens: (...names: string[]) => view.screens.filter(({ name }) => names.includes(name)),
    getName: (screenId: string | null) => view.screensById.get(screenId!)?.name ?? null,
    /** The screens' names by section, with those in no section last. */
    listGroups: () => view.screenGroups.map(({ screens }) => screens.map(({ name }) => name)),
    applyEdits: (edits) => wrapDocument(commitToDocument(document, edits), ids),
  };
}

/** An immutable project with no database; `applyEdits` returns the next one. */
export function createOutlineProject(outline: Outline) {
  const document = createProjectDocument();
  const { edits, ids } = buildOutlineEdits(document.scope.id, outline);
  return wrapDocument(commitToDocument(document, edits), ids);
}

/**
 * "Screen 0" and so on, in sections of 50. Each screen links to two new screens and back to its
 * parent, and five of every eight have a shared bar of five tabs.
 */
export function generateOutline(screenCount: number): Outline {
  const getName = (index: number) => `Screen ${index}`;
  const tabs = [0, 1, 2, 3, 4].map((index) => ({
    to: getName(index),
    shared: `Tab ${index}`,
    x: index * 0.2,
    y: 0.93,
    w: 0.19,
  }));
  const entries = Array.from({ length: screenCount }, (_, index) => {
    const targetIndexes = [2 * index + 1, 2 * index + 2, Math.floor((index - 1) / 2)];
    const links = targetIndexes
      .filter((targetIndex) => targetIndex >= 0 && targetIndex < screenCount)
      .map(getName);
    const section = `Section ${Math.floor(index / 50)}`;
    return [getName(index), { section, links: index % 8 < 5 ? [...links, ...tabs] : links }];
  });
  return Object.fromEntries(entries);
}
