import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import { MARK_COLORS } from "../../brand/mark-colors";
import { isUnlinked, type ProjectView } from "../../documents/project-view";
import { BARS, getBarEdge } from "../bars";
import { getFoldFraction } from "../camera";
import { toCanvasRect, type CanvasRect } from "../canvas-space";
import { isDrag, type Gesture } from "../gestures/gesture";
import { findResizableHotspot, includesId, type Scene } from "../scene";
import { isShared } from "../sharing";
import type { Guide } from "../snapping";
import { formatBoxPath, formatLinePath } from "./paths";

const MARK_KINDS = ["hotspot", "shared", "unlinked"] as const;
const GUIDE_COLOR = "#f0289b";
const FOLD_COLOR = "#55555e";
const FILL_OPACITY = { idle: 0.14, selected: 0.24, marquee: 0.08 };
const BOX_RADIUS = 5;
const HANDLE_SIZE = { touch: 11, mouse: 8 };
/** How far the bar and fold lines extend beyond the image. */
const LINE_OVERHANG = 6;
const DASH = [4, 3];

export type MarkKind = (typeof MARK_KINDS)[number];

/** One path with one paint, in canvas points. Without `strokeWidth` the path is filled. */
export interface OverlayShape {
  key: string;
  path: string;
  color: string;
  opacity: number;
  strokeWidth?: number;
  dash?: number[];
}

export function getMarkKind(view: ProjectView, hotspot: Hotspot): MarkKind {
  if (isUnlinked(hotspot, view.screensById)) return "unlinked";
  return isShared(view, hotspot) ? "shared" : "hotspot";
}

/** The canvas position of the viewport's lower edge, or null when the image does not scroll. */
export function getFoldTop({ layout, frame }: Scene): number | null {
  const fold = getFoldFraction(layout);
  return fold < 0.99 ? frame.top + fold * frame.height : null;
}

function createStroke(
  key: string,
  path: string,
  color: string,
  strokeWidth: number,
  dash?: number[],
): OverlayShape[] {
  const halo = { color: MARK_COLORS.halo, opacity: 0.85, strokeWidth: strokeWidth + 1.5 };
  return [
    { key: `${key}-halo`, path, dash, ...halo },
    { key: `${key}-stroke`, path, dash, color, opacity: 1, strokeWidth },
  ];
}

/** All of `rects` share one path, so the number of shapes does not grow with the hotspots. */
function createBoxes(
  key: string,
  rects: CanvasRect[],
  color: string,
  fillOpacity: number,
  dash?: number[],
): OverlayShape[] {
  const path = rects.map((rect) => formatBoxPath(rect, BOX_RADIUS)).join("");
  return [
    { key: `${key}-fill`, path, color, opacity: fillOpacity },
    ...createStroke(key, path, color, 1.5, dash),
  ];
}

function createHotspotBoxes(view: ProjectView, scene: Scene): OverlayShape[] {
  const hotspotsByState = {
    idle: scene.hotspots.filter((hotspot) => !includesId(scene.selection, hotspot.id)),
    selected: scene.selection,
  };
  return (["idle", "selected"] as const).flatMap((state) =>
    MARK_KINDS.flatMap((kind) => {
      const rects = hotspotsByState[state]
        .filter((hotspot) => getMarkKind(view, hotspot) === kind)
        .map((hotspot) => toCanvasRect(hotspot, scene.frame));
      return createBoxes(`${state}-${kind}`, rects, MARK_COLORS[kind], FILL_OPACITY[state]);
    }),
  );
}

function createResizeHandles(view: ProjectView, scene: Scene): OverlayShape[] {
  const hotspot = findResizableHotspot(scene);
  if (!hotspot) return [];
  const { left, top, width, height } = toCanvasRect(hotspot, scene.frame);
  const size = scene.isTouch ? HANDLE_SIZE.touch : HANDLE_SIZE.mouse;
  const formatHandlePath = (x: number, y: number): string =>
    formatBoxPath({ left: x - size / 2, top: y - size / 2, width: size, height: size }, 2);
  const path = [left, left + width]
    .flatMap((x) => [top, top + height].map((y) => formatHandlePath(x, y)))
    .join("");
  const color = MARK_COLORS[getMarkKind(view, hotspot)];
  return [
    { key: "handles-fill", path, color: MARK_COLORS.halo, opacity: 1 },
    { key: "handles-stroke", path, color, opacity: 1, strokeWidth: 1.5 },
  ];
}

function formatHorizontalLine({ frame }: Scene, top: number): string {
  return formatLinePath(
    { left: frame.left - LINE_OVERHANG, top },
    { left: frame.left + frame.width + LINE_OVERHANG, top },
  );
}

function createScreenLines(scene: Scene): OverlayShape[] {
  const { screen, frame } = scene;
  const foldTop = getFoldTop(scene);
  const foldPath = foldTop === null ? "" : formatHorizontalLine(scene, foldTop);
  const barPath = BARS.filter((bar) => screen[bar] > 0)
    .map((bar) => formatHorizontalLine(scene, frame.top + getBarEdge(screen, bar) * frame.height))
    .join("");
  return [
    ...createStroke("fold", foldPath, FOLD_COLOR, 1, DASH),
    ...createStroke("bars", barPath, MARK_COLORS.hotspot, 1, DASH),
  ];
}

function formatGuidePath(scene: Scene, { axis, position }: Guide): string {
  const { frame, layout } = scene;
  if (axis === "y") return formatHorizontalLine(scene, frame.top + position * frame.height);
  const left = frame.left + position * frame.width;
  const bottom = Math.min(frame.top + frame.height, layout.canvas.height);
  return formatLinePath({ left, top: Math.max(frame.top, 0) }, { left, top: bottom });
}

function createGestureShapes(scene: Scene, gesture: Gesture): OverlayShape[] {
  if (!isDrag(gesture)) return [];
  const path = gesture.guides.map((guide) => formatGuidePath(scene, guide)).join("");
  const guides = { key: "guides", path, color: GUIDE_COLOR, opacity: 1, strokeWidth: 1 };
  if (gesture.name !== "drawing" && gesture.name !== "selecting") return [guides];
  const rect = toCanvasRect(gesture.rect, scene.frame);
  const opacity = gesture.name === "drawing" ? FILL_OPACITY.selected : FILL_OPACITY.marquee;
  return [guides, ...createBoxes("drag", [rect], MARK_COLORS.hotspot, opacity)];
}

/** Everything that is painted over the image, back to front. `scene` already previews `gesture`. */
export function listOverlayShapes(
  view: ProjectView,
  scene: Scene,
  gesture: Gesture,
  hoveredRect: Rect | null,
): OverlayShape[] {
  const hoveredRects = hoveredRect ? [toCanvasRect(hoveredRect, scene.frame)] : [];
  return [
    ...createScreenLines(scene),
    ...createBoxes("hover", hoveredRects, MARK_COLORS.hotspot, FILL_OPACITY.marquee, DASH),
    ...createHotspotBoxes(view, scene),
    ...createGestureShapes(scene, gesture),
    ...createResizeHandles(view, scene),
  ].filter((shape) => shape.path !== "");
}
