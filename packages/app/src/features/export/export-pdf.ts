import { buildPages } from "@taptrail/core/export/build-pages";
import { listImageShapes, PAGE_SIZE, type ImageShape } from "@taptrail/core/export/page-model";
import { renderPageSvg, renderPrintHtml } from "@taptrail/core/export/print-html";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { encodeJpegUri } from "./encode-jpeg";
import { prepareExportFile } from "./export-file";
import type { ExportJob } from "./export-job";

async function renderPages({ account, view, signal, onProgress }: ExportJob): Promise<string[]> {
  const pageSvgs: string[] = [];
  for (const page of buildPages(view)) {
    if (signal.aborted) break;
    const imageUris = new Map<ImageShape, string>();
    for (const shape of listImageShapes(page)) {
      const tileUri = await account.imageCache.loadUri(shape.imageKey, shape.tileName);
      imageUris.set(shape, await encodeJpegUri(shape, tileUri));
    }
    pageSvgs.push(renderPageSvg(page, pageSvgs.length + 1, imageUris));
    onProgress(pageSvgs.length / view.screens.length);
  }
  return pageSvgs;
}

export async function exportPdf(job: ExportJob): Promise<void> {
  const { account, view, fileName, signal } = job;
  const pageSvgs = await renderPages(job);
  if (signal.aborted) return;
  const html = renderPrintHtml(view.project.name, pageSvgs);
  const { uri, numberOfPages } = await printToFileAsync({ html, ...PAGE_SIZE, textZoom: 100 });
  const printedFile = new File(uri);
  if (signal.aborted) return printedFile.delete();

  const exportFile = prepareExportFile(account.storageName, fileName);
  await printedFile.move(exportFile);
  // iOS may add a blank last page, so only a shortfall shows that screens are missing.
  // Android only estimates `numberOfPages`, from the height of a view that was never laid out.
  if (Platform.OS === "ios" && numberOfPages < pageSvgs.length)
    throw new Error(`expo-print produced ${numberOfPages} pages, expected ${pageSvgs.length}`);
  await shareAsync(exportFile.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: fileName,
  });
}
