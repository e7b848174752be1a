import type { Rows } from "@taptrail/protocol/changes";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { Environment } from "@taptrail/protocol/entities/environment";
import { dequal } from "dequal";
import type { ContentDocument, Table } from "../../documents/document";
import { memoizeByIdentity } from "../../documents/row-index";
import { SecretFilter } from "./secret-filter";

// What a member without `secrets.read` receives. A row that holds no secret keeps its identity.

const hideEndpointSecrets = memoizeByIdentity((endpoint: Endpoint): Endpoint => {
  const redactedEndpoint = new SecretFilter().redactEndpoint(endpoint);
  return dequal(redactedEndpoint, endpoint) ? endpoint : redactedEndpoint;
});

function hideVariableSecrets(environment: Environment): Environment {
  const filledKeys = environment.secretKeys.filter((key) => environment.variables[key]);
  if (filledKeys.length === 0) return environment;
  const emptyVariables = Object.fromEntries(filledKeys.map((key) => [key, ""]));
  // A digest in `importState` would confirm a guess of a value.
  return {
    ...environment,
    variables: { ...environment.variables, ...emptyVariables },
    importState: null,
  };
}

const hideInEndpointTable = memoizeByIdentity(
  (table: Table<"endpoint">) =>
    new Map([...table].map(([id, row]) => [id, hideEndpointSecrets(row)])),
);

export const hideDocumentSecrets = memoizeByIdentity(
  (document: ContentDocument): ContentDocument => {
    const { tables } = document;
    const endpoint = hideInEndpointTable(tables.endpoint);
    const environment = new Map(
      [...tables.environment].map(([id, row]) => [id, hideVariableSecrets(row)]),
    );
    return { ...document, tables: { ...tables, endpoint, environment } };
  },
);

export function hideRowSecrets(rows: Rows): Rows {
  return {
    ...rows,
    ...(rows.endpoint && { endpoint: rows.endpoint.map(hideEndpointSecrets) }),
    ...(rows.environment && { environment: rows.environment.map(hideVariableSecrets) }),
  };
}

export function hasSecrets({ endpoint = [], environment = [] }: Rows): boolean {
  return (
    environment.some((row) => hideVariableSecrets(row) !== row) ||
    endpoint.some((row) => hideEndpointSecrets(row) !== row)
  );
}
