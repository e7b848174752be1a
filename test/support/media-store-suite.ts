import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import type { MediaStore } from "@taptrail/server/media/store";
import { expect, test } from "vitest";

/** The contract that every MediaStore passes. */
export function defineMediaStoreSuite(getStore: () => MediaStore) {
  async function readText(path: string, range?) {
    const object = await getStore().readObject(path, range);
    return object && { content: await text(object.stream), size: object.size };
  }

  async function writeText(content: string, path = `${randomUUID()}/object`) {
    await getStore().writeObject(path, Buffer.from(content));
    return path;
  }

  test("reads a written buffer", async () => {
    expect(await readText(await writeText("abcdef"))).toEqual({ content: "abcdef", size: 6 });
  });

  test("reads a written stream", async () => {
    const path = `${randomUUID()}/object`;
    await getStore().writeObject(path, Readable.from([Buffer.from("abc"), Buffer.from("def")]));
    expect(await readText(path)).toEqual({ content: "abcdef", size: 6 });
  });

  test("reads an inclusive range, and reports the whole size", async () => {
    const path = await writeText("abcdef");
    expect(await readText(path, { start: 1, end: 3 })).toEqual({ content: "bcd", size: 6 });
  });

  test("reads null for a missing object", async () => {
    expect(await readText(`${randomUUID()}/object`)).toBeNull();
  });

  test("measures an object", async () => {
    expect(await getStore().measureObject(await writeText("abcdef"))).toBe(6);
  });

  test("measures null for a missing object", async () => {
    expect(await getStore().measureObject(`${randomUUID()}/object`)).toBeNull();
  });

  test("a second write replaces the object", async () => {
    const path = await writeText("new", await writeText("original"));
    expect(await readText(path)).toEqual({ content: "new", size: 3 });
  });

  test("a stream that fails midway leaves no object", async () => {
    async function* generateChunks() {
      yield Buffer.from("abc");
      throw new Error("Source failed");
    }
    const path = `${randomUUID()}/object`;
    const write = getStore().writeObject(path, Readable.from(generateChunks()));
    await expect(write).rejects.toThrow("Source failed");
    expect(await readText(path)).toBeNull();
  });

  test("deleting an object spares the others in its directory", async () => {
    const prefix = randomUUID();
    const paths = [`${prefix}/a`, `${prefix}/ab`];
    for (const path of paths) await writeText("x", path);

    await getStore().deleteObject(paths[0]);

    const objects = await Promise.all(paths.map((path) => readText(path)));
    expect(objects).toEqual([null, { content: "x", size: 1 }]);
  });

  test("deleting a missing object succeeds", async () => {
    await expect(getStore().deleteObject(`${randomUUID()}/a`)).resolves.toBeUndefined();
  });

  test("deleting a prefix spares a sibling whose name starts with it", async () => {
    const prefix = `${randomUUID()}/image`;
    const paths = [`${prefix}/a`, `${prefix}/nested/b`, `${prefix}-2/a`];
    for (const path of paths) await writeText("x", path);

    await getStore().deletePrefix(prefix);

    const objects = await Promise.all(paths.map((path) => readText(path)));
    expect(objects).toEqual([null, null, { content: "x", size: 1 }]);
  });

  test("deleting a missing prefix succeeds", async () => {
    await expect(getStore().deletePrefix(randomUUID())).resolves.toBeUndefined();
  });
}
