import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { SettingsError } from "../settings";
import type { MediaStore } from "./store";

async function readProbe(store: MediaStore, path: string): Promise<void> {
  const object = await store.readObject(path);
  if (!object) throw new Error(`${path} is missing after its write`);
  await buffer(object.stream);
}

/** A store whose listing misses its own files reports success, and would never erase anything. */
async function deleteProbe(store: MediaStore, prefix: string, path: string): Promise<void> {
  await store.deletePrefix(prefix);
  if ((await store.measureObject(path)) === null) return;
  await store.deleteObject(path);
  throw new Error(`${path} is missing from the listing`);
}

/** Runs each operation that the server needs. A failure names `settingName` and the cause. */
export async function checkMediaStore(store: MediaStore, settingName: string): Promise<void> {
  const prefix = `startup-check-${randomUUID()}`;
  const path = `${prefix}/probe`;

  async function checkOperation(description: string, operation: Promise<void>): Promise<void> {
    await operation.catch((error: unknown) => {
      throw new SettingsError([`${settingName}: cannot ${description} (${String(error)})`]);
    });
  }

  await checkOperation("write a file", store.writeObject(path, Buffer.from("probe")));
  await checkOperation("read a file", readProbe(store, path));
  await checkOperation("list and delete files", deleteProbe(store, prefix, path));
}
