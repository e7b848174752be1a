import { ApiError } from "@taptrail/protocol/errors";
import type { Executor } from "../database/connection";
import { authorizeOrg } from "../orgs/access";
import { findImage, type ImageRow } from "./image-rows";

export function createMissingImageError(): ApiError {
  return new ApiError("not_found", "This image isn't available");
}

/** Returns the image `key`, after checking that `userId` may read its org's content. */
export async function authorizeImage(
  executor: Executor,
  key: string,
  userId: string,
): Promise<ImageRow> {
  const image = await findImage(executor, key);
  if (!image) throw createMissingImageError();
  await authorizeOrg(executor, { orgId: image.orgId, userId, permission: "content.read" });
  return image;
}
