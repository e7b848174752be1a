import sharp from "sharp";
import { expect, test } from "vitest";
import { renderImage } from "../../../../test/support/images";
import {
  createBanner,
  createRow,
  createSwitch,
  renderLayout,
} from "../../../../test/support/screen-layouts";
import {
  compareProfiles,
  compareSignatures,
  computeSignature,
  getSignatureSize,
} from "./image-similarity";

const ROWS = ["Account", "Notifications", "Privacy", "Storage and data", "Log out"].map((name) =>
  createRow(name),
);
const SWITCHES = ["Email", "Push", "Sounds", "Badges"].map((name) => createSwitch(name));

async function readSignature(image) {
  const size = getSignatureSize(await sharp(image).metadata());
  const data = await sharp(image)
    .resize({ ...size, fit: "fill" })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return computeSignature({ ...size, data });
}

const [original, secondExport, otherScreen] = await Promise.all(
  [{ blocks: ROWS }, { blocks: [createBanner(), ...ROWS], scale: 1 }, { blocks: SWITCHES }].map(
    async (layout) => readSignature((await renderLayout(layout)).image),
  ),
);

test("an export at another scale with a new banner is similar", () => {
  expect(compareSignatures(original, secondExport)).toBeGreaterThan(0.7);
});

test("another screen between the same bars is not similar", () => {
  expect(compareSignatures(original, otherScreen)).toBeLessThan(0.6);
});

test("profiles rank a second export above another screen", () => {
  expect(compareProfiles(original, secondExport)).toBeGreaterThan(
    compareProfiles(original, otherScreen),
  );
});

test("a plain image is not similar even to itself", async () => {
  const signature = await readSignature(await renderImage());
  expect(compareSignatures(signature, signature)).toBeCloseTo(0.1);
});
