import type { RenditionName } from "../images/renditions";

/** Where the offline ZIP holds a rendition, relative to its index.html. */
export function getOfflineImagePath(imageKey: string, name: RenditionName): string {
  return `images/${imageKey}-${name}.webp`;
}
