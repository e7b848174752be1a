import { createAdmin, createMember } from "../support/accounts";
import { createCommenter, createCommentLink, listThreads, postComment } from "../support/comments";
import { createPlayProject } from "../support/play-project";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, signIn, test } from "./support/fixtures";
import { choosePlayCommand } from "./support/play-menu";
import { buildLinkedScreens, buildTallScreen, ON_BUTTON } from "./support/play-screens";
import { getPlaySurface } from "./support/play-surface";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

async function postTypedComment(page, text: string) {
  await page.getByRole("textbox", { name: "Add a comment" }).fill(text);
  await getButton(page, "Post").click();
}

async function commentOffline({ page, context, admin }) {
  const project = await createPlayProject(admin, buildLinkedScreens());
  await page.goto(
    `${admin.serverUrl}/project/${project.projectId}/comments/${project.screenIds.Red}`,
  );
  await getButton(page, "Add a comment on Red").click();
  await context.setOffline(true);
  await postTypedComment(page, "Written on a train");
  await expect(page.getByText("Waiting to be sent")).toBeVisible();
  return project;
}

test("a visitor's comment arrives in the grid, and is answered and resolved", async ({
  page,
  admin,
  press,
}) => {
  const { projectId, screenIds } = await createPlayProject(admin, buildLinkedScreens());
  const visitor = createCommenter(await createCommentLink(admin, projectId, { name: "Round 2" }));
  await Promise.all([
    page.waitForResponse("**/comments"),
    page.goto(`${admin.serverUrl}/project/${projectId}`),
  ]);
  await visitor.postComment(screenIds.Blue);
  await expect(getButton(page, "1 open comment")).toBeVisible();

  await press(
    page
      .getByRole("tab", { name: "Comments" })
      .or(page.getByRole("navigation").getByText("Comments")),
  );
  await press(getButton(page, "Unread. Test Visitor (visitor) on Blue: Make this larger"));
  await expect(
    page.getByText("Everyone with the link “Round 2” can read your reply."),
  ).toBeVisible();
  await page.getByRole("textbox", { name: "Reply" }).fill("Will do");
  await press(getButton(page, "Post"));
  await press(getButton(page, "Resolve"));

  await expect
    .poll(() => listThreads(admin, projectId))
    .toMatchObject([{ isResolved: true, isUnread: false, replies: [{ text: "Will do" }] }]);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("a thread's address scrolls to its pin, and the keyboard sends a reply @mouse", async ({
  page,
  admin,
}) => {
  const { projectId, screenIds } = await createPlayProject(admin, { Tall: buildTallScreen() });
  const { id } = await postComment(admin, screenIds.Tall, { y: 0.8 });
  await page.goto(
    `${admin.serverUrl}/project/${projectId}/comments/${screenIds.Tall}?thread=${id}`,
  );
  await expect(getButton(page, "Comment 1 by Test Admin")).toBeInViewport();

  await page.getByRole("textbox", { name: "Reply" }).fill("Will do");
  await page.keyboard.press("Control+Enter");

  await expect(page.getByRole("article").last()).toContainText("Will do");
});

test("a screen whose comments fail to load offers Retry @touch", async ({ page, admin, press }) => {
  const { projectId, screenIds } = await createPlayProject(admin, buildLinkedScreens());
  await postComment(admin, screenIds.Red);
  await page.route("**/projects/*/comments*", (route) => route.fulfill({ status: 500 }));
  await page.goto(`${admin.serverUrl}/project/${projectId}/comments/${screenIds.Red}`);
  await expect(page.getByText("Couldn't load the comments.")).toBeVisible();
  await page.unrouteAll();

  await press(getButton(page, "Retry"));

  await expect(getButton(page, "Comment 1 by Test Admin")).toBeVisible();
});

test("a viewer comments from Play", async ({ page, context, server, hasTouch }) => {
  const admin = await createAdmin(server);
  const { projectId, screenIds } = await createPlayProject(admin, buildLinkedScreens());
  await signIn(context, await createMember(server, admin.orgId, "viewer"));
  await page.goto(`${server.url}/project/${projectId}/play`);
  const surface = getPlaySurface(page);
  await surface.expectScreen("Red");

  await (hasTouch ? choosePlayCommand(page, "Comment") : getButton(page, "Comment").click());
  await expect(page.getByRole("dialog")).toBeHidden();
  await surface.tap(ON_BUTTON);
  await postTypedComment(page, "Too red");

  await expect
    .poll(() => listThreads(admin, projectId))
    .toMatchObject([{ screenId: screenIds.Red, text: "Too red", link: null }]);
});

test("a comment that was written offline is sent on reconnection @mouse", async ({
  page,
  context,
  admin,
}) => {
  const { projectId } = await commentOffline({ page, context, admin });
  await expect(page.getByText("1 change waiting")).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText("Waiting to be sent")).toBeHidden();
  expect(await listThreads(admin, projectId)).toMatchObject([
    { text: "Written on a train", x: expect.closeTo(0.5) },
  ]);
});

test("a refused comment keeps its text @mouse", async ({ page, context, admin }) => {
  const { screenIds } = await commentOffline({ page, context, admin });
  await admin.request("DELETE", `/screens/${screenIds.Red}`);

  await context.setOffline(false);

  await page.getByText("1 change refused").click();
  await expect(page.getByText("Comment “Written on a train”")).toBeVisible();
});
