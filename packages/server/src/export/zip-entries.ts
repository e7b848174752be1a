import { readFile } from "node:fs/promises";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import { listRenditionNames, type RenditionName } from "@taptrail/core/images/renditions";
import { getOfflineImagePath } from "@taptrail/core/play/offline-page";
import { createPrototype } from "@taptrail/core/play/prototype";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { ApiError } from "@taptrail/protocol/errors";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { measureRendition, readRendition } from "../media/send-rendition";
import { readPlayerBundle } from "../sharing/player-assets";
import { renderPlayerPage } from "../sharing/player-page";
import type { ZipEntry } from "./zip-stream";

const PLAYER_ENTRY = "offline";
const PLAYER_SCRIPT_PATH = "player.js";
const MAX_CONCURRENT_MEASUREMENTS = 16;

function createBufferEntry(name: string, contents: Buffer): ZipEntry {
  return { name, size: contents.length, readContents: async () => contents };
}

async function createImageEntry(
  context: ServerContext,
  orgId: string,
  screen: Screen,
  name: RenditionName,
): Promise<ZipEntry> {
  const reference = { orgId, imageKey: screen.imageKey, name };
  function throwMissingImage(): never {
    throw new ApiError(
      "invalid",
      `The image of "${screen.name}" is missing. Replace it, then export again.`,
    );
  }
  return {
    name: getOfflineImagePath(screen.imageKey, name),
    size: (await measureRendition(context, reference)) ?? throwMissingImage(),
    async readContents() {
      const { stream } = (await readRendition(context, reference)) ?? throwMissingImage();
      return Buffer.concat(await stream.toArray());
    },
  };
}

/** The offline player with its data, and each uploaded image once. */
export async function listZipEntries(
  context: ServerContext,
  view: ProjectView,
): Promise<ZipEntry[]> {
  const { orgId, name: title } = view.project;
  const html = await renderPlayerPage({
    entry: PLAYER_ENTRY,
    title,
    data: createPrototype(view),
    scriptUrl: PLAYER_SCRIPT_PATH,
  });
  const { scriptFilePath } = await readPlayerBundle(PLAYER_ENTRY);
  const playerEntries = [
    createBufferEntry("index.html", Buffer.from(html)),
    createBufferEntry(PLAYER_SCRIPT_PATH, await readFile(scriptFilePath)),
  ];

  const uploadedScreens = view.screens.filter((screen) => screen.placeholder !== null);
  const screensByImageKey = new Map(uploadedScreens.map((screen) => [screen.imageKey, screen]));
  const limit = pLimit(MAX_CONCURRENT_MEASUREMENTS);
  const imageEntries = [...screensByImageKey.values()].flatMap((screen) =>
    listRenditionNames(screen).map((name) => limit(createImageEntry, context, orgId, screen, name)),
  );
  return [...playerEntries, ...(await Promise.all(imageEntries))];
}
