import { ApiError } from "@taptrail/protocol/errors";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import type { Route, RouteInput, RouteResponse } from "@taptrail/protocol/route";

export interface CallOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** A non-JSON request body, such as FormData. */
  rawBody?: FormData | Blob | ArrayBuffer;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
  /** Marks the call as long-running, so its duration does not count as a slow server. */
  timeoutMs?: number;
}

export interface Backend {
  /** Rejects with ApiError or UnreadableReplyError when our server answers, or else UnreachableError. */
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions,
  ): Promise<RouteResponse<R>>;
}

export interface ServerAccess {
  serverUrl: string;
  token?: string;
}

/** No response, or one that did not come from a Taptrail server, such as a captive portal's. */
export class UnreachableError extends Error {
  override readonly name = "UnreachableError";

  constructor(options?: ErrorOptions) {
    super("Can't reach the server. Check your connection and try again.", options);
  }
}

/** The device's own connection works, as when a proxy answered in place of the server. */
export class GatewayError extends UnreachableError {
  override readonly message = "The server isn't answering. Try again in a moment.";
}

const GATEWAY_STATUSES = [502, 503, 504];
const PROXY_LIMIT_MESSAGE =
  "This is too large for the server's proxy. Ask whoever runs the server to raise its limit.";

/** The error for a response with `status` and without the API's error body. */
export function createStatusError(status: number, cause?: unknown): Error {
  if (GATEWAY_STATUSES.includes(status)) return new GatewayError({ cause });
  // Not a refusal, so that the request stays queued until the proxy's limit is raised.
  if (status === 413) return new ApiError("unavailable", PROXY_LIMIT_MESSAGE);
  return status >= 500
    ? new ApiError("internal", "Something went wrong on the server. Try again.")
    : new UnreachableError({ cause });
}

/** User-facing text that says which side needs updating. */
export function describeProtocolMismatch(serverProtocol: number): string {
  if (serverProtocol > PROTOCOL_NUMBER) return "The server is newer than this app. Update the app.";
  if (serverProtocol < PROTOCOL_NUMBER)
    return "This app is newer than the server. Ask whoever runs the server to update it.";
  return "The server's reply couldn't be read. Update the app and the server.";
}

/** A reply from a Taptrail server that this release's schemas reject. */
export class UnreadableReplyError extends Error {
  override readonly name = "UnreadableReplyError";
  readonly serverProtocol: number;

  constructor(serverProtocol: number, options?: ErrorOptions) {
    super(describeProtocolMismatch(serverProtocol), options);
    this.serverProtocol = serverProtocol;
  }
}
