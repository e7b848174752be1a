import type { ProjectView } from "@taptrail/core/documents/project-view";
import { ApiError } from "@taptrail/protocol/errors";
import { parse as parseCookies } from "cookie";
import { eq } from "drizzle-orm";
import type { Request, Response } from "express";
import { computeKeyedHash } from "../auth/keyed-hash";
import { hashToken } from "../auth/tokens";
import { findProjectUnchecked } from "../content/read-document";
import type { ServerContext } from "../context";
import { shareLinks, type ShareLinkRow } from "./tables";

const GRANT_COOKIE = "taptrail_link";
const TOKEN_PATTERN = /^[\w-]+$/;

type LinkAccess =
  | { status: "open"; link: ShareLinkRow; view: ProjectView }
  | { status: "locked"; link: ShareLinkRow; passwordHash: string }
  | { status: "revoked" }
  | { status: "unknown" };

export function getLinkPath({ token }: ShareLinkRow): string {
  return `/s/${token}`;
}

/** Every password hash has its own salt, so setting a password invalidates all earlier grants. */
function computeGrant({ secretKey }: ServerContext, link: ShareLinkRow): string {
  return computeKeyedHash(secretKey, "link-grant", link.id, link.passwordHash ?? "");
}

function hasGrant(context: ServerContext, link: ShareLinkRow, request: Request): boolean {
  const grant = parseCookies(request.get("Cookie") ?? "")[GRANT_COOKIE] ?? "";
  // Comparing hashes keeps the comparison's duration independent of the grant.
  return hashToken(grant) === hashToken(computeGrant(context, link));
}

export function grantAccess(context: ServerContext, link: ShareLinkRow, response: Response): void {
  response.cookie(GRANT_COOKIE, computeGrant(context, link), {
    path: getLinkPath(link),
    httpOnly: true,
    sameSite: "lax",
    secure: context.publicUrl.startsWith("https:"),
  });
}

/** The link of a deleted project counts as revoked until the project is restored. */
export async function resolveLinkAccess(
  context: ServerContext,
  token: string,
  request: Request,
): Promise<LinkAccess> {
  if (!TOKEN_PATTERN.test(token)) return { status: "unknown" };
  const [link] = await context.database
    .select()
    .from(shareLinks)
    .where(eq(shareLinks.token, token));
  if (!link) return { status: "unknown" };
  if (link.revoked) return { status: "revoked" };
  const { passwordHash } = link;
  if (passwordHash !== null && !hasGrant(context, link, request))
    return { status: "locked", link, passwordHash };
  const view = await findProjectUnchecked(context, link.projectId);
  return view ? { status: "open", link, view } : { status: "revoked" };
}

export function createAccessError(status: Exclude<LinkAccess["status"], "open">): ApiError {
  if (status === "locked") return new ApiError("forbidden", "This link needs its password");
  if (status === "revoked") return new ApiError("gone", "This link is no longer active");
  return new ApiError("not_found", "This link doesn't exist");
}

export async function readLinkedProject(
  context: ServerContext,
  token: string,
  request: Request,
): Promise<ProjectView> {
  const access = await resolveLinkAccess(context, token, request);
  if (access.status !== "open") throw createAccessError(access.status);
  return access.view;
}
