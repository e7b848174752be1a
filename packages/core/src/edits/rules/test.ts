import { ApiError } from "@taptrail/protocol/errors";
import type { EntityRules } from "./entity-rules";

export const testRules: EntityRules<"test"> = {
  createRow(draft, identity, payload) {
    draft.insertRow("test", {
      ...identity,
      startScreenId: draft.requireRow("project", payload.projectId).startScreenId,
      goalScreenId: null,
      voiceEnabled: false,
      showHints: true,
      status: "draft",
      linkToken: null,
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
  listReferences: (test) => [
    { field: "startScreenId", entity: "screen", id: test.startScreenId },
    { field: "goalScreenId", entity: "screen", id: test.goalScreenId },
  ],
};
