import type { PcmSamples } from "@taptrail/core/recording/pcm";
import { openDB, type IDBPDatabase } from "idb";
import { generateId } from "./generate-id";

const STORE_NAME = "clips";

const recentClips = new Map<string, ArrayBuffer>();
let database: Promise<IDBPDatabase> | undefined;

/** IndexedDB only carries unsent clips across a reload, so a failure leaves the session running. */
async function queryDatabase<Result>(
  run: (openDatabase: IDBPDatabase) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    database ??= openDB("taptrail-tester", 1, {
      upgrade: (newDatabase) => void newDatabase.createObjectStore(STORE_NAME),
      // Safari drops the connection of a page in the background.
      terminated: () => (database = undefined),
    });
    return await run(await database);
  } catch {
    return undefined;
  }
}

/** Returns the clip's key. */
export function storeClip({ buffer: bytes }: PcmSamples): string {
  const key = generateId();
  recentClips.set(key, bytes);
  void queryDatabase((openDatabase) => openDatabase.put(STORE_NAME, bytes, key));
  return key;
}

export async function readClip(key: string): Promise<ArrayBuffer | undefined> {
  return recentClips.get(key) ?? queryDatabase((openDatabase) => openDatabase.get(STORE_NAME, key));
}

export function deleteClip(key: string): void {
  recentClips.delete(key);
  void queryDatabase((openDatabase) => openDatabase.delete(STORE_NAME, key));
}
