import { ApiError } from "@taptrail/protocol/errors";
import type { EntityRules } from "./entity-rules";

export const endpointRules: EntityRules<"endpoint"> = {
  createRow(batch, baseRow, payload) {
    batch.requireRow("project", payload.projectId);
    batch.insertRow("endpoint", { ...baseRow, ...payload });
  },
  updateRow(batch, endpoint, patch) {
    batch.updateRow("endpoint", endpoint, patch);
  },
};

export const pinRules: EntityRules<"pin"> = {
  createRow(batch, baseRow, payload) {
    const { projectId } = batch.requireRow("endpoint", payload.endpointId);
    batch.requireRow("screen", payload.screenId);
    const sequence = batch.tables.pin.size;
    batch.insertRow("pin", { ...baseRow, projectId, sequence, ...payload });
  },
  updateRow(batch, pin, patch) {
    batch.updateRow("pin", pin, patch);
  },
  validateRow(batch, pin) {
    if (
      pin.hotspotId !== null &&
      batch.tables.hotspot.get(pin.hotspotId)?.screenId !== pin.screenId
    ) {
      throw new ApiError("invalid", "That hotspot isn't on this screen", { field: "hotspotId" });
    }
  },
};

export const environmentRules: EntityRules<"environment"> = {
  createRow(batch, baseRow, payload) {
    batch.requireRow("project", payload.projectId);
    batch.insertRow("environment", { ...baseRow, ...payload });
  },
  updateRow(batch, environment, patch) {
    batch.updateRow("environment", environment, patch);
  },
};
