import { ApiError } from "@taptrail/protocol/errors";
import type { EntityRules } from "./entity-rules";

export const endpointRules: EntityRules<"endpoint"> = {
  createRow(draft, baseRow, payload) {
    draft.requireRow("project", payload.projectId);
    draft.insertRow("endpoint", { ...baseRow, ...payload });
  },
  updateRow(draft, endpoint, patch) {
    draft.updateRow("endpoint", endpoint, patch);
  },
};

export const pinRules: EntityRules<"pin"> = {
  createRow(draft, baseRow, payload) {
    const { projectId } = draft.requireRow("endpoint", payload.endpointId);
    draft.requireRow("screen", payload.screenId);
    const sequence = draft.tables.pin.size;
    draft.insertRow("pin", { ...baseRow, projectId, sequence, ...payload });
  },
  updateRow(draft, pin, patch) {
    draft.updateRow("pin", pin, patch);
  },
  validateRow(draft, pin) {
    if (
      pin.hotspotId !== null &&
      draft.tables.hotspot.get(pin.hotspotId)?.screenId !== pin.screenId
    ) {
      throw new ApiError("invalid", "That hotspot isn't on this screen", { field: "hotspotId" });
    }
  },
};

export const environmentRules: EntityRules<"environment"> = {
  createRow(draft, baseRow, payload) {
    draft.requireRow("project", payload.projectId);
    draft.insertRow("environment", { ...baseRow, ...payload });
  },
  updateRow(draft, environment, patch) {
    draft.updateRow("environment", environment, patch);
  },
};
