import { getUnsubscribeUrl } from "@taptrail/server/comments/mail-settings";
import { buildReply, createCommenter, createCommentLink, listThreads } from "../support/comments";
import { createPlayProject } from "../support/play-project";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test as base } from "./support/fixtures";
import { buildLinkedScreens, buildTallScreen, ON_BUTTON, ON_FOOTER } from "./support/play-screens";
import { getPlaySurface } from "./support/play-surface";

const test = base.extend({
  surface: ({ page }, use) => use(getPlaySurface(page)),
  pressButton: ({ page, press }, use) =>
    use((name) => press(page.getByRole("button", { name, exact: true }))),
  openLink: ({ page, admin, surface }, use) =>
    use(async (screens = buildLinkedScreens()) => {
      const project = await createPlayProject(admin, screens);
      const link = await createCommentLink(admin, project.projectId);
      await Promise.all([page.waitForResponse("**/comments?*"), page.goto(link.url)]);
      await surface.expectScreen(Object.keys(screens)[0]);
      return { ...project, link };
    }),
  startCommenting: ({ pressButton, hasTouch }, use) =>
    use(async () => {
      if (hasTouch) await pressButton("Menu");
      await pressButton(/^Comment( · \d+)?$/);
    }),
  writeComment: ({ page, surface, pressButton }, use) =>
    use(async (point, text = "Make this larger") => {
      await surface.tap(point);
      await page.getByLabel("Add a comment").fill(text);
      await page.getByLabel("Your name").fill("Test Visitor");
      await pressButton("Post");
    }),
});

const getThreadCard = (page) => page.getByRole("dialog", { name: "Comment 1" });

test("a visitor pins a comment and reads the team's reply live @touch @journey", async ({
  page,
  admin,
  openLink,
  startCommenting,
  writeComment,
}) => {
  const { projectId } = await openLink();
  await startCommenting();
  await writeComment(ON_BUTTON, "<b>Larger</b>");
  await expect(getThreadCard(page)).toContainText("<b>Larger</b>");

  const [{ id }] = await listThreads(admin, projectId);
  await admin.request("POST", `/comments/${id}/replies`, buildReply("Will do"));

  await expect(getThreadCard(page)).toContainText("Will do");
  await expect(page.getByLabel("Your name")).toBeHidden();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("a pin is not in the way in Play mode @touch", async ({
  page,
  surface,
  openLink,
  startCommenting,
  pressButton,
}) => {
  const { link, screenIds } = await openLink();
  await createCommenter(link).postComment(screenIds.Red, { x: 0.47, y: 0.46 });
  await startCommenting();
  await expect(page.getByRole("button", { name: "Comment 1" })).toBeVisible();
  await pressButton("Play");
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Blue");
});

test("a comment on a fixed footer stays in sight above its sheet @touch", async ({
  page,
  admin,
  openLink,
  startCommenting,
  writeComment,
}) => {
  const { projectId } = await openLink({ Tall: buildTallScreen() });
  await startCommenting();
  await writeComment(ON_FOOTER);

  const pinBox = await page.getByRole("button", { name: "Comment 1" }).boundingBox();
  expect(pinBox.y + pinBox.height).toBeLessThan((await getThreadCard(page).boundingBox()).y);
  expect((await listThreads(admin, projectId))[0].y).toBeGreaterThan(2340 / 2400);
});

test("a new comment stays in view when a rotation hides its pin @touch", async ({
  page,
  surface,
  openLink,
  startCommenting,
}) => {
  await openLink({ Tall: buildTallScreen() });
  await startCommenting();
  await surface.tap([0.5, 0.7]);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole("button", { name: "Your new comment" })).toBeHidden();
  await expect(page.getByLabel("Add a comment")).toBeInViewport({ ratio: 1 });
});

test("a comment on an overlay belongs to the overlay's screen @touch", async ({
  page,
  admin,
  surface,
  openLink,
  startCommenting,
  writeComment,
}) => {
  const { Red } = buildLinkedScreens({ isOverlay: true, overlayKind: "sheet" });
  const { projectId, screenIds } = await openLink({
    Red,
    Blue: { image: { color: "blue", height: 300 } },
  });
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Blue");
  await startCommenting();
  await writeComment([0.5, 0.81]);

  await expect(page.getByRole("button", { name: "Comment 1" })).toBeVisible();
  expect(await listThreads(admin, projectId)).toMatchObject([
    { screenId: screenIds.Blue, y: expect.closeTo(0.5, 1) },
  ]);
});

test("the list leads to a pin far down another screen", async ({
  page,
  hasTouch,
  openLink,
  startCommenting,
  pressButton,
}) => {
  const { link, screenIds } = await openLink({ Home: {}, Tall: buildTallScreen() });
  await createCommenter(link).postComment(screenIds.Tall, { y: 0.8 });
  await startCommenting();
  if (hasTouch) await pressButton("All comments");
  await pressButton(/Make this larger/);
  await expect(page.getByRole("button", { name: "Comment 1" })).toBeInViewport();
});

test("a post whose response is lost keeps its text, and a retry posts once @mouse", async ({
  page,
  admin,
  openLink,
  startCommenting,
  writeComment,
  pressButton,
}) => {
  const { projectId } = await openLink();
  await startCommenting();
  await page.route("**/comments", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await writeComment(ON_BUTTON);
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await expect(page.getByLabel("Add a comment")).toHaveValue("Make this larger");

  await page.getByLabel("Add a comment").fill("Make this much larger");
  await pressButton("Post");

  await expect(getThreadCard(page)).toBeVisible();
  expect(await listThreads(admin, projectId)).toMatchObject([{ text: "Make this much larger" }]);
});

test("a visitor edits and deletes their comment after a reload @mouse", async ({
  page,
  openLink,
  startCommenting,
  writeComment,
  pressButton,
}) => {
  await openLink();
  await startCommenting();
  await writeComment(ON_BUTTON);
  await expect(getThreadCard(page)).toBeVisible();
  await page.reload();
  await startCommenting();
  await pressButton("Comment 1");

  await pressButton("Edit comment");
  await page.getByLabel("Your comment").fill("Smaller");
  await pressButton("Save");
  await expect(getThreadCard(page).getByRole("article")).toContainText("Smaller");
  await pressButton("Delete comment");
  await pressButton("Delete");

  await expect(page.getByText("No open comments.")).toBeVisible();
});

test("the address names the current screen, and Restart leaves it", async ({
  page,
  hasTouch,
  surface,
  openLink,
  pressButton,
}) => {
  const { link, screenIds } = await openLink();
  await surface.tap(ON_BUTTON);
  await expect(page).toHaveURL(`${link.url}?screen=${screenIds.Blue}`);
  await Promise.all([page.waitForResponse("**/comments?*"), page.reload()]);
  await surface.expectScreen("Blue");

  if (hasTouch) await pressButton("Menu");
  await pressButton("Restart");

  await surface.expectScreen("Red");
  await expect(page).toHaveURL(link.url);
});

test("a phone opens the screen list from the menu @touch", async ({
  surface,
  openLink,
  pressButton,
}) => {
  await openLink();
  for (const name of ["Menu", "Screens", "Blue"]) await pressButton(name);
  await surface.expectScreen("Blue");
});

test("the address in a mail switches comment emails off @mouse", async ({
  page,
  server,
  admin,
  pressButton,
}) => {
  await page.goto(getUnsubscribeUrl(server.context, admin.user.id));
  await expect(page.getByRole("heading")).toHaveText("Comment emails are off");
  await pressButton("Open Settings");
  const mailSwitch = page.getByRole("switch", { name: "Comment emails" });
  await expect(mailSwitch).toBeEnabled();
  await expect(mailSwitch).not.toBeChecked();
  await mailSwitch.click();
  await expect(mailSwitch).toBeChecked();
});
