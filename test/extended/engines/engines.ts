import { spawn } from "node:child_process";
import { once } from "node:events";
import { access, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Builder } from "selenium-webdriver";
import { vi } from "vitest";
import which from "which";
import { findFreePort, LOOPBACK_HOST } from "../../../dev/listen";

const STARTUP_POLLING = { timeout: 60_000, interval: 100 };
const WINDOW_SIZE = { width: 1440, height: 1000 };
/** Headless Firefox otherwise reports no pointer, and pages use their touch sizes. */
const FINE_POINTER_WITH_HOVER = 6;

const PACKAGES_BY_PROGRAM = {
  "firefox-esr": "Debian's firefox-esr",
  geckodriver: "conda-forge's geckodriver",
  WebKitWebDriver: "Debian's webkit2gtk-driver",
  Xvfb: "Debian's xvfb",
  pulseaudio: "Debian's pulseaudio",
};

type ProgramName = keyof typeof PACKAGES_BY_PROGRAM;

function requireProgram(name: ProgramName) {
  const path = which.sync(name, { nothrow: true });
  if (!path) throw new Error(`${name} is not on PATH. Install ${PACKAGES_BY_PROGRAM[name]}.`);
  return path;
}

/** Processes that share a temporary home directory, and are stopped together. */
async function createProcessSet() {
  const homeDirectory = await mkdtemp(join(tmpdir(), "taptrail-engine-"));
  const env = {
    PATH: process.env.PATH,
    LANG: "C.UTF-8",
    HOME: homeDirectory,
    TMPDIR: homeDirectory,
    XDG_RUNTIME_DIR: homeDirectory,
  };
  const stoppers: (() => Promise<unknown>)[] = [];
  return {
    homeDirectory,
    spawnProgram(name: ProgramName, args: string[], variables = {}) {
      const child = spawn(requireProgram(name), args, {
        env: { ...env, ...variables },
        stdio: ["ignore", "pipe", "ignore"],
      });
      const exit = once(child, "exit");
      stoppers.unshift(() => {
        child.kill();
        return exit;
      });
      return child.stdout.resume();
    },
    async stopAll() {
      for (const stopProcess of stoppers) await stopProcess();
      await rm(homeDirectory, { recursive: true, force: true, maxRetries: 10 });
    },
  };
}

type ProcessSet = Awaited<ReturnType<typeof createProcessSet>>;

/** Web Audio stalls without a sound server. Its clients find it through XDG_RUNTIME_DIR. */
async function startSoundServer({ spawnProgram, homeDirectory }: ProcessSet) {
  const modules = ["--load=module-null-sink", "--load=module-native-protocol-unix"];
  spawnProgram("pulseaudio", ["-n", "--exit-idle-time=-1", ...modules]);
  await vi.waitFor(() => access(join(homeDirectory, "pulse/native")), STARTUP_POLLING);
}

/** Returns the capabilities of a session. */
function startFirefoxDriver({ spawnProgram }: ProcessSet, port: number) {
  const binary = requireProgram("firefox-esr");
  const prefs = {
    "media.navigator.streams.fake": true,
    "media.navigator.permission.disabled": true,
    "ui.primaryPointerCapabilities": FINE_POINTER_WITH_HOVER,
    // These two, with MOZ_REMOTE_SETTINGS_DEVTOOLS, stop Firefox's own background requests.
    "network.dns.disabled": true,
    "services.settings.server": "data:,#remote-settings-dummy/v1",
  };
  spawnProgram("geckodriver", [`--port=${port}`, "--websocket-port=0"], {
    MOZ_REMOTE_SETTINGS_DEVTOOLS: "1",
  });
  return { browserName: "firefox", "moz:firefoxOptions": { binary, args: ["-headless"], prefs } };
}

/** Returns the capabilities of a session. WebKitGTK has no headless mode, so it gets a display. */
async function startWebKitDriver({ spawnProgram }: ProcessSet, port: number) {
  const screenSize = `${WINDOW_SIZE.width}x${WINDOW_SIZE.height}x24`;
  const output = spawnProgram("Xvfb", ["-displayfd", "1", "-screen", "0", screenSize]);
  const signal = AbortSignal.timeout(STARTUP_POLLING.timeout);
  const [displayNumber] = await once(output, "data", { signal });
  spawnProgram("WebKitWebDriver", [`--port=${port}`], { DISPLAY: `:${Number(displayNumber)}` });
  const args = ["--automation", "--enable-media-stream=true", "--enable-mock-capture-devices=true"];
  return { browserName: "MiniBrowser", "webkitgtk:browserOptions": { args } };
}

const DRIVER_STARTERS = { Firefox: startFirefoxDriver, WebKit: startWebKitDriver };

export const ENGINE_NAMES = Object.keys(DRIVER_STARTERS);

/** Starts a browser session. Selenium gets the URL of a running driver, so it downloads nothing. */
export async function startEngine(engineName: string) {
  const processes = await createProcessSet();
  try {
    await startSoundServer(processes);
    const port = await findFreePort();
    const capabilities = await DRIVER_STARTERS[engineName](processes, port);
    const driverUrl = `http://${LOOPBACK_HOST}:${port}`;
    await vi.waitFor(() => fetch(`${driverUrl}/status`), STARTUP_POLLING);
    const driver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(driverUrl)
      .withCapabilities(capabilities)
      .build();
    await driver.manage().window().setRect(WINDOW_SIZE);
    return { driver, close: () => driver.quit().finally(processes.stopAll) };
  } catch (error) {
    await processes.stopAll();
    throw error;
  }
}
