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
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { getDirectedText, PAGE_SIZE, type TextShape } from "@taptrail/core/export/page-model";
import { Asset } from "expo-asset";
import { FONT_FAMILIES } from "@/ui/theme/font-families";
import { createCanvasContext } from "./canvas.web";
import { convertColor } from "./units.web";

/** The measures of a line that the browser draws, in pixels. */
const RASTER = { fontSize: 96, ascent: 120, descent: 48, padding: 8 };

const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** Inter's contextual alternates would turn "->" into an arrow. */
const FONT_OPTIONS = { subset: true, features: { calt: false } };

export type PaintText = (page: PDFPage, shape: TextShape) => Promise<void>;

async function embedFont(pdf: PDFDocument, assetModule: number): Promise<PDFFont> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return pdf.embedFont(await response.arrayBuffer(), FONT_OPTIONS);
}

async function rasterizeText(pdf: PDFDocument, shape: TextShape): Promise<PDFImage> {
  const { color, isBold } = shape;
  const text = getDirectedText(shape);
  const font = `${RASTER.fontSize}px ${isBold ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}`;
  await document.fonts.load(font, text);
  const context = createCanvasContext({ width: 1, height: RASTER.ascent + RASTER.descent });
  context.font = font;
  // Resizing a canvas resets its context, so the font is set again.
  context.canvas.width = Math.ceil(context.measureText(text).width) + RASTER.padding;
  context.font = font;
  context.fillStyle = color;
  context.fillText(text, 0, RASTER.ascent);
  return pdf.embedPng(await (await context.canvas.convertToBlob()).arrayBuffer());
}

function getLeftEdge({ x, anchor }: TextShape, width: number): number {
  return x - width * ANCHOR_FRACTIONS[anchor ?? "start"];
}

/** An invisible glyph carries the text as ActualText, so that it can be searched and copied. */
function paintRasterText(page: PDFPage, shape: TextShape, image: PDFImage, font: PDFFont): void {
  const scale = shape.fontSize / RASTER.fontSize;
  const x = getLeftEdge(shape, image.width * scale);
  const y = PAGE_SIZE.height - shape.baseline;
  page.drawImage(image, { x, y: y - RASTER.descent * scale, ...image.scale(scale) });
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
export async function createTextPainter(pdf: PDFDocument): Promise<PaintText> {
  const [regularFont, boldFont] = await Promise.all([
    embedFont(pdf, Inter_400Regular),
    embedFont(pdf, Inter_600SemiBold),
  ]);
  const interCharacters = new Set(
    regularFont.getCharacterSet().map((codePoint) => String.fromCodePoint(codePoint)),
  );
  const rastersByKey = new Map<string, PDFImage>();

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
    const image = rastersByKey.get(key) ?? (await rasterizeText(pdf, shape));
    rastersByKey.set(key, image);
    paintRasterText(page, shape, image, font);
  };
}
