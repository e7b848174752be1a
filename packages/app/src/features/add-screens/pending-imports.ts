import type { PickedFile } from "./picked-file";

const filesByProjectId = new Map<string, PickedFile[]>();

/** Holds `files` for the project's Screens page, which imports them when it opens. */
export function queueImport(projectId: string, files: PickedFile[]): void {
  filesByProjectId.set(projectId, files);
}

export function takePendingImport(projectId: string): PickedFile[] | undefined {
  const files = filesByProjectId.get(projectId);
  filesByProjectId.delete(projectId);
  return files;
}
