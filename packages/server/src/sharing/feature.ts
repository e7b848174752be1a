import type { Feature, ServerContext } from "../context";

export function createSharingFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
