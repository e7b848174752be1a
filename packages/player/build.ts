import { mkdir, rm, writeFile } from "node:fs/promises";
import { basename, dirname } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { build } from "esbuild";

const OUTPUT_DIRECTORY = "dist";

// Classic scripts, because the offline ZIP opens from file://, where modules do not load.
const { metafile, outputFiles } = await build({
  entryPoints: ["src/**/main.ts", "src/**/*.worklet.ts"],
  entryNames: "[name]-[hash]",
  outdir: OUTPUT_DIRECTORY,
  publicPath: "/player",
  loader: { ".woff2": "file" },
  bundle: true,
  format: "iife",
  target: ["chrome111", "firefox121", "safari16.4"],
  minify: true,
  legalComments: "none",
  metafile: true,
  write: false,
});

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY);
for (const { path, contents } of outputFiles) {
  await writeFile(path, contents);
  if (!path.endsWith(".js")) continue;
  await writeFile(`${path}.br`, brotliCompressSync(contents));
  await writeFile(`${path}.gz`, gzipSync(contents, { level: 9 }));
}

/** "link" for src/link/main.ts, and "capture.worklet" for capture.worklet.ts. */
function getEntryName(entryPoint: string): string {
  const fileName = basename(entryPoint, ".ts");
  return fileName === "main" ? basename(dirname(entryPoint)) : fileName;
}

const manifestEntries = Object.entries(metafile.outputs).flatMap(([path, output]) => {
  const files = { script: basename(path), style: output.cssBundle && basename(output.cssBundle) };
  return output.entryPoint ? [[getEntryName(output.entryPoint), files]] : [];
});
await writeFile(
  `${OUTPUT_DIRECTORY}/manifest.json`,
  JSON.stringify(Object.fromEntries(manifestEntries)),
);
