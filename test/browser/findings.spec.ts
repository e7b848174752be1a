import { createFindingsStudy, publishRound, recordStudySession } from "../support/findings";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { getPlaySurface } from "./support/play-surface";
import { getButton } from "./support/tester-page";

const HEADLINE = "“Find help” stopped 2 of 3.";

const getTab = (page, name: string) => page.getByRole("tab", { name });
const getMenuItem = (page, name: string) => page.getByRole("menuitem", { name });

function getTestUrl({ serverUrl, projectId, testId }) {
  return `${serverUrl}/project/${projectId}/tests/${testId}`;
}

test("an editor chooses a quote and shares the report @journey @touch", async ({
  page,
  admin,
  press,
  browser,
}) => {
  await page.goto(getTestUrl(await createFindingsStudy(admin)));
  await expect(page.getByRole("heading", { name: HEADLINE })).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await press(getTab(page, "Answers"));
  await press(getButton(page, "Add to report").last());
  await expect(getButton(page, "In the report")).toBeVisible();
  await press(getTab(page, "Overview"));
  await press(getButton(page, "Share report"));
  await press(getButton(page, "Create link"));

  const readerPage = await browser.newPage();
  await readerPage.goto(await page.getByText(/\/r\//).innerText());

  await expect(readerPage.getByRole("heading", { name: HEADLINE })).toBeVisible();
  await expect(readerPage.getByRole("blockquote")).toHaveText(["“</script><b>Fewer steps</b>”"]);
  expect(await findAccessibilityViolations(readerPage)).toEqual([]);
  await readerPage.close();
});

test("the overview draws the hardest task's route with its drop-offs @touch", async ({
  page,
  admin,
}) => {
  await page.goto(getTestUrl(await createFindingsStudy(admin)));
  await expect(page.getByRole("img", { name: "Home, 2 got no further, 1 went on" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Help (goal)" })).toBeVisible();
});

test("a task is pushed over the overview @touch", async ({ page, admin, press }) => {
  await page.goto(getTestUrl(await createFindingsStudy(admin)));
  await press(getButton(page, /^2\. Find help/));
  await expect(page.getByRole("heading", { name: "1 of 3 completed “Find help”" })).toBeVisible();
  await press(getButton(page, "Back"));
  await expect(page.getByRole("heading", { name: HEADLINE })).toBeVisible();
});

test.describe("in a wide window @mouse", () => {
  test("a report whose revoke fails still shows its link", async ({ page, admin }) => {
    const study = await createFindingsStudy(admin);
    const { url } = (await admin.request("POST", `/tests/${study.testId}/report`)).body;
    await page.goto(getTestUrl(study));
    await getButton(page, "Share report").click();
    await getButton(page, "Revoke link").click();
    await page.route("**/report", (route) => route.abort());

    await getButton(page, "Revoke").click();

    await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
    await expect(page.getByText(url)).toBeVisible();
  });

  test("a note leads from the overview back to its moment", async ({ page, admin }) => {
    const study = await createFindingsStudy(admin);
    await page.goto(`${getTestUrl(study)}/replay/${study.sessionIds[0]}`);
    await getButton(page, "Reached Help at 0:43").click();
    await getButton(page, "Add note").click();
    await page.getByRole("textbox", { name: "Note" }).fill("Finds it at once");
    await page.keyboard.press("Enter");
    await page.getByRole("link", { name: "Checkout" }).click();
    await expect(page.getByText("Participant 1 · Help · Find help")).toBeVisible();

    await getButton(page, "Replay from 0:43").click();

    await getPlaySurface(page).expectScreen("Help");
  });

  test("a task's chapter opens on its start screen", async ({ page, admin }) => {
    const study = await createFindingsStudy(admin);
    await page.goto(`${getTestUrl(study)}/replay/${study.sessionIds[0]}?t=5000`);
    await getPlaySurface(page).expectScreen("Paid");
    await getButton(page, "2. Find help at 0:40").click();
    await getPlaySurface(page).expectScreen("Home");
  });

  test("a replay follows the tester's viewport", async ({ page, admin }) => {
    const study = await createFindingsStudy(admin);
    const viewports = [
      { t: 0, width: 300, height: 500 },
      { t: 1000, width: 500, height: 300 },
    ];
    const sessionId = await recordStudySession(study, [{ path: [study.basket], seconds: 2 }], {
      viewports,
    });
    const readAspectRatio = async () => {
      const { width, height } = await page.getByTestId("replay-frame").boundingBox();
      return width / height;
    };
    await page.goto(`${getTestUrl(study)}/replay/${sessionId}`);
    await expect.poll(readAspectRatio).toBeCloseTo(300 / 500, 1);
    await getButton(page, /^Opened Basket/).click();
    await expect.poll(readAspectRatio).toBeCloseTo(500 / 300, 1);
  });

  test("a replay closes when a colleague deletes its session", async ({ page, admin }) => {
    const study = await createFindingsStudy(admin);
    await page.goto(`${getTestUrl(study)}/replay/${study.sessionIds[0]}`);
    await getButton(page, "Play replay").click();
    await admin.request("DELETE", `/sessions/${study.sessionIds[0]}`);
    await expect(page.getByText("This replay isn't available")).toBeVisible();
  });

  test("an editor renames a participant", async ({ page, admin }) => {
    await page.goto(`${getTestUrl(await createFindingsStudy(admin))}?section=participants`);
    await getButton(page, "Actions for Participant 2").click();
    await getMenuItem(page, "Rename").click();
    await page.getByRole("textbox", { name: "Name" }).fill("P7");
    await getButton(page, "Rename").click();
    await expect(getButton(page, /^P7, 1 of 2 tasks/)).toBeVisible();
  });

  test("two rounds are compared, with paired heatmaps", async ({ page, admin }) => {
    const study = await createFindingsStudy(admin);
    const round = await publishRound(admin, { ...study, steps: study.steps.slice(0, 1) });
    await recordStudySession(round, [{ path: [study.basket, study.paid], seconds: 2, rating: 7 }]);
    await page.goto(getTestUrl(round));

    await getButton(page, "Round 2").click();
    await getMenuItem(page, "Compare rounds").click();

    await expect(page.getByText("Too few people to be sure", { exact: true })).toHaveCount(3);
    await expect(page.getByRole("group", { name: /^Heatmap of/ })).toHaveCount(2);
    await expect(page.getByText("“Find help” is only in round 1.")).toBeVisible();
  });
});
