import type { Point } from "../geometry/rect";
import { createBasicEngine, type BasicEngine, type PlayOptions } from "./basic-engine";
import { createControls, flipToggle, INITIAL_CONTROL_VALUES, type PlayControls } from "./controls";
import { projectImagePoint } from "./hit-test";
import { createHoverTracker } from "./hover";
import { listPlacedScreens, type PlacedScreen } from "./input-context";
import { getOverlayFrame } from "./overlay-frame";
import type { OverlayShape } from "./overlay-shape";
import type { Prototype } from "./prototype";
import { createSwipeHandlers, type SwipeHandlers } from "./swipes";

/** A point on a screen's image, in fractions of that image. */
export interface ScreenPoint extends Point {
  screenId: string;
  hotspotId?: string | null;
}

/** Overlays, swipes, hover, toggles, text fields and replay. */
interface EngineExtension extends PlayControls, SwipeHandlers {
  /** Tells which part of an overlay's image is solid. A surface does so before the layer is ready. */
  setOverlayShape(imageKey: string, shape: OverlayShape): void;
  /** Draws a recorded tap without acting on it. */
  showTap(screenPoint: ScreenPoint, isMiss: boolean): void;
  /** The base screen and its open overlays, topmost first. */
  listPlacedScreens(): PlacedScreen[];
  /** Where `screenPoint` is in the viewport. Null when its screen is not on show. */
  projectPoint(screenPoint: ScreenPoint): Point | null;
  /** A mouse position, or null once the mouse has left the surface. */
  handleHover(point: Point | null): void;
}

export type PlayEngine = BasicEngine & EngineExtension;

/** An engine that a link's page extends once its prototype needs more. */
export type ExtensibleEngine = BasicEngine & Partial<EngineExtension>;

function createExtension({ internals: context, subscribe }: BasicEngine): EngineExtension {
  const { emit, overlayGeometry, activateHotspot, revealHotspots } = context;
  const controls = createControls(context);
  const { handleHover, refreshHover } = createHoverTracker(context);

  function findPlacedScreen(screenId: string): PlacedScreen | undefined {
    return listPlacedScreens(context).find(({ layer }) => layer.screen.id === screenId);
  }

  function projectPoint({ screenId, hotspotId, ...imagePoint }: ScreenPoint): Point | null {
    const screen = findPlacedScreen(screenId);
    return screen
      ? projectImagePoint(screen.layout, screen.scrollOffset, imagePoint, hotspotId)
      : null;
  }

  overlayGeometry.getFrame = getOverlayFrame;
  subscribe((event) => {
    if (event.type === "scene" || event.type === "scroll") refreshHover();
    else if (event.type === "restart") controls.setControlValues(INITIAL_CONTROL_VALUES);
    else if (event.type === "control-press")
      controls.setControlValues(flipToggle(controls.getControlValues(), event.hotspot));
  });
  return {
    ...controls,
    ...createSwipeHandlers(context, activateHotspot),
    handleHover,
    projectPoint,
    listPlacedScreens: () => listPlacedScreens(context),
    setOverlayShape(imageKey, shape) {
      overlayGeometry.shapesByImageKey.set(imageKey, shape);
      context.refreshScene();
    },
    showTap(screenPoint, isMiss) {
      const screen = findPlacedScreen(screenPoint.screenId);
      const point = projectPoint(screenPoint);
      if (point) emit({ type: "ripple", point });
      if (screen && isMiss) revealHotspots(screen);
    },
  };
}

function isExtended(engine: ExtensibleEngine): engine is PlayEngine {
  return engine.beginSwipe !== undefined;
}

/** Extends `engine` in place. A second call changes nothing. */
export function extendEngine(engine: ExtensibleEngine): PlayEngine {
  if (isExtended(engine)) return engine;
  const extendedEngine = Object.assign(engine, createExtension(engine));
  engine.internals.refreshScene();
  return extendedEngine;
}

export function createPlayEngine(prototype: Prototype, options?: PlayOptions): PlayEngine {
  return extendEngine(createBasicEngine(prototype, options));
}
