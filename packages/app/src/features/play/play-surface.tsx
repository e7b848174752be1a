import type { Size } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { listScreensToPreload } from "@taptrail/core/play/nearest-screens";
import { useEffect, useLayoutEffect, useSyncExternalStore, type ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { usePreloadImages } from "@/features/images/image-source";
import { UnseenPictures } from "@/features/images/unseen-pictures";
import { openUrl } from "@/platform/open-url";
import { showErrorToast } from "@/ui/overlays/toast";
import { PlainView } from "@/ui/plain-view";
import { ActivityBadge } from "./surface/activity-badge";
import { TapRipple } from "./surface/effects";
import { LayerView } from "./surface/layer-view";
import { ScreenView } from "./surface/screen-view";
import { useGestures } from "./surface/use-gestures";
import { useKeyboardLift } from "./surface/use-keyboard-lift";
import { useIsForeground } from "./use-is-foreground";
import { usePlayEvent } from "./use-play-event";

export interface PlaySurfaceProps {
  engine: PlayEngine;
  size: Size;
  /** Turns on the long press and the two-finger tap. Must keep its identity between renders. */
  onExit?(): void;
}

/** Draws `engine` at `size`. Its timers run only while this is mounted and in the foreground. */
export function PlaySurface({ engine, size, onExit }: PlaySurfaceProps): ReactNode {
  const { phase, layers, activeLayerKey } = useSyncExternalStore(engine.subscribe, engine.getScene);
  const gestureProps = useGestures(engine, onExit);
  const keyboardLift = useKeyboardLift();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const isLoadingScreen = engine.getCurrentScreen()?.isLoading === true;
  const preloadedScreens = listScreensToPreload(engine.getPrototype(), engine.getHistory());
  const { width, height } = size;

  useLayoutEffect(() => engine.setViewport({ width, height }), [engine, width, height]);
  useEffect(() => engine.setReducedMotion(isMotionReduced), [engine, isMotionReduced]);
  useEffect(() => {
    engine.setPaused(!isForeground);
    return () => engine.setPaused(true);
  }, [engine, isForeground]);
  usePreloadImages(preloadedScreens);
  usePlayEvent(engine, (event) => {
    if (event.type !== "open-url") return;
    openUrl(event.url).catch(() => showErrorToast("No app on this device can open that link"));
  });

  return (
    <PlainView
      {...gestureProps}
      testID="play-surface"
      aria-busy={phase !== "idle"}
      style={{ width, height, top: -keyboardLift, overflow: "hidden" }}
    >
      <UnseenPictures screens={preloadedScreens} viewport={size} />
      {layers.map((layer) => {
        const layerProps = { engine, viewport: size, isActive: layer.key === activeLayerKey };
        return (
          <LayerView key={layer.key} layer={layer} {...layerProps}>
            {layer.type === "screen" && <ScreenView layer={layer} {...layerProps} />}
          </LayerView>
        );
      })}
      {(isLoadingScreen || phase === "loading") && <ActivityBadge isDelayed={!isLoadingScreen} />}
      <TapRipple engine={engine} />
    </PlainView>
  );
}
