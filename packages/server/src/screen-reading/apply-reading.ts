import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { findLabelChanges, writeLabels } from "@taptrail/core/screen-reading/hotspot-labels";
import { findTitleName } from "@taptrail/core/screen-reading/screen-name";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import { runDocumentTransaction } from "../content/document-transaction";
import type { WritePlan } from "../content/persist-commit";
import { findProjectUnchecked } from "../content/read-document";
import { writeDocument } from "../content/write-document";
import type { ServerContext } from "../context";
import { acquireLock } from "../database/connection";

/** Null when there is nothing to write, or the screen no longer has the image that was read. */
function planWrite(
  view: ProjectView | null,
  { id, imageKey }: Screen,
  reading: ScreenReading,
): WritePlan | null {
  const screen = view?.screensById.get(id);
  if (!view || screen?.imageKey !== imageKey) return null;
  const hotspots = view.hotspotsByScreenId.get(id) ?? [];
  const labelsById = findLabelChanges(view.tables, hotspots, new Map([[imageKey, reading]]));
  const name = findTitleName(screen, reading, view.screens);
  if (labelsById.size === 0 && name === null) return null;
  return {
    edits: [],
    updatedAt: view.project.updatedAt,
    writeRows(batch) {
      writeLabels(batch, labelsById);
      if (name !== null) batch.putRow("screen", { ...screen, name, recognizedName: name }, []);
    },
  };
}

/** Writes the name and the hotspot labels that the stored `reading` gives `screen`. Idempotent. */
export async function applyReading(
  context: ServerContext,
  screen: Screen,
  reading: ScreenReading,
): Promise<void> {
  const { projectId } = screen;
  // Waits for an edit that began before `reading` was stored. Later ones label their own hotspots.
  await runDocumentTransaction(context.database, projectId, (transaction) =>
    acquireLock(transaction, projectId),
  );
  if (!planWrite(await findProjectUnchecked(context, projectId), screen, reading)) return;
  await writeDocument(context, {
    scope: { kind: "project", id: projectId },
    author: null,
    plan: (document) => planWrite(selectProjectView(document), screen, reading) ?? { edits: [] },
  });
}
