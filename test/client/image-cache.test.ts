import { createServer } from "node:http";
import { createDownloader } from "@taptrail/client/images/download-rendition";
import { UnreachableError } from "@taptrail/client/transport/backend";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { listenOnLoopback } from "../../dev/listen";
import { createProject } from "../support/content";
import { createMediaDevice } from "./support/media-device";

let device;
let app;
/** On the server, and not in the cache. */
let image;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  device = await createMediaDevice();
  app = await device.openApp();
  image = await app.addScreen();
  await app.waitForUploads();
  await app.imageCache.clear();
  device.download.mockClear();
  return () => vi.useRealTimers();
});

test("concurrent loads of one rendition share a download", async () => {
  await Promise.all([1, 2, 3].map(() => app.imageCache.loadUri(image.imageKey, "tile-0")));
  expect(device.download).toHaveBeenCalledTimes(1);
});

test("a prefetched image loads offline after a restart", async () => {
  await app.imageCache.prefetchImages([image]);
  app.close();
  device.server.faults.fault = "unreachable";
  const { imageCache } = await device.openApp();
  expect(await imageCache.loadUri(image.imageKey, "tile-0")).toBe(
    `memory://cache/${image.imageKey}/tile-0.webp`,
  );
});

test("a prefetch downloads only what is missing", async () => {
  await app.imageCache.loadUri(image.imageKey, "thumbnail");
  await app.imageCache.prefetchImages([image]);
  expect(device.download.mock.calls.map(([, name]) => name)).toEqual(["thumbnail", "tile-0"]);
});

test("a failed download is attempted again by the next load", async () => {
  device.download.mockRejectedValueOnce(new UnreachableError());
  await expect(app.imageCache.loadUri(image.imageKey, "tile-0")).rejects.toThrow(UnreachableError);
  expect(await app.imageCache.loadUri(image.imageKey, "tile-0")).toMatch(/^memory:/);
});

test("a picture still loads when the disk is full", async () => {
  vi.spyOn(device.files, "writeFile").mockRejectedValue(new Error("QuotaExceededError"));
  expect(await app.imageCache.loadUri(image.imageKey, "tile-0")).toBe(
    `data:image/webp;base64,${btoa("tile-0")}`,
  );
});

test("an image is shown from memory while it is still being written", async () => {
  device.files.createMemoryUri = (path) => `blob:${path}`;
  vi.spyOn(device.files, "writeFile").mockReturnValue(new Promise(() => {}));
  expect(await app.imageCache.loadUri(image.imageKey, "tile-0")).toBe(
    `blob:cache/${image.imageKey}/tile-0.webp`,
  );
});

test("a prefetch waits for a requested image", async () => {
  device.download.mockReturnValueOnce(new Promise(() => {}));
  void app.imageCache.loadUri(image.imageKey, "tile-0");
  void app.imageCache.prefetchImages([image]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(device.download.mock.calls.map(([, name]) => name)).toEqual(["tile-0"]);
});

test("the size is the sum of the cached renditions", async () => {
  await app.imageCache.prefetchImages([image]);
  expect(await app.imageCache.measureBytes()).toBe("thumbnail".length + "tile-0".length);
});

test("removal from an org evicts its images and keeps another org's", async () => {
  const { server, member, files } = device;
  const { id: orgId } = server.createOrg(member.user.id);
  const projectId = await createProject({ ...member, orgId });
  const otherImage = await app.addScreen(undefined, { orgId, projectId });
  await app.imageCache.prefetchImages([image, otherImage]);

  server.setRole(member.orgId, member.user.id, null);

  const listCachedPaths = async () => (await files.listFiles("cache")).map(({ path }) => path);
  await expect
    .poll(listCachedPaths)
    .toEqual(["thumbnail", "tile-0"].map((name) => `cache/${otherImage.imageKey}/${name}.webp`));
});

test("a captive portal's page is not taken for an image", async () => {
  const portal = createServer((_request, response) => response.end("<h1>Hotel Wi-Fi</h1>"));
  onTestFinished(() => void portal.close());
  const serverUrl = `http://127.0.0.1:${await listenOnLoopback(portal)}`;
  const download = createDownloader({ serverUrl, token: "token" });
  await expect(download(image.imageKey, "tile-0")).rejects.toThrow(UnreachableError);
});
