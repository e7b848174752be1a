import type { Edit } from "@taptrail/protocol/edits";
import type { Endpoint, EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import { dequal } from "dequal";
import { listLiveRows, type ContentDocument } from "../../documents/document";
import { applyEdits } from "../../edits/apply-edits";
import { formatEndpoint, getRouteKey } from "../endpoint";
import { buildEndpointPatch, compareEndpoint, inferBaseDigests } from "../update/endpoint-changes";
import { listEndpointParts } from "../update/endpoint-parts";
import { digestParts } from "../update/three-way";
import { applyVariablePrefix, belongsToApi, identifyApi, type ApiIdentity } from "./api-identity";
import { formatSkippedLabel, type ApiFile } from "./apply-limits";
import { planEnvironments, type PlanContext } from "./plan-environments";

/** Planning deletes nothing, so it stores no timestamp. */
const PLANNING_OPTIONS = { timestamp: new Date(0).toISOString() };

export interface ImportPlan {
  edits: Edit[];
  summary: ImportSummary;
}

/** Pairs endpoints by method and path, then the rest by a path whose params were renamed. */
function matchEndpoints(
  fileEndpoints: readonly EndpointFields[],
  endpoints: readonly Endpoint[],
): Map<EndpointFields, Endpoint> {
  const matches = new Map<EndpointFields, Endpoint>();
  const unmatchedEndpoints = new Set(endpoints);
  for (const getKey of [formatEndpoint, getRouteKey]) {
    const endpointsByKey = new Map(
      [...unmatchedEndpoints].map((endpoint) => [getKey(endpoint), endpoint]),
    );
    for (const fields of fileEndpoints) {
      const endpoint = matches.has(fields) ? undefined : endpointsByKey.get(getKey(fields));
      if (endpoint && unmatchedEndpoints.delete(endpoint)) matches.set(fields, endpoint);
    }
  }
  return matches;
}

/** Offers what the file has changed, and remembers the rest as the base of the next import. */
function planUpdate(
  { edits, summary }: ImportPlan,
  existing: Endpoint,
  fields: EndpointFields,
  api: ApiIdentity,
): void {
  const { id } = existing;
  const baseState = existing.importState ?? {
    ...api,
    digests: inferBaseDigests(existing, fields),
    offeredDigests: {},
  };
  const { merge, changes } = compareEndpoint({ ...existing, importState: baseState }, fields);
  const importState = { ...api, ...merge.getPendingDigests(changes) };
  if (!dequal(importState, existing.importState))
    edits.push({ op: "update", entity: "endpoint", id, payload: { importState } });
  if (changes.length === 0) return;
  summary.updates.endpoints.push({ id, fields });
  const safeChanges = changes.filter((change) => !change.isConflict);
  if (safeChanges.length > 0)
    summary.changed.push({ id, patch: buildEndpointPatch(existing, fields, safeChanges) });
}

function planEndpoints(plan: ImportPlan, file: ApiFile, context: PlanContext): void {
  const { projectId, api, endpoints } = context;
  const { edits, summary } = plan;
  const matches = matchEndpoints(file.endpoints, endpoints);
  for (const fields of file.endpoints) {
    const existing = matches.get(fields);
    if (!existing) {
      const importState = {
        ...api,
        digests: digestParts(listEndpointParts(fields)),
        offeredDigests: {},
      };
      const payload = { ...fields, projectId, importState };
      edits.push({ op: "create", entity: "endpoint", id: context.generateId(), payload });
      summary.imported += 1;
    } else if (existing.importState === null || belongsToApi(existing, api)) {
      summary.skipped.push({ label: formatEndpoint(fields), reason: "exists" });
      planUpdate(plan, existing, fields, api);
    } else {
      summary.skipped.push({ label: formatSkippedLabel(fields), reason: "exists" });
    }
  }
  const matchedEndpoints = new Set(matches.values());
  for (const endpoint of endpoints) {
    if (belongsToApi(endpoint, api) && !matchedEndpoints.has(endpoint))
      summary.missing.push({ id: endpoint.id, label: formatEndpoint(endpoint) });
  }
}

function planFile(
  plan: ImportPlan,
  { scope, tables }: ContentDocument,
  sourceFile: ApiFile,
  generateId: () => string,
): void {
  const project = {
    endpoints: listLiveRows(tables.endpoint),
    environments: listLiveRows(tables.environment),
  };
  const api = identifyApi(project, sourceFile);
  const file = applyVariablePrefix(project, sourceFile, api);
  const context = { ...project, projectId: scope.id, api, generateId };
  const { skipped, warnings, environments, updates } = plan.summary;
  skipped.push(...file.skipped);
  warnings.push(...file.warnings);
  planEndpoints(plan, file, context);
  for (const { edit, summary, update } of planEnvironments(file, context)) {
    if (edit) plan.edits.push(edit);
    if (update) updates.environments.push(update);
    if (summary && !environments.some(({ id }) => id === summary.id)) environments.push(summary);
  }
}

/** The edits that add what `files` have and the project lacks. Each file sees the earlier ones. */
export function planImport(
  document: ContentDocument,
  files: readonly ApiFile[],
  generateId: () => string,
): ImportPlan {
  const summary: ImportSummary = {
    imported: 0,
    duplicates: 0,
    unsupported: 0,
    skipped: [],
    changed: [],
    updates: { endpoints: [], environments: [] },
    missing: [],
    environments: [],
    warnings: [],
  };
  const plan: ImportPlan = { edits: [], summary };
  let { tables } = document;
  let appliedCount = 0;
  for (const file of files) {
    ({ tables } = applyEdits(
      { ...document, tables },
      plan.edits.slice(appliedCount),
      PLANNING_OPTIONS,
    ));
    appliedCount = plan.edits.length;
    planFile(plan, { ...document, tables }, file, generateId);
  }
  // Two files of one upload can share a title, and neither has then lost the other's endpoints.
  const fileRoutes = new Set(files.flatMap((file) => file.endpoints.map(getRouteKey)));
  const missingById = new Map(summary.missing.map((entry) => [entry.id, entry]));
  summary.missing = [...missingById.values()].filter(({ id }) => {
    const endpoint = document.tables.endpoint.get(id);
    return endpoint && !fileRoutes.has(getRouteKey(endpoint));
  });
  summary.duplicates = summary.skipped.filter(
    ({ reason }) => reason === "exists" || reason === "repeated",
  ).length;
  summary.unsupported = summary.skipped.length - summary.duplicates;
  return plan;
}
