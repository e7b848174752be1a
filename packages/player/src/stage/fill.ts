import { drawImages } from "@taptrail/core/play/browser/read-pixels";
import { getFill } from "@taptrail/core/play/layer-layout";
import type { ScreenLayout } from "@taptrail/core/play/layout";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { formatRectStyle, placeImages, type GetImageUrl } from "./picture";

/** Stretches one pixel of the image over `element`, which needs no permission to read it. */
export async function drawFill(
  element: HTMLElement,
  layer: ScreenLayer,
  layout: ScreenLayout,
  getImageUrl: GetImageUrl,
): Promise<void> {
  const fill = getFill(layer, layout);
  element.hidden = !fill;
  if (!fill || layer.screen.placeholder === null) return;
  element.style.cssText = formatRectStyle(fill.rect);
  const { canvas } = await drawImages(
    placeImages(layer.screen, fill.sample, getImageUrl),
    fill.sample,
  );
  element.replaceChildren(canvas);
}
