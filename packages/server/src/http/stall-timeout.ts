import type { RequestHandler } from "express";

/** Closes a connection whose client neither sends its request nor reads its reply for `timeoutMs`. */
export function createStallTimeout(timeoutMs: number): RequestHandler {
  return (request, response, next) => {
    response.setTimeout(timeoutMs, () => {
      const isRequestStalled = !request.complete && request.readableLength === 0;
      const isReplyStalled = request.socket.writableLength > 0;
      if (isRequestStalled || isReplyStalled) request.socket.destroy();
      // The client is waiting for the server.
      else response.setTimeout(timeoutMs);
    });
    next();
  };
}
