import { readFile } from "node:fs/promises";
import { createAdmin, createMember } from "../support/accounts";
import { createProject } from "../support/content";
import {
  buildNavigation,
  createDraft,
  createStudy,
  createStudyProject,
  startTester,
  STUDY_TASK,
} from "../support/usability";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, signIn, test } from "./support/fixtures";
import {
  finishTask,
  getButton,
  reachGoal,
  spyOnMediaDevices,
  startTask,
} from "./support/tester-page";

const getMenuItem = (page, name: string) => page.getByRole("menuitem", { name });

function getTestUrl({ serverUrl }, { projectId, testId }) {
  return `${serverUrl}/project/${projectId}/tests/${testId}`;
}

/** Participant 1 reached the goal with voice, and Participant 2 gave up. */
async function createAnsweredStudy(member) {
  const study = await createStudy(member);
  const [first, second] = [await startTester(study, true), await startTester(study)];
  await first.sendEvents([buildNavigation(study.basket, 1000), buildNavigation(study.paid, 2000)]);
  await first.sendPcm(0, new Int16Array(16_000));
  await Promise.all([first.finish(), second.finish({ reason: "gave-up" })]);
  return study;
}

test("an editor writes a test and publishes it @journey", async ({
  page,
  admin,
  server,
  press,
}) => {
  const { projectId, paid } = await createStudyProject(admin);
  await page.goto(`${server.url}/project/${projectId}/tests`);
  await press(getButton(page, "New test"));
  await page.getByRole("textbox", { name: "Title" }).fill("Checkout");
  await press(getButton(page, "Goal screen: No goal"));
  await press(page.getByRole("radio", { name: "Paid" }));
  await press(getButton(page, "More options"));
  await press(page.getByRole("switch", { name: "Show tap hints" }));
  await page.getByRole("textbox", { name: "Task" }).fill(STUDY_TASK);
  await press(getButton(page, "Publish"));

  await expect(page.getByRole("heading", { name: "Your test is live" })).toBeVisible();
  const [published] = (await admin.request("GET", `/projects/${projectId}/tests`)).body.items;
  expect(published).toMatchObject({
    title: "Checkout",
    task: STUDY_TASK,
    goalScreenId: paid.id,
    showHints: false,
  });
  await expect(page.getByText(`${server.url}/t/${published.linkToken}`)).toBeVisible();
});

test("results and the replay pass axe", async ({ page, admin, press, hasTouch }) => {
  await page.goto(getTestUrl(admin, await createAnsweredStudy(admin)));
  await expect(
    page.getByRole("heading", { name: "1 of 2 completed “Pay for the plant in your basket”" }),
  ).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  if (hasTouch) await press(page.getByRole("tab", { name: "Participants" }));
  await press(getButton(page, /^Participant 1,/));
  await expect(getButton(page, "Play replay")).toBeEnabled();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test.describe("in a wide window @mouse", () => {
  test("Preview records nothing", async ({ page, admin }) => {
    const { projectId, paid } = await createStudyProject(admin);
    const testId = await createDraft(admin, projectId, {
      goalScreenId: paid.id,
      voiceEnabled: true,
    });
    const listMediaCalls = await spyOnMediaDevices(page);
    const postedUrls: string[] = [];
    page.on("request", (request) => request.method() === "POST" && postedUrls.push(request.url()));
    await page.goto(getTestUrl(admin, { projectId, testId }));

    await getButton(page, "Preview").click();
    await startTask(page, "Allow voice");
    await reachGoal(page);
    await finishTask(page);
    await getButton(page, "Done").click();

    await expect(page).toHaveURL(getTestUrl(admin, { projectId, testId }));
    expect([postedUrls, await listMediaCalls()]).toEqual([[], []]);
  });

  test("Back after a Preview does not reopen it", async ({ page, admin }) => {
    const { projectId, paid } = await createStudyProject(admin);
    const testId = await createDraft(admin, projectId, {
      goalScreenId: paid.id,
      voiceEnabled: true,
    });
    await page.goto(getTestUrl(admin, { projectId, testId }));
    await getButton(page, "Preview").click();
    await startTask(page, "Allow voice");
    await reachGoal(page);
    await getButton(page, "Exit preview").click();
    await expect(page).toHaveURL(getTestUrl(admin, { projectId, testId }));

    await page.goBack();

    await expect(page).toHaveURL("about:blank");
  });

  test("a draft saves what is typed, and shows a colleague's edit to another field", async ({
    page,
    admin,
  }) => {
    const projectId = await createProject(admin);
    const testId = await createDraft(admin, projectId);
    await page.goto(getTestUrl(admin, { projectId, testId }));
    const getField = (name: string) => page.getByRole("textbox", { name });

    for (const [task, title] of [
      ["Find help", "Second title"],
      ["Find the basket", "Third title"],
    ]) {
      await getField("Task").fill(task);
      await admin.request("PATCH", `/tests/${testId}`, { title });
      await expect(getField("Title")).toHaveValue(title);
      await getField("Task").blur();
      await expect
        .poll(async () => (await admin.request("GET", `/projects/${projectId}/tests`)).body.items)
        .toMatchObject([{ title, task }]);
    }
  });

  test("excluding a session changes the answer", async ({ page, admin }) => {
    await page.goto(getTestUrl(admin, await createAnsweredStudy(admin)));
    await getButton(page, "Actions for Participant 2").click();
    await getMenuItem(page, "Exclude from results").click();
    await expect(
      page.getByRole("heading", { name: "1 of 1 completed “Pay for the plant in your basket”" }),
    ).toBeVisible();
  });

  test("Export CSV downloads the participants", async ({ page, admin }) => {
    await page.goto(getTestUrl(admin, await createAnsweredStudy(admin)));
    await getButton(page, "Test actions").click();
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      getMenuItem(page, "Export CSV").click(),
    ]);
    expect(await readFile(await download.path(), "utf8")).toContain("Home > Basket > Paid");
  });

  test("a closed test can be run again as a draft", async ({ page, admin }) => {
    await page.goto(getTestUrl(admin, await createStudy(admin)));
    await getButton(page, "Test actions").click();
    await getMenuItem(page, "Close test").click();
    await page.getByRole("dialog").getByRole("button", { name: "Close test" }).click();
    await expect(page.getByText("Closed", { exact: true })).toBeVisible();
    await getButton(page, "Test actions").click();
    await getMenuItem(page, "Run again").click();
    await expect(page.getByRole("textbox", { name: "Task" })).toHaveValue(STUDY_TASK);
  });

  test("a missing replay leads back to the results", async ({ page, admin }) => {
    const testUrl = getTestUrl(admin, await createStudy(admin));
    await page.goto(`${testUrl}/replay/${crypto.randomUUID()}`);

    await getButton(page, "Show results").click();

    await expect(page).toHaveURL(testUrl);
  });

  test("a viewer reads a draft as text", async ({ page, context, server }) => {
    const owner = await createAdmin(server);
    const { projectId } = await createStudyProject(owner);
    const testId = await createDraft(owner, projectId);
    await signIn(context, await createMember(server, owner.orgId, "viewer"));

    await page.goto(getTestUrl(owner, { projectId, testId }));

    await expect(page.getByText(STUDY_TASK)).toBeVisible();
    await expect(page.getByRole("textbox")).toHaveCount(0);
    await expect(page.getByText("View only")).toBeVisible();
  });

  test("a viewer reads results and replays, but gets no voice and no CSV", async ({
    page,
    context,
    server,
  }) => {
    const owner = await createAdmin(server);
    const study = await createAnsweredStudy(owner);
    await signIn(context, await createMember(server, owner.orgId, "viewer"));
    await page.goto(getTestUrl(owner, study));

    await expect(
      page.getByRole("heading", { name: "1 of 2 completed “Pay for the plant in your basket”" }),
    ).toBeVisible();
    await expect(getButton(page, /Share report|Actions for Participant/)).toHaveCount(0);
    await getButton(page, "Test actions").click();
    await expect(page.getByRole("menuitem")).toHaveText(["Show task and tester link"]);
    await page.keyboard.press("Escape");
    await getButton(page, /^Participant 1,/).click();
    await expect(page.getByText("Only editors and admins can hear the voice")).toBeVisible();
  });
});
