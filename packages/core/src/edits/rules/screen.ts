import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import { BAR_FIELDS } from "../following";
import { getNextOrder, moveRow } from "../ordering";
import type { EntityRules } from "./entity-rules";
import { reanchorScreen } from "./reanchor";

export const screenRules: EntityRules<"screen"> = {
  createRow(batch, baseRow, { afterId, width, height, ...fields }) {
    batch.requireRow("project", fields.projectId);
    if (width === undefined || height === undefined) {
      throw new ApiError("invalid", "Give the width and height, or upload the image first", {
        field: "width",
      });
    }
    const order = getNextOrder(batch, "screen");
    batch.insertRow("screen", { ...baseRow, width, height, order, ...fields });
    if (afterId !== undefined) moveRow(batch, "screen", baseRow.id, afterId);
  },
  updateRow(batch, screen, { afterId, isAnalyzing, baseImage: _baseImage, ...fields }) {
    const isNewImage = fields.imageKey !== undefined && fields.imageKey !== screen.imageKey;
    const baseScreen = isNewImage
      ? { ...screen, placeholder: null, imageHash: null, isAnalyzing: isAnalyzing ?? true }
      : { ...screen, isAnalyzing: isAnalyzing || screen.isAnalyzing };
    const confirmsBars = screen.barOrigin !== null && BAR_FIELDS.some((field) => field in fields);
    const updatedScreen = batch.updateRow("screen", baseScreen, {
      ...(confirmsBars && { barOrigin: null }),
      ...fields,
    });
    const isNewSize =
      updatedScreen.width !== screen.width || updatedScreen.height !== screen.height;
    if (isNewSize && updatedScreen.placeholder !== null) {
      throw new ApiError("invalid", "A screen takes its size from its image", { field: "width" });
    }
    if (isNewImage || isNewSize) reanchorScreen(batch, screen, updatedScreen);
    if (afterId !== undefined) moveRow(batch, "screen", screen.id, afterId);
  },
  validateRow(_batch, screen) {
    if (screen.width * screen.height > LIMITS.imagePixels) {
      throw new ApiError("invalid", "A screen can have 64 megapixels at most", { field: "height" });
    }
    if (screen.headerPx + screen.footerPx >= screen.height) {
      const field = screen.headerPx > screen.footerPx ? "headerPx" : "footerPx";
      throw new ApiError("invalid", "Leave some room between the header and the footer", { field });
    }
  },
};
