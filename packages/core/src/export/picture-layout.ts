import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { MARK_COLORS } from "../brand/mark-colors";
import { clamp, type Size } from "../geometry/rect";
import { listTiles, type VerticalRange } from "../images/renditions";
import { BADGE_SIZE, layoutBadge } from "./badge";
import { PAGE_COLORS, type Box, type Shape } from "./page-model";
import type { ScreenLink } from "./screen-links";

/** A screen is wrapped into another column only while its columns are narrower than this. */
const COMFORTABLE_COLUMN_WIDTH = 190;
/** As a fraction of the column width. */
const COLUMN_GAP = 0.09;
/** Ignores intersections that come only from rounding. In fractions of the image height. */
const MIN_INTERSECTION = 1e-9;

/** Where the part `range` of a screen is drawn. */
export interface PictureColumn {
  box: Box;
  range: VerticalRange;
}

/** Wraps a tall image into columns of equal height, centred in `bounds`. */
export function wrapPicture(image: Size, bounds: Box): PictureColumn[] {
  const aspectRatio = image.height / image.width;
  const getColumnWidth = (count: number): number =>
    Math.min(
      bounds.width / (count + (count - 1) * COLUMN_GAP),
      (bounds.height * count) / aspectRatio,
    );
  let columnCount = 1;
  while (
    getColumnWidth(columnCount) < COMFORTABLE_COLUMN_WIDTH &&
    getColumnWidth(columnCount + 1) > getColumnWidth(columnCount)
  )
    columnCount += 1;

  const width = getColumnWidth(columnCount);
  const height = (width * aspectRatio) / columnCount;
  const stride = width * (1 + COLUMN_GAP);
  const left = bounds.x + (bounds.width - stride * (columnCount - 1) - width) / 2;
  const y = bounds.y + (bounds.height - height) / 2;
  return Array.from({ length: columnCount }, (_, index) => ({
    box: { x: left + index * stride, y, width, height },
    range: { y: index / columnCount, h: 1 / columnCount },
  }));
}

/** The parts of `columns` that show `range`. */
function sliceColumns(columns: PictureColumn[], range: VerticalRange): PictureColumn[] {
  return columns.flatMap((column) => {
    const y = Math.max(range.y, column.range.y);
    const h = Math.min(range.y + range.h, column.range.y + column.range.h) - y;
    const scale = column.box.height / column.range.h;
    const box = {
      ...column.box,
      y: column.box.y + (y - column.range.y) * scale,
      height: h * scale,
    };
    return h > MIN_INTERSECTION ? [{ box, range: { y, h } }] : [];
  });
}

function layoutTiles(image: ScreenImage, columns: PictureColumn[]): Shape[] {
  return listTiles(image).flatMap((tile) =>
    sliceColumns(columns, tile).map<Shape>(({ box, range }) => ({
      type: "image",
      box,
      imageKey: image.imageKey,
      tileName: tile.name,
      crop: { y: (range.y - tile.y) / tile.h, h: range.h / tile.h },
    })),
  );
}

function layoutUploadNotice({ box }: PictureColumn): Shape[] {
  return [
    { type: "rect", box, fill: { color: PAGE_COLORS.paper } },
    {
      type: "text",
      text: "Still uploading",
      x: box.x + box.width / 2,
      baseline: box.y + box.height / 2,
      fontSize: Math.min(11, box.width / 9),
      color: PAGE_COLORS.muted,
      anchor: "middle",
    },
  ];
}

export function layoutPicture(image: ScreenImage, columns: PictureColumn[]): Shape[] {
  return [
    ...(image.placeholder === null
      ? columns.flatMap(layoutUploadNotice)
      : layoutTiles(image, columns)),
    ...columns.map<Shape>(({ box }) => ({
      type: "rect",
      box,
      stroke: { color: PAGE_COLORS.rule, width: 0.75 },
    })),
  ];
}

function layoutOutline(
  { badge: { color }, destination }: ScreenLink,
  box: Box,
  scale: number,
): Shape[] {
  const radius = Math.min(3 * scale, box.width / 2, box.height / 2);
  const outline: Shape[] = [
    { type: "rect", box, radius, stroke: { color: MARK_COLORS.halo, width: 2.6 * scale } },
    {
      type: "rect",
      box,
      radius,
      fill: { color, opacity: 0.1 },
      stroke: { color, width: 1.2 * scale },
    },
  ];
  return destination ? [...outline, { type: "link", box, destination }] : outline;
}

/** Outlines, then badges. A hotspot that crosses a column break is drawn in both columns. */
export function layoutHotspots(links: ScreenLink[], columns: PictureColumn[]): Shape[] {
  const scale = clamp((columns[0]?.box.width ?? 0) / COMFORTABLE_COLUMN_WIDTH, 0.5, 1);
  const parts = links.flatMap((link) => {
    const { rect } = link;
    if (!rect) return [];
    return sliceColumns(columns, rect).map(({ box }) => ({
      link,
      box: { ...box, x: box.x + rect.x * box.width, width: rect.w * box.width },
    }));
  });
  // The smaller of two overlapping hotspots goes on top, where it takes the click.
  parts.sort(
    (first, second) => second.box.width * second.box.height - first.box.width * first.box.height,
  );
  return [
    ...parts.flatMap(({ link, box }) => layoutOutline(link, box, scale)),
    ...parts.flatMap(({ link, box }) => layoutBadge(link.badge, box, BADGE_SIZE * scale)),
  ];
}
