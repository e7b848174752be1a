import { resolveViewport } from "@taptrail/core/play/viewport";
import { useProject, useProjectSettings } from "@/data/page-scope";

/** Height over width of the project's viewport, which is the shape of all its thumbnails. */
export function useThumbnailRatio(): number {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  const { width, height } = resolveViewport(project.viewport, screens);
  return height / width;
}
