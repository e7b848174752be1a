import type { SyncClient } from "@taptrail/client/sync-client";
import { isOnline } from "@taptrail/client/transport/connectivity";
import { listLiveRows } from "@taptrail/core/documents/document";
import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { createCopyName } from "@taptrail/core/screens/copy-rows";
import { buildProjectCopyEdits } from "@taptrail/core/screens/duplicate-project";
import type { Scope } from "@taptrail/protocol/changes";
import type { Project } from "@taptrail/protocol/entities/project";
import { ApiError } from "@taptrail/protocol/errors";
import { generateId } from "@/platform/generate-id";

/** The latest state of a project that may not be open. Offline, its stored copy is the latest. */
async function loadProjectView(client: SyncClient, projectId: string): Promise<ProjectView> {
  const scope: Scope = { kind: "project", id: projectId };
  const replica = client.documents.getReplica(scope);
  await replica.hydrate();
  const isMissing = client.views.getView(scope) === null;
  const canRefresh = replica.document !== null && isOnline(client.connectivity.getState());
  if (isMissing || canRefresh) await client.queryClient.fetchQuery(replica.queryOptions);
  const document = client.views.getView(scope);
  const view = document && selectProjectView(document);
  if (!view) throw new ApiError("not_found", "This project no longer exists");
  return view;
}

/** Queues a copy of `project`, with no undo step, and returns the copy's id and name. */
export async function duplicateProject(
  client: SyncClient,
  project: Project,
): Promise<{ id: string; name: string }> {
  const view = await loadProjectView(client, project.id);
  const orgTables = client.views.getView({ kind: "org", id: project.orgId })?.tables ?? view.tables;
  const usedNames = new Set(listLiveRows(orgTables.project).map(({ name }) => name));
  const copy = { id: generateId(), name: createCopyName(project.name, usedNames) };
  client.dispatch({ kind: "project", id: copy.id }, buildProjectCopyEdits(view, copy, generateId));
  return copy;
}
