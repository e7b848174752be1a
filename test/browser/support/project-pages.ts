import type { Locator, Page } from "@playwright/test";
import type { TestMember } from "../../support/accounts";
import { createProject, sendEdits } from "../../support/content";
import { uploadImage } from "../../support/images";
import { buildOutlineEdits, type Outline } from "../../support/outline";

/** Creates `outline` on the server, with one image for the screens that name no other. */
export async function sendOutline(member: TestMember, outline: Outline, name?: string) {
  const [projectId, image] = await Promise.all([createProject(member, name), uploadImage(member)]);
  const { edits, ids } = buildOutlineEdits(projectId, outline, image);
  await sendEdits(member, projectId, edits);
  return { projectId, ids, url: `${member.serverUrl}/project/${projectId}` };
}

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole("button", { name, exact: true });
}

export function getMenuItem(page: Page, name: string) {
  return page.getByRole("menuitem", { name, exact: true });
}

export function getGrid(page: Page) {
  return page.getByRole("region", { name: "Screens" });
}

export function getCard(page: Page, screenName: string) {
  return getButton(getGrid(page), screenName);
}

/** The mounted section headers and cards in display order, by accessible name. */
export function readGrid(page: Page) {
  return getGrid(page)
    .locator('button:has(img), button[aria-expanded]:not([aria-label^="Actions"])')
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
}

export function getFlowMap(page: Page) {
  return page.getByRole("region", { name: "Flow map" });
}

/** A point of `locator`, by default its centre, given as fractions of its size. */
export async function getPoint(locator: Locator, fractionX = 0.5, fractionY = 0.5) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * fractionX, y: y + height * fractionY };
}
