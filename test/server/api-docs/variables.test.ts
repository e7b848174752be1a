import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createAdmin, createMember } from "../../support/accounts";
import { createProject } from "../../support/content";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const colleague = await createMember(server, admin.orgId, "editor");

const VARIABLES = { base: "https://a.test", page: "1" };

let id: string;
let version: number;
beforeEach(async () => {
  const projectId = await createProject(admin);
  const fields = { id: randomUUID(), projectId, name: "Test", variables: VARIABLES };
  ({ id, version } = (await admin.request("POST", "/environments", fields)).body);
});

const patchAs = async (user, body, headers?) =>
  (await user.request("PATCH", `/environments/${id}`, body, headers)).body;

async function listConflicts() {
  const { items } = (await admin.request("GET", `/orgs/${admin.orgId}/activity`)).body;
  return items.flatMap((event) => (event.objectId === id && event.details.conflict) || []);
}

test("changes to two variables both stay, with no conflict", async () => {
  await patchAs(colleague, { version, variableChanges: [{ key: "added", value: "x" }] });

  const { variables } = await patchAs(admin, {
    version,
    variableChanges: [{ key: "page", value: "2" }],
  });

  expect(variables).toEqual({ ...VARIABLES, page: "2", added: "x" });
  expect(await listConflicts()).toEqual([]);
});

test.each([
  ["added", { ...VARIABLES, added: "x" }],
  ["changed", { ...VARIABLES, base: "https://b.test" }],
  ["removed", { page: "1" }],
])("an older whole map keeps what a colleague has %s", async (_name, colleagueVariables) => {
  await patchAs(colleague, { version, variables: colleagueVariables });

  const { variables } = await patchAs(admin, { version, variables: { ...VARIABLES, page: "2" } });

  expect(variables).toEqual({ ...colleagueVariables, page: "2" });
});

test("an older whole map removes the variable that its author removed", async () => {
  await patchAs(colleague, { version, variables: { ...VARIABLES, added: "x" } });

  const { variables } = await patchAs(admin, { version, variables: { page: "1" } });

  expect(variables).toEqual({ page: "1", added: "x" });
});

test("two scripts with one token merge too", async () => {
  await patchAs(admin, { version, variables: { ...VARIABLES, added: "x" } });

  const { variables } = await patchAs(admin, { version, name: "Renamed", variables: VARIABLES });

  expect(variables).toEqual({ ...VARIABLES, added: "x" });
});

test("a client's second queued map builds on its first", async () => {
  const headers = { "Client-Id": "device" };
  await patchAs(colleague, { version, variables: { ...VARIABLES, added: "x" } });
  await patchAs(admin, { version, variables: { ...VARIABLES, page: "2", draft: "y" } }, headers);

  const { variables } = await patchAs(admin, { version, variables: VARIABLES }, headers);

  expect(variables).toEqual({ ...VARIABLES, added: "x" });
});

test.each(["the current version", "no version"])("a whole map with %s replaces", async (kind) => {
  const current = await patchAs(colleague, { variables: { ...VARIABLES, added: "x" } });
  const sentVersion = kind === "no version" ? undefined : current.version;

  const { variables } = await patchAs(admin, { version: sentVersion, variables: { only: "1" } });

  expect(variables).toEqual({ only: "1" });
});

test("Activity keeps the one variable that was overwritten", async () => {
  await patchAs(colleague, { version, variables: { ...VARIABLES, page: "2", added: "x" } });

  await patchAs(admin, { version, variables: { ...VARIABLES, page: "3" } });

  const [conflict] = await listConflicts();
  expect([conflict.overwrittenValue, conflict.newValue]).toEqual([
    { variables: { page: "2" } },
    { variables: { page: "3" } },
  ]);
});
