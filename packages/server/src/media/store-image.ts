import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { open } from "node:fs/promises";
import { ApiError } from "@taptrail/protocol/errors";
import type { UploadedImage } from "@taptrail/protocol/routes/media";
import pLimit from "p-limit";
import { attachImage } from "../content/attach-image";
import { getImageLockKey } from "../content/stored-images";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction } from "../database/connection";
import { checkStorageQuota } from "../storage/quota";
import { deleteOrphanedImage, deleteOrphanedImagesJob } from "./deletion-jobs";
import { getOriginalPath, getRenditionPath, type ImageReference } from "./image-paths";
import { findImage, lockImage, type ImageRow } from "./image-rows";
import type { ProcessedImage } from "./process-image";
import type { ReceivedFile } from "./receive-file";
import { images } from "./tables";

/** An upload holds a database connection while it writes to the store, so few run at a time. */
const limitUploads = pLimit(4);

interface Upload extends ImageReference {
  file: ReceivedFile;
  imageHash: string;
}

type StoredUpload = Pick<ImageRow, "orgId" | "imageHash" | "width" | "height">;

async function hashFile(path: string): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest("hex");
}

function translateStorageError(
  { logger }: ServerContext,
  { file }: Upload,
  error: unknown,
): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ err: error }, "storing an image failed");
  return new ApiError("unavailable", `The server couldn't store “${file.name}”. Try again soon.`);
}

async function writeFiles(
  context: ServerContext,
  upload: Upload,
  { renditions }: ProcessedImage,
): Promise<void> {
  const { mediaStore } = context;
  // A stream that opened the file itself could emit "error" before the store listens to it.
  const original = (await open(upload.file.path)).createReadStream();
  // Every write settles first, so that none can land after a failed upload's files are discarded.
  const results = await Promise.allSettled([
    mediaStore.writeObject(getOriginalPath(upload), original),
    ...renditions.map(({ name, content }) =>
      mediaStore.writeObject(getRenditionPath(upload, name, "webp"), content),
    ),
  ]);
  original.destroy();
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw translateStorageError(context, upload, failure.reason);
}

/** The row is inserted last, so an image that has a row has all of its files. */
function commitUpload(
  context: ServerContext,
  upload: Upload,
  image: ProcessedImage,
): Promise<StoredUpload> {
  return runTransaction(context.database, async (transaction) => {
    const { orgId, imageKey: key, imageHash } = upload;
    const concurrentUpload = await lockImage(transaction, key);
    if (concurrentUpload) return concurrentUpload;
    await writeFiles(context, upload, image);

    const { width, height, placeholder } = image;
    const createdAt = getTimestamp(context.clock);
    const byteCount = upload.file.size;
    const row = { key, orgId, width, height, placeholder, imageHash, byteCount, createdAt };
    await acquireLock(transaction, getImageLockKey(orgId));
    await checkStorageQuota(context, transaction, { orgId, kind: "image", byteCount });
    await transaction.insert(images).values(row);
    return row;
  });
}

/** A store that refused a write may refuse the deletion too, which a job then retries. */
async function discardFiles(context: ServerContext, { orgId, imageKey }: Upload): Promise<void> {
  const image = { orgId, imageKey };
  await deleteOrphanedImage(context, image).catch(() =>
    runTransaction(context.database, (transaction) =>
      context.jobQueue.enqueue(transaction, deleteOrphanedImagesJob, { images: [image] }),
    ),
  );
}

async function createImage(context: ServerContext, upload: Upload): Promise<StoredUpload> {
  const { orgId, file } = upload;
  // Refuses before the image is decoded. The commit checks again, under the org's lock.
  await checkStorageQuota(context, context.database, {
    orgId,
    kind: "image",
    byteCount: file.size,
  });
  const image = await context.processImage(upload.file).catch((error: unknown) => {
    throw translateStorageError(context, upload, error);
  });
  try {
    return await commitUpload(context, upload, image);
  } catch (error) {
    await discardFiles(context, upload);
    throw error;
  }
}

/** Stores `file` under `imageKey`. A key is written once; a repeat with the same bytes succeeds. */
export async function storeImage(
  context: ServerContext,
  { orgId, imageKey }: ImageReference,
  file: ReceivedFile,
): Promise<UploadedImage> {
  const imageHash = await hashFile(file.path);
  const stored =
    (await findImage(context.database, imageKey)) ??
    (await limitUploads(() => createImage(context, { orgId, imageKey, file, imageHash })));
  if (stored.orgId !== orgId || stored.imageHash !== imageHash)
    throw new ApiError("invalid", "This key already holds another file", { field: "key" });
  await attachImage(context, orgId, imageKey);
  return { imageKey, width: stored.width, height: stored.height };
}
