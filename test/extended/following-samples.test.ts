import { join } from "node:path";
import locateRegions from "@taptrail/server/image-analysis/locate-regions.worker";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { decodeImagePair } from "../support/image-pairs";
import { SAMPLES_DIRECTORY } from "../support/samples";
import { isOnControl } from "../support/screen-layouts";

const WIDTH = 1080;
const HEIGHT = 2400;
/** The part of the image that holds the floating button and the tab bar. */
const BOTTOM_HEIGHT = 600;

/** The floating button and the three tabs, with y measured from the bottom. Model-labelled. */
const CONTROLS = [
  [446, 550, 584, 178],
  [0, 300, 360, 200],
  [360, 300, 360, 200],
  [720, 300, 360, 200],
];

const listControls = (height) =>
  CONTROLS.map(([x, y, w, h]) => ({
    x: x / WIDTH,
    y: 1 - y / height,
    w: w / WIDTH,
    h: h / height,
  }));

/** A second export whose list is cut short, or longer with repeated rows. */
async function changeHeight(path, height) {
  const extractRows = (top, rowCount) =>
    sharp(path).extract({ left: 0, width: WIDTH, top, height: rowCount }).toBuffer();
  const listHeight = HEIGHT - BOTTOM_HEIGHT;
  const repeatedRows = { input: await extractRows(1200, 600), left: 0, top: listHeight };
  return sharp({ create: { width: WIDTH, height, channels: 3, background: "white" } })
    .composite([
      { input: await extractRows(0, listHeight), left: 0, top: 0 },
      ...(height > HEIGHT ? [repeatedRows] : []),
      { input: await extractRows(listHeight, BOTTOM_HEIGHT), left: 0, top: height - BOTTOM_HEIGHT },
    ])
    .png()
    .toBuffer();
}

describe.skipIf(!SAMPLES_DIRECTORY)("MedTimer's overview", () => {
  test.each([3000, 1920])(
    "the floating button and the tabs follow to a height of %i, and back",
    async (height) => {
      const first = join(SAMPLES_DIRECTORY, "images/screens-medtimer/1-overview.png");
      const second = await changeHeight(first, height);
      const followRects = async (source, target, rects) =>
        locateRegions({ ...(await decodeImagePair(source, target)), rects }).rects;
      const countFollowed = (rects, controls) =>
        rects.filter((rect, index) => isOnControl(rect, controls[index])).length;

      const movedRects = await followRects(first, second, listControls(HEIGHT));
      expect(countFollowed(movedRects, listControls(height))).toBe(CONTROLS.length);
      const returnedRects = await followRects(second, first, movedRects);
      expect(countFollowed(returnedRects, listControls(HEIGHT))).toBe(CONTROLS.length);
    },
  );
});
