import { createHash } from "node:crypto";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen } from "../support/edits";
import { uploadImage } from "../support/images";
import { findAccessibilityViolations } from "./support/accessibility";
import {
  addFromFiles,
  chooseFiles,
  createImageFile,
  fetchUploadedNames,
  readCardColor,
} from "./support/add-screens";
import { expect, test } from "./support/fixtures";

/** A third of a phone's size keeps forty 3x exports quick to encode. All lengths are in points. */
const DESIGN = { width: 130, height: 280, footerHeight: 30 };
const EXTRA_HEIGHT = 400;

/** `[x, y, width, height]` of a body button and of a footer button. */
function listButtons(designHeight = DESIGN.height) {
  return [
    [10, 150, 110, 20],
    [40, designHeight - 25, 50, 20],
  ];
}

function describeExport({ color = "white", scale = 3, designHeight = DESIGN.height } = {}) {
  const buttons = listButtons(designHeight).map(
    ([x, y, width, height]) => `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`,
  );
  const shapes = `<g transform="scale(${scale})">${buttons.join("")}</g>`;
  return { color, shapes, width: DESIGN.width * scale, height: designHeight * scale };
}

/** Opens a project whose screens "Step 1", "Step 2"… have a hotspot on each button. */
async function openLinkedProject(page, admin, screenCount) {
  const projectId = await createProject(admin);
  const image = await uploadImage(admin, describeExport());
  const edits = Array.from({ length: screenCount }).flatMap((_, index) => {
    const name = `Step ${index + 1}`;
    const fields = { name, sourceName: `${name}@3x.png`, footerPx: 3 * DESIGN.footerHeight };
    const screen = buildScreen(projectId, { ...image, ...fields });
    const hotspots = listButtons().map(([x, y, width, height]) =>
      buildHotspot(screen.id, {
        x: x / DESIGN.width,
        y: y / DESIGN.height,
        w: width / DESIGN.width,
        h: height / DESIGN.height,
        targetType: "back",
      }),
    );
    return [screen, ...hotspots];
  });
  await sendEdits(admin, projectId, edits);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  return projectId;
}

/** Each screen's image, and its hotspots in points of the design. */
async function fetchLayouts(admin, projectId) {
  const { screens, hotspots } = await fetchProject(admin, projectId);
  return screens.map(({ id, width, height, imageHash }) => {
    const designHeight = (height * DESIGN.width) / width;
    const boxes = hotspots
      .filter(({ screenId }) => screenId === id)
      .sort((first, second) => first.y - second.y)
      .map(({ x, y, w, h }) =>
        [x * DESIGN.width, y * designHeight, w * DESIGN.width, h * designHeight].map(Math.round),
      );
    return { id, imageHash, boxes };
  });
}

test("40 images are replaced in 3 actions, with every hotspot still on its button", async ({
  page,
  admin,
  press,
}) => {
  const projectId = await openLinkedProject(page, admin, 40);
  const originalLayouts = await fetchLayouts(admin, projectId);
  const variations = { 5: { designHeight: DESIGN.height + EXTRA_HEIGHT }, 6: { scale: 2 } };
  const files = await Promise.all(
    originalLayouts.map((_, index) =>
      createImageFile(
        `step ${index + 1}@${variations[index]?.scale ?? 3}x.png`,
        describeExport({ color: "yellow", ...variations[index] }),
      ),
    ),
  );
  let actionCount = 0;
  async function pressAndCount(locator) {
    actionCount += 1;
    await press(locator);
  }

  await addFromFiles(page, pressAndCount, files);
  await expect(page.getByText("40 changed")).toBeVisible();
  const confirmButton = page.getByRole("button", { name: "Update", exact: true });
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  await pressAndCount(confirmButton);

  const expectedLayouts = originalLayouts.map(({ id }, index) => ({
    id,
    imageHash: createHash("sha256").update(files[index].buffer).digest("hex"),
    boxes: listButtons(variations[index]?.designHeight),
  }));
  await expect
    .poll(() => fetchLayouts(admin, projectId), { timeout: 60_000 })
    .toEqual(expectedLayouts);
  expect(actionCount).toBe(3);
});

test("one Undo restores every replaced image and hotspot @mouse", async ({
  page,
  admin,
  press,
}) => {
  const projectId = await openLinkedProject(page, admin, 2);
  const originalLayouts = await fetchLayouts(admin, projectId);
  await addFromFiles(page, press, [
    createImageFile("Step 1.png", describeExport({ designHeight: 100 })),
    createImageFile("Step 2.png", describeExport({ scale: 2 })),
    createImageFile("Step 3.png"),
  ]);
  await page.getByRole("button", { name: "Update", exact: true }).click();
  await expect.poll(() => fetchUploadedNames(admin, projectId)).toHaveLength(3);

  await page.keyboard.press("ControlOrMeta+z");

  await expect.poll(() => fetchLayouts(admin, projectId)).toEqual(originalLayouts);
});

test("the review counts the matches, and lets one be added as new instead @touch", async ({
  page,
  admin,
  press,
}) => {
  const projectId = await openLinkedProject(page, admin, 3);
  await addFromFiles(page, press, [
    createImageFile("Step 1.png", describeExport({ color: "red" })),
    createImageFile("Step 2.png", describeExport({ color: "red" })),
    createImageFile("Step 3.png", describeExport()),
    createImageFile("Step 4.png"),
  ]);
  const sheet = page.getByRole("dialog", { name: "Update screens" });
  await expect(sheet.getByRole("status")).toHaveText("2 changed, 1 unchanged, 1 new");
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await press(sheet.getByRole("checkbox", { name: "Add as new: Step 2.png" }));
  await expect(sheet.getByRole("status")).toHaveText("1 changed, 1 unchanged, 2 new");
  await press(sheet.getByRole("button", { name: "Update", exact: true }));

  await expect
    .poll(() => fetchUploadedNames(admin, projectId))
    .toEqual(["Step 1", "Step 2", "Step 3", "Step 2", "Step 4"]);
});

test("a single screen takes a file of any name, and keeps its own @touch", async ({
  page,
  admin,
  press,
}) => {
  await openLinkedProject(page, admin, 1);
  await press(page.getByRole("button", { name: "Actions for Step 1" }));

  await chooseFiles(page, [createImageFile("Other.png", { color: "cyan" })], () =>
    press(page.getByRole("menuitem", { name: "Replace from gallery" })),
  );

  await expect.poll(() => readCardColor(page, "Step 1")).toBe("cyan");
});
