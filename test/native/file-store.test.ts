import { randomUUID } from "node:crypto";
import { File } from "expo-file-system";
import { openFileStore } from "@/platform/open-file-store";

async function openStoreWithFiles(paths: string[]) {
  const store = await openFileStore(randomUUID());
  for (const path of paths)
    await store.writeFile(path, { bytes: Uint8Array.of(1, 2, 3), mediaType: "image/png" });
  return store;
}

test("a written file is readable at its URI", async () => {
  const store = await openStoreWithFiles(["uploads/a.png"]);
  const bytes = await new File(await store.findUri("uploads/a.png")).bytes();
  expect([...bytes]).toEqual([1, 2, 3]);
});

test("deleting a directory keeps its siblings", async () => {
  const store = await openStoreWithFiles(["cache/a/tile-0.webp", "cache/ab/tile-0.webp"]);
  await store.deletePath("cache/a");
  expect(await store.listFiles("cache")).toEqual([
    { path: "cache/ab/tile-0.webp", size: 3, modifiedAt: expect.any(Number) },
  ]);
});

test.each(["uploads/a.png", ""])("deleting %j twice removes the file", async (path) => {
  const store = await openStoreWithFiles(["uploads/a.png"]);
  await store.deletePath(path);
  await store.deletePath(path);
  expect(await store.findUri("uploads/a.png")).toBeNull();
});
