import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { planImport } from "@taptrail/core/api-docs/import/plan-import";
import { readApiUpload } from "@taptrail/core/api-docs/import/read-api-upload";
import { buildHttpRequest } from "@taptrail/core/api-docs/request/http-request";
import { listRowUpdates } from "@taptrail/core/api-docs/update/row-updates";
import { listLiveRows } from "@taptrail/core/documents/document";
import { editSchema } from "@taptrail/protocol/edits";
import { encodeFile } from "./api-files";
import { buildUpdate, commitToDocument, createProjectDocument } from "./edits";

export function readApiFixture(path: string): Buffer {
  return readFileSync(new URL(`../fixtures/api/${path}`, import.meta.url));
}

/** A project document that files are imported into by the server's rules, without a server. */
export function createApiProject(...contents: unknown[]) {
  let document = createProjectDocument();
  const commitEdits = (edits) => {
    document = commitToDocument(
      document,
      edits.map((edit) => editSchema.parse(edit)),
    );
  };
  const project = {
    id: document.scope.id,
    commitEdits,
    listEndpoints: () => listLiveRows(document.tables.endpoint),
    listEnvironments: () => listLiveRows(document.tables.environment),
    findEndpoint: (label) => project.listEndpoints().find((row) => formatEndpoint(row) === label),
    listUpdates: (summary) => listRowUpdates(document.tables, summary.updates),
    importContent(content) {
      const plan = planImport(document, readApiUpload(encodeFile(content)), randomUUID);
      commitEdits(plan.edits);
      return plan;
    },
    updateEndpoint: (label, patch) =>
      commitEdits([buildUpdate("endpoint", project.findEndpoint(label).id, patch)]),
    /** What Update does. By default it takes the changes that are ticked at first. */
    takeChanges(summary, isTaken = (change) => !change.isConflict) {
      commitEdits(
        project
          .listUpdates(summary)
          .map((update) => update.buildEdit(update.changes.filter(isTaken))),
      );
    },
    /** Each endpoint's request under the environment of that name, by default the first. */
    listRequests(environmentName?: string) {
      const environment = project
        .listEnvironments()
        .find(({ name }) => name === (environmentName ?? name));
      return project
        .listEndpoints()
        .map((row) => buildHttpRequest(row, environment?.variables ?? {}));
    },
    listUrls: (environmentName?: string) =>
      project.listRequests(environmentName).map(({ url }) => url),
  };
  for (const content of contents) project.importContent(content);
  return project;
}
