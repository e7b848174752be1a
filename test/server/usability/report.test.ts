import { randomUUID } from "node:crypto";
import { describeActivity, joinSentence } from "@taptrail/core/activity/sentence";
import { describe, expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createFindingsStudy, publishRound, recordStudySession } from "../../support/findings";
import {
  buildNavigation,
  buildTap,
  createDraft,
  createStudy,
  startTester,
} from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

async function shareReport({ testId }) {
  return (await admin.request("POST", `/tests/${testId}/report`)).body.url;
}

const readPage = async (url: string) => (await fetch(url)).text();
const readStatus = async (url: string) => (await fetch(url)).status;
const getImageUrl = (url: string, { imageKey }) => `${url}/media/${imageKey}/thumbnail`;

async function readReport(url: string) {
  return JSON.parse(/id="page-data"[^>]*>(.*?)<\/script>/s.exec(await readPage(url))[1]);
}

/** The second participant has one note and one quote in the report, and one note outside it. */
async function createReportedStudy() {
  const study = await createFindingsStudy(admin);
  const sessionPath = `/sessions/${study.sessionIds[1]}`;
  for (const fields of [{ text: "Chosen note", isInReport: true }, { text: "Private note" }])
    await admin.request("POST", `${sessionPath}/notes`, { id: randomUUID(), t: 0, ...fields });
  await admin.request("PATCH", `${sessionPath}/answers`, {
    stepIndex: 3,
    kind: "question",
    isInReport: true,
  });
  return { ...study, sessionPath, url: await shareReport(study) };
}

describe("a report", async () => {
  const study = await createReportedStudy();
  const report = await readReport(study.url);

  test("has the summary", () => {
    expect(report.headline).toBe("“Find help” stopped 2 of 3.");
    expect(report.tasks[0].figures.map(({ value }) => value)).toEqual(["75%", "0:08", "5.7"]);
    expect(report.tasks[0].hints).toBe("2 of 4 succeeded before any hint was shown.");
  });

  test("has the heatmaps", () => {
    expect(report.tasks[0].heatmaps).toMatchObject([
      { image: { name: "Home" }, cells: [{ column: 20, row: 20, count: 1 }] },
    ]);
  });

  test("has the chosen notes and quotes", () => {
    expect(report.tasks[0].notes).toEqual([{ text: "Chosen note", screenName: "Home" }]);
    expect(report.questions[1].quotes).toEqual(["</script><b>Fewer steps</b>"]);
  });

  test("holds no participant, tester link or text that was not chosen", async () => {
    const page = await readPage(study.url);
    const privateTexts = [
      ...study.sessionIds,
      study.linkToken,
      study.testId,
      "Participant ",
      "Private note",
      "Bigger buttons",
      "Too dear",
    ];
    expect(privateTexts.filter((text) => page.includes(text))).toEqual([]);
  });

  test("keeps its address when it is shared again", async () => {
    expect(await shareReport(study)).toBe(study.url);
  });

  test("serves an image that it shows", async () => {
    expect(await readStatus(getImageUrl(study.url, study.home))).toBe(200);
  });

  test("of a later round compares it with the one before", async () => {
    const round = await publishRound(admin, study);
    await recordStudySession(round, [{ path: [study.basket, study.paid], seconds: 2 }]);
    expect((await readReport(await shareReport(round))).tasks[0].figures[0]).toEqual({
      label: "Success",
      value: "100%",
      detail: "was 75%; too few people to be sure",
    });
  });
});

test("a report serves no image of its test that it does not show", async () => {
  const study = await createStudy(admin);
  expect(await readStatus(getImageUrl(await shareReport(study), study.help))).toBe(404);
});

test.each([
  ["revoking it", ({ testId }) => `/tests/${testId}/report`],
  ["deleting its test", ({ testId }) => `/tests/${testId}`],
  ["deleting its project", ({ projectId }) => `/projects/${projectId}`],
])("%s ends a report and its images", async (_, getPath) => {
  const study = await createReportedStudy();
  await admin.request("DELETE", getPath(study));
  const urls = [study.url, getImageUrl(study.url, study.home)];
  expect(await Promise.all(urls.map(readStatus))).toEqual([404, 404]);
});

test("a revoked address stays dead when the report is shared again", async () => {
  const study = await createStudy(admin);
  const revokedUrl = await shareReport(study);
  await admin.request("DELETE", `/tests/${study.testId}/report`);
  const urls = [revokedUrl, await shareReport(study)];
  expect(await Promise.all(urls.map(readStatus))).toEqual([404, 200]);
});

test.each([
  ["excluded", "PATCH", { isExcluded: true }],
  ["deleted", "DELETE", undefined],
])("a session that is %s leaves the report", async (_, method, body) => {
  const study = await createReportedStudy();
  await admin.request(method, study.sessionPath, body);
  expect(await readPage(study.url)).not.toMatch(/Chosen note|Fewer steps/);
});

test.each([
  ["excluded", "PATCH", { isExcluded: true }],
  ["deleted", "DELETE", undefined],
])("an image ends at once when the only session that tapped it is %s", async (_, method, body) => {
  const study = await createStudy(admin);
  const tester = await startTester(study);
  await tester.sendEvents([buildNavigation(study.help, 100), buildTap(study.help, 200)]);
  await tester.finish();
  const imageUrl = getImageUrl(await shareReport(study), study.help);
  const statusBefore = await readStatus(imageUrl);

  await admin.request(method, `/sessions/${tester.id}`, body);

  expect([statusBefore, await readStatus(imageUrl)]).toEqual([200, 404]);
});

test("a draft has no report", async () => {
  const draftId = await createDraft(admin, (await createStudy(admin)).projectId);
  expect((await admin.request("POST", `/tests/${draftId}/report`)).status).toBe(422);
});

test("sharing and revoking are each recorded in Activity once", async () => {
  const owner = await createAdmin(server);
  const { testId } = await createStudy(owner);

  for (const method of ["POST", "POST", "DELETE", "DELETE"])
    await owner.request(method, `/tests/${testId}/report`);

  const { items } = (await owner.request("GET", `/orgs/${owner.orgId}/activity`)).body;
  const sentences = items.map((event) => joinSentence(describeActivity(event).parts));
  expect(sentences.filter((sentence) => sentence.includes("report"))).toEqual([
    "Test Admin revoked the report of the test Checkout in Test project",
    "Test Admin shared the report of the test Checkout in Test project",
  ]);
});
