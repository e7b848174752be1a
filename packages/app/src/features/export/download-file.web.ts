import { downloadBlob } from "@taptrail/client/transport/download";
import type { Account } from "@/data/open-account";
import type { FileDownload } from "./download-file";
import { saveBlob } from "./save-blob.web";

export async function downloadFile(account: Account, download: FileDownload): Promise<void> {
  saveBlob(await downloadBlob(account, download), download.fileName);
}
