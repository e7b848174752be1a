import { readPixels } from "@taptrail/core/play/browser/read-pixels";
import { extendEngine, type ExtensibleEngine, type PlayEngine } from "@taptrail/core/play/engine";
import type { HotspotBox, ScreenLayout } from "@taptrail/core/play/layout";
import { getShapeRegion, measureOverlayShape } from "@taptrail/core/play/overlay-shape";
import { getArrowPosition, SWIPE_ARROW } from "@taptrail/core/play/reveal";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import { createElement, createIcon } from "../ui/dom";
import { createControlViews, type ControlHost } from "./control-views";
import { placeImages, type GetImageUrl } from "./picture";

/** The part of a screen view that draws what the extended engine plays. */
export interface ScreenExtension {
  /** Settles when the screen can be shown. */
  update(layer: ScreenLayer, layout: ScreenLayout): Promise<unknown>;
  renderControlValues(): void;
  drawSwipeArrow(
    flash: HTMLElement,
    box: HotspotBox,
    layout: ScreenLayout,
    scrollOffset: number,
  ): void;
}

/** Gives `engine` the shape of an overlay, unless it has it. */
async function reportOverlayShape(
  engine: PlayEngine,
  { screen, overlay }: ScreenLayer,
  getImageUrl: GetImageUrl,
): Promise<void> {
  if (!overlay || overlay.shape || screen.placeholder === null) return;
  const region = getShapeRegion(screen);
  const pixels = await readPixels(placeImages(screen, region, getImageUrl), region);
  engine.setOverlayShape(screen.imageKey, measureOverlayShape(screen, pixels));
}

function drawSwipeArrow(
  flash: HTMLElement,
  box: HotspotBox,
  layout: ScreenLayout,
  scrollOffset: number,
): void {
  const { trigger } = box.hotspot;
  if (!isSwipeTrigger(trigger)) return;
  const { size, path, color, discColor, discOutline } = SWIPE_ARROW;
  const { x, y } = getArrowPosition(layout, scrollOffset, box);
  const style = `position:absolute;left:${x}px;top:${y}px;width:${size}px;height:${size}px;display:grid;place-items:center;border-radius:50%;font-size:30px`;
  const arrow = flash.appendChild(
    createElement(
      "div",
      { "data-testid": `${trigger}-arrow`, style },
      createIcon([["path", { d: path }]]),
    ),
  );
  const scale = trigger === "swipe-left" ? "1" : "-1 1";
  Object.assign(arrow.style, { color, background: discColor, boxShadow: discOutline, scale });
}

export function extendScreen(
  basicEngine: ExtensibleEngine,
  host: Omit<ControlHost, "engine">,
): ScreenExtension {
  const engine = extendEngine(basicEngine);
  const controlViews = createControlViews({ ...host, engine });
  return {
    drawSwipeArrow,
    renderControlValues: controlViews.renderValues,
    update: (layer, { boxes }) =>
      Promise.allSettled([
        reportOverlayShape(engine, layer, host.getImageUrl),
        controlViews.update(layer, boxes),
      ]),
  };
}
