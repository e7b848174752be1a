import { rm } from "node:fs/promises";
import { build } from "esbuild";
import coreManifest from "../core/package.json";
import manifest from "./package.json";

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
    (name) => !name.startsWith("@taptrail/"),
  ),
});
