import { PROTOCOL_HEADER, PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import compression from "compression";
import express, { type Express } from "express";
import type { ServerContext } from "../context";
import { createErrorHandler, createUnknownPathError } from "./error-response";
import { createRequestLog } from "./request-log";
import type { RouteHandler } from "./route-handler";
import { createSecurityHeaders } from "./security-headers";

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
    createRequestLog(context.logger),
    createSecurityHeaders(context.publicUrl),
    compression(),
  );
  for (const handler of routeHandlers) {
    app[EXPRESS_METHODS[handler.route.method]](handler.route.path, (request, response) => {
      response.set("Cache-Control", "no-store");
      return handler.handleRequest(context, request, response);
    });
  }
  app.use(context.serveWebApp, () => {
    throw createUnknownPathError();
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
