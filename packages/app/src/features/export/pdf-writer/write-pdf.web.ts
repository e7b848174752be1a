import fontkit from "@cantoo/fontkit";
import { PDFDocument, PDFHexString, type PDFPage } from "@cantoo/pdf-lib";
import { buildPages } from "@taptrail/core/export/build-pages";
import {
  PAGE_SIZE,
  type ImageShape,
  type LinkShape,
  type RectShape,
} from "@taptrail/core/export/page-model";
import { canReadCanvas } from "@taptrail/core/play/browser/read-pixels";
import { ApiError } from "@taptrail/protocol/errors";
import type { ExportJob } from "../export-job";
import { encodeJpeg } from "./canvas.web";
import { createTextPainter } from "./text-painter.web";
import { convertBox, convertColor } from "./units.web";

/** The browser decodes images off the main thread, so several pages are in progress at once. */
const CONCURRENT_PAGE_COUNT = 3;

const CANVAS_BLOCKED_MESSAGE =
  "This browser blocks access to canvas data, which the PDF's images need. Allow it for this site, or use another browser.";

function paintRect(page: PDFPage, { box, radius = 0, fill, stroke }: RectShape): void {
  page.drawRectangle({
    ...convertBox(box),
    rx: radius,
    ry: radius,
    ...(fill && { color: convertColor(fill.color), opacity: fill.opacity }),
    ...(stroke && { borderColor: convertColor(stroke.color), borderWidth: stroke.width }),
  });
}

async function paintImage(page: PDFPage, shape: ImageShape, { account }: ExportJob): Promise<void> {
  const tileUri = await account.imageCache.loadUri(shape.imageKey, shape.tileName);
  page.drawImage(await page.doc.embedJpg(await encodeJpeg(shape, tileUri)), convertBox(shape.box));
}

/** Hexadecimal, because pdf-lib does not escape the parentheses in a literal string. */
function encodeUri(url: string): PDFHexString {
  return PDFHexString.fromBytes(new TextEncoder().encode(new URL(url).href));
}

function addLink(page: PDFPage, { box, destination }: LinkShape): void {
  const { context } = page.doc;
  const { x, y, width, height } = convertBox(box);
  const action =
    "url" in destination
      ? { S: "URI", URI: encodeUri(destination.url) }
      : { S: "GoTo", D: [page.doc.getPage(destination.pageNumber - 1).ref, "Fit"] };
  const annotation = context.obj({
    Type: "Annot",
    Subtype: "Link",
    Rect: [x, y, x + width, y + height],
    Border: [0, 0, 0],
    A: action,
  });
  page.node.addAnnot(context.register(annotation));
}

export async function writePdf(job: ExportJob): Promise<Blob> {
  if (!canReadCanvas()) throw new ApiError("unavailable", CANVAS_BLOCKED_MESSAGE);
  const { view, signal, onProgress } = job;
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(view.project.name, { showInWindowTitleBar: true });
  pdf.setCreator("Taptrail");
  const paintText = await createTextPainter(pdf);
  // A link needs its target page, so every page exists before any is painted.
  view.screens.forEach(() => pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]));

  const remainingPages = buildPages(view);
  let startedCount = 0;
  let finishedCount = 0;
  async function paintRemainingPages(): Promise<void> {
    for (const shapes of remainingPages) {
      signal.throwIfAborted();
      const page = pdf.getPage(startedCount++);
      for (const shape of shapes) {
        if (shape.type === "rect") paintRect(page, shape);
        else if (shape.type === "link") addLink(page, shape);
        else if (shape.type === "text") await paintText(page, shape);
        else await paintImage(page, shape, job);
      }
      onProgress(++finishedCount / view.screens.length);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, paintRemainingPages));
  return new Blob([new Uint8Array(await pdf.save())], { type: "application/pdf" });
}
