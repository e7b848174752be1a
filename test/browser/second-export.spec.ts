import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { zipSync } from "fflate";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildCreate, buildHotspot } from "../support/edits";
import { addScreen, renderImage } from "../support/images";
import {
  createBanner,
  createButton,
  createRow,
  createSwitch,
  isOnControl,
  renderLayout,
} from "../support/screen-layouts";
import { findAccessibilityViolations } from "./support/accessibility";
import {
  addFromFiles,
  createImageFile,
  fetchUploadedNames,
  getScreenCard,
  readCardColor,
} from "./support/add-screens";
import { expect, test as base } from "./support/fixtures";

const SETTINGS = ["Account", "Notifications", "Privacy", "Storage and data", "Log out"].map(
  (name) => createRow(name),
);
const ALERTS = [
  createButton("Mute all"),
  ...["Email", "Push", "Sounds"].map((name) => createSwitch(name)),
];

const renderBlocks = async (blocks) => (await renderLayout({ blocks })).image;

const test = base.extend({
  /** An empty project, open on `page`. */
  async projectId({ page, admin }, use) {
    const projectId = await createProject(admin);
    await page.goto(`${admin.serverUrl}/project/${projectId}`);
    await expect(page.getByRole("button", { name: "Add from files" })).toBeVisible();
    await use(projectId);
  },
  /** Writes `filesByPath` to a new directory, and drops its top-level files and directories. */
  async dropFiles({ page, projectId: _projectId }, use, testInfo) {
    const session = await page.context().newCDPSession(page);
    let dropCount = 0;
    await use(async (filesByPath) => {
      const root = testInfo.outputPath(`drop-${dropCount++}`);
      for (const [path, content] of Object.entries(filesByPath)) {
        await mkdir(dirname(`${root}/${path}`), { recursive: true });
        await writeFile(
          `${root}/${path}`,
          content instanceof Uint8Array ? content : await renderImage(content),
        );
      }
      const files = [
        ...new Set(Object.keys(filesByPath).map((path) => `${root}/${path.split("/")[0]}`)),
      ];
      const data = { items: [], files, dragOperationsMask: 1 };
      for (const type of ["dragEnter", "dragOver", "drop"])
        await session.send("Input.dispatchDragEvent", { type, x: 700, y: 500, data });
    });
  },
});

const getUpdateButton = (page) => page.getByRole("button", { name: "Update", exact: true });

test("after a second export one hotspot follows its row, and one whose row is gone is kept by hand @touch @journey", async ({
  page,
  admin,
  press,
  projectId,
}) => {
  const first = await renderLayout({ blocks: SETTINGS });
  const second = await renderLayout({ blocks: [createBanner(), ...SETTINGS.slice(1)] });
  const screen = await addScreen(admin, projectId, { name: "Settings", image: first.image });
  const [logOut, account] = ["Log out", "Account"].map((name) =>
    buildHotspot(screen.id, { ...first.rects[name], targetType: "back" }),
  );
  await sendEdits(admin, projectId, [logOut, account]);
  await expect(getScreenCard(page, "Settings")).toBeVisible();
  const fetchHotspot = async ({ id }) =>
    (await fetchProject(admin, projectId)).hotspots.find((hotspot) => hotspot.id === id);

  await addFromFiles(page, press, [createImageFile("Settings (1).png", second.image)]);
  await press(getUpdateButton(page));
  await expect(page.getByRole("img", { name: "1 to check" })).toBeVisible({ timeout: 30_000 });
  expect(isOnControl(await fetchHotspot(logOut), second.rects["Log out"])).toBe(true);

  await press(page.getByRole("button", { name: /^\d+ to check$/ }));
  await press(page.getByText("Move, keep or delete the hotspot"));
  await press(page.getByRole("button", { name: "Keep here" }));
  await expect
    .poll(() => fetchHotspot(account))
    .toMatchObject({ ...first.rects.Account, needsCheck: false });
});

test("folders become sections, and each folder's update reaches its own screen @mouse", async ({
  page,
  admin,
  projectId,
  dropFiles,
}) => {
  async function fetchHeightsByPath() {
    const { screens, sections } = await fetchProject(admin, projectId);
    const getPath = ({ name, sectionId }) =>
      `${sections.find(({ id }) => id === sectionId).name}/${name}`;
    return Object.fromEntries(screens.map((screen) => [getPath(screen), screen.height]));
  }
  await dropFiles({
    "first/Cart/1 Empty.png": { height: 801 },
    "first/Search/1 Empty.png": { height: 802 },
  });
  await expect.poll(fetchHeightsByPath).toEqual({ "Cart/1 Empty": 801, "Search/1 Empty": 802 });

  await dropFiles({ "Search/1 Empty.png": { height: 812 } });
  await getUpdateButton(page).click();
  await dropFiles({ "Cart/1 Empty.png": { height: 811 } });
  await expect(page.getByText("In Cart · Cart/1 Empty.png")).toBeVisible();
  await getUpdateButton(page).click();

  await expect.poll(fetchHeightsByPath).toEqual({ "Cart/1 Empty": 811, "Search/1 Empty": 812 });
});

test("several scales in one drop make one screen, from the largest file @mouse", async ({
  admin,
  projectId,
  dropFiles,
}) => {
  await dropFiles({
    "Home.png": { width: 39, height: 84 },
    "Home@3x.png": { width: 117, height: 252 },
    "Home@2x.png": { width: 78, height: 168 },
  });
  await expect
    .poll(async () => (await fetchProject(admin, projectId)).screens)
    .toMatchObject([{ name: "Home", width: 117 }]);
});

test("a ZIP is unpacked @mouse", async ({ page, admin, projectId, dropFiles }) => {
  const archive = zipSync({
    "Home.png": await renderImage({ color: "red" }),
    "Cart.png": await renderImage(),
  });
  await dropFiles({ "screens.zip": archive });
  await expect.poll(() => fetchUploadedNames(admin, projectId)).toEqual(["Cart", "Home"]);
  await expect.poll(() => readCardColor(page, "Home")).toBe("red");
});

test("of two screens with a file's name, the one with its picture is updated @mouse", async ({
  page,
  admin,
  projectId,
  dropFiles,
}) => {
  for (const [name, blocks] of [
    ["Alerts", ALERTS],
    ["Settings", SETTINGS],
  ]) {
    const section = buildCreate("section", { projectId, name });
    await sendEdits(admin, projectId, [section]);
    await addScreen(admin, projectId, {
      name: "Main",
      sectionId: section.id,
      image: await renderBlocks(blocks),
    });
  }
  await expect(page.getByRole("button", { name: "Main", exact: true })).toHaveCount(2);

  await dropFiles({ "Main.png": await renderBlocks([createBanner(), ...SETTINGS]) });

  await expect(page.getByRole("dialog")).toContainText(
    /In Settings · Main.pngMatched by its image/,
  );
});

test("a renamed frame is new by default, and updates its screen on request @touch", async ({
  page,
  admin,
  press,
  projectId,
}) => {
  await addScreen(admin, projectId, { name: "Settings", image: await renderBlocks(SETTINGS) });
  await expect(getScreenCard(page, "Settings")).toBeVisible();
  await addFromFiles(page, press, [
    createImageFile("Preferences.png", await renderBlocks([createBanner(), ...SETTINGS])),
  ]);
  await expect(page.getByRole("dialog").getByRole("status")).toHaveText("1 new");
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await press(page.getByRole("button", { name: "Update that screen: Settings" }));
  await press(getUpdateButton(page));

  await expect
    .poll(async () => (await fetchProject(admin, projectId)).screens)
    .toMatchObject([{ name: "Settings", sourceName: "Preferences.png" }]);
});

test("a file can be matched to another screen @touch", async ({
  page,
  admin,
  press,
  projectId,
}) => {
  for (const name of ["Home", "Cart"]) await addScreen(admin, projectId, { name });
  await expect(getScreenCard(page, "Cart")).toBeVisible();
  await addFromFiles(page, press, [createImageFile("Home.png", { color: "red" })]);

  await press(page.getByRole("button", { name: "Change match: Home.png" }));
  await press(page.getByRole("radio", { name: "Cart" }));
  await press(getUpdateButton(page));

  await expect.poll(() => readCardColor(page, "Cart")).toBe("red");
});
