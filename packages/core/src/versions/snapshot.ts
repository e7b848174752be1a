import type { Rows } from "@taptrail/protocol/changes";
import type { Row } from "@taptrail/protocol/entities/registry";
import { createDocument } from "../documents/document";
import { selectProjectView, type ProjectView } from "../documents/project-view";

export const SNAPSHOT_ENTITIES = ["project", "section", "screen", "hotspot"] as const;

export type SnapshotEntity = (typeof SNAPSHOT_ENTITIES)[number];

/** The rows that a snapshot of `view` holds: no tombstones, tests or API docs. */
export function selectSnapshotRows(view: ProjectView): { [E in SnapshotEntity]: Row<E>[] } {
  return {
    // The covers are copies of screens' images, which would outlive a purge of those screens.
    project: [{ ...view.project, coverImages: [] }],
    section: view.sections,
    screen: view.screens,
    hotspot: [...view.hotspotsByScreenId.values()].flat(),
  };
}

/** Reads a snapshot's rows as a project, so that whatever takes a project takes a snapshot too. */
export function createSnapshotView(projectId: string, rows: Rows): ProjectView {
  const scope = { kind: "project", id: projectId } as const;
  const view = selectProjectView(createDocument({ scope, version: 0, rows }));
  if (!view) throw new Error(`The snapshot rows have no project row with id ${projectId}`);
  return view;
}
