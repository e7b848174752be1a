import { fileURLToPath } from "node:url";

// src/paths.ts and the bundled dist/main.js are both one level below the package root.
function resolvePackagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolvePackagePath("migrations");
export const WEB_APP_DIRECTORY = resolvePackagePath("../app/dist");
export const PLAYER_DIRECTORY = resolvePackagePath("../player/dist");

/** The bundle that the build emits for `<name>.worker.ts`. */
export function getWorkerPath(name: string): string {
  return resolvePackagePath(`dist/${name}.worker.js`);
}
