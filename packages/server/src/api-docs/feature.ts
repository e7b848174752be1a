import type { Feature, ServerContext } from "../context";

export function createApiDocsFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
