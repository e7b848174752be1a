import type { Feature, ServerContext } from "../context";

export function createMediaFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
