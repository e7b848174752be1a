import type { Size } from "@taptrail/core/geometry/rect";
import { useMemo, useRef, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  MouseButton,
  PointerType,
  type GestureTouchEvent,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { useWheel } from "@/platform/use-wheel";
import { PlainView } from "@/ui/plain-view";
import type { CameraControls } from "./use-map-camera";

const MIN_PAN_DISTANCE = 6;

const LAYER_STYLE = { position: "absolute", left: 0, top: 0, transformOrigin: "left top" } as const;

interface MapSurfaceProps {
  camera: CameraControls;
  mapSize: Size;
  /** The scale at which `children` are laid out. */
  renderedScale: number;
  onPanningChange(isPanning: boolean): void;
  onBackgroundPress(): void;
  children: ReactNode;
}

/** Pans and zooms `children` by drag, pinch and wheel. */
export function MapSurface({
  camera,
  mapSize: { width, height },
  renderedScale,
  onPanningChange,
  onBackgroundPress,
  children,
}: MapSurfaceProps): ReactNode {
  const { x, y, scale, panBy, fling, zoomAt, stopMotion } = camera;
  const surfaceRef = useRef<View>(null);
  const pinchFocus = useSharedValue({ x: 0, y: 0 });
  useWheel(surfaceRef, { onPan: panBy, onZoom: zoomAt });

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .mouseButton(MouseButton.LEFT | MouseButton.MIDDLE)
      .activeCursor("grabbing")
      .onBegin(() => stopMotion())
      .onStart(() => scheduleOnRN(onPanningChange, true))
      .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }))
      .onEnd(({ velocityX, velocityY, pointerType }) => {
        if (pointerType !== PointerType.MOUSE) fling({ x: velocityX, y: velocityY });
        scheduleOnRN(onPanningChange, false);
      });
    // A browser reports the pinch's own focal point in window coordinates, but touches in the view's.
    const trackPinchFocus = ({ allTouches: [first, second] }: GestureTouchEvent): void => {
      "worklet";
      if (first && second)
        pinchFocus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    };
    const pinch = Gesture.Pinch()
      .onTouchesDown(trackPinchFocus)
      .onTouchesMove(trackPinchFocus)
      .onChange(({ scaleChange }) => zoomAt(scaleChange, pinchFocus.get()));
    return Gesture.Simultaneous(pan, pinch);
  }, [panBy, fling, zoomAt, stopMotion, pinchFocus, onPanningChange]);

  // Whole pixels keep text and thumbnails sharp.
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.round(x.get()) },
      { translateY: Math.round(y.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View ref={surfaceRef} style={styles.clip}>
      <GestureDetector gesture={gesture}>
        <PlainView collapsable={false} style={{ flex: 1 }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onBackgroundPress}
            style={styles.background}
          />
          <Animated.View
            pointerEvents="box-none"
            style={[LAYER_STYLE, { width, height }, cameraStyle]}
          >
            {/* Changes in the same commit as the layout of `children`, so a new scale never flickers. */}
            <PlainView
              pointerEvents="box-none"
              style={[LAYER_STYLE, { transform: [{ scale: 1 / renderedScale }] }]}
            >
              <View pointerEvents="box-none" style={styles.content}>
                {children}
              </View>
            </PlainView>
          </Animated.View>
        </PlainView>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would scroll an `overflow: hidden` box to the node that takes focus.
  clip: { flex: 1, overflow: "hidden", _web: { overflow: "clip" } },
  background: { flex: 1, _web: { cursor: "grab" } },
  content: { _web: { willChange: "transform" } },
});
