import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import type { ProjectView } from "../documents/project-view";
import type { EditBatch } from "../edits/edit-batch";
import { findLabelChanges, writeLabels } from "./hotspot-labels";
import { findTitleName } from "./screen-name";

/**
 * Returns a function that writes the name and the hotspot labels that `reading` gives a screen.
 * Null when there is nothing to write, or the screen no longer has the image that was read.
 */
export function planReadingWrites(
  view: ProjectView,
  { id, imageKey }: Screen,
  reading: ScreenReading,
): ((batch: EditBatch) => void) | null {
  const screen = view.screensById.get(id);
  if (screen?.imageKey !== imageKey) return null;
  const hotspots = view.hotspotsByScreenId.get(id) ?? [];
  const labelsById = findLabelChanges(view.tables, hotspots, new Map([[imageKey, reading]]));
  const name = findTitleName(screen, reading, view.screens);
  if (labelsById.size === 0 && name === null) return null;
  return (batch) => {
    writeLabels(batch, labelsById);
    if (name !== null) batch.putRow("screen", { ...screen, name, recognizedName: name }, []);
  };
}
