import { resolveViewport } from "@taptrail/core/play/viewport";
import { useProject } from "@/data/page-scope";

/** Height over width of the project's viewport, which is the shape of all its thumbnails. */
export function useThumbnailRatio(): number {
  const { project, screens } = useProject();
  const { width, height } = resolveViewport(project.viewport, screens);
  return height / width;
}
