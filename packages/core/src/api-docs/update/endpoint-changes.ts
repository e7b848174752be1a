import type { Endpoint, EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { ImportState } from "@taptrail/protocol/entities/import-state";
import { diffEndpoints } from "../endpoint";
import {
  FIELD_LABELS,
  getDocsPartId,
  getResponsePartId,
  getValuePartId,
  groupEntries,
  listEndpointParts,
  takeEndpointParts,
} from "./endpoint-parts";
import { digestParts, ThreeWayMerge, type OfferedChange } from "./three-way";

const DESCRIPTIVE_PART_PATTERN = /^(?:path$|summary$|tag$|docs )/;

/**
 * The base for an endpoint that remembers no file. A file may rename and describe such an endpoint,
 * but its values, examples and description count as typed.
 */
export function inferBaseDigests(
  endpoint: EndpointFields,
  file: EndpointFields,
): ImportState["digests"] {
  const fileParts = listEndpointParts(file);
  const parts = [...listEndpointParts(endpoint)].filter(
    ([id]) => DESCRIPTIVE_PART_PATTERN.test(id) && fileParts.get(id),
  );
  return digestParts(new Map(parts));
}

export function compareEndpoint(
  endpoint: Endpoint,
  file: EndpointFields,
): { merge: ThreeWayMerge; changes: OfferedChange[] } {
  const merge = new ThreeWayMerge(
    listEndpointParts(endpoint),
    listEndpointParts(file),
    endpoint.importState,
  );
  const changes: OfferedChange[] = [];

  function offerParts(label: string, ...partIds: string[]): void {
    if (!merge.isOffered(partIds)) return;
    const [currentText = "", fileText = ""] = [merge.current, merge.file].map((parts) =>
      partIds.flatMap((id) => parts.get(id) || []).join("\n"),
    );
    changes.push({ partIds, label, currentText, fileText, isConflict: merge.isEdited(partIds) });
  }

  for (const [field, label] of Object.entries(FIELD_LABELS)) offerParts(label, field);
  const currentGroups = groupEntries(endpoint);
  const fileGroups = groupEntries(file);
  for (const [id, { label }] of new Map([...currentGroups, ...fileGroups])) {
    if (currentGroups.has(id) && fileGroups.has(id)) {
      offerParts(label, getValuePartId(id));
      offerParts(`${label}: description`, getDocsPartId(id));
    } else {
      offerParts(label, getValuePartId(id), getDocsPartId(id));
    }
  }
  const responses = [...endpoint.otherResponses, ...file.otherResponses];
  for (const status of new Set(responses.map((response) => response.status)))
    offerParts(`Response ${status}`, getResponsePartId(status));
  return { merge, changes };
}

/** The fields that taking `changes` from `file` writes. */
export function buildEndpointPatch(
  endpoint: EndpointFields,
  file: EndpointFields,
  changes: readonly OfferedChange[],
): Partial<EndpointFields> {
  const partIds = changes.flatMap((change) => change.partIds);
  return diffEndpoints(endpoint, takeEndpointParts(endpoint, file, partIds));
}
