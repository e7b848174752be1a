import { getNextOrder, moveRow } from "../ordering";
import type { EntityRules } from "./entity-rules";

export const sectionRules: EntityRules<"section"> = {
  createRow(draft, baseRow, { afterId, ...fields }) {
    draft.requireRow("project", fields.projectId);
    draft.insertRow("section", { ...baseRow, order: getNextOrder(draft, "section"), ...fields });
    if (afterId !== undefined) moveRow(draft, "section", baseRow.id, afterId);
  },
  updateRow(draft, section, { afterId, ...fields }) {
    draft.updateRow("section", section, fields);
    if (afterId !== undefined) moveRow(draft, "section", section.id, afterId);
  },
};
