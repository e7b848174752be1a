import type { SyncClient } from "@taptrail/client/sync-client";
import type { CallOptions } from "@taptrail/client/transport/backend";
import { ApiError } from "@taptrail/protocol/errors";
import {
  IMPORT_LIMITS,
  importApiFileRoute,
  OVERSIZE_FILE_DETAIL,
  UNREADABLE_FILE_MESSAGE,
  type ImportSummary,
} from "@taptrail/protocol/routes/api-docs";
import type { ImportFile } from "./bundle-files";
import { createUploadForm } from "./create-upload-form";

/** Covers a slow upload, the server's queue and its own timeout. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

/** Imports `file`, and applies the server's change to the local document without waiting for the socket. */
export async function uploadApiFile(
  client: SyncClient,
  projectId: string,
  file: ImportFile,
  options: Pick<CallOptions, "signal" | "onUploadProgress">,
): Promise<ImportSummary> {
  if (file.size > IMPORT_LIMITS.fileBytes)
    throw new ApiError("invalid", UNREADABLE_FILE_MESSAGE, { detail: OVERSIZE_FILE_DETAIL });
  const { form, dispose } = await createUploadForm(file);
  const { change, ...summary } = await client.backend
    .call(
      importApiFileRoute,
      { params: { id: projectId } },
      { ...options, rawBody: form, timeoutMs: REQUEST_TIMEOUT_MS },
    )
    .finally(dispose);
  if (change) client.documents.receiveChange(change);
  return summary;
}
