import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { expect, test } from "vitest";

/** The native files as they are after every config plugin has run. */
const { ios, android } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: join(import.meta.dirname, "../.."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
)._internal.modResults;

function findAndroidPermission(name) {
  return android.manifest.manifest["uses-permission"]
    .map((element) => element.$)
    .find((attributes) => attributes["android:name"] === `android.permission.${name}`);
}

function listAndroidIntentData(actionName) {
  const [activity] = android.manifest.manifest.application[0].activity;
  return activity["intent-filter"]
    .filter(({ action }) => action[0].$["android:name"] === `android.intent.action.${actionName}`)
    .flatMap(({ data }) => data.map((element) => element.$));
}

test("iOS can ask only for the local network, the microphone and the photo library", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(usageKeys.sort()).toEqual([
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS uses the scene life cycle", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
  ]);
});

test("iOS opens taptrail:// links", () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("taptrail");
});

test("Android opens taptrail:// links", () => {
  expect(listAndroidIntentData("VIEW")).toContainEqual({ "android:scheme": "taptrail" });
});

test.each(["SEND", "SEND_MULTIPLE"])(
  "Android takes images that another app shares by %s",
  (actionName) => {
    expect(listAndroidIntentData(actionName)).toEqual([{ "android:mimeType": "image/*" }]);
  },
);

test("iOS has the app group through which its share extension hands images over", () => {
  expect(ios.entitlements["com.apple.security.application-groups"]).toEqual(["group.app.taptrail"]);
});

test("Android removes the camera permission that libraries declare", () => {
  expect(findAndroidPermission("CAMERA")["tools:node"]).toBe("remove");
});

test("Android keeps the microphone permission", () => {
  expect(findAndroidPermission("RECORD_AUDIO")).toEqual({
    "android:name": "android.permission.RECORD_AUDIO",
  });
});

test("Android release builds can connect to an http server", () => {
  const [application] = android.manifest.manifest.application;

  expect(application.$["android:usesCleartextTraffic"]).toBe("true");
});
