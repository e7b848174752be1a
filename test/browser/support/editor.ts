import { expect, type Page } from "@playwright/test";
import type { TestMember } from "../../support/accounts";
import { dragPointer, pressAt } from "./gestures";

/** Positions are given in points of a design of this width, whatever the zoom. */
const DESIGN_WIDTH = 390;

type DesignPoint = [x: number, y: number];

export function getPicture(page: Page) {
  return page.getByRole("img", { name: /^Picture of / });
}

export async function openEditor(page: Page, member: TestMember, projectId, screenId, query = "") {
  await page.goto(`${member.serverUrl}/project/${projectId}/screen/${screenId}${query}`);
  await expect(getPicture(page)).toBeVisible();
}

/** The picture's box in the window, once the camera has come to rest. */
export function measurePicture(page: Page) {
  return getPicture(page).evaluate(async (picture) => {
    const readBox = () => JSON.stringify(picture.getBoundingClientRect());
    for (let stillFrameCount = 0; stillFrameCount < 6;) {
      const previousBox = readBox();
      await new Promise(requestAnimationFrame);
      stillFrameCount = readBox() === previousBox ? stillFrameCount + 1 : 0;
    }
    const { x, y, width, height } = picture.getBoundingClientRect();
    return { x, y, width, height };
  });
}

export async function toWindowPoints(page: Page, ...points: DesignPoint[]) {
  const box = await measurePicture(page);
  const scale = box.width / DESIGN_WIDTH;
  return points.map(([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale }));
}

export async function pressPicture(page: Page, point: DesignPoint) {
  const [windowPoint] = await toWindowPoints(page, point);
  await pressAt(page, windowPoint);
}

export async function dragOnPicture(page: Page, start: DesignPoint, end: DesignPoint) {
  const [windowStart, windowEnd] = await toWindowPoints(page, start, end);
  await dragPointer(page, windowStart, windowEnd);
}

export function getTargetOption(page: Page, screenName: string) {
  return page
    .getByRole("radiogroup", { name: "Target screen" })
    .getByRole("radio", { name: screenName, exact: true });
}
