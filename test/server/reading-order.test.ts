import { enqueueUnreadScreens } from "@taptrail/server/screen-reading/job-handlers";
import { expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { createProject } from "../support/content";
import { addScreen } from "../support/images";
import { createManualReader } from "../support/manual-reader";
import { useTestServer } from "../support/use-test-server";

const { screenReader, waitForCall, completeCall } = createManualReader();
const server = await useTestServer({ screenReader });

/** A project of its own org, whose images the reader can tell by their `width`. */
async function importScreens(width: number, screenCount: number) {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  for (let index = 0; index < screenCount; index++)
    await addScreen(admin, projectId, { image: { width, height: 100 + index } });
}

async function listReadWidths(callCount: number) {
  const widths = [];
  while (widths.length < callCount) widths.push((await completeCall()).width);
  return widths;
}

test("a project that is imported during a larger import alternates with it", async () => {
  await importScreens(100, 6);
  await importScreens(200, 3);

  expect(await listReadWidths(9)).toEqual([100, 200, 100, 200, 100, 200, 100, 100, 100]);
});

test("an import is read before the remaining screens that were stored without a job", async () => {
  server.context.screenReader = undefined;
  await importScreens(100, 4);
  server.context.screenReader = screenReader;
  await enqueueUnreadScreens(server.context);
  await waitForCall();
  await importScreens(200, 2);

  expect(await listReadWidths(6)).toEqual([100, 200, 200, 100, 100, 100]);
});
