import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";
import { createWebAppHandler } from "@taptrail/server/http/web-app";
import { WEB_APP_DIRECTORY } from "@taptrail/server/paths";
import express from "express";
import { listenOnLoopback } from "../../dev/listen";
import { createProject } from "../support/content";
import { readPdfPages } from "../support/exported-files";
import { addScreen } from "../support/images";
import { expect } from "./support/fixtures";
import { test } from "./support/projects-page";

test.use({ serviceWorkers: "allow" });

function waitForServiceWorker(page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");
}

test("the app reloads offline and opens a page that it had not loaded @mouse @journey", async ({
  page,
  admin,
  context,
  projectsPage,
}) => {
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);
  await waitForServiceWorker(page);
  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");

  await context.setOffline(true);
  await page.reload();

  await expect(projectsPage.getButton("Checkout")).toBeVisible();
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(page).toHaveTitle(/^Settings/);
  expect(
    await page.evaluate(async () => (await document.fonts.load("1em Inter_600SemiBold")).length),
  ).toBe(1);
});

test("a PDF exports offline from cached images @mouse", async ({ page, admin, context }) => {
  const projectId = await createProject(admin);
  await addScreen(admin, projectId);
  const tileDownload = page.waitForResponse(/tile-0/);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await (await tileDownload).finished();
  await waitForServiceWorker(page);
  await context.setOffline(true);
  const downloadEvent = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export" }).click();
  await page.getByRole("radio", { name: "PDF" }).click();
  await page.getByRole("button", { name: "Export PDF" }).click();

  expect(readPdfPages(await (await downloadEvent).path())).toHaveLength(1);
});

test("API responses and public pages bypass it @mouse", async ({ page, admin, projectsPage }) => {
  await projectsPage.open(admin);
  await waitForServiceWorker(page);

  for (const path of ["/s/unknown", "/t/unknown", "/orgs", "/health"]) {
    const response = await page.goto(admin.serverUrl + path);
    expect(response.fromServiceWorker(), path).toBe(false);
  }
});

test("a warm start shows a screen while the network never answers @touch", async ({
  page,
  admin,
  context,
}) => {
  const projectId = await createProject(admin);
  const screen = await addScreen(admin, projectId);
  const image = page.locator('img[src^="blob:"]');
  await page.goto(`${admin.serverUrl}/project/${projectId}/screen/${screen.id}`);
  await expect(image).toBeVisible();
  await waitForServiceWorker(page);
  await context.route("**/*", () => {});

  await page.reload();

  await expect(image).toBeVisible();
});

/** Serves the built app, and after `deployRelease` one with a further script that sets `isNewRelease`. */
async function startReleaseServer() {
  const readBuiltFile = (name) => readFile(join(WEB_APP_DIRECTORY, name), "utf8");
  const scriptUrl = "/_expo/static/js/web/new-release.js";
  const html = (await readBuiltFile("index.html")).replace(
    "</head>",
    `<script src="${scriptUrl}"></script></head>`,
  );
  const worker = (await readBuiltFile("service-worker.js")).replace(
    '{url:"/index.html",revision:"',
    `{url:"${scriptUrl}",revision:null},$&new`,
  );
  const newFiles = express.Router();
  const server = createServer(express().use(newFiles, createWebAppHandler(WEB_APP_DIRECTORY)));
  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server.unref())}`,
    deployRelease() {
      newFiles.get("/index.html", (_request, response) => response.send(html));
      newFiles.get("/service-worker.js", (_request, response) => response.type("js").send(worker));
      newFiles.get(scriptUrl, (_request, response) =>
        response.type("js").send("isNewRelease = true"),
      );
    },
    stop: () => server.close().closeAllConnections(),
  };
}

test("a release that was downloaded in the background runs at the next start, also offline @mouse", async ({
  page,
}) => {
  const server = await startReleaseServer();
  await page.goto(server.url);
  await waitForServiceWorker(page);
  server.deployRelease();
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((self) => void self.update());
  await expect.poll(() => registration.evaluate(({ waiting }) => waiting?.state)).toBe("installed");
  server.stop();

  await page.reload();

  await expect(page).toHaveTitle(/^Sign in/);
  expect(await page.evaluate(() => globalThis.isNewRelease)).toBe(true);
});
