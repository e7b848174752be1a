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
  /** Rejects with ApiError when our server answers with one, and with UnreachableError otherwise. */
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
