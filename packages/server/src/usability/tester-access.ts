import { ApiError } from "@taptrail/protocol/errors";
import { idSchema } from "@taptrail/protocol/fields";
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

export function getSessionAge({ clock }: ServerContext, session: SessionRow): number {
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

/** Lets the tester page reload, and load its images, after the test is closed. */
export function setSessionCookie(
  { publicUrl }: ServerContext,
  response: Response,
  { linkToken, id }: { linkToken: string; id: string },
): void {
  response.cookie(SESSION_COOKIE, id, {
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

/**
 * A page or an image view cannot send the token, so it names its session by id: in the cookie, or
 * as `?session=` from the app. An id grants no write, and only the tester and members know it.
 */
function findReadingSession(
  context: ServerContext,
  request: Request,
): Promise<OwnedSession | null> {
  const cookies = parseCookies(request.get("Cookie") ?? "");
  const sessionId = idSchema.safeParse(request.query.session ?? cookies[SESSION_COOKIE]).data;
  if (!sessionId) return findTesterSession(context, readBearerToken(request));
  return findSession(context.database, eq(sessions.id, sessionId));
}

/** Anyone with the link may read a live test. A closed one is only for its running sessions. */
export async function authorizeLink(
  context: ServerContext,
  request: Request,
  linkToken: string,
): Promise<OwnedTest> {
  const owned = await requireLinkedTest(context, linkToken);
  if (owned.test.status === "live") return owned;
  const session = (await findReadingSession(context, request))?.session;
  const isRunning =
    session?.testId === owned.test.id &&
    session.endedAt === null &&
    getSessionAge(context, session) < SESSION_LIMITS.durationMs;
  if (!isRunning) throw createTestEndedError();
  return owned;
}
