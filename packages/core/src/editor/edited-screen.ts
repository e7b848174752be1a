import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { isWriteOf } from "../edits/edit-batch";
import type { UndoStep } from "../edits/invert";

/** The live screens whose settings or hotspots `step` wrote, in project order. */
export function listEditedScreens(view: ProjectView, { writes }: UndoStep): Screen[] {
  const ids = new Set(
    writes.map((write) => (isWriteOf(write, "hotspot") ? write.after.screenId : write.after.id)),
  );
  return view.screens.filter(({ id }) => ids.has(id));
}
