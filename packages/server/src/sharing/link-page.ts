import { listTiles } from "@taptrail/core/images/renditions";
import { getDeviceStyle } from "@taptrail/core/play/device-frame";
import { getLinkImageUrl, trimPrototype, type LinkPageData } from "@taptrail/core/play/link-page";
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
import type { ShareLinkRow } from "./tables";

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

/** Opens at `screenId` if the link serves that screen, and otherwise at the start screen. */
function sendOpenPage(
  response: Response,
  link: ShareLinkRow,
  prototype: Prototype,
  screenId?: string,
): Promise<void> {
  const screen = findScreen(prototype, screenId) ?? findScreen(prototype, prototype.startScreenId);
  const data: LinkPageData = {
    status: "open",
    prototype: screen ? trimPrototype(prototype, screen) : prototype,
    screenId: screen?.id,
    linkName: link.name,
    commentsEnabled: link.commentsEnabled,
  };
  const bodyHtml = screen && renderPoster(getLinkPath(link), screen, prototype.viewport);
  return sendPlayerPage(response, { entry: ENTRY, title: prototype.name, data, bodyHtml });
}

/** Holds nothing of the project, not even its name. */
function sendClosedPage(response: Response, data: LinkPageData, status: number): Promise<void> {
  return sendPlayerPage(response, { entry: ENTRY, title: "Taptrail", data }, status);
}

export async function sendLinkPage(
  context: ServerContext,
  { params, query, request, response }: RouteCall<typeof getLinkPageRoute>,
): Promise<void> {
  const access = await resolveLinkAccess(context, params.token, request);
  const { status } = access;
  if (status === "open") {
    const { prototype } = await readLinkPrototype(context, access);
    return sendOpenPage(response, access.link, prototype, query.screen);
  }
  if (status !== "locked")
    return sendClosedPage(response, { status }, createAccessError(status).status);
  const retryAfter = await readLockoutSeconds(
    context,
    identifyVisitor(context, access.link.id, request),
  );
  return sendClosedPage(response, { status, retryAfter }, 200);
}
