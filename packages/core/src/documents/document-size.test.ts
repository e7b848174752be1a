import { expect, test } from "vitest";
import {
  buildCreate,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { applyEdits } from "../edits/apply-edits";

const emptyDocument = createProjectDocument();
/** 600 kB in UTF-8, so 87 endpoints fill a project. */
const responseExample = "語".repeat(200_000);

function buildEndpoints(count: number) {
  const payload = { projectId: emptyDocument.scope.id, method: "GET", path: "/", responseExample };
  return Array.from({ length: count }, () => buildCreate("endpoint", payload));
}

function buildDeletes(edits) {
  return edits.map(({ entity, id }) => ({ op: "delete", entity, id }));
}

const endpoints = buildEndpoints(87);
const fullDocument = commitToDocument(emptyDocument, endpoints);

test("an update that would pass 50 MB is refused", () => {
  const edit = buildUpdate("endpoint", endpoints[0].id, { bodyExample: responseExample });

  expect(() => commitToDocument(fullDocument, [edit])).toThrow("A project can hold 50 MB");
});

test("a deletion makes room at once", () => {
  const document = commitToDocument(fullDocument, buildDeletes(endpoints.slice(0, 1)));

  expect(commitToDocument(document, buildEndpoints(1)).tables.endpoint.size).toBe(88);
});

test("deleted rows count toward 100 MB", () => {
  const replacements = buildEndpoints(87);
  const edits = [...replacements, ...buildDeletes([...endpoints, ...replacements])];
  const document = commitToDocument(fullDocument, edits);

  expect(() => commitToDocument(document, buildEndpoints(1))).toThrow("A project can hold 100 MB");
});

test("a stored document that is over the limit can shrink", () => {
  const { tables } = applyEdits(fullDocument, buildEndpoints(5), { timestamp: "" });
  const edit = buildUpdate("endpoint", endpoints[0].id, { responseExample: "" });

  const document = commitToDocument({ ...fullDocument, tables }, [edit]);

  expect(document.tables.endpoint.get(edit.id).responseExample).toBe("");
});
