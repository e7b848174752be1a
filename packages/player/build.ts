import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { basename, dirname, join, resolve } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { build, transform, type BuildOptions, type Plugin } from "esbuild";
import { minify } from "terser";

const OUTPUT_DIRECTORY = "dist";
const PUBLIC_PATH = "/player";
const OFFLINE_ENTRY = join("src", "offline", "main.ts");

const COMMON_OPTIONS = {
  entryNames: "[name]-[hash]",
  outdir: OUTPUT_DIRECTORY,
  publicPath: PUBLIC_PATH,
  loader: { ".woff2": "file" },
  bundle: true,
  target: ["chrome111", "firefox121", "safari16.4"],
  minify: true,
  legalComments: "none",
  metafile: true,
  write: false,
} satisfies BuildOptions;

/** A lazy module carries its style sheets and adds them to the page, except the shared ones in ui/. */
const inlineStylePlugin: Plugin = {
  name: "inline-style",
  setup({ onLoad }) {
    onLoad({ filter: /\.css$/ }, async ({ path }) => {
      if (dirname(path) === resolve("src", "ui")) return { contents: "", loader: "js" };
      const { code } = await transform(await readFile(path), {
        loader: "css",
        minify: true,
        target: COMMON_OPTIONS.target,
      });
      const contents = `document.head.appendChild(document.createElement("style")).textContent=${JSON.stringify(code)}`;
      return { contents, loader: "js" };
    });
  },
};

// Each `*.lazy.ts` is a self-contained module, so a page's own script stays a single request.
// It shares no module state with the page.
const lazyBuild = await build({
  ...COMMON_OPTIONS,
  entryPoints: ["src/**/*.lazy.ts"],
  format: "esm",
  plugins: [inlineStylePlugin],
});

const lazyImportPlugin: Plugin = {
  name: "lazy-import",
  setup({ onResolve }) {
    onResolve({ filter: /\.lazy$/ }, ({ path, resolveDir }) => {
      const [outputPath] =
        Object.entries(lazyBuild.metafile.outputs).find(
          ([, { entryPoint = "" }]) => resolve(entryPoint) === resolve(resolveDir, `${path}.ts`),
        ) ?? [];
      return outputPath ? { path: `${PUBLIC_PATH}/${basename(outputPath)}`, external: true } : null;
    });
  },
};

const sourcePaths = await readdir("src", { recursive: true });

// Classic scripts, because the offline ZIP opens from file://, where modules do not load.
// For the same reason its script includes the lazy modules.
const pageBuilds = await Promise.all([
  build({ ...COMMON_OPTIONS, entryPoints: [OFFLINE_ENTRY], format: "iife" }),
  build({
    ...COMMON_OPTIONS,
    entryPoints: sourcePaths
      .map((path) => join("src", path))
      .filter(
        (path) =>
          path !== OFFLINE_ENTRY && (basename(path) === "main.ts" || path.endsWith(".worklet.ts")),
      ),
    format: "iife",
    plugins: [lazyImportPlugin],
  }),
]);
const outputFiles = [lazyBuild, ...pageBuilds].flatMap((result) => result.outputFiles);
const pageOutputs = pageBuilds.flatMap(({ metafile }) => Object.entries(metafile.outputs));

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY);
for (const { path, contents, text } of outputFiles) {
  if (path.endsWith(".js")) await writeScript(path, text);
  else await writeFile(path, contents);
}

/** Terser's output compresses 7% better than esbuild's. */
async function writeScript(path: string, source: string): Promise<void> {
  const { code = source } = await minify(source, { ecma: 2020, compress: { passes: 2 } });
  await writeFile(path, code);
  await writeFile(`${path}.br`, brotliCompressSync(code));
  await writeFile(`${path}.gz`, gzipSync(code, { level: 9 }));
}

/** "link" for src/link/main.ts, and "capture.worklet" for capture.worklet.ts. */
function getEntryName(entryPoint: string): string {
  const fileName = basename(entryPoint, ".ts");
  return fileName === "main" ? basename(dirname(entryPoint)) : fileName;
}

const manifestEntries = pageOutputs.flatMap(([path, output]) => {
  const files = { script: basename(path), style: output.cssBundle && basename(output.cssBundle) };
  return output.entryPoint ? [[getEntryName(output.entryPoint), files]] : [];
});
await writeFile(
  `${OUTPUT_DIRECTORY}/manifest.json`,
  JSON.stringify(Object.fromEntries(manifestEntries)),
);
