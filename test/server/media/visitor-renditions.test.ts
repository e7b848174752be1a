import { expect, test } from "vitest";
import { createAdmin, sendRequest } from "../../support/accounts";
import { createProject } from "../../support/content";
import { addScreen, getColorDistance, readPixel } from "../../support/images";
import { publishTest } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const AVIF_HEADERS = { Accept: "image/avif,image/webp,*/*;q=0.8" };

const server = await useTestServer({ encodesAvif: true });
const admin = await createAdmin(server);
const projectId = await createProject(admin);
const screen = await addScreen(admin, projectId, { image: { color: "rgb(200,60,40)" } });
const { linkToken } = await publishTest(admin, projectId, { startScreenId: screen.id });

function requestTile(headers) {
  const path = `/t/${linkToken}/media/${screen.imageKey}/tile-0`;
  return sendRequest(server.url, "GET", path, undefined, headers);
}

const requestMediaType = async (headers) =>
  (await requestTile(headers)).headers.get("Content-Type");
const waitForAvif = () => expect.poll(() => requestMediaType(AVIF_HEADERS)).toBe("image/avif");

const firstResponse = await requestTile(AVIF_HEADERS);

test("the first visitor gets WebP without waiting for an encoder", () => {
  expect(firstResponse.headers.get("Content-Type")).toBe("image/webp");
});

test("later visitors get an AVIF of the same picture", async () => {
  await waitForAvif();
  const pixel = await readPixel((await requestTile(AVIF_HEADERS)).bytes, 389, 843);
  expect(getColorDistance(pixel, [200, 60, 40])).toBeLessThan(4);
});

test.each(["image/webp,image/*;q=0.8", "*/*", "image/avif;q=0,*/*"])(
  "a visitor who accepts %s still gets WebP",
  async (accept) => {
    await waitForAvif();
    expect(await requestMediaType({ Accept: accept })).toBe("image/webp");
  },
);

test("a cached WebP revalidates after the AVIF exists", async () => {
  await waitForAvif();
  const conditionalHeaders = {
    "If-None-Match": firstResponse.headers.get("ETag"),
    // Without this header, fetch adds `no-cache` to a conditional request.
    "Cache-Control": "max-age=0",
  };
  expect((await requestTile({ ...AVIF_HEADERS, ...conditionalHeaders })).status).toBe(304);
});
