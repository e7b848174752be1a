import type { ProjectView } from "../documents/project-view";
import { createPrototype, type Prototype } from "./prototype";
import { resolveViewport } from "./viewport";

/** The part of a project that one audience may see. */
export interface PrototypeScope {
  /** Null, or a screen that is missing or out of scope, falls back to the project's start screen. */
  startScreenId: string | null;
  /** Null for every screen, those in no section included. */
  sectionIds: readonly string[] | null;
}

export const WHOLE_PROJECT_SCOPE: PrototypeScope = { startScreenId: null, sectionIds: null };

function restrictView(view: ProjectView, scope: PrototypeScope): ProjectView {
  const screenGroups = view.screenGroups.filter(
    ({ section }) => scope.sectionIds?.some((id) => id === section?.id) ?? true,
  );
  const screens = screenGroups.flatMap((group) => group.screens);
  const screensById = new Map(screens.map((screen) => [screen.id, screen]));
  const startScreenId = [scope.startScreenId, view.project.startScreenId, screens[0]?.id].find(
    (id) => id && screensById.has(id),
  );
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
