import { createProject, sendEdits } from "../support/content";
import { buildHotspot } from "../support/edits";
import { addScreen } from "../support/images";
import { buildQuestion, buildTask } from "../support/test-steps";
import { createDraft, createStudy, createStudyProject, publishTest } from "../support/usability";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { dragPointer } from "./support/gestures";
import {
  finishTask,
  getButton,
  listSessions,
  listTaps,
  pressEmptyArea,
  pressFooterButton,
  pressTaskButton,
  reachGoal,
  startTask,
  waitForSurface,
} from "./support/tester-page";

const getField = (page, name: string) => page.getByRole("textbox", { name, exact: true });
const getMenuItem = (page, name: string) => page.getByRole("menuitem", { name });

function getTestUrl({ serverUrl }, { projectId, testId }) {
  return `${serverUrl}/project/${projectId}/tests/${testId}`;
}

async function listTests(admin, projectId: string) {
  return (await admin.request("GET", `/projects/${projectId}/tests`)).body.items;
}

test.describe("a tester on a phone @touch", () => {
  test("takes two tasks and a question, and returns to their panel @journey", async ({
    page,
    admin,
    server,
  }) => {
    const { projectId, home, basket, paid } = await createStudyProject(admin);
    const study = await publishTest(admin, projectId, {
      steps: [
        buildTask(home, [paid], { asksEase: true }),
        buildQuestion("single"),
        buildTask(basket, [paid]),
      ],
      finishUrl: `${server.url}/health?id={participant}`,
    });
    await page.goto(`${study.link}?participant=P7`);
    await getButton(page, "Start").tap();
    await getButton(page, "Start task").tap();
    await reachGoal(page);
    await getButton(page, "Finish").tap();
    await page.getByRole("radio", { name: "6" }).check();
    await page.reload();
    expect(await findAccessibilityViolations(page)).toEqual([]);
    await getButton(page, "Continue").tap();
    await page.getByRole("radio", { name: "Monthly" }).check();
    await getButton(page, "Continue").tap();
    await getButton(page, "Start task").tap();
    await waitForSurface(page);
    await pressTaskButton(page, "I'm stuck");
    await getButton(page, "Give up").tap();
    await page.getByRole("textbox").fill("No way to pay");
    await getButton(page, "Continue").tap();

    await page.waitForURL(`${server.url}/health?id=P7`);
    expect(await listSessions(admin, study)).toMatchObject([
      {
        testerLabel: "P7",
        attempts: [
          { outcome: "direct", isUnaided: true },
          { outcome: "gave-up", path: [basket.id] },
        ],
        answers: [{ rating: 6 }, { choiceIndexes: [1] }, { text: "No way to pay" }],
      },
    ]);
  });

  test("has the whole window for the prototype", async ({ page, admin }) => {
    await page.goto((await createStudy(admin)).link);
    await startTask(page);
    expect(await waitForSurface(page)).toEqual({ x: 0, y: 0, ...page.viewportSize() });
    await expect(getButton(page, "Finish")).toBeInViewport({ ratio: 1 });
  });

  test("drags the control to the other edge without pressing it", async ({ page, admin }) => {
    await page.goto((await createStudy(admin)).link);
    await startTask(page);
    const { x, y } = (await getButton(page, "Finish").boundingBox())!;

    await dragPointer(page, { x: x + 20, y: y + 20 }, { x: 100, y: y + 220 });

    const control = page.getByRole("region", { name: "Test controls" });
    await expect.poll(() => control.boundingBox()).toMatchObject({ x: 6, y: y + 200 });
  });

  test("who reloads while starting is counted once", async ({ page, admin }) => {
    const study = await createStudy(admin, { voiceEnabled: false });
    await page.route("**/sessions", (route) => route.fetch(), { times: 1 });
    await page.goto(study.link);
    await getButton(page, "Start").tap();
    await expect.poll(() => listSessions(admin, study)).toHaveLength(1);

    await page.reload();
    await reachGoal(page);
    await finishTask(page);

    expect(await listSessions(admin, study)).toMatchObject([{ outcome: "direct" }]);
  });

  test("sees the fourteenth screen offline", async ({ page, context, admin }) => {
    const projectId = await createProject(admin);
    const screens = [];
    for (let index = 0; index < 14; index++)
      screens.push(await addScreen(admin, projectId, { image: { width: 39, height: 84 } }));
    const link = { x: 0, y: 0, w: 1, h: 1, transition: "none" };
    await sendEdits(
      admin,
      projectId,
      screens
        .slice(1)
        .map(({ id }, index) => buildHotspot(screens[index].id, { ...link, targetId: id })),
    );
    const study = await publishTest(admin, projectId, { goalScreenId: screens.at(-1).id });
    const lastImage = page.waitForResponse(`**/${screens.at(-1).imageKey}/*`);
    await page.goto(study.link);
    await (await lastImage).finished();
    await getButton(page, "Start").tap();
    await waitForSurface(page);
    await context.setOffline(true);

    for (let index = 1; index < screens.length; index++) await pressEmptyArea(page);

    await expect(getButton(page, "You got there!")).toBeVisible();
    await expect(page.getByText("Couldn't load this screen")).toBeHidden();
  });

  test("records no tap on a screen that failed to load", async ({ page, admin }) => {
    const study = await createStudy(admin);
    await page.route(`**/${study.basket.imageKey}/*`, (route) => route.abort());
    await page.goto(study.link);
    await startTask(page);
    await pressFooterButton(page);
    await expect(
      page.getByText("Couldn't load this screen").filter({ visible: true }),
    ).toBeVisible();

    await pressEmptyArea(page);
    await finishTask(page);

    const [session] = await listSessions(admin, study);
    expect(await listTaps(admin, session)).toMatchObject([{ screenId: study.home.id }]);
  });
});

test.describe("an editor @mouse", () => {
  test("adds and orders steps, and publishes them", async ({ page, admin }) => {
    const { projectId } = await createStudyProject(admin);
    await page.goto(getTestUrl(admin, { projectId, testId: await createDraft(admin, projectId) }));
    await getButton(page, "Add question").click();
    await expect(getField(page, "Question")).toBeFocused();
    await getField(page, "Question").fill("Do you own plants?");
    await getButton(page, "Answer: Open text").click();
    await getMenuItem(page, "Single choice").click();
    await getField(page, "Choice 1").fill("Yes");
    await getField(page, "Choice 2").fill("No");
    await getButton(page, "Actions for Step 2").click();
    await getMenuItem(page, "Move up").click();
    await getButton(page, "Add task").click();
    await getField(page, "Task").last().fill("Find help");
    await getButton(page, "Publish").click();

    await expect
      .poll(() => listTests(admin, projectId))
      .toMatchObject([
        {
          status: "live",
          steps: [
            { text: "Do you own plants?", choices: ["Yes", "No"] },
            { type: "task" },
            { text: "Find help" },
          ],
        },
      ]);
  });

  test("keeps typing in one step while a colleague changes another", async ({ page, admin }) => {
    const { projectId, home } = await createStudyProject(admin);
    const steps = [buildTask(home, []), buildQuestion("text")];
    const testId = await createDraft(admin, projectId, { steps });
    await page.goto(getTestUrl(admin, { projectId, testId }));
    await getButton(page, /^Step 1:/).click();

    await getField(page, "Task").fill("Mine");
    const stepEdits = [{ op: "update", id: steps[1].id, fields: { text: "Theirs" } }];
    await admin.request("PATCH", `/tests/${testId}`, { stepEdits });
    await expect(getButton(page, "Step 2: Theirs")).toBeVisible();
    await page.keyboard.type(" too");

    await expect
      .poll(() => listTests(admin, projectId))
      .toMatchObject([{ steps: [{ text: "Mine too" }, { text: "Theirs" }] }]);
  });

  test("is warned of a second goal that cannot be reached", async ({ page, admin }) => {
    const { projectId, basket, paid, help } = await createStudyProject(admin);
    const testId = await createDraft(admin, projectId, {
      steps: [buildTask(basket, [paid, help])],
    });
    await page.goto(getTestUrl(admin, { projectId, testId }));
    await getButton(page, "Publish").click();
    await getButton(page, "Publish anyway").click();
    await expect.poll(() => listTests(admin, projectId)).toMatchObject([{ status: "live" }]);
  });

  test("removes a deleted goal from round 2 and publishes it", async ({ page, admin }) => {
    const study = await createStudy(admin);
    await admin.request("DELETE", `/screens/${study.paid.id}`);
    await page.goto(getTestUrl(admin, study));
    await getButton(page, "Test actions").click();
    await getMenuItem(page, "Run again").click();
    await getButton(page, "Clear goal screen").click();
    await getButton(page, "Publish").click();

    await expect
      .poll(() => listTests(admin, study.projectId))
      .toContainEqual(
        expect.objectContaining({
          round: 2,
          firstRoundId: study.testId,
          status: "live",
          goalScreenId: null,
        }),
      );
  });
});
