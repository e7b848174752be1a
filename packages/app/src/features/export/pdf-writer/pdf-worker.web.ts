import fontkit from "@cantoo/fontkit";
import { PDFDocument, PDFHexString, type PDFPage } from "@cantoo/pdf-lib";
import {
  PAGE_SIZE,
  type ImageShape,
  type LinkShape,
  type RectShape,
  type Shape,
} from "@taptrail/core/export/page-model";
import { expose, proxy, type ProxyMarked } from "comlink";
import { createTextPainter, type FontFiles, type RasterizeText } from "./text-painter.web";
import { convertBox, convertColor } from "./units.web";

export type EncodedShape = Exclude<Shape, ImageShape> | (ImageShape & { jpeg: ArrayBuffer });

interface PdfOptions {
  title: string;
  pageCount: number;
  fonts: FontFiles;
}

interface PdfWriter {
  paintPage(pageIndex: number, shapes: EncodedShape[]): Promise<void>;
  saveFile(): Promise<Blob>;
}

function paintRect(page: PDFPage, { box, radius = 0, fill, stroke }: RectShape): void {
  page.drawRectangle({
    ...convertBox(box),
    rx: radius,
    ry: radius,
    ...(fill && { color: convertColor(fill.color), opacity: fill.opacity }),
    ...(stroke && { borderColor: convertColor(stroke.color), borderWidth: stroke.width }),
  });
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

async function createPdfWriter(
  { title, pageCount, fonts }: PdfOptions,
  rasterizeText: RasterizeText,
): Promise<PdfWriter & ProxyMarked> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setCreator("Taptrail");
  const paintText = await createTextPainter(pdf, fonts, rasterizeText);
  // A link needs its target page, so every page exists before any is painted.
  for (let index = 0; index < pageCount; index++) pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);

  return proxy<PdfWriter>({
    async paintPage(pageIndex, shapes) {
      const page = pdf.getPage(pageIndex);
      for (const shape of shapes) {
        if (shape.type === "rect") paintRect(page, shape);
        else if (shape.type === "link") addLink(page, shape);
        else if (shape.type === "text") await paintText(page, shape);
        else page.drawImage(await pdf.embedJpg(shape.jpeg), convertBox(shape.box));
      }
    },
    async saveFile() {
      // pdf-lib would otherwise pause for timers, which only a main thread needs.
      const bytes = await pdf.save({ objectsPerTick: Infinity });
      return new Blob([new Uint8Array(bytes)], { type: "application/pdf" });
    },
  });
}

export type CreatePdfWriter = typeof createPdfWriter;

expose(createPdfWriter);
