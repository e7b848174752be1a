const UNISTYLES_PLUGIN = ["react-native-unistyles/plugin", { root: "src" }];

const NATIVE_CONFIG = { presets: ["babel-preset-expo"], plugins: [UNISTYLES_PLUGIN] };

/** A browser has no UI thread, so it needs no copy of each worklet's source. */
const WEB_CONFIG = {
  // The preset would add the worklets plugin without options.
  presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
  plugins: [
    UNISTYLES_PLUGIN,
    [
      "react-native-worklets/plugin",
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};

module.exports = function configureBabel(api) {
  return api.caller((caller) => caller?.platform === "web") ? WEB_CONFIG : NATIVE_CONFIG;
};
