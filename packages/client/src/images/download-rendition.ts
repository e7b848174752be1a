import type { RenditionName } from "@taptrail/core/images/renditions";
import { idSchema } from "@taptrail/protocol/fields";
import { getRenditionRoute, ORG_ID_HEADER } from "@taptrail/protocol/routes/media";
import axios from "axios";
import type { FileContent } from "../storage/file-store";
import { createStatusError, UnreachableError, type ServerAccess } from "../transport/backend";
import { buildRoutePath } from "../transport/route-path";

const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface DownloadedRendition extends FileContent {
  orgId: string;
}

export type DownloadRendition = (
  imageKey: string,
  name: RenditionName,
  signal: AbortSignal,
) => Promise<DownloadedRendition>;

export function createDownloader({ serverUrl, token }: ServerAccess): DownloadRendition {
  const client = axios.create({
    baseURL: serverUrl,
    headers: { Authorization: `Bearer ${token}` },
    responseType: "arraybuffer",
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return async (key, name, signal) => {
    try {
      const url = buildRoutePath(getRenditionRoute, { key, name });
      const { data, headers } = await client.get<ArrayBuffer>(url, { signal });
      // A captive portal's 200 has no such header, so its page is never cached as an image.
      const orgId = idSchema.parse(headers[ORG_ID_HEADER.toLowerCase()]);
      return { orgId, bytes: new Uint8Array(data), mediaType: "image/webp" };
    } catch (cause) {
      const status = axios.isAxiosError(cause) ? cause.response?.status : undefined;
      throw status ? createStatusError(status, cause) : new UnreachableError({ cause });
    }
  };
}
