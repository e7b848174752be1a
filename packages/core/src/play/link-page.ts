import type { RenditionName } from "../images/renditions";
import { listNearestScreens, listTargetIds } from "./nearest-screens";
import type { Prototype, PrototypeScreen } from "./prototype";

const MAX_INLINE_NEIGHBOR_COUNT = 24;

export interface OpenLinkData {
  status: "open";
  prototype: Prototype;
  /** The screen to open at. Undefined for a prototype with no screens. */
  screenId?: string;
  linkName: string | null;
  commentsEnabled: boolean;
}

/** The data that the server embeds in a share link's page. */
export type LinkPageData =
  | OpenLinkData
  | { status: "locked"; retryAfter: number }
  | { status: "revoked" | "expired" | "unknown" };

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
