import type { Page } from "@playwright/test";
import { listTiles } from "@taptrail/core/images/renditions";
import sharp from "sharp";
import { expect } from "./fixtures";
import { getPlaySurface } from "./play-surface";

/** The rows that are compared, on each side of a tile boundary. */
const MARGIN_PX = 12;
const BOUNDARY_OFFSET_PX = 300;
/** Lossy encoding and resampling stay below this; a gap does not. */
const MAX_ROW_ERROR = 6;

async function readRowBrightness(image: Buffer, top: number, width: number) {
  const band = sharp(image).extract({ left: 0, top, width, height: 2 * MARGIN_PX });
  const pixels = await band.removeAlpha().greyscale().raw().toBuffer();
  return Array.from({ length: 2 * MARGIN_PX }, (_, row) => {
    const rowPixels = pixels.subarray(row * width, (row + 1) * width);
    return rowPixels.reduce((sum, value) => sum + value, 0) / width;
  });
}

/** A tile can lie a fraction of a pixel off the grid, which blends a row with its neighbour. */
function getRowError(value: number, expectedRows: number[], row: number) {
  const nearbyRows = expectedRows.slice(Math.max(row - 1, 0), row + 2);
  return Math.max(Math.min(...nearbyRows) - value, value - Math.max(...nearbyRows), 0);
}

/** Scrolls Play to each tile boundary, and compares the rows around it with the `original` file. */
export async function expectNoSeams(page: Page, original: Buffer) {
  const surface = getPlaySurface(page);
  const clip = await surface.locator.boundingBox();
  const width = Math.round(clip.width);
  const { data: expectedImage, info } = await sharp(original)
    .resize(width)
    .toBuffer({ resolveWithObject: true });

  for (const tile of listTiles(await sharp(original).metadata()).slice(1)) {
    const boundaryPx = Math.round(tile.y * info.height);
    await surface.scrollTo(boundaryPx - BOUNDARY_OFFSET_PX);
    const visibleTop = boundaryPx - MARGIN_PX - (await surface.readScrollOffset());
    const expectedRows = await readRowBrightness(expectedImage, boundaryPx - MARGIN_PX, width);
    const measureRowError = async () => {
      const rows = await readRowBrightness(await page.screenshot({ clip }), visibleTop, width);
      return Math.max(...rows.map((value, row) => getRowError(value, expectedRows, row)));
    };
    await expect.poll(measureRowError, { message: tile.name }).toBeLessThan(MAX_ROW_ERROR);
  }
}
