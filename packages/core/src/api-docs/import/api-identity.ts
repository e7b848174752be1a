import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { Environment, EnvironmentFields } from "@taptrail/protocol/entities/environment";
import type { ImportState } from "@taptrail/protocol/entities/import-state";
import { getRouteKey, mapRequestTemplates } from "../endpoint";
import { listRequestTemplates } from "../request/http-request";
import { splitWords } from "../secrets/recognize";
import {
  BASE_VARIABLE,
  collectReferences,
  createSubstitute,
  findVariable,
  formatReference,
  listReferences,
  splitTemplate,
} from "../variables";
import type { ApiFile } from "./apply-limits";

const MAX_PREFIX_LENGTH = 24;

/** Tells the APIs of one project apart. */
export type ApiIdentity = Pick<ImportState, "apiName" | "variablePrefix">;

export interface ProjectApis {
  endpoints: Endpoint[];
  environments: Environment[];
}

export function belongsToApi({ importState }: Endpoint | Environment, api: ApiIdentity): boolean {
  return importState?.apiName === api.apiName && importState.variablePrefix === api.variablePrefix;
}

/** "shop" and "base" give "shopBase". */
function prefixName(prefix: string, name: string): string {
  return prefix === "" ? name : prefix + name.charAt(0).toUpperCase() + name.slice(1);
}

/** The base URL, or null while it depends on an unset variable. */
export function resolveBase({ variables }: EnvironmentFields, prefix: string): string | null {
  const url = createSubstitute(variables)(formatReference(prefixName(prefix, BASE_VARIABLE)));
  return listReferences(url).length > 0 ? null : url;
}

/** The variables that `endpoints` need in any of `environments`. */
function collectUsedNames({ endpoints, environments }: ProjectApis): Set<string> {
  const names = [...collectReferences(endpoints.flatMap(listRequestTemplates), {})];
  const templates = names.map(formatReference);
  return new Set([
    ...names,
    ...environments.flatMap(({ variables }) => [...collectReferences(templates, variables)]),
  ]);
}

/** False when `file` names servers, and the API with `prefix` has none of them. */
function hasSameServer(
  environments: readonly Environment[],
  file: ApiFile,
  prefix: string,
): boolean {
  const fileBases = file.environments.flatMap((environment) => resolveBase(environment, "") ?? []);
  return (
    fileBases.length === 0 ||
    environments.some((environment) => fileBases.includes(resolveBase(environment, prefix) ?? ""))
  );
}

/** The API that `file` is another version of. Titles change, and frameworks give many APIs one title. */
function findKnownApi(
  { endpoints, environments }: ProjectApis,
  file: ApiFile,
): ApiIdentity | undefined {
  const fileRoutes = new Set(file.endpoints.map(getRouteKey));
  const groups = new Map<string, { api: ApiIdentity | null; size: number; matchCount: number }>();
  for (const endpoint of endpoints) {
    const api = endpoint.importState;
    const key = JSON.stringify([api?.apiName, api?.variablePrefix]);
    const group = groups.get(key) ?? { api, size: 0, matchCount: 0 };
    group.size += 1;
    if (fileRoutes.has(getRouteKey(endpoint))) group.matchCount += 1;
    groups.set(key, group);
  }
  const knownGroup = [...groups.values()]
    .sort((first, second) => second.matchCount - first.matchCount)
    .find(({ api, size, matchCount }) => {
      if (2 * matchCount > fileRoutes.size) return true;
      if (api === null) return 2 * matchCount > size;
      return (
        api.apiName === file.name &&
        (2 * matchCount >= size || hasSameServer(environments, file, api.variablePrefix))
      );
    });
  if (!knownGroup) return undefined;
  const { apiName = file.name, variablePrefix = "" } = knownGroup.api ?? {};
  return { apiName, variablePrefix };
}

function listValues(environments: readonly EnvironmentFields[], name: string): string[] {
  return environments.flatMap(({ variables }) => findVariable(variables, name) || []);
}

/** True when sharing the project's variables would send one API's requests to another's host. */
function needsPrefix(project: ProjectApis, file: ApiFile): boolean {
  const hasImportedApi = project.endpoints.some(({ importState }) => importState !== null);
  return [...collectUsedNames(project)].some((name) => {
    const fileValues = listValues(file.environments, name);
    const projectValues = listValues(project.environments, name);
    if (fileValues.some((value) => projectValues.includes(value))) return false;
    if (name === BASE_VARIABLE && hasImportedApi)
      return fileValues.length + projectValues.length > 0;
    return fileValues.length > 0 && projectValues.length > 0;
  });
}

function createPrefix({ endpoints }: ProjectApis, apiName: string): string {
  const usedPrefixes = new Set(endpoints.map(({ importState }) => importState?.variablePrefix));
  const stem =
    splitWords(apiName).slice(0, 2).reduce(prefixName, "").slice(0, MAX_PREFIX_LENGTH) || "api";
  let prefix = stem;
  for (let number = 2; usedPrefixes.has(prefix); number++) prefix = stem + number;
  return prefix;
}

export function identifyApi(project: ProjectApis, file: ApiFile): ApiIdentity {
  if (file.endpoints.length === 0) return { apiName: "", variablePrefix: "" };
  return (
    findKnownApi(project, file) ?? {
      apiName: file.name,
      variablePrefix: needsPrefix(project, file) ? createPrefix(project, file.name) : "",
    }
  );
}

/** The variables of `file` that another API uses with another meaning. */
function listCollidingNames(project: ProjectApis, file: ApiFile, api: ApiIdentity): string[] {
  const { endpoints, environments } = project;
  const usedNames = collectUsedNames(project);
  const ownEndpoints = endpoints.filter((endpoint) => belongsToApi(endpoint, api));
  const ownNames = collectUsedNames({ endpoints: ownEndpoints, environments });
  const storedNames = new Set(environments.flatMap(({ variables }) => Object.keys(variables)));
  const sharesServer = hasSameServer(environments, file, "");
  return file.environments
    .flatMap(({ variables }) => Object.keys(variables))
    .filter((name) => {
      // An earlier import's decision stands, whatever values were typed since.
      if (storedNames.has(prefixName(api.variablePrefix, name))) return true;
      if (ownNames.has(name) || !usedNames.has(name)) return false;
      const [value] = listValues(file.environments, name);
      // An empty variable, such as a token, is shared only with an API on the same server.
      return value === undefined ? !sharesServer : !listValues(environments, name).includes(value);
    });
}

/** `file`, with the API's prefix on `base` and on each colliding variable. */
export function applyVariablePrefix(
  project: ProjectApis,
  file: ApiFile,
  api: ApiIdentity,
): ApiFile {
  const prefix = api.variablePrefix;
  if (prefix === "") return file;
  const prefixedNames = new Set([BASE_VARIABLE, ...listCollidingNames(project, file, api)]);

  const renameVariable = (name: string): string =>
    prefixedNames.has(name) ? prefixName(prefix, name) : name;
  const renameReferences = (template: string): string =>
    splitTemplate(template)
      .map(({ text, variableName }) =>
        variableName ? formatReference(renameVariable(variableName)) : text,
      )
      .join("");
  return {
    ...file,
    endpoints: file.endpoints.map((endpoint) => {
      const server = endpoint.server || formatReference(BASE_VARIABLE);
      return mapRequestTemplates({ ...endpoint, server }, renameReferences);
    }),
    environments: file.environments.map(({ name, variables, secretKeys }) => ({
      name,
      variables: Object.fromEntries(
        Object.entries(variables).map(([key, value]) => [
          renameVariable(key),
          renameReferences(value),
        ]),
      ),
      secretKeys: secretKeys.map(renameVariable),
    })),
  };
}
