import { expect, type Page } from "@playwright/test";
import { pressAt } from "./gestures";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Counts the calls with which a page can ask for, or about, a microphone or a camera. */
export async function spyOnMediaDevices(page: Page) {
  await page.addInitScript(() => {
    window.mediaCalls = [];
    const methods = [
      [navigator.mediaDevices, "getUserMedia"],
      [navigator.mediaDevices, "enumerateDevices"],
      [navigator.permissions, "query"],
    ];
    for (const [target, name] of methods) {
      const callOriginal = target[name].bind(target);
      target[name] = (argument) => {
        window.mediaCalls.push({ name, argument });
        return callOriginal(argument);
      };
    }
  });
  return () => page.evaluate(() => window.mediaCalls);
}

export async function waitForSurface(page: Page) {
  const surface = page.getByTestId("play-surface");
  await expect(surface).toHaveAttribute("aria-busy", "false");
  return (await surface.boundingBox())!;
}

/** Passes the intro and the consent screen of the open test. */
export async function startTask(page: Page, answer = "Continue without voice") {
  await getButton(page, "Start").click();
  await getButton(page, answer).click();
  await waitForSurface(page);
}

/** Presses the prototype's centre line, `offset` points from its top or, if negative, its bottom. */
async function pressSurface(page: Page, offset: number) {
  const { x, y, width, height } = await waitForSurface(page);
  const edge = offset < 0 ? y + height : y;
  const point = { x: x + width / 2, y: edge + (offset * width) / 390 };
  // The double-tap shield, which is outside the body, briefly covers the last pressed button.
  await page.waitForFunction(
    (at) => document.body.contains(document.elementFromPoint(at.x, at.y)),
    point,
  );
  await pressAt(page, point);
}

export const pressFooterButton = (page: Page) => pressSurface(page, -40);
export const pressEmptyArea = (page: Page) => pressSurface(page, 400);

/** Goes from Home through Basket to Paid. */
export async function reachGoal(page: Page) {
  await pressFooterButton(page);
  await pressSurface(page, 120);
  await expect(page.getByText("You got there!").filter({ visible: true })).toBeVisible();
}

/** On a phone the task's buttons are in a sheet, which this opens first. */
export async function pressTaskButton(page: Page, name: string) {
  const sheetButton = getButton(page, /^Task/);
  if (await sheetButton.isVisible()) await sheetButton.click();
  await getButton(page, name).click();
}

export async function finishTask(page: Page) {
  await getButton(page, "Finish").click();
  await expect(page.getByRole("heading", { name: "Thanks" })).toBeVisible();
}

export async function listSessions(member, { testId }) {
  return (await member.request("GET", `/tests/${testId}/sessions`)).body.items;
}

export async function listTaps(member, session) {
  const { items } = (await member.request("GET", `/sessions/${session.id}/events`)).body;
  return items.filter(({ type }) => type === "tap");
}
