import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import type { EntityRules } from "./entity-rules";

const EDGE_TOLERANCE = 1e-6;

type Target = Pick<Hotspot, "targetType" | "targetId" | "url">;

const EMPTY_TARGET: Target = { targetType: "screen", targetId: null, url: null };

function inferTargetType(current: Target, patch: Partial<Target>): Target["targetType"] {
  if (patch.targetType) return patch.targetType;
  if (patch.targetId) return "screen";
  return patch.url ? "url" : current.targetType;
}

/** Merges `patch` and clears the fields that the resulting target type does not use. */
function mergeTarget(current: Target, patch: Partial<Target>): Target {
  const targetType = inferTargetType(current, patch);
  const { targetId, url } = { ...current, ...patch };
  return {
    targetType,
    targetId: targetType === "screen" ? targetId : null,
    url: targetType === "url" ? url : null,
  };
}

export const hotspotRules: EntityRules<"hotspot"> = {
  createRow(draft, identity, payload) {
    draft.insertRow("hotspot", {
      ...identity,
      projectId: draft.requireRow("screen", payload.screenId).projectId,
      transition: "push",
      durationMs: LIMITS.transitionMs.default,
      keepScroll: false,
      isOverlay: false,
      sharedId: null,
      anchor: "top",
      ...payload,
      ...mergeTarget(EMPTY_TARGET, payload),
    });
  },
  updateRow(draft, hotspot, patch) {
    const changesTarget = Object.keys(EMPTY_TARGET).some((field) => field in patch);
    draft.updateRow("hotspot", hotspot, {
      ...patch,
      ...(changesTarget && mergeTarget(hotspot, patch)),
    });
  },
  validateRow(_draft, { x, y, w, h }) {
    if (Math.max(x + w, y + h) > 1 + EDGE_TOLERANCE) {
      throw new ApiError("invalid", "Keep the hotspot inside the screen", {
        field: x + w > y + h ? "w" : "h",
      });
    }
  },
  listReferences: (hotspot) => [{ field: "targetId", entity: "screen", id: hotspot.targetId }],
};
