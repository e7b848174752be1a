import type { ActivityEvent } from "@taptrail/protocol/activity";
import { paths } from "@/data/paths";

/** Compare for an update of images or a restore; otherwise the object's page, or its container's. */
export function getActivityHref(event: ActivityEvent): string | null {
  const { orgId, objectType, objectId, project } = event;
  const hasOwnPage = event.isObjectAvailable && event.objectCount === 1;
  if (objectType === "org" || objectType === "membership") return paths.members(orgId);
  if (objectType === "folder") return hasOwnPage ? paths.folder(orgId, objectId) : null;
  if (!project?.isAvailable) return null;
  if (event.details.threadId && hasOwnPage)
    return paths.screenComments(project.id, objectId, event.details.threadId);
  if (event.details.versionId) return paths.compare(project.id, event.details.versionId);

  switch (objectType) {
    case "screen":
      return hasOwnPage ? paths.editor(project.id, objectId) : paths.project(project.id);
    case "test":
      return hasOwnPage ? paths.test(project.id, objectId) : paths.tests(project.id);
    case "endpoint":
      return hasOwnPage ? paths.endpoint(project.id, objectId) : paths.apiDocs(project.id);
    case "environment":
      return paths.apiDocs(project.id);
    default:
      return event.verb === "imported" ? paths.apiDocs(project.id) : paths.project(project.id);
  }
}
