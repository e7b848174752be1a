import { randomUUID } from "node:crypto";
import { LIMITS } from "@taptrail/protocol/limits";
import { applyEditsRoute } from "@taptrail/protocol/routes/content";
import { expect, test } from "vitest";
import { createAdmin, createMember, createUser } from "../../support/accounts";
import { createProject } from "../../support/content";
import { buildUpdate } from "../../support/edits";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const projectId = await createProject(admin);

function buildInvalidBatch(editCount: number) {
  const headers = Array.from({ length: 200 }, () => ({}));
  return { edits: Array(editCount).fill(buildUpdate("endpoint", randomUUID(), { headers })) };
}

test("a batch of invalid edits yields the issues of one header entry", () => {
  const { issues } = applyEditsRoute.body.safeParse(buildInvalidBatch(100)).error;

  expect(issues.map(({ path }) => path.join("."))).toEqual([
    "edits.0.payload.headers.0.key",
    "edits.0.payload.headers.0.value",
  ]);
});

test("every list and dictionary in a request body comes from protocol/collections", () => {
  function hasPlainCollection(schema) {
    const schemas = [];
    const override = ({ zodSchema }) => schemas.push(zodSchema);
    schema.toJSONSchema({ io: "input", unrepresentable: "any", override });
    const getItemSchema = (collection) => collection?.def.element ?? collection?.def.valueType;
    const guardedItemSchemas = schemas.map(({ def }) => getItemSchema(def.out));
    return schemas.map(getItemSchema).some((item) => item && !guardedItemSchemas.includes(item));
  }

  const routes = server.routeHandlers.map(({ route }) => route);

  expect(routes.filter(({ body }) => hasPlainCollection(body)).map(({ path }) => path)).toEqual([]);
});

test("an account with no org is refused before its batch for a new project is parsed", async () => {
  const { request } = await createUser(server);

  const path = `/documents/project/${randomUUID()}/edits`;

  expect((await request("POST", path, buildInvalidBatch(1))).status).toBe(403);
});

test("a repeat of an edit that preceded a demotion still gets its outcome", async () => {
  const editor = await createMember(server, admin.orgId, "editor");
  const headers = { "Idempotency-Key": randomUUID() };
  const sendEdit = () => editor.request("PATCH", `/projects/${projectId}`, { name: "A" }, headers);
  const { body } = await sendEdit();

  await admin.request("PATCH", `/memberships/${editor.membershipId}`, { role: "viewer" });

  expect((await sendEdit()).body).toEqual(body);
});

test("a small body with too many values is refused", async () => {
  const padding = Array(LIMITS.jsonBodyValueCount).fill(0);

  const { body } = await admin.request("PATCH", `/projects/${projectId}`, { name: "B", padding });

  expect(body).toEqual({ code: "invalid", message: "This request is too large" });
});

test("JSON inside a string counts as one value", async () => {
  const responseExample = JSON.stringify(["\\", ...Array(LIMITS.jsonBodyValueCount).fill(0)]);
  const endpoint = { id: randomUUID(), projectId, method: "GET", path: "/", responseExample };

  expect((await admin.request("POST", "/endpoints", endpoint)).status).toBe(201);
});
