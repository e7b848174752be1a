import { layOutFlow, type FlowLayout } from "@taptrail/core/flow/layout";
import type { Size } from "@taptrail/core/geometry/rect";
import { useMemo, useState } from "react";
import { useProjectView } from "@/data/page-scope";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";

export function useFlowLayout(viewport: Size, showsRepeats: boolean): FlowLayout {
  const view = useProjectView();
  const thumbnailRatio = useThumbnailRatio();
  // The keyboard changes only the height of `viewport`, and must not rearrange the screens.
  const [canvas, setCanvas] = useState(viewport);
  if (canvas.width !== viewport.width) setCanvas(viewport);
  return useMemo(
    () => layOutFlow(view, { thumbnailRatio, canvas, showsRepeats }),
    [view, thumbnailRatio, canvas, showsRepeats],
  );
}
