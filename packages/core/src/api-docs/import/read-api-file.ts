import type { ApiDescription } from "./api-description";
import { applyLimits, type ApiFile } from "./apply-limits";
import { isRecord, lenientRecordSchema, lenientTextSchema } from "./lenient-schemas";
import { readOpenApi } from "./openapi/read-openapi";
import { readPostmanCollection, readPostmanEnvironment } from "./postman/read-postman";
import { parseJsonText } from "./syntax/parse-json";
import { parseYamlText } from "./syntax/parse-yaml";
import { UnreadableFileError } from "./unreadable-file";

/** TextDecoder drops a byte-order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFileError(
      "It isn't UTF-8 text. Choose a JSON or YAML file that is saved as UTF-8.",
    );
  }
}

function readDescription(data: Record<string, unknown>): ApiDescription {
  if ("openapi" in data || "swagger" in data) {
    const version = lenientTextSchema.parse(data.openapi ?? data.swagger).trim();
    if (/^3(?:\.|$)/.test(version)) return readOpenApi(data, "openapi");
    if (/^2(?:\.|$)/.test(version)) return readOpenApi(data, "swagger");
    throw new UnreadableFileError(
      `Its version is “${version.slice(0, 20)}”. Taptrail reads OpenAPI 3 and Swagger 2.0.`,
    );
  }
  // Postman's API wraps what its app exports bare.
  const wrappedData = data.collection ?? data.environment;
  if (isRecord(wrappedData)) return readDescription(wrappedData);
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

/** Decides the format from the content alone. Throws UnreadableFileError. */
export function readApiFile(bytes: Uint8Array): ApiFile {
  const text = decodeText(bytes);
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) throw new UnreadableFileError("It is empty.");
  const data =
    firstCharacter === "{" || firstCharacter === "[" ? parseJsonText(text) : parseYamlText(text);
  return applyLimits(readDescription(lenientRecordSchema.parse(data)));
}
