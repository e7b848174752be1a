import type { KeyValueStore, StorageEntry } from "@taptrail/client/storage/key-value-store";
import type { DBSchema } from "idb";
import { connectIndexedDatabase } from "./indexed-database.web";

interface Schema extends DBSchema {
  entries: { key: string; value: StorageEntry };
}

function getKeyRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export async function openStorage(name: string): Promise<KeyValueStore> {
  // Otherwise the browser may evict unsent work. Plain http has no StorageManager.
  navigator.storage?.persist().catch(() => {});
  const runQuery = connectIndexedDatabase<Schema>(name, (database) =>
    database.createObjectStore("entries", { keyPath: "key" }),
  );
  return {
    read: async (key) =>
      (await runQuery((database) => database.get("entries", key)))?.value ?? null,
    list: (prefix) => runQuery((database) => database.getAll("entries", getKeyRange(prefix))),
    write: (writes) =>
      runQuery(async (database) => {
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
      }),
  };
}
