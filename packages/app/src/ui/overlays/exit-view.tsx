import type { ReactNode } from "react";
import Animated, { Easing, FadeOut, SlideOutDown } from "react-native-reanimated";
import { MOTION_MS } from "../theme/tokens";

export interface ExitViewProps {
  animation: "slide" | "fade";
  children: ReactNode;
}

const EXIT_ANIMATIONS = {
  slide: SlideOutDown.duration(MOTION_MS.regular).easing(Easing.in(Easing.quad)),
  fade: FadeOut.duration(MOTION_MS.regular),
};

/** Fills its parent, and animates its last frame away after it has unmounted. */
export function ExitView({ animation, children }: ExitViewProps): ReactNode {
  return (
    <Animated.View
      exiting={EXIT_ANIMATIONS[animation]}
      pointerEvents="box-none"
      style={{ position: "absolute", inset: 0 }}
    >
      {children}
    </Animated.View>
  );
}
