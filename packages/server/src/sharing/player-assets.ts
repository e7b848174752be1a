import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { Router, type Request, type Response } from "express";
import serveCompressed from "express-static-gzip";
import { z } from "zod";
import { createUnknownPathError } from "../http/error-response";
import { PLAYER_DIRECTORY } from "../paths";

const ASSET_PATH = "/player";

const manifestSchema = z.record(
  z.string(),
  z.object({ script: z.string(), style: z.string().optional() }),
);

interface PlayerBundle {
  scriptUrl: string;
  scriptFilePath: string;
  css: string;
}

function readBuildFile(name: string): Promise<string> {
  return readFile(join(PLAYER_DIRECTORY, name), "utf8");
}

/** `entry` is "link" for player/src/link/main.ts, or "capture.worklet" for a worklet. */
export async function readPlayerBundle(entry: string): Promise<PlayerBundle> {
  const files = manifestSchema.parse(JSON.parse(await readBuildFile("manifest.json")))[entry];
  if (!files) throw new Error(`The player build has no entry "${entry}". Run npm run build.`);
  return {
    scriptUrl: `${ASSET_PATH}/${files.script}`,
    scriptFilePath: join(PLAYER_DIRECTORY, files.script),
    css: files.style ? await readBuildFile(files.style) : "",
  };
}

const serveAssets = Router().use(
  ASSET_PATH,
  serveCompressed(PLAYER_DIRECTORY, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: {
      setHeaders: (response) =>
        response.setHeader("Cache-Control", "public, max-age=31536000, immutable"),
    },
  }),
);

export function sendPlayerAsset(request: Request, response: Response): Promise<void> {
  return new Promise((resolve, reject) => {
    response.on("close", resolve);
    serveAssets(request, response, (error: unknown) => reject(error ?? createUnknownPathError()));
  });
}
