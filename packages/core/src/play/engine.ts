import { normalizeLinkUrl } from "@taptrail/protocol/link-url";
import { clamp, getCenter, type Point, type Size } from "../geometry/rect";
import type { PlayListener } from "./events";
import {
  createHistory,
  createVisit,
  followLink,
  migrateHistory,
  popHistory,
  type PlayHistory,
} from "./history";
import { hitTest, projectImagePoint } from "./hit-test";
import { getScrollOffset, layOutScreen, type ScreenLayout } from "./layout";
import { createNavigator, type PlayNavigator } from "./navigator";
import { isTransparentAt, type Pixels } from "./pixels";
import type { Prototype, PrototypeHotspot } from "./prototype";
import { listGlowingEdges } from "./reveal";
import type { ScreenLayer } from "./scene";
import { NO_MOTION, type Motion } from "./transitions";

export interface PlayOptions {
  /** Defaults to the prototype's start screen. */
  startScreenId?: string | null;
  /** Resumes from an earlier `getHistory()`. */
  history?: PlayHistory;
  /** Whether a missed tap reveals the hotspots. Defaults to true. */
  showHints?: boolean;
  /** For replay: timers do not run, and surfaces take no input. */
  isPassive?: boolean;
}

export interface PlayEngine extends Omit<PlayNavigator, "navigate" | "storeScroll"> {
  readonly isPassive: boolean;
  readonly showHints: boolean;
  subscribe(listener: PlayListener): () => void;
  /** Clears the history and shows the first screen. */
  restart(): void;
  /** Opens a screen as if by a link with no transition. */
  jumpTo(screenId: string): void;
  /** Replaces the history, as a replay does. */
  showHistory(history: PlayHistory, motion?: Motion): void;
  /** Draws a recorded tap without acting on it. */
  showTap(imagePoint: Point, isMiss: boolean): void;
  scrollTo(scrollY: number, isAnimated?: boolean): void;

  setViewport(viewport: Size): void;
  /** Tells where an overlay is transparent. A tap there is outside it. */
  setOverlayPixels(layerKey: string, pixels: Pixels | null): void;
  /** `point` is in viewport points. */
  handleTap(point: Point): void;
  /** Activation by keyboard or screen reader. */
  handleHotspotPress(hotspot: PrototypeHotspot): void;
  handleScroll(layerKey: string, scrollY: number): void;
  /** A mouse drags the body as a finger would. `distance` is in points, downwards. */
  handleDrag(distance: number): void;
}

interface ActiveScreen {
  layer: ScreenLayer;
  layout: ScreenLayout;
  scrollOffset: number;
}

/** Nothing runs until a surface reports the first screen ready, so subscribers miss no event. */
export function createPlayEngine(prototype: Prototype, options: PlayOptions = {}): PlayEngine {
  const { startScreenId, showHints = true, isPassive = false } = options;
  const listeners = new Set<PlayListener>();
  const emit: PlayListener = (event) => listeners.forEach((listener) => listener(event));
  const { navigate, storeScroll, ...navigator } = createNavigator({
    prototype,
    history: options.history?.length
      ? migrateHistory(options.history, prototype, prototype)
      : createHistory(prototype, startScreenId),
    hasTimers: !isPassive,
    emit,
  });
  const { getPrototype, getHistory, getScene, goBack } = navigator;
  const pixelsByLayerKey = new Map<string, Pixels | null>();
  let viewport: Size = prototype.viewport;

  function getActiveScreen(): ActiveScreen | null {
    const { layers, activeLayerKey } = getScene();
    const layer = layers.find(({ key }) => key === activeLayerKey);
    if (layer?.type !== "screen") return null;
    const layout = layOutScreen(layer.screen, viewport, layer.alignment);
    const scrollOffset = getScrollOffset(layout, getHistory().at(-1)?.scrollY ?? 0);
    return { layer, layout, scrollOffset };
  }

  /** Input is ignored during a transition, or a double tap would act on two screens. */
  function getInteractiveScreen(): ActiveScreen | null {
    return isPassive || getScene().phase === "animating" ? null : getActiveScreen();
  }

  function revealHotspots({ layer, layout, scrollOffset }: ActiveScreen): void {
    const glowingEdges = listGlowingEdges(layout, scrollOffset);
    if (showHints) emit({ type: "reveal", layerKey: layer.key, glowingEdges });
  }

  function scrollTo(scrollY: number, isAnimated = false): void {
    const layerKey = getScene().activeLayerKey;
    if (layerKey === null) return;
    if (!isAnimated) storeScroll(scrollY);
    emit({ type: "scroll-request", layerKey, scrollY, isAnimated });
  }

  function activateHotspot(active: ActiveScreen, hotspot: PrototypeHotspot, point: Point): void {
    const { target } = hotspot;
    const screenId = active.layer.screen.id;
    emit({ type: "tap", screenId, ...point, hotspotId: hotspot.id, isMiss: false });
    if (target.type === "url") {
      const url = normalizeLinkUrl(target.url);
      if (url !== null) emit({ type: "open-url", url });
    } else if (target.type === "back") {
      const navigation = popHistory(getHistory());
      if (navigation) navigate(navigation, "back");
      else revealHotspots(active);
    } else if (target.screenId === screenId) {
      if (!hotspot.keepScroll) scrollTo(0, true);
    } else {
      const link = { ...hotspot, screenId: target.screenId };
      const navigation = followLink(getPrototype(), getHistory(), link);
      if (navigation) navigate(navigation, "hotspot");
    }
  }

  function handleTap(point: Point): void {
    const active = getInteractiveScreen();
    if (!active) return;
    const { layer, layout, scrollOffset } = active;
    const { hotspot, imagePoint, isInsideFrame } = hitTest(layout, scrollOffset, point);
    if (hotspot) return activateHotspot(active, hotspot, imagePoint);
    const pixels = pixelsByLayerKey.get(layer.key);
    const isOutside =
      !isInsideFrame || (pixels ? isTransparentAt(pixels, layer.screen, imagePoint) : false);
    const isMiss = layer.alignment === "fill" || !isOutside;
    emit({ type: "tap", screenId: layer.screen.id, ...imagePoint, hotspotId: null, isMiss });
    if (!isMiss) goBack();
    else if (showHints) {
      emit({ type: "ripple", point });
      revealHotspots(active);
    }
  }

  function handleScroll(layerKey: string, scrollY: number): void {
    const visit = getHistory().at(-1);
    const y = clamp(scrollY, 0, 1);
    if (!visit || layerKey !== getScene().activeLayerKey || y === visit.scrollY) return;
    storeScroll(y);
    emit({ type: "scroll", screenId: visit.screenId, y });
  }

  function showHistory(history: PlayHistory, motion = NO_MOTION): void {
    navigate({ history: migrateHistory(history, getPrototype(), getPrototype()), motion }, "jump");
  }

  return {
    ...navigator,
    isPassive,
    showHints,
    scrollTo,
    showHistory,
    handleTap,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    restart: () => showHistory(createHistory(getPrototype(), startScreenId)),
    jumpTo(screenId) {
      const link = { ...createVisit(screenId), keepScroll: false };
      const navigation = followLink(getPrototype(), getHistory(), link);
      if (navigation) navigate(navigation, "jump");
    },
    showTap(imagePoint, isMiss) {
      const active = getActiveScreen();
      if (!active) return;
      emit({
        type: "ripple",
        point: projectImagePoint(active.layout, active.scrollOffset, imagePoint),
      });
      if (isMiss) revealHotspots(active);
    },
    setViewport(size) {
      viewport = size;
    },
    setOverlayPixels: (layerKey, pixels) => void pixelsByLayerKey.set(layerKey, pixels),
    handleHotspotPress(hotspot) {
      const active = getInteractiveScreen();
      const center = getCenter(hotspot);
      if (active) activateHotspot(active, hotspot, center);
    },
    handleScroll,
    handleDrag(distance) {
      const active = getInteractiveScreen();
      if (!active) return;
      const { layer, layout, scrollOffset } = active;
      const scrollY =
        clamp(scrollOffset - distance, 0, layout.maxScrollOffset) / layout.imageHeight;
      handleScroll(layer.key, scrollY);
      scrollTo(scrollY);
    },
  };
}
