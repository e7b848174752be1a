import type { ErrorCode } from "@taptrail/protocol/errors";

/** The server confirms an open page's access this often, with an event or a comment line. */
export const LINK_HEARTBEAT_MS = 2000;

/** A page replaces a stream that is silent this long, so a revoke reaches it within 5 seconds. */
export const LINK_SILENCE_TIMEOUT_MS = 3500;

/** The data of one server-sent event of a share link. */
export type LinkEvent =
  /** Starts a stream, and recurs when `invalidated` events may have been lost. */
  | { type: "ready" }
  /** The prototype's current version: once after the stream opens, and then when it changes. */
  | { type: "prototype"; version: number }
  /** Data that the page fetches apart from the prototype changed. */
  | { type: "invalidated"; topic: string }
  /** The last event. `code` is the error with which the link now answers this visitor. */
  | { type: "ended"; code: ErrorCode };
