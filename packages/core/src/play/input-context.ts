import type { Point, Size } from "../geometry/rect";
import type { PlayListener } from "./events";
import { listVisibleVisits } from "./history";
import { hitTest } from "./hit-test";
import { layOutLayer } from "./layer-layout";
import { getScrollOffset, type ScreenLayout } from "./layout";
import type { NavigatorCommands, PlayNavigator } from "./navigator";
import { isSolidAt } from "./overlay-shape";
import { getLayerKey, type ScreenLayer } from "./scene";

/** What the handlers of taps, swipes, hover and typing share. */
export interface InputContext extends PlayNavigator, NavigatorCommands {
  /** False in a replay, and while taps are intercepted. */
  isInteractive(): boolean;
  getViewport(): Size;
  emit: PlayListener;
}

/** A screen as it is laid out in the viewport. */
export interface PlacedScreen {
  layer: ScreenLayer;
  layout: ScreenLayout;
  scrollOffset: number;
}

/** The base screen and its open overlays, topmost first. */
export function listPlacedScreens({
  getHistory,
  getScene,
  getViewport,
}: InputContext): PlacedScreen[] {
  return listVisibleVisits(getHistory())
    .flatMap((visit) => {
      const layer = getScene().layers.find(({ key }) => key === getLayerKey(visit));
      if (layer?.type !== "screen") return [];
      const layout = layOutLayer(layer, getViewport());
      return { layer, layout, scrollOffset: getScrollOffset(layout, visit.scrollY) };
    })
    .reverse();
}

/** The modeless overlays, topmost first, and then the active screen. */
export function listInputScreens(context: InputContext): PlacedScreen[] {
  const screens = listPlacedScreens(context);
  return screens.slice(0, screens.findIndex(({ layer }) => !layer.overlay?.isModeless) + 1);
}

/** False where `point` is beside an overlay, or on its transparent part. */
export function coversPoint({ layer, layout, scrollOffset }: PlacedScreen, point: Point): boolean {
  if (!layer.overlay) return true;
  const { shape } = layer.overlay;
  const { imagePoint, isInsideFrame } = hitTest(layout, scrollOffset, point);
  return isInsideFrame && (!shape || isSolidAt(shape, imagePoint));
}
