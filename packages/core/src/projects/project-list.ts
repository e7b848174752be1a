import type { Folder } from "@taptrail/protocol/entities/folder";
import type { Project } from "@taptrail/protocol/entities/project";
import { listLiveRows, type Tables } from "../documents/document";
import { listFolderAncestry, resolveFolderId } from "../documents/folder-tree";
import { isRestorable } from "../edits/apply-edits";
import { createTextMatcher } from "../text/search";

export type OrgTables = Tables<"folder" | "project">;

export interface FolderContents {
  folders: Folder[];
  projects: Project[];
}

export interface DeletedItem {
  entity: "folder" | "project";
  row: Folder | Project;
  deletedAt: string;
}

const NAME_COLLATOR = new Intl.Collator("en", { numeric: true });

/** Live projects, the last edited first. */
export function listRecentProjects(tables: OrgTables): Project[] {
  return listLiveRows(tables.project).sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

function listFolders(tables: OrgTables, isIncluded: (folder: Folder) => boolean): Folder[] {
  return listLiveRows(tables.folder)
    .filter(isIncluded)
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** What is directly inside `folderId`; null is the top level. */
export function listFolderContents(tables: OrgTables, folderId: string | null): FolderContents {
  const isInside = (parentId: string | null): boolean =>
    resolveFolderId(tables.folder, parentId) === folderId;
  return {
    folders: listFolders(tables, (folder) => isInside(folder.parentId)),
    projects: listRecentProjects(tables).filter((project) => isInside(project.folderId)),
  };
}

/** The folders and projects, at any depth, whose names match `query`. */
export function searchOrgContents(tables: OrgTables, query: string): FolderContents {
  const isMatch = createTextMatcher(query);
  return {
    folders: listFolders(tables, (folder) => isMatch(folder.name)),
    projects: listRecentProjects(tables).filter((project) => isMatch(project.name)),
  };
}

/** The live folders from the top level down to `folderId`. */
export function listFolderPath(tables: OrgTables, folderId: string | null): Folder[] {
  return listFolderAncestry(tables.folder, folderId)
    .filter((folder) => folder.deletedAt === null)
    .reverse();
}

/** Live projects by folder id, subfolders included. An empty folder has no entry. */
export function countProjectsByFolder(tables: OrgTables): Map<string, number> {
  const counts = new Map<string, number>();
  for (const project of listLiveRows(tables.project)) {
    for (const { id } of listFolderPath(tables, project.folderId))
      counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

/** The projects and folders that can still be restored, the last deleted first. */
export function listDeletedItems(tables: OrgTables, nowMs: number): DeletedItem[] {
  const items: DeletedItem[] = [];
  for (const entity of ["project", "folder"] as const) {
    for (const row of tables[entity].values()) {
      if (row.deletedAt && isRestorable(row, nowMs))
        items.push({ entity, row, deletedAt: row.deletedAt });
    }
  }
  return items.sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
}
