import type { KeyValueStore, StorageEntry } from "@taptrail/client/storage/key-value-store";
import { openDB, type DBSchema } from "idb";

interface Schema extends DBSchema {
  entries: { key: string; value: StorageEntry };
}

function getKeyRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export async function openStorage(name: string): Promise<KeyValueStore> {
  const database = await openDB<Schema>(name, 1, {
    upgrade: (newDatabase) => newDatabase.createObjectStore("entries", { keyPath: "key" }),
  });
  return {
    read: async (key) => (await database.get("entries", key))?.value ?? null,
    list: (prefix) => database.getAll("entries", getKeyRange(prefix)),
    async write(writes) {
      const transaction = database.transaction("entries", "readwrite");
      const requests = writes.map((write) => {
        if (write.type === "put")
          return transaction.store.put({ key: write.key, value: write.value });
        return transaction.store.delete(
          write.type === "delete" ? write.key : getKeyRange(write.prefix),
        );
      });
      // Without an explicit commit, a reload right after an edit would abort the transaction.
      transaction.commit();
      await Promise.all([...requests, transaction.done]);
    },
  };
}
