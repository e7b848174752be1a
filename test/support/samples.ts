import { existsSync } from "node:fs";
import { resolve } from "node:path";

const configuredDirectory = process.env.SAMPLES_DIR;

/** Third-party sample files, or null in a clone that has none. */
export const SAMPLES_DIRECTORY =
  configuredDirectory && existsSync(configuredDirectory) ? resolve(configuredDirectory) : null;

if (!SAMPLES_DIRECTORY)
  console.warn(
    "SAMPLES_DIR is not set to a directory, so the cases that read sample files are left out.",
  );
