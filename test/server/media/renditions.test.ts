import { listTiles, TILE_OVERLAP_PX } from "@taptrail/core/images/renditions";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import {
  fetchRendition,
  getColorDistance,
  readPixel,
  renderImage,
  uploadImage,
} from "../../support/images";
import { useTestServer } from "../../support/use-test-server";

const MAX_LOSSY_ERROR = 4;
const BRICK_RED = [200, 60, 40];

const server = await useTestServer();
const admin = await createAdmin(server);
const brickRedPng = await renderImage({ width: 40, height: 40, color: `rgb(${BRICK_RED})` });
const displayP3Png = await sharp(brickRedPng).withIccProfile("p3").toBuffer();

async function renderFirstTile(image) {
  return fetchRendition(admin, (await uploadImage(admin, image)).imageKey);
}

test("an image taller than WebP allows is served as overlapping tiles", async () => {
  const image = await uploadImage(admin, { width: 20, height: 17_000 });
  const tileHeights = [];
  for (const { name } of listTiles(image)) {
    const tile = await fetchRendition(admin, image.imageKey, name);
    tileHeights.push((await sharp(tile).metadata()).height);
  }
  expect(tileHeights).toEqual([3216, 3216, 3216, 3216, 3216, 1000]);
});

test("the thumbnail of a tall image shows only its top", async () => {
  const shapes = '<rect y="300" width="100%" height="100%" fill="blue"/>';
  const { imageKey } = await uploadImage(admin, { width: 100, height: 2000, color: "red", shapes });
  const thumbnail = await fetchRendition(admin, imageKey, "thumbnail");
  const lastRowPixel = await readPixel(thumbnail, 50, 239);
  expect(getColorDistance(lastRowPixel, [255, 0, 0])).toBeLessThan(MAX_LOSSY_ERROR);
});

test("EXIF orientation is applied to the pixels", async () => {
  const shapes = '<rect width="50%" height="100%" fill="black"/>';
  const leftHalfBlack = await renderImage({ width: 80, height: 40, color: "white", shapes });
  const jpeg = await sharp(leftHalfBlack).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const tile = await renderFirstTile(jpeg);
  expect([await readPixel(tile, 20, 5), await readPixel(tile, 20, 75)]).toEqual([
    [0, 0, 0, 255],
    [255, 255, 255, 255],
  ]);
});

test.each([
  ["Display P3", () => sharp(displayP3Png).keepIccProfile()],
  ["16-bit Display P3", () => sharp(displayP3Png).keepIccProfile().toColourspace("rgb16")],
  ["16-bit untagged", () => sharp(brickRedPng).toColourspace("rgb16")],
])("%s colours are converted to sRGB", async (_title, createImage) => {
  const tile = await renderFirstTile(await createImage().toBuffer());
  expect(getColorDistance(await readPixel(tile, 20, 20), BRICK_RED)).toBeLessThan(MAX_LOSSY_ERROR);
});

test("renditions carry no metadata", async () => {
  const exif = { IFD0: { Artist: "Private name" } };
  const jpeg = await sharp(brickRedPng).withIccProfile("p3").withExif(exif).jpeg().toBuffer();
  const metadata = await sharp(await renderFirstTile(jpeg)).metadata();
  expect([metadata.exif, metadata.icc, metadata.xmp]).toEqual([undefined, undefined, undefined]);
});

test("a translucent row in the overlap of two tiles is drawn by only one of them", async () => {
  const image = await uploadImage(admin, { width: 20, height: 4000, color: "rgba(0,0,0,0.6)" });
  const [upperTile, lowerTile] = await Promise.all(
    listTiles(image).map(({ name }) => fetchRendition(admin, image.imageKey, name)),
  );
  const overlapTop = (await sharp(upperTile).metadata()).height - TILE_OVERLAP_PX;
  const pixels = await Promise.all([
    readPixel(upperTile, 0, overlapTop - 1),
    readPixel(upperTile, 0, overlapTop),
    readPixel(lowerTile, 0, 0),
  ]);
  expect(pixels.map((pixel) => pixel[3])).toEqual([153, 0, 153]);
});

test.each(["original", "tile-1", "..%2Foriginal"])("%s is not served", async (name) => {
  const { imageKey } = await uploadImage(admin, brickRedPng);
  expect((await admin.request("GET", `/media/${imageKey}/renditions/${name}`)).status).toBe(404);
});
