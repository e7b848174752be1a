import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** Extracts with Info-ZIP, which also verifies the checksums. Returns the directory of the contents. */
export function extractZip(bytes: Buffer, outputDirectory: string) {
  const zipPath = join(outputDirectory, "export.zip");
  const contentsDirectory = join(outputDirectory, "export");
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(zipPath, bytes);
  execFileSync("unzip", ["-q", zipPath, "-d", contentsDirectory]);
  return contentsDirectory;
}

/** The text of each page, on one line. */
export function readPdfPages(pdfPath: string) {
  return execFileSync("pdftotext", ["-raw", pdfPath, "-"], { encoding: "utf8" })
    .split("\f")
    .slice(0, -1)
    .map((text) => text.replaceAll("\n", " "));
}

/** A PNG with one pixel a point. */
export function renderPdfPage(pdfPath: string, pageNumber: number) {
  return execFileSync("pdftoppm", [
    "-png",
    "-r",
    "72",
    "-singlefile",
    "-f",
    String(pageNumber),
    pdfPath,
  ]);
}
