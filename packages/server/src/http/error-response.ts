import { ApiError } from "@taptrail/protocol/errors";
import type { ErrorRequestHandler, Response } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { translateDatabaseError } from "../database/errors";

/** The shape of the 4xx errors that Express and its body parser raise. */
const httpErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function createUnknownPathError(): ApiError {
  return new ApiError("not_found", "There is nothing at this address");
}

function translateError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  const status = httpErrorSchema.safeParse(error).data?.status;
  if (status === undefined) return translateDatabaseError(error);
  if (status === 404) return createUnknownPathError();
  if (status === 413) return new ApiError("invalid", "This request is too large");
  return new ApiError("bad_request", "This request couldn't be read");
}

/** Answers with JSON, or with `sendErrorPage` when a page fails through the server's fault. */
export function createErrorHandler(
  logger: Logger,
  sendErrorPage: (response: Response) => Promise<void>,
): ErrorRequestHandler {
  return async (error: unknown, _request, response, _next) => {
    const knownError = translateError(error);
    if (!knownError && !response.destroyed) {
      logger.error({ err: error, requestId: response.get("Request-Id") }, "request failed");
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, body } =
      knownError ?? new ApiError("internal", "Something went wrong on the server. Try again.");
    // The failed handler may have set headers for the body that it meant to send.
    for (const name of ["Content-Encoding", "Content-Disposition", "ETag"])
      response.removeHeader(name);
    if (body.retryAfter !== undefined) response.set("Retry-After", String(body.retryAfter));
    if (status >= 500 && response.locals.isPage) return sendErrorPage(response);
    response.status(status).set("Cache-Control", "no-store").type("json").json(body);
  };
}
