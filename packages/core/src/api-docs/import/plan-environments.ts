import type { Edit } from "@taptrail/protocol/edits";
import type {
  Environment,
  EnvironmentFields,
  Variables,
} from "@taptrail/protocol/entities/environment";
import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import { dequal } from "dequal";
import {
  compareEnvironment,
  getVariablePartId,
  listVariableParts,
} from "../update/environment-changes";
import { isReference } from "../secrets/secret-filter";
import { digestParts } from "../update/three-way";
import { listVariables } from "../variable-changes";
import { BASE_VARIABLE, findVariable, formatReference, listReferences } from "../variables";
import { belongsToApi, resolveBase, type ApiIdentity, type ProjectApis } from "./api-identity";
import type { ApiFile } from "./apply-limits";

const BASE_LIKE_NAME_PATTERN = /^(?:(?:api|base|server)[-_]?)*(?:ur[il]|host)$/i;

export interface PlanContext extends ProjectApis {
  projectId: string;
  api: ApiIdentity;
  generateId(): string;
}

interface EnvironmentPlan {
  edit: Edit | null;
  summary: ImportSummary["environments"][number] | null;
  update: ImportSummary["updates"]["environments"][number] | null;
}

/** A Postman environment has its own name for the base URL, such as `baseUrl`. This links `base` to it. */
function findBaseAlias(variables: Variables, environments: readonly Environment[]): Variables {
  const candidates = [
    ...environments.flatMap((environment) => environment.variables[BASE_VARIABLE] ?? []),
    ...Object.keys(variables)
      .filter((name) => BASE_LIKE_NAME_PATTERN.test(name))
      .map(formatReference),
  ];
  const alias = candidates.find((template) =>
    listReferences(template).some((name) => findVariable(variables, name) !== undefined),
  );
  return alias ? { [BASE_VARIABLE]: alias } : {};
}

/** A new environment starts from the other APIs' variables, so that their requests work under it. */
function planCreation(imported: EnvironmentFields, context: PlanContext): EnvironmentPlan {
  const { projectId, api, environments } = context;
  const isFromApi = (environment: Environment): boolean =>
    Boolean(environment.importState?.apiName);
  const otherEnvironments = environments.filter((environment) => !belongsToApi(environment, api));
  const sources = [
    ...otherEnvironments.filter(isFromApi),
    // With a prefix, `base` belongs to endpoints that may have been written by hand.
    ...(api.variablePrefix === "" ? [] : otherEnvironments),
  ];
  const alias = api.variablePrefix === "" ? findBaseAlias(imported.variables, environments) : {};
  const values = new Map(Object.entries({ ...alias, ...imported.variables }));
  const secretKeys = [...imported.secretKeys];
  for (const { key, value, isSecret } of sources.flatMap(listVariables)) {
    if (isSecret) secretKeys.push(key);
    if (!values.has(key)) values.set(key, isSecret ? "" : value);
  }
  const variables = Object.fromEntries(values);
  const importState = {
    ...api,
    digests: digestParts(listVariableParts(variables)),
    offeredDigests: {},
  };
  const { name } = imported;
  const id = context.generateId();
  const payload = { projectId, name, variables, secretKeys, importState };
  return {
    edit: { op: "create", entity: "environment", id, payload },
    summary: { id, name, outcome: "created" },
    update: null,
  };
}

/** `existing` gains the variables that it lacks. Other values are only offered. */
function planExtension(
  existing: Environment,
  imported: EnvironmentFields,
  api: ApiIdentity,
): EnvironmentPlan {
  const { id, name } = existing;
  const variableChanges = listVariables(imported).filter(
    ({ key }) => !Object.hasOwn(existing.variables, key),
  );
  const { merge, changes } = compareEnvironment(existing, imported.variables);
  const { digests, offeredDigests } = merge.getPendingDigests(changes);
  const state = existing.importState ?? { ...api, digests: {}, offeredDigests: {} };
  const importState = {
    ...state,
    digests: { ...pickLiveDigests(state.digests, merge.current), ...digests },
    offeredDigests: { ...pickLiveDigests(state.offeredDigests, merge.current), ...offeredDigests },
  };
  const isUnchanged = variableChanges.length === 0 && dequal(importState, state);
  const payload = { importState, ...(variableChanges.length > 0 && { variableChanges }) };
  return {
    edit: isUnchanged ? null : { op: "update", entity: "environment", id, payload },
    summary: { id, name, outcome: variableChanges.length > 0 ? "extended" : "kept" },
    update: changes.length > 0 ? { id, variables: imported.variables } : null,
  };
}

function pickLiveDigests(digests: Variables, parts: ReadonlyMap<string, string>): Variables {
  return Object.fromEntries(Object.entries(digests).filter(([id]) => parts.has(id)));
}

/**
 * An environment that the file does not describe gains the file's `defaults`, as in Postman. Where
 * it has the same value as `owner`, the environment of those defaults, it is offered the same change.
 */
function planDefaults(
  environment: Environment,
  defaults: EnvironmentFields,
  owner: Environment | undefined,
): EnvironmentPlan {
  const ownerChanges = owner ? compareEnvironment(owner, defaults.variables).changes : [];
  const changedPartIds = new Set(ownerChanges.flatMap(({ partIds }) => partIds));
  const entries = Object.entries(defaults.variables).filter(([key]) => {
    const value = findVariable(environment.variables, key);
    return (
      value === undefined ||
      (changedPartIds.has(getVariablePartId(key)) && value === owner?.variables[key])
    );
  });
  const imported = { ...defaults, variables: Object.fromEntries(entries) };
  const plan = planExtension(environment, imported, { apiName: "", variablePrefix: "" });
  return plan.summary?.outcome === "kept" ? { ...plan, summary: null } : plan;
}

/** An environment that came before its collection has only a guess as `base`, such as `{{host}}`. */
function omitGuessedBase(environment: Environment, defaults: EnvironmentFields): Environment {
  const { [BASE_VARIABLE]: base = "", ...variables } = environment.variables;
  const defaultBase = defaults.variables[BASE_VARIABLE] ?? "";
  const fitsEnvironment = listReferences(defaultBase).some((name) =>
    Object.hasOwn(variables, name),
  );
  return isReference(base) && base !== defaultBase && fitsEnvironment
    ? { ...environment, variables }
    : environment;
}

function findExisting(
  imported: EnvironmentFields,
  file: ApiFile,
  { api, environments }: PlanContext,
): Environment | undefined {
  const namesake = environments.find(
    ({ name }) => name.toLowerCase() === imported.name.toLowerCase(),
  );
  if (namesake || file.endpoints.length === 0) return namesake;
  // An API's environment may have been renamed since, or its server may have moved.
  const base = resolveBase(imported, api.variablePrefix);
  const ownEnvironments = environments.filter((environment) => belongsToApi(environment, api));
  const isOnlyServer = file.environments.length === 1 && ownEnvironments.length === 1;
  return [...ownEnvironments, ...environments].find(
    (environment) =>
      isOnlyServer || (base !== null && resolveBase(environment, api.variablePrefix) === base),
  );
}

export function planEnvironments(file: ApiFile, context: PlanContext): EnvironmentPlan[] {
  const unmatchedEnvironments = new Set(context.environments);
  const plans = file.environments.map((imported) => {
    const existing = findExisting(imported, file, context);
    return existing && unmatchedEnvironments.delete(existing)
      ? planExtension(existing, imported, context.api)
      : planCreation(imported, context);
  });
  const [defaults] = file.environments;
  if (!defaults || file.endpoints.length === 0) return plans;
  const owner = findExisting(defaults, file, context);
  const isFirstApi = context.endpoints.length === 0;
  const defaultPlans = [...unmatchedEnvironments].map((other) =>
    planDefaults(isFirstApi ? omitGuessedBase(other, defaults) : other, defaults, owner),
  );
  return [...plans, ...defaultPlans];
}
