import type { Backend } from "@taptrail/client/transport/backend";
import type { AudioClip } from "@taptrail/core/recording/ports";

// The web app records nothing. It only delivers the events that release 1.0.0 left queued, whose
// clips did not outlive their page.

export async function sendClip(
  _backend: Backend,
  _sessionId: string,
  _clip: AudioClip,
): Promise<void> {}

export function deleteClip(_clip: AudioClip): void {}
