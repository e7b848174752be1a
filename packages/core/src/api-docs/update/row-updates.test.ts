import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { buildOpenApi, encodeFile } from "../../../../../test/support/api-files";
import { createApiProject, readApiFixture } from "../../../../../test/support/api-imports";
import { buildCreate } from "../../../../../test/support/edits";
import { excerptDifference } from "./excerpt";

const VERSION_1 = readApiFixture("update/shop-v1.yaml");
const VERSION_2 = readApiFixture("update/shop-v2.yaml");
const TYPED_FIELDS = {
  params: [{ in: "path", key: "id", value: "42" }],
  headers: [{ key: "X-Shop", value: "north" }],
};

function createEditedProject() {
  const project = createApiProject(VERSION_1);
  project.updateEndpoint("GET /products/{id}", TYPED_FIELDS);
  project.updateEndpoint("GET /users/{id}", TYPED_FIELDS);
  return project;
}

function createUpdatedProject() {
  const project = createEditedProject();
  project.takeChanges(project.importContent(VERSION_2).summary);
  return project;
}

const buildVersion = (operation) => buildOpenApi({ "/a": { get: operation } });
const listChanges = (project, content) =>
  project.listUpdates(project.importContent(content).summary).flatMap(({ changes }) => changes);

test("an unchanged file changes nothing and offers nothing", () => {
  const project = createEditedProject();

  const { edits, summary } = project.importContent(VERSION_1);

  expect([edits, summary.changed, project.listUpdates(summary)]).toEqual([[], [], []]);
});

test("the summary names the moved server and the renamed path param", () => {
  const changes = listChanges(createEditedProject(), VERSION_2);

  expect(changes.map(({ label, currentText, fileText }) => [label, currentText, fileText])).toEqual(
    expect.arrayContaining([
      ["Server", "https://api.example.test/v1", "https://api.example.test/v2"],
      ["Path", "/users/{id}", "/users/{userId}"],
    ]),
  );
});

test("the summary names the endpoint that the file no longer has", () => {
  expect(createEditedProject().importContent(VERSION_2).summary).toMatchObject({
    imported: 1,
    missing: [{ label: "GET /old" }],
  });
});

test("an endpoint that several files of one API lack is named once", () => {
  const project = createApiProject(buildOpenApi({ "/old": { get: {} } }));
  const archive = zipSync({
    "pots.json": encodeFile(buildOpenApi({ "/pots": { get: {} } })),
    "orders.json": encodeFile(buildOpenApi({ "/orders": { get: {} } })),
  });

  expect(project.importContent(archive).summary.missing).toMatchObject([{ label: "GET /old" }]);
});

test("typed values stay, also under a renamed path param", () => {
  const project = createUpdatedProject();

  expect(project.findEndpoint("GET /products/{id}")).toMatchObject(TYPED_FIELDS);
  expect(project.findEndpoint("GET /users/{userId}").params).toEqual([
    { in: "path", key: "userId", value: "42" },
  ]);
});

test("a server and a body that the file dropped are removed", () => {
  expect(createUpdatedProject().listRequests()).toContainEqual({
    method: "POST",
    url: "https://api.example.test/v2/logout",
    headers: [],
    body: null,
  });
});

test.each([
  ["taken", true],
  ["left", false],
])("a change that was %s is not offered again", (_name, isTaken) => {
  const project = createEditedProject();
  project.takeChanges(project.importContent(VERSION_2).summary, () => isTaken);

  expect(listChanges(project, VERSION_2)).toEqual([]);
});

test("a change that was not decided is offered again", () => {
  const project = createEditedProject();
  const changes = listChanges(project, VERSION_2);

  expect(listChanges(project, VERSION_2)).toEqual(changes);
});

test.each([
  ["changes", [{ name: "limit", in: "query", example: 20 }]],
  ["removes", []],
])("a file that %s a param with a typed value conflicts", (_name, parameters) => {
  const project = createApiProject(
    buildVersion({ parameters: [{ name: "limit", in: "query", example: 10 }] }),
  );
  project.updateEndpoint("GET /a", { params: [{ in: "query", key: "limit", value: "5" }] });

  expect(listChanges(project, buildVersion({ parameters }))).toMatchObject([
    { label: "Query param limit", isConflict: true },
  ]);
});

test("a param's new description is taken without its typed value", () => {
  const parameter = { name: "limit", in: "query" };
  const project = createApiProject(buildVersion({ parameters: [parameter] }));
  project.updateEndpoint("GET /a", { params: [{ in: "query", key: "limit", value: "5" }] });

  project.takeChanges(
    project.importContent(buildVersion({ parameters: [{ ...parameter, description: "Rows" }] }))
      .summary,
  );

  expect(project.findEndpoint("GET /a").params).toEqual([
    { in: "query", key: "limit", value: "5", description: "Rows" },
  ]);
});

test("a patch that a script applied does not count as typed", () => {
  const project = createApiProject(buildVersion({ summary: "One" }));
  const [{ patch }] = project.importContent(buildVersion({ summary: "Two" })).summary.changed;
  project.updateEndpoint("GET /a", patch);

  expect(listChanges(project, buildVersion({ summary: "Three" }))).toMatchObject([
    { isConflict: false },
  ]);
});

test("an endpoint that remembers no file keeps what the file does not mention", () => {
  const project = createApiProject();
  const fields = {
    method: "GET",
    path: "/a",
    summary: "Old",
    headers: TYPED_FIELDS.headers,
    responseExample: "{}",
  };
  project.commitEdits([buildCreate("endpoint", { projectId: project.id, ...fields })]);

  project.takeChanges(project.importContent(buildVersion({ summary: "New" })).summary);

  expect(project.findEndpoint("GET /a")).toMatchObject({ ...fields, summary: "New" });
});

test("an excerpt shows where two long texts differ", () => {
  const prefix = "a".repeat(500);

  expect(excerptDifference(`${prefix}1`, `${prefix}2`)).toEqual([
    `…${"a".repeat(40)}1`,
    `…${"a".repeat(40)}2`,
  ]);
});
