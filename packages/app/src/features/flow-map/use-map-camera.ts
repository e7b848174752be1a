import {
  adaptMapFrame,
  getInitialFrame,
  getMapLimits,
  type MapLayout,
} from "@taptrail/core/flow/camera";
import type { FlowLayout } from "@taptrail/core/flow/layout";
import type { Size } from "@taptrail/core/geometry/rect";
import { useEffect, useMemo } from "react";
import { useCamera, type Camera } from "@/ui/camera/use-camera";

export type MapCamera = Camera<MapLayout>;

export function useMapCamera(flow: FlowLayout, viewport: Size): MapCamera {
  const layout = useMemo(
    () => ({
      canvas: { width: viewport.width, height: viewport.height },
      map: { width: flow.width, height: flow.height },
    }),
    [viewport.width, viewport.height, flow.width, flow.height],
  );
  const camera = useCamera(getMapLimits, { layout, frame: getInitialFrame(layout, flow.nodes[0]) });
  useEffect(() => {
    camera.setLayout(layout, (view) => {
      "worklet";
      return adaptMapFrame(view, layout);
    });
  }, [camera, layout]);
  return camera;
}
