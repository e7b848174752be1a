import type { Project } from "@taptrail/protocol/entities/project";
import { listLiveRows, type Tables } from "../documents/document";

/** Live projects, the last edited first. */
export function listRecentProjects(tables: Tables<"project">): Project[] {
  return listLiveRows(tables.project).sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}
