import { readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { inspectImage } from "@taptrail/core/images/inspect-image";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import {
  fetchRendition,
  getColorDistance,
  postImage,
  readPixel,
  uploadImage,
} from "../support/images";
import { SAMPLES_DIRECTORY } from "../support/samples";
import { useTestServer } from "../support/use-test-server";

const readSample = (path) => readFileSync(join(SAMPLES_DIRECTORY, "images", path));

const samples = Object.entries(
  SAMPLES_DIRECTORY ? JSON.parse(readSample("expected.json")).files : {},
);
const acceptedSamples = samples.filter(([, { accept }]) => accept);
const refusedPaths = samples.flatMap(([path, { accept }]) => (accept ? [] : path));
const listPaths = (pattern) =>
  acceptedSamples.flatMap(([path]) => (pattern.test(path) ? path : []));

const admin = await createAdmin(await useTestServer());

async function fetchFirstTile(path) {
  return fetchRendition(admin, (await uploadImage(admin, readSample(path))).imageKey);
}

/** The mean colours of a 4 x 4 grid over a grey background, which lossy encoding preserves. */
async function readColorGrid(bytes) {
  // Decoded at full size first, since JPEG and WebP each shrink on load in their own way.
  const png = await sharp(bytes).flatten({ background: "gray" }).png().toBuffer();
  return [...(await sharp(png).resize(4, 4, { fit: "fill" }).raw().toBuffer())];
}

describe.skipIf(!SAMPLES_DIRECTORY)("sample images", () => {
  test.each(acceptedSamples)("the server measures %s", async (path, { width, height }) => {
    expect(await uploadImage(admin, readSample(path))).toMatchObject({ width, height });
  });

  test.each(acceptedSamples)("the app measures %s", (path, { format, width, height }) => {
    expect(inspectImage(readSample(path))).toEqual({ imageFormat: format, width, height });
  });

  test.each(refusedPaths)("the server refuses %s", async (path) => {
    const { status, body } = await postImage(admin, readSample(path), { fileName: basename(path) });
    expect([status, body.message]).toEqual([
      422,
      `“${basename(path)}” isn't a PNG or JPG. Export it as one of those.`,
    ]);
  });

  test.each(refusedPaths)("the app refuses %s", (path) => {
    expect(inspectImage(readSample(path))).toEqual({ problem: "unsupported-format" });
  });

  test.each(listPaths(/^exif/))("%s is served upright", async (path) => {
    const expected = await readColorGrid(readSample("exif/portrait-1.jpg"));
    const actual = await readColorGrid(await fetchFirstTile(path));
    expect(getColorDistance(actual, expected)).toBeLessThan(6);
  });

  // Chroma subsampling shifts the mean of the one-pixel stripes in g25n2c08.png.
  test.each(listPaths(/^(pngsuite(?!\/g25)|colour|jpeg|screens)/))(
    "%s keeps its colours",
    async (path) => {
      const expected = await readColorGrid(readSample(path));
      const actual = await readColorGrid(await fetchFirstTile(path));
      expect(getColorDistance(actual, expected)).toBeLessThan(12);
    },
  );

  test.each([
    ["colour/p3-red.png", "red", [4, 4], [255, 0, 0]],
    ["colour/profile-dropped-detector.jpg", "red at its word", [500, 30], [255, 0, 0]],
    ["colour/profile-dropped-detector.jpg", "green at its word", [20, 780], [0, 255, 0]],
    ["colour/profile-dropped-detector.jpg", "blue at its word", [980, 780], [0, 0, 255]],
    ["pngsuite/g25n2c08.png", "red in its corner", [1, 0], [255, 0, 0]],
    ["jpeg/cmyk.jpg", "white in the sky", [190, 20], [255, 255, 255]],
  ])("%s is %s", async (path, _description, [left, top], expected) => {
    const pixel = await readPixel(await fetchFirstTile(path), left, top);
    expect(getColorDistance(pixel, expected)).toBeLessThan(30);
  });
});
