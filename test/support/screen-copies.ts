import { randomUUID } from "node:crypto";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { getImagePrefix } from "@taptrail/server/media/image-paths";
import { images } from "@taptrail/server/media/tables";
import { buildScreen } from "./edits";
import type { TestServer } from "./test-server";

/** Edits that repeat `source.screens`. Each gets its own image key and files, with no encoding. */
export async function buildScreenCopies(
  server: TestServer,
  source: { orgId: string; screens: Screen[] },
  { orgId, projectId }: { orgId: string; projectId: string },
  screenCount: number,
) {
  const getDirectory = (image) => join(server.mediaDirectory, getImagePrefix(image));
  const edits = [];
  for (let index = 0; index < screenCount; index++) {
    const { name, imageKey, width, height, placeholder, imageHash } =
      source.screens[index % source.screens.length];
    const key = randomUUID();
    await cp(
      getDirectory({ orgId: source.orgId, imageKey }),
      getDirectory({ orgId, imageKey: key }),
      { recursive: true },
    );
    await server.context.database.insert(images).values({
      key,
      orgId,
      width,
      height,
      placeholder,
      imageHash,
      createdAt: new Date().toISOString(),
    });
    edits.push(buildScreen(projectId, { name, imageKey: key, width, height }));
  }
  return edits;
}
