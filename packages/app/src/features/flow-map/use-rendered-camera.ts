import type { MapCamera } from "@taptrail/core/flow/camera";
import { OVERSCAN } from "@taptrail/core/flow/tiles";
import { startTransition, useCallback, useEffect, useRef, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { CameraControls } from "./use-map-camera";

const MAX_DRIFT = OVERSCAN / 2;
const MAX_SCALE_RATIO = 1.3;
const ZOOM_SETTLE_MS = 80;

/**
 * The camera that the content is rendered for. It follows the live camera in steps: before a pan
 * uses up the overscan, when a zoom has stretched the content too far, and when a zoom has ended.
 */
export function useRenderedCamera({ x, y, scale, initialCamera }: CameraControls): MapCamera {
  const [renderedCamera, setRenderedCamera] = useState(initialCamera);
  const requestedCamera = useSharedValue(initialCamera);
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const renderCamera = useCallback(
    (camera: MapCamera) => startTransition(() => setRenderedCamera(camera)),
    [],
  );
  const renderWhenSettled = useCallback(() => {
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => {
      const camera = { x: x.get(), y: y.get(), scale: scale.get() };
      requestedCamera.set(camera);
      renderCamera(camera);
    }, ZOOM_SETTLE_MS);
  }, [x, y, scale, requestedCamera, renderCamera]);
  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (camera, previousCamera) => {
      const requested = requestedCamera.get();
      const drift = Math.max(Math.abs(camera.x - requested.x), Math.abs(camera.y - requested.y));
      const scaleRatio = Math.max(camera.scale / requested.scale, requested.scale / camera.scale);
      if (scaleRatio === 1 ? drift > MAX_DRIFT : scaleRatio > MAX_SCALE_RATIO) {
        requestedCamera.set(camera);
        scheduleOnRN(renderCamera, camera);
      }
      if (previousCamera && camera.scale !== previousCamera.scale) scheduleOnRN(renderWhenSettled);
    },
  );
  return renderedCamera;
}
