import { createStudy, readWavSamples } from "../support/usability";
import {
  delayPermission,
  launchWithMicrophone,
  listBeepTimes,
  tapOnBeep,
} from "./support/fake-microphone";
import { expect, test as base } from "./support/fixtures";
import { getPlaySurface } from "./support/play-surface";
import {
  finishTask,
  getButton,
  listSessions,
  listTaps,
  pressTaskButton,
  reachGoal,
  startTask,
} from "./support/tester-page";

const SYNC_TOLERANCE_MS = 100;

/** The floating control's button, while it shows the red dot. */
const getRecordingMark = (page) => getButton(page, "Task").and(page.locator(".recording"));

const test = base.extend({
  study: async ({ admin }, use) => use(await createStudy(admin)),
  async testerPage({}, use) {
    const browser = await launchWithMicrophone();
    await use(browser.page);
    await browser.close();
  },
});

async function readAudio(admin, session) {
  const { status, bytes } = await admin.request("GET", `/sessions/${session.id}/audio`);
  return status === 200 ? readWavSamples(bytes) : new Int16Array();
}

async function readAudioDuration(admin, session) {
  return (await readAudio(admin, session)).length / 16;
}

/** Taps on a beep, and waits until the stored audio has passed that tap. */
async function recordTapOnBeep(testerPage, admin, session) {
  const earlierTapCount = (await listTaps(admin, session)).length;
  await expect(getRecordingMark(testerPage)).toBeVisible();
  await tapOnBeep(testerPage);
  await expect.poll(() => listTaps(admin, session)).toHaveLength(earlierTapCount + 1);
  const tap = (await listTaps(admin, session)).at(-1);
  await expect.poll(() => readAudioDuration(admin, session)).toBeGreaterThan(tap.t + 300);
  return tap;
}

function readHeatOpacity(page, { x, y }) {
  return page
    .getByTestId("heatmap")
    .locator("canvas")
    .evaluate(
      (canvas, point) => {
        const context = canvas.getContext("2d");
        return context.getImageData(point.x * canvas.width, point.y * canvas.height, 1, 1).data[3];
      },
      { x, y },
    );
}

/** Holds the replay's audio still, so that the test decides when it advances. */
async function holdAudio(page) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { replayAudio: this });
      this.playbackRate = 0;
      return play.call(this);
    };
  });
  return {
    readPosition: () => page.evaluate(() => Math.round(replayAudio.currentTime * 1000)),
    release: () => page.evaluate(() => (replayAudio.playbackRate = 1)),
  };
}

test.describe("with voice @mouse", () => {
  test("a sound lies within 100 ms of its tap, after a slow prompt and after a reload", async ({
    testerPage,
    admin,
    study,
  }) => {
    await delayPermission(testerPage, 2000);
    await testerPage.goto(study.link);
    await startTask(testerPage, "Allow voice");
    const [session] = await listSessions(admin, study);
    const taps = [await recordTapOnBeep(testerPage, admin, session)];
    await testerPage.reload();
    taps.push(await recordTapOnBeep(testerPage, admin, session));

    const beepTimes = listBeepTimes(await readAudio(admin, session));
    for (const { t } of taps) {
      const errorMs = Math.min(...beepTimes.map((beepT) => Math.abs(beepT - t)));
      expect(errorMs).toBeLessThan(SYNC_TOLERANCE_MS);
    }
  });

  test("Stop recording releases the microphone, the only device in use", async ({
    testerPage,
    study,
  }) => {
    await delayPermission(testerPage, 0);
    await testerPage.goto(study.link);
    await startTask(testerPage, "Allow voice");
    await pressTaskButton(testerPage, "Stop recording");
    await expect
      .poll(() =>
        testerPage.evaluate(() =>
          microphoneTracks.map(({ kind, readyState }) => [kind, readyState]),
        ),
      )
      .toEqual([["audio", "ended"]]);
  });

  test("a hidden page releases the microphone until it is shown again", async ({
    testerPage,
    study,
  }) => {
    const readTrackState = () => testerPage.evaluate(() => microphoneTracks[0].readyState);
    await delayPermission(testerPage, 0);
    await testerPage.goto(study.link);
    await startTask(testerPage, "Allow voice");

    await testerPage.evaluate(() => dispatchEvent(new Event("pagehide")));
    expect(await readTrackState()).toBe("ended");
    await testerPage.evaluate(() => dispatchEvent(new Event("pageshow")));
    await expect(getRecordingMark(testerPage)).toBeVisible();
    expect(await readTrackState()).toBe("live");
  });

  test("the page does not say that it records while its AudioContext is suspended", async ({
    testerPage,
    study,
  }) => {
    await testerPage.addInitScript(() => {
      AudioContext.prototype.resume = AudioContext.prototype.suspend;
    });
    await testerPage.goto(study.link);
    await startTask(testerPage, "Allow voice");

    await expect(getButton(testerPage, "Task · voice paused")).toBeVisible();
  });

  test("a closed tab loses at most 2 s of voice", async ({ testerPage, admin, study }) => {
    await testerPage.goto(study.link);
    await startTask(testerPage, "Allow voice");
    const [runningSession] = await listSessions(admin, study);
    await expect.poll(() => readAudioDuration(admin, runningSession)).toBeGreaterThan(2500);
    await testerPage.close({ runBeforeUnload: true });

    await expect.poll(() => listSessions(admin, study)).toMatchObject([{ outcome: "left" }]);
    const [session] = await listSessions(admin, study);
    await expect
      .poll(() => readAudioDuration(admin, session))
      .toBeGreaterThan(session.durationMs - 2000);
  });

  test("voice that could not be sent survives a reload", async ({ testerPage, admin, study }) => {
    await testerPage.route("**/audio?*", (route) => route.abort());
    await testerPage.goto(study.link);
    const failedRequest = testerPage.waitForRequest("**/audio?*");
    await startTask(testerPage, "Allow voice");
    await failedRequest;
    await pressTaskButton(testerPage, "Stop recording");

    await testerPage.reload();
    await testerPage.unrouteAll();
    await finishTask(testerPage);

    expect(await listSessions(admin, study)).toMatchObject([{ audioKey: expect.any(String) }]);
  });

  test("two sessions give two participants, a heatmap and a replay in sync @journey", async ({
    page,
    testerPage,
    admin,
    server,
    study,
  }) => {
    await page.goto(`${server.url}/project/${study.projectId}/tests/${study.testId}`);
    await expect(page.getByRole("heading", { name: "Your test is live" })).toBeVisible();
    await testerPage.goto(study.link);
    await startTask(testerPage, "Allow voice");
    const [session] = await listSessions(admin, study);
    await expect.poll(() => readAudioDuration(admin, session)).toBeGreaterThan(0);
    await reachGoal(testerPage);
    await finishTask(testerPage);
    await testerPage.goto(study.link);
    await startTask(testerPage);
    await reachGoal(testerPage);
    await finishTask(testerPage);

    await expect(
      page.getByRole("heading", { name: "2 of 2 completed “Pay for the plant in your basket”" }),
    ).toBeVisible();
    await expect(getButton(page, /^Participant \d, Direct/)).toHaveCount(2);
    const [tap] = await listTaps(admin, session);
    await expect.poll(() => readHeatOpacity(page, tap)).toBeGreaterThan(150);
    expect(await readHeatOpacity(page, { x: 0.5, y: 0.5 })).toBe(0);

    await getButton(page, /^Participant 1, .*with voice/).click();
    await expect(getButton(page, "Play replay")).toBeEnabled();
    const audio = await holdAudio(page);
    const { items: events } = (await admin.request("GET", `/sessions/${session.id}/events`)).body;
    await getButton(page, /^Opened Basket/).click();
    await getButton(page, "Play replay").click();
    await getPlaySurface(page).expectScreen("Basket");
    expect(await audio.readPosition()).toBe(events.find(({ type }) => type === "navigate").t);
    await audio.release();
    await getPlaySurface(page).expectScreen("Paid");
  });

  test("a link pasted in the app opens the tester page, where a reload keeps the session", async ({
    testerPage,
    admin,
    server,
    study,
  }) => {
    await testerPage.goto(`${server.url}/sign-in`);
    await getButton(testerPage, "Open a test link").click();
    await testerPage.getByRole("textbox", { name: "Test link" }).fill(`Try this: ${study.link}`);
    await getButton(testerPage, "Open").click();
    await startTask(testerPage, "Allow voice");
    await expect(testerPage).toHaveURL(study.link);
    await testerPage.reload();
    await expect(getRecordingMark(testerPage)).toBeVisible();
    await reachGoal(testerPage);
    await finishTask(testerPage);

    expect(await listSessions(admin, study)).toMatchObject([
      { outcome: "direct", audioKey: expect.any(String) },
    ]);
  });
});
