import { getOpenApiRoute } from "@taptrail/protocol/routes/openapi";
import { handlePublicRoute, type RouteHandler } from "../http/route-handler";
import { describeRoutes } from "./describe-routes";

/** Returns `handlers` and one more, which serves their description. */
export function withOpenApiRoute(handlers: RouteHandler[], publicUrl: string): RouteHandler[] {
  let description: ReturnType<typeof describeRoutes> | undefined;
  const allHandlers: RouteHandler[] = [
    ...handlers,
    handlePublicRoute(
      getOpenApiRoute,
      async () => (description ??= describeRoutes(allHandlers, publicUrl)),
    ),
  ];
  return allHandlers;
}
