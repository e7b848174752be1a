import { ApiError } from "@taptrail/protocol/errors";
import type { EntityRules } from "./entity-rules";

export const testRules: EntityRules<"test"> = {
  createRow(draft, baseRow, payload) {
    draft.insertRow("test", {
      ...baseRow,
      startScreenId: draft.requireRow("project", payload.projectId).startScreenId,
      createdAt: draft.timestamp,
      ...payload,
    });
  },
  updateRow(draft, test, patch) {
    if (test.status !== "draft" && Object.keys(patch).some((field) => field !== "title")) {
      throw new ApiError(
        "invalid",
        "A published test can only be renamed. Use Run again to change it.",
      );
    }
    draft.updateRow("test", test, patch);
  },
};
