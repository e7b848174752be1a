import { mergeLevels } from "@taptrail/core/results/waveform";
import { hasPermission } from "@taptrail/protocol/roles";
import {
  deleteAudioRoute,
  deleteSessionRoute,
  getAudioRoute,
  getSessionRoute,
  listEventsRoute,
  updateSessionRoute,
} from "@taptrail/protocol/routes/results";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { handleGuardedUserRoute, handleUserRoute, type RouteHandler } from "../http/route-handler";
import { listClips, listTracks } from "./audio-clips";
import { deleteAudio, deleteSession } from "./deletion";
import { authorizeSession } from "./member-access";
import { findAdjacentSessionId } from "./results-queries";
import { sendAudioTrack } from "./send-audio";
import { changeSession, createSessionResponse } from "./session-rows";
import { sessionEvents } from "./tables";

/** The calls with which a member replays or manages one session. */
export function createSessionRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleUserRoute(getSessionRoute, async (call) => {
      const owned = await authorizeSession(context, call, "content.read");
      const { session, role } = owned;
      const canListen = hasPermission(role, "recordings.read");
      const clips = canListen ? await listClips(context, session.id) : [];
      const audioTracks = listTracks(clips);
      const endTimes = [
        session.elapsedMs,
        ...audioTracks.map(({ t, durationMs }) => t + durationMs),
      ];
      const elapsedMs = Math.min(Math.max(...endTimes), SESSION_LIMITS.durationMs);
      return {
        ...(await createSessionResponse(context, owned)),
        elapsedMs,
        audioTracks,
        viewport: session.viewport,
        viewports: session.viewports,
        levels: mergeLevels(clips, elapsedMs),
        previousSessionId: await findAdjacentSessionId(context, session, "previous"),
        nextSessionId: await findAdjacentSessionId(context, session, "next"),
      };
    }),
    handleUserRoute(listEventsRoute, async (call) => {
      const { session } = await authorizeSession(context, call, "content.read");
      const { seq, t, stepIndex, type, screenId, x, y, hotspotId, isMiss, cause } = sessionEvents;
      const items = await context.database
        .select({ seq, t, stepIndex, type, screenId, x, y, hotspotId, isMiss, cause })
        .from(sessionEvents)
        .where(eq(sessionEvents.sessionId, session.id))
        .orderBy(seq);
      return { items, nextCursor: null };
    }),
    handleUserRoute(getAudioRoute, async (call) => {
      const owned = await authorizeSession(context, call, "recordings.read");
      await sendAudioTrack(context, owned, call.query.key ?? owned.session.audioKey, call.response);
    }),
    handleGuardedUserRoute(
      updateSessionRoute,
      (call) => authorizeSession(context, call, "results.manage"),
      async ({ body }, owned) =>
        createSessionResponse(context, await changeSession(context, owned, () => body)),
    ),
    handleUserRoute(deleteSessionRoute, async (call) => {
      const owned = await authorizeSession(context, call, "results.manage");
      await deleteSession(context, owned, call.user.id);
    }),
    handleUserRoute(deleteAudioRoute, async (call) => {
      await deleteAudio(context, await authorizeSession(context, call, "results.manage"));
    }),
  ];
}
