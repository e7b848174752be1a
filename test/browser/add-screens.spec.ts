import { LIMITS } from "@taptrail/protocol/limits";
import { images } from "@taptrail/server/media/tables";
import { eq } from "drizzle-orm";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen, buildUpdate } from "../support/edits";
import { postImage, renderImage, uploadImage } from "../support/images";
import {
  chooseFiles,
  createImageFile,
  fetchUploadedNames,
  getScreenCard,
  readCardColor,
} from "./support/add-screens";
import { expect, test as base } from "./support/fixtures";

const test = base.extend({
  /** An empty project, open on `page`. */
  async projectId({ page, admin }, use) {
    const projectId = await createProject(admin);
    await page.goto(`${admin.serverUrl}/project/${projectId}`);
    await expect(page.getByRole("button", { name: "Add from files" })).toBeVisible();
    await use(projectId);
  },
  async addFirstFiles({ page, press, projectId: _projectId }, use) {
    const button = page.getByRole("button", { name: "Add from files" });
    await use((files) => chooseFiles(page, files, () => press(button)));
  },
});

/** A PNG whose damage only a full decode finds. */
async function renderCorruptPng() {
  const bytes = await renderImage();
  return bytes.fill(7, 200, 400);
}

test("three gallery images become three screens, and the first is the start screen @journey", async ({
  page,
  admin,
  press,
}) => {
  await page.goto(`${admin.serverUrl}/org/${admin.orgId}`);
  await press(page.getByRole("main").getByRole("button", { name: "Create", exact: true }));
  await page.getByRole("textbox", { name: "Name" }).fill("Checkout");
  await page.keyboard.press("Enter");
  const files = [
    createImageFile("Step 10.png", { color: "blue" }),
    createImageFile("Step 2@2x.png", { color: "lime", width: 780, height: 1688 }),
    createImageFile("Step 1.JPG", { color: "red" }),
  ];

  await chooseFiles(page, files, () =>
    press(page.getByRole("button", { name: "Add from gallery" })),
  );

  const projectId = new URL(page.url()).pathname.split("/")[2];
  await expect
    .poll(() => fetchUploadedNames(admin, projectId))
    .toEqual(["Step 1", "Step 2", "Step 10"]);
  await expect(page.getByRole("region", { name: "Screens" })).toContainText(
    /Step 1Start.*Step 2.*Step 10/,
  );
  await expect.poll(() => readCardColor(page, "Step 1")).toBe("red");
  await expect.poll(() => readCardColor(page, "Step 2")).toBe("lime");
  await expect.poll(() => readCardColor(page, "Step 10")).toBe("blue");
});

test("each bad file is refused by name and cause, and the rest are added @touch", async ({
  page,
  admin,
  projectId,
  addFirstFiles,
}) => {
  const png = await renderImage();
  await addFirstFiles([
    createImageFile("Cut.png", png.subarray(0, -200)),
    createImageFile("Good.png", png),
    createImageFile("Heavy.png", Buffer.concat([png], LIMITS.imageBytes + 1)),
    createImageFile("Notes.png", Buffer.from("plain text")),
  ]);

  const sheet = page.getByRole("dialog", { name: "3 files weren't added" });
  await expect(sheet.getByRole("alert")).toHaveText([
    /^“Cut.png” is cut short/,
    /^“Heavy.png” is over 20 MB/,
    /^“Notes.png” isn't a PNG or JPG/,
  ]);
  await expect.poll(() => fetchUploadedNames(admin, projectId)).toEqual(["Good"]);
});

for (const [eventType, fileName, expectedName] of [
  ["drop", "Cart@3x.png", "Cart"],
  ["paste", "image.png", "Screen 1"],
]) {
  test(`a ${eventType} adds a screen @mouse`, async ({ page, admin, projectId }) => {
    await page.evaluate(
      ([type, name, bytes]) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(bytes)], name));
        const options = { bubbles: true, dataTransfer: transfer, clipboardData: transfer };
        document.body.dispatchEvent(
          new (type === "drop" ? DragEvent : ClipboardEvent)(type, options),
        );
      },
      [eventType, fileName, [...(await renderImage())]],
    );
    await expect.poll(() => fetchUploadedNames(admin, projectId)).toEqual([expectedName]);
  });
}

test("an unsent image is shown from its local copy after a reload, until Retry sends it @touch", async ({
  page,
  admin,
  press,
  projectId,
  addFirstFiles,
}) => {
  const json = { code: "rate_limited", message: "Wait", retryAfter: 3600 };
  await page.route("**/media", (route) => route.fulfill({ status: 429, json }));
  await addFirstFiles([createImageFile("Home.png", { color: "red" })]);
  await expect(getScreenCard(page, "Home")).toBeVisible();

  await page.reload();
  await expect.poll(() => readCardColor(page, "Home")).toBe("red");
  const retryButton = page.getByRole("button", { name: "Retry" });
  await expect(retryButton).toBeVisible();
  await page.unroute("**/media");
  await press(retryButton);

  await expect.poll(() => fetchUploadedNames(admin, projectId)).toEqual(["Home"]);
});

test('a teammate\'s screen says "Uploading" until its image arrives @mouse', async ({
  page,
  admin,
  projectId,
}) => {
  const edit = buildScreen(projectId, { name: "Home" });
  await sendEdits(admin, projectId, [edit]);
  await expect(getScreenCard(page, "Home")).toHaveText("Uploading");

  await postImage(admin, await renderImage({ color: "blue" }), { key: edit.payload.imageKey });

  await expect.poll(() => readCardColor(page, "Home")).toBe("blue");
});

/** Adds the screen "Linked", which gets a hotspot before the server sees `image`. */
async function addLinkedScreen({ page, admin, projectId, addFirstFiles }, image) {
  const heldRoutes = [];
  await page.route("**/media", (route) => heldRoutes.push(route));
  await addFirstFiles([createImageFile("Home.png", image)]);
  await expect.poll(async () => (await fetchProject(admin, projectId)).screens).toHaveLength(1);
  const [screen] = (await fetchProject(admin, projectId)).screens;
  await sendEdits(admin, projectId, [
    buildHotspot(screen.id),
    buildUpdate("screen", screen.id, { name: "Linked" }),
  ]);
  await expect(getScreenCard(page, "Linked")).toBeVisible();
  await heldRoutes[0].continue();
  await page.unroute("**/media");
}

test("a screen with hotspots says so when the storage had no room for its image @mouse", async ({
  page,
  server,
  admin,
  projectId,
  addFirstFiles,
}) => {
  // Ten images of 2 GB fill the default quota.
  await Promise.all(Array.from({ length: 10 }, () => uploadImage(admin)));
  await server.context.database
    .update(images)
    .set({ byteCount: 2e9 })
    .where(eq(images.orgId, admin.orgId));

  await addLinkedScreen({ page, admin, projectId, addFirstFiles }, { color: "red" });

  await expect(page.getByText("Storage was full")).toBeVisible();
});

test("a screen with hotspots asks for another image when the server refuses its own @mouse", async ({
  page,
  admin,
  projectId,
  addFirstFiles,
}) => {
  await addLinkedScreen({ page, admin, projectId, addFirstFiles }, await renderCorruptPng());

  await expect(page.getByText("“Home.png” is cut short or damaged")).toBeVisible();
  await expect(page.getByText("Needs another image")).toBeVisible();
  await page.getByRole("button", { name: "Choose" }).click();
  await chooseFiles(page, [createImageFile("Fixed.png")], () =>
    page.getByRole("menuitem", { name: "Replace from files" }).click(),
  );

  await expect.poll(() => fetchUploadedNames(admin, projectId)).toEqual(["Linked"]);
});
