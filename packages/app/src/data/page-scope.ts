import type { ProjectView } from "@taptrail/core/documents/project-view";
import type { Org } from "@taptrail/protocol/accounts";
import type { Scope } from "@taptrail/protocol/changes";
import { hasPermission, type Permission } from "@taptrail/protocol/roles";
import { createContext, useMemo } from "react";
import { useRequiredContext } from "./required-context";

export const OrgContext = createContext<Org | null>(null);
export const ProjectContext = createContext<ProjectView | null>(null);

/** The org of the current page, inside OrgScope or ProjectScope. */
export function useOrg(): Org {
  return useRequiredContext(OrgContext, "OrgScope");
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useOrg().role, permission);
}

/** The project of the current page, with pending edits applied. */
export function useProject(): ProjectView {
  return useRequiredContext(ProjectContext, "ProjectScope");
}

export function useProjectScope(): Scope {
  const { id } = useProject().project;
  return useMemo(() => ({ kind: "project", id }), [id]);
}
