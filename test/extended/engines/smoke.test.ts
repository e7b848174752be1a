import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { By, Key } from "selenium-webdriver";
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import {
  BUTTON,
  buildLinkedScreens,
  ON_BUTTON,
  ON_NOTHING,
} from "../../browser/support/play-screens";
import { createAdmin } from "../../support/accounts";
import { createCommentLink, listThreads } from "../../support/comments";
import { fetchProject } from "../../support/content";
import { extractZip } from "../../support/exported-files";
import { createFindingsStudy } from "../../support/findings";
import { readLatestCode } from "../../support/mail";
import { createPlayProject, createShareLink } from "../../support/play-project";
import { createStudy, readWavSamples } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";
import { createEnginePage, locateControl, PLAY_SURFACE, retryUntilPassing } from "./engine-page";
import { ENGINE_NAMES, startEngine } from "./engines";

const SCREENSHOT_DIRECTORY = "test-results/engines";
const EDITOR_IMAGE = By.css('[aria-label^="Image of "]');
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const BASKET_COLOR = [0xfd, 0xe6, 0x8a];

const server = await useTestServer();
const admin = await createAdmin(server);

describe.each(ENGINE_NAMES)("%s", (engineName) => {
  let page: ReturnType<typeof createEnginePage>;

  beforeAll(async () => {
    const engine = await startEngine(engineName);
    page = createEnginePage(engine.driver);
    return engine.close;
  });

  afterEach(async ({ task }) => {
    if (task.result?.state !== "fail") return;
    await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
    const path = join(SCREENSHOT_DIRECTORY, `${engineName} ${task.name}.png`);
    await writeFile(path, await page.driver.takeScreenshot(), "base64");
    await page.driver.actions().clear();
  });

  async function openLink(screens) {
    const project = await createPlayProject(admin, screens);
    await page.driver.get((await createCommentLink(admin, project.projectId)).url);
    await page.expectScreen("Red");
    return project;
  }

  async function openAppPage(path: string) {
    await page.setSignedInUser(server.url, admin);
    await page.driver.get(server.url + path);
  }

  async function openEditor() {
    const project = await createPlayProject(admin, { Home: {}, Profile: {} });
    await openAppPage(`/project/${project.projectId}/screen/${project.screenIds.Home}`);
    return project;
  }

  const readSelectedText = () => page.driver.executeScript(() => String(getSelection()));

  /** Pastes by keyboard, because neither engine lets a script read the clipboard unasked. */
  async function readClipboard() {
    await page.driver.get("data:text/html,<input aria-label=Clipboard>");
    await page.clickControl("Clipboard");
    await page.driver.actions().keyDown(Key.CONTROL).sendKeys("v").keyUp(Key.CONTROL).perform();
    return page.driver.executeScript(() => document.activeElement.value);
  }

  test("a link opens a sheet over its screen", async () => {
    const { Red } = buildLinkedScreens({ isOverlay: true, overlayKind: "sheet" });
    await openLink({ Red, Blue: { image: { color: "blue", height: 300 } } });

    await page.click(PLAY_SURFACE, ON_BUTTON);
    await page.expectScreen("Blue");
    await page.expectColor(PLAY_SURFACE, ON_NOTHING, BLUE);
    await page.click(PLAY_SURFACE, [0.5, 0.2]);

    await page.expectColor(PLAY_SURFACE, ON_NOTHING, RED);
  });

  test("a link follows a swipe", async () => {
    await openLink(buildLinkedScreens({ trigger: "swipe-left", transition: "slide-left" }));

    await page.drag(PLAY_SURFACE, [0.78, 0.45], [0.05, 0.45]);

    await page.expectScreen("Blue");
    await page.expectColor(PLAY_SURFACE, ON_NOTHING, BLUE);
  });

  test("a visitor pins a comment on a link", async () => {
    const { projectId } = await openLink(buildLinkedScreens());

    await page.clickControl("Comment");
    await page.click(PLAY_SURFACE, [0.3, 0.6]);
    await page.typeText("Add a comment", "Larger");
    await page.typeText("Your name", "Visitor");
    await page.clickControl("Post");

    await retryUntilPassing(async () =>
      expect(await listThreads(admin, projectId)).toMatchObject([
        { x: expect.closeTo(0.3), y: expect.closeTo(0.6), text: "Larger" },
      ]),
    );
  });

  test("the ZIP plays from disk", async () => {
    const { projectId } = await createPlayProject(admin, buildLinkedScreens());
    const { bytes } = await admin.request("GET", `/projects/${projectId}/export.zip`);
    const outputDirectory = await mkdtemp(join(tmpdir(), "taptrail-zip-"));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    await page.driver.get(
      pathToFileURL(join(extractZip(bytes, outputDirectory), "index.html")).href,
    );
    await page.expectScreen("Red");

    await page.click(PLAY_SURFACE, ON_BUTTON);

    await page.expectColor(PLAY_SURFACE, ON_NOTHING, BLUE);
  });

  test("a tester completes a task with voice", async () => {
    const study = await createStudy(admin);
    const readSession = async () =>
      (await admin.request("GET", `/tests/${study.testId}/sessions`)).body.items[0];
    await page.driver.get(study.link);
    await page.clickControl("Start");
    await page.clickControl("Allow voice");

    await page.click(PLAY_SURFACE, [0.5, 0.955]);
    await page.expectColor(PLAY_SURFACE, ON_NOTHING, BASKET_COLOR);
    await retryUntilPassing(async () => {
      const audio = await admin.request("GET", `/sessions/${(await readSession()).id}/audio`);
      expect(audio.status).toBe(200);
      expect(readWavSamples(audio.bytes).some((sample) => sample > 500)).toBe(true);
    });
    await page.click(PLAY_SURFACE, [0.5, 0.15]);
    await page.expectText("You got there!");
    await page.clickControl("Finish");

    await page.expectText("Thanks");
    await retryUntilPassing(async () =>
      expect(await readSession()).toMatchObject({ completed: true, consentVoice: true }),
    );
  });

  test("a report shows its headline and loads its images", async () => {
    const { testId } = await createFindingsStudy(admin);

    await page.driver.get((await admin.request("POST", `/tests/${testId}/report`)).body.url);

    await page.expectText("“Find help” stopped 2 of 3.");
    const imageWidth = await page.driver.executeScript(async () => {
      const [image] = document.images;
      image.scrollIntoView();
      await image.decode();
      return image.naturalWidth;
    });
    expect(imageWidth).toBeGreaterThan(0);
  });

  test("a member signs in by code", async () => {
    const { email } = (await createAdmin(server)).user;
    await page.setSignedInUser(server.url, null);
    await page.driver.get(server.url);

    await page.typeText("Email", email + Key.ENTER);
    await page.expectText("Check your email");
    await page.typeText("8-digit code", readLatestCode(server, email));

    await page.expectText("No projects yet");
  });

  test("a drag and a pick link two screens", async () => {
    const { projectId, screenIds } = await openEditor();
    const { x, y, w, h } = BUTTON;

    await page.drag(EDITOR_IMAGE, [x, y], [x + w, y + h]);
    expect(await readSelectedText()).toBe("");
    await page.click(By.css('[aria-label="Target screen"] [role=radio][aria-label=Profile]'));

    await retryUntilPassing(async () =>
      expect((await fetchProject(admin, projectId)).hotspots).toMatchObject([
        { x: expect.closeTo(x, 1), h: expect.closeTo(h, 1), targetId: screenIds.Profile },
      ]),
    );
  });

  test("a right click in the editor opens only the editor's menu", async () => {
    await openEditor();
    await page.driver.executeScript(() =>
      addEventListener("contextmenu", (event) => (window.menuEvent = event), true),
    );

    await page.rightClick(EDITOR_IMAGE);

    await page.findElement(By.css("[role=menu]"));
    expect(await page.driver.executeScript(() => window.menuEvent.defaultPrevented)).toBe(true);
  });

  test("dragging a card by its caption selects no text", async () => {
    const { projectId } = await createPlayProject(admin, { Home: {}, Profile: {}, Basket: {} });
    await openAppPage(`/project/${projectId}`);

    await page.holdDrag(
      await page.resolvePoint(locateControl("Home"), [0.1, 0.95]),
      await page.resolvePoint(locateControl("Basket"), [0.9, 0.95]),
    );
    const selectedText = await readSelectedText();
    await page.releaseButton();

    expect(selectedText).toBe("");
    await retryUntilPassing(async () =>
      expect((await fetchProject(admin, projectId)).screens.at(-1).name).toBe("Home"),
    );
  });

  test("Create link copies an address that arrives after the press", async () => {
    const { projectId } = await createPlayProject(admin, { Home: {} });
    await openAppPage(`/project/${projectId}`);

    await page.clickControl("Share");
    await page.clickControl("Create link");

    await page.expectText("Link created and copied");
    const { items } = (await admin.request("GET", `/projects/${projectId}/share-links`)).body;
    expect(await readClipboard()).toBe(items[0].url);
  });

  test("Copy puts a link on the clipboard", async () => {
    const { projectId } = await createPlayProject(admin, { Home: {} });
    const { url } = await createShareLink(admin, projectId);
    await openAppPage(`/project/${projectId}`);

    await page.clickControl("Share");
    await page.clickControl("Copy");

    expect(await readClipboard()).toBe(url);
  });
});
