import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Patch } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import type { EditBatch } from "../edit-batch";
import { CONFIRMED_POSITION, RECT_FIELDS, requestAnalysis } from "../following";
import type { EntityRules } from "./entity-rules";

const EDGE_TOLERANCE = 1e-6;

const TARGET_FIELDS = ["targetType", "targetId", "url"] as const;

type Target = Pick<Hotspot, (typeof TARGET_FIELDS)[number]>;

function usesTargetId(targetType: Target["targetType"]): boolean {
  return targetType !== "back" && targetType !== "url";
}

function inferTargetType(current: Target, patch: Partial<Target>): Target["targetType"] {
  if (patch.targetType) return patch.targetType;
  if (patch.targetId) return usesTargetId(current.targetType) ? current.targetType : "screen";
  return patch.url ? "url" : current.targetType;
}

/** Merges `patch` and clears the fields that the resulting target type does not use. */
function mergeTarget(current: Target, patch: Partial<Target>): Target {
  const targetType = inferTargetType(current, patch);
  const { targetId, url } = { ...current, ...patch };
  return {
    targetType,
    targetId: usesTargetId(targetType) ? targetId : null,
    url: targetType === "url" ? url : null,
  };
}

/** A hotspot that a user moves or keeps is where it belongs, so no analysis may move it again. */
function confirmsPosition(hotspot: Hotspot, patch: Patch<"hotspot">): boolean {
  if (hotspot.origin === null && !hotspot.needsCheck) return false;
  const isMoved = RECT_FIELDS.some((field) => field in patch);
  return isMoved || (hotspot.needsCheck && patch.needsCheck === false);
}

/** Undoing a move that preceded the analysis leaves a hotspot that has yet to follow its control. */
function resumesFollowing(batch: EditBatch, hotspot: Hotspot, patch: Patch<"hotspot">): boolean {
  if (hotspot.origin !== null || !patch.origin || patch.needsCheck) return false;
  return !batch.isExplicit(hotspot.screenId, "isAnalyzing");
}

export const hotspotRules: EntityRules<"hotspot"> = {
  createRow(batch, baseRow, { baseImage: _baseImage, ...payload }) {
    batch.insertRow("hotspot", {
      ...baseRow,
      projectId: batch.requireRow("screen", payload.screenId).projectId,
      ...payload,
      ...mergeTarget(baseRow, payload),
    });
  },
  updateRow(batch, hotspot, { baseImage: _baseImage, ...patch }) {
    const changesTarget = TARGET_FIELDS.some((field) => field in patch);
    batch.updateRow("hotspot", hotspot, {
      ...(confirmsPosition(hotspot, patch) && CONFIRMED_POSITION),
      ...patch,
      ...(changesTarget && mergeTarget(hotspot, patch)),
    });
    if (resumesFollowing(batch, hotspot, patch)) requestAnalysis(batch, hotspot.screenId);
  },
  validateRow(_batch, { x, y, w, h }) {
    if (Math.max(x + w, y + h) > 1 + EDGE_TOLERANCE) {
      throw new ApiError("invalid", "Keep the hotspot inside the screen", {
        field: x + w > y + h ? "w" : "h",
      });
    }
  },
};
