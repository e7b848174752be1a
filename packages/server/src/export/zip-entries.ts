import { readFile } from "node:fs/promises";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import { listRenditionNames, type RenditionName } from "@taptrail/core/images/renditions";
import {
  getOfflineImagePath,
  listReadImagePaths,
  renderImageScript,
} from "@taptrail/core/play/offline-page";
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

/** The player replaces this. The delay keeps it from flashing while the script loads. */
const UNZIP_NOTICE_HTML = `<div class="message-page" style="animation:appear 0.2s 0.6s backwards"><main class="message"><h1>Unzip this prototype first</h1><p class="muted">Extract the whole ZIP, then open index.html from the extracted folder.</p></main></div>`;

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

function createImageScriptEntry({ name, size, readContents }: ZipEntry): ZipEntry {
  return {
    name: `${name}.js`,
    size: renderImageScript(name, "").length + 4 * Math.ceil(size / 3),
    readContents: async () =>
      Buffer.from(renderImageScript(name, (await readContents()).toString("base64"))),
  };
}

/** The offline player with its data, and each uploaded image once. */
export async function listZipEntries(
  context: ServerContext,
  view: ProjectView,
): Promise<ZipEntry[]> {
  const { orgId, name: title } = view.project;
  const prototype = createPrototype(view);
  const uploadedScreens = view.screens.filter((screen) => screen.placeholder !== null);
  const screensByImageKey = new Map(uploadedScreens.map((screen) => [screen.imageKey, screen]));
  const limit = pLimit(MAX_CONCURRENT_MEASUREMENTS);
  const imageEntries = await Promise.all(
    [...screensByImageKey.values()].flatMap((screen) =>
      listRenditionNames(screen).map((name) =>
        limit(createImageEntry, context, orgId, screen, name),
      ),
    ),
  );
  const readPaths = listReadImagePaths(prototype);
  const scriptEntries = imageEntries
    .filter(({ name }) => readPaths.has(name))
    .map(createImageScriptEntry);

  const html = await renderPlayerPage({
    entry: PLAYER_ENTRY,
    title,
    data: prototype,
    bodyHtml:
      UNZIP_NOTICE_HTML +
      scriptEntries.map(({ name }) => `<script defer src="${name}"></script>`).join(""),
    scriptUrl: PLAYER_SCRIPT_PATH,
  });
  const { scriptFilePath } = await readPlayerBundle(PLAYER_ENTRY);
  return [
    createBufferEntry("index.html", Buffer.from(html)),
    createBufferEntry(PLAYER_SCRIPT_PATH, await readFile(scriptFilePath)),
    ...imageEntries,
    ...scriptEntries,
  ];
}
