import { layOutFlow, type FlowLayout } from "@taptrail/core/flow/layout";
import type { Size } from "@taptrail/core/geometry/rect";
import { useMemo } from "react";
import { useProjectView } from "@/data/page-scope";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { useIsLargeText } from "@/ui/density";

export function useFlowLayout(canvas: Size, showsRepeats: boolean): FlowLayout {
  const view = useProjectView();
  const thumbnailRatio = useThumbnailRatio();
  const isLargeText = useIsLargeText();
  return useMemo(
    () => layOutFlow(view, { thumbnailRatio, canvas, showsRepeats, isLargeText }),
    [view, thumbnailRatio, canvas, showsRepeats, isLargeText],
  );
}
