/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import { File } from "expo-file-system";
import { zipSync } from "fflate";
import { readThumbnailPixels } from "@/features/add-screens/read-pixels";
import { unpackArchives } from "@/features/add-screens/unpack-archives";

const RED_PNG_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAACcAAABUAQMAAAA727wZAAAAA1BMVEX/AAAZ4gk3AAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADklEQVQYlWNgGAUjEQAAAfgAAWBLOoIAAAAASUVORK5CYII=";
const RED_PIXEL = [255, 0, 0, 255];

async function openZippedImage(signal) {
  const bytes = zipSync({ "Home.png": Uint8Array.from(Buffer.from(RED_PNG_BASE64, "base64")) });
  const { files } = await unpackArchives([
    { name: "screens.zip", size: bytes.length, readBytes: async () => bytes },
  ]);
  return files[0].openUri(signal);
}

const readPixel = async (uri) => [
  ...(await readThumbnailPixels(uri, { width: 1, height: 1 })).data,
];

test("Skia decodes an image from a ZIP", async () => {
  expect(await readPixel(await openZippedImage(new AbortController().signal))).toEqual(RED_PIXEL);
});

test("Skia decodes a data URI", async () => {
  expect(await readPixel(`data:image/png;base64,${RED_PNG_BASE64}`)).toEqual(RED_PIXEL);
});

test("the temporary file of a zipped image is deleted when its preview closes", async () => {
  const controller = new AbortController();
  const uri = await openZippedImage(controller.signal);
  controller.abort();
  expect(new File(uri).exists).toBe(false);
});
