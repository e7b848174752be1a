import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen, ScreenImage } from "@taptrail/protocol/entities/screen";
import { isSwipeTrigger, type OverlayKind, type Trigger } from "@taptrail/protocol/interactions";
import type { Transition } from "@taptrail/protocol/transitions";
import { isUnlinked, type ProjectView } from "../documents/project-view";
import type { Point } from "../geometry/rect";
import { resolveViewport, type Viewport } from "./viewport";

type HotspotTarget =
  | { type: "screen"; screenId: string }
  | { type: "back" }
  | { type: "url"; url: string }
  /** The rows of a shared hotspot have one `controlId`, and so one state. */
  | { type: "toggle"; controlId: string; screenId: string }
  | { type: "input"; controlId: string; screenId: string | null }
  /** An unlinked hotspot that keeps its element in view. */
  | { type: "none" };

export interface PrototypeHotspot extends Rect {
  id: string;
  target: HotspotTarget;
  transition: Transition;
  durationMs: number;
  keepScroll: boolean;
  isOverlay: boolean;
  isShared: boolean;
  /** This and the following fields are omitted when they have their default value. */
  trigger?: Trigger;
  overlayKind?: OverlayKind;
  overlayOffset?: Point;
  keepInView?: boolean;
  /** The text under the hotspot, which anyone who has the image can read. */
  label?: string;
}

export interface PrototypeScreen extends ScreenImage {
  id: string;
  name: string;
  sectionName: string | null;
  headerPx: number;
  footerPx: number;
  timer: { durationMs: number; targetId: string } | null;
  isLoading: boolean;
  /** Hotspots that have no effect are left out. */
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

function serializeTarget(hotspot: Hotspot, isLinked: boolean): HotspotTarget {
  const { targetType, url } = hotspot;
  const screenId = isLinked ? hotspot.targetId : null;
  const controlId = hotspot.sharedId ?? hotspot.id;
  if (targetType === "input") return { type: "input", controlId, screenId };
  if (targetType === "back") return { type: "back" };
  if (url !== null) return { type: "url", url };
  if (screenId === null) return { type: "none" };
  return targetType === "toggle"
    ? { type: "toggle", controlId, screenId }
    : { type: "screen", screenId };
}

function serializeHotspot(hotspot: Hotspot, isLinked: boolean): PrototypeHotspot {
  const { id, x, y, w, h, transition, durationMs, keepScroll, isOverlay } = hotspot;
  const { trigger, overlayKind, overlayOffsetX, overlayOffsetY, keepInView } = hotspot;
  const target = serializeTarget(hotspot, isLinked);
  const isShared = hotspot.sharedId !== null;
  const hasOffset = overlayOffsetX !== 0 || overlayOffsetY !== 0;
  const fields = {
    id,
    x,
    y,
    w,
    h,
    target,
    transition,
    durationMs,
    keepScroll,
    isOverlay,
    isShared,
  };
  return {
    ...fields,
    ...(trigger !== "tap" && target.type !== "input" && { trigger }),
    ...(isOverlay && overlayKind !== "full" && { overlayKind }),
    ...(isOverlay && hasOffset && { overlayOffset: { x: overlayOffsetX, y: overlayOffsetY } }),
    ...(keepInView && { keepInView }),
    // With `needsCheck`, the label is text of an earlier image, which visitors must not get.
    ...(hotspot.label && !hotspot.needsCheck && { label: hotspot.label }),
  };
}

export function serializeScreen(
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
      .map((hotspot) => serializeHotspot(hotspot, !isUnlinked(hotspot, screensById)))
      .filter(({ target, keepInView }) => target.type !== "none" || keepInView),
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

/** For testers, to whom screen names would reveal the path to the goal. */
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

/** The screen that `hotspot` opens, or from which it takes its other state. */
export function getTargetScreenId({ target }: PrototypeHotspot): string | null {
  return "screenId" in target ? target.screenId : null;
}

/** The screen that `hotspot` opens. A text field does so on Enter. */
export function getLinkedScreenId(hotspot: PrototypeHotspot): string | null {
  return hotspot.target.type === "toggle" ? null : getTargetScreenId(hotspot);
}

/** True for a hotspot that changes how its part of the image is drawn. */
export function isControl({ target, keepInView }: PrototypeHotspot): boolean {
  return target.type === "toggle" || target.type === "input" || keepInView === true;
}

/** True for a swipe that starts anywhere on its screen, the fixed bars included. */
export function isScreenSwipe({
  trigger,
  w,
  h,
}: Pick<PrototypeHotspot, "trigger" | "w" | "h">): boolean {
  return isSwipeTrigger(trigger) && w === 1 && h === 1;
}

/** True for a hotspot that the basic engine cannot play. */
export function needsExtension(hotspot: PrototypeHotspot): boolean {
  return hotspot.isOverlay || hotspot.trigger !== undefined || isControl(hotspot);
}
