import { promisify } from "node:util";
import { LIMITS } from "@taptrail/protocol/limits";
import { parseInput } from "@taptrail/protocol/parse-input";
import { isAbsentSchema, type Route, type RouteResponse } from "@taptrail/protocol/route";
import { json, type Request, type Response } from "express";
import type { z } from "zod";
import { authenticateToken, readBearerToken, type Authentication } from "../auth/tokens";
import type { ServerContext } from "../context";

export interface RouteCall<R extends Route> {
  params: z.output<R["params"]>;
  query: z.output<R["query"]>;
  body: z.output<R["body"]>;
  request: Request;
  response: Response;
}

export type UserRouteCall<R extends Route = Route> = RouteCall<R> & Authentication;

export interface RouteHandler {
  route: Route;
  requiresUser: boolean;
  handleRequest(context: ServerContext, request: Request, response: Response): Promise<void>;
}

async function parseCall<R extends Route>(
  route: R,
  request: Request,
  response: Response,
): Promise<RouteCall<R>> {
  if (!route.requestType && !isAbsentSchema(route.body)) {
    // Skipping a body for its Content-Type would turn a patch into a successful no-op.
    const parseBody = json({ type: () => true, limit: route.maxBodyBytes ?? LIMITS.jsonBodyBytes });
    await promisify(parseBody)(request, response);
  }
  return {
    params: parseInput<R["params"]>(route.params, request.params),
    query: parseInput<R["query"]>(route.query, request.query),
    body: parseInput<R["body"]>(route.body, request.body ?? {}),
    request,
    response,
  };
}

function sendResult(route: Route, response: Response, result: unknown): void {
  if (route.responseType || response.headersSent) return;
  if (result === undefined) response.status(route.status ?? 204).end();
  else response.status(route.status ?? 200).json(result);
}

/** Implements a route that needs no account. The handler checks any link or session token. */
export function handlePublicRoute<R extends Route>(
  route: R,
  handle: (call: RouteCall<R>) => Promise<RouteResponse<R>>,
): RouteHandler {
  return {
    route,
    requiresUser: false,
    async handleRequest(_context, request, response) {
      sendResult(route, response, await handle(await parseCall(route, request, response)));
    },
  };
}

/** Implements a route for a signed-in user. The token is checked before the body is read. */
export function handleUserRoute<R extends Route>(
  route: R,
  handle: (call: UserRouteCall<R>) => Promise<RouteResponse<R>>,
): RouteHandler {
  return {
    route,
    requiresUser: true,
    async handleRequest(context, request, response) {
      const authentication = await authenticateToken(context, readBearerToken(request));
      const call = await parseCall(route, request, response);
      sendResult(route, response, await handle({ ...call, ...authentication }));
    },
  };
}
