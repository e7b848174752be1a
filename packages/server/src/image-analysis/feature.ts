import type { Feature, ServerContext } from "../context";

export function createImageAnalysisFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
