import { getNextOrder, moveRow } from "../ordering";
import type { EntityRules } from "./entity-rules";

export const sectionRules: EntityRules<"section"> = {
  createRow(batch, baseRow, { afterId, ...fields }) {
    batch.requireRow("project", fields.projectId);
    batch.insertRow("section", { ...baseRow, order: getNextOrder(batch, "section"), ...fields });
    if (afterId !== undefined) moveRow(batch, "section", baseRow.id, afterId);
  },
  updateRow(batch, section, { afterId, ...fields }) {
    batch.updateRow("section", section, fields);
    if (afterId !== undefined) moveRow(batch, "section", section.id, afterId);
  },
};
