import { LOGO_COLOR, renderLogoSvg } from "@taptrail/core/brand/logo";
import escapeHtml from "escape-html";
import type { Response } from "express";
import { sendSharedBody, type SharedBody } from "../public-prototype/shared-body";
import { readPlayerBundle } from "./player-assets";

const ICON_URL = `data:image/svg+xml,${encodeURIComponent(renderLogoSvg(LOGO_COLOR))}`;
const ROBOTS_HEADER = { "X-Robots-Tag": "noindex, nofollow" };

interface PlayerPage {
  /** The directory in player/src whose main.ts runs the page. */
  entry: string;
  title: string;
  /** What the script gets from `readPageData`. */
  data: unknown;
  /** Trusted markup that shows until the script runs. */
  bodyHtml?: string;
  /** Replaces the server's URL of the script, for a page that is opened from disk. */
  scriptUrl?: string;
}

/** The style sheet is inline, so that nothing but the page itself precedes the first paint. */
export async function renderPlayerPage({
  entry,
  title,
  data,
  bodyHtml = "",
  scriptUrl,
}: PlayerPage): Promise<string> {
  const bundle = await readPlayerBundle(entry);
  // With no "<" in it, the JSON cannot close its element.
  const json = JSON.stringify(data).replaceAll("<", "\\u003c");
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex, nofollow">
<meta name="referrer" content="no-referrer">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="${ICON_URL}">
<style>${bundle.css}</style>
</head>
<body>
${bodyHtml}
<noscript>Turn on JavaScript to use this page.</noscript>
<script defer src="${escapeHtml(scriptUrl ?? bundle.scriptUrl)}"></script>
<script id="page-data" type="application/json">${json}</script>
</body>
</html>
`;
}

export async function sendPlayerPage(
  response: Response,
  page: PlayerPage,
  status = 200,
): Promise<void> {
  const html = await renderPlayerPage(page);
  response.status(status).set(ROBOTS_HEADER).type("html").send(html);
}

/** Sends a cached result of `renderPlayerPage`. */
export function sendSharedPlayerPage(response: Response, body: SharedBody): void {
  sendSharedBody(response.set(ROBOTS_HEADER), "html", body);
}

/** Replaces a page that the server failed to build, and reloads once the server can. */
export function sendRetryPage(response: Response): Promise<void> {
  return sendPlayerPage(response, { entry: "unavailable", title: "Taptrail", data: null }, 503);
}
