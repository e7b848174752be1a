import { createAdmin, createMember } from "../support/accounts";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildUpdate } from "../support/edits";
import { addScreen, getColorDistance, readPixel, uploadImage } from "../support/images";
import { listVersions, saveVersion } from "../support/versions";
import { findAccessibilityViolations } from "./support/accessibility";
import { addFromFiles, createImageFile } from "./support/add-screens";
import { expect, signIn, test } from "./support/fixtures";
import { dragPointer } from "./support/gestures";
import { COLORS } from "./support/play-surface";
import { getButton, getMenuItem, getPoint } from "./support/project-pages";

/** Saves a red Home as "First draft", and then makes Home cyan. */
async function createUpdatedProject(admin) {
  const projectId = await createProject(admin);
  const home = await addScreen(admin, projectId, { name: "Home", image: { color: "red" } });
  const basket = await addScreen(admin, projectId, { name: "Basket" });
  const version = await saveVersion(admin, projectId);
  const image = await uploadImage(admin, { color: "cyan" });
  await sendEdits(admin, projectId, [buildUpdate("screen", home.id, image)]);
  const projectUrl = `${admin.serverUrl}/project/${projectId}`;
  return {
    projectId,
    projectUrl,
    home,
    basket,
    newImageKey: image.imageKey,
    compareUrl: `${projectUrl}/history/compare?from=${version.id}`,
    fetchImageKey: async () => (await fetchProject(admin, projectId)).screens[0].imageKey,
  };
}

async function openFlaggedHotspot(page, admin) {
  const { projectId, basket, compareUrl } = await createUpdatedProject(admin);
  await sendEdits(admin, projectId, [buildHotspot(basket.id, { needsCheck: true })]);
  await page.goto(compareUrl);
  return async () => (await fetchProject(admin, projectId)).hotspots;
}

async function readColor(page, locator, fractionX = 0.5) {
  const { x, y } = await getPoint(locator, fractionX, 0.1);
  const pixel = await readPixel(
    await page.screenshot({ clip: { x, y, width: 2, height: 2 } }),
    0,
    0,
  );
  return Object.keys(COLORS).find((color) => getColorDistance(pixel, COLORS[color]) < 40);
}

test("on a phone on its side Compare has the pictures beside the changed screens @touch", async ({
  page,
  admin,
}) => {
  const { compareUrl } = await createUpdatedProject(admin);
  await page.setViewportSize({ width: 844, height: 390 });

  await page.goto(compareUrl);

  await expect(page.getByText("1 screen changed")).toBeInViewport();
  await expect(page.getByRole("img", { name: "Home: Now" })).toBeInViewport({ ratio: 0.4 });
});

test("an update's toast opens Compare, where a screen is restored after a reload @touch @journey", async ({
  page,
  admin,
  press,
}) => {
  const { projectUrl, newImageKey, fetchImageKey } = await createUpdatedProject(admin);
  await page.goto(projectUrl);
  await addFromFiles(page, press, [createImageFile("Home.png", { color: "yellow" })]);
  await press(getButton(page, "Update"));
  await press(getButton(page, "Compare"));
  await expect(page.getByText("1 screen changed")).toBeVisible();

  await page.reload();
  await press(getButton(page, "Restore this screen"));

  await expect.poll(fetchImageKey).toBe(newImageKey);
});

test("Compare opens on a flagged hotspot, which a drag puts in place", async ({ page, admin }) => {
  const fetchHotspots = await openFlaggedHotspot(page, admin);
  const picture = page.getByRole("img", { name: "Basket: Now" });
  await expect(page.getByTestId("flagged-hotspot")).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await dragPointer(page, await getPoint(picture, 0.35, 0.15), await getPoint(picture, 0.35, 0.45));

  await expect
    .poll(fetchHotspots)
    .toMatchObject([{ y: expect.closeTo(0.4, 2), needsCheck: false }]);
});

test("a flagged hotspot at the foot of a tall screen is scrolled into view @touch", async ({
  page,
  admin,
}) => {
  const { projectId, compareUrl } = await createUpdatedProject(admin);
  const feed = await addScreen(admin, projectId, { name: "Feed", image: { height: 3000 } });
  await sendEdits(admin, projectId, [buildHotspot(feed.id, { y: 0.9, h: 0.02, needsCheck: true })]);
  await page.goto(compareUrl);
  await expect(page.getByTestId("flagged-hotspot")).toBeInViewport({ ratio: 1 });
});

test("Keep here clears a hotspot's flag @mouse", async ({ page, admin }) => {
  const fetchHotspots = await openFlaggedHotspot(page, admin);
  await getButton(page, "Keep here").click();
  await expect.poll(fetchHotspots).toMatchObject([{ y: 0.1, needsCheck: false }]);
});

test("dragging the slider uncovers the old image @touch", async ({ page, admin, press }) => {
  await page.goto((await createUpdatedProject(admin)).compareUrl);
  await press(page.getByRole("tab", { name: "Slider" }));
  const slider = page.getByRole("slider", { name: "Divider" });
  await expect.poll(() => readColor(page, slider, 0.7)).toBe("cyan");

  await dragPointer(page, await getPoint(slider, 0.5, 0.1), await getPoint(slider, 0.9, 0.1));

  await expect.poll(() => readColor(page, slider, 0.7)).toBe("red");
});

test("Changes marks new content @mouse", async ({ page, admin }) => {
  const { projectId, basket, compareUrl } = await createUpdatedProject(admin);
  const image = await uploadImage(admin, { shapes: '<circle cx="200" cy="300" r="60"/>' });
  await sendEdits(admin, projectId, [buildUpdate("screen", basket.id, image)]);
  await page.goto(compareUrl);
  await getButton(page, "Basket, New image").click();
  await page.getByRole("tab", { name: "Changes" }).click();
  await expect(page.getByTestId("changed-region-after")).toHaveCount(1);
});

test("a whole restore is reverted by Undo @mouse", async ({ page, admin }) => {
  const { projectUrl, home, newImageKey, fetchImageKey } = await createUpdatedProject(admin);
  await page.goto(`${projectUrl}/history`);
  await getButton(page, "Actions for First draft").click();
  await getMenuItem(page, "Restore all screens").click();
  await getButton(page, "Restore").click();
  await expect.poll(fetchImageKey).toBe(home.imageKey);

  await page.keyboard.press("ControlOrMeta+z");

  await expect.poll(fetchImageKey).toBe(newImageKey);
});

test("a restore made offline saves a version on reconnecting @mouse", async ({
  page,
  context,
  admin,
}) => {
  const { projectId, compareUrl } = await createUpdatedProject(admin);
  await page.goto(compareUrl);
  await expect(page.getByText("1 screen changed")).toBeVisible();
  await context.setOffline(true);
  await getButton(page, "Restore this screen").click();
  await expect(page.getByText("No screens changed")).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await listVersions(admin, projectId))[0].reason).toBe("restore");
});

test("a version is named from History @touch", async ({ page, admin, press }) => {
  await page.goto((await createUpdatedProject(admin)).projectUrl);
  await press(getButton(page, "Project actions"));
  await press(getMenuItem(page, "History"));
  await press(getButton(page, "Save version"));
  await page.getByRole("textbox", { name: "Name" }).fill("Sent to the client");
  await press(getButton(page, "Save"));

  await expect(getButton(page, "Sent to the client")).toContainText("1 screen changed");
});

test("a viewer plays a version with its old images @mouse", async ({ page, context, server }) => {
  const owner = await createAdmin(server);
  const { projectUrl } = await createUpdatedProject(owner);
  await signIn(context, await createMember(server, owner.orgId, "viewer"));
  await page.goto(`${projectUrl}/history`);
  await getButton(page, "Actions for First draft").click();
  await expect(page.getByRole("menuitem")).toHaveText(["Compare with now", "Play version"]);

  await getMenuItem(page, "Play version").click();

  await expect.poll(() => readColor(page, page.getByTestId("play-stage"))).toBe("red");
});

test("an update in Activity leads to Compare @mouse", async ({ page, admin }) => {
  await createUpdatedProject(admin);
  await page.goto(`${admin.serverUrl}/org/${admin.orgId}/activity`);
  await page.getByRole("link", { name: /edited the screen Home/ }).click();
  await expect(page.getByRole("img", { name: "Home: Before update" })).toBeVisible();
});

test("two versions are compared with each other @mouse", async ({ page, admin }) => {
  const { projectId, compareUrl } = await createUpdatedProject(admin);
  await saveVersion(admin, projectId, "Second draft");
  await page.goto(compareUrl);
  await getButton(page, "Compare with: Now").click();
  await page.getByRole("menu").getByText("Second draft").click();
  await expect(page.getByRole("img", { name: "Home: Second draft" })).toBeVisible();
});
