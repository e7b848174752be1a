import type { RenditionName } from "../images/renditions";
import { listNearestScreens, listTargetIds } from "./nearest-screens";
import type { Prototype, PrototypeScreen } from "./prototype";

const MAX_INLINE_NEIGHBOR_COUNT = 24;

/** The data that the server embeds in a share link's page. */
export type LinkPageData =
  | { status: "open"; prototype: Prototype }
  | { status: "locked"; retryAfter: number }
  | { status: "revoked" | "unknown" };

export interface PrototypeVersion {
  version: number;
  prototype: Prototype;
}

/** Enough for the first tap, so that the page's size does not grow with the project. */
export function trimPrototype(prototype: Prototype, startScreen: PrototypeScreen): Prototype {
  const targetCount = new Set(listTargetIds(startScreen)).size;
  const neighbors = listNearestScreens(
    prototype,
    startScreen,
    Math.min(targetCount, MAX_INLINE_NEIGHBOR_COUNT),
  );
  return { ...prototype, screens: [startScreen, ...neighbors] };
}

export function getLinkImageUrl(linkPath: string, imageKey: string, name: RenditionName): string {
  return `${linkPath}/media/${imageKey}/${name}`;
}
