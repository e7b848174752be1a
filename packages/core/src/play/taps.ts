import { normalizeLinkUrl } from "@taptrail/protocol/link-url";
import { getCenter, type Point } from "../geometry/rect";
import { dismissOverlay, followHotspot, popHistory } from "./history";
import { hitTest } from "./hit-test";
import {
  coversPoint,
  listInputScreens,
  listPlacedScreens,
  type InputContext,
  type PlacedScreen,
} from "./input-context";
import type { PrototypeHotspot } from "./prototype";
import { listGlowingEdges } from "./reveal";

export interface TapHandlers {
  handleTap(point: Point): void;
  handleHotspotPress(hotspot: PrototypeHotspot): void;
  /** Does what `hotspot`, which is on `screen`, stands for. */
  activateHotspot(screen: PlacedScreen, hotspot: PrototypeHotspot): void;
  revealHotspots(screen: PlacedScreen): void;
}

/** A toast takes only the taps on its hotspots, and a hovered overlay only those on itself. */
function takesTap(screen: PlacedScreen, point: Point): boolean {
  const { layer, layout, scrollOffset } = screen;
  if (!layer.overlay?.isModeless) return true;
  if (!coversPoint(screen, point)) return false;
  return layer.overlay.isHovered || hitTest(layout, scrollOffset, point).hotspot !== null;
}

export function createTapHandlers(context: InputContext, showHints: boolean): TapHandlers {
  const { getPrototype, getHistory, acceptsInput, navigate, emit } = context;

  function revealHotspots({ layer, layout, scrollOffset }: PlacedScreen): void {
    const glowingEdges = listGlowingEdges(layout, scrollOffset);
    if (showHints) emit({ type: "reveal", layerKey: layer.key, glowingEdges });
  }

  function closeScreen(screen: PlacedScreen): void {
    const { overlay } = screen.layer;
    const navigation = overlay?.isModeless
      ? dismissOverlay(getHistory(), overlay.hotspotId)
      : popHistory(getHistory());
    if (navigation) navigate(navigation, overlay?.isModeless ? "dismiss" : "back");
    else revealHotspots(screen);
  }

  function activateHotspot(screen: PlacedScreen, hotspot: PrototypeHotspot): void {
    const { target } = hotspot;
    if (target.type === "url") {
      const url = normalizeLinkUrl(target.url);
      if (url !== null) emit({ type: "open-url", url });
    } else if (target.type === "back") closeScreen(screen);
    else if (target.type === "toggle" || target.type === "input")
      emit({ type: "control-press", hotspot });
    else if (target.type === "screen" && target.screenId === screen.layer.screen.id) {
      if (!hotspot.keepScroll)
        emit({ type: "scroll-request", layerKey: screen.layer.key, scrollY: 0, isAnimated: true });
    } else {
      const navigation = followHotspot(getPrototype(), getHistory(), hotspot);
      if (navigation) navigate(navigation, "hotspot");
    }
  }

  function pressHotspot(screen: PlacedScreen, hotspot: PrototypeHotspot, imagePoint: Point): void {
    const screenId = screen.layer.screen.id;
    emit({ type: "tap", screenId, ...imagePoint, hotspotId: hotspot.id, isMiss: false });
    activateHotspot(screen, hotspot);
  }

  function isHovered({ id }: PrototypeHotspot): boolean {
    return getHistory().some(({ source }) => source?.isHovered && source.hotspotId === id);
  }

  /** The tap is reported where it fell, which is on a screen beneath `overlay`. */
  function dismissByTap(overlay: PlacedScreen, point: Point): void {
    const isBeneath = (screen: PlacedScreen): boolean =>
      !screen.layer.overlay?.isModeless && coversPoint(screen, point);
    const { layer, layout, scrollOffset } = listPlacedScreens(context).find(isBeneath) ?? overlay;
    const { imagePoint } = hitTest(layout, scrollOffset, point, []);
    emit({ type: "tap", screenId: layer.screen.id, ...imagePoint, hotspotId: null, isMiss: false });
    closeScreen(overlay);
  }

  function handleTap(point: Point): void {
    const screen = listInputScreens(context).find((candidate) => takesTap(candidate, point));
    if (!screen || !acceptsInput()) return;
    const { layer, layout, scrollOffset } = screen;
    const { hotspot, imagePoint } = hitTest(layout, scrollOffset, point);
    if (hotspot) {
      const pressedHotspot = isHovered(hotspot)
        ? hitTest(layout, scrollOffset, point, ["tap"]).hotspot
        : hotspot;
      if (pressedHotspot) pressHotspot(screen, pressedHotspot, imagePoint);
      return;
    }
    if (!coversPoint(screen, point)) return dismissByTap(screen, point);
    emit({ type: "tap", screenId: layer.screen.id, ...imagePoint, hotspotId: null, isMiss: true });
    if (showHints) {
      emit({ type: "ripple", point });
      revealHotspots(screen);
    }
  }

  return {
    handleTap,
    activateHotspot,
    revealHotspots,
    handleHotspotPress(hotspot) {
      const screens = listInputScreens(context);
      const screen =
        screens.find(({ layer }) => layer.screen.hotspots.includes(hotspot)) ?? screens.at(-1);
      if (screen && acceptsInput()) pressHotspot(screen, hotspot, getCenter(hotspot));
    },
  };
}
