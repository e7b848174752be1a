import type { Size } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { BACKDROP_COLOR, isModelessLayer, type Layer } from "@taptrail/core/play/scene";
import { TRANSITION_EASING, type Pose } from "@taptrail/core/play/transitions";
import { useState, type ReactNode } from "react";
import Animated, { cubicBezier } from "react-native-reanimated";
import { usePlayEvent } from "../use-play-event";

const EASING = cubicBezier(...TRANSITION_EASING);

interface LayerViewProps {
  engine: PlayEngine;
  layer: Layer;
  viewport: Size;
  isActive: boolean;
  children?: ReactNode;
}

/** Holds a layer at its pose, and moves it during a transition or a swipe. */
export function LayerView({
  engine,
  layer,
  viewport,
  isActive,
  children,
}: LayerViewProps): ReactNode {
  // A swipe renders only this view, and its pose lasts until the scene next changes.
  const [drag, setDrag] = useState<{ layer: Layer; pose: Pose } | null>(null);
  usePlayEvent(engine, (event) => {
    const draggedLayer = event.type === "drag" && event.layers.find(({ key }) => key === layer.key);
    if (draggedLayer) setDrag({ layer, pose: draggedLayer.pose });
  });
  const pose = drag?.layer === layer ? drag.pose : layer.pose;
  const { animation } = layer;
  const getPoseStyle = ({ x, y, opacity, scale }: Pose) => ({
    opacity,
    transform: [{ translateX: x * viewport.width }, { translateY: y * viewport.height }, { scale }],
  });
  return (
    <Animated.View
      aria-hidden={!isActive && !isModelessLayer(layer)}
      pointerEvents={isActive ? "auto" : "none"}
      // Without this, Android fades each picture on its own and the body shows through the bars.
      needsOffscreenAlphaCompositing
      style={{
        position: "absolute",
        inset: 0,
        ...getPoseStyle(pose),
        ...(layer.type === "backdrop" && { backgroundColor: BACKDROP_COLOR }),
        ...(animation && {
          animationName: { from: getPoseStyle(pose), to: getPoseStyle(animation.to) },
          animationDuration: animation.durationMs,
          animationTimingFunction: EASING,
          animationFillMode: "forwards",
        }),
      }}
    >
      {children}
    </Animated.View>
  );
}
