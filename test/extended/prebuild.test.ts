import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { beforeAll, expect, test } from "vitest";

let projectDirectory: string;

function readGeneratedFile(path: string) {
  return readFile(join(projectDirectory, path), "utf8");
}

// A copy leaves a developer's own ios/ and android/ alone. Inside the app, it finds node_modules.
beforeAll(async () => {
  await mkdir("packages/app/.expo", { recursive: true });
  projectDirectory = await mkdtemp(resolve("packages/app/.expo/prebuild-"));
  for (const name of ["app.config.ts", "package.json", "assets"])
    await cp(join("packages/app", name), join(projectDirectory, name), { recursive: true });
  await promisify(execFile)("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return () => rm(projectDirectory, { recursive: true });
});

test("the iOS app delegate leaves the window to the scene delegate", async () => {
  const appDelegate = await readGeneratedFile("ios/Taptrail/AppDelegate.swift");

  expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
  expect(appDelegate).not.toContain("UIWindow(frame:");
});

test("the iOS app delegate hands the scene's links to React Native", async () => {
  expect(await readGeneratedFile("ios/Taptrail/AppDelegate.swift")).toContain(
    "RCTLinkingManager.application(app, open: url",
  );
});

test("the iOS share extension takes images and opens the app's scheme", async () => {
  const infoPlist = await readGeneratedFile("ios/expo-sharing-extension/Info.plist");

  expect(infoPlist).toMatch(/SupportsImageWithMaxCount<\/key>\s*<integer>200</);
  expect(infoPlist).toContain("<string>taptrail</string>");
});

test("Android delivers a link or a share to the running activity", async () => {
  expect(await readGeneratedFile("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:launchMode="singleTask"',
  );
});

test("allowScripts lists every package that has an install script", async () => {
  const { packages } = JSON.parse(await readFile("package-lock.json", "utf8"));
  const { allowScripts } = JSON.parse(await readFile("package.json", "utf8"));
  const packageNames = Object.keys(packages)
    .filter((path) => path !== "" && packages[path].hasInstallScript)
    .map((path) => path.split("node_modules/").at(-1));

  expect(packageNames.filter((name) => !(name in allowScripts))).toEqual([]);
});
