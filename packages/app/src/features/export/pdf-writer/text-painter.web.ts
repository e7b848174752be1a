import {
  endMarkedContent,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  type PDFDocument,
  type PDFFont,
  type PDFImage,
  type PDFPage,
} from "@cantoo/pdf-lib";
import { PAGE_SIZE, type TextShape } from "@taptrail/core/export/page-model";
import type { TextRaster } from "./text-raster.web";
import { convertColor } from "./units.web";

const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** Inter's contextual alternates would turn "->" into an arrow. */
const FONT_OPTIONS = { subset: true, features: { calt: false } };

export type PaintText = (page: PDFPage, shape: TextShape) => Promise<void>;

export type RasterizeText = (shape: TextShape) => Promise<TextRaster>;

export interface FontFiles {
  regular: ArrayBuffer;
  bold: ArrayBuffer;
}

interface EmbeddedRaster extends Omit<TextRaster, "png"> {
  image: PDFImage;
}

async function embedRaster(
  pdf: PDFDocument,
  { png, ...metrics }: TextRaster,
): Promise<EmbeddedRaster> {
  return { ...metrics, image: await pdf.embedPng(png) };
}

function getLeftEdge({ x, anchor }: TextShape, width: number): number {
  return x - width * ANCHOR_FRACTIONS[anchor ?? "start"];
}

/** An invisible glyph carries the text as ActualText, so that it can be searched and copied. */
function paintRasterText(
  page: PDFPage,
  shape: TextShape,
  { image, fontSize, descent }: EmbeddedRaster,
  font: PDFFont,
): void {
  const scale = shape.fontSize / fontSize;
  const x = getLeftEdge(shape, image.width * scale);
  const y = PAGE_SIZE.height - shape.baseline;
  page.drawImage(image, { x, y: y - descent * scale, ...image.scale(scale) });
  const properties = page.doc.context.obj({ ActualText: PDFHexString.fromText(shape.text) });
  page.pushOperators(
    PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
      PDFName.of("Span"),
      properties.toString(),
    ]),
  );
  page.drawText("x", { x, y, font, size: shape.fontSize, opacity: 0 });
  page.pushOperators(endMarkedContent());
}

/** Sets text in Inter, and has the browser draw a line that Inter or pdf-lib's shaping cannot. */
export async function createTextPainter(
  pdf: PDFDocument,
  fonts: FontFiles,
  rasterizeText: RasterizeText,
): Promise<PaintText> {
  const [regularFont, boldFont] = await Promise.all([
    pdf.embedFont(fonts.regular, FONT_OPTIONS),
    pdf.embedFont(fonts.bold, FONT_OPTIONS),
  ]);
  const interCharacters = new Set(
    regularFont.getCharacterSet().map((codePoint) => String.fromCodePoint(codePoint)),
  );
  const rastersByKey = new Map<string, EmbeddedRaster>();

  return async (page, shape) => {
    const font = shape.isBold ? boldFont : regularFont;
    const text = shape.text.normalize("NFC");
    if (!/\p{M}/u.test(text) && [...text].every((character) => interCharacters.has(character))) {
      page.drawText(text, {
        x: getLeftEdge(shape, font.widthOfTextAtSize(text, shape.fontSize)),
        y: PAGE_SIZE.height - shape.baseline,
        font,
        size: shape.fontSize,
        color: convertColor(shape.color),
      });
      return;
    }
    const key = JSON.stringify([text, shape.color, shape.isBold, shape.isRightToLeft]);
    const raster = rastersByKey.get(key) ?? (await embedRaster(pdf, await rasterizeText(shape)));
    rastersByKey.set(key, raster);
    paintRasterText(page, shape, raster, font);
  };
}
