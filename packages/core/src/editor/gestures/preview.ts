"worklet";

import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import { pickRect } from "../../geometry/rect-math";
import { includesId, type Scene } from "../scene";
import { listMarqueeIds } from "./drag";
import { isDrag, type Gesture } from "./gesture";

/** Takes only the rectangles from `draggedHotspots`, so a teammate's other changes still show. */
function previewRects(scene: Scene, draggedHotspots: Hotspot[]): Scene {
  const hotspots = scene.hotspots.map((hotspot) => {
    const draggedHotspot = draggedHotspots.find(({ id }) => id === hotspot.id);
    return draggedHotspot ? { ...hotspot, ...pickRect(draggedHotspot) } : hotspot;
  });
  const selection = hotspots.filter(({ id }) => includesId(draggedHotspots, id));
  return { ...scene, hotspots, selection };
}

function previewCopies(scene: Scene, draggedHotspots: Hotspot[]): Scene {
  const selection = draggedHotspots.map((hotspot) => ({
    ...hotspot,
    id: `copy-of-${hotspot.id}`,
    sharedId: null,
  }));
  return { ...scene, hotspots: [...scene.hotspots, ...selection], selection };
}

/** `scene` as it would be if `gesture` were released now. */
export function previewGesture(scene: Scene, gesture: Gesture): Scene {
  switch (gesture.name) {
    case "drawing":
      return { ...scene, selection: [] };
    case "selecting": {
      const ids = listMarqueeIds(gesture.rect, gesture.initialIds, scene);
      return { ...scene, selection: scene.hotspots.filter(({ id }) => ids.includes(id)) };
    }
    case "moving":
      return (gesture.isCopy ? previewCopies : previewRects)(scene, gesture.hotspots);
    case "resizing":
      return previewRects(scene, [{ ...gesture.original, ...gesture.rect }]);
    case "sizing-bar":
      return { ...scene, screen: { ...scene.screen, [gesture.bar]: gesture.heightPx } };
    default:
      return scene;
  }
}

/** Where `gesture` holds the hotspot `hotspotId`, or null when it does not move it. */
export function findDraggedRect(gesture: Gesture, hotspotId: string): Rect | null {
  if (gesture.name === "resizing") return gesture.original.id === hotspotId ? gesture.rect : null;
  if (gesture.name !== "moving" || gesture.isCopy) return null;
  return gesture.hotspots.find(({ id }) => id === hotspotId) ?? null;
}

/** True when `next` is snapped to a line that `previous` was not. */
export function hasNewGuide(previous: Gesture, next: Gesture): boolean {
  // A drag that may still become a scroll gives no feedback.
  if (!isDrag(next) || next.swipeStart) return false;
  const previousGuides = isDrag(previous) ? previous.guides : [];
  return next.guides.some(
    (guide) =>
      !previousGuides.some(
        ({ axis, position }) => axis === guide.axis && position === guide.position,
      ),
  );
}
