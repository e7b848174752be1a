import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { listTiles } from "@taptrail/core/images/renditions";
import sharp from "sharp";
import { MOUSE_DEVICE, TOUCH_DEVICE } from "../browser/support/devices";
import { expect } from "../browser/support/fixtures";
import { openAppPlay, openShareLink } from "../browser/support/open-players";
import { createPlayTest } from "../browser/support/play-scenarios";
import { SAMPLES_DIRECTORY } from "../support/samples";

const SIZE = { width: 1170, height: 43_845 };
/** The part of the surface that is compared, in points. Each tile's edge is scrolled to its middle. */
const BAND = { top: 200, height: 400 };
const MAX_SHIFT_PX = 8;
/** A seam lets the white ground through, which lifts a row of this dark page by far more. */
const BRIGHTNESS_TOLERANCE = 12;

const PLAYERS = { Play: openAppPlay, "a link": openShareLink };
const DEVICES = {
  "a 3x phone": { ...TOUCH_DEVICE, deviceScaleFactor: 3 },
  "a phone of fractional scale": {
    ...TOUCH_DEVICE,
    viewport: { width: 412, height: 915 },
    deviceScaleFactor: 2.625,
  },
  "a desktop": MOUSE_DEVICE,
};

async function readRowBrightness(image: Buffer) {
  const { data, info } = await sharp(image)
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Array.from(
    { length: info.height },
    (_, row) =>
      data.subarray(row * info.width, (row + 1) * info.width).reduce((sum, value) => sum + value) /
      info.width,
  );
}

/** The indexes of `shownRows` that are brighter or darker than every source row near their position. */
function findWrongRows(shownRows: number[], sourceRows: number[], { topPx, heightPx }) {
  return shownRows.flatMap((brightness, index) => {
    const sourceIndex = Math.round(topPx + (index / shownRows.length) * heightPx);
    const nearbyRows = sourceRows.slice(sourceIndex - MAX_SHIFT_PX, sourceIndex + MAX_SHIFT_PX);
    const excess = Math.max(
      brightness - Math.max(...nearbyRows),
      Math.min(...nearbyRows) - brightness,
    );
    return excess > BRIGHTNESS_TOLERANCE ? index : [];
  });
}

for (const [playerName, openProject] of Object.entries(PLAYERS)) {
  const test = createPlayTest(openProject);
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    test.describe(`${playerName} on ${deviceName}`, () => {
      test.skip(!SAMPLES_DIRECTORY, "SAMPLES_DIR is not set");
      test.use(device);

      test("the 1170x43845 page scrolls with no seams", async ({ page, play, surface }) => {
        const image = await readFile(join(SAMPLES_DIRECTORY, "images/tall/full-page.png"));
        const sourceRows = await readRowBrightness(image);
        await play({ Page: { image } });
        const box = await surface.locator.boundingBox();
        const clip = { ...box, y: box.y + BAND.top, height: BAND.height };
        const scale = box.width / SIZE.width;

        for (const tile of listTiles(SIZE).slice(1)) {
          const offset = Math.round(tile.y * SIZE.height * scale - BAND.top - BAND.height / 2);
          const sourceBand = { topPx: (offset + BAND.top) / scale, heightPx: BAND.height / scale };

          await surface.scrollTo(offset);

          await expect
            .poll(
              async () =>
                findWrongRows(
                  await readRowBrightness(await page.screenshot({ clip })),
                  sourceRows,
                  sourceBand,
                ),
              tile.name,
            )
            .toEqual([]);
          expect(await surface.locator.locator("img").count()).toBeLessThanOrEqual(5);
        }
      });
    });
  }
}
