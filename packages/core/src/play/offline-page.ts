import { listTilesInRange, type RenditionName } from "../images/renditions";
import { getShapeRegion } from "./overlay-shape";
import { getTargetScreenId, type Prototype } from "./prototype";

/** The margin around a control that the player may read, as a fraction of the image's width. */
const READ_MARGIN = 0.5;

declare global {
  /** Data URLs by image path. A page opened from disk may not read the pixels of an image file. */
  var taptrailImages: Record<string, string> | undefined;
}

/** Where the offline ZIP holds a rendition, relative to its index.html. */
export function getOfflineImagePath(imageKey: string, name: RenditionName): string {
  return `images/${imageKey}-${name}.webp`;
}

/** The paths of the tiles that the player measures: overlays, text fields and floating elements. */
export function listReadImagePaths({ screens }: Prototype): Set<string> {
  const overlayLinks = screens.flatMap(({ hotspots }) =>
    hotspots.filter(({ isOverlay }) => isOverlay),
  );
  const overlayIds = new Set(overlayLinks.map(getTargetScreenId));
  const paths = screens.flatMap((screen) => {
    const margin = (READ_MARGIN * screen.width) / screen.height;
    const ranges = screen.hotspots
      .filter(({ target, keepInView }) => target.type === "input" || keepInView)
      .map(({ y, h }) => ({ y: y - margin, h: h + 2 * margin }));
    if (overlayIds.has(screen.id)) ranges.push(getShapeRegion(screen).rect);
    return ranges
      .flatMap((range) => listTilesInRange(screen, range))
      .map(({ name }) => getOfflineImagePath(screen.imageKey, name));
  });
  return new Set(paths);
}

/** The script that adds one image to `taptrailImages`. */
export function renderImageScript(path: string, base64: string): string {
  return `(globalThis.taptrailImages??={})[${JSON.stringify(path)}]="data:image/webp;base64,${base64}"`;
}
