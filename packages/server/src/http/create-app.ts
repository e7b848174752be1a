import { constants } from "node:zlib";
import { PROTOCOL_HEADER, PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import compression from "compression";
import express, { type Express } from "express";
import type { ServerContext } from "../context";
import { sendRetryPage } from "../sharing/player-page";
import { createErrorHandler, createUnknownPathError } from "./error-response";
import { createRequestLog } from "./request-log";
import type { RouteHandler } from "./route-handler";
import { createSecurityHeaders } from "./security-headers";
import { createStallTimeout } from "./stall-timeout";

const STALL_TIMEOUT_MS = 30_000;
/** A large document is 5% smaller than at the default of 4. Higher levels save no more. */
const BROTLI_QUALITY = 5;

const EXPRESS_METHODS = {
  GET: "get",
  POST: "post",
  PUT: "put",
  PATCH: "patch",
  DELETE: "delete",
} as const;

export function createApp(context: ServerContext, routeHandlers: RouteHandler[]): Express {
  const app = express();
  app.set("trust proxy", context.trustProxy);
  app.set("etag", false);
  app.use((_request, response, next) => {
    response.set(PROTOCOL_HEADER, String(PROTOCOL_NUMBER));
    next();
  });
  app.use(
    createStallTimeout(STALL_TIMEOUT_MS),
    createRequestLog(context.logger),
    createSecurityHeaders(context.publicUrl),
    compression({ brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } } }),
  );
  for (const handler of routeHandlers) {
    app[EXPRESS_METHODS[handler.route.method]](handler.route.path, (request, response) => {
      response.set("Cache-Control", "no-store");
      response.locals.isPage = handler.route.responseType === "text/html";
      return handler.handleRequest(context, request, response);
    });
  }
  app.use(context.serveWebApp, () => {
    throw createUnknownPathError();
  });
  app.use(createErrorHandler(context.logger, sendRetryPage));
  return app;
}
