import fc from "fast-check";
import { expect, test } from "vitest";
import {
  getThumbnailSize,
  getTiledSize,
  isRenditionName,
  listTiles,
  listTilesInRange,
} from "./renditions";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const TALL_PAGE = { width: 1170, height: 43_845 };

const imageSize = fc.record({
  width: fc.integer({ min: 1, max: 20_000 }),
  height: fc.integer({ min: 1, max: 60_000 }),
});

test("a phone screen at 3x is one tile", () => {
  expect(listTiles({ width: 1320, height: 2868 })).toEqual([{ name: "tile-0", y: 0, h: 1 }]);
});

test("tiles cover any image, and each overlaps the next", () => {
  fc.assert(
    fc.property(imageSize, (size) => {
      const tiles = listTiles(size);
      const bottoms = tiles.map(({ y, h }) => y + h);
      expect(tiles[0].y).toBe(0);
      expect(tiles.slice(1).filter((tile, index) => tile.y >= bottoms[index])).toEqual([]);
      expect(bottoms.at(-1)).toBeCloseTo(1, 10);
    }),
    PROPERTY_OPTIONS,
  );
});

test("no tile exceeds a 4096 px texture", () => {
  fc.assert(
    fc.property(imageSize, (size) => {
      const { width, height } = getTiledSize(size);
      const tileHeights = listTiles(size).map(({ h }) => h * height);
      expect(Math.max(width, ...tileHeights)).toBeLessThanOrEqual(4096);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a range selects only the tiles that it intersects", () => {
  const range = { y: 6000 / TALL_PAGE.height, h: 2532 / TALL_PAGE.height };
  expect(listTilesInRange(TALL_PAGE, range).map(({ name }) => name)).toEqual(["tile-1", "tile-2"]);
});

test.each([
  ["a phone screen is scaled", { width: 1170, height: 2532 }, { width: 400, height: 866 }],
  ["a tall page is cropped", TALL_PAGE, { width: 400, height: 960 }],
  ["a small image is not enlarged", { width: 32, height: 32 }, { width: 32, height: 32 }],
  ["a thin strip keeps one row", { width: 9000, height: 1 }, { width: 400, height: 1 }],
])("the thumbnail of %s", (_title, size, expected) => {
  expect(getThumbnailSize(size)).toEqual(expected);
});

test.each(["original", "tile-01", "tile--1", "../original", "tile-0.webp"])(
  "%s is not a rendition name",
  (name) => expect(isRenditionName(name)).toBe(false),
);
