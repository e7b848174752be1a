import type { Page } from "@playwright/test";
import { createPlayProject } from "../support/play-project";
import { openNewProject } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/project-pages";

function getDurationField(page: Page) {
  return page.getByRole("textbox", { name: "Moves on after" });
}

test("the timer's pill opens the timer's fields", async ({ page, admin, press }) => {
  await openNewProject(page, admin, { Splash: { timerMs: 2000, timerTo: "Home" }, Home: {} });

  await press(page.getByTestId("editor-canvas").getByRole("button", { name: /Home/ }));

  await expect(getDurationField(page)).toBeInViewport({ ratio: 1 });
});

test("a finding about a timer opens the timer's fields @touch", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, { Splash: { timerMs: 2000 } });
  await page.goto(`${admin.serverUrl}/project/${projectId}`);

  await getButton(page, "1 to check").tap();
  await page.getByText("Its timer needs a target").tap();

  await expect(getDurationField(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("Choose a screen, or the timer does nothing")).toBeInViewport();
});
