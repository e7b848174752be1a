import { describe, expect, onTestFinished, test } from "vitest";
import { createAdmin, sendRequest } from "../../support/accounts";
import { createProject, sendEdits } from "../../support/content";
import { buildCreate, buildHotspot, buildScreen, buildUpdate } from "../../support/edits";
import { addScreen, uploadImage } from "../../support/images";
import {
  buildNavigation,
  buildTap,
  createDraft,
  createStudy,
  createStudyProject,
  publishTest,
  startTester,
} from "../../support/usability";
import { openOfflineClient } from "../../support/sync-client";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

const visit = (path: string, headers = {}) =>
  sendRequest(server.url, "GET", path, undefined, headers);

function listLinkPaths({ linkToken, home }) {
  return ["", "/test", `/media/${home.imageKey}/tile-0`].map((path) => `/t/${linkToken}${path}`);
}

async function listLinkStatuses(study, headers = {}) {
  const responses = await Promise.all(listLinkPaths(study).map((path) => visit(path, headers)));
  return responses.map((response) => response.status);
}

async function tryPublish(projectId: string, fields = {}) {
  const testId = await createDraft(admin, projectId, fields);
  const { status, body } = await admin.request("POST", `/tests/${testId}/publish`);
  return { httpStatus: status, ...body };
}

describe("publishing", () => {
  test("makes the test live and gives it a link", async () => {
    const { projectId } = await createStudyProject(admin);
    expect(await tryPublish(projectId)).toMatchObject({
      httpStatus: 200,
      status: "live",
      linkToken: expect.stringMatching(/^[\w-]{32}$/),
    });
  });

  test("keeps the link when it is repeated", async () => {
    const { testId, linkToken } = await createStudy(admin);
    expect((await admin.request("POST", `/tests/${testId}/publish`)).body.linkToken).toBe(
      linkToken,
    );
  });

  test("needs a screen", async () => {
    expect(await tryPublish(await createProject(admin))).toMatchObject({
      httpStatus: 422,
      message: "Add a screen to the project first.",
    });
  });

  test("needs a start screen", async () => {
    const { projectId } = await createStudyProject(admin);
    expect(await tryPublish(projectId, { startScreenId: null })).toMatchObject({
      httpStatus: 422,
      message: "Choose a start screen.",
    });
  });

  test("names a goal that cannot be reached", async () => {
    const { projectId, basket, help } = await createStudyProject(admin);
    const fields = { startScreenId: basket.id, goalScreenId: help.id };
    expect(await tryPublish(projectId, fields)).toMatchObject({
      httpStatus: 422,
      field: "goalScreenId",
      message: expect.stringContaining("“Help” can't be reached"),
    });
  });

  test("names an image that is still uploading", async () => {
    const { projectId, paid } = await createStudyProject(admin);
    const receipt = buildScreen(projectId, { name: "Receipt" });
    const link = buildHotspot(paid.id, { targetType: "screen", targetId: receipt.id });
    await sendEdits(admin, projectId, [receipt, link]);
    expect(await tryPublish(projectId)).toMatchObject({
      httpStatus: 422,
      message: expect.stringContaining("“Receipt” is still uploading"),
    });
  });

  test("keeps heatmaps and replays unchanged when screens are replaced and deleted", async () => {
    const study = await createStudy(admin);
    const { testId, projectId, home, basket } = study;
    const tester = await startTester(study);
    await tester.sendEvents([
      buildTap(home, 10),
      buildNavigation(basket, 20),
      buildTap(basket, 30),
    ]);
    await tester.finish();
    const paths = [
      `/tests/${testId}/prototype`,
      `/tests/${testId}/results`,
      `/tests/${testId}/heatmaps/${home.id}`,
      `/tests/${testId}/heatmaps/${basket.id}`,
      `/sessions/${tester.id}/events`,
      `/media/${home.imageKey}/renditions/tile-0`,
      ...listLinkPaths(study).slice(1),
    ];
    const readAll = () =>
      Promise.all(paths.map(async (path) => (await admin.request("GET", path)).body));
    const expectedBodies = await readAll();

    await sendEdits(admin, projectId, [
      buildUpdate("screen", home.id, await uploadImage(admin, { height: 900, color: "red" })),
      { op: "delete", entity: "screen", id: basket.id },
    ]);

    expect(await readAll()).toEqual(expectedBodies);
  });
});

describe("a test link", () => {
  test("holds no API docs and no screen names", async () => {
    const project = await createStudyProject(admin);
    const { projectId, home } = project;
    const endpoint = buildCreate("endpoint", { projectId, method: "GET", path: "/secret-path" });
    await sendEdits(admin, projectId, [
      endpoint,
      buildCreate("pin", { endpointId: endpoint.id, screenId: home.id }),
      buildCreate("environment", { projectId, name: "Live", variables: { key: "secret-key" } }),
      buildUpdate("screen", home.id, { name: "secret-name" }),
    ]);
    const study = { ...project, ...(await publishTest(admin, projectId)) };
    const tester = await startTester(study);

    const responses = [
      ...(await Promise.all(listLinkPaths(study).map((path) => visit(path)))),
      tester.started,
      await tester.sendEvents([buildTap(home, 10)]),
      await tester.finish(),
    ];

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 201, 200, 200]);
    for (const { bytes } of responses)
      expect(String(bytes)).not.toMatch(new RegExp(`secret|${endpoint.id}`));
  });

  test("serves no image of a screen that the test cannot reach", async () => {
    const { projectId } = await createStudyProject(admin);
    const orphan = await addScreen(admin, projectId);
    const { linkToken } = await publishTest(admin, projectId);
    expect((await visit(`/t/${linkToken}/media/${orphan.imageKey}/tile-0`)).status).toBe(404);
  });

  test.each(["test", "project"])("ends when its %s is deleted", async (entity) => {
    const study = await createStudy(admin);
    const tester = await startTester(study);
    await admin.request("DELETE", `/${entity}s/${study[`${entity}Id`]}`);

    expect(await listLinkStatuses(study)).toEqual([404, 404, 404]);
    expect((await startTester(study)).started.status).toBe(404);
    expect((await tester.sendEvents([])).status).toBe(401);
  });
});

describe("closing", () => {
  async function closeDuringSession() {
    const study = await createStudy(admin);
    const tester = await startTester(study);
    await admin.request("POST", `/tests/${study.testId}/close`);
    const cookieHeader = { Cookie: tester.started.headers.get("Set-Cookie")!.split(";")[0] };
    return { study, tester, cookieHeader };
  }

  test("stops new sessions", async () => {
    const { study } = await closeDuringSession();
    expect((await startTester(study)).started.status).toBe(410);
  });

  test("hides the screens from everyone with no running session", async () => {
    const { study } = await closeDuringSession();
    expect(await listLinkStatuses(study)).toEqual([410, 410, 410]);
  });

  test("lets a running session load screens and finish", async () => {
    const { study, tester, cookieHeader } = await closeDuringSession();
    expect(await listLinkStatuses(study, cookieHeader)).toEqual([200, 200, 200]);
    await tester.sendEvents([buildNavigation(study.basket, 10), buildNavigation(study.paid, 20)]);
    expect((await tester.finish()).body).toMatchObject({ completed: true });
  });

  test("hides the screens from a session once it has finished", async () => {
    const { study, tester, cookieHeader } = await closeDuringSession();
    await tester.finish();
    expect(await listLinkStatuses(study, cookieHeader)).toEqual([410, 410, 410]);
  });

  test("cannot be undone by publishing", async () => {
    const { study } = await closeDuringSession();
    expect((await admin.request("POST", `/tests/${study.testId}/publish`)).status).toBe(422);
  });
});

test("a draft that was deleted offline is kept if it was published meanwhile", async () => {
  const { projectId: id } = await createStudyProject(admin);
  const testId = await createDraft(admin, id);
  const client = await openOfflineClient(id, admin);
  onTestFinished(client.close);
  client.applyEdits({ op: "delete", entity: "test", id: testId });
  await admin.request("POST", `/tests/${testId}/publish`);

  client.goOnline();

  await expect
    .poll(() => client.getOps().refusedOps)
    .toMatchObject([{ refusal: "This test was published in the meantime, so it was kept" }]);
  const { items } = (await admin.request("GET", `/projects/${id}/tests`)).body;
  expect(items).toMatchObject([{ id: testId, status: "live" }]);
});
