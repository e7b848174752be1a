import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import { createProject, sendEdits } from "../support/content";
import { buildHotspot } from "../support/edits";
import { extractZip, readPdfPages, renderPdfPage } from "../support/exported-files";
import { addScreen, getColorDistance, readPixel } from "../support/images";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { openExtractedZip, openZip } from "./support/open-players";
import { renderPhoneHtml } from "./support/phone-html";
import { definePlayScenarios } from "./support/play-scenarios";

const SCREENS = [
  { name: "Home -> Café", color: [255, 0, 0] },
  { name: "</svg><b>Tom & Jerry", color: [0, 255, 0] },
  { name: "設定画面 🎉", color: [0, 0, 255] },
];
const LINK_URL = "https://example.test/help_(faq";
const PICTURE_CENTER = [282, 297];

async function createThreeScreenProject(admin) {
  const projectId = await createProject(admin, "Cabin booking");
  const screens = [];
  for (const { name, color } of SCREENS)
    screens.push(await addScreen(admin, projectId, { name, image: { color: `rgb(${color})` } }));
  await sendEdits(admin, projectId, [
    buildHotspot(screens[0].id, { targetId: screens[2].id }),
    buildHotspot(screens[1].id, { targetType: "url", url: LINK_URL }),
  ]);
  return projectId;
}

async function openExportSheet({ page, admin, press, hasTouch }) {
  await page.goto(`${admin.serverUrl}/project/${await createThreeScreenProject(admin)}`);
  if (hasTouch) await press(page.getByRole("button", { name: "Project actions" }));
  await press(page.getByRole(hasTouch ? "menuitem" : "button", { name: "Export" }));
  await expect(page.getByRole("dialog", { name: "Export" })).toBeVisible();
}

async function downloadExport({ page, press }, format) {
  const downloadEvent = page.waitForEvent("download");
  await press(page.getByRole("radio", { name: format }));
  await press(page.getByRole("button", { name: `Export ${format}` }));
  return downloadEvent;
}

async function expectOnePagePerScreen(pdfPath) {
  expect(readPdfPages(pdfPath)).toEqual(SCREENS.map(({ name }) => expect.stringContaining(name)));
  for (const [index, { color }] of SCREENS.entries()) {
    const pixel = await readPixel(renderPdfPage(pdfPath, index + 1), ...PICTURE_CENTER);
    expect(getColorDistance(pixel, color)).toBeLessThan(8);
  }
}

/** For each page, the page numbers and URLs that its link annotations lead to. */
async function readLinkTargets(pdfPath) {
  const pdf = await PDFDocument.load(await readFile(pdfPath));
  const pageRefs = pdf.getPages().map((page) => page.ref);
  const readTarget = (annotationRef) => {
    const action = pdf.context.lookup(annotationRef).get(PDFName.of("A"));
    return (
      action.get(PDFName.of("URI"))?.decodeText() ??
      pageRefs.indexOf(action.get(PDFName.of("D")).get(0)) + 1
    );
  };
  return pdf.getPages().map((page) => page.node.Annots()?.asArray().map(readTarget) ?? []);
}

test("a project with 3 screens exports as a 3-page PDF @journey", async ({
  page,
  admin,
  press,
  hasTouch,
}) => {
  await openExportSheet({ page, admin, press, hasTouch });

  const download = await downloadExport({ page, press }, "PDF");

  expect(download.suggestedFilename()).toBe("Cabin booking.pdf");
  await expectOnePagePerScreen(await download.path());
});

test("hotspots and list entries are links in the PDF @mouse", async ({ page, admin, press }) => {
  await openExportSheet({ page, admin, press });

  const download = await downloadExport({ page, press }, "PDF");

  expect(await readLinkTargets(await download.path())).toEqual([[3, 3], [LINK_URL, LINK_URL], []]);
});

test("the phone's HTML prints as one page a screen @mouse", async ({ page, admin }, testInfo) => {
  const pdfPath = testInfo.outputPath("phone.pdf");
  await page.setContent(await renderPhoneHtml(admin, await createThreeScreenProject(admin)));

  await page.pdf({ path: pdfPath, format: "A4", landscape: true });

  await expectOnePagePerScreen(pdfPath);
});

test("the sheet downloads a ZIP that opens from disk @touch @journey", async ({
  page,
  admin,
  press,
  hasTouch,
}) => {
  await openExportSheet({ page, admin, press, hasTouch });

  const download = await downloadExport({ page, press }, "ZIP");
  await openExtractedZip(page, await readFile(await download.path()));

  expect(download.suggestedFilename()).toBe("Cabin booking.zip");
  await expect(page).toHaveTitle("Cabin booking");
});

test("index.html on its own says to unzip the export @mouse", async ({ page, admin }) => {
  const projectId = await createThreeScreenProject(admin);
  const { bytes } = await admin.request("GET", `/projects/${projectId}/export.zip`);
  const directory = extractZip(bytes, test.info().outputDir);
  await rm(join(directory, "player.js"));

  await page.goto(pathToFileURL(join(directory, "index.html")).href);

  await expect(page.getByRole("heading", { name: "Unzip this prototype first" })).toBeVisible();
});

test("a PDF is refused, with the reason, when canvas reading is blocked @mouse", async ({
  page,
  admin,
  press,
}) => {
  // Firefox returns random bytes under its fingerprinting protection.
  await page.addInitScript(() => {
    CanvasRenderingContext2D.prototype.getImageData = (_x, _y, width, height) =>
      new ImageData(crypto.getRandomValues(new Uint8ClampedArray(4 * width * height)), width);
  });
  await openExportSheet({ page, admin, press });

  await press(page.getByRole("radio", { name: "PDF" }));
  await press(page.getByRole("button", { name: "Export PDF" }));

  await expect(page.getByRole("alert")).toContainText("blocks access to canvas data");
});

test("Cancel aborts the download @mouse", async ({ page, admin, press }) => {
  await page.route("**/export.zip", () => {});
  await openExportSheet({ page, admin, press });
  await press(page.getByRole("button", { name: "Export ZIP" }));
  await expect(page.getByRole("progressbar", { name: "Export progress" })).toBeVisible();
  const requestFailure = page.waitForEvent("requestfailed");

  await press(page.getByRole("button", { name: "Cancel" }));

  expect((await requestFailure).url()).toMatch(/export\.zip$/);
  await expect(page.getByRole("button", { name: "Export ZIP" })).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a failed download says so in the sheet @mouse", async ({ page, admin, press }) => {
  await page.route("**/export.zip", (route) =>
    route.fulfill({ contentType: "text/html", body: "Hotel Wi-Fi" }),
  );
  await openExportSheet({ page, admin, press });

  await press(page.getByRole("button", { name: "Export ZIP" }));

  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("a PDF writer that fails to load says so in the sheet @mouse", async ({
  page,
  admin,
  press,
}) => {
  await openExportSheet({ page, admin, press });
  await page.route("**/pdf-worker-*.js", (route) => route.abort());

  await press(page.getByRole("radio", { name: "PDF" }));
  await press(page.getByRole("button", { name: "Export PDF" }));

  await expect(page.getByRole("dialog", { name: "Export" })).toContainText(
    "Can't reach the server",
  );
});

test("offline, the sheet explains that a ZIP needs a connection @mouse", async ({
  page,
  admin,
  press,
  context,
}) => {
  await openExportSheet({ page, admin, press });

  await context.setOffline(true);

  await expect(page.getByText("A ZIP needs a connection")).toBeVisible();
  await expect(page.getByRole("button", { name: "Export ZIP" })).toBeDisabled();
});

test.describe("the unzipped export, from disk with the network off @mouse", () => {
  definePlayScenarios(openZip);
});
