"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point } from "../../geometry/rect";
import { getBarEdge, getBarHeightAt } from "../bars";
import { toCanvasRect, toImagePoint } from "../../geometry/canvas-space";
import {
  createRectFromCorners,
  getArea,
  getBounds,
  getOverlap,
  pickRect,
} from "../../geometry/rect-math";
import { includesId, listIds, type Scene } from "../scene";
import { createSnapper } from "../snapping";
import { drawRect, moveRects, resizeRect, snapOffset } from "../transform";
import type { Drag, GestureOutcome, Panning, Pressing } from "./gesture";
import { canBecomeScroll } from "./swipe";

/** A drawing thinner than this, in canvas points, was a slip or an attempt to scroll. */
const MIN_DRAWN_SIZE = { touch: 12, mouse: 4 };

function isPanPress({ target, modifiers }: Pressing, scene: Scene): boolean {
  if (modifiers.pan || scene.isReadOnly) return true;
  if (target.type === "margin") return scene.isTouch || scene.tool === "pan";
  if (target.type === "hotspot")
    return scene.tool === "pan" && !includesId(scene.selection, target.hotspot.id);
  return target.type === "image" && scene.tool === "pan";
}

/** The gesture that a press becomes once its pointer moves. */
export function startDrag(press: Pressing, scene: Scene): Drag | Panning {
  const { pointer, target, modifiers } = press;
  if (target.type === "scroll-thumb")
    return {
      name: "panning",
      pointer,
      ratio: { x: 0, y: -target.scrollRatio },
      hasMomentum: false,
    };
  if (isPanPress(press, scene))
    return { name: "panning", pointer, ratio: { x: 1, y: 1 }, hasMomentum: scene.isTouch };

  const origin = toImagePoint(pointer, scene.frame);
  const base = {
    origin,
    pointer,
    modifiers,
    guides: [],
    swipeStart: canBecomeScroll(press, scene) ? pointer : null,
  };
  switch (target.type) {
    case "resize-handle": {
      const { hotspot, handle } = target;
      return { ...base, name: "resizing", original: hotspot, handle, rect: pickRect(hotspot) };
    }
    case "bar-handle": {
      const { bar } = target;
      const initialEdge = getBarEdge(scene.screen, bar);
      return { ...base, name: "sizing-bar", bar, initialEdge, heightPx: scene.screen[bar] };
    }
    case "hotspot": {
      const isSelected = includesId(scene.selection, target.hotspot.id);
      const originals = isSelected ? scene.selection : [target.hotspot];
      return { ...base, name: "moving", originals, hotspots: [...originals], isCopy: false };
    }
    case "image":
    case "margin": {
      const rect = createRectFromCorners(origin, origin);
      const isAdditive = modifiers.shift || scene.tool === "select";
      if (target.type === "image" && !isAdditive) return { ...base, name: "drawing", rect };
      const initialIds = isAdditive ? listIds(scene.selection) : [];
      return { ...base, name: "selecting", rect, initialIds };
    }
  }
}

function lockToAxis(offset: Point, { frame }: Scene): Point {
  const isHorizontal = Math.abs(offset.x * frame.width) >= Math.abs(offset.y * frame.height);
  return isHorizontal ? { x: offset.x, y: 0 } : { x: 0, y: offset.y };
}

/** Recomputes the preview of `drag` from its pointer. */
export function updateDrag(drag: Drag, scene: Scene): Drag {
  const { pointer, modifiers } = drag;
  const point = toImagePoint(pointer, scene.frame);
  const offset = { x: point.x - drag.origin.x, y: point.y - drag.origin.y };
  switch (drag.name) {
    case "drawing":
      return { ...drag, ...drawRect(drag.origin, point, createSnapper(scene, modifiers)) };
    case "selecting":
      return { ...drag, rect: createRectFromCorners(drag.origin, point) };
    case "moving": {
      const { guides, ...snappedOffset } = snapOffset(
        getBounds(drag.originals),
        modifiers.shift ? lockToAxis(offset, scene) : offset,
        createSnapper(scene, modifiers, modifiers.alt ? [] : listIds(drag.originals)),
      );
      const hotspots = moveRects(drag.originals, snappedOffset);
      return { ...drag, guides, hotspots, isCopy: modifiers.alt };
    }
    case "resizing": {
      const snapEdges = createSnapper(scene, modifiers, [drag.original.id]);
      const resize = { handle: drag.handle, offset, image: scene.screen };
      return { ...drag, ...resizeRect(drag.original, resize, snapEdges) };
    }
    case "sizing-bar": {
      const edge = drag.initialEdge + offset.y;
      // The bar is removed from the scene, or its edge would snap to where it was.
      const screen = { ...scene.screen, [drag.bar]: 0 };
      const snapEdges = createSnapper({ ...scene, screen }, modifiers);
      const snap = snapEdges("y", [edge], { x: 0, y: edge, w: 1, h: 0 });
      return { ...drag, heightPx: getBarHeightAt(scene.screen, drag.bar, edge + snap.offset) };
    }
  }
}

/** `initialIds` and the hotspots that the marquee `rect` touches. */
export function listMarqueeIds(rect: Rect, initialIds: string[], scene: Scene): string[] {
  const touchedHotspots = scene.hotspots.filter(
    (hotspot) => getArea(getOverlap(hotspot, rect)) > 0,
  );
  return [...new Set([...initialIds, ...listIds(touchedHotspots)])];
}

export function finishDrag(drag: Drag, scene: Scene): GestureOutcome | undefined {
  switch (drag.name) {
    case "drawing": {
      const { width, height } = toCanvasRect(drag.rect, scene.frame);
      const minSize = scene.isTouch ? MIN_DRAWN_SIZE.touch : MIN_DRAWN_SIZE.mouse;
      if (Math.min(width, height) < minSize) return undefined;
      return { type: "create-hotspot", rect: drag.rect };
    }
    case "selecting":
      return { type: "select", ids: listMarqueeIds(drag.rect, drag.initialIds, scene) };
    case "moving": {
      // A teammate may have deleted a hotspot during the drag.
      const hotspots = drag.hotspots.filter(({ id }) => includesId(scene.hotspots, id));
      const [bounds, originalBounds] = [getBounds(drag.hotspots), getBounds(drag.originals)];
      const hasMoved = bounds.x !== originalBounds.x || bounds.y !== originalBounds.y;
      if (!hasMoved) return { type: "select", ids: listIds(hotspots) };
      return { type: drag.isCopy ? "copy-hotspots" : "update-rects", hotspots };
    }
    case "resizing":
      if (!includesId(scene.hotspots, drag.original.id)) return undefined;
      return { type: "update-rects", hotspots: [{ ...drag.original, ...drag.rect }] };
    case "sizing-bar":
      if (drag.heightPx === scene.screen[drag.bar]) return undefined;
      return { type: "set-bar", bar: drag.bar, heightPx: drag.heightPx };
  }
}
