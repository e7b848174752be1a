import type { OverlayKind, SwipeTrigger } from "@taptrail/protocol/interactions";
import { DEFAULT_TRANSITION_MS } from "@taptrail/protocol/transitions";
import { clamp, getCenter, type Point, type Size } from "../geometry/rect";
import { followHotspot, popHistory, type Navigation } from "./history";
import { hitTest } from "./hit-test";
import { listInputScreens, type InputContext, type PlacedScreen } from "./input-context";
import { projectBox } from "./layout";
import type { PrototypeHotspot } from "./prototype";
import type { Layer } from "./scene";
import {
  getSwipeDirection,
  trackSwipe,
  type Swipe,
  type SwipeDirection,
  type SwipeTracker,
} from "./swipe-tracker";

/** A swipe completes when it would pass this many points, after coasting for `COAST_MS`. */
const COMPLETION_DISTANCE = 110;
const COAST_MS = 150;
/** A shorter movement springs back at any speed. */
const MIN_FLICK_DISTANCE = 48;

const CLOSING_DIRECTIONS: Partial<Record<OverlayKind, SwipeDirection>> = {
  sheet: "swipe-down",
  "drawer-left": "swipe-left",
  "drawer-right": "swipe-right",
};

export interface SwipeHandlers {
  /** Returns undefined when nothing at `point` responds to a movement by `offset`. */
  beginSwipe(point: Point, offset: Point): SwipeTracker | undefined;
  /** A whole swipe from the keyboard. Returns false when nothing in view responds to it. */
  handleSwipeKey(direction: SwipeTrigger): boolean;
}

/** A sheet's body first scrolls to its top. */
function closesOverlay(
  { layer, layout, scrollOffset }: PlacedScreen,
  point: Point,
  direction: SwipeDirection,
): boolean {
  if (!layer.overlay || CLOSING_DIRECTIONS[layer.overlay.kind] !== direction) return false;
  return (
    direction !== "swipe-down" ||
    scrollOffset < 1 ||
    point.y < layout.frameTop + layout.headerHeight
  );
}

/** A swipe back from a screen moves with the finger, whichever transition opened that screen. */
function alignBackMotion(navigation: Navigation, direction: SwipeDirection): Navigation {
  if (navigation.motion.transition === "push" && direction === "swipe-right") return navigation;
  const transition = direction === "swipe-left" ? "swipe-right" : "swipe-left";
  return {
    ...navigation,
    motion: { transition, durationMs: DEFAULT_TRANSITION_MS, isReversed: true },
  };
}

/** The progress at which the topmost moving layer is `distance` points from its start. */
function getDragProgress(layers: Layer[], distance: number, { width, height }: Size): number {
  const { pose, animation } = layers.filter((layer) => layer.animation).at(-1) ?? {};
  if (!pose || !animation) return 0;
  const { x, y, opacity } = animation.to;
  const travel =
    opacity === pose.opacity ? Math.hypot((x - pose.x) * width, (y - pose.y) * height) : width;
  return clamp(distance / travel, 0, 1);
}

/** A swipe may interrupt a transition, so that a carousel can be paged quickly. */
export function createSwipeHandlers(
  context: InputContext,
  activateHotspot: (screen: PlacedScreen, hotspot: PrototypeHotspot) => void,
): SwipeHandlers {
  const { getPrototype, getHistory, getScene, emit } = context;

  /** A null `hotspot` closes the overlay. */
  function createSwipe(
    screen: PlacedScreen,
    hotspot: PrototypeHotspot | null,
    imagePoint: Point,
    direction: SwipeDirection,
  ): Swipe {
    const navigation = hotspot
      ? followHotspot(getPrototype(), getHistory(), hotspot)
      : popHistory(getHistory());
    const isBack = !hotspot || hotspot.target.type === "back";
    if (navigation) {
      const leavesBase = isBack && !screen.layer.overlay;
      context.beginDrag(
        leavesBase ? alignBackMotion(navigation, direction) : navigation,
        isBack ? "back" : "hotspot",
      );
    }
    return {
      move: (distance) =>
        context.moveDrag((layers) => getDragProgress(layers, distance, context.getViewport())),
      release(distance, velocity) {
        // Restart or Back can end the drag before the finger lifts.
        if (navigation && getScene().phase !== "dragging") return;
        const isCompleted =
          distance >= MIN_FLICK_DISTANCE && distance + velocity * COAST_MS >= COMPLETION_DISTANCE;
        if (isCompleted) {
          emit({
            type: "swipe",
            screenId: screen.layer.screen.id,
            ...imagePoint,
            hotspotId: hotspot?.id ?? null,
          });
          if (hotspot && !navigation) activateHotspot(screen, hotspot);
        }
        context.endDrag(isCompleted);
      },
    };
  }

  return {
    beginSwipe(point, offset) {
      const direction = getSwipeDirection(offset);
      const screen = listInputScreens(context).at(-1);
      if (!direction || !screen || !context.isInteractive() || getScene().phase === "loading")
        return undefined;
      const triggers = direction === "swipe-down" ? [] : [direction];
      const { hotspot, imagePoint } = hitTest(screen.layout, screen.scrollOffset, point, triggers);
      if (!hotspot && !closesOverlay(screen, point, direction)) return undefined;
      return trackSwipe(createSwipe(screen, hotspot, imagePoint, direction), direction);
    },
    handleSwipeKey(direction) {
      const screen = listInputScreens(context).at(-1);
      const box = screen?.layout.boxes.find((candidate) => {
        const { y, h } = projectBox(screen.layout, screen.scrollOffset, candidate);
        return (
          candidate.hotspot.trigger === direction && y + h > 0 && y < context.getViewport().height
        );
      });
      if (!screen || !box || !context.isInteractive()) return false;
      createSwipe(screen, box.hotspot, getCenter(box.hotspot), direction).release(
        COMPLETION_DISTANCE,
        0,
      );
      return true;
    },
  };
}
