import { randomUUID } from "node:crypto";
import type { ApiFile } from "@taptrail/core/api-docs/import/apply-limits";
import { planImport } from "@taptrail/core/api-docs/import/plan-import";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import type { Project } from "@taptrail/protocol/entities/project";
import { ApiError } from "@taptrail/protocol/errors";
import type { RouteResponse } from "@taptrail/protocol/route";
import type { importApiFileRoute } from "@taptrail/protocol/routes/api-docs";
import type { ActivityEntry } from "../activity/record-activity";
import type { Author } from "../content/author";
import { readProject } from "../content/read-document";
import { writeDocument } from "../content/write-document";
import type { ServerContext } from "../context";

interface ImportRequest {
  projectId: string;
  author: Author;
  file: ApiFile;
}

function describeImport({ id, name }: Project, endpointCount: number): ActivityEntry {
  return {
    verb: "imported",
    objectType: "project",
    objectId: id,
    objectName: name,
    projectId: id,
    details: { endpointCount },
  };
}

/** Adds the file's content in one commit. A file that adds nothing makes no commit. */
export async function commitImport(
  context: ServerContext,
  { projectId, author: { userId, clientId }, file }: ImportRequest,
): Promise<RouteResponse<typeof importApiFileRoute>> {
  const currentView = await readProject(context, projectId, {
    userId,
    permission: "content.write",
  });
  let plan = planImport(currentView, file, randomUUID);
  if (plan.edits.length === 0) return { ...plan.summary, change: null };

  const change = await writeDocument(context, {
    scope: { kind: "project", id: projectId },
    // Skipping duplicates makes an import idempotent, so it takes no Idempotency-Key.
    author: { userId, clientId },
    plan(document) {
      const view = selectProjectView(document);
      if (!view) throw new ApiError("invalid", "This project no longer exists");
      // Planned again under the lock, because another import may have committed meanwhile.
      plan = planImport(view, file, randomUUID);
      const { imported } = plan.summary;
      return {
        edits: plan.edits,
        activity: imported > 0 ? [describeImport(view.project, imported)] : undefined,
      };
    },
  });
  return { ...plan.summary, change };
}
