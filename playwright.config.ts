import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, MOUSE_DEVICE, TOUCH_DEVICE } from "./test/browser/support/devices";
import { WORKER_COUNT } from "./test/support/worker-count";

// A test runs with both input devices unless its title has the tag @touch or @mouse.
// `npm test` runs those tagged @journey: the acceptance checks, and one journey per feature.
export default defineConfig({
  testMatch: "**/*.spec.ts",
  globalSetup: "./test/support/template-database.ts",
  fullyParallel: true,
  forbidOnly: true,
  // Playwright lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: WORKER_COUNT,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "line",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    serviceWorkers: "block",
  },
  projects: [
    { name: "touch", testDir: "test/browser", use: TOUCH_DEVICE, grepInvert: /@mouse/ },
    { name: "mouse", testDir: "test/browser", use: MOUSE_DEVICE, grepInvert: /@touch/ },
    { name: "extended", testDir: "test/extended", use: MOUSE_DEVICE, timeout: 300_000 },
  ],
});
