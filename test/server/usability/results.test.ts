import { describe, expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { sendEdits } from "../../support/content";
import { buildUpdate } from "../../support/edits";
import {
  buildNavigation,
  buildTap,
  createStudy,
  createStudyProject,
  publishTest,
  startTester,
  STUDY_TASK,
} from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);

const read = async (path: string) => (await admin.request("GET", path)).body;

async function recordSession(target, events, ending) {
  const tester = await startTester(target);
  await tester.sendEvents(events, { isHidden: true });
  if (ending) await tester.finish(ending);
  return tester;
}

/** One direct, one indirect, one who gave up and one who left. */
async function createAnsweredStudy() {
  const target = await createStudy(admin);
  const { home, basket, paid, help, hotspots } = target;
  const follow = (origin, hotspot, destination, t: number) => [
    buildTap(origin, t, { hotspotId: hotspot.id, x: 1, y: 1 }),
    buildNavigation(destination, t),
  ];
  const checkOut = (t: number) => [
    ...follow(home, hotspots.openBasket, basket, t),
    ...follow(basket, hotspots.pay, paid, t + 1000),
  ];
  const detour = [
    ...follow(home, hotspots.openHelp, help, 1000),
    ...follow(help, hotspots.closeHelp, home, 4000),
  ];
  await recordSession(target, [...checkOut(1000), buildTap(paid, 5000)], { t: 9000 });
  await recordSession(target, [buildTap(home, 500), ...detour, ...checkOut(5000)], { t: 9000 });
  const misses = [buildTap(home, 100), buildTap(home, 200, { x: 0, y: 0.0249 })];
  const stuckTester = await recordSession(target, misses, { reason: "gave-up", t: 8000 });
  await recordSession(target, [], null);
  return { ...target, stuckTester };
}

const study = await createAnsweredStudy();
const { testId, home, basket, paid, help } = study;
const NO_OUTCOMES = { completed: 0, elsewhere: 0, active: 0 };
const OUTCOME_COUNTS = { ...NO_OUTCOMES, direct: 1, indirect: 1, "gave-up": 1, left: 1 };

describe("results", async () => {
  const results = await read(`/tests/${testId}/results`);

  test("count every outcome, including those who left", () => {
    expect(results.outcomeCounts).toEqual(OUTCOME_COUNTS);
  });

  test("time the successful sessions up to the goal", () => {
    expect(results.duration).toEqual({ minMs: 2000, medianMs: 4000, maxMs: 6000 });
  });

  test("count no tap after the goal", () => {
    expect(results).toMatchObject({ tapCount: 9, missCount: 3 });
  });

  test("rank the screens by severity", () => {
    expect(results.screens.slice(0, 2)).toMatchObject([
      { screenId: home.id, visitorCount: 4, missedTapVisitorCount: 2, dropOffCount: 2 },
      { screenId: help.id, visitorCount: 1, backtrackCount: 1, medianDurationMs: 3000 },
    ]);
  });

  test("rank the paths by their participants", () => {
    expect(results.paths).toMatchObject([
      { path: [home.id], participantCount: 2, reachesGoal: false },
      { path: [home.id, basket.id, paid.id], participantCount: 1, reachesGoal: true },
      { path: [home.id, help.id, home.id, basket.id, paid.id], participantCount: 1 },
    ]);
  });

  test("agree with the project's list of tests", async () => {
    expect((await read(`/projects/${study.projectId}/test-outcomes`)).items).toEqual([
      { testId, outcomeCounts: OUTCOME_COUNTS },
    ]);
  });
});

test.each([
  ["all", ["0,0: 1", "20,20: 2", "39,39: 3"]],
  ["first", ["20,20: 2", "39,39: 1"]],
  ["missed", ["0,0: 1", "20,20: 2"]],
])("the heatmap buckets %s taps on a 40 by 40 grid", async (filter, expectedCells) => {
  const { cells } = await read(`/tests/${testId}/heatmaps/${home.id}?filter=${filter}`);
  expect(cells.map(({ column, row, count }) => `${column},${row}: ${count}`)).toEqual(
    expectedCells,
  );
});

describe("an excluded session", async () => {
  const target = await createAnsweredStudy();
  const setExcluded = (isExcluded: boolean) =>
    admin.request("PATCH", `/sessions/${target.stuckTester.id}`, { isExcluded });

  test("leaves the results and the heatmap", async () => {
    await setExcluded(true);
    expect(await read(`/tests/${target.testId}/results`)).toMatchObject({
      outcomeCounts: { "gave-up": 0 },
      excludedCount: 1,
    });
    const heatmap = await read(`/tests/${target.testId}/heatmaps/${target.home.id}?filter=missed`);
    expect(heatmap.dots).toEqual([{ x: 0.5, y: 0.5, isMiss: true }]);
  });

  test("can be included again", async () => {
    await setExcluded(true);
    await setExcluded(false);
    expect((await read(`/tests/${target.testId}/results`)).outcomeCounts).toEqual(OUTCOME_COUNTS);
  });
});

describe("101 sessions", async () => {
  const target = await createStudy(admin);
  await Promise.all(Array.from({ length: 101 }, () => startTester(target)));
  const firstPage = await read(`/tests/${target.testId}/sessions`);
  const secondPage = await read(`/tests/${target.testId}/sessions?cursor=${firstPage.nextCursor}`);

  test("are listed in pages", () => {
    expect(firstPage.items).toHaveLength(100);
    expect(secondPage).toMatchObject({
      items: [{ testerLabel: "Participant 101" }],
      nextCursor: null,
    });
  });

  test("name their neighbours across pages", async () => {
    expect(await read(`/sessions/${firstPage.items[99].id}`)).toMatchObject({
      previousSessionId: firstPage.items[98].id,
      nextSessionId: secondPage.items[0].id,
    });
  });
});

describe("the CSV", () => {
  test("has one row per participant", async () => {
    const csv = await read(`/tests/${testId}/results.csv`);
    expect(
      csv
        .replace(/"[\d-]+ [\d:]+",/g, "")
        .split("\r\n")
        .slice(1),
    ).toEqual([
      `"Participant 1","Direct",Yes,2,2,0,3,"Home > Basket > Paid",No,,No,1,"${STUDY_TASK}",Yes,,,`,
      `"Participant 2","Indirect",Yes,6,5,1,5,"Home > Help > Home > Basket > Paid",No,,No,1,"${STUDY_TASK}",No,,,`,
      `"Participant 3","Gave up",No,8,2,2,1,"Home",No,,No,1,"${STUDY_TASK}",No,,,`,
      `"Participant 4","Left",No,0,0,0,1,"Home",No,,No,1,"${STUDY_TASK}",No,,,`,
      "",
    ]);
  });

  test("keeps a screen name that looks like a formula as text", async () => {
    const project = await createStudyProject(admin);
    const rename = buildUpdate("screen", project.home.id, { name: '=SUM(1,"2")' });
    await sendEdits(admin, project.projectId, [rename]);
    const target = await publishTest(admin, project.projectId);
    await startTester(target);
    expect(await read(`/tests/${target.testId}/results.csv`)).toContain(`,"'=SUM(1,""2"")",`);
  });
});
