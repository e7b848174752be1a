import { isWriteOf } from "../edits/edit-batch";
import type { UndoStep } from "../edits/invert";

/** The one screen whose hotspots `step` wrote, or null when there are none or several. */
export function findEditedScreenId({ writes }: UndoStep): string | null {
  const [screenId = null, ...otherIds] = new Set(
    writes.flatMap((write) => (isWriteOf(write, "hotspot") ? write.after.screenId : [])),
  );
  return otherIds.length === 0 ? screenId : null;
}
