import type { Route } from "@taptrail/protocol/route";
import type { z } from "zod";

/** Substitutes `params` into the route's path pattern. */
export function buildRoutePath<R extends Route>(
  route: R,
  params: z.input<R["params"]> | undefined,
): string {
  const values = new Map(Object.entries(params ?? {}));
  return route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(values.get(name))),
  );
}
