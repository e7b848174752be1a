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
const BAND_HEIGHT = 24;
const SEAM_TOP = 400;
/** A seam lets the white ground through, which lifts a row of this dark page by far more. */
const MAX_BRIGHTNESS_EXCESS = 12;

const DEVICES = {
  "a 3x phone": { ...TOUCH_DEVICE, deviceScaleFactor: 3 },
  "a phone of fractional scale": {
    ...TOUCH_DEVICE,
    viewport: { width: 412, height: 915 },
    deviceScaleFactor: 2.625,
  },
  "a desktop": MOUSE_DEVICE,
};

async function readBrightestRow(image) {
  const { data, info } = await image
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const rowMeans = Array.from(
    { length: info.height },
    (_, row) =>
      data.subarray(row * info.width, (row + 1) * info.width).reduce((sum, value) => sum + value) /
      info.width,
  );
  return Math.max(...rowMeans);
}

for (const [playerName, openProject] of Object.entries({
  Play: openAppPlay,
  "a link": openShareLink,
})) {
  const test = createPlayTest(openProject);
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    test.describe(() => {
      test.skip(!SAMPLES_DIRECTORY, "SAMPLES_DIR is not set");
      test.use(device);

      test(`the 1170x43845 page scrolls with no seams in ${playerName} on ${deviceName}`, async ({
        page,
        play,
        surface,
      }) => {
        const image = await readFile(join(SAMPLES_DIRECTORY, "images/tall/full-page.png"));
        await play({ Page: { image } });
        const source = await sharp(image).greyscale().removeAlpha().raw().toBuffer();
        const box = await surface.locator.boundingBox();
        const scale = box.width / SIZE.width;

        for (const tile of listTiles(SIZE).slice(1)) {
          const seamPx = tile.y * SIZE.height;
          // The source band is the wider one, so that a scroll offset's rounding cannot matter.
          const sourceBand = {
            left: 0,
            width: SIZE.width,
            top: Math.round(seamPx - BAND_HEIGHT / scale),
            height: Math.round((2 * BAND_HEIGHT) / scale),
          };
          const expectedBrightness = await readBrightestRow(
            sharp(source, { raw: { ...SIZE, channels: 1 } }).extract(sourceBand),
          );
          const clip = { ...box, y: box.y + SEAM_TOP - BAND_HEIGHT / 2, height: BAND_HEIGHT };

          await surface.scrollTo(seamPx * scale - SEAM_TOP);

          await expect
            .poll(async () => readBrightestRow(sharp(await page.screenshot({ clip }))), tile.name)
            .toBeLessThan(expectedBrightness + MAX_BRIGHTNESS_EXCESS);
          expect(await surface.locator.locator("img").count()).toBeLessThanOrEqual(5);
        }
      });
    });
  }
}
