import type { SessionAccess, SessionTransport } from "@taptrail/core/recording/ports";
import { ApiError, ERROR_STATUS, type ErrorBody } from "@taptrail/protocol/errors";
import { deleteClip, readClip } from "./clip-store";

const REQUEST_TIMEOUT_MS = 20_000;

interface PostOptions {
  headers: Record<string, string>;
  body: object;
  /** Lets the request outlive the page. Such requests share a quota of 64 kB. */
  keepalive?: boolean;
}

/** A response that is not JSON, such as a captive portal's, rejects like a network failure. */
async function sendPost<Result>(url: string, options: PostOptions): Promise<Result> {
  const { headers, body, keepalive } = options;
  const isBinary = body instanceof ArrayBuffer;
  const response = await fetch(url, {
    method: "POST",
    headers: { ...headers, "Content-Type": `application/${isBinary ? "octet-stream" : "json"}` },
    body: isBinary ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    keepalive,
  });
  if (response.ok) return response.json();
  const { code, message }: ErrorBody = await response.json();
  if (ERROR_STATUS[code] === response.status) throw new ApiError(code, message);
  throw new Error(`Status ${response.status} came with no Taptrail error body`);
}

function postToSession(
  { id, token, serverUrl }: SessionAccess,
  path: string,
  options: Omit<PostOptions, "headers">,
): Promise<unknown> {
  const headers = { Authorization: `Bearer ${token}` };
  return sendPost(`${serverUrl}/sessions/${id}/${path}`, { ...options, headers });
}

export const transport: SessionTransport = {
  async startSession(serverUrl, body, idempotencyKey) {
    const headers = { "Idempotency-Key": idempotencyKey };
    return (await sendPost<{ token: string }>(`${serverUrl}/sessions`, { headers, body })).token;
  },
  sendEvents: (access, body) => postToSession(access, "events", { body, keepalive: body.isHidden }),
  sendEnding: (access, body) => postToSession(access, "finish", { body, keepalive: true }),
  async sendClip(access, { location, t }) {
    const body = await readClip(location);
    if (body) await postToSession(access, `audio?t=${t}`, { body, keepalive: true });
  },
  discardClip: (clip) => deleteClip(clip.location),
};
