import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { socialIdentities } from "@taptrail/server/auth/tables";
import { connectDatabase, runTransaction } from "@taptrail/server/database/connection";
import { createLogger } from "@taptrail/server/logger";
import { countAdmins } from "@taptrail/server/orgs/membership-rows";
import { orgs } from "@taptrail/server/orgs/tables";
import { eq } from "drizzle-orm";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { createAdmin, createMember, createUser, sendRequest } from "../../support/accounts";
import { createProject, fetchProject, sendEdits } from "../../support/content";
import { buildScreen } from "../../support/edits";
import { addScreen } from "../../support/images";
import { inviteMember } from "../../support/mail";
import { startTestServer } from "../../support/test-server";
import { createThrowawayDatabase } from "../../support/throwaway-database";
import { createStudy, startTester } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const logger = createLogger("silent");
const server = await useTestServer({ logger });
const { database } = server.context;

const deleteAccount = (member, fields = {}) =>
  member.request("DELETE", "/me", { confirmation: member.user.email, ...fields });
const hasFiles = (orgId) => existsSync(join(server.mediaDirectory, orgId));
const fetchStatus = async (path) => (await sendRequest(server.url, "GET", path)).status;

/** Every row of every table, pg-boss's included, as lower-case text. */
async function dumpDatabase() {
  const { rows: tables } = await database.$client.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(({ name }) => `select table_row::text as line from ${name} table_row`);
  const { rows } = await database.$client.query(selects.join(" union all "));
  return rows.map(({ line }) => line.toLowerCase());
}

describe("after a sole admin's deletion", () => {
  const displayName = "Distinctive Personname";
  let owner, viewer, neighbor, study, shareLink, keptProject;

  /** Leaves the owner's address in a failed job, as an SMTP refusal that quotes it would. */
  async function inviteWithRefusedMail() {
    const inviter = await createAdmin(server);
    const refusal = vi
      .spyOn(server.context.mailer, "sendMail")
      .mockRejectedValue(new Error(`550 <${owner.user.email}> rejected`));
    await inviteMember(inviter, owner.user.email);
    const countRetries = async () =>
      (await database.$client.query("select from pgboss.job where state = 'retry'")).rowCount;
    await vi.waitUntil(countRetries, { timeout: 30_000 });
    refusal.mockRestore();
  }

  beforeAll(async () => {
    owner = await createAdmin(server);
    await owner.request("PATCH", "/me", { displayName });
    await owner.request("POST", "/auth/email", { email: owner.user.email });
    await database
      .insert(socialIdentities)
      .values({ issuer: "https://issuer.test", subject: owner.user.email, userId: owner.user.id });
    viewer = await createMember(server, owner.orgId, "viewer");
    study = await createStudy(owner);
    await (await startTester(study, true)).sendPcm(0, new Int16Array(16_000));
    shareLink = (await owner.request("POST", "/share-links", { projectId: study.projectId })).body;

    neighbor = await createAdmin(server);
    const { id } = await inviteMember(neighbor, owner.user.email);
    await owner.request("POST", `/memberships/${id}/accept`);
    const guest = { ...owner, orgId: neighbor.orgId };
    const projectId = await createProject(guest);
    await addScreen(guest, projectId);
    keptProject = await fetchProject(neighbor, projectId);
    await inviteWithRefusedMail();

    expect([hasFiles(owner.orgId), await fetchStatus(`/s/${shareLink.token}`)]).toEqual([
      true,
      200,
    ]);
    expect((await deleteAccount(owner)).status).toBe(204);
  });

  test("the database holds neither the address, the name nor the user's id", async () => {
    const traces = [owner.user.email, displayName.toLowerCase(), owner.user.id];
    expect(
      (await dumpDatabase()).filter((line) => traces.some((trace) => line.includes(trace))),
    ).toEqual([]);
  });

  test("no row refers to the org's project or test", async () => {
    const ids = [study.projectId, study.testId];
    expect((await dumpDatabase()).filter((line) => ids.some((id) => line.includes(id)))).toEqual(
      [],
    );
  });

  test("the org's files are gone", async () => {
    await expect.poll(() => hasFiles(owner.orgId)).toBe(false);
  });

  test("the org's links are dead", async () => {
    const paths = [
      `/s/${shareLink.token}`,
      `/s/${shareLink.token}/media/${study.home.imageKey}/thumbnail`,
      `/t/${study.linkToken}`,
    ];
    expect(await Promise.all(paths.map(fetchStatus))).toEqual([404, 404, 404]);
  });

  test("the user's token is revoked", async () => {
    expect((await owner.request("GET", "/me")).status).toBe(401);
  });

  test("the org's members keep their accounts", async () => {
    expect((await viewer.request("GET", "/orgs")).body.items).toEqual([]);
  });

  test("the org's id cannot be used again", async () => {
    expect((await viewer.request("POST", "/orgs", { id: owner.orgId, name: "Again" })).status).toBe(
      422,
    );
  });

  test("another org keeps the user's work and its files", async () => {
    expect(await fetchProject(neighbor, keptProject.project.id)).toEqual(keptProject);
    expect(hasFiles(neighbor.orgId)).toBe(true);
  });

  test("another org's activity loses the name", async () => {
    const { body } = await neighbor.request("GET", `/orgs/${neighbor.orgId}/activity`);
    expect(body.items.map(({ verb, actorName }) => [verb, actorName])).toEqual([
      ["left", null],
      ["created", null],
      ["created", null],
      ["joined", null],
      ["invited", "Test Admin"],
      ["created", "Test Admin"],
    ]);
  });
});

test("the preview lists a sole admin's org with its projects and members", async () => {
  const admin = await createAdmin(server, "Studio");
  const editor = await createMember(server, admin.orgId, "editor");
  await createProject(admin, "Shop");

  expect((await admin.request("GET", "/me/deletion-preview")).body.items).toMatchObject([
    { name: "Studio", projectNames: ["Shop"], otherMembers: [{ userId: editor.user.id }] },
  ]);
});

test.each([
  ["another address", () => "other@taptrail.test", 422],
  ["the address in capitals", (email) => ` ${email.toUpperCase()} `, 204],
])("confirming with %s", async (_name, getConfirmation, expectedStatus) => {
  const member = await createUser(server);
  const { status } = await deleteAccount(member, {
    confirmation: getConfirmation(member.user.email),
  });
  expect(status).toBe(expectedStatus);
});

test("an org that the user was not shown stops the whole deletion", async () => {
  const admin = await createAdmin(server);
  await admin.request("POST", "/orgs", { id: randomUUID(), name: "Unseen" });

  await deleteAccount(admin, { confirmedOrgIds: [admin.orgId] });

  expect((await admin.request("GET", "/orgs")).body.items).toHaveLength(2);
});

test("an org that was shown as going, and would now stay, stops the deletion", async () => {
  const admin = await createAdmin(server);
  await createMember(server, admin.orgId, "admin");
  expect((await deleteAccount(admin, { confirmedOrgIds: [admin.orgId] })).status).toBe(422);
});

test.each([
  ["a new project", (admin) => createProject(admin, "Unseen"), 422],
  ["a new member", (admin) => createMember(server, admin.orgId, "editor"), 422],
  ["an edit", (admin, projectId) => sendEdits(admin, projectId, [buildScreen(projectId)]), 204],
])("confirming a preview from before %s", async (_name, applyChange, expectedStatus) => {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin, "Shop");
  await createProject(admin, "Blog");
  const { items } = (await admin.request("GET", "/me/deletion-preview")).body;
  await applyChange(admin, projectId);

  const confirmedFingerprints = items.map((org) => org.fingerprint);
  expect((await deleteAccount(admin, { confirmedFingerprints })).status).toBe(expectedStatus);
});

test.each([
  ["signed out", (member) => member.request("POST", "/auth/sign-out"), false],
  ["deleted", deleteAccount, true],
])("the status of an account that was %s", async (_name, endAccess, isDeleted) => {
  const member = await createUser(server);
  await endAccess(member);
  const { body } = await member.request("POST", "/auth/account-status", { userId: member.user.id });
  expect(body).toEqual({ isDeleted });
});

test("an org with a second admin stays", async () => {
  const admin = await createAdmin(server);
  await createMember(server, admin.orgId, "admin");
  await deleteAccount(admin);
  expect(await countAdmins(database, admin.orgId)).toBe(1);
});

test("when both admins delete at once, no org is left without one", async () => {
  const first = await createAdmin(server);
  const second = await createMember(server, first.orgId, "admin");
  await Promise.all([deleteAccount(first), deleteAccount(second)]);
  expect(await database.$count(orgs, eq(orgs.id, first.orgId))).toBe(0);
});

test("edits that race a deletion are applied or refused, and none fails", async () => {
  const admin = await createAdmin(server);
  const projectIds = await Promise.all([1, 2, 3].map(() => createProject(admin)));
  const editUntilRefused = async (projectId) => {
    for (;;) await sendEdits(admin, projectId, [buildScreen(projectId)]);
  };
  const refusals = projectIds.map((id) => editUntilRefused(id).catch((error) => error.status));

  expect((await deleteAccount(admin)).status).toBe(204);
  expect(Math.max(...(await Promise.all(refusals)))).toBeLessThan(500);
});

describe("a server that stops", () => {
  test("before the commit leaves everything in place", async () => {
    const admin = await createAdmin(server);
    const projectId = await createProject(admin);

    // The row lock halts the deletion at its last statement, where its connection is then cut.
    await runTransaction(database, async ({ $client }) => {
      const { rows } = await $client.query(
        "select pg_backend_pid() as pid from users where id = $1 for key share",
        [admin.user.id],
      );
      const deletion = deleteAccount(admin);
      const terminateBlocked = () =>
        database.$client.query(
          "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and $1 = any(pg_blocking_pids(pid))",
          [rows[0].pid],
        );
      await expect.poll(async () => (await terminateBlocked()).rowCount).toBe(1);
      await deletion;
    });

    expect((await fetchProject(admin, projectId)).project.id).toBe(projectId);
    expect(
      (
        await database.$client.query("select from pgboss.job where data->>'prefix' = $1", [
          admin.orgId,
        ])
      ).rowCount,
    ).toBe(0);
  });

  test("before the files are deleted finishes after a restart", async () => {
    const sharedDatabase = await createThrowawayDatabase();
    const { mediaStore } = server.context;
    const startProcess = (store) =>
      startTestServer({
        logger,
        mediaStore: store,
        database: connectDatabase(sharedDatabase.url, logger),
      });
    const deletePrefix = vi.fn().mockRejectedValue(new Error("EIO"));
    const firstServer = await startProcess({ ...mediaStore, deletePrefix });
    const admin = await createAdmin(firstServer);
    await mediaStore.writeObject(`${admin.orgId}/recording`, Buffer.from("audio"));
    await deleteAccount(admin);
    await expect.poll(() => deletePrefix).toHaveBeenCalledWith(admin.orgId);
    await firstServer.close();
    expect(hasFiles(admin.orgId)).toBe(true);

    const secondServer = await startProcess(mediaStore);
    onTestFinished(() => secondServer.close().then(sharedDatabase.drop));

    await expect.poll(() => hasFiles(admin.orgId), { timeout: 30_000 }).toBe(false);
  });
});
