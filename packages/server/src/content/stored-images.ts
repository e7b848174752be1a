import type { StoredImage, StoredImages } from "@taptrail/core/edits/images";
import { ApiError } from "@taptrail/protocol/errors";
import { inArray } from "drizzle-orm";
import { acquireSharedLock, type Transaction } from "../database/connection";
import { images } from "../media/tables";

/**
 * An upload holds this lock exclusively while it inserts its row, and an edit holds it shared.
 * So either the edit sees the image, or the upload's later search for waiting screens sees the edit.
 */
export function getImageLockKey(orgId: string): string {
  return `images/${orgId}`;
}

export async function readStoredImages(
  transaction: Transaction,
  orgId: string,
  keys: string[],
): Promise<StoredImages> {
  const storedImages = new Map<string, StoredImage>();
  if (keys.length === 0) return storedImages;
  await acquireSharedLock(transaction, getImageLockKey(orgId));
  for (const image of await transaction
    .select()
    .from(images)
    .where(inArray(images.key, [...new Set(keys)]))) {
    if (image.orgId !== orgId)
      throw new ApiError("invalid", "That image isn't in this organisation", { field: "imageKey" });
    const { width, height, placeholder, imageHash } = image;
    storedImages.set(image.key, { width, height, placeholder, imageHash });
  }
  return storedImages;
}
