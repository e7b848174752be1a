import type { Page } from "@playwright/test";

/** Every record in the origin's IndexedDB databases, as JSON. */
export function readStoredRecords(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
    const records = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        records.push(
          ...(await awaitRequest(database.transaction(store).objectStore(store).getAll())),
        );
      database.close();
    }
    return records.map((record) => JSON.stringify(record));
  });
}
