import type { Edit } from "@taptrail/protocol/edits";
import type { Endpoint, EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import { listLiveRows } from "../../documents/document";
import type { ProjectView } from "../../documents/project-view";
import { diffEndpoints, formatEndpoint } from "../endpoint";
import type { ApiFile } from "./apply-limits";
import { planEnvironments } from "./plan-environments";

export interface ImportPlan {
  edits: Edit[];
  summary: ImportSummary;
}

/** Text that the file leaves empty is no change, so an example written in Taptrail is kept. */
function buildUpdatePatch(existing: Endpoint, imported: EndpointFields): Partial<EndpointFields> {
  const differences = Object.entries(diffEndpoints(existing, imported));
  return Object.fromEntries(differences.filter(([, value]) => value !== ""));
}

/** The edits that add what `file` has and the project lacks. */
export function planImport(view: ProjectView, file: ApiFile, generateId: () => string): ImportPlan {
  const existingEndpoints = new Map(
    listLiveRows(view.tables.endpoint).map((endpoint) => [formatEndpoint(endpoint), endpoint]),
  );
  const createEdits: Edit[] = [];
  const skipped = [...file.skipped];
  const changed: ImportSummary["changed"] = [];

  for (const endpoint of file.endpoints) {
    const label = formatEndpoint(endpoint);
    const existing = existingEndpoints.get(label);
    if (!existing) {
      const payload = { ...endpoint, projectId: view.project.id };
      createEdits.push({ op: "create", entity: "endpoint", id: generateId(), payload });
      continue;
    }
    skipped.push({ label, reason: "exists" });
    const patch = buildUpdatePatch(existing, endpoint);
    if (Object.keys(patch).length > 0) changed.push({ id: existing.id, patch });
  }

  const environmentPlans = planEnvironments(view, file, generateId);
  const duplicates = skipped.filter(
    ({ reason }) => reason === "exists" || reason === "repeated",
  ).length;
  return {
    edits: [...createEdits, ...environmentPlans.flatMap(({ edit }) => edit ?? [])],
    summary: {
      imported: createEdits.length,
      duplicates,
      unsupported: skipped.length - duplicates,
      skipped,
      changed,
      environments: environmentPlans.map(({ summary }) => summary),
      warnings: file.warnings,
    },
  };
}
