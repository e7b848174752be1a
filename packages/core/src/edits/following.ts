import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Row } from "@taptrail/protocol/entities/registry";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { dequal } from "dequal";
import { getRectRegion, keepOffBars } from "../geometry/anchor";
import { pickRect } from "../geometry/rect-math";
import type { EditBatch } from "./edit-batch";

export const RECT_FIELDS = ["x", "y", "w", "h"] as const;
export const BAR_FIELDS = ["headerPx", "footerPx"] as const;

/** The values of a hotspot that a user has positioned on its screen's current image. */
export const CONFIRMED_POSITION = { needsCheck: false, origin: null };

type BarHeights = Pick<Screen, "headerPx" | "footerPx">;

/** What the analysis found in the image of `screen`. The rows are as it read them when it began. */
export interface FollowResult {
  screen: Screen;
  hotspots: Hotspot[];
  /** Null when the bars have no origin, or its image is missing. */
  bars: BarHeights | null;
  /** By hotspot id. Null or missing for a control that was not found. */
  rectsById: Map<string, Rect | null>;
}

/** An edit can arrive before the image that it names. */
export function isReadyForAnalysis(screen: Screen): boolean {
  return screen.isAnalyzing && screen.placeholder !== null;
}

export function requestAnalysis(batch: EditBatch, screenId: string): void {
  const screen = batch.tables.screen.get(screenId);
  if (screen) batch.putRow("screen", { ...screen, isAnalyzing: true }, []);
}

/** The fields of `row` that only the analysis can have written since `earlierRow`. */
export function listFollowedFields(row: Row, earlierRow: Row): readonly string[] {
  if (
    "origin" in row &&
    "origin" in earlierRow &&
    row.origin &&
    dequal(row.origin, earlierRow.origin)
  )
    return [...RECT_FIELDS, "needsCheck"];
  if (!("barOrigin" in row && "barOrigin" in earlierRow)) return [];
  const hasFollowedBars = row.barOrigin !== null && dequal(row.barOrigin, earlierRow.barOrigin);
  const isNamedByTitle = earlierRow.recognizedName === null && row.name === row.recognizedName;
  return [...(hasFollowedBars ? BAR_FIELDS : []), ...(isNamedByTitle ? ["name"] : [])];
}

function placeHotspot(hotspot: Hotspot, rect: Rect | null, before: Screen, after: Screen): Hotspot {
  if (getRectRegion(hotspot, before) !== "body")
    return { ...hotspot, ...rect, needsCheck: rect === null };
  if (rect && getRectRegion(rect, after) === "body")
    return { ...hotspot, ...rect, needsCheck: false };
  return { ...hotspot, ...keepOffBars(pickRect(hotspot), after), needsCheck: true };
}

/**
 * Writes the part of `result` that still applies. What a user has positioned since is left alone,
 * and `isAnalyzing` stays true if the screen now has another image or other origins.
 */
export function applyFollowResult(batch: EditBatch, result: FollowResult): void {
  const screen = batch.tables.screen.get(result.screen.id);
  if (!screen?.isAnalyzing || screen.imageKey !== result.screen.imageKey) return;
  const hasSameBarOrigin = dequal(screen.barOrigin, result.screen.barOrigin);
  const barsFit =
    result.bars !== null && result.bars.headerPx + result.bars.footerPx < screen.height;
  const followedScreen = hasSameBarOrigin && barsFit ? { ...screen, ...result.bars } : screen;
  const analyzedOrigins = new Map(result.hotspots.map(({ id, origin }) => [id, origin]));
  const hotspots = [...batch.tables.hotspot.values()].filter(
    (hotspot) => hotspot.screenId === screen.id && hotspot.origin !== null,
  );

  let isAnalyzing = screen.barOrigin !== null && !hasSameBarOrigin;
  for (const hotspot of hotspots) {
    if (!dequal(analyzedOrigins.get(hotspot.id), hotspot.origin)) {
      isAnalyzing = true;
      continue;
    }
    const rect = result.rectsById.get(hotspot.id) ?? null;
    const placedHotspot = placeHotspot(hotspot, rect, screen, followedScreen);
    if (!dequal(placedHotspot, hotspot)) batch.putRow("hotspot", placedHotspot, []);
  }
  batch.putRow("screen", { ...followedScreen, isAnalyzing }, []);
}
