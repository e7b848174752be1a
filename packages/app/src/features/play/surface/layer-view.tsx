import type { Size } from "@taptrail/core/geometry/rect";
import { BACKDROP_COLOR, type Layer } from "@taptrail/core/play/scene";
import { TRANSITION_EASING, type Pose } from "@taptrail/core/play/transitions";
import type { ReactNode } from "react";
import Animated, { cubicBezier } from "react-native-reanimated";

const EASING = cubicBezier(...TRANSITION_EASING);

interface LayerViewProps {
  layer: Layer;
  viewport: Size;
  isActive: boolean;
  children?: ReactNode;
}

/** Holds a layer at its pose, and moves it during a transition. */
export function LayerView({ layer, viewport, isActive, children }: LayerViewProps): ReactNode {
  const { pose, animation } = layer;
  const getPoseStyle = ({ x, y, opacity }: Pose) => ({
    opacity,
    transform: [{ translateX: x * viewport.width }, { translateY: y * viewport.height }],
  });
  return (
    <Animated.View
      aria-hidden={!isActive}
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
