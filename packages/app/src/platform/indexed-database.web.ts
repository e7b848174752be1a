import { openDB, type DBSchema, type IDBPDatabase } from "idb";

/** What a call on a dropped connection throws, and what its running transactions abort with. */
const CONNECTION_ERROR_NAMES = ["InvalidStateError", "UnknownError", "AbortError"];

/** Runs `query`, which must be idempotent: after a dropped connection it runs again on a new one. */
type RunQuery<Schema> = <Result>(
  query: (database: IDBPDatabase<Schema>) => Promise<Result>,
) => Promise<Result>;

/** Safari drops the IndexedDB connections of a tab that has been in the background. */
export function connectIndexedDatabase<Schema extends DBSchema>(
  name: string,
  createStores: (database: IDBPDatabase<Schema>) => void,
): RunQuery<Schema> {
  let connection: Promise<IDBPDatabase<Schema>> | null = null;

  const runOnce: RunQuery<Schema> = async (query) => {
    connection ??= openDB<Schema>(name, 1, { upgrade: createStores });
    const usedConnection = connection;
    try {
      return await query(await usedConnection);
    } catch (error) {
      if (isConnectionError(error) && connection === usedConnection) connection = null;
      throw error;
    }
  };

  return (query) =>
    runOnce(query).catch((error: unknown) => {
      if (!isConnectionError(error)) throw error;
      return runOnce(query);
    });
}

function isConnectionError(error: unknown): boolean {
  return error instanceof DOMException && CONNECTION_ERROR_NAMES.includes(error.name);
}
