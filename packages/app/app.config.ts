import type { ExpoConfig } from "expo/config";
import manifest from "./package.json";

const APPLICATION_ID = "app.taptrail";

const MAX_SHARED_IMAGE_COUNT = 200;

const MICROPHONE_PERMISSION =
  "Taptrail records your voice during a usability test, and only after you allow it.";

const LOCAL_NETWORK_PERMISSION =
  "Taptrail connects to your team's server when it is on the same network as this device.";

const config: ExpoConfig = {
  name: "Taptrail",
  slug: "taptrail",
  scheme: "taptrail",
  version: manifest.version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK_PERMISSION },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0d5ce8",
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-build-properties",
      {
        // Built with Xcode 27, an app without the scene life cycle stops at launch.
        ios: { enableSceneSupport: true },
        // Release builds refuse http, which a server on an office network may use.
        android: { usesCleartextTraffic: true },
      },
    ],
    "expo-font",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 112,
        backgroundColor: "#fffefc",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#1e1e23" },
      },
    ],
    ["react-native-edge-to-edge", { android: { enforceNavigationBarContrast: false } }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: { supportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ["image/*"],
          multipleShareMimeTypes: ["image/*"],
        },
      },
    ],
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-audio",
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Taptrail adds the images that you choose as screens.",
        cameraPermission: false,
        // `false` here would also remove the permission that expo-audio needs.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
  ],
};

export default config;
