import type { PrototypeVersion } from "@taptrail/core/play/link-page";
import type { Prototype } from "@taptrail/core/play/prototype";
import type { ErrorBody, ErrorCode } from "@taptrail/protocol/errors";

const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 60_000;
const ACCESS_ERROR_CODES: ErrorCode[] = ["forbidden", "not_found", "gone"];

interface PrototypeWatcher {
  onChange(prototype: Prototype): void;
  /** The link was revoked, or its password changed. */
  onAccessEnded(): void;
}

/** Fetches the whole prototype, and then each new version for as long as the page is visible. */
export function watchPrototype(
  linkPath: string,
  { onChange, onAccessEnded }: PrototypeWatcher,
): void {
  let knownVersion = 0;

  async function fetchNewVersion(): Promise<PrototypeVersion | ErrorBody | null> {
    const response = await fetch(`${linkPath}/prototype?knownVersion=${knownVersion}`, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return response.status === 204 ? null : response.json();
  }

  async function poll(): Promise<void> {
    // Offline, the visitor keeps playing the version that has loaded.
    const result = document.hidden ? null : await fetchNewVersion().catch(() => null);
    if (result && "version" in result) {
      knownVersion = result.version;
      onChange(result.prototype);
    } else if (result && ACCESS_ERROR_CODES.includes(result.code)) return onAccessEnded();
    setTimeout(poll, POLL_INTERVAL_MS);
  }

  void poll();
}
