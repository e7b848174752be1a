import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern and never the URL, since link tokens are path segments. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.set("Request-Id", requestId);
    response.on("close", () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route: string = request.route?.path ?? "web-app";
      logger.info(
        { requestId, method: request.method, route, status: response.statusCode, durationMs },
        "request",
      );
    });
    next();
  };
}
