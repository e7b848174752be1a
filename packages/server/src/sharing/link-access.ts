import { ApiError } from "@taptrail/protocol/errors";
import { parse as parseCookies } from "cookie";
import { eq, type SQL } from "drizzle-orm";
import type { Request, Response } from "express";
import { computeKeyedHash } from "../auth/keyed-hash";
import { hashToken } from "../auth/tokens";
import { projects } from "../content/tables";
import type { ServerContext } from "../context";
import { shareLinks, type ShareLinkRow } from "./tables";

const GRANT_COOKIE = "taptrail_link";
const TOKEN_PATTERN = /^[\w-]+$/;

/** A link, with the state of its project at the same instant. */
export interface LinkRecord {
  link: ShareLinkRow;
  project: Pick<typeof projects.$inferSelect, "orgId" | "version" | "deletedAt">;
}

type LinkAccess =
  | ({ status: "open" } & LinkRecord)
  | { status: "locked"; link: ShareLinkRow; passwordHash: string }
  | { status: "revoked" }
  | { status: "expired" }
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

export function listLinkRecords(
  { database }: ServerContext,
  condition: SQL,
): Promise<LinkRecord[]> {
  const { orgId, version, deletedAt } = projects;
  return database
    .select({ link: shareLinks, project: { orgId, version, deletedAt } })
    .from(shareLinks)
    .innerJoin(projects, eq(projects.id, shareLinks.projectId))
    .where(condition);
}

/** The one rule for requests and open pages. A deleted project's link is revoked until a restore. */
export function evaluateLinkAccess(
  context: ServerContext,
  record: LinkRecord | undefined,
  request: Request,
): LinkAccess {
  if (!record) return { status: "unknown" };
  const { link, project } = record;
  if (link.revoked || project.deletedAt !== null) return { status: "revoked" };
  if (link.expiresAt !== null && Date.parse(link.expiresAt) <= context.clock.now())
    return { status: "expired" };
  const { passwordHash } = link;
  if (passwordHash !== null && !hasGrant(context, link, request))
    return { status: "locked", link, passwordHash };
  return { status: "open", link, project };
}

export async function resolveLinkAccess(
  context: ServerContext,
  token: string,
  request: Request,
): Promise<LinkAccess> {
  if (!TOKEN_PATTERN.test(token)) return { status: "unknown" };
  const [record] = await listLinkRecords(context, eq(shareLinks.token, token));
  return evaluateLinkAccess(context, record, request);
}

export function createAccessError(status: Exclude<LinkAccess["status"], "open">): ApiError {
  if (status === "locked") return new ApiError("forbidden", "This link needs its password");
  if (status === "revoked") return new ApiError("gone", "This link is no longer active");
  if (status === "expired") return new ApiError("gone", "This link has expired");
  return new ApiError("not_found", "This link doesn't exist");
}

export async function authorizeVisitor(
  context: ServerContext,
  token: string,
  request: Request,
): Promise<LinkRecord> {
  const access = await resolveLinkAccess(context, token, request);
  if (access.status !== "open") throw createAccessError(access.status);
  return access;
}
