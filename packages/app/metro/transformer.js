// Metro bundles every export of a package, and Expo's tree shaking runs uncached on each build.
// Most of zod is locales and converters, so esbuild bundles the exports that protocol lists.
const { hash } = require("node:crypto");
const { resolve } = require("node:path");
const expoTransformer = require("@expo/metro-config/babel-transformer");
const esbuild = require("esbuild");

const ZOD_EXPORTS_PATH = require.resolve("@taptrail/protocol/zod");

function transform(input) {
  const filePath = resolve(input.options.projectRoot, input.filename);
  if (filePath !== ZOD_EXPORTS_PATH) return expoTransformer.transform(input);
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [filePath],
    bundle: true,
    format: "esm",
    write: false,
  });
  return expoTransformer.transform({ ...input, src: outputFiles[0].text });
}

/** Metro's cache does not see the files that esbuild reads. */
function getCacheKey(...parameters) {
  const zodVersion = require("zod/package.json").version;
  return hash("sha256", [expoTransformer.getCacheKey?.(...parameters), zodVersion].join());
}

module.exports = { transform, getCacheKey };
