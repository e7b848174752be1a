import {
  DEFAULT_ENDPOINT_FIELDS,
  ENDPOINT_LIMITS,
  headerSchema,
  HTTP_METHODS,
  paramSchema,
  type EndpointFields,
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
const MAX_LABEL_LENGTH = 200;
const MAX_WARNING_COUNT = 20;
/** Path segments that say nothing about the resource: "api", a version or a placeholder. */
const GENERIC_SEGMENT_PATTERN = /^(?:api|v?\d[\d.]*|[{:].*|)$/i;

/** A file's content within the protocol's limits. No two endpoints have the same method and path. */
export interface ApiFile {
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
    ...DEFAULT_ENDPOINT_FIELDS,
    method: operation.method,
    path: operation.path,
    server: limitLine(operation.server, LIMITS.urlLength),
    summary: limitLine(operation.summary, ENDPOINT_LIMITS.summaryLength),
    tag: limitLine(operation.tag.trim() || (pathTag ?? ""), LIMITS.nameLength),
    headers: limitEntries(
      operation.headers,
      { schema: headerSchema, noun: "header", maxCount },
      reportOmission,
    ),
    params: limitEntries(
      operation.params,
      { schema: paramSchema, noun: "param", maxCount },
      reportOmission,
    ),
    bodyExample: limitExample(operation.bodyExample, reportOmission),
    responseExample: limitExample(operation.responseExample, reportOmission),
  };
}

function limitEnvironment(environment: EnvironmentFields, warnings: string[]): EnvironmentFields {
  const name = limitLine(environment.name, LIMITS.nameLength) || "Imported";
  const entries = limitEntries(
    listVariableEntries(environment.variables),
    { schema: variableSchema, noun: "variable", maxCount: MAX_VARIABLE_COUNT },
    (omittedPart) => warnings.push(`${name}: left out ${omittedPart}`),
  );
  return { name, variables: Object.fromEntries(entries.map(({ key, value }) => [key, value])) };
}

function limitWarnings(warnings: readonly string[]): string[] {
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
    else if (endpoints.has(key)) skipped.push({ label, reason: "repeated" });
    else {
      const endpoint = limitEndpoint({ ...operation, method, path }, (omittedPart) =>
        warnings.push(`${label}: left out ${omittedPart}`),
      );
      endpoints.set(key, endpoint);
      importedLength += JSON.stringify(endpoint).length;
    }
    if (importedLength > MAX_IMPORTED_LENGTH) {
      throw new UnreadableFileError(
        "Its endpoints and examples are too large to import at once. Split it into several files.",
      );
    }
  }

  const environments = description.environments.map((environment) =>
    limitEnvironment(environment, warnings),
  );
  return {
    endpoints: [...endpoints.values()],
    skipped,
    environments,
    warnings: limitWarnings(warnings),
  };
}
