import type { Feature, ServerContext } from "../context";

export function createAuthFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
