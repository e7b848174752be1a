import type { ProjectView } from "@taptrail/core/documents/project-view";
import { createSnapshotView, SNAPSHOT_ENTITIES } from "@taptrail/core/versions/snapshot";
import { ENTITIES } from "@taptrail/protocol/entities/registry";
import { and, eq, sql } from "drizzle-orm";
import { projects } from "../content/tables";
import type { Executor } from "../database/connection";
import { memoizeQuery } from "../database/queries";
import { images } from "../media/tables";
import { readLabelChanges } from "../screen-reading/stored-readings";
import { isRowInSnapshot, snapshotRows, snapshots } from "./tables";

/** A snapshot can be saved before its images are read. Their hotspots then have no labels in it. */
async function addMissingLabels(executor: Executor, view: ProjectView): Promise<ProjectView> {
  const { project, sections, screens, tables } = view;
  const unlabeledHotspots = [...view.hotspotsByScreenId.values()]
    .filter((hotspots) => hotspots.every(({ label }) => label === null))
    .flat();
  const labelsById = await readLabelChanges(executor, project.orgId, tables, unlabeledHotspots);
  if (labelsById.size === 0) return view;
  const hotspot = [...tables.hotspot.values()].map((row) => ({
    ...row,
    label: labelsById.get(row.id) ?? row.label,
  }));
  return createSnapshotView(project.id, {
    project: [project],
    section: sections,
    screen: screens,
    hotspot,
  });
}

const getSnapshotRowsQuery = memoizeQuery((executor) =>
  executor
    .select({
      entity: snapshotRows.entity,
      row: snapshotRows.row,
      // An image may finish uploading after the snapshot is saved.
      image: { placeholder: images.placeholder, imageHash: images.imageHash },
    })
    .from(snapshots)
    .innerJoin(projects, eq(projects.id, snapshots.projectId))
    .innerJoin(snapshotRows, isRowInSnapshot)
    .leftJoin(images, and(eq(images.key, snapshotRows.imageKey), eq(images.orgId, projects.orgId)))
    .where(eq(snapshots.id, sql.placeholder("id")))
    .orderBy(snapshotRows.sequence)
    .prepare("select_snapshot_rows"),
);

/** Reads a snapshot as a project, with no role check. A field added since then has its default. */
export async function findSnapshot(executor: Executor, id: string): Promise<ProjectView | null> {
  const entries = await getSnapshotRowsQuery(executor).execute({ id });
  const projectId = entries.find((entry) => entry.entity === "project")?.row.id;
  if (!projectId) return null;

  const rowsByEntity = SNAPSHOT_ENTITIES.map((entity) => [
    entity,
    entries
      .filter((entry) => entry.entity === entity)
      .map(({ row, image }) => ({ ...ENTITIES[entity].defaults, ...row, ...image })),
  ]);
  return addMissingLabels(
    executor,
    createSnapshotView(projectId, Object.fromEntries(rowsByEntity)),
  );
}
