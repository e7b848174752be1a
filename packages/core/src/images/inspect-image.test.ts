import sharp from "sharp";
import { expect, test } from "vitest";
import { renderImage } from "../../../../test/support/images";
import { inspectImage } from "./inspect-image";

const FORMATS = ["png", "jpeg"] as const;

test.each(FORMATS)("measures a %s", async (format) => {
  const bytes = await renderImage({ width: 30, height: 50, format });
  expect(inspectImage(bytes)).toEqual({ imageFormat: format, width: 30, height: 50 });
});

test("swaps the sides of a JPEG that EXIF turns by a quarter", async () => {
  const image = sharp(await renderImage({ width: 30, height: 50 }));
  const bytes = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(inspectImage(bytes)).toEqual({ imageFormat: "jpeg", width: 50, height: 30 });
});

test.each(FORMATS)("accepts a %s with data after its end", async (format) => {
  const bytes = Buffer.concat([await renderImage({ format }), Buffer.from("vendor trailer")]);
  expect(inspectImage(bytes)).toEqual({ imageFormat: format, width: 390, height: 844 });
});

test.each(FORMATS)("reports a truncated %s", async (format) => {
  const bytes = await renderImage({ format });
  expect(inspectImage(bytes.subarray(0, -50))).toEqual({ problem: "damaged" });
});

test("reports another format", async () => {
  const bytes = await sharp(await renderImage())
    .webp()
    .toBuffer();
  expect(inspectImage(bytes)).toEqual({ problem: "unsupported-format" });
});

test("reports an image over 64 megapixels from its header", async () => {
  const bytes = await renderImage({ width: 8000, height: 1 });
  const heightOffset = bytes.indexOf("IHDR") + 8;
  bytes.writeUInt32BE(8001, heightOffset);
  expect(inspectImage(bytes)).toEqual({ problem: "too-many-pixels" });
});
