import {
  UnreachableError,
  UnreadableReplyError,
  type Backend,
} from "@taptrail/client/transport/backend";
import { ApiError } from "@taptrail/protocol/errors";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";

export type Fault =
  | "none"
  | "slow"
  | "unreachable"
  | "lost-response"
  | "duplicate"
  | "unreadable"
  | 401
  | 403
  | 429
  | 500;

const SLOW_DELAY_MS = 8000;
export const RETRY_AFTER_SECONDS = 30;

function createInjectedError(fault: Fault) {
  if (fault === "unreachable") return new UnreachableError();
  if (fault === "unreadable") return new UnreadableReplyError(PROTOCOL_NUMBER + 1);
  if (fault === 500)
    return new ApiError("internal", "Something went wrong on the server. Try again.");
  if (fault === 401) return new ApiError("unauthorized", "Sign in to continue");
  if (fault === 403) return new ApiError("forbidden", "Only editors and admins can do this");
  if (fault === 429)
    return new ApiError("rate_limited", "Too many requests", { retryAfter: RETRY_AFTER_SECONDS });
  return null;
}

/** Set `fault` to change what happens to every later call of the wrapped backends. */
export function createFaultSwitch() {
  const faultSwitch = {
    fault: "none" as Fault,
    wrapBackend: (backend: Backend): Backend => ({
      async call(route, input, options) {
        const { fault } = faultSwitch;
        const injectedError = createInjectedError(fault);
        if (injectedError) throw injectedError;
        if (fault === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
        if (fault === "duplicate" || fault === "lost-response")
          await backend.call(route, input, options).catch(() => {});
        if (fault === "lost-response") throw new UnreachableError();
        return backend.call(route, input, options);
      },
    }),
  };
  return faultSwitch;
}
