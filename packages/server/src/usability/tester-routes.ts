import type { SessionEnding } from "@taptrail/core/recording/ports";
import { formatFinishUrl } from "@taptrail/core/recording/test-link";
import { ApiError } from "@taptrail/protocol/errors";
import {
  appendAudioRoute,
  appendEventsRoute,
  finishSessionRoute,
  openFinishUrlRoute,
  startSessionRoute,
} from "@taptrail/protocol/routes/tester";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { eq } from "drizzle-orm";
import { computeKeyedHash } from "../auth/keyed-hash";
import { generateToken } from "../auth/tokens";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import {
  handleGuardedPublicRoute,
  handlePublicRoute,
  type RouteHandler,
} from "../http/route-handler";
import { getClientAddress } from "../rate-limits/client-address";
import { createRateLimiter } from "../rate-limits/rate-limiter";
import { appendEvents } from "./append-events";
import { receivePcm } from "./receive-audio";
import { changeSession, createSessionResponse } from "./session-rows";
import { startSession } from "./start-session";
import { endOpenAttempts } from "./store-attempts";
import { sessions, type SessionRow } from "./tables";
import { findSession } from "./test-rows";
import {
  authorizeTester,
  getSessionAge,
  requireLinkedTest,
  setSessionCookie,
} from "./tester-access";

/** The end time is read from the tester's clock, since an ending may arrive days after it. */
async function endSession(
  transaction: Transaction,
  session: SessionRow,
  { reason, t, hiddenMs = 0 }: SessionEnding,
): Promise<Partial<SessionRow>> {
  if (session.endedAt !== null) return {};
  const elapsedMs = Math.max(session.elapsedMs, t);
  const endedAt = new Date(Date.parse(session.startedAt) + elapsedMs + hiddenMs).toISOString();
  await endOpenAttempts(transaction, session.id, { endT: elapsedMs, endReason: reason });
  return { elapsedMs, endedAt, endReason: reason };
}

/** The calls with which a tester, who has no account, records a session. */
export function createTesterRoutes(context: ServerContext): RouteHandler[] {
  const startLimiter = createRateLimiter(context, {
    name: "session-start",
    maxCount: SESSION_LIMITS.startsPerHour,
    windowSeconds: 3600,
    message: "Too many people have started this test from your network. Try again later.",
  });
  return [
    handlePublicRoute(startSessionRoute, async ({ body, request, response }) => {
      const { id, linkToken } = body;
      const owned = await requireLinkedTest(context, linkToken);
      await startLimiter.consumeAttempt(`${linkToken}/${getClientAddress(request)}`);
      // Members can read session ids, so only the secret key may yield a session's token again.
      const idempotencyKey = request.get("Idempotency-Key") || generateToken();
      const token = computeKeyedHash(context.secretKey, "session", linkToken, id, idempotencyKey);
      const consentVoice = body.consentVoice && owned.test.voiceEnabled;
      const session = await startSession(context, owned, { ...body, token, consentVoice });
      setSessionCookie(context, response, body);
      return { ...(await createSessionResponse(context, { ...owned, session })), token };
    }),
    handleGuardedPublicRoute(
      appendEventsRoute,
      ({ request, params }) => authorizeTester(context, request, params.id),
      async ({ body }, owned) => ({ eventCount: await appendEvents(context, owned, body) }),
    ),
    handlePublicRoute(appendAudioRoute, async ({ params, query, request, response }) => {
      const owned = await authorizeTester(context, request, params.id);
      return receivePcm(context, owned, { request, response, t: query.t });
    }),
    handleGuardedPublicRoute(
      finishSessionRoute,
      ({ request, params }) => authorizeTester(context, request, params.id),
      async ({ body }, owned) => {
        const t =
          body.t ?? Math.min(getSessionAge(context, owned.session), SESSION_LIMITS.durationMs);
        const ended = await changeSession(context, owned, (session, transaction) =>
          endSession(transaction, session, { ...body, t }),
        );
        return createSessionResponse(context, ended);
      },
    ),
    // A navigation carries no bearer token. Only the tester and the org's members know the id.
    handlePublicRoute(openFinishUrlRoute, async ({ params, query, response }) => {
      const owned = await findSession(context.database, eq(sessions.id, params.id));
      if (!owned?.test.finishUrl) throw new ApiError("not_found", "This link leads nowhere");
      const { endReason } = owned.session;
      if (endReason === null || endReason === "left")
        throw new ApiError("forbidden", "Finish the test first");
      response.location(formatFinishUrl(owned.test.finishUrl, query.participant));
    }),
  ];
}
