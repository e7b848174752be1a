const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Expo inlines the app's configuration into a dependency, whose cached transform would outlive it.
config.cacheVersion = require("./package.json").version;
config.resolver.assetExts.push("woff2");
config.transformer.babelTransformerPath = require.resolve("./metro/transformer");
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  // With `inlineRequires` a module runs at its first use, and most never run on the first page.
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

module.exports = config;
