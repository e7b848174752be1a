import { randomUUID } from "node:crypto";
import type { ApiFile } from "@taptrail/core/api-docs/import/apply-limits";
import { planImport } from "@taptrail/core/api-docs/import/plan-import";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import type { Project } from "@taptrail/protocol/entities/project";
import { ApiError } from "@taptrail/protocol/errors";
import type { RouteResponse } from "@taptrail/protocol/route";
import type { importApiFileRoute, ImportSummary } from "@taptrail/protocol/routes/api-docs";
import type { ActivityEntry } from "../activity/record-activity";
import type { Author } from "../content/author";
import { readDocument } from "../content/read-document";
import { writeDocument } from "../content/write-document";
import type { ServerContext } from "../context";

interface ImportRequest {
  projectId: string;
  author: Author;
  files: ApiFile[];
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

function describeEnvironment(
  projectId: string,
  { id, name, outcome }: ImportSummary["environments"][number],
): ActivityEntry {
  return {
    verb: outcome === "created" ? "created" : "updated",
    objectType: "environment",
    objectId: id,
    objectName: name,
    projectId,
    fields: outcome === "created" ? [] : ["variables"],
  };
}

/** Adds the content of `files` in one commit. Files that say nothing new make no commit. */
export async function commitImport(
  context: ServerContext,
  { projectId, author: { userId, clientId }, files }: ImportRequest,
): Promise<RouteResponse<typeof importApiFileRoute>> {
  const scope = { kind: "project", id: projectId } as const;
  const currentDocument = await readDocument(context, scope, {
    userId,
    permission: "content.write",
  });
  let plan = planImport(currentDocument, files, randomUUID);
  if (plan.edits.length === 0) return { ...plan.summary, change: null };

  const change = await writeDocument(context, {
    scope,
    // Skipping duplicates makes an import idempotent, so it takes no Idempotency-Key.
    author: { userId, clientId },
    plan(document) {
      const view = selectProjectView(document);
      if (!view) throw new ApiError("invalid", "This project no longer exists");
      // Planned again under the lock, because another import may have committed meanwhile.
      plan = planImport(document, files, randomUUID);
      const { edits, summary } = plan;
      if (summary.imported > 0)
        return { edits, activity: [describeImport(view.project, summary.imported)] };
      // Edits that only remember the file are not worth a line.
      const environments = summary.environments.filter(({ outcome }) => outcome !== "kept");
      return { edits, activity: environments.map((item) => describeEnvironment(projectId, item)) };
    },
  });
  return { ...plan.summary, change };
}
