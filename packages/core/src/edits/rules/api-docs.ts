import { DEFAULT_ENDPOINT_FIELDS } from "@taptrail/protocol/entities/endpoint";
import { ApiError } from "@taptrail/protocol/errors";
import type { EntityRules } from "./entity-rules";

export const endpointRules: EntityRules<"endpoint"> = {
  createRow(draft, identity, payload) {
    draft.requireRow("project", payload.projectId);
    draft.insertRow("endpoint", { ...identity, ...DEFAULT_ENDPOINT_FIELDS, ...payload });
  },
  updateRow(draft, endpoint, patch) {
    draft.updateRow("endpoint", endpoint, patch);
  },
};

export const pinRules: EntityRules<"pin"> = {
  createRow(draft, identity, payload) {
    const { projectId } = draft.requireRow("endpoint", payload.endpointId);
    draft.requireRow("screen", payload.screenId);
    const sequence = draft.tables.pin.size;
    draft.insertRow("pin", { ...identity, projectId, hotspotId: null, sequence, ...payload });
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
  createRow(draft, identity, payload) {
    draft.requireRow("project", payload.projectId);
    draft.insertRow("environment", { ...identity, variables: {}, ...payload });
  },
  updateRow(draft, environment, patch) {
    draft.updateRow("environment", environment, patch);
  },
};
