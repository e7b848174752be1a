import { readFile } from "node:fs/promises";
import type { ApiFile } from "@taptrail/core/api-docs/import/apply-limits";
import { readApiUpload } from "@taptrail/core/api-docs/import/read-api-upload";
import { UnreadableFileError } from "@taptrail/core/api-docs/import/unreadable-file";

/** A refusal is a value, because an error loses its class between threads. */
export type ReadOutcome = { type: "read"; files: ApiFile[] } | { type: "refused"; cause: string };

export default async function readUploadedFile(filePath: string): Promise<ReadOutcome> {
  try {
    return { type: "read", files: readApiUpload(await readFile(filePath)) };
  } catch (error) {
    if (error instanceof UnreadableFileError) return { type: "refused", cause: error.message };
    throw error;
  }
}
