import {
  adaptMapFrame,
  getInitialFrame,
  getMapLimits,
  type MapLayout,
} from "@taptrail/core/flow/camera";
import type { FlowLayout } from "@taptrail/core/flow/layout";
import { getCenter, type Size } from "@taptrail/core/geometry/rect";
import { useEffect, useMemo } from "react";
import { useCamera, type Camera } from "@/ui/camera/use-camera";

export type MapCamera = Camera<MapLayout>;

export function useMapCamera(flow: FlowLayout, viewport: Size): MapCamera {
  const { legibleScale } = flow.spacing;
  const startY = flow.nodes[0] ? getCenter(flow.nodes[0]).y : 0;
  const layout = useMemo(
    () => ({
      canvas: { width: viewport.width, height: viewport.height },
      map: { width: flow.width, height: flow.height },
      legibleScale,
      startY,
    }),
    [viewport.width, viewport.height, flow.width, flow.height, legibleScale, startY],
  );
  const camera = useCamera(getMapLimits, { layout, frame: getInitialFrame(layout) });
  useEffect(() => {
    camera.setLayout(layout, (view) => {
      "worklet";
      return adaptMapFrame(view, layout);
    });
  }, [camera, layout]);
  return camera;
}
