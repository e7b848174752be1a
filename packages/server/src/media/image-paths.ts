import type { RenditionName } from "@taptrail/core/images/renditions";

export interface ImageReference {
  orgId: string;
  imageKey: string;
}

export type RenditionFormat = "webp" | "avif";

export function getImagePrefix({ orgId, imageKey }: ImageReference): string {
  return `${orgId}/images/${imageKey}`;
}

/** The uploaded bytes, metadata included. They are never served. */
export function getOriginalPath(image: ImageReference): string {
  return `${getImagePrefix(image)}/original`;
}

export function getRenditionPath(
  image: ImageReference,
  name: RenditionName,
  format: RenditionFormat,
): string {
  return `${getImagePrefix(image)}/${name}.${format}`;
}
