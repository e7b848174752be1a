import { listTiles } from "@taptrail/core/images/renditions";
import { getDeviceStyle } from "@taptrail/core/play/device-frame";
import { getLinkImageUrl, type LinkPageData } from "@taptrail/core/play/link-page";
import { findScreen, type Prototype, type PrototypeScreen } from "@taptrail/core/play/prototype";
import type { Viewport } from "@taptrail/core/play/viewport";
import type { getLinkPageRoute } from "@taptrail/protocol/routes/sharing";
import escapeHtml from "escape-html";
import type { Response } from "express";
import type { ServerContext } from "../context";
import type { RouteCall } from "../http/route-handler";
import { createAccessError, getLinkPath, resolveLinkAccess } from "./link-access";
import { readLinkPrototype } from "./link-prototype";
import { identifyVisitor, readLockoutSeconds } from "./lockout";
import { sendPlayerPage } from "./player-page";

const ENTRY = "link";

/** The top of the start screen, laid out by the player's style sheet, so that it needs no script. */
function renderPoster(linkPath: string, screen: PrototypeScreen, viewport: Viewport): string {
  const [tile] = listTiles(screen);
  if (!tile || screen.placeholder === null) return "";
  const src = getLinkImageUrl(linkPath, screen.imageKey, tile.name);
  const style = `aspect-ratio:${screen.width / (screen.height * tile.h)};background-image:url(${screen.placeholder})`;
  const image = `<img class="poster" alt="" fetchpriority="high" src="${escapeHtml(src)}" style="${escapeHtml(style)}">`;
  return `<div class="viewer"><main class="device-area"><div class="device" style="${getDeviceStyle(viewport)}">${image}</div></main></div>`;
}

function sendOpenPage(response: Response, linkPath: string, prototype: Prototype): Promise<void> {
  const startScreen = findScreen(prototype, prototype.startScreenId);
  const data: LinkPageData = { status: "open", prototype };
  const bodyHtml = startScreen && renderPoster(linkPath, startScreen, prototype.viewport);
  return sendPlayerPage(response, { entry: ENTRY, title: prototype.name, data, bodyHtml });
}

/** Holds nothing of the project, not even its name. */
function sendClosedPage(response: Response, data: LinkPageData, status: number): Promise<void> {
  return sendPlayerPage(response, { entry: ENTRY, title: "Taptrail", data }, status);
}

export async function sendLinkPage(
  context: ServerContext,
  { params, request, response }: RouteCall<typeof getLinkPageRoute>,
): Promise<void> {
  const access = await resolveLinkAccess(context, params.token, request);
  const { status } = access;
  if (status === "open") {
    const { preview } = await readLinkPrototype(context, access);
    return sendOpenPage(response, getLinkPath(access.link), preview);
  }
  if (status !== "locked")
    return sendClosedPage(response, { status }, createAccessError(status).status);
  const retryAfter = await readLockoutSeconds(
    context,
    identifyVisitor(context, access.link.id, request),
  );
  return sendClosedPage(response, { status, retryAfter }, 200);
}
