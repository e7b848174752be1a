import { ApiError } from "@taptrail/protocol/errors";
import { parseJson } from "@taptrail/protocol/parse-json";
import { errorBodySchema } from "@taptrail/protocol/route";
import axios from "axios";
import { createStatusError, UnreachableError, type ServerAccess } from "./backend";

export interface DownloadRequest {
  path: string;
  /** A response of any other type is an error. */
  mediaType: string;
  signal?: AbortSignal;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** For browsers, which keep a large Blob on disk. */
export async function downloadBlob(
  { serverUrl, token }: ServerAccess,
  { path, mediaType, signal, onProgress }: DownloadRequest,
): Promise<Blob> {
  const { status, data: blob } = await axios
    .get<Blob>(serverUrl + path, {
      headers: { Authorization: `Bearer ${token}` },
      signal,
      responseType: "blob",
      validateStatus: null,
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    })
    .catch((cause: unknown) => {
      throw axios.isCancel(cause) ? cause : new UnreachableError({ cause });
    });
  if (status === 200 && blob.type.startsWith(mediaType)) return blob;
  const body = parseJson(errorBodySchema, await blob.text());
  throw body ? new ApiError(body.code, body.message) : createStatusError(status);
}
