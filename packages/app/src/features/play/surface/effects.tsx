import type { Point } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import type { ScreenLayout } from "@taptrail/core/play/layout";
import { getGlowShadow, REVEAL, type Edge } from "@taptrail/core/play/reveal";
import type { ReactNode } from "react";
import Animated from "react-native-reanimated";
import { PlainView } from "@/ui/plain-view";
import { usePlayEvent } from "../use-play-event";
import { useFlash } from "./use-flash";

const EFFECT_STYLE = {
  position: "absolute",
  inset: 0,
  opacity: 0,
  animationDuration: REVEAL.durationMs,
} as const;
const MARK_STYLE = { backgroundColor: REVEAL.fillColor, boxShadow: REVEAL.outline };

const FLASH_STYLE = {
  ...EFFECT_STYLE,
  animationTimingFunction: "linear",
  animationName: {
    from: { opacity: 0 },
    [`${REVEAL.holdStart * 100}%`]: { opacity: 1 },
    [`${REVEAL.holdEnd * 100}%`]: { opacity: 1 },
    to: { opacity: 0 },
  },
} as const;

const RIPPLE_STYLE = {
  ...EFFECT_STYLE,
  ...MARK_STYLE,
  borderRadius: REVEAL.rippleSize / 2,
  animationTimingFunction: "ease-out",
  animationName: {
    from: { opacity: 1, transform: [{ scale: REVEAL.rippleStartScale }] },
    "35%": { opacity: 1 },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
} as const;

/** Fills its hotspot. */
export function HotspotFlash(): ReactNode {
  const style = { ...FLASH_STYLE, ...MARK_STYLE, borderRadius: REVEAL.markRadius };
  return <Animated.View testID="hotspot-flash" pointerEvents="none" style={style} />;
}

export function EdgeGlow({ edge, layout }: { edge: Edge; layout: ScreenLayout }): ReactNode {
  const { width, headerHeight: top, footerHeight: bottom } = layout;
  return (
    <PlainView pointerEvents="none" style={{ position: "absolute", top, bottom, width }}>
      <Animated.View
        testID={`${edge}-glow`}
        style={{ ...FLASH_STYLE, boxShadow: getGlowShadow(edge) }}
      />
    </PlainView>
  );
}

export function TapRipple({ engine }: { engine: PlayEngine }): ReactNode {
  const [ripple, startRipple] = useFlash<Point>();
  usePlayEvent(engine, (event) => {
    if (event.type === "ripple") startRipple(event.point);
  });
  if (!ripple) return null;
  const size = REVEAL.rippleSize;
  const [left, top] = [ripple.value.x - size / 2, ripple.value.y - size / 2];
  return (
    <PlainView
      pointerEvents="none"
      style={{ position: "absolute", left, top, width: size, height: size }}
    >
      <Animated.View key={ripple.key} testID="tap-ripple" style={RIPPLE_STYLE} />
    </PlainView>
  );
}
