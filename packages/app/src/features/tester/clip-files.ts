import type { Backend } from "@taptrail/client/transport/backend";
import type { PcmSamples } from "@taptrail/core/recording/pcm";
import type { AudioClip } from "@taptrail/core/recording/ports";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";
import { appendAudioRoute } from "@taptrail/protocol/routes/tester";
import { File, Paths } from "expo-file-system";
import { generateId } from "@/platform/generate-id";

const M4A_UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** A location is a key and not a URI, because an app update moves the directory on iOS. */
function getClipFile({ location, levels }: Pick<AudioClip, "location" | "levels">): File {
  return new File(Paths.document, `recording-${location}.${levels ? "m4a" : "pcm"}`);
}

export function storeClip(samples: PcmSamples): string {
  const location = generateId();
  const file = getClipFile({ location });
  file.create();
  file.write(new Uint8Array(samples.buffer));
  return location;
}

async function sendM4aRecording(backend: Backend, clip: AudioClip, file: File): Promise<void> {
  const form = new FormData();
  form.append("key", clip.location);
  form.append("t", String(clip.t));
  form.append("durationMs", String(clip.durationMs));
  form.append("levels", String(clip.levels));
  form.append("file", { uri: file.uri, name: file.name, type: "audio/mp4" });
  await backend.call(uploadMediaRoute, {}, { rawBody: form, timeoutMs: M4A_UPLOAD_TIMEOUT_MS });
}

export async function sendClip(
  backend: Backend,
  sessionId: string,
  clip: AudioClip,
): Promise<void> {
  const file = getClipFile(clip);
  if (!file.exists) return;
  if (clip.levels) return sendM4aRecording(backend, clip, file);
  const input = { params: { id: sessionId }, query: { t: clip.t } };
  await backend.call(appendAudioRoute, input, { rawBody: await file.arrayBuffer() });
}

export function deleteClip(clip: AudioClip): void {
  const file = getClipFile(clip);
  if (file.exists) file.delete();
}
