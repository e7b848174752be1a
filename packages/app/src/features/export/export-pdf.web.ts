import type { ExportJob } from "./export-job";
import { saveBlob } from "./save-blob.web";

export async function exportPdf(job: ExportJob): Promise<void> {
  const { writePdf } = await import("./pdf-writer/write-pdf.web");
  const blob = await writePdf(job);
  if (!job.signal.aborted) saveBlob(blob, job.fileName);
}
