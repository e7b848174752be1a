import { createProject } from "../support/content";
import { addScreen } from "../support/images";
import { expect, test } from "./support/fixtures";

/** Leaves room in 900 kB for the font, a project of 300 screens and a screen's image at 3x. */
const MAX_EDITOR_SCRIPT_BYTES = 665_000;

test("the app's frame shows before its code has loaded @mouse", async ({ page, admin }) => {
  await page.route("**/index-*.js", (route) => route.abort());

  await page.goto(admin.serverUrl);

  await expect(page.getByRole("progressbar", { name: "Opening Taptrail" })).toBeVisible();
  await expect(page.locator("#startup-frame .sidebar")).toBeVisible();
});

test("no frame is blank between the startup frame and the page @touch", async ({ page, admin }) => {
  await page.addInitScript(() => {
    globalThis.blankFrameCount = 0;
    requestAnimationFrame(function countBlankFrames() {
      const hasContent = document.querySelector("[role=progressbar], [role=main]");
      if (document.getElementById("root") && !hasContent) globalThis.blankFrameCount++;
      requestAnimationFrame(countBlankFrames);
    });
  });

  await page.goto(`${admin.serverUrl}/project/${await createProject(admin, "Checkout")}`);
  await expect(page).toHaveTitle(/Checkout/);

  expect(await page.evaluate(() => globalThis.blankFrameCount)).toBe(0);
});

test("a link to the editor loads only what it needs before its image @touch", async ({
  page,
  admin,
}) => {
  const projectId = await createProject(admin);
  const screen = await addScreen(admin, projectId);
  await page.route("**/tile-0", () => {});
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await page.goto(`${admin.serverUrl}/project/${projectId}/screen/${screen.id}`);
  await expect(page.getByRole("button", { name: "Share" })).toBeVisible();

  const scriptByteCount = await page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .filter(({ name }) => name.endsWith(".js"))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  );
  expect(scriptByteCount).toBeLessThan(MAX_EDITOR_SCRIPT_BYTES);
  expect(requestedUrls.filter((url) => url.endsWith("/screen-readings"))).toEqual([]);
});

test("only the scripts that names are written in have their font downloaded @touch", async ({
  page,
  admin,
}) => {
  await createProject(admin, "Корзина 購物車");
  const subsets = new Set();
  page.on("request", (request) => {
    if (request.resourceType() === "font")
      subsets.add(/inter-([a-z-]+)-wght/.exec(request.url())?.[1]);
  });

  await page.goto(admin.serverUrl);
  await expect(page.getByText("Корзина 購物車")).toBeVisible();

  await expect.poll(() => subsets).toEqual(new Set(["latin", "cyrillic"]));
});
