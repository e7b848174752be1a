import { MAX_VARIABLE_COUNT } from "@taptrail/protocol/entities/environment";
import { ApiError } from "@taptrail/protocol/errors";
import {
  applyVariablePatch,
  getVariableField,
  listChangedKeys,
} from "../../api-docs/variable-changes";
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
    const { projectId, name, importState = null } = payload;
    batch.requireRow("project", projectId);
    const variableSet = applyVariablePatch(baseRow, payload);
    batch.insertRow("environment", { ...baseRow, ...variableSet, projectId, name, importState });
  },
  updateRow(batch, environment, patch) {
    const { name = environment.name, importState = environment.importState } = patch;
    const variableSet = applyVariablePatch(environment, patch);
    batch.putRow("environment", { ...environment, ...variableSet, name, importState }, [
      ...["name", "importState"].filter((field) => field in patch),
      ...listChangedKeys(environment.variables, variableSet.variables).map(getVariableField),
    ]);
  },
  validateRow(_batch, { name, variables }) {
    if (Object.keys(variables).length <= MAX_VARIABLE_COUNT) return;
    throw new ApiError(
      "invalid",
      `${name} would pass the limit of ${MAX_VARIABLE_COUNT} variables`,
    );
  },
};
