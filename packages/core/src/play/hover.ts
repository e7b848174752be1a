import { containsPoint, type Point } from "../geometry/rect";
import { dismissOverlay, followHotspot } from "./history";
import { hitTest } from "./hit-test";
import {
  coversPoint,
  listInputScreens,
  type InputContext,
  type PlacedScreen,
} from "./input-context";
import { projectBox } from "./layout";

/** The time that the pointer has to cross the gap between a hotspot and its overlay. */
const LEAVE_DELAY_MS = 150;

interface HoverTracker {
  /** `point` is null once the pointer has left the surface. */
  handleHover(point: Point | null): void;
  /** Repeats the last hover, after the screen has changed or scrolled under the pointer. */
  refreshHover(): void;
}

/** Keeps an overlay open while the pointer is over it or over its hotspot. */
export function createHoverTracker(context: InputContext): HoverTracker {
  const { getPrototype, getHistory, getScene, navigate } = context;
  let pointer: Point | null = null;
  let leaveTimeout: ReturnType<typeof setTimeout> | undefined;

  function isOverHotspot(
    { layout, scrollOffset }: PlacedScreen,
    hotspotId: string | undefined,
    point: Point,
  ): boolean {
    const box = layout.boxes.find(({ hotspot }) => hotspot.id === hotspotId);
    return box !== undefined && containsPoint(projectBox(layout, scrollOffset, box), point);
  }

  /** The hotspot of the topmost hovered overlay, if the pointer has left both. */
  function findLeftHotspotId(screens: PlacedScreen[], point: Point | null): string | undefined {
    const hoveredScreen = screens.find(({ layer }) => layer.overlay?.isHovered);
    const hotspotId = hoveredScreen?.layer.overlay?.hotspotId;
    if (!hoveredScreen || !point) return hotspotId;
    const isInside =
      coversPoint(hoveredScreen, point) ||
      screens.some((screen) => isOverHotspot(screen, hotspotId, point));
    return isInside ? undefined : hotspotId;
  }

  function openOverlayAt(screens: PlacedScreen[], point: Point): void {
    const screen = screens.find((candidate) => coversPoint(candidate, point));
    const hotspot = screen && hitTest(screen.layout, screen.scrollOffset, point, ["hover"]).hotspot;
    const navigation =
      hotspot?.isOverlay && followHotspot(getPrototype(), getHistory(), hotspot, true);
    if (navigation && !navigation.motion.isReversed) navigate(navigation, "hover");
  }

  function updateOverlays(hasDelayPassed = false): void {
    if (getScene().phase === "loading" || !context.acceptsInput()) return;
    const screens = listInputScreens(context);
    const leftHotspotId = findLeftHotspotId(screens, pointer);
    const dismissal = leftHotspotId && dismissOverlay(getHistory(), leftHotspotId);
    if (!dismissal) {
      clearTimeout(leaveTimeout);
      leaveTimeout = undefined;
      if (pointer) openOverlayAt(screens, pointer);
    } else if (hasDelayPassed) navigate(dismissal, "dismiss");
    else leaveTimeout ??= setTimeout(finishLeaving, LEAVE_DELAY_MS);
  }

  function finishLeaving(): void {
    leaveTimeout = undefined;
    updateOverlays(true);
  }

  return {
    handleHover(point) {
      pointer = point;
      updateOverlays();
    },
    refreshHover() {
      // Deferred, so that every listener gets the current event before the next navigation's.
      if (pointer || getHistory().some(({ source }) => source?.isHovered))
        setTimeout(updateOverlays);
    },
  };
}
