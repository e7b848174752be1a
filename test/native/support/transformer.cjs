// A test of the whole app loads about 3,000 modules, and Babel takes minutes to compile them all.
// The app's Babel configuration compiles only those that need it, and esbuild the others.
const { hash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest");
const esbuild = require("esbuild");

const APP_DIRECTORY = path.resolve(__dirname, "../../../packages/app");
const TRANSFORMER_HASH = hashValues(readFileSync(__filename, "utf8"), esbuild.version);

/** Flow types, a `jest.mock` call to hoist, or possible worklets. */
const BABEL_SOURCE_PATTERN =
  /@flow|jest\s*\.mock\(|["'](worklet|react-native-reanimated|react-native-gesture-handler)["']/;
/** These hold hundreds of worklets, which jest only calls as plain functions. */
const PLAIN_WORKLET_PATH_PATTERN = /node_modules.*(react-native-skia|layoutReanimation)/;

/** Jest caches each project by itself, but the platform changes only `process.env.EXPO_OS`. */
const babelOutputsByKey = new Map();

function hashValues(...values) {
  return hash("sha1", values.join("\0"));
}

function needsBabel(source, filePath) {
  return BABEL_SOURCE_PATTERN.test(source) && !PLAIN_WORKLET_PATH_PATTERN.test(filePath);
}

function transformWithEsbuild(source, filePath, platform) {
  const extension = path.extname(filePath).slice(1);
  return esbuild.transformSync(source, {
    loader: extension.startsWith("ts") ? extension : "jsx",
    format: "cjs",
    jsx: "automatic",
    supported: { "dynamic-import": false },
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    // In an .mjs file, esbuild takes a default import to be the whole CommonJS module.
    sourcefile: filePath.replace(/\.mjs$/, ".js"),
    sourcemap: "external",
    sourcesContent: false,
  });
}

exports.createTransformer = function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    cwd: APP_DIRECTORY,
    root: APP_DIRECTORY,
    configFile: path.join(APP_DIRECTORY, "babel.config.js"),
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });

  function transformWithBabel(source, filePath, options) {
    const key = hashValues(source.includes("EXPO_OS") ? platform : "any", filePath, source);
    const output = babelOutputsByKey.get(key) ?? babel.process(source, filePath, options);
    babelOutputsByKey.set(key, output);
    return output;
  }

  return {
    getCacheKey: (source, filePath, options) =>
      needsBabel(source, filePath)
        ? babel.getCacheKey(source, filePath, options)
        : hashValues(TRANSFORMER_HASH, platform, filePath, source),
    process: (source, filePath, options) =>
      needsBabel(source, filePath)
        ? transformWithBabel(source, filePath, options)
        : transformWithEsbuild(source, filePath, platform),
  };
};
