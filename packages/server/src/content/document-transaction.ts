import { createKeyedSemaphore } from "../concurrency/keyed-semaphore";
import { runTransaction, type Database, type Transaction } from "../database/connection";

const limitPerDocument = createKeyedSemaphore({
  permitCount: 1,
  timeoutMs: 15_000,
  timeoutMessage: "Other changes are still being saved. Try again in a moment.",
});

/**
 * Runs a transaction that locks the document `documentId`, or inserts a row that refers to it.
 * Such transactions queue in memory, so a blocked document holds one connection of the pool.
 */
export function runDocumentTransaction<Result>(
  database: Database,
  documentId: string,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return limitPerDocument(documentId, () => runTransaction(database, run));
}
