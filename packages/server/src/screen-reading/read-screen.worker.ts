import { readScreen, type ScreenInput } from "@taptrail/core/screen-reading/read-screen";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import { recognizeWords, startTesseract } from "./recognize-words";

const tesseract = await startTesseract();

export default function runReadingTask(input: ScreenInput): Promise<ScreenReading> {
  return readScreen(input, (pixels, size) => recognizeWords(tesseract, pixels, size));
}
