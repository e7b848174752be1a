import type { Project } from "@taptrail/protocol/entities/project";
import type { Test } from "@taptrail/protocol/entities/test";
import type { Org } from "@taptrail/protocol/accounts";
import { paths } from "@/data/paths";
import { PROJECT_TABS, type ProjectTabName } from "./project-tabs";

export interface ParentLink {
  label: string;
  href: string;
}

type NamedProject = Pick<Project, "id" | "name">;

export function getOrgLink({ id, name }: Org): ParentLink {
  return { label: name, href: paths.projects(id) };
}

export function getProjectLink({ id, name }: NamedProject): ParentLink {
  return { label: name, href: paths.project(id) };
}

export function getTestLink({ id, projectId, title }: Test): ParentLink {
  return { label: title, href: paths.test(projectId, id) };
}

/** The parents of a page that the tab `tabName` opens: the project, then the tab. */
export function listTabLinks(project: NamedProject, tabName: ProjectTabName): ParentLink[] {
  const { label, getHref } = PROJECT_TABS[tabName];
  return [getProjectLink(project), { label, href: getHref(project.id) }];
}
