import { expect, type Page } from "@playwright/test";
import { sortInReadingOrder } from "@taptrail/core/geometry/rect-math";
import type { TestMember } from "../../support/accounts";
import { fetchProject } from "../../support/content";
import { toPixelBox } from "../../support/editor-scene";
import { createPlayProject } from "../../support/play-project";
import { openPointer, pressAt } from "./gestures";

/** Positions are given in points of a design of this width, whatever the zoom. */
const DESIGN_WIDTH = 390;

type DesignPoint = [x: number, y: number];

export function getPicture(page: Page) {
  return page.getByRole("img", { name: /^Image of / });
}

export async function openEditor(page: Page, member: TestMember, projectId, screenId, query = "") {
  await page.goto(`${member.serverUrl}/project/${projectId}/screen/${screenId}${query}`);
  await getPicture(page).waitFor();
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

/** Returns the pointer, still held down at `end`. */
export async function holdDrag(page: Page, start: DesignPoint, end: DesignPoint) {
  const [windowStart, windowEnd] = await toWindowPoints(page, start, end);
  const pointer = await openPointer(page);
  await pointer.start(windowStart);
  await pointer.move({
    x: (windowStart.x + windowEnd.x) / 2,
    y: (windowStart.y + windowEnd.y) / 2,
  });
  await pointer.move(windowEnd);
  return pointer;
}

export async function dragOnPicture(page: Page, start: DesignPoint, end: DesignPoint) {
  const pointer = await holdDrag(page, start, end);
  // Chromium takes a finger that lifts while moving for a fling, and the next tap for stopping it.
  await measurePicture(page);
  await pointer.end();
}

export function getTargetOption(page: Page, screenName: string) {
  return page
    .getByRole("radiogroup", { name: "Target screen" })
    .getByRole("radio", { name: screenName, exact: true });
}

/** Creates a project as `createPlayProject` does, and opens its first screen in the editor. */
export async function openNewProject(page: Page, member: TestMember, screensByName) {
  const project = await createPlayProject(member, screensByName);
  await openEditor(page, member, project.projectId, Object.values(project.screenIds)[0]);
  return project;
}

/** A screen's hotspots as the server has them: `[left, top, width, height]` in design points. */
export async function fetchHotspotBoxes(member: TestMember, projectId: string, screenId: string) {
  const { screens, hotspots } = await fetchProject(member, projectId);
  const { width, height } = screens.find(({ id }) => id === screenId);
  const designSize = { width: DESIGN_WIDTH, height: (DESIGN_WIDTH * height) / width };
  const screenHotspots = hotspots.filter((hotspot) => hotspot.screenId === screenId);
  return sortInReadingOrder(screenHotspots).map((hotspot) => toPixelBox(hotspot, designSize));
}

/** The control that shows the screen's settings: a header button on a phone, a tab when wide. */
export function getScreenSettingsControl(page: Page) {
  const inspectorTabs = page.getByRole("tablist", { name: "Inspector" });
  return page
    .getByRole("button", { name: "Screen settings" })
    .or(inspectorTabs.getByRole("tab", { name: "Screen" }));
}

export async function enterText(page: Page, label: string, text: string) {
  const field = page.getByRole("textbox", { name: label, exact: true });
  await field.fill(text);
  await field.press("Enter");
  // react-native-web blurs the field, which commits it, in a later task.
  await expect(field).not.toBeFocused();
}
