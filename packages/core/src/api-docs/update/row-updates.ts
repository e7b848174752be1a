import type { Edit } from "@taptrail/protocol/edits";
import type { Endpoint, EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { Environment, Variables } from "@taptrail/protocol/entities/environment";
import type { ImportSummary } from "@taptrail/protocol/routes/api-docs";
import { findLiveRow, type Tables } from "../../documents/document";
import { formatEndpoint } from "../endpoint";
import { listVariableEntries } from "../variables";
import { buildEndpointPatch, compareEndpoint } from "./endpoint-changes";
import { compareEnvironment, getVariablePartId } from "./environment-changes";
import { digestParts, type OfferedChange } from "./three-way";

/** What a file offers for one endpoint or environment. */
export interface RowUpdate {
  entity: "endpoint" | "environment";
  id: string;
  title: string;
  changes: OfferedChange[];
  /** Writes `takenChanges`. The others are not offered again until the file changes them. */
  buildEdit(takenChanges: readonly OfferedChange[]): Edit;
}

function createEndpointUpdate(endpoint: Endpoint, file: EndpointFields): RowUpdate {
  const { merge, changes } = compareEndpoint(endpoint, file);
  const identity = { entity: "endpoint", id: endpoint.id } as const;
  return {
    ...identity,
    title: formatEndpoint(endpoint),
    changes,
    buildEdit(takenChanges) {
      const digests = digestParts(merge.file);
      const importState = endpoint.importState && {
        ...endpoint.importState,
        digests,
        offeredDigests: {},
      };
      const payload = { ...buildEndpointPatch(endpoint, file, takenChanges), importState };
      return { ...identity, op: "update", payload };
    },
  };
}

function createEnvironmentUpdate(environment: Environment, fileVariables: Variables): RowUpdate {
  const { merge, changes } = compareEnvironment(environment, fileVariables);
  const identity = { entity: "environment", id: environment.id } as const;
  return {
    ...identity,
    title: environment.name,
    changes,
    buildEdit(takenChanges) {
      const partIds = takenChanges.flatMap((change) => change.partIds);
      const variableChanges = listVariableEntries(fileVariables).filter(({ key }) =>
        partIds.includes(getVariablePartId(key)),
      );
      const state = environment.importState;
      // Several files can give variables to one environment.
      const digests = { ...state?.digests, ...digestParts(merge.file) };
      const importState = state && { ...state, digests, offeredDigests: {} };
      return { ...identity, op: "update", payload: { variableChanges, importState } };
    },
  };
}

/** Compares what an import offered with the rows as they are now. */
export function listRowUpdates(
  tables: Tables<"endpoint" | "environment">,
  { endpoints, environments }: ImportSummary["updates"],
): RowUpdate[] {
  const environmentUpdates = environments.flatMap(({ id, variables }) => {
    const environment = findLiveRow(tables.environment, id);
    return environment ? createEnvironmentUpdate(environment, variables) : [];
  });
  const endpointUpdates = endpoints.flatMap(({ id, fields }) => {
    const endpoint = findLiveRow(tables.endpoint, id);
    return endpoint ? createEndpointUpdate(endpoint, fields) : [];
  });
  return [...environmentUpdates, ...endpointUpdates].filter(({ changes }) => changes.length > 0);
}
