import type { Feature, ServerContext } from "../context";

export function createExportFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
