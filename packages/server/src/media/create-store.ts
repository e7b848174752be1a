import { z } from "zod";
import { parseSettings, type Environment } from "../settings";
import { createDirectoryStore } from "./directory-store";
import type { MediaStore } from "./store";

export function createMediaStore(environment: Environment): MediaStore {
  return createDirectoryStore(
    parseSettings(z.object({ MEDIA_DIR: z.string() }), environment).MEDIA_DIR,
  );
}
