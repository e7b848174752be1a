import {
  getThumbnailCoverage,
  listTilesInRange,
  type RenditionName,
  type Tile,
  type VerticalRange,
} from "@taptrail/core/images/renditions";
import { placeTiles, type PixelRegion, type PlacedImage } from "@taptrail/core/play/pixels";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { createElement } from "../ui/dom";

const RETRY_DELAY_MS = 2000;

export type GetImageUrl = (imageKey: string, name: RenditionName) => string;

export function formatRectStyle({ x, y, w, h }: Rect): string {
  return `left:${x}px;top:${y}px;width:${w}px;height:${h}px`;
}

/** The tiles from which `region` of `image` is drawn. */
export function placeImages(
  image: ScreenImage,
  region: PixelRegion,
  getImageUrl: GetImageUrl,
): PlacedImage[] {
  return placeTiles(image, region).map((tile) => ({
    ...tile,
    uri: getImageUrl(image.imageKey, tile.name),
  }));
}

/** A screen's whole image, of which only the tiles near one range are mounted. */
export interface Picture {
  element: HTMLElement;
  /** Returns one promise for each tile in `range` that has yet to load. None of them rejects. */
  showRange(range: VerticalRange): Promise<void>[];
}

export function createPicture(image: ScreenImage, getImageUrl: GetImageUrl): Picture {
  const element = createElement("div", { class: "picture" });
  const tileElements = new Map<RenditionName, HTMLImageElement>();
  element.style.aspectRatio = `${image.width} / ${image.height}`;

  function mountTile(tile: Tile): HTMLImageElement {
    const src = getImageUrl(image.imageKey, tile.name);
    // Synchronous decoding holds the frame until the tile can be painted.
    const tileElement = createElement("img", { alt: "", decoding: "sync", src });
    tileElement.style.top = `${tile.y * 100}%`;
    tileElement.style.height = `${tile.h * 100}%`;
    tileElement.style.zIndex = String(Math.round(tile.y * image.height));
    tileElement.addEventListener("load", () => tileElement.classList.remove("failed"));
    tileElement.addEventListener("error", () => {
      tileElement.classList.add("failed");
      setTimeout(() => {
        if (tileElement.isConnected) tileElement.src = src;
      }, RETRY_DELAY_MS);
    });
    tileElements.set(tile.name, tileElement);
    return element.appendChild(tileElement);
  }

  async function showPlaceholderUntilDecoded(tileElement: HTMLImageElement): Promise<void> {
    const height = `${getThumbnailCoverage(image) * 100}%`;
    element.style.background = `url("${image.placeholder}") top / 100% ${height} no-repeat`;
    await Promise.allSettled([tileElement.decode()]);
    element.style.background = "";
  }

  return {
    element,
    showRange(range) {
      if (image.placeholder === null) return [];
      const nearbyTiles = listTilesInRange(image, { y: range.y - range.h, h: range.h * 3 });
      for (const [name, tileElement] of tileElements) {
        if (nearbyTiles.some((tile) => tile.name === name)) continue;
        tileElement.remove();
        tileElements.delete(name);
      }
      const findOrMountTile = (tile: Tile): HTMLImageElement =>
        tileElements.get(tile.name) ?? mountTile(tile);
      const visibleElements = listTilesInRange(image, range).map(findOrMountTile);
      nearbyTiles.forEach(findOrMountTile);
      return visibleElements.filter(({ complete }) => !complete).map(showPlaceholderUntilDecoded);
    },
  };
}
