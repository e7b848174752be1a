import { getBOMEncoding } from "@exodus/bytes/encoding-lite.js";
import stripJsonComments from "strip-json-comments";
import type { ApiDescription } from "./api-description";
import { applyLimits, type ApiFile } from "./apply-limits";
import { isRecord, lenientRecordSchema, lenientTextSchema } from "./lenient-schemas";
import { readOpenApi } from "./openapi/read-openapi";
import type { DataByPath } from "./openapi/references";
import { readPostmanCollection, readPostmanEnvironment } from "./postman/read-postman";
import { parseJsonText } from "./syntax/parse-json";
import { parseYamlText } from "./syntax/parse-yaml";
import { UnreadableFileError } from "./unreadable-file";

/** TextDecoder drops a byte-order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFileError(
      "It isn't UTF-8 text. Choose a JSON or YAML file that is saved as UTF-8.",
    );
  }
}

function readDescription(data: Record<string, unknown>, files: DataByPath): ApiDescription {
  if ("openapi" in data || "swagger" in data) {
    const version = lenientTextSchema.parse(data.openapi ?? data.swagger).trim();
    if (/^3(?:\.|$)/.test(version)) return readOpenApi(data, "openapi", files);
    if (/^2(?:\.|$)/.test(version)) return readOpenApi(data, "swagger", files);
    throw new UnreadableFileError(
      `Its version is “${version.slice(0, 20)}”. Taptrail reads OpenAPI 3 and Swagger 2.0.`,
    );
  }
  // Postman's API wraps what its app exports bare.
  const wrappedData = data.collection ?? data.environment;
  if (isRecord(wrappedData)) return readDescription(wrappedData, files);
  if ("item" in data) return readPostmanCollection(data);
  if ("values" in data && ("name" in data || "_postman_variable_scope" in data))
    return readPostmanEnvironment(data);
  if ("requests" in data)
    throw new UnreadableFileError(
      "It looks like a Postman v1 collection. Export it again as v2.1.",
    );
  if ("paths" in data)
    throw new UnreadableFileError("It has paths, but no “openapi” field that gives its version.");
  throw new UnreadableFileError("It isn't an OpenAPI, Swagger or Postman file.");
}

/** Parses JSON or YAML. Throws UnreadableFileError. */
export function parseApiFile(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  const start = /\S.?/.exec(text)?.[0];
  if (start === undefined) throw new UnreadableFileError("It is empty.");
  if (start === "//" || start === "/*") return parseJsonText(stripJsonComments(text));
  return /^[[{]/.test(start) ? parseJsonText(text) : parseYamlText(text);
}

/** `files` are those that a `$ref` in `data` may name. Throws UnreadableFileError. */
export function readApiData(data: unknown, files: DataByPath): ApiFile {
  return applyLimits(readDescription(lenientRecordSchema.parse(data), files));
}

/** Decides the format from the content alone. Throws UnreadableFileError. */
export function readApiFile(bytes: Uint8Array): ApiFile {
  return readApiData(parseApiFile(bytes), new Map());
}
