import type { Point } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { createGestureRecognizer } from "@taptrail/core/play/gestures";
import { useEffect, useMemo, useRef, type RefAttributes } from "react";
import type { NativeTouchEvent, View, ViewProps } from "react-native";
import { usePlayEvent } from "../use-play-event";

/** A touch this soon after a scroll event has caught the body while it was still moving. */
const SCROLL_SETTLE_MS = 50;

/** Returns the surface's props. `onExit` must keep its identity, or a gesture in progress ends. */
export function useGestures(
  engine: PlayEngine,
  onExit?: () => void,
): ViewProps & RefAttributes<View> {
  const surfaceRef = useRef<View>(null);
  const origin = useRef<Point>({ x: 0, y: 0 });
  const lastScrollTime = useRef(-Infinity);
  const recognizer = useMemo(
    () => createGestureRecognizer({ onTap: engine.handleTap, onSwipe: engine.beginSwipe, onExit }),
    [engine, onExit],
  );
  useEffect(() => recognizer.cancel, [recognizer]);
  usePlayEvent(engine, ({ type }) => {
    if (type === "scroll") lastScrollTime.current = Date.now();
  });

  function getPoint({ pageX, pageY }: NativeTouchEvent): Point {
    return { x: pageX - origin.current.x, y: pageY - origin.current.y };
  }

  return {
    ref: surfaceRef,
    onTouchStart({ nativeEvent }) {
      if (Date.now() - lastScrollTime.current < SCROLL_SETTLE_MS) return;
      // The callback runs synchronously on the New Architecture.
      surfaceRef.current?.measure((_x, _y, _width, _height, x, y) => (origin.current = { x, y }));
      for (const touch of nativeEvent.changedTouches)
        recognizer.press(touch.identifier, getPoint(touch));
    },
    onTouchMove({ nativeEvent }) {
      for (const touch of nativeEvent.changedTouches)
        recognizer.move(touch.identifier, getPoint(touch));
    },
    onTouchEnd({ nativeEvent }) {
      for (const touch of nativeEvent.changedTouches) recognizer.release(touch.identifier);
      // A touch whose screen was unmounted under it never reports its end.
      if (nativeEvent.touches.length === 0) recognizer.cancel();
    },
    onTouchCancel: recognizer.cancel,
    onAccessibilityEscape: onExit,
  };
}

/** Lets a screen reader activate a hotspot. A finger goes through the engine's hit test instead. */
export function getActivationProps(onActivate: () => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: onActivate,
  };
}
