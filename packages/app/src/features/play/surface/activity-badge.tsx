import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import Animated from "react-native-reanimated";
import { MOTION_MS } from "@/ui/theme/tokens";

const BADGE_STYLE = {
  position: "absolute",
  bottom: 40,
  alignSelf: "center",
  padding: 6,
  borderRadius: 16,
  backgroundColor: "rgba(20, 20, 24, 0.72)",
} as const;

const DELAYED_STYLE = {
  ...BADGE_STYLE,
  opacity: 0,
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 600,
  animationDuration: MOTION_MS.regular,
  animationFillMode: "forwards",
} as const;

/** With `isDelayed` it appears late, so that a screen that loads quickly never shows it. */
export function ActivityBadge({ isDelayed }: { isDelayed: boolean }): ReactNode {
  return (
    <Animated.View pointerEvents="none" style={isDelayed ? DELAYED_STYLE : BADGE_STYLE}>
      <ActivityIndicator aria-label="Loading" color="#ffffff" />
    </Animated.View>
  );
}
