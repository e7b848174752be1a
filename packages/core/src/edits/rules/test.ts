import { ApiError } from "@taptrail/protocol/errors";
import type { EntityRules } from "./entity-rules";

export const testRules: EntityRules<"test"> = {
  createRow(batch, baseRow, payload) {
    batch.insertRow("test", {
      ...baseRow,
      startScreenId: batch.requireRow("project", payload.projectId).startScreenId,
      createdAt: batch.timestamp,
      ...payload,
    });
  },
  updateRow(batch, test, patch) {
    if (test.status !== "draft" && Object.keys(patch).some((field) => field !== "title")) {
      throw new ApiError(
        "invalid",
        "A published test can only be renamed. Use Run again to change it.",
      );
    }
    batch.updateRow("test", test, patch);
  },
};
