import { spawn } from "node:child_process";
import { setTimeout as delay } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { buildSync } from "esbuild";
import type { RequestHandler } from "express";
import { createProxyMiddleware, type RequestHandler as ProxyHandler } from "http-proxy-middleware";
import { findFreePort } from "./listen";

const POLL_INTERVAL_MS = 300;

export interface Bundler {
  serveWebApp: RequestHandler;
  /** Forwards Fast Refresh sockets. */
  handleUpgrade: ProxyHandler["upgrade"];
  /** Resolves when the web bundle has been built. */
  ready: Promise<void>;
}

async function waitForBundle(url: string): Promise<void> {
  let page: Response | null = null;
  while (!page)
    page = await fetch(url, { headers: { Accept: "text/html" } }).catch(() =>
      delay(POLL_INTERVAL_MS, null),
    );
  for (const [, path] of (await page.text()).matchAll(/<script[^>]* src="([^"]+)"/g)) {
    const response = await fetch(`${url}${path}`);
    const body = await response.text();
    if (!response.ok) throw new Error(`Metro answered ${response.status} for ${path}: ${body}`);
  }
}

/** The web build bundles the same entry point, without Metro. */
function bundlePdfWorker(): string | undefined {
  const entryPoints = ["packages/app/src/features/export/pdf-writer/pdf-worker.web.ts"];
  return buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]?.text;
}

/** Runs Metro on a private port, so that the app and the API share one origin. */
export async function startBundler(): Promise<Bundler> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expoCli = fileURLToPath(import.meta.resolve("expo/bin/cli"));
  const metro = spawn(process.execPath, [expoCli, "start", "--localhost", "--port", String(port)], {
    cwd: "packages/app",
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      // Builds every route with the first bundle, so that no page waits for Metro later.
      EXPO_NO_METRO_LAZY: "1",
    },
  });
  metro.on("exit", (code) => code && process.exit(code));
  process.on("exit", () => metro.kill());

  const proxy = createProxyMiddleware({
    target: url,
    changeOrigin: true,
    headers: { Origin: url },
  });
  return {
    ready: waitForBundle(url),
    handleUpgrade: proxy.upgrade,
    serveWebApp(request, response, next) {
      if (request.method !== "GET" && request.path !== "/symbolicate") return next();
      if (request.path === "/pdf-worker.js") return response.type("js").send(bundlePdfWorker());
      // Fast Refresh evaluates updated modules, which the production policy forbids.
      response.removeHeader("Content-Security-Policy");
      return proxy(request, response, next);
    },
  };
}
