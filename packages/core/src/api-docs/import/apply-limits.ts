import {
  ENDPOINT_LIMITS,
  headerSchema,
  HTTP_METHODS,
  paramSchema,
  type DocumentedEntry,
  type EndpointFields,
  type EndpointResponse,
  type HttpMethod,
} from "@taptrail/protocol/entities/endpoint";
import {
  MAX_VARIABLE_COUNT,
  variableSchema,
  type EnvironmentFields,
} from "@taptrail/protocol/entities/environment";
import { ENTITIES } from "@taptrail/protocol/entities/registry";
import { LIMITS } from "@taptrail/protocol/limits";
import type { SkippedOperation } from "@taptrail/protocol/routes/api-docs";
import type { z } from "zod";
import { formatCount } from "../../text/format";
import { formatEndpoint } from "../endpoint";
import { listVariableEntries } from "../variables";
import type { ApiDescription, Operation } from "./api-description";
import { UnreadableFileError } from "./unreadable-file";

/** Twice the project's limit, since duplicates and other methods count here too. */
const MAX_OPERATION_COUNT = 2 * ENTITIES.endpoint.maxRowCount;
/** References let a small file repeat one example for every operation. */
const MAX_IMPORTED_LENGTH = 24_000_000;
/** A JSON member's key and punctuation. */
const MEMBER_OVERHEAD_LENGTH = 12;
const MAX_LABEL_LENGTH = 200;
const MAX_WARNING_COUNT = 20;
/** Path segments that say nothing about the resource: "api", a version or a placeholder. */
const GENERIC_SEGMENT_PATTERN = /^(?:api|v?\d[\d.]*|[{:].*|)$/i;

/** A file's content within the protocol's limits. No two endpoints have the same method and path. */
export interface ApiFile {
  name: string;
  endpoints: EndpointFields[];
  skipped: SkippedOperation[];
  environments: EnvironmentFields[];
  warnings: string[];
}

type ReportOmission = (omittedPart: string) => void;

export function checkOperationCount(operationCount: number): void {
  if (operationCount <= MAX_OPERATION_COUNT) return;
  throw new UnreadableFileError(
    `It has more than the ${formatCount(ENTITIES.endpoint.maxRowCount, "endpoint")} that a project can hold.`,
  );
}

export function checkImportedLength(importedLength: number): void {
  if (importedLength <= MAX_IMPORTED_LENGTH) return;
  throw new UnreadableFileError(
    "Its endpoints and examples are too large to import at once. Split it into several files.",
  );
}

/** Several times faster than serializing, which would copy every example. */
function estimateJsonLength(value: unknown): number {
  if (typeof value === "string") return value.length;
  if (typeof value !== "object" || value === null) return 0;
  let length = 0;
  for (const child of Object.values(value))
    length += MEMBER_OVERHEAD_LENGTH + estimateJsonLength(child);
  return length;
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function replaceUnstorable(text: string): string {
  return text.replaceAll("\0", "\uFFFD").replace(/\p{Surrogate}/gu, "\uFFFD");
}

function limitLine(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, " ").trim();
  return replaceUnstorable(line.length > maxLength ? `${line.slice(0, maxLength - 1)}…` : line);
}

function limitExample(text: string, reportOmission: ReportOmission): string {
  if (text.length <= ENDPOINT_LIMITS.exampleLength) return replaceUnstorable(text);
  reportOmission(
    `an example of more than ${formatCount(ENDPOINT_LIMITS.exampleLength, "character")}`,
  );
  return "";
}

function limitDescription(text: string, maxLength: number, reportOmission: ReportOmission): string {
  if (text.length <= maxLength) return replaceUnstorable(text.trim());
  // SecretFilter does not read text that is too long for an example.
  const isRedacted = text.length <= ENDPOINT_LIMITS.exampleLength;
  reportOmission(
    `${isRedacted ? "the end of " : ""}a description of more than ${formatCount(maxLength, "character")}`,
  );
  return isRedacted ? replaceUnstorable(`${text.slice(0, maxLength - 1)}…`) : "";
}

function limitEntryDescriptions<Entry extends DocumentedEntry>(
  entries: readonly Entry[],
  reportOmission: ReportOmission,
): Entry[] {
  const maxLength = ENDPOINT_LIMITS.entryDescriptionLength;
  return entries.map((entry) =>
    entry.description
      ? { ...entry, description: limitDescription(entry.description, maxLength, reportOmission) }
      : entry,
  );
}

function limitResponses(
  responses: readonly EndpointResponse[],
  reportOmission: ReportOmission,
): EndpointResponse[] {
  const { responseCount, statusLength, entryDescriptionLength } = ENDPOINT_LIMITS;
  if (responses.length > responseCount)
    reportOmission(`the responses after the first ${responseCount}`);
  return responses.slice(0, responseCount).map(({ status, description, example }) => ({
    status: limitLine(status, statusLength) || "default",
    description: limitDescription(description, entryDescriptionLength, reportOmission),
    example: limitExample(example, reportOmission),
  }));
}

/** Names a request whose method and path another request has too. */
export function formatSkippedLabel(
  request: Pick<Operation, "method" | "path" | "summary">,
): string {
  const route = formatEndpoint(request);
  return limitLine(request.summary ? `${request.summary} (${route})` : route, MAX_LABEL_LENGTH);
}

function limitEntries<Entry>(
  entries: readonly Entry[],
  { schema, noun, maxCount }: { schema: z.ZodType<Entry>; noun: string; maxCount: number },
  reportOmission: ReportOmission,
): Entry[] {
  const validEntries = entries
    .slice(0, maxCount)
    .flatMap((entry) => schema.safeParse(entry).data ?? []);
  const omittedCount = entries.length - validEntries.length;
  if (omittedCount > 0)
    reportOmission(`${formatCount(omittedCount, noun)} with an invalid name or past a limit`);
  return validEntries;
}

function limitEndpoint(
  operation: Operation & { method: HttpMethod },
  reportOmission: ReportOmission,
): EndpointFields {
  const maxCount = ENDPOINT_LIMITS.entryCount;
  const pathTag = operation.path
    .split(/[/?#]/)
    .find((segment) => !GENERIC_SEGMENT_PATTERN.test(segment));
  return {
    method: operation.method,
    path: operation.path,
    server: limitLine(operation.server, LIMITS.urlLength),
    summary: limitLine(operation.summary, ENDPOINT_LIMITS.summaryLength),
    tag: limitLine(operation.tag.trim() || (pathTag ?? ""), LIMITS.nameLength),
    headers: limitEntries(
      limitEntryDescriptions(operation.headers, reportOmission),
      { schema: headerSchema, noun: "header", maxCount },
      reportOmission,
    ),
    params: limitEntries(
      limitEntryDescriptions(operation.params, reportOmission),
      { schema: paramSchema, noun: "param", maxCount },
      reportOmission,
    ),
    bodyExample: limitExample(operation.bodyExample, reportOmission),
    responseExample: limitExample(operation.responseExample, reportOmission),
    responseStatus: limitLine(operation.responseStatus, ENDPOINT_LIMITS.statusLength),
    otherResponses: limitResponses(operation.otherResponses, reportOmission),
    description: limitDescription(
      operation.description,
      ENDPOINT_LIMITS.descriptionLength,
      reportOmission,
    ),
    isDeprecated: operation.isDeprecated,
  };
}

function limitEnvironment(environment: EnvironmentFields, warnings: string[]): EnvironmentFields {
  const name = limitLine(environment.name, LIMITS.nameLength) || "Imported";
  const entries = limitEntries(
    listVariableEntries(environment.variables),
    { schema: variableSchema, noun: "variable", maxCount: MAX_VARIABLE_COUNT },
    (omittedPart) => warnings.push(`${name}: left out ${omittedPart}`),
  );
  const variables = Object.fromEntries(entries.map(({ key, value }) => [key, value]));
  const secretKeys = environment.secretKeys.filter((key) => Object.hasOwn(variables, key));
  return { name, variables, secretKeys };
}

export function limitWarnings(warnings: readonly string[]): string[] {
  const hiddenCount = warnings.length - MAX_WARNING_COUNT;
  const shownWarnings = warnings.slice(0, MAX_WARNING_COUNT);
  return hiddenCount > 0 ? [...shownWarnings, `And ${hiddenCount} more like these`] : shownWarnings;
}

export function applyLimits(description: ApiDescription): ApiFile {
  const endpoints = new Map<string, EndpointFields>();
  const skipped: SkippedOperation[] = [];
  const warnings = [...description.warnings];
  let importedLength = 0;

  for (const operation of description.operations) {
    const methodName = operation.method.trim().toUpperCase();
    const method = HTTP_METHODS.find((candidate) => candidate === methodName);
    const path = replaceUnstorable(operation.path.trim());
    const key = formatEndpoint({ method: methodName, path });
    const label = limitLine(path ? key : operation.summary || "Unnamed request", MAX_LABEL_LENGTH);
    if (path === "") skipped.push({ label, reason: "no-url" });
    else if (!method) skipped.push({ label, reason: "method" });
    else if (path.length > LIMITS.urlLength) skipped.push({ label, reason: "path-length" });
    else if (endpoints.has(key))
      skipped.push({
        label: formatSkippedLabel({ ...operation, method, path }),
        reason: "repeated",
      });
    else {
      const endpoint = limitEndpoint({ ...operation, method, path }, (omittedPart) =>
        warnings.push(`${label}: left out ${omittedPart}`),
      );
      endpoints.set(key, endpoint);
      importedLength += estimateJsonLength(endpoint);
    }
    checkImportedLength(importedLength);
  }

  const environments = description.environments.map((environment) =>
    limitEnvironment(environment, warnings),
  );
  return {
    name: limitLine(description.name, LIMITS.nameLength) || "Imported",
    endpoints: [...endpoints.values()],
    skipped,
    environments,
    warnings: limitWarnings(warnings),
  };
}
