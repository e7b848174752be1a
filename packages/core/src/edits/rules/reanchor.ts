import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { BaseImage, Screen } from "@taptrail/protocol/entities/screen";
import { getRectRegion, keepOffBars, transferRect } from "../../geometry/anchor";
import { pickRect } from "../../geometry/rect-math";
import { isScreenSwipe } from "../../play/prototype";
import type { EditBatch } from "../edit-batch";
import { pickFields } from "../field-groups";
import { BAR_FIELDS, CONFIRMED_POSITION, requestAnalysis } from "../following";

type BarValues = Pick<Screen, "headerPx" | "footerPx" | "barOrigin">;

export type SourceImage = BaseImage & Pick<Screen, "barOrigin" | "isAnalyzing">;

export function reanchorBars(source: SourceImage, target: Screen): BarValues {
  const { imageKey, barOrigin } = source;
  if (barOrigin?.imageKey === target.imageKey)
    return { headerPx: barOrigin.headerPx, footerPx: barOrigin.footerPx, barOrigin: null };

  const scale = target.width / source.width;
  const headerPx = Math.round(source.headerPx * scale);
  const footerPx = Math.round(source.footerPx * scale);
  const bars =
    headerPx + footerPx < target.height ? { headerPx, footerPx } : { headerPx: 0, footerPx: 0 };
  if (imageKey === target.imageKey || (source.isAnalyzing && barOrigin))
    return { ...bars, barOrigin };
  if (source.headerPx + source.footerPx === 0) return { ...bars, barOrigin: null };
  return { ...bars, barOrigin: { imageKey, headerPx: source.headerPx, footerPx: source.footerPx } };
}

export function reanchorHotspot(
  hotspot: Hotspot,
  source: SourceImage,
  target: Screen,
): Partial<Hotspot> {
  const { origin, needsCheck } = hotspot;
  if (origin?.imageKey === target.imageKey) return { ...pickRect(origin), ...CONFIRMED_POSITION };

  const region = getRectRegion(hotspot, source);
  const isBottomAnchored =
    region === "footer" || (hotspot.sharedId !== null && hotspot.anchor === "bottom");
  const movedRect = transferRect(hotspot, {
    source,
    target,
    anchor: isBottomAnchored ? "bottom" : "top",
  });
  const rect = region === "body" ? keepOffBars(movedRect, target) : movedRect;
  if (source.imageKey === target.imageKey) return rect;

  // Until a hotspot has been found on an image, only its origin shows which control it is for.
  const isUnverified = origin !== null && (source.isAnalyzing || needsCheck);
  const currentPosition = { ...pickRect(hotspot), imageKey: source.imageKey };
  // Assigning `needsCheck` journals it, so that an undo also reverts what the analysis sets it to.
  return { ...rect, needsCheck, origin: isUnverified ? origin : currentPosition };
}

/**
 * Keeps bars and hotspots at their distance from the top, or from the bottom in the footer, and
 * records the origins from which the analysis of the new image corrects that.
 */
export function reanchorScreen(batch: EditBatch, source: Screen, updatedScreen: Screen): void {
  const isDerived = (field: string): boolean => !batch.isExplicit(source.id, field);
  const barFields = BAR_FIELDS.every(isDerived) ? [...BAR_FIELDS, "barOrigin"] : BAR_FIELDS;
  const bars = pickFields(reanchorBars(source, updatedScreen), barFields.filter(isDerived));
  const target = batch.updateRow("screen", updatedScreen, bars);

  const hotspots = [...batch.tables.hotspot.values()]
    .filter((hotspot) => hotspot.screenId === source.id && hotspot.deletedAt === null)
    .filter((hotspot) => !batch.isExplicit(hotspot.id, "y") && !isScreenSwipe(hotspot))
    .map((hotspot) =>
      batch.updateRow("hotspot", hotspot, reanchorHotspot(hotspot, source, target)),
    );
  if (bars.barOrigin || hotspots.some((hotspot) => hotspot.origin))
    requestAnalysis(batch, source.id);
}
