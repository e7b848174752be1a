import { ApiError } from "@taptrail/protocol/errors";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import type { AudioClipRow, SessionRow } from "./tables";
import { BYTES_PER_MS } from "./wav";

/** How far a device's session clock may run ahead of the server's. */
const CLOCK_TOLERANCE_MS = 5000;

/** How long a microphone may deliver audio after the session's end. */
const ENDING_TOLERANCE_MS = 2000;

/** The stored size of one waveform level. */
const BYTES_PER_LEVEL = 4;

/** The session time up to which audio can exist. A tester reports `elapsedMs`, so `ageMs` caps it. */
function getRecordableMs(session: SessionRow, ageMs: number): number {
  const reportedMs = session.endedAt === null ? SESSION_LIMITS.durationMs : session.elapsedMs;
  return Math.min(reportedMs + ENDING_TOLERANCE_MS, ageMs + CLOCK_TOLERANCE_MS);
}

/** A session holds no more audio than uncompressed PCM for the time that it lasted. */
export function checkAudioLimits(session: SessionRow, ageMs: number, clip: AudioClipRow): void {
  const recordableMs = getRecordableMs(session, ageMs);
  if (clip.t + clip.durationMs > recordableMs)
    throw new ApiError("invalid", "This audio runs past the end of its session");
  if (clip.levels.length > Math.ceil(clip.byteCount / BYTES_PER_LEVEL))
    throw new ApiError("invalid", "This waveform is longer than its audio", { field: "levels" });
  const maxByteCount = Math.min(recordableMs * BYTES_PER_MS, SESSION_LIMITS.audioBytes);
  const isOverLimit =
    session.audioByteCount + clip.byteCount > maxByteCount ||
    session.audioClipCount >= SESSION_LIMITS.audioClipCount;
  if (isOverLimit) throw new ApiError("invalid", "This session has reached its limit of audio");
}
