import { eq } from "drizzle-orm";
import { acquireLock, type Executor, type Transaction } from "../database/connection";
import { images } from "./tables";

export type ImageRow = typeof images.$inferSelect;

export async function findImage(executor: Executor, key: string): Promise<ImageRow | undefined> {
  const [image] = await executor.select().from(images).where(eq(images.key, key));
  return image;
}

/** Serializes the writers and deleters of the files of `key`, and returns its row if it has one. */
export async function lockImage(
  transaction: Transaction,
  key: string,
): Promise<ImageRow | undefined> {
  await acquireLock(transaction, `image-files/${key}`);
  return findImage(transaction, key);
}
