import { randomUUID } from "node:crypto";
import { createEmptyDocument } from "@taptrail/core/documents/document";
import { commitEdits } from "@taptrail/core/edits/commit";

export const TEST_TIMESTAMP = "2027-01-01T00:00:00.000Z";

export function buildCreate(entity, payload, id = randomUUID()) {
  return { op: "create", entity, id, payload };
}

export function buildUpdate(entity, id, payload) {
  return { op: "update", entity, id, payload };
}

/** A screen whose image has not been uploaded. */
export function buildScreen(projectId, fields = {}) {
  return buildCreate("screen", {
    projectId,
    name: "Screen",
    imageKey: randomUUID(),
    width: 390,
    height: 844,
    ...fields,
  });
}

export function buildHotspot(screenId, fields = {}) {
  return buildCreate("hotspot", { screenId, x: 0.1, y: 0.1, w: 0.5, h: 0.1, ...fields });
}

/** Commits `edits` with the server's rules and no database. */
export function commitToDocument(document, edits, timestamp = TEST_TIMESTAMP) {
  return commitEdits(document, edits, { timestamp, folders: new Map() }).document;
}

export function createProjectDocument() {
  const id = randomUUID();
  return commitToDocument(createEmptyDocument({ kind: "project", id }), [
    buildCreate("project", { orgId: randomUUID(), name: "Project" }, id),
  ]);
}
