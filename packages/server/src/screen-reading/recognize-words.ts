import { createRequire } from "node:module";
import { dirname } from "node:path";
import type { Size } from "@taptrail/core/geometry/rect";
import type { RecognizedWord } from "@taptrail/core/screen-reading/phrases";
import Tesseract from "tesseract.js";

const require = createRequire(import.meta.url);
const LANGUAGE_FILE = require.resolve("@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz");

export async function startTesseract(): Promise<Tesseract.Worker> {
  const worker = await Tesseract.createWorker("eng", Tesseract.OEM.LSTM_ONLY, {
    // Without these two, tesseract.js downloads its data and writes it to the working directory.
    langPath: dirname(LANGUAGE_FILE),
    cacheMethod: "none",
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SPARSE_TEXT,
    tessedit_do_invert: "0",
    user_defined_dpi: "200",
    // A path in Tesseract's in-memory file system, which keeps its diagnostics out of the log.
    debug_file: "/dev/null",
  });
  return worker;
}

/** The lines of words in `pixels`, which are 8-bit gray. Rectangles are in pixels. */
export async function recognizeWords(
  worker: Tesseract.Worker,
  pixels: Uint8Array,
  { width, height }: Size,
): Promise<RecognizedWord[][]> {
  const pgmFile = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  const { data } = await worker.recognize(pgmFile, {}, { text: false, blocks: true });
  const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
  return paragraphs
    .flatMap((paragraph) => paragraph.lines)
    .map((line) =>
      line.words.map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
        text,
        confidence,
        x: x0,
        y: y0,
        w: x1 - x0,
        h: y1 - y0,
      })),
    );
}
