import { parseInput } from "@taptrail/protocol/parse-input";
import { isAbsentSchema, type Route, type RouteResponse } from "@taptrail/protocol/route";
import type { Request, Response } from "express";
import type { z } from "zod";
import { authenticateToken, readBearerToken, type Authentication } from "../auth/tokens";
import type { ServerContext } from "../context";
import { readJsonBody } from "./json-body";

export interface RouteCall<R extends Route> {
  params: z.output<R["params"]>;
  query: z.output<R["query"]>;
  body: z.output<R["body"]>;
  request: Request;
  response: Response;
}

export type UserRouteCall<R extends Route = Route> = RouteCall<R> & Authentication;

/** A call whose body has not been read. */
type CallHead<R extends Route> = Omit<RouteCall<R>, "body">;

export interface RouteHandler {
  route: Route;
  requiresUser: boolean;
  handleRequest(context: ServerContext, request: Request, response: Response): Promise<void>;
}

function parseHead<R extends Route>(route: R, request: Request, response: Response): CallHead<R> {
  return {
    params: parseInput<R["params"]>(route.params, request.params),
    query: parseInput<R["query"]>(route.query, request.query),
    request,
    response,
  };
}

async function readCall<R extends Route>(route: R, head: CallHead<R>): Promise<RouteCall<R>> {
  const { request, response } = head;
  if (!route.requestType && !isAbsentSchema(route.body))
    await readJsonBody(route, request, response);
  return { ...head, body: parseInput<R["body"]>(route.body, request.body ?? {}) };
}

async function skipGuard(): Promise<void> {}

function sendResult(route: Route, response: Response, result: unknown): void {
  if (route.responseType || response.headersSent) return;
  if (result === undefined) response.status(route.status ?? 204).end();
  else response.status(route.status ?? 200).json(result);
}

/** Like `handlePublicRoute`, but `authorize` runs before the body is read. `handle` gets its result. */
export function handleGuardedPublicRoute<R extends Route, Access>(
  route: R,
  authorize: (head: CallHead<R>) => Promise<Access>,
  handle: (call: RouteCall<R>, access: Access) => Promise<RouteResponse<R>>,
): RouteHandler {
  return {
    route,
    requiresUser: false,
    async handleRequest(_context, request, response) {
      const head = parseHead(route, request, response);
      const access = await authorize(head);
      sendResult(route, response, await handle(await readCall(route, head), access));
    },
  };
}

/** Like `handleUserRoute`, but `authorize` runs before the body is read. `handle` gets its result. */
export function handleGuardedUserRoute<R extends Route, Access>(
  route: R,
  authorize: (head: CallHead<R> & Authentication) => Promise<Access>,
  handle: (call: UserRouteCall<R>, access: Access) => Promise<RouteResponse<R>>,
): RouteHandler {
  return {
    route,
    requiresUser: true,
    async handleRequest(context, request, response) {
      const authentication = await authenticateToken(context, readBearerToken(request));
      const head = parseHead(route, request, response);
      const access = await authorize({ ...head, ...authentication });
      const call = await readCall(route, head);
      sendResult(route, response, await handle({ ...call, ...authentication }, access));
    },
  };
}

/** Implements a route that needs no account. The handler checks any link or session token. */
export function handlePublicRoute<R extends Route>(
  route: R,
  handle: (call: RouteCall<R>) => Promise<RouteResponse<R>>,
): RouteHandler {
  return handleGuardedPublicRoute(route, skipGuard, handle);
}

/** Implements a route for a signed-in user. The token is checked before the body is read. */
export function handleUserRoute<R extends Route>(
  route: R,
  handle: (call: UserRouteCall<R>) => Promise<RouteResponse<R>>,
): RouteHandler {
  return handleGuardedUserRoute(route, skipGuard, handle);
}
