import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, MOUSE_DEVICE, TOUCH_DEVICE } from "./test/browser/support/devices";
import { BROWSER_WORKER_COUNT } from "./test/support/worker-count";

const TOUCH_PROJECT = { testDir: "test/browser", use: TOUCH_DEVICE };
const MOUSE_PROJECT = { testDir: "test/browser", use: MOUSE_DEVICE };
const MOUSE_JOURNEY_PATTERN = /@mouse.*@journey|@journey.*@mouse/;

// A test runs with both input devices unless its title has the tag @touch or @mouse. `npm test`
// runs each test tagged @journey once, by touch where it can. `test:extended` has the other runs.
export default defineConfig({
  testMatch: "**/*.spec.ts",
  globalSetup: "./test/support/template-database.ts",
  fullyParallel: true,
  forbidOnly: true,
  // Playwright lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: BROWSER_WORKER_COUNT,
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
    { ...TOUCH_PROJECT, name: "touch-journeys", grep: /@journey/, grepInvert: /@mouse/ },
    { ...MOUSE_PROJECT, name: "mouse-journeys", grep: MOUSE_JOURNEY_PATTERN },
    { ...TOUCH_PROJECT, name: "touch", grepInvert: [/@mouse/, /@journey/] },
    { ...MOUSE_PROJECT, name: "mouse", grepInvert: [/@touch/, MOUSE_JOURNEY_PATTERN] },
    { name: "extended", testDir: "test/extended", use: MOUSE_DEVICE, timeout: 300_000 },
  ],
});
