import { containsPoint, type Point } from "../geometry/rect";
import type { ScreenPoint } from "../play/engine";
import { hitTest, projectImagePoint } from "../play/hit-test";
import { coversPoint, type PlacedScreen } from "../play/input-context";

/** How far down its frame a revealed pin sits, as a fraction of the frame's height. */
const REVEAL_POSITION = 0.3;

/** A point on one image of a screen. */
export interface CommentSpot extends Point {
  screenId: string;
  imageKey: string;
}

/** What is drawn at `point` of the viewport. `screens` are topmost first. */
export function findSpotAt(screens: PlacedScreen[], point: Point): CommentSpot | null {
  const placedScreen = screens.find((candidate) => coversPoint(candidate, point));
  if (!placedScreen) return null;
  const { layer, layout, scrollOffset } = placedScreen;
  const { imagePoint } = hitTest(layout, scrollOffset, point);
  return { ...imagePoint, screenId: layer.screen.id, imageKey: layer.screen.imageKey };
}

function findPlacedScreen(screens: PlacedScreen[], screenId: string): PlacedScreen | undefined {
  return screens.find(({ layer }) => layer.screen.id === screenId);
}

/** Where `pin` is in the viewport. Null when it is scrolled away, or under a bar or an overlay. */
export function projectPin(screens: PlacedScreen[], pin: ScreenPoint): Point | null {
  const placedScreen = findPlacedScreen(screens, pin.screenId);
  if (!placedScreen) return null;
  const { layout, scrollOffset } = placedScreen;
  const floatingBox = layout.boxes.find(
    ({ region, hotspot }) => region === "floating" && containsPoint(hotspot, pin),
  );
  const point = projectImagePoint(layout, scrollOffset, pin, floatingBox?.hotspot.id);
  const frameY = point.y - layout.frameTop;
  const spot = findSpotAt(screens, point);
  const isUncovered =
    spot?.screenId === pin.screenId && Math.abs(spot.y - pin.y) * layout.imageHeight < 1;
  return isUncovered && frameY > -1 && frameY < layout.frameHeight + 1 ? point : null;
}

/** The `scrollY` that brings `pin` into view. Null when it is in view, or its screen is not on show. */
export function getRevealScrollY(screens: PlacedScreen[], pin: ScreenPoint): number | null {
  const layout = findPlacedScreen(screens, pin.screenId)?.layout;
  if (!layout || projectPin(screens, pin)) return null;
  return Math.max(pin.y - (REVEAL_POSITION * layout.frameHeight) / layout.imageHeight, 0);
}
