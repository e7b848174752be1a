import { ApiError } from "@taptrail/protocol/errors";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { parse as parseCookies } from "cookie";
import { eq } from "drizzle-orm";
import type { Request, Response } from "express";
import { hashToken, readBearerToken } from "../auth/tokens";
import { tests } from "../content/tables";
import type { ServerContext } from "../context";
import { sessions, type SessionRow } from "./tables";
import { findSession, findTest, type OwnedSession, type OwnedTest } from "./test-rows";

const SESSION_COOKIE = "taptrail-session";

function getSessionAge({ clock }: ServerContext, session: SessionRow): number {
  return clock.now() - Date.parse(session.startedAt);
}

export async function findTesterSession(
  context: ServerContext,
  token: string,
): Promise<OwnedSession | null> {
  const owned = await findSession(context.database, eq(sessions.tokenHash, hashToken(token)));
  const isValid = owned && getSessionAge(context, owned.session) < SESSION_LIMITS.uploadWindowMs;
  return isValid ? owned : null;
}

/** Checks that the request carries the token of the session `sessionId`. */
export async function authorizeTester(
  context: ServerContext,
  request: Request,
  sessionId: string,
): Promise<OwnedSession> {
  const owned = await findTesterSession(context, readBearerToken(request));
  if (!owned) throw new ApiError("unauthorized", "This session has ended");
  if (owned.session.id !== sessionId) throw new ApiError("forbidden", "This isn't your session");
  return owned;
}

/** A page and its images cannot send a header, so the cookie carries a session past Close. */
export function setSessionCookie(
  { publicUrl }: ServerContext,
  response: Response,
  { linkToken, token }: { linkToken: string; token: string },
): void {
  response.cookie(SESSION_COOKIE, token, {
    path: `/t/${linkToken}`,
    maxAge: SESSION_LIMITS.durationMs,
    httpOnly: true,
    sameSite: "lax",
    secure: publicUrl.startsWith("https:"),
  });
}

export function createTestEndedError(): ApiError {
  return new ApiError("gone", "This test has ended");
}

export async function requireLinkedTest(
  context: ServerContext,
  linkToken: string,
): Promise<OwnedTest> {
  const owned = await findTest(context.database, eq(tests.linkToken, linkToken));
  if (!owned) throw new ApiError("not_found", "This test link doesn't work");
  return owned;
}

/** Anyone with the link may read a live test. A closed one is only for its running sessions. */
export async function authorizeLink(
  context: ServerContext,
  request: Request,
  linkToken: string,
): Promise<OwnedTest> {
  const owned = await requireLinkedTest(context, linkToken);
  if (owned.test.status === "live") return owned;
  const cookies = parseCookies(request.get("Cookie") ?? "");
  const token = readBearerToken(request) || (cookies[SESSION_COOKIE] ?? "");
  const session = (await findTesterSession(context, token))?.session;
  const isRunning =
    session?.testId === owned.test.id &&
    session.endedAt === null &&
    getSessionAge(context, session) < SESSION_LIMITS.durationMs;
  if (!isRunning) throw createTestEndedError();
  return owned;
}
