import type { Backend } from "@taptrail/client/transport/backend";
import type { AudioClip } from "@taptrail/core/recording/ports";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";
import { File, Paths } from "expo-file-system";
import { generateId } from "@/platform/generate-id";

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** A location is a media key and not a URI, because an app update moves the directory on iOS. */
function getRecordingFile(location: string): File {
  return new File(Paths.document, `recording-${location}.m4a`);
}

/** Moves a finished recording out of the cache, and returns its location. */
export async function keepRecording(uri: string): Promise<string> {
  const location = generateId();
  await new File(uri).move(getRecordingFile(location));
  return location;
}

export async function sendRecording(
  backend: Backend,
  _sessionId: string,
  { location, t, durationMs, levels }: AudioClip,
): Promise<void> {
  const file = getRecordingFile(location);
  if (!file.exists) return;
  const form = new FormData();
  form.append("key", location);
  form.append("t", String(t));
  form.append("durationMs", String(durationMs));
  form.append("levels", levels.join());
  form.append("file", { uri: file.uri, name: file.name, type: "audio/mp4" });
  await backend.call(uploadMediaRoute, {}, { rawBody: form, timeoutMs: UPLOAD_TIMEOUT_MS });
}

export function deleteRecording(location: string): void {
  const file = getRecordingFile(location);
  if (file.exists) file.delete();
}
