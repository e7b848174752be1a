import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { ApiError } from "@taptrail/protocol/errors";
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

export const hotspotRules: EntityRules<"hotspot"> = {
  createRow(batch, baseRow, payload) {
    batch.insertRow("hotspot", {
      ...baseRow,
      projectId: batch.requireRow("screen", payload.screenId).projectId,
      ...payload,
      ...mergeTarget(baseRow, payload),
    });
  },
  updateRow(batch, hotspot, patch) {
    const changesTarget = TARGET_FIELDS.some((field) => field in patch);
    batch.updateRow("hotspot", hotspot, {
      ...patch,
      ...(changesTarget && mergeTarget(hotspot, patch)),
    });
  },
  validateRow(_batch, { x, y, w, h }) {
    if (Math.max(x + w, y + h) > 1 + EDGE_TOLERANCE) {
      throw new ApiError("invalid", "Keep the hotspot inside the screen", {
        field: x + w > y + h ? "w" : "h",
      });
    }
  },
};
