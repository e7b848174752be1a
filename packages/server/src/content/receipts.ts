import { and, eq } from "drizzle-orm";
import type { Transaction } from "../database/connection";
import type { Author } from "./author";
import { receipts } from "./tables";

export type Receipt = typeof receipts.$inferSelect.outcome;

export async function findReceipt(
  transaction: Transaction,
  author: Author | null,
): Promise<Receipt | undefined> {
  if (!author?.idempotencyKey) return undefined;
  const [receipt] = await transaction
    .select({ outcome: receipts.outcome })
    .from(receipts)
    .where(
      and(eq(receipts.userId, author.userId), eq(receipts.idempotencyKey, author.idempotencyKey)),
    );
  return receipt?.outcome;
}

export async function storeReceipt(
  transaction: Transaction,
  author: Author | null,
  outcome: Receipt,
): Promise<void> {
  if (!author?.idempotencyKey) return;
  const { userId, clientId, idempotencyKey } = author;
  await transaction.insert(receipts).values({ userId, clientId, idempotencyKey, outcome });
}
