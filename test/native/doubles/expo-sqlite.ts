import loadSqlite from "sql.js/dist/sql-wasm.js";

const sqlite = loadSqlite();
const databases = new Map();
const preferences = new Map<string, string>();

/** Await this before timers are faked, since loading the engine needs the real event loop. */
export const sqliteReady = sqlite;

/** Real SQLite in memory, so the app's own statements run. A database lasts for the test file. */
export async function openDatabaseAsync(name) {
  const database = databases.get(name) ?? new (await sqlite).Database();
  databases.set(name, database);

  async function getAllAsync(statement, parameters) {
    const [{ columns, values } = { columns: [], values: [] }] = database.exec(
      statement,
      parameters,
    );
    return values.map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
  }

  return {
    getAllAsync,
    execAsync: getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (statement, parameters) =>
      (await getAllAsync(statement, parameters))[0] ?? null,
    async withTransactionAsync(run) {
      database.run("begin");
      try {
        await run();
        database.run("commit");
      } catch (error) {
        database.run("rollback");
        throw error;
      }
    },
  };
}

/** expo-sqlite/kv-store */
export const Storage = {
  getItemSync: (key) => preferences.get(key) ?? null,
  setItemSync: (key, value) => void preferences.set(key, value),
  removeItemSync: (key) => preferences.delete(key),
};
