import type {
  KeyValueStore,
  StorageEntry,
  StorageWrite,
} from "@taptrail/client/storage/key-value-store";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

const storesByName = new Map<string, Promise<KeyValueStore>>();

function getKeyRange(prefix: string): string[] {
  return [prefix, `${prefix}\uffff`];
}

function runWrite(database: SQLiteDatabase, write: StorageWrite): Promise<unknown> {
  if (write.type === "put")
    return database.runAsync("insert or replace into entries values (?, ?)", [
      write.key,
      write.value,
    ]);
  if (write.type === "delete")
    return database.runAsync("delete from entries where key = ?", [write.key]);
  return database.runAsync(
    "delete from entries where key between ? and ?",
    getKeyRange(write.prefix),
  );
}

async function createStore(name: string): Promise<KeyValueStore> {
  const database = await openDatabaseAsync(`${name}.db`);
  await database.execAsync(
    "pragma journal_mode = wal; pragma secure_delete = on; create table if not exists entries (key text primary key, value text not null)",
  );

  // withTransactionAsync takes in any statement that runs meanwhile, so calls are serialized.
  let tail: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(run: () => Promise<Result>): Promise<Result> {
    const result = tail.then(run, run);
    tail = result;
    return result;
  }

  return {
    read: (key) =>
      enqueue(
        async () =>
          (await database.getFirstAsync<StorageEntry>("select * from entries where key = ?", [key]))
            ?.value ?? null,
      ),
    list: (prefix) =>
      enqueue(() =>
        database.getAllAsync<StorageEntry>(
          "select * from entries where key between ? and ? order by key",
          getKeyRange(prefix),
        ),
      ),
    write: (writes) =>
      enqueue(() =>
        database.withTransactionAsync(async () => {
          for (const write of writes) await runWrite(database, write);
        }),
      ),
  };
}

/**
 * Opens each database once per process. On Android a second handle shares the first one's native
 * connection, which expo-sqlite closes as soon as either handle is garbage-collected.
 */
export function openStorage(name: string): Promise<KeyValueStore> {
  const store = storesByName.get(name) ?? createStore(name);
  storesByName.set(name, store);
  return store;
}
