import { createAdmin } from "../support/accounts";
import { createStudy, FOOTER_BUTTON, HOME_SIZE, STUDY_TASK } from "../support/usability";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test as base } from "./support/fixtures";
import {
  finishTask,
  getButton,
  listSessions,
  listTaps,
  pressEmptyArea,
  pressFooterButton,
  pressTaskButton,
  reachGoal,
  spyOnMediaDevices,
  startTask,
  waitForSurface,
} from "./support/tester-page";

// The owner is not signed in on the page, since a tester has no account.
const test = base.extend({
  owner: async ({ server }, use) => use(await createAdmin(server)),
  study: async ({ owner }, use) => use(await createStudy(owner)),
});

test("declining voice never asks for the microphone and saves no audio @journey", async ({
  page,
  owner,
  study,
}) => {
  const listMediaCalls = await spyOnMediaDevices(page);
  await page.goto(study.link);
  await startTask(page, "Continue without voice");
  await reachGoal(page);
  await finishTask(page);

  expect(await listMediaCalls()).toEqual([]);
  expect(await listSessions(owner, study)).toMatchObject([
    { consentVoice: false, audioKey: null, completed: true, outcome: "direct" },
  ]);
});

test("a phone on its side shows both answers to the consent question @touch", async ({
  page,
  study,
}) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await page.goto(study.link);

  await getButton(page, "Start").tap();

  for (const name of ["Allow voice", "Continue without voice"])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
});

test("in a wide window the task and its controls are beside the prototype @mouse", async ({
  page,
  study,
}) => {
  await page.goto(study.link);
  await startTask(page);
  const surface = await waitForSurface(page);

  const buttons = ["Restart", "I'm stuck", "Finish"].map((name) => getButton(page, name));
  for (const control of [page.getByText(STUDY_TASK), ...buttons]) {
    await expect(control).toBeInViewport({ ratio: 1 });
    const { x, y, width, height } = (await control.boundingBox())!;
    expect(
      x + width <= surface.x || y + height <= surface.y || y >= surface.y + surface.height,
    ).toBe(true);
  }
});

test.describe("on a phone @touch", () => {
  test("the intro and the task pass axe", async ({ page, study }) => {
    await page.goto(study.link);
    expect(await findAccessibilityViolations(page)).toEqual([]);
    await startTask(page);
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });

  test("Allow voice is disabled at first, so a double tap on Start gives no consent", async ({
    page,
    study,
  }) => {
    await page.goto(study.link);
    const isDisabled = await getButton(page, "Start").evaluate((button) => {
      button.click();
      return document.querySelector(".button.primary").disabled;
    });
    expect(isDisabled).toBe(true);
  });

  test("a missing microphone goes on without voice", async ({ page, study }) => {
    // Plain http off localhost has no mediaDevices.
    await page.addInitScript(() => delete Navigator.prototype.mediaDevices);
    await page.goto(study.link);
    await startTask(page, "Allow voice");
    await expect(getButton(page, "Task · no voice")).toBeVisible();
  });

  test("I'm stuck ends the session as given up", async ({ page, owner, study }) => {
    await page.goto(study.link);
    await startTask(page);
    await pressTaskButton(page, "I'm stuck");
    await getButton(page, "Give up").tap();
    await expect.poll(() => listSessions(owner, study)).toMatchObject([{ outcome: "gave-up" }]);
  });

  test("a reload resumes the session, also after the test was closed", async ({
    page,
    owner,
    study,
  }) => {
    await page.goto(study.link);
    await startTask(page);
    await pressFooterButton(page);
    await expect.poll(() => listSessions(owner, study)).toMatchObject([{ pathLength: 2 }]);
    await owner.request("POST", `/tests/${study.testId}/close`);

    await page.reload();
    await pressEmptyArea(page);
    await finishTask(page);

    const [session] = await listSessions(owner, study);
    expect(await listTaps(owner, session)).toMatchObject([
      { screenId: study.home.id, isMiss: false },
      { screenId: study.basket.id, isMiss: true },
    ]);
  });

  test("a closed tab keeps its last tap and counts as left", async ({ page, owner, study }) => {
    await page.goto(study.link);
    await startTask(page);
    await pressEmptyArea(page);
    await page.close({ runBeforeUnload: true });
    await expect
      .poll(() => listSessions(owner, study))
      .toMatchObject([{ outcome: "left", tapCount: 1 }]);
  });

  test("a spell offline loses nothing, and Thanks waits for it", async ({
    page,
    context,
    owner,
    study,
  }) => {
    await page.goto(study.link);
    await startTask(page);
    await context.setOffline(true);
    await pressEmptyArea(page);
    await reachGoal(page);
    await getButton(page, "Finish").tap();
    await expect(page.getByRole("heading", { name: "Waiting for a connection" })).toBeVisible();

    await context.setOffline(false);

    await expect(page.getByRole("heading", { name: "Thanks" })).toBeVisible();
    expect(await listSessions(owner, study)).toMatchObject([{ outcome: "direct", tapCount: 3 }]);
  });

  test("taps on a footer button land on it at any scroll offset and phone size", async ({
    page,
    owner,
    study,
  }) => {
    for (const size of [
      { width: 360, height: 640 },
      { width: 430, height: 932 },
    ]) {
      await page.setViewportSize(size);
      await page.goto(study.link);
      await startTask(page);
      for (const scrollOffset of [0, 400, 1100]) {
        await waitForSurface(page);
        await page
          .getByTestId("play-surface")
          .getByRole("group")
          .evaluate((scroller, top) => {
            scroller.scrollTo({ top });
            return new Promise(requestAnimationFrame);
          }, scrollOffset);
        await pressFooterButton(page);
        await waitForSurface(page);
        await pressTaskButton(page, "Restart");
      }
      await finishTask(page);
    }

    const { cells, dots } = (
      await owner.request("GET", `/tests/${study.testId}/heatmaps/${study.home.id}`)
    ).body;
    const centerY = (FOOTER_BUTTON.y + FOOTER_BUTTON.height / 2) / HOME_SIZE.height;
    const onButton = { x: expect.closeTo(0.5, 2), y: expect.closeTo(centerY, 2), isMiss: false };
    expect(dots).toEqual(Array.from({ length: 6 }, () => onButton));
    expect(cells).toEqual([{ column: 20, row: 39, count: 6 }]);
  });
});
