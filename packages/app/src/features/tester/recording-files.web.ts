import type { Backend } from "@taptrail/client/transport/backend";
import { quantizeSample, SAMPLES_PER_MS } from "@taptrail/core/recording/pcm";
import type { AudioClip } from "@taptrail/core/recording/ports";
import { appendAudioRoute } from "@taptrail/protocol/routes/tester";
import { PCM_SAMPLE_RATE, SESSION_LIMITS } from "@taptrail/protocol/session-limits";

/** The location is the recording's blob URL, which lasts as long as the page. */
export async function keepRecording(uri: string): Promise<string> {
  return uri;
}

async function decodeRecording(blobUrl: string): Promise<Float32Array> {
  const bytes = await (await fetch(blobUrl)).arrayBuffer();
  const context = new OfflineAudioContext({ length: 1, sampleRate: PCM_SAMPLE_RATE });
  return (await context.decodeAudioData(bytes)).getChannelData(0);
}

/** A browser records WebM, which phones cannot play or seek in, so it is sent as PCM. */
export async function sendRecording(
  backend: Backend,
  sessionId: string,
  { location, t }: AudioClip,
): Promise<void> {
  const samples = await decodeRecording(location).catch(() => new Float32Array());
  const chunkLength = SESSION_LIMITS.pcmClipMs * SAMPLES_PER_MS;
  for (let start = 0; start < samples.length; start += chunkLength) {
    const chunk = Int16Array.from(samples.subarray(start, start + chunkLength), quantizeSample);
    const input = { params: { id: sessionId }, query: { t: t + start / SAMPLES_PER_MS } };
    await backend.call(appendAudioRoute, input, { rawBody: chunk.buffer });
  }
}

export function deleteRecording(location: string): void {
  URL.revokeObjectURL(location);
}
