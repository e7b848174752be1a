import { createEmitter } from "@taptrail/client/emitter";
import { UnreachableError } from "@taptrail/client/transport/backend";
import { ApiError } from "@taptrail/protocol/errors";
import pLimit from "p-limit";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { buildHotspot } from "../support/edits";
import { createMediaDevice } from "./support/media-device";

const HOUR_MS = 60 * 60 * 1000;
const ALL_BACKOFFS_MS = 15_000;
const UPLOADED_SCREEN = { placeholder: expect.any(String) };
const TEXT_BYTES = Buffer.from("not an image");

let device;

beforeEach(async () => {
  vi.useFakeTimers();
  device = await createMediaDevice();
  setInterval(device.server.sendHeartbeats, 10_000);
  return () => vi.useRealTimers();
});

async function addScreenThatFails(error = new UnreachableError()) {
  const app = await device.openApp();
  device.interceptUpload.mockRejectedValue(error);
  const screen = await app.addScreen();
  await vi.advanceTimersByTimeAsync(ALL_BACKOFFS_MS);
  return { app, screen };
}

describe("a delivered upload", () => {
  test("completes its screen", async () => {
    const app = await device.openApp();
    await app.addScreen();
    await app.waitForUploads();
    expect(await device.fetchScreens()).toMatchObject([UPLOADED_SCREEN]);
  });

  test("has its local copy replaced by cached renditions", async () => {
    const app = await device.openApp();
    const { imageKey } = await app.addScreen();
    await app.waitForUploads();
    expect((await device.files.listFiles("")).map(({ path }) => path)).toEqual([
      `cache/${imageKey}/thumbnail.webp`,
      `cache/${imageKey}/tile-0.webp`,
    ]);
  });
});

describe("a failing upload", () => {
  test("is retried after 1, 2, 4 and 8 seconds, and no more", async () => {
    const app = await device.openApp();
    const [startTime, attemptTimes] = [Date.now(), []];
    device.interceptUpload.mockImplementation(async () => {
      attemptTimes.push(Date.now() - startTime);
      throw new UnreachableError();
    });
    await app.addScreen();
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000]);
  });

  test("waits for as long as a 429 says", async () => {
    await addScreenThatFails(new ApiError("rate_limited", "Wait", { retryAfter: 30 }));
    expect(device.interceptUpload).toHaveBeenCalledTimes(1);
  });

  test("reports the server's message once, after its last attempt", async () => {
    await addScreenThatFails(new ApiError("unavailable", "The server couldn't store “a.png”."));
    expect(device.onFailure.mock.calls).toEqual([["The server couldn't store “a.png”."]]);
  });

  test("does not delay its screen's edit", async () => {
    await addScreenThatFails();
    expect(await device.fetchScreens()).toMatchObject([{ placeholder: null }]);
  });

  test.each([
    ["Retry", (app) => app.uploads.retryNow()],
    ["a reconnection", (app) => app.client.connected.emit()],
  ])("is sent after %s", async (_title, resumeSending) => {
    const { app } = await addScreenThatFails();
    device.interceptUpload.mockReset();
    resumeSending(app);
    await app.waitForUploads();
    expect(await device.fetchScreens()).toMatchObject([UPLOADED_SCREEN]);
  });

  test.each([
    ["an outage", new UnreachableError()],
    ["a 401", new ApiError("unauthorized", "Sign in to continue")],
  ])("survives %s and a restart", async (_title, error) => {
    const { app } = await addScreenThatFails(error);
    app.close();
    device.interceptUpload.mockReset();
    await (await device.openApp()).waitForUploads();
    expect(await device.fetchScreens()).toMatchObject([UPLOADED_SCREEN]);
  });

  test("keeps its file when the image cache is cleared", async () => {
    const { app, screen } = await addScreenThatFails();
    await app.imageCache.clear();
    expect(await app.uploads.findLocalUri(screen.imageKey)).toBe(
      `memory://uploads/${screen.imageKey}.png`,
    );
  });
});

describe("a refused upload", () => {
  test("is reported with its file name and cause", async () => {
    await addScreenThatFails(new ApiError("forbidden", "Only editors and admins can do this"));
    expect(device.onFailure.mock.calls).toEqual([
      ["“a.png” wasn't uploaded. Only editors and admins can do this"],
    ]);
  });

  test("removes its new screen while the rest of the batch goes on", async () => {
    const app = await device.openApp();
    await app.addScreen(TEXT_BYTES);
    const { id } = await app.addScreen();
    await app.waitForUploads();
    await expect.poll(device.fetchScreens).toMatchObject([{ id, ...UPLOADED_SCREEN }]);
  });

  test("keeps a screen that has gained a hotspot", async () => {
    const app = await device.openApp();
    device.interceptUpload.mockRejectedValueOnce(new UnreachableError());
    const { id, scope } = await app.addScreen(TEXT_BYTES);
    app.client.dispatch(scope, [buildHotspot(id)]);
    await app.waitForUploads();
    await vi.advanceTimersByTimeAsync(0);
    expect(await device.fetchScreens()).toMatchObject([{ id, placeholder: null }]);
  });
});

test("of two tabs, only one sends an upload", async () => {
  const locks = { edits: pLimit(1), uploads: pLimit(1) };
  const [firstInbox, secondInbox] = [createEmitter(), createEmitter()];
  const createTab = (inbox, otherInbox) => ({
    runExclusive: (lockName, run) => locks[lockName](run),
    broadcast: otherInbox.emit,
    subscribe: inbox.subscribe,
  });
  const firstApp = await device.openApp(createTab(firstInbox, secondInbox));
  const secondApp = await device.openApp(createTab(secondInbox, firstInbox));

  await firstApp.addScreen();
  await Promise.all([firstApp.waitForUploads(), secondApp.waitForUploads()]);

  expect(device.interceptUpload).toHaveBeenCalledTimes(1);
});

describe("a day-old file", () => {
  const PATH = "uploads/0123456789abcdef.png";

  beforeEach(async () => {
    await device.files.writeFile(PATH, { bytes: TEXT_BYTES, mediaType: "image/png" });
    vi.setSystemTime(Date.now() + 25 * HOUR_MS);
  });

  test("is deleted when no record refers to it", async () => {
    await device.openApp();
    expect(await device.files.hasFile(PATH)).toBe(false);
  });

  test("is kept when its record has an unknown format", async () => {
    device.storage.entries.set("upload/0123456789abcdef", '{"format":2}');
    await device.openApp();
    expect(await device.files.hasFile(PATH)).toBe(true);
  });
});
