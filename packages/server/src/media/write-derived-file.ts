import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/connection";
import { images } from "./tables";

/** Stores a file that was computed from the image `imageKey`, unless that has since been deleted. */
export function writeDerivedFile(
  { database, mediaStore }: ServerContext,
  imageKey: string,
  path: string,
  content: Buffer,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // The row lock delays a deletion of the image or its org until the file exists to be deleted.
    const rows = await transaction
      .select({ key: images.key })
      .from(images)
      .where(eq(images.key, imageKey))
      .for("key share");
    if (rows.length > 0) await mediaStore.writeObject(path, content);
  });
}
