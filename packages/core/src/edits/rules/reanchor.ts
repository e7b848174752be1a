import type { Screen } from "@taptrail/protocol/entities/screen";
import { getRectRegion, transferRect } from "../../geometry/anchor";
import type { EditBatch } from "../edit-batch";
import { pickFields } from "../field-groups";

// Exports of one design at two scales can differ by a rounded pixel.
const HEIGHT_TOLERANCE_PX = 2;

/** Keeps bars and hotspots at their distance from the top, or from the bottom in the footer. */
export function reanchorScreen(batch: EditBatch, source: Screen, target: Screen): void {
  const hotspots = [...batch.tables.hotspot.values()].filter(
    (hotspot) => hotspot.screenId === source.id && hotspot.deletedAt === null,
  );
  for (const hotspot of hotspots) {
    if (batch.isExplicit(hotspot.id, "y")) continue;
    const isBottomAnchored =
      getRectRegion(hotspot, source) === "footer" ||
      (hotspot.sharedId !== null && hotspot.anchor === "bottom");
    const anchor = isBottomAnchored ? "bottom" : "top";
    batch.updateRow("hotspot", hotspot, transferRect(hotspot, { source, target, anchor }));
  }

  const scale = target.width / source.width;
  const headerPx = Math.round(source.headerPx * scale);
  const footerPx = Math.round(source.footerPx * scale);
  const barsFit = headerPx + footerPx < target.height;
  const hasNewAspectRatio = Math.abs(source.height * scale - target.height) > HEIGHT_TOLERANCE_PX;
  const derivedValues = {
    headerPx: barsFit ? headerPx : 0,
    footerPx: barsFit ? footerPx : 0,
    isResized: source.isResized || (hasNewAspectRatio && hotspots.length > 0),
  };
  const derivedFields = Object.keys(derivedValues).filter(
    (field) => !batch.isExplicit(source.id, field),
  );
  batch.updateRow("screen", target, pickFields(derivedValues, derivedFields));
}
