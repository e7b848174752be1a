import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import { listFolderAncestry } from "../../documents/folder-tree";
import type { EntityRules } from "./entity-rules";

export const folderRules: EntityRules<"folder"> = {
  createRow(batch, baseRow, payload) {
    if (batch.scope.kind !== "org" || batch.scope.id !== payload.orgId) {
      throw new ApiError("invalid", "This folder belongs to another organisation", {
        field: "orgId",
      });
    }
    batch.insertRow("folder", { ...baseRow, ...payload });
  },
  updateRow(batch, folder, patch) {
    batch.updateRow("folder", folder, patch);
  },
  validateRow(batch, folder) {
    const ancestors = listFolderAncestry(batch.tables.folder, folder.parentId);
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
