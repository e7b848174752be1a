import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildScreen } from "../support/edits";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test("a new event appears live and links to its screen @touch @journey", async ({
  page,
  server,
  admin,
  press,
}) => {
  const projectId = await createProject(admin, "Shop");
  const screen = buildScreen(projectId, { name: "Home" });
  await page.goto(`${server.url}/org/${admin.orgId}/activity`);
  await expect(page.getByRole("link", { name: "created the project Shop" })).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await sendEdits(admin, projectId, [screen]);
  await press(page.getByRole("link", { name: "Test Admin added the screen Home to Shop" }));

  await expect(page).toHaveURL(`${server.url}/project/${projectId}/screen/${screen.id}`);
});

test("scrolling loads older pages @mouse", async ({ page, server, admin }) => {
  const projectId = await createProject(admin);
  for (let index = 0; index < 110; index++) {
    await sendEdits(admin, projectId, [
      buildCreate("section", { projectId, name: `Part ${index}` }),
    ]);
  }
  await page.goto(`${server.url}/org/${admin.orgId}/activity`);
  await page.getByRole("link", { name: "Part 109" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole("link", { name: "created the organisation" })).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});
