import {
  LINK_HEARTBEAT_MS,
  LINK_SILENCE_TIMEOUT_MS,
  type LinkEvent,
} from "@taptrail/core/play/link-events";
import type { ErrorBody, ErrorCode } from "@taptrail/protocol/errors";

const ACCESS_ERROR_CODES: ErrorCode[] = ["forbidden", "not_found", "gone"];
const DATA_PREFIX = "data: ";

interface StreamListener {
  onEvent(event: LinkEvent): void;
  /** The stream failed or fell silent, so events may be missing. */
  onInterrupted(): void;
}

/** True when the link was revoked, or its password changed. */
export function isAccessError({ code }: ErrorBody): boolean {
  return ACCESS_ERROR_CODES.includes(code);
}

/** Yields the events of each chunk. EventSource would hide both heartbeats and a refusal's cause. */
async function* readEventChunks(response: Response): AsyncGenerator<LinkEvent[]> {
  if (!response.ok || !response.body) {
    const error: ErrorBody = await response.json();
    if (isAccessError(error)) yield [{ type: "ended", code: error.code }];
    return;
  }
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = "";
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + chunk.value).split("\n");
    partialLine = lines.pop() ?? "";
    yield lines
      .filter((line) => line.startsWith(DATA_PREFIX))
      .map((line) => JSON.parse(line.slice(DATA_PREFIX.length)));
  }
}

async function readStream(
  url: string,
  { onEvent }: StreamListener,
): Promise<"ended" | "hidden" | "interrupted"> {
  const controller = new AbortController();
  const abortStream = (): void => controller.abort();
  let silenceTimer = setTimeout(abortStream, LINK_SILENCE_TIMEOUT_MS);
  try {
    for await (const events of readEventChunks(await fetch(url, { signal: controller.signal }))) {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(abortStream, LINK_SILENCE_TIMEOUT_MS);
      events.forEach(onEvent);
      if (events.some((event) => event.type === "ended")) return "ended";
      if (document.hidden) return "hidden";
    }
    return "interrupted";
  } catch {
    return "interrupted";
  } finally {
    clearTimeout(silenceTimer);
    abortStream();
  }
}

function waitForVisibilityChange(): Promise<unknown> {
  return new Promise((resolve) =>
    document.addEventListener("visibilitychange", resolve, { once: true }),
  );
}

/** Keeps one event stream open while the page is visible, until the visitor's access ends. */
export async function followLink(linkPath: string, listener: StreamListener): Promise<void> {
  for (;;) {
    if (document.hidden) await waitForVisibilityChange();
    const minimumInterval = new Promise((resolve) => setTimeout(resolve, LINK_HEARTBEAT_MS));
    const outcome = await readStream(`${linkPath}/events`, listener);
    if (outcome === "ended") return;
    if (outcome === "interrupted") listener.onInterrupted();
    await minimumInterval;
  }
}
