import type { Feature, ServerContext } from "../context";

export function createActivityFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
