import type { DownloadRequest } from "@taptrail/client/transport/download";
import { listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Account } from "@/data/open-account";
import { prepareExportFile } from "./export-file";

export interface FileDownload extends DownloadRequest {
  fileName: string;
  /** Apple's Uniform Type Identifier for `mediaType`. */
  uti: string;
}

/** Downloads a file from the server, into the share sheet on a phone and to disk in a browser. */
export async function downloadFile(
  { client, serverUrl, storageName, token }: Account,
  { path, fileName, mediaType, uti, signal, onProgress }: FileDownload,
): Promise<void> {
  // The downloader hides the server's message and would save a captive portal's page, so an
  // ordinary call goes first to report a 401 or an unreachable server.
  await client.backend.call(listOrgsRoute, {}, { signal });
  const destination = prepareExportFile(storageName, fileName);
  const file = await File.downloadFileAsync(serverUrl + path, destination, {
    headers: { Authorization: `Bearer ${token}` },
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
  });
  if (signal?.aborted) return;
  await shareAsync(file.uri, { mimeType: mediaType, UTI: uti, dialogTitle: fileName });
}
