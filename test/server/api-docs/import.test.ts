import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import { IMPORT_LIMITS } from "@taptrail/protocol/routes/api-docs";
import { beforeEach, expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import {
  buildOpenApi,
  encodeFile,
  fetchDocument,
  importFile,
  SHOP_API,
  SHOP_COLLECTION,
  SHOP_ENDPOINT_LABELS,
} from "../../support/api-files";
import { createProject, sendEdits } from "../../support/content";
import { buildUpdate } from "../../support/edits";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

let projectId: string;
beforeEach(async () => {
  projectId = await createProject(admin);
});

const importContent = (content: unknown) => importFile(admin, projectId, content);
const fetchRows = async () => (await fetchDocument(admin, projectId)).rows;
const padFile = (byteCount: number) => String(encodeFile(SHOP_API)).padEnd(byteCount);

test("imports a file's endpoints and its environment", async () => {
  const { body } = await importContent(SHOP_API);

  const { endpoint, environment } = await fetchRows();
  expect(body).toMatchObject({ imported: 4, duplicates: 0, unsupported: 0, skipped: [] });
  expect(new Set(endpoint.map(formatEndpoint))).toEqual(new Set(SHOP_ENDPOINT_LABELS));
  expect(environment).toMatchObject([
    { name: "Shop", variables: { base: "https://api.example.test", token: "" } },
  ]);
});

test("records one activity event", async () => {
  await importContent(SHOP_API);

  const { body } = await admin.request("GET", `/orgs/${admin.orgId}/activity`);

  expect(body.items[0]).toMatchObject({
    verb: "imported",
    objectId: projectId,
    details: { endpointCount: 4 },
  });
});

test("a second import counts duplicates and writes nothing", async () => {
  await importContent(SHOP_API);
  const document = await fetchDocument(admin, projectId);

  const { body } = await importContent(SHOP_API);

  expect(body).toMatchObject({ imported: 0, duplicates: 4, changed: [] });
  expect(await fetchDocument(admin, projectId)).toEqual(document);
});

test("simultaneous imports add each endpoint once", async () => {
  const responses = await Promise.all([1, 2, 3, 4].map(() => importContent(SHOP_API)));

  expect(responses.map(({ body }) => body.imported).sort()).toEqual([0, 0, 0, 4]);
  expect(await fetchRows()).toMatchObject({ endpoint: { length: 4 }, environment: { length: 1 } });
});

test("offers the fields that the file changes, and not those that it leaves empty", async () => {
  await importContent(buildOpenApi({ "/a": { get: { summary: "Old" } } }));
  const [{ id }] = (await fetchRows()).endpoint;
  await sendEdits(admin, projectId, [buildUpdate("endpoint", id, { responseExample: "{}" })]);

  const { body } = await importContent(buildOpenApi({ "/a": { get: { summary: "New" } } }));

  expect(body.changed).toEqual([{ id, patch: { summary: "New" } }]);
  expect((await fetchRows()).endpoint[0].summary).toBe("Old");
});

test("a deleted endpoint is imported again", async () => {
  await importContent(SHOP_API);
  await admin.request("DELETE", `/endpoints/${(await fetchRows()).endpoint[0].id}`);

  expect((await importContent(SHOP_API)).body).toMatchObject({ imported: 1, duplicates: 3 });
});

test("an environment keeps the name and the token that it was given since", async () => {
  const { body } = await importContent(SHOP_API);
  const fields = { name: "Live", variables: { base: "https://api.example.test", token: "typed" } };
  await sendEdits(admin, projectId, [buildUpdate("environment", body.environments[0].id, fields)]);

  await importContent(SHOP_API);

  expect((await fetchRows()).environment).toMatchObject([fields]);
});

test("a Postman environment gets a base that refers to its own URL variable", async () => {
  await importContent(SHOP_COLLECTION);

  await importContent({
    name: "Staging",
    values: [{ key: "host", value: "https://staging.test" }],
  });

  const staging = (await fetchRows()).environment.find(({ name }) => name === "Staging");
  expect(staging.variables).toEqual({
    base: "{{host}}",
    host: "https://staging.test",
    session: "",
  });
});

test("a bad file is refused with its cause and line", async () => {
  const { status, body } = await importContent("openapi: 3.0.0\npaths:\n\t/a: {}");

  expect({ status, ...body }).toMatchObject({
    status: 422,
    message: "Couldn't read this file",
    detail: "Line 3: Tabs are not allowed as indentation.",
  });
});

test("a file of exactly 20 MB is taken", async () => {
  expect((await importContent(padFile(IMPORT_LIMITS.fileBytes))).body).toMatchObject({
    imported: 4,
  });
});

test("a larger file is refused", async () => {
  const { status, body } = await importContent(padFile(IMPORT_LIMITS.fileBytes + 1));

  expect([status, body.message]).toEqual([
    422,
    "Couldn't read this file. It is larger than 20 MB.",
  ]);
});

test("a file past the project's endpoint limit imports nothing", async () => {
  const paths = Object.fromEntries(
    Array.from({ length: 10_001 }, (_, index) => [`/p${index}`, { get: {} }]),
  );

  const { body } = await importContent({ ...SHOP_API, paths });

  expect(body.message).toMatch(/limit of 10,?000 endpoints/);
  expect(Object.keys(await fetchRows())).toEqual(["project"]);
});
