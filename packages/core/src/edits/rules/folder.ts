import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import { listFolderAncestry } from "../../documents/folder-tree";
import type { EntityRules } from "./entity-rules";

export const folderRules: EntityRules<"folder"> = {
  createRow(draft, baseRow, payload) {
    if (draft.scope.kind !== "org" || draft.scope.id !== payload.orgId) {
      throw new ApiError("invalid", "This folder belongs to another organisation", {
        field: "orgId",
      });
    }
    draft.insertRow("folder", { ...baseRow, ...payload });
  },
  updateRow(draft, folder, patch) {
    draft.updateRow("folder", folder, patch);
  },
  validateRow(draft, folder) {
    const ancestors = listFolderAncestry(draft.tables.folder, folder.parentId);
    if (ancestors.includes(folder)) {
      throw new ApiError("invalid", "A folder can't be moved into itself", { field: "parentId" });
    }
    if (ancestors.length >= LIMITS.folderDepth) {
      throw new ApiError("invalid", `Folders can be nested ${LIMITS.folderDepth} deep at most`, {
        field: "parentId",
      });
    }
  },
};
