import type { Feature, ServerContext } from "../context";

export function createUsabilityFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
