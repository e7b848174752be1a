import { expect, test } from "vitest";
import {
  buildCreate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { createDocumentCache } from "./document-cache";

const ORG_ID = "org";

function createApiDocument(endpointCount, responseExample = "") {
  const document = createProjectDocument();
  const payload = { projectId: document.scope.id, method: "GET", path: "/", responseExample };
  const edits = Array.from({ length: endpointCount }, () => buildCreate("endpoint", payload));
  return commitToDocument(document, edits);
}

function listCacheHits(documents) {
  const cache = createDocumentCache();
  for (const document of documents) cache.store(ORG_ID, document);
  return documents.map((document) => cache.find({ ...document, orgId: ORG_ID }) === document);
}

test("a project at the endpoint limit is cached", () => {
  expect(listCacheHits([createApiDocument(10_000)])).toEqual([true]);
});

test("long examples count toward the cache's size", () => {
  const example = "x".repeat(200_000);
  const documents = Array.from({ length: 5 }, () => createApiDocument(250, example));
  expect(listCacheHits(documents)).toEqual([false, true, true, true, true]);
});
