import type { Folder } from "@taptrail/protocol/entities/folder";
import type { Table } from "./document";

/** The folder `folderId` and its ancestors, nearest first, tombstones included. Stops at a cycle. */
export function listFolderAncestry(folders: Table<"folder">, folderId: string | null): Folder[] {
  const ancestry = new Set<Folder>();
  let folder = folderId === null ? undefined : folders.get(folderId);
  while (folder && !ancestry.has(folder)) {
    ancestry.add(folder);
    folder = folder.parentId === null ? undefined : folders.get(folder.parentId);
  }
  return [...ancestry];
}

/** The contents of a deleted folder belong to its nearest live ancestor; null is the root. */
export function resolveFolderId(folders: Table<"folder">, folderId: string | null): string | null {
  return (
    listFolderAncestry(folders, folderId).find((folder) => folder.deletedAt === null)?.id ?? null
  );
}
