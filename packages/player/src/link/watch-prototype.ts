import { LINK_HEARTBEAT_MS } from "@taptrail/core/play/link-events";
import type { PrototypeVersion } from "@taptrail/core/play/link-page";
import type { Prototype } from "@taptrail/core/play/prototype";
import type { ErrorBody, ErrorCode } from "@taptrail/protocol/errors";
import { followLink, isAccessError } from "./link-stream";

const REQUEST_TIMEOUT_MS = 60_000;

interface PrototypeWatcher {
  onChange(prototype: Prototype): void;
  /** Data apart from the prototype has changed. With no `topic`, any of it may have. */
  onInvalidated(topic?: string): void;
  /** The link was revoked, or its password changed. */
  onAccessEnded(code: ErrorCode): void;
}

/** Fetches the whole prototype, and then each new version for as long as the page is visible. */
export function watchPrototype(
  linkPath: string,
  { onChange, onInvalidated, onAccessEnded }: PrototypeWatcher,
): void {
  let knownVersion = 0;
  /** The newest announcement that no fetch has answered. "unknown" asks for a fetch regardless. */
  let announcedVersion: number | "unknown" | null = null;
  let isFetching = false;

  async function fetchNewVersion(): Promise<void> {
    const response = await fetch(`${linkPath}/prototype?knownVersion=${knownVersion}`, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status === 204) return;
    const result: PrototypeVersion | ErrorBody = await response.json();
    if ("version" in result) {
      knownVersion = result.version;
      onChange(result.prototype);
    } else if (isAccessError(result)) onAccessEnded(result.code);
    else throw new Error(`The prototype request failed with status ${response.status}`);
  }

  async function syncVersion(version: number | "unknown"): Promise<void> {
    announcedVersion = version;
    if (isFetching) return;
    isFetching = true;
    while (announcedVersion !== null && announcedVersion !== knownVersion) {
      announcedVersion = null;
      try {
        await fetchNewVersion();
      } catch {
        // Offline, the visitor keeps playing the version that has loaded.
        announcedVersion ??= "unknown";
        await new Promise((resolve) => setTimeout(resolve, LINK_HEARTBEAT_MS));
      }
    }
    isFetching = false;
  }

  void syncVersion("unknown");
  void followLink(linkPath, {
    onEvent(event) {
      if (event.type === "prototype") void syncVersion(event.version);
      if (event.type === "ready") onInvalidated();
      if (event.type === "invalidated") onInvalidated(event.topic);
      if (event.type === "ended") onAccessEnded(event.code);
    },
    // Behind a proxy that buffers the stream, this becomes polling.
    onInterrupted() {
      void syncVersion("unknown");
      onInvalidated();
    },
  });
}
