import type { Size } from "@taptrail/core/geometry/rect";
import { listTilesInRange } from "@taptrail/core/images/renditions";
import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import { getVisibleRanges, layOutScreen } from "@taptrail/core/play/layout";
import { listScreensToPreload } from "@taptrail/core/play/nearest-screens";
import type { PrototypeScreen } from "@taptrail/core/play/prototype";
import { createElement } from "../ui/dom";
import type { GetImageUrl } from "./picture";

/**
 * Returns a function that loads the screens nearest to the current one, one image at a time.
 * `isPaused` frees the connection for a screen that is awaited. Holding an element keeps its image in memory.
 */
export function createPreloader(
  engine: ExtensibleEngine,
  getImageUrl: GetImageUrl,
): (viewport: Size, isPaused: boolean) => Promise<void> {
  const imagesByUrl = new Map<string, HTMLImageElement>();
  let callCount = 0;

  function listFirstUrls(screen: PrototypeScreen, viewport: Size): string[] {
    return Object.values(getVisibleRanges(layOutScreen(screen, viewport), 0))
      .filter((range) => range.h > 0)
      .flatMap((range) => listTilesInRange(screen, range))
      .map((tile) => getImageUrl(screen.imageKey, tile.name));
  }

  return async (viewport, isPaused) => {
    const callNumber = ++callCount;
    const neededUrls = listScreensToPreload(engine.getPrototype(), engine.getHistory())
      .flatMap((screen) => listFirstUrls(screen, viewport))
      .filter((url) => !isPaused || imagesByUrl.get(url)?.complete);
    for (const [url, image] of imagesByUrl) {
      if (neededUrls.includes(url)) continue;
      // This cancels its download, unless a screen waits for the same one.
      image.src = "";
      imagesByUrl.delete(url);
    }
    // Each call replaces the earlier loop, because Chromium never settles a cancelled `decode`.
    for (const url of neededUrls) {
      if (callNumber !== callCount) return;
      if (imagesByUrl.get(url)?.complete) continue;
      const image =
        imagesByUrl.get(url) ?? createElement("img", { fetchpriority: "low", src: url });
      imagesByUrl.set(url, image);
      await Promise.allSettled([image.decode()]);
    }
  };
}
