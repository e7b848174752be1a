import { fitMap, getInitialCamera, type MapCamera } from "@taptrail/core/flow/camera";
import type { FlowLayout } from "@taptrail/core/flow/layout";
import type { Point, Size } from "@taptrail/core/geometry/rect";
import { useMemo, useState } from "react";
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { MOTION_MS } from "@/ui/theme/tokens";

const MAX_SCALE = 2.5;
/** The zoom goes below this only as far as a large map needs to fit. */
const DEFAULT_MIN_SCALE = 0.2;
/** At least this many pixels of the map stay in the viewport. */
const MIN_VISIBLE_LENGTH = 60;

/** `panBy`, `fling`, `zoomAt` and `stopMotion` are worklets. */
export interface CameraControls extends Record<keyof MapCamera, SharedValue<number>> {
  initialCamera: MapCamera;
  panBy(delta: Point): void;
  /** `velocity` is in pixels per second. */
  fling(velocity: Point): void;
  zoomAt(factor: number, focus: Point): void;
  stopMotion(): void;
  animateTo(getTarget: (camera: MapCamera) => MapCamera): void;
}

function getOffsetRange(mapLength: number, viewportLength: number): [number, number] {
  "worklet";
  return [MIN_VISIBLE_LENGTH - mapLength, viewportLength - MIN_VISIBLE_LENGTH];
}

/** Holds the camera in shared values, so that a gesture moves the map without rendering. */
export function useMapCamera(layout: FlowLayout, viewport: Size): CameraControls {
  const [initialCamera] = useState(() => getInitialCamera(layout, viewport));
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const { width: mapWidth, height: mapHeight } = layout;
  const { width, height } = viewport;
  const minScale = Math.min(fitMap(layout, viewport).scale, DEFAULT_MIN_SCALE);

  return useMemo(() => {
    const panBy = (delta: Point): void => {
      "worklet";
      x.set(clamp(x.get() + delta.x, ...getOffsetRange(mapWidth * scale.get(), width)));
      y.set(clamp(y.get() + delta.y, ...getOffsetRange(mapHeight * scale.get(), height)));
    };
    const fling = (velocity: Point): void => {
      "worklet";
      x.set(
        withDecay({ velocity: velocity.x, clamp: getOffsetRange(mapWidth * scale.get(), width) }),
      );
      y.set(
        withDecay({ velocity: velocity.y, clamp: getOffsetRange(mapHeight * scale.get(), height) }),
      );
    };
    const zoomAt = (factor: number, focus: Point): void => {
      "worklet";
      const ratio = clamp(scale.get() * factor, minScale, MAX_SCALE) / scale.get();
      scale.set(scale.get() * ratio);
      panBy({ x: (x.get() - focus.x) * (ratio - 1), y: (y.get() - focus.y) * (ratio - 1) });
    };
    const stopMotion = (): void => {
      "worklet";
      for (const value of [x, y, scale]) cancelAnimation(value);
    };
    function animateTo(getTarget: (camera: MapCamera) => MapCamera): void {
      const target = getTarget({ x: x.get(), y: y.get(), scale: scale.get() });
      const timing = { duration: MOTION_MS.regular };
      x.set(withTiming(target.x, timing));
      y.set(withTiming(target.y, timing));
      scale.set(withTiming(target.scale, timing));
    }
    return { x, y, scale, initialCamera, panBy, fling, zoomAt, stopMotion, animateTo };
  }, [x, y, scale, initialCamera, mapWidth, mapHeight, width, height, minScale]);
}
