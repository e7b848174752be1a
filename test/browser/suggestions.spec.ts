import { randomUUID } from "node:crypto";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot } from "../support/edits";
import { addScreen } from "../support/images";
import { READABLE_TITLES, renderReadableScreen } from "../support/readable-screens";
import { buildNavigation, buildTap, publishTest, startTester } from "../support/usability";
import { findAccessibilityViolations } from "./support/accessibility";
import { addFromFiles, createImageFile, getScreenCard } from "./support/add-screens";
import { dragOnPicture, getTargetOption, openEditor, pressPicture } from "./support/editor";
import { expect } from "./support/fixtures";
import { test } from "./support/reading-fixtures";

const READING_TIMEOUT = { timeout: 60_000 };

test.slow();

async function countHotspots(admin, projectId) {
  return (await fetchProject(admin, projectId)).hotspots.length;
}

async function createReadableProject(admin) {
  const projectId = await createProject(admin);
  const screenIds = {};
  for (const name of READABLE_TITLES)
    screenIds[name] = (
      await addScreen(admin, projectId, { name, image: await renderReadableScreen(name) })
    ).id;
  const fetchPendingCount = async () =>
    (await admin.request("GET", `/projects/${projectId}/link-suggestions`)).body.pendingCount;
  await expect.poll(fetchPendingCount, READING_TIMEOUT).toBe(0);
  return { projectId, screenIds };
}

test("imported screens are linked by one press, which one Undo reverts @journey @touch", async ({
  page,
  admin,
  press,
}) => {
  const projectId = await createProject(admin);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  const files = READABLE_TITLES.map(async (title, index) =>
    createImageFile(`IMG_204${index}.png`, await renderReadableScreen(title)),
  );
  await addFromFiles(page, press, files);

  await expect(page.getByText("11 links found")).toBeVisible(READING_TIMEOUT);
  await expect(getScreenCard(page, "Recipes")).toBeVisible();
  await expect(page.getByRole("button", { name: /to check/ })).toBeHidden();
  await press(page.getByRole("button", { name: "Review suggested links" }));
  await expect(
    page.getByRole("checkbox", { name: /“Continue” goes to Account/ }),
  ).not.toBeChecked();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await press(page.getByRole("button", { name: "Add 11 links" }));
  await expect.poll(() => countHotspots(admin, projectId)).toBe(11);

  await press(page.getByRole("button", { name: "Undo last change" }));
  await expect.poll(() => countHotspots(admin, projectId)).toBe(0);
});

test("an unticked suggestion is not offered again after a reload @mouse", async ({
  page,
  admin,
}) => {
  const { projectId } = await createReadableProject(admin);
  const reviewUrl = `${admin.serverUrl}/project/${projectId}/suggestions`;
  await page.goto(reviewUrl);
  await page.getByRole("checkbox", { name: /Back arrow/ }).click();
  await page.getByRole("button", { name: "Add 10 links" }).click();
  await expect.poll(() => countHotspots(admin, projectId)).toBe(10);

  await page.goto(reviewUrl);
  await expect(page.getByRole("checkbox")).toHaveText([/“Continue”/]);
});

test("a tap on a dashed box adds a link that visitors hear by its label @touch", async ({
  page,
  admin,
}) => {
  const { projectId, screenIds } = await createReadableProject(admin);
  await openEditor(page, admin, projectId, screenIds.Basket);
  await expect(page.getByTestId("suggested-box")).toHaveCount(4);
  await pressPicture(page, [195, 426]);
  await expect.poll(() => countHotspots(admin, projectId)).toBe(1);

  await admin.request("PATCH", `/projects/${projectId}`, { startScreenId: screenIds.Basket });
  const link = await admin.request("POST", "/share-links", {
    id: randomUUID(),
    projectId,
  });
  await page.goto(`${admin.serverUrl}/s/${link.body.token}`);
  await expect(page.getByRole("button", { name: "Check out" })).toBeAttached();
});

test("offline, the picker opens on the labelled target and a pick moves no tile @mouse", async ({
  page,
  admin,
  context,
}) => {
  const { projectId, screenIds } = await createReadableProject(admin);
  await openEditor(page, admin, projectId, screenIds.Recipes);
  await expect(page.getByTestId("suggested-box")).toHaveCount(3);
  await context.setOffline(true);
  await dragOnPicture(page, [280, 766], [370, 820]);
  const tiles = page.getByRole("radiogroup", { name: "Target screen" }).getByRole("radio");
  const expectedOrder = ["Account", "Basket", "Checkout", "Recipes"].map(
    (name) => new RegExp(name),
  );
  await expect(tiles).toHaveText(expectedOrder);

  await getTargetOption(page, "Checkout").click();
  await expect(getTargetOption(page, "Checkout")).toBeChecked();
  await expect(tiles).toHaveText(expectedOrder);
});

test("the palette and the flow map find a screen by a word on it @mouse", async ({
  page,
  admin,
}) => {
  const { projectId } = await createReadableProject(admin);
  await page.goto(`${admin.serverUrl}/project/${projectId}/flow`);
  await page.getByLabel("Find a screen").fill("saffron");
  await expect(page.getByText("1 of 1")).toBeVisible();

  await page.keyboard.press("ControlOrMeta+k");
  await page.getByRole("dialog").getByRole("combobox").fill("neighbour");
  await expect(page.getByRole("option")).toHaveText([/Checkout.*Leave it with the neighbour/]);
});

test.describe("a hotspot's label @mouse", () => {
  async function createLabeledProject(admin) {
    const { projectId, screenIds } = await createReadableProject(admin);
    const rect = { x: 0.05, y: 0.47, w: 0.9, h: 0.07 };
    const hotspot = buildHotspot(screenIds.Basket, { ...rect, targetId: screenIds.Checkout });
    await sendEdits(admin, projectId, [hotspot]);
    return { projectId, screenId: screenIds.Basket, hotspotId: hotspot.id };
  }

  test("names its row in the inspector", async ({ page, admin }) => {
    const { projectId, screenId } = await createLabeledProject(admin);

    await openEditor(page, admin, projectId, screenId);

    await expect(page.getByText("“Check out” to Checkout")).toBeVisible();
  });

  test("is its accessible name in a test", async ({ page, admin }) => {
    const { projectId, screenId } = await createLabeledProject(admin);
    const { link } = await publishTest(admin, projectId, { startScreenId: screenId });

    await page.goto(link);
    await page.getByRole("button", { name: "Start", exact: true }).click();

    await expect(page.getByRole("button", { name: "Check out", exact: true })).toBeAttached();
  });

  test("names its taps in a replay", async ({ page, admin }) => {
    const { projectId, screenId, hotspotId } = await createLabeledProject(admin);
    const study = await publishTest(admin, projectId, { startScreenId: screenId });
    const tester = await startTester(study);
    const screen = { id: screenId };
    await tester.sendEvents([buildNavigation(screen, 0), buildTap(screen, 900, { hotspotId })]);
    await tester.finish();

    await page.goto(
      `${admin.serverUrl}/project/${projectId}/tests/${study.testId}/replay/${tester.id}`,
    );

    await expect(page.getByText("Tapped “Check out”")).toBeVisible();
  });
});
