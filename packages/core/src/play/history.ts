import { isSwipeTrigger, type OverlayKind } from "@taptrail/protocol/interactions";
import { DEFAULT_TRANSITION_MS } from "@taptrail/protocol/transitions";
import type { Point, Size } from "../geometry/rect";
import {
  findScreen,
  getLinkedScreenId,
  type Prototype,
  type PrototypeHotspot,
  type PrototypeScreen,
} from "./prototype";
import type { Motion, MotionName } from "./transitions";
import { isOneViewportHigh } from "./viewport";

const MAX_HISTORY_LENGTH = 200;
/** The part of a hotspot that must be in view on opening, as a fraction of the image's height. */
const HOTSPOT_CLEARANCE = 0.1;
/** An overlay with a hotspot above this fraction of its height is a page, not a bottom sheet. */
const MIN_SHEET_TOP = 0.15;

/** How an overlay was opened. */
export interface OverlaySource {
  hotspotId: string;
  kind: OverlayKind;
  offset?: Point;
  isHovered: boolean;
}

export interface Visit {
  screenId: string;
  isOverlay: boolean;
  /** The scroll offset, as a fraction of the image's height. */
  scrollY: number;
  /** The transition that Back reverses. */
  transition: MotionName;
  durationMs: number;
  source?: OverlaySource;
}

/** The Back stack, oldest first, as plain JSON. The last visit is the current one. */
export type PlayHistory = readonly Visit[];

export interface Navigation {
  history: PlayHistory;
  motion: Motion;
  /** The hotspot that was followed, or that opened the dismissed overlay. */
  hotspotId?: string;
}

export interface Link extends Omit<Visit, "scrollY"> {
  keepScroll: boolean;
}

export const TIMER_LINK: Omit<Link, "screenId"> = {
  transition: "fade",
  durationMs: DEFAULT_TRANSITION_MS,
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

export function isToast(visit: Visit): boolean {
  return visit.source?.kind === "toast" && !visit.source.isHovered;
}

/** A toast or a hovered overlay leaves the screen beneath it active, and Back ignores it. */
export function isModeless(visit: Visit): boolean {
  return isToast(visit) || visit.source?.isHovered === true;
}

export function omitModeless(history: PlayHistory): PlayHistory {
  return history.filter((visit) => !isModeless(visit));
}

/** The visit that takes input. */
export function getActiveVisit(history: PlayHistory): Visit | undefined {
  return omitModeless(history).at(-1);
}

function getMotionName({
  trigger,
  transition,
  isOverlay,
  overlayKind = "full",
}: PrototypeHotspot): MotionName {
  if (overlayKind !== "full") return transition === "none" ? "none" : overlayKind;
  return isSwipeTrigger(trigger) && !isOverlay ? trigger : transition;
}

export function createLink(hotspot: PrototypeHotspot, screenId: string, isHovered = false): Link {
  const { id: hotspotId, isOverlay, durationMs, keepScroll } = hotspot;
  const { overlayKind: kind = "full", overlayOffset: offset } = hotspot;
  const link = { screenId, isOverlay, transition: getMotionName(hotspot), durationMs, keepScroll };
  return isOverlay ? { ...link, source: { hotspotId, kind, offset, isHovered } } : link;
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
export function popHistory(
  history: PlayHistory,
  length = omitModeless(history).length - 1,
): Navigation | null {
  const firstRemoved = history[length];
  if (length < 1 || !firstRemoved) return null;
  const { transition, durationMs } = firstRemoved;
  return {
    history: history.slice(0, length),
    motion: { transition, durationMs, isReversed: true },
  };
}

/** True when `visit` swipes to another page of a carousel that a link opened at `baseVisit`. */
function isCarouselPage(prototype: Prototype, baseVisit: Visit, visit: Visit): boolean {
  const swipesBack = (hotspot: PrototypeHotspot): boolean =>
    isSwipeTrigger(hotspot.trigger) && getLinkedScreenId(hotspot) === baseVisit.screenId;
  return (
    isSwipeTrigger(visit.transition) &&
    !isSwipeTrigger(baseVisit.transition) &&
    findScreen(prototype, visit.screenId)?.hotspots.some(swipesBack) === true
  );
}

/**
 * Closes the overlays and replaces a timer screen, a loading screen or a carousel's page, so that
 * Back returns to none of them.
 */
function pushBaseVisit(prototype: Prototype, history: PlayHistory, visit: Visit): PlayHistory {
  const visibleVisits = listVisibleVisits(history);
  const earlierVisits = history.slice(0, -visibleVisits.length);
  const [baseVisit] = visibleVisits;
  if (!baseVisit) return [visit];
  const replacesBase =
    isTransient(prototype, baseVisit) ||
    (earlierVisits.length > 0 && isCarouselPage(prototype, baseVisit, visit));
  if (!replacesBase) return [...earlierVisits, baseVisit, visit];
  if (earlierVisits.at(-1)?.screenId === visit.screenId) return earlierVisits;
  const { transition, durationMs } = baseVisit;
  return [...earlierVisits, { ...visit, transition, durationMs }];
}

/** A menu stays open only under its submenu, and a toast reports the result of a dialog. */
function isClosedBy({ source }: Visit, visit: Visit): boolean {
  if (source?.kind === "menu") return visit.source?.kind !== "menu";
  return source?.kind === "dialog" && isToast(visit);
}

/** Also replaces an overlay that is a timer or loading screen. */
function pushOverlayVisit(prototype: Prototype, history: PlayHistory, visit: Visit): PlayHistory {
  const topVisit = history.at(-1);
  if (!topVisit?.isOverlay || visit.source?.isHovered) return [...history, visit];
  const closesTop =
    isModeless(topVisit) || isTransient(prototype, topVisit) || isClosedBy(topVisit, visit);
  return closesTop ? pushOverlayVisit(prototype, history.slice(0, -1), visit) : [...history, visit];
}

/** Shows a sheet at the foot of a full-size image in a lower window, without hiding a hotspot. */
function getSheetScrollY({ hotspots }: PrototypeScreen): number {
  const scrollY = Math.min(1, ...hotspots.map(({ y, h }) => y + h - HOTSPOT_CLEARANCE));
  return scrollY < MIN_SHEET_TOP ? 0 : scrollY;
}

/** Returns null when `link` leads to the current screen or to a missing one. */
export function followLink(
  prototype: Prototype,
  history: PlayHistory,
  { keepScroll, ...link }: Link,
): Navigation | null {
  const { screenId, isOverlay, transition, durationMs } = link;
  const openVisit = listVisibleVisits(history).find((visit) => visit.screenId === screenId);
  if (openVisit) return popHistory(history, history.lastIndexOf(openVisit) + 1);
  const target = findScreen(prototype, screenId);
  const origin = isOverlay ? getActiveVisit(history) : listVisibleVisits(history)[0];
  if (!target || !origin) return null;
  const source = findScreen(prototype, origin.screenId);
  const isSheet =
    isOverlay && transition === "slide-up" && isOneViewportHigh(target, prototype.viewport);
  const defaultScrollY = isSheet ? getSheetScrollY(target) : 0;
  const scrollY = keepScroll ? transferScroll(origin.scrollY, source, target) : defaultScrollY;
  const visit = { ...link, scrollY };
  const visits = (isOverlay ? pushOverlayVisit : pushBaseVisit)(prototype, history, visit);
  return {
    history: visits.slice(-MAX_HISTORY_LENGTH),
    motion: { transition, durationMs, isReversed: false },
  };
}

/** The navigation that `hotspot` causes, if it causes one. */
export function followHotspot(
  prototype: Prototype,
  history: PlayHistory,
  hotspot: PrototypeHotspot,
  isHovered = false,
): Navigation | null {
  if (hotspot.target.type === "back") return popHistory(history);
  const screenId = getLinkedScreenId(hotspot);
  if (screenId === null) return null;
  const navigation = followLink(prototype, history, createLink(hotspot, screenId, isHovered));
  return navigation && { ...navigation, hotspotId: hotspot.id };
}

/** Closes the modeless overlay that `hotspotId` opened. */
export function dismissOverlay(history: PlayHistory, hotspotId?: string): Navigation | null {
  const closedVisit = history.find(
    (visit) => isModeless(visit) && visit.source?.hotspotId === hotspotId,
  );
  if (!closedVisit) return null;
  const { transition, durationMs } = closedVisit;
  return {
    history: history.filter((visit) => visit !== closedVisit),
    motion: { transition, durationMs, isReversed: true },
    hotspotId,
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
