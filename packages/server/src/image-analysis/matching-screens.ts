import { buffer } from "node:stream/consumers";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import type { RgbImage } from "@taptrail/core/image-analysis/gradient-map";
import { doRegionsMatch } from "@taptrail/core/image-analysis/match-region";
import {
  getThumbnailCoverage,
  listTilesInRange,
  type Tile,
} from "@taptrail/core/images/renditions";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { ApiError } from "@taptrail/protocol/errors";
import pLimit from "p-limit";
import sharp from "sharp";
import type { ServerContext } from "../context";
import { readRendition } from "../media/send-rendition";
import { decodeRgb } from "./decode-rgb";

/** Screens are compared at this width, where exports at any scale look alike. */
const COMPARISON_WIDTH = 200;
const MAX_REGION_HEIGHT = 2 * COMPARISON_WIDTH;

const limitDecoding = pLimit(3);

interface RegionQuery {
  screenId: string;
  region: Rect;
  anchor: Hotspot["anchor"];
}

function getComparisonHeight({ width, height }: Screen): number {
  return Math.round((height * COMPARISON_WIDTH) / width);
}

/** The smallest renditions that cover `area`. */
function listCoveringRenditions(screen: Screen, area: Rect): Tile[] {
  const height = getComparisonHeight(screen);
  const coverage = getThumbnailCoverage(screen);
  if (area.y + area.h <= coverage * height) return [{ name: "thumbnail", y: 0, h: coverage }];
  return listTilesInRange(screen, { y: area.y / height, h: area.h / height });
}

/** The pixels of `area`, or null when `screen` has no image or does not reach that far. */
async function readArea(
  context: ServerContext,
  orgId: string,
  screen: Screen,
  area: Rect,
): Promise<RgbImage | null> {
  const height = getComparisonHeight(screen);
  if (
    screen.placeholder === null ||
    screen.width < COMPARISON_WIDTH ||
    area.y < 0 ||
    area.y + area.h > height
  )
    return null;
  const pixels = new Uint8Array(area.w * area.h * 3);
  for (const { name, y, h } of listCoveringRenditions(screen, area)) {
    const rendition = await readRendition(context, { orgId, imageKey: screen.imageKey, name });
    if (!rendition) return null;
    const top = Math.round(y * height);
    const size = {
      width: COMPARISON_WIDTH,
      height: Math.max(Math.round((y + h) * height) - top, 1),
    };
    const strip = await decodeRgb(sharp(await buffer(rendition.stream)).blur(0.8), size);
    for (
      let row = Math.max(top, area.y);
      row < Math.min(top + strip.height, area.y + area.h);
      row++
    ) {
      const start = ((row - top) * COMPARISON_WIDTH + area.x) * 3;
      pixels.set(strip.pixels.subarray(start, start + area.w * 3), (row - area.y) * area.w * 3);
    }
  }
  return { width: area.w, height: area.h, pixels };
}

function getComparisonArea(region: Rect, height: number): Rect {
  const x = Math.floor(region.x * COMPARISON_WIDTH);
  const y = Math.floor(region.y * height);
  const w = Math.min(Math.ceil(region.w * COMPARISON_WIDTH), COMPARISON_WIDTH - x);
  return { x, y, w, h: Math.min(Math.ceil(region.h * height), height - y, MAX_REGION_HEIGHT) };
}

export async function findMatchingScreenIds(
  context: ServerContext,
  view: ProjectView,
  query: RegionQuery,
): Promise<string[]> {
  const source = view.screensById.get(query.screenId);
  if (!source) throw new ApiError("invalid", "This screen no longer exists", { field: "screenId" });
  const sourceHeight = getComparisonHeight(source);
  const area = getComparisonArea(query.region, sourceHeight);
  const sourcePixels = await readArea(context, view.project.orgId, source, area);
  if (!sourcePixels) return [];

  const candidates = view.screens.filter((screen) => screen !== source);
  const matches = await Promise.all(
    candidates.map((screen) =>
      limitDecoding(async () => {
        const offset = query.anchor === "bottom" ? getComparisonHeight(screen) - sourceHeight : 0;
        const pixels = await readArea(context, view.project.orgId, screen, {
          ...area,
          y: area.y + offset,
        });
        return pixels !== null && doRegionsMatch(sourcePixels, pixels);
      }),
    ),
  );
  return candidates.filter((_, index) => matches[index]).map((screen) => screen.id);
}
