"worklet";

import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import { toCanvasRect } from "../../geometry/canvas-space";
import { BARS, getBarEdge } from "../bars";
import { getFoldFraction, type CanvasLayout } from "../camera";
import { isDrag, type Gesture } from "../gestures/gesture";
import { findResizableHotspot, includesId, type Scene } from "../scene";
import type { Guide } from "../snapping";
import type { MarkKindsById } from "./mark-kind";
import type { ShapeName } from "./paints";
import { formatBoxPath, formatLinePath } from "./paths";

const BOX_RADIUS = 5;
const HANDLE_SIZE = { touch: 11, mouse: 8 };
/** How far the bar and fold lines extend beyond the image. */
const LINE_OVERHANG = 6;

/** SVG path data in canvas points. Hotspots that look alike share one path. */
export type OverlayShapes = Partial<Record<ShapeName, string>>;

/** The viewport's lower edge as a fraction of the image, or null when the image does not scroll. */
export function findFold(layout: CanvasLayout): number | null {
  const fold = getFoldFraction(layout);
  return fold < 0.99 ? fold : null;
}

function formatRectPath({ frame }: Scene, rect: Rect): string {
  return formatBoxPath(toCanvasRect(rect, frame), BOX_RADIUS);
}

function formatHandlesPath(scene: Scene, hotspot: Hotspot): string {
  const { left, top, width, height } = toCanvasRect(hotspot, scene.frame);
  const size = scene.isTouch ? HANDLE_SIZE.touch : HANDLE_SIZE.mouse;
  const formatHandlePath = (x: number, y: number): string =>
    formatBoxPath({ left: x - size / 2, top: y - size / 2, width: size, height: size }, 2);
  return [left, left + width]
    .flatMap((x) => [top, top + height].map((y) => formatHandlePath(x, y)))
    .join("");
}

/** `y` is a fraction of the image's height. */
function formatHorizontalLine({ frame }: Scene, y: number): string {
  const top = frame.top + y * frame.height;
  return formatLinePath(
    { left: frame.left - LINE_OVERHANG, top },
    { left: frame.left + frame.width + LINE_OVERHANG, top },
  );
}

function formatGuidePath(scene: Scene, { axis, position }: Guide): string {
  const { frame, layout } = scene;
  if (axis === "y") return formatHorizontalLine(scene, position);
  const left = frame.left + position * frame.width;
  const bottom = Math.min(frame.top + frame.height, layout.canvas.height);
  return formatLinePath({ left, top: Math.max(frame.top, 0) }, { left, top: bottom });
}

/** Everything that is painted over the image. `scene` already previews `gesture`. */
export function buildOverlayShapes(
  scene: Scene,
  markKindsById: MarkKindsById,
  gesture: Gesture,
  hoveredRect: Rect | null,
): OverlayShapes {
  const shapes: OverlayShapes = {};
  const appendPath = (name: ShapeName, path: string): void => {
    shapes[name] = (shapes[name] ?? "") + path;
  };

  const fold = findFold(scene.layout);
  if (fold !== null) appendPath("fold", formatHorizontalLine(scene, fold));
  for (const bar of BARS) {
    if (scene.screen[bar] > 0)
      appendPath("bars", formatHorizontalLine(scene, getBarEdge(scene.screen, bar)));
  }

  const resizableId = findResizableHotspot(scene)?.id;
  for (const hotspot of scene.hotspots) {
    const kind = markKindsById[hotspot.id] ?? "hotspot";
    const state = includesId(scene.selection, hotspot.id) ? "selected" : "idle";
    appendPath(`${state}-${kind}`, formatRectPath(scene, hotspot));
    if (hotspot.id === resizableId)
      appendPath(`handles-${kind}`, formatHandlesPath(scene, hotspot));
  }

  if (isDrag(gesture)) {
    for (const guide of gesture.guides) appendPath("guides", formatGuidePath(scene, guide));
    if (gesture.name === "drawing" || gesture.name === "selecting")
      appendPath(gesture.name, formatRectPath(scene, gesture.rect));
  } else if (hoveredRect) {
    appendPath("hover", formatRectPath(scene, hoveredRect));
  }
  return shapes;
}
