import type { StorageWrite } from "@taptrail/client/storage/key-value-store";

export function createInMemoryStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const listKeys = (prefix: string) =>
    [...entries.keys()].filter((key) => key.startsWith(prefix)).sort();
  const storage = {
    entries,
    isFull: false,
    read: async (key: string) => entries.get(key) ?? null,
    list: async (prefix: string) =>
      listKeys(prefix).map((key) => ({ key, value: entries.get(key)! })),
    async write(writes: StorageWrite[]) {
      if (storage.isFull) throw new Error("Storage quota exceeded");
      for (const write of writes) {
        if (write.type === "put") entries.set(write.key, write.value);
        else
          for (const key of write.type === "delete" ? [write.key] : listKeys(write.prefix))
            entries.delete(key);
      }
    },
  };
  return storage;
}
