import { rm } from "node:fs/promises";
import { build } from "esbuild";
import coreManifest from "../core/package.json";
import manifest from "./package.json";

/** npm installs these under `core`, because the root has older versions, so `dist` cannot resolve them. */
const BUNDLED_DEPENDENCIES = ["mime", "strip-json-comments"];

await rm("dist", { recursive: true, force: true });

// Workspaces are TypeScript source, so they are bundled; their npm dependencies are not.
await build({
  entryPoints: ["src/main.ts", "src/**/*.worker.ts"],
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  format: "esm",
  platform: "node",
  target: "node20",
  sourcemap: true,
  external: Object.keys({ ...manifest.dependencies, ...coreManifest.dependencies }).filter(
    (name) => !name.startsWith("@taptrail/") && !BUNDLED_DEPENDENCIES.includes(name),
  ),
});
