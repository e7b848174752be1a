import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { planReadingWrites } from "@taptrail/core/screen-reading/reading-writes";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import { runDocumentTransaction } from "../content/document-transaction";
import type { WritePlan } from "../content/persist-commit";
import { findProjectUnchecked } from "../content/read-document";
import { writeDocument } from "../content/write-document";
import type { ServerContext } from "../context";
import { acquireLock } from "../database/connection";

function planWrite(
  view: ProjectView | null,
  screen: Screen,
  reading: ScreenReading,
): WritePlan | null {
  const writeRows = view && planReadingWrites(view, screen, reading);
  return view && writeRows && { edits: [], updatedAt: view.project.updatedAt, writeRows };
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
