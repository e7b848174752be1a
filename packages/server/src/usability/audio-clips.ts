import { ApiError } from "@taptrail/protocol/errors";
import type { AudioTrack } from "@taptrail/protocol/sessions";
import { eq } from "drizzle-orm";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { checkStorageQuota } from "../storage/quota";
import { checkAudioLimits } from "./audio-limits";
import { changeSession } from "./session-rows";
import { audioClips, type AudioClipRow, type SessionRow } from "./tables";
import type { OwnedSession } from "./test-rows";
import { getSessionAge } from "./tester-access";

/** A clip holds a database connection while it is written to the store, so few are written at a time. */
const limitClipWrites = pLimit(6);

export function getTestAudioPrefix(orgId: string, testId: string): string {
  return `${orgId}/tests/${testId}`;
}

export function getSessionAudioPrefix({ orgId, session }: OwnedSession): string {
  return `${getTestAudioPrefix(orgId, session.testId)}/${session.id}`;
}

export function getClipPath(owned: OwnedSession, { key, format }: AudioClipRow): string {
  return `${getSessionAudioPrefix(owned)}/${key}.${format}`;
}

export function getTrackKey(clip: AudioClipRow): string {
  return clip.format === "pcm" ? `wav-${clip.sessionId}` : clip.key;
}

export function checkAudioAllowed(session: SessionRow): void {
  if (!session.consentVoice) throw new ApiError("forbidden", "This tester didn't allow voice");
  if (session.isAudioDeleted) throw new ApiError("forbidden", "This session's voice was deleted");
}

/** A key is written once, so a repeat changes nothing. Returns the key of the clip's track. */
export async function storeClip(
  context: ServerContext,
  owned: OwnedSession,
  fields: Omit<AudioClipRow, "sessionId" | "byteCount">,
  content: Buffer,
): Promise<{ audioKey: string }> {
  const clip = { ...fields, sessionId: owned.session.id, byteCount: content.length };
  const audioKey = getTrackKey(clip);
  // The object is written under the session's lock, so that a deletion cannot miss it.
  await limitClipWrites(changeSession, context, owned, async (session, transaction) => {
    checkAudioAllowed(session);
    const { rowCount } = await transaction.insert(audioClips).values(clip).onConflictDoNothing();
    if (rowCount === 0) return {};
    checkAudioLimits(session, getSessionAge(context, session), clip);
    await checkStorageQuota(context, transaction, {
      orgId: owned.orgId,
      kind: "audio",
      byteCount: clip.byteCount,
    });
    await context.mediaStore.writeObject(getClipPath(owned, clip), content).catch((error) => {
      context.logger.error({ err: error }, "audio write failed");
      throw new ApiError("unavailable", "The server can't store audio right now. Try again soon.");
    });
    return {
      audioKey: session.audioKey ?? audioKey,
      audioByteCount: session.audioByteCount + clip.byteCount,
      audioClipCount: session.audioClipCount + 1,
    };
  });
  return { audioKey };
}

export function listClips({ database }: ServerContext, sessionId: string): Promise<AudioClipRow[]> {
  return database
    .select()
    .from(audioClips)
    .where(eq(audioClips.sessionId, sessionId))
    .orderBy(audioClips.t);
}

/** The WAV track starts with the session, so a position in it is a session time. */
export function listTracks(clips: AudioClipRow[]): AudioTrack[] {
  const tracks = new Map<string, AudioTrack>();
  for (const clip of clips) {
    const audioKey = getTrackKey(clip);
    const t = clip.format === "pcm" ? 0 : clip.t;
    tracks.set(audioKey, { audioKey, t, durationMs: clip.t + clip.durationMs - t });
  }
  return [...tracks.values()];
}
