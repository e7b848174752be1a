import { TAP_SHIELD } from "@taptrail/core/input/tap-shield";
import { useEffect, type ReactNode } from "react";
import type { GestureResponderEvent } from "react-native";
import { createStore, useStore } from "zustand";
import { TOUCH_BLOCKING_COLOR } from "./overlays/backdrop";
import { PlainView } from "./plain-view";

interface Press {
  pageX: number;
  pageY: number;
  time: number;
}

const shieldStore = createStore<{ press: Press | null }>(() => ({ press: null }));

let lastPress: Press | null = null;

function recordPress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  lastPress = { pageX, pageY, time: Date.now() };
}

export function shieldLastPress(): void {
  if (!lastPress || Date.now() - lastPress.time > TAP_SHIELD.maxPressAgeMs) return;
  shieldStore.setState({ press: lastPress });
  lastPress = null;
}

/** Wraps the app, to track its presses and to hold the shield above it. */
export function TapShieldHost({ children }: { children: ReactNode }): ReactNode {
  const { press } = useStore(shieldStore);
  useEffect(() => {
    if (!press) return;
    const timer = setTimeout(() => shieldStore.setState({ press: null }), TAP_SHIELD.durationMs);
    return () => clearTimeout(timer);
  }, [press]);
  return (
    <PlainView onTouchStart={recordPress} style={{ flex: 1 }}>
      {children}
      {press && (
        <PlainView
          testID="tap-shield"
          collapsable={false}
          style={{
            position: "absolute",
            left: press.pageX - TAP_SHIELD.touchRadius,
            top: press.pageY - TAP_SHIELD.touchRadius,
            padding: TAP_SHIELD.touchRadius,
            backgroundColor: TOUCH_BLOCKING_COLOR,
          }}
        />
      )}
    </PlainView>
  );
}
