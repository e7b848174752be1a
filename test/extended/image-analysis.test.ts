import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { getBounds } from "@taptrail/core/geometry/rect-math";
import { containsPoint } from "@taptrail/core/geometry/rect";
import {
  findMatchingScreensRoute,
  listElementsRoute,
} from "@taptrail/protocol/routes/image-analysis";
import { expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { createProject } from "../support/content";
import { addScreen } from "../support/images";
import { SAMPLES_DIRECTORY } from "../support/samples";
import { useTestServer } from "../support/use-test-server";

const server = SAMPLES_DIRECTORY && (await useTestServer());

test.runIf(SAMPLES_DIRECTORY)(
  "a real tab bar is suggested for the six other screens that have it",
  async () => {
    const admin = await createAdmin(server);
    const projectId = await createProject(admin);
    const directory = join(SAMPLES_DIRECTORY, "images/screens-medtimer");
    const screens = [];
    for (const name of (await readdir(directory)).sort()) {
      screens.push(
        await addScreen(admin, projectId, { name, image: await readFile(join(directory, name)) }),
      );
    }
    const { items } = await admin.backend.call(listElementsRoute, {
      params: { key: screens[0].imageKey },
    });
    const tabs = [1 / 6, 3 / 6, 5 / 6].map((x) =>
      items.find((item) => containsPoint(item, { x, y: 0.92 })),
    );

    const { screenIds } = await admin.backend.call(findMatchingScreensRoute, {
      params: { id: projectId },
      body: { screenId: screens[0].id, region: getBounds(tabs), anchor: "bottom" },
    });

    expect(screenIds).toEqual([2, 3, 4, 6, 7, 8].map((number) => screens[number - 1].id));
  },
);
