import type { Edit } from "@taptrail/protocol/edits";
import {
  MAX_VARIABLE_COUNT,
  type Environment,
  type EnvironmentFields,
  type Variables,
} from "@taptrail/protocol/entities/environment";
import { ApiError } from "@taptrail/protocol/errors";
import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import { listLiveRows } from "../../documents/document";
import type { ProjectView } from "../../documents/project-view";
import {
  BASE_VARIABLE,
  createSubstitute,
  findVariable,
  formatReference,
  listReferences,
} from "../variables";
import type { ApiFile } from "./apply-limits";

const BASE_LIKE_NAME_PATTERN = /^(?:(?:api|base|server)[-_]?)*(?:ur[il]|host)$/i;

interface EnvironmentPlan {
  edit: Edit | null;
  summary: ImportSummary["environments"][number];
}

/** A Postman environment has its own name for the base URL, such as `baseUrl`. This links `base` to it. */
function addBaseAlias(
  variables: Variables,
  existingEnvironments: readonly Environment[],
): Variables {
  const isUsable = (template: string): boolean => {
    const names = listReferences(template);
    return names.length > 0 && names.every((name) => findVariable(variables, name) !== undefined);
  };
  const candidates = [
    ...existingEnvironments.flatMap((environment) => environment.variables[BASE_VARIABLE] ?? []),
    ...Object.keys(variables)
      .filter((name) => BASE_LIKE_NAME_PATTERN.test(name))
      .map(formatReference),
  ];
  const alias = candidates.find(isUsable);
  return alias ? { [BASE_VARIABLE]: alias, ...variables } : variables;
}

/** The base URL, or null while it is empty or depends on an undefined variable. */
function resolveBase({ variables }: EnvironmentFields): string | null {
  const url = createSubstitute(variables)(formatReference(BASE_VARIABLE));
  return url === "" || listReferences(url).length > 0 ? null : url;
}

function checkVariableCount({ name, variables }: EnvironmentFields): void {
  if (Object.keys(variables).length <= MAX_VARIABLE_COUNT) return;
  throw new ApiError("invalid", `${name} would pass the limit of ${MAX_VARIABLE_COUNT} variables`);
}

/** An existing environment gains the variables that it lacks. None of its values is replaced. */
export function planEnvironments(
  view: ProjectView,
  file: ApiFile,
  generateId: () => string,
): EnvironmentPlan[] {
  const existingEnvironments = listLiveRows(view.tables.environment);

  function findExisting(imported: EnvironmentFields): Environment | undefined {
    // An API's server is recognised by its URL too, so it may have been renamed since.
    const base = file.endpoints.length > 0 ? resolveBase(imported) : null;
    return (
      existingEnvironments.find(({ name }) => name === imported.name) ??
      existingEnvironments.find((environment) => base !== null && resolveBase(environment) === base)
    );
  }

  return file.environments.map((imported): EnvironmentPlan => {
    const existing = findExisting(imported);
    if (!existing) {
      const id = generateId();
      const variables = addBaseAlias(imported.variables, existingEnvironments);
      const payload = { projectId: view.project.id, name: imported.name, variables };
      checkVariableCount(payload);
      return {
        edit: { op: "create", entity: "environment", id, payload },
        summary: { id, name: imported.name, outcome: "created" },
      };
    }
    const { id, name } = existing;
    const newEntries = Object.entries(imported.variables).filter(
      ([key]) => !Object.hasOwn(existing.variables, key),
    );
    if (newEntries.length === 0) return { edit: null, summary: { id, name, outcome: "kept" } };
    const variables = { ...existing.variables, ...Object.fromEntries(newEntries) };
    checkVariableCount({ name, variables });
    return {
      edit: { op: "update", entity: "environment", id, payload: { variables } },
      summary: { id, name, outcome: "extended" },
    };
  });
}
