import { UnreachableError, UnreadableReplyError } from "@taptrail/client/transport/backend";
import { ApiError } from "@taptrail/protocol/errors";

/** User-facing text for `error`. Other errors' messages are technical, so they are not shown. */
export function getErrorMessage(error: unknown): string {
  if (typeof error === "string") return error;
  return error instanceof ApiError ||
    error instanceof UnreachableError ||
    error instanceof UnreadableReplyError
    ? error.message
    : "Something went wrong. Try again.";
}
