import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen, ScreenImage } from "@taptrail/protocol/entities/screen";
import type { Transition } from "@taptrail/protocol/transitions";
import { isUnlinked, type ProjectView } from "../documents/project-view";
import { resolveViewport, type Viewport } from "./viewport";

type HotspotTarget =
  | { type: "screen"; screenId: string }
  | { type: "back" }
  | { type: "url"; url: string };

export interface PrototypeHotspot extends Rect {
  id: string;
  target: HotspotTarget;
  transition: Transition;
  durationMs: number;
  keepScroll: boolean;
  isOverlay: boolean;
  isShared: boolean;
}

export interface PrototypeScreen extends ScreenImage {
  id: string;
  name: string;
  sectionName: string | null;
  headerPx: number;
  footerPx: number;
  timer: { durationMs: number; targetId: string } | null;
  isLoading: boolean;
  /** Unlinked hotspots are left out. */
  hotspots: PrototypeHotspot[];
}

/** All that a player may know of a project, as plain JSON. */
export interface Prototype {
  name: string;
  viewport: Viewport;
  startScreenId: string | null;
  /** In project order. */
  screens: PrototypeScreen[];
}

function serializeTarget({ targetId, url }: Hotspot): HotspotTarget {
  if (targetId !== null) return { type: "screen", screenId: targetId };
  return url === null ? { type: "back" } : { type: "url", url };
}

function serializeHotspot(hotspot: Hotspot): PrototypeHotspot {
  const { id, x, y, w, h, transition, durationMs, keepScroll, isOverlay } = hotspot;
  const target = serializeTarget(hotspot);
  const isShared = hotspot.sharedId !== null;
  return { id, x, y, w, h, target, transition, durationMs, keepScroll, isOverlay, isShared };
}

function serializeScreen(
  { screensById, hotspotsByScreenId }: ProjectView,
  screen: Screen,
  sectionName: string | null,
): PrototypeScreen {
  const { timerMs, timerTargetId } = screen;
  const hasTimer = timerMs !== null && timerTargetId !== null && screensById.has(timerTargetId);
  return {
    id: screen.id,
    name: screen.name,
    sectionName,
    imageKey: screen.imageKey,
    width: screen.width,
    height: screen.height,
    placeholder: screen.placeholder,
    headerPx: screen.headerPx,
    footerPx: screen.footerPx,
    timer: hasTimer ? { durationMs: timerMs, targetId: timerTargetId } : null,
    isLoading: screen.isLoading,
    hotspots: (hotspotsByScreenId.get(screen.id) ?? [])
      .filter((hotspot) => !isUnlinked(hotspot, screensById))
      .map(serializeHotspot),
  };
}

/** The allow-list for links, tests and the ZIP: each field is named, so a new one cannot leak. */
export function createPrototype(view: ProjectView): Prototype {
  return {
    name: view.project.name,
    viewport: resolveViewport(view.project.viewport, view.screens),
    startScreenId: view.project.startScreenId,
    screens: view.screenGroups.flatMap(({ section, screens }) =>
      screens.map((screen) => serializeScreen(view, screen, section?.name ?? null)),
    ),
  };
}

/** For testers, to whom a name would give the way away. */
export function omitNames(prototype: Prototype): Prototype {
  const screens = prototype.screens.map((screen) => ({ ...screen, name: "", sectionName: null }));
  return { ...prototype, name: "", screens };
}

export function findScreen(
  prototype: Prototype,
  screenId: string | null | undefined,
): PrototypeScreen | undefined {
  return prototype.screens.find((screen) => screen.id === screenId);
}
