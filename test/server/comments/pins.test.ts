import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import { purgeUnreferencedImages } from "@taptrail/server/media/purge-images";
import { expect, test, vi } from "vitest";
import { uploadImage } from "../../support/images";
import { useTestServer } from "../../support/use-test-server";
import { listVersions } from "../../support/versions";
import { createReview } from "./review";

const server = await useTestServer();

const ON_BUTTON = { x: 0.5, y: 225 / 844 };

function drawButton(top: number) {
  const shapes = `<g transform="translate(0 ${top})"><rect x="120" width="150" height="50" rx="8" fill="navy"/>
    <path d="M160 12h14v26h-14zM184 38l12-26 12 26zM218 12h18v8h-10v18h-8z" fill="white"/></g>`;
  return { shapes };
}

async function replaceImage({ admin, screen }, image) {
  await admin.request("PATCH", `/screens/${screen.id}`, await uploadImage(admin, image));
}

function waitForFoundPin({ visitor }) {
  return vi.waitUntil(
    async () => (await visitor.listThreads()).find((thread) => !thread.isPinEstimated),
    {
      timeout: 30_000,
      interval: 200,
    },
  );
}

test("a pin follows its spot into a second export", async () => {
  const review = await createReview(server, drawButton(200));
  await review.visitor.postComment(review.screen.id, ON_BUTTON);

  await replaceImage(review, drawButton(500));

  expect(await waitForFoundPin(review)).toMatchObject({
    x: expect.closeTo(0.5),
    y: expect.closeTo(525 / 844),
    earlierImage: { imageKey: review.screen.imageKey, ...ON_BUTTON },
  });
});

test("a comment that was typed during an export follows from the image that its author saw", async () => {
  const review = await createReview(server, drawButton(200));
  const { id, imageKey } = review.screen;
  await replaceImage(review, drawButton(500));

  await review.visitor.postComment(id, { ...ON_BUTTON, imageKey });

  expect((await waitForFoundPin(review)).y).toBeCloseTo(525 / 844);
});

test("a comment cannot name an image that its screen never had", async () => {
  const { admin, screen, visitor } = await createReview(server);
  const { imageKey } = await uploadImage(admin);
  expect((await visitor.postComment(screen.id, { imageKey })).earlierImage).toBeNull();
});

test("a thread keeps the image that it was written on", async () => {
  const review = await createReview(server);
  const { admin, projectId, screen, visitor } = review;
  const { id } = await visitor.postComment(screen.id);
  await replaceImage(review, { color: "red" });
  for (const version of await listVersions(admin, projectId))
    await admin.request("DELETE", `/versions/${version.id}`);

  await purgeUnreferencedImages(server.context);
  server.clock.advance(RESTORE_WINDOW_MS + 1000);
  await purgeUnreferencedImages(server.context);

  const imagePath = `/media/${screen.imageKey}/renditions/tile-0`;
  expect((await admin.request("GET", imagePath)).status).toBe(200);
  expect((await visitor.request("GET", `/${id}/media/tile-0`)).status).toBe(200);
});
