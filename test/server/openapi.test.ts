import { expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { importFile } from "../support/api-files";
import { createProject } from "../support/content";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const projectId = await createProject(admin);
await importFile(admin, projectId, (await admin.request("GET", "/openapi.json")).body);
const { items } = (await admin.request("GET", `/projects/${projectId}/endpoints`)).body;

test("Taptrail imports its own OpenAPI description, with one endpoint per route", () => {
  const formatRoute = ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, "{$1}")}`;
  expect(items.map(formatRoute).sort()).toEqual(
    server.routeHandlers.map(({ route }) => formatRoute(route)).sort(),
  );
});

test("an upload's example has its form fields and its file", () => {
  const { bodyExample } = items.find(({ path }) => path === "/media");
  expect(bodyExample).toMatch(/^orgId=.*^file=<file:/ms);
});
