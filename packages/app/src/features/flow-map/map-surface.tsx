import { useMemo, useRef, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  MouseButton,
  PointerType,
  type GestureTouchEvent,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { useWheel } from "@/platform/use-wheel";
import { PlainView } from "@/ui/plain-view";
import type { MapCamera } from "./use-map-camera";

const MIN_PAN_DISTANCE = 6;

interface MapSurfaceProps {
  camera: MapCamera;
  onPanningChange(isPanning: boolean): void;
  onBackgroundPress(): void;
  children: ReactNode;
}

/** Moves `camera` by drag, pinch and wheel. */
export function MapSurface({
  camera,
  onPanningChange,
  onBackgroundPress,
  children,
}: MapSurfaceProps): ReactNode {
  const { motion } = camera;
  const surfaceRef = useRef<View>(null);
  const pinchFocus = useSharedValue({ left: 0, top: 0 });
  useWheel(surfaceRef, { onPan: motion.panBy, onZoom: motion.zoomAt });

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId("flow-map-pan")
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .mouseButton(MouseButton.LEFT | MouseButton.MIDDLE)
      .activeCursor("grabbing")
      .onBegin(() => motion.beginGesture())
      .onStart(() => scheduleOnRN(onPanningChange, true))
      .onChange(({ changeX, changeY }) => motion.panBy({ left: changeX, top: changeY }))
      .onEnd(({ velocityX, velocityY, pointerType }) => {
        if (pointerType !== PointerType.MOUSE) motion.fling({ left: velocityX, top: velocityY });
        scheduleOnRN(onPanningChange, false);
      })
      .onFinalize(() => motion.endGesture());
    // A browser reports the pinch's own focal point in window coordinates, but touches in the view's.
    const trackPinchFocus = ({ allTouches: [first, second] }: GestureTouchEvent): void => {
      "worklet";
      if (first && second)
        pinchFocus.set({ left: (first.x + second.x) / 2, top: (first.y + second.y) / 2 });
    };
    const pinch = Gesture.Pinch()
      .withTestId("flow-map-pinch")
      .onTouchesDown(trackPinchFocus)
      .onTouchesMove(trackPinchFocus)
      .onChange(({ scaleChange }) => motion.zoomAt(scaleChange, pinchFocus.get()));
    return Gesture.Simultaneous(pan, pinch);
  }, [motion, pinchFocus, onPanningChange]);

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
          {children}
        </PlainView>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would scroll an `overflow: hidden` box to the node that takes focus.
  clip: { flex: 1, overflow: "hidden", _web: { overflow: "clip" } },
  background: { flex: 1, _web: { cursor: "grab" } },
});
