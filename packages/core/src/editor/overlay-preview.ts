import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { OverlayKind } from "@taptrail/protocol/interactions";
import type { ProjectView } from "../documents/project-view";
import { clamp, getCenter, type Point } from "../geometry/rect";
import { createLink, createVisit } from "../play/history";
import { layOutLayer } from "../play/layer-layout";
import { scaleRect } from "../play/layout";
import {
  getContentPosition,
  getNaturalPosition,
  getOverlayFrame,
  measureOverlay,
} from "../play/overlay-frame";
import type { OverlayShape } from "../play/overlay-shape";
import { serializeScreen, type PrototypeScreen } from "../play/prototype";
import { listLayers } from "../play/scene";
import { resolveViewport } from "../play/viewport";
import { getBaseWidthPx } from "./overlay-kind";

const MOVABLE_KINDS: OverlayKind[] = ["dialog", "menu", "toast"];

type OverlayOffset = Pick<Hotspot, "overlayOffsetX" | "overlayOffsetY">;

/** Where Play shows a hotspot's overlay. Rectangles are fractions of the hotspot's own screen. */
export interface OverlayPreview {
  /** The part of the screen that is in view when the hotspot is. */
  viewport: Rect;
  frame: Rect;
  content: Rect;
  isDimmed: boolean;
  /** The fields that put the overlay `delta` from where it is. */
  getMovedOffset(delta: Point): OverlayOffset;
}

export function isOverlayMovable({ isOverlay, overlayKind }: Hotspot): boolean {
  return isOverlay && MOVABLE_KINDS.includes(overlayKind);
}

/** The screen that `hotspot` shows as an overlay, if any. */
export function findOverlayTarget(
  view: ProjectView,
  { isOverlay, targetType, targetId, screenId }: Hotspot,
): Screen | undefined {
  if (!isOverlay || targetType === "toggle" || targetId === screenId) return undefined;
  return view.screensById.get(targetId ?? "");
}

/** Pads a screen that is itself a narrow overlay to the width of a full one. */
function serializeBaseScreen(view: ProjectView, screen: Screen): PrototypeScreen {
  const serialized = serializeScreen(view, screen, null);
  const width = getBaseWidthPx(view, screen);
  const hotspots = serialized.hotspots.map((hotspot) => ({
    ...hotspot,
    ...scaleRect(hotspot, screen.width / width, 1),
  }));
  return { ...serialized, width, hotspots };
}

/** Lays the overlay out with the play engine's rules, in the project's viewport. */
export function previewOverlay(
  view: ProjectView,
  hotspot: Hotspot,
  shape?: OverlayShape | null,
): OverlayPreview | null {
  const screen = view.screensById.get(hotspot.screenId);
  const target = findOverlayTarget(view, hotspot);
  if (!screen || !target) return null;
  const viewport = resolveViewport(view.project.viewport, view.screens);
  const base = serializeBaseScreen(view, screen);
  const link = base.hotspots.find(({ id }) => id === hotspot.id);
  if (!link) return null;

  const width = (screen.width * viewport.width) / base.width;
  const height = (screen.height * viewport.width) / base.width;
  const centerY = getCenter(hotspot).y * height;
  const isInFirstViewport = centerY < viewport.height - (screen.footerPx / screen.height) * height;
  const scrollOffset = isInFirstViewport
    ? 0
    : Math.max(Math.min(centerY - viewport.height / 2, height - viewport.height), 0);
  const layers = listLayers(
    {
      name: "",
      viewport,
      startScreenId: base.id,
      screens: [base, serializeScreen(view, target, null)],
    },
    [
      { ...createVisit(base.id), scrollY: scrollOffset / height },
      { ...createLink(link, target.id), scrollY: 0 },
    ],
    {
      shapesByImageKey: new Map(shape ? [[target.imageKey, shape]] : []),
      getFrame: getOverlayFrame,
    },
  );
  const layer = layers.at(-1);
  if (layer?.type !== "screen" || !layer.overlay) return null;

  const layout = layOutLayer(layer, viewport);
  const metrics = measureOverlay(layer, layer.overlay, viewport);
  const position = getContentPosition(metrics);
  // A menu with an offset no longer opens upwards by itself.
  const origin = getNaturalPosition({
    ...metrics,
    overlay: { ...layer.overlay, offset: { x: 0, y: 0 } },
  });
  const convertRect = (rect: Rect): Rect =>
    scaleRect({ ...rect, y: rect.y + scrollOffset }, 1 / width, 1 / height);
  return {
    viewport: convertRect({ x: 0, y: 0, w: viewport.width, h: viewport.height }),
    frame: convertRect({
      x: layout.frameLeft,
      y: layout.frameTop,
      w: layout.width,
      h: layout.frameHeight,
    }),
    content: convertRect({
      ...position,
      w: metrics.content.w,
      h: Math.min(metrics.content.h, viewport.height),
    }),
    isDimmed: layers.some(({ type }) => type === "backdrop"),
    getMovedOffset: ({ x, y }) => ({
      overlayOffsetX: clamp((position.x + x * width - origin.x) / viewport.width, -1, 1),
      overlayOffsetY: clamp((position.y + y * height - origin.y) / viewport.height, -1, 1),
    }),
  };
}
