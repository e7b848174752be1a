import { expect, type Page } from "@playwright/test";
import { ON_NOTHING } from "./play-screens";
import { getPlaySurface } from "./play-surface";

export const getPlayMenuTab = (page: Page) => page.getByRole("button", { name: "Play menu" });

/** Chooses a command of Play on a phone. The tab hides on a timer, so a slow attempt is retried. */
export async function choosePlayCommand(page: Page, name: string) {
  await expect(async () => {
    if (await page.getByRole("menu").isVisible()) return;
    await getPlaySurface(page).tap(ON_NOTHING);
    await getPlayMenuTab(page).tap({ timeout: 4000 });
  }).toPass();
  await page.getByRole("menuitem", { name, exact: true }).tap();
}
