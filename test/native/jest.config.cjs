const { readdirSync } = require("node:fs");
const path = require("node:path");

const rootDir = path.resolve(__dirname, "../..");
const doublesDirectory = path.join(__dirname, "doubles");

// doubles/<name>.ts replaces the native module <name>.
const moduleDoubles = readdirSync(doublesDirectory).map((fileName) => [
  `^${path.parse(fileName).name}(/.*)?$`,
  path.join(doublesDirectory, fileName),
]);

const UNTRANSPILED_PACKAGES =
  "react-native|@react-native|expo|@expo|standard-navigation|@shopify|@gorhom|lucide|yaml|d3-|uqr|p-limit|yocto-queue|@noble|image-meta|mime|strip-json-comments";

/** Only the files whose behaviour depends on the platform run twice. */
const TEST_FILE_PATTERNS = { ios: "*.test.{ts,tsx}", android: "*platform.test.{ts,tsx}" };

function defineProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const transformer = ["<rootDir>/test/native/support/transformer.cjs", { platform }];
  return {
    ...preset,
    rootDir,
    roots: ["<rootDir>/test/native"],
    testMatch: [`<rootDir>/test/native/**/${TEST_FILE_PATTERNS[platform]}`],
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": transformer,
      "\\.mjs$": transformer,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...Object.fromEntries(moduleDoubles),
      "^@/(.*)$": "<rootDir>/packages/app/src/$1",
      // Metro also resolves the source. In the CommonJS build, worklets capture whole modules.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      // expo-router's testing library installs this mock, which is incomplete.
      "^react-native-reanimated/mock$": "<rootDir>/test/native/support/actual-reanimated.cjs",
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
  };
}

module.exports = {
  rootDir,
  // `npm test` runs the build and vitest on the other cores.
  maxWorkers: "50%",
  testTimeout: 120_000,
  projects: ["ios", "android"].map(defineProject),
};
