import type { ProjectView } from "@taptrail/core/documents/project-view";
import type { Org } from "@taptrail/protocol/accounts";
import type { Scope } from "@taptrail/protocol/changes";
import type { Project } from "@taptrail/protocol/entities/project";
import { hasPermission, type Permission } from "@taptrail/protocol/roles";
import { createContext, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import type { ProjectStore } from "./project-store";
import { useRequiredContext } from "./required-context";

export const OrgContext = createContext<Org | null>(null);
export const ProjectContext = createContext<ProjectStore | null>(null);

/** The org of the current page, inside OrgScope or ProjectScope. */
export function useOrg(): Org {
  return useRequiredContext(OrgContext, "OrgScope");
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useOrg().role, permission);
}

/** The project of the current page, for event handlers. It causes no render. */
export function useProjectStore(): ProjectStore {
  return useRequiredContext(ProjectContext, "ProjectScope");
}

/**
 * Renders again only when the result of `select` changes identity. Wrap a selector that builds an
 * object or an array in `useShallow`.
 */
export function useProject<Selection>(select: (view: ProjectView) => Selection): Selection {
  const { subscribe, getView } = useProjectStore();
  return useSyncExternalStore(subscribe, () => select(getView()));
}

/** Renders again after every edit of the project. */
export function useProjectView(): ProjectView {
  return useProject((view) => view);
}

/** The project's row, without the fields that every edit changes. */
export type ProjectSettings = Omit<Project, "version" | "updatedAt" | "coverImages">;

function selectSettings({ project }: ProjectView): ProjectSettings {
  const { version: _version, updatedAt: _updatedAt, coverImages: _images, ...settings } = project;
  return settings;
}

export function useProjectSettings(): ProjectSettings {
  return useProject(useShallow(selectSettings));
}

export function useProjectScope(): Scope {
  return useProjectStore().scope;
}
