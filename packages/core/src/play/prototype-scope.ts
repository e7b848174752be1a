import type { ProjectView } from "../documents/project-view";
import { findDefaultStartScreen } from "../screens/start-screen";
import { createPrototype, type Prototype } from "./prototype";
import { resolveViewport } from "./viewport";

/** The part of a project that one audience may see. */
export interface PrototypeScope {
  /** Null, or a screen that is missing or out of scope, falls back to the project's start screen. */
  startScreenId: string | null;
  /** Null for every screen, those in no section included. */
  sectionIds: string[] | null;
}

export const WHOLE_PROJECT_SCOPE: PrototypeScope = { startScreenId: null, sectionIds: null };

/** `view` without the screens outside `scope`. Its hotspots and tables are not filtered. */
export function restrictView(view: ProjectView, scope: PrototypeScope): ProjectView {
  const screenGroups = view.screenGroups.filter(
    ({ section }) => scope.sectionIds?.some((id) => id === section?.id) ?? true,
  );
  const screens = screenGroups.flatMap((group) => group.screens);
  const screensById = new Map(screens.map((screen) => [screen.id, screen]));
  const startScreenId =
    [scope.startScreenId, view.project.startScreenId].find((id) => id && screensById.has(id)) ??
    findDefaultStartScreen(screens)?.id;
  return {
    ...view,
    project: { ...view.project, startScreenId: startScreenId ?? null },
    sections: screenGroups.flatMap((group) => group.section ?? []),
    screenGroups,
    screens,
    screensById,
  };
}

/** Omits the screens outside `scope`, and the hotspots and timers that lead to them. */
export function createScopedPrototype(view: ProjectView, scope: PrototypeScope): Prototype {
  // The viewport is guessed from the first screens, and must not depend on the scope.
  const viewport = resolveViewport(view.project.viewport, view.screens);
  return { ...createPrototype(restrictView(view, scope)), viewport };
}

/** `scope` without the sections and the start screen that `view` does not have. */
export function normalizeScope(view: ProjectView, scope: PrototypeScope): PrototypeScope {
  const { sections, screensById } = restrictView(view, scope);
  return {
    startScreenId: screensById.get(scope.startScreenId ?? "")?.id ?? null,
    sectionIds: scope.sectionIds && sections.map((section) => section.id),
  };
}

/** Counts what leads from a screen inside `scope` to one outside it. */
export function countLinksOutOfScope(
  view: ProjectView,
  scope: PrototypeScope,
): { hotspotCount: number; timerCount: number } {
  const { screens, screensById } = restrictView(view, scope);
  const isOutside = (id: string | null): boolean =>
    id !== null && view.screensById.has(id) && !screensById.has(id);
  const hotspots = screens.flatMap((screen) => view.hotspotsByScreenId.get(screen.id) ?? []);
  return {
    hotspotCount: hotspots.filter((hotspot) => isOutside(hotspot.targetId)).length,
    timerCount: screens.filter(({ timerMs, timerTargetId }) => timerMs && isOutside(timerTargetId))
      .length,
  };
}
