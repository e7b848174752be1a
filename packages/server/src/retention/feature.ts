import type { Feature, ServerContext } from "../context";

export function createRetentionFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
