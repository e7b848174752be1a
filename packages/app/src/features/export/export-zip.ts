import { buildRoutePath } from "@taptrail/client/transport/route-path";
import { exportZipRoute, ZIP_MEDIA_TYPE } from "@taptrail/protocol/routes/export";
import { downloadFile } from "./download-file";
import type { ExportJob } from "./export-job";

export function exportZip({ account, view, ...download }: ExportJob): Promise<void> {
  return downloadFile(account, {
    ...download,
    path: buildRoutePath(exportZipRoute, { id: view.project.id }),
    mediaType: ZIP_MEDIA_TYPE,
    uti: "public.zip-archive",
  });
}
