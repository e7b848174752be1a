import { IMPORT_LIMITS } from "@taptrail/protocol/routes/api-docs";
import { ZIP_LIMITS, type ImageProblem } from "../../images/image-problem";
import { listZipEntries, type ZipEntry } from "../../images/zip-archive";
import { formatCount } from "../../text/format";
import { API_FILE_NAME_PATTERN } from "./file-bundle";
import {
  checkImportedLength,
  checkOperationCount,
  limitWarnings,
  type ApiFile,
} from "./apply-limits";
import { isRecord } from "./lenient-schemas";
import { makeReferencesAbsolute } from "./openapi/references";
import { parseApiFile, readApiData, readApiFile } from "./read-api-file";
import { UnreadableFileError } from "./unreadable-file";

const EMPTY_CAUSE = "It holds no OpenAPI, Swagger or Postman file.";
const OVERSIZE_CAUSE = "Its files are larger than 20 MB when unpacked.";
const ZIP_CAUSES: Partial<Record<ImageProblem, string>> = {
  "zip-empty": EMPTY_CAUSE,
  "zip-too-many-files": `It holds more than ${formatCount(ZIP_LIMITS.fileCount, "file")}.`,
  "zip-too-many-bytes": OVERSIZE_CAUSE,
};
const DAMAGED_CAUSE = "It is a damaged ZIP. Make it again.";

function isZip([first, second, third]: Uint8Array): boolean {
  return first === 0x50 && second === 0x4b && (third === 3 || third === 5);
}

function listApiEntries(archive: Uint8Array): ZipEntry[] {
  const entries = listZipEntries(archive);
  if ("problem" in entries)
    throw new UnreadableFileError(ZIP_CAUSES[entries.problem] ?? DAMAGED_CAUSE);
  const apiEntries = entries.filter(({ path }) => API_FILE_NAME_PATTERN.test(path));
  if (apiEntries.reduce((byteCount, { size }) => byteCount + size, 0) > IMPORT_LIMITS.fileBytes)
    throw new UnreadableFileError(OVERSIZE_CAUSE);
  return apiEntries.sort((first, second) => first.path.localeCompare(second.path));
}

function inflateEntry(entry: ZipEntry): Uint8Array {
  try {
    return entry.readBytes();
  } catch {
    throw new UnreadableFileError(DAMAGED_CAUSE);
  }
}

/** False for a fragment that a description refers to, and for a file such as `package.json`. */
function isWholeFile(data: Record<string, unknown>): boolean {
  const version = data.openapi ?? data.swagger;
  const content = [data.collection, data.environment].find(isRecord) ?? data;
  return (
    (version !== undefined && typeof version !== "object") ||
    Array.isArray(content.item) ||
    (typeof content.name === "string" && Array.isArray(content.values ?? content.requests))
  );
}

function readArchive(archive: Uint8Array): ApiFile[] {
  const problems: string[] = [];
  function attemptRead<Result>(path: string, read: () => Result): Result | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
      problems.push(`${path.slice(0, 200)}: ${error.message}`);
      return undefined;
    }
  }

  const dataByPath = new Map<string, unknown>();
  for (const entry of listApiEntries(archive)) {
    const bytes = inflateEntry(entry);
    const data = attemptRead(entry.path, () => parseApiFile(bytes));
    makeReferencesAbsolute(data, entry.path);
    dataByPath.set(entry.path, data);
  }

  const files: ApiFile[] = [];
  let importedLength = 0;
  let operationCount = 0;
  for (const [path, data] of dataByPath) {
    const file =
      isRecord(data) && isWholeFile(data) && attemptRead(path, () => readApiData(data, dataByPath));
    if (!file) continue;
    files.push(file);
    importedLength += JSON.stringify(file).length;
    operationCount += file.endpoints.length + file.skipped.length;
    checkImportedLength(importedLength);
    checkOperationCount(operationCount);
  }
  // Environments come last, so that they combine with the collections.
  const [firstFile, ...otherFiles] = [
    ...files.filter((file) => file.endpoints.length > 0),
    ...files.filter((file) => file.endpoints.length === 0),
  ];
  if (!firstFile) throw new UnreadableFileError(problems[0] ?? EMPTY_CAUSE);
  if (files.length > IMPORT_LIMITS.apiFileCount) {
    throw new UnreadableFileError(
      `It holds more than ${IMPORT_LIMITS.apiFileCount} descriptions, collections and environments.`,
    );
  }
  const warnings = [
    ...firstFile.warnings,
    ...limitWarnings(problems.map((text) => `Left out ${text}`)),
  ];
  return [{ ...firstFile, warnings }, ...otherFiles];
}

/** Reads one file, or each description, collection and environment in a ZIP. Throws UnreadableFileError. */
export function readApiUpload(bytes: Uint8Array): ApiFile[] {
  return isZip(bytes) ? readArchive(bytes) : [readApiFile(bytes)];
}
