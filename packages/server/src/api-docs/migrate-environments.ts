import { isSecretVariable } from "@taptrail/core/api-docs/secrets/recognize";
import { SecretFilter } from "@taptrail/core/api-docs/secrets/secret-filter";
import { getVariableField } from "@taptrail/core/api-docs/variable-changes";
import { and, eq, sql } from "drizzle-orm";
import {
  changes,
  endpoints,
  environments,
  fieldStamps,
  projects,
  variableRevisions,
} from "../content/tables";
import { hashReplacedValues } from "../content/variable-revisions";
import type { Transaction } from "../database/connection";

/**
 * Marks the secrets among variables that were stored before a variable could be marked: by their
 * names and values, and by their use, as in `Authorization: Bearer {{live}}`.
 */
export async function markStoredSecrets(transaction: Transaction): Promise<void> {
  const projectRows = await transaction
    .selectDistinct({ projectId: environments.projectId })
    .from(environments);
  for (const { projectId } of projectRows) {
    const { headers, params, bodyExample } = endpoints;
    const requests = await transaction
      .select({ headers, params, bodyExample })
      .from(endpoints)
      .where(eq(endpoints.projectId, projectId));
    const secrets = new SecretFilter();
    for (const request of requests) secrets.redactEndpoint(request);

    const rows = await transaction
      .select({ id: environments.id, variables: environments.variables })
      .from(environments)
      .where(eq(environments.projectId, projectId));
    for (const { id, variables } of rows) {
      const usedKeys = secrets.redactVariables(variables).secretKeys;
      const secretKeys = Object.entries(variables)
        .filter(([key, value]) => usedKeys.includes(key) || isSecretVariable(key, value))
        .map(([key]) => key);
      await transaction.update(environments).set({ secretKeys }).where(eq(environments.id, id));
    }
  }
}

/** Derives revisions and stamps from the change log, for edits that were queued before either existed. */
export async function backfillVariableRevisions(transaction: Transaction): Promise<void> {
  const rows = await transaction
    .select({
      id: environments.id,
      version: environments.version,
      variables: environments.variables,
      projectId: projects.id,
      orgId: projects.orgId,
      lastClientId: fieldStamps.clientId,
    })
    .from(environments)
    .innerJoin(projects, eq(projects.id, environments.projectId))
    .innerJoin(
      fieldStamps,
      and(
        eq(fieldStamps.orgId, projects.orgId),
        eq(fieldStamps.rowId, environments.id),
        eq(fieldStamps.field, "variables"),
      ),
    );
  for (const environment of rows) {
    const { id, orgId, projectId } = environment;
    const logEntries = await transaction
      .select({ rows: changes.rows })
      .from(changes)
      .where(
        and(
          eq(changes.orgId, orgId),
          eq(changes.scopeId, projectId),
          sql`${changes.rows} -> 'environment' is not null`,
        ),
      )
      .orderBy(changes.version);
    const earlierStates = logEntries
      .flatMap((entry) => entry.rows.environment ?? [])
      .filter((row) => row.id === id && row.version < environment.version);

    // The first known state counts as adding its variables, so that no older map removes one.
    let previousVariables = {};
    for (const { version, variables } of [...earlierStates, environment]) {
      const clientId = version === environment.version ? environment.lastClientId : "";
      const replacedHashes = hashReplacedValues(id, previousVariables, variables);
      previousVariables = variables;
      await transaction
        .insert(variableRevisions)
        .values({ environmentId: id, version, clientId, replacedHashes });
      for (const field of Object.keys(replacedHashes).map(getVariableField)) {
        await transaction
          .insert(fieldStamps)
          .values({ orgId, rowId: id, field, version, clientId })
          .onConflictDoUpdate({
            target: [fieldStamps.orgId, fieldStamps.rowId, fieldStamps.field],
            set: { version, clientId },
          });
      }
    }
  }
}
