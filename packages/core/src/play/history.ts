import { LIMITS } from "@taptrail/protocol/limits";
import type { Transition } from "@taptrail/protocol/transitions";
import type { Size } from "../geometry/rect";
import { findScreen, type Prototype } from "./prototype";
import type { Motion } from "./transitions";
import { isOneViewportHigh } from "./viewport";

const MAX_HISTORY_LENGTH = 200;

export interface Visit {
  screenId: string;
  isOverlay: boolean;
  /** The scroll offset, as a fraction of the image's height. */
  scrollY: number;
  /** The transition that Back reverses. */
  transition: Transition;
  durationMs: number;
}

/** The Back stack, oldest first, as plain JSON. The last visit is the current one. */
export type PlayHistory = readonly Visit[];

export interface Navigation {
  history: PlayHistory;
  motion: Motion;
}

export interface Link extends Omit<Visit, "scrollY"> {
  keepScroll: boolean;
}

export const TIMER_LINK: Omit<Link, "screenId"> = {
  transition: "fade",
  durationMs: LIMITS.transitionMs.default,
  isOverlay: false,
  keepScroll: false,
};

export function createVisit(screenId: string): Visit {
  return { screenId, isOverlay: false, scrollY: 0, transition: "none", durationMs: 0 };
}

/** Starts at `screenId`, or at the start screen when there is no such screen. */
export function createHistory(prototype: Prototype, screenId?: string | null): PlayHistory {
  const screen =
    findScreen(prototype, screenId) ??
    findScreen(prototype, prototype.startScreenId) ??
    prototype.screens[0];
  return screen ? [createVisit(screen.id)] : [];
}

/** The current base screen and the overlays that are open on it. */
export function listVisibleVisits(history: PlayHistory): PlayHistory {
  return history.slice(Math.max(history.map((visit) => visit.isOverlay).lastIndexOf(false), 0));
}

/** Keeps the distance from the top when both images are fitted to one width. */
function transferScroll(scrollY: number, source?: Size, target?: Size): number {
  if (!source || !target) return 0;
  return Math.min(scrollY * ((source.height * target.width) / (source.width * target.height)), 1);
}

function isTransient(prototype: Prototype, visit: Visit): boolean {
  const screen = findScreen(prototype, visit.screenId);
  return screen !== undefined && (screen.isLoading || screen.timer !== null);
}

/** Pops to `length` visits, reversing the transition of the first visit that is removed. */
export function popHistory(history: PlayHistory, length = history.length - 1): Navigation | null {
  const firstRemoved = history[length];
  if (length < 1 || !firstRemoved) return null;
  const { transition, durationMs } = firstRemoved;
  return {
    history: history.slice(0, length),
    motion: { transition, durationMs, isReversed: true },
  };
}

/** Closes the overlays and replaces a timer or loading screen, so that Back returns to neither. */
function pushBaseVisit(prototype: Prototype, history: PlayHistory, visit: Visit): PlayHistory {
  const visibleVisits = listVisibleVisits(history);
  const earlierVisits = history.slice(0, -visibleVisits.length);
  const [baseVisit] = visibleVisits;
  if (!baseVisit) return [visit];
  if (!isTransient(prototype, baseVisit)) return [...earlierVisits, baseVisit, visit];
  if (earlierVisits.at(-1)?.screenId === visit.screenId) return earlierVisits;
  const { transition, durationMs } = baseVisit;
  return [...earlierVisits, { ...visit, transition, durationMs }];
}

/** Replaces an overlay that is a timer or loading screen. */
function pushOverlayVisit(prototype: Prototype, history: PlayHistory, visit: Visit): PlayHistory {
  const currentVisit = history.at(-1);
  const replacesCurrent = currentVisit?.isOverlay && isTransient(prototype, currentVisit);
  return [...(replacesCurrent ? history.slice(0, -1) : history), visit];
}

/** Returns null when `link` leads to the current screen or to a missing one. */
export function followLink(
  prototype: Prototype,
  history: PlayHistory,
  { screenId, isOverlay, transition, durationMs, keepScroll }: Link,
): Navigation | null {
  const openVisit = listVisibleVisits(history).find((visit) => visit.screenId === screenId);
  if (openVisit) return popHistory(history, history.lastIndexOf(openVisit) + 1);
  const target = findScreen(prototype, screenId);
  const origin = isOverlay ? history.at(-1) : listVisibleVisits(history)[0];
  if (!target || !origin) return null;
  const source = findScreen(prototype, origin.screenId);
  // A sheet drawn at the foot of a full-size image must be in view in a lower window too.
  const isSheet =
    isOverlay && transition === "slide-up" && isOneViewportHigh(target, prototype.viewport);
  const defaultScrollY = isSheet ? 1 : 0;
  const scrollY = keepScroll ? transferScroll(origin.scrollY, source, target) : defaultScrollY;
  const visit = { screenId, isOverlay, scrollY, transition, durationMs };
  const visits = (isOverlay ? pushOverlayVisit : pushBaseVisit)(prototype, history, visit);
  return {
    history: visits.slice(-MAX_HISTORY_LENGTH),
    motion: { transition, durationMs, isReversed: false },
  };
}

/** Carries `history` over to a new version of the prototype, dropping its deleted screens. */
export function migrateHistory(
  history: PlayHistory,
  previous: Prototype,
  next: Prototype,
): PlayHistory {
  const visits: Visit[] = [];
  let hasBase = false;
  for (const visit of history) {
    const screen = findScreen(next, visit.screenId);
    if (!visit.isOverlay) hasBase = screen !== undefined;
    if (!screen || !hasBase) continue;
    if (!visit.isOverlay && visits.at(-1)?.screenId === visit.screenId) visits.pop();
    const scrollY = transferScroll(visit.scrollY, findScreen(previous, visit.screenId), screen);
    visits.push({ ...visit, scrollY });
  }
  return visits.length > 0 ? visits : createHistory(next);
}
