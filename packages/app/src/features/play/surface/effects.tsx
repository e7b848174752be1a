import type { Point } from "@taptrail/core/geometry/rect";
import type { PlayEngine } from "@taptrail/core/play/engine";
import type { HotspotBox, ScreenLayout } from "@taptrail/core/play/layout";
import { isScreenSwipe } from "@taptrail/core/play/prototype";
import {
  getArrowPosition,
  getGlowShadow,
  REVEAL,
  SWIPE_ARROW,
  type Edge,
} from "@taptrail/core/play/reveal";
import { isSwipeTrigger, type SwipeTrigger } from "@taptrail/protocol/interactions";
import type { ReactNode } from "react";
import Animated from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { PlainView } from "@/ui/plain-view";
import { usePlayEvent } from "../use-play-event";
import { getRectStyle } from "./image-crop";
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

function SwipeArrow({
  direction,
  position,
}: {
  direction: SwipeTrigger;
  position: Point;
}): ReactNode {
  const { size, path, color, discColor, discOutline } = SWIPE_ARROW;
  return (
    <PlainView
      testID={`${direction}-arrow`}
      style={{
        ...getRectStyle({ ...position, w: size, h: size }),
        padding: 5,
        borderRadius: size / 2,
        backgroundColor: discColor,
        boxShadow: discOutline,
        transform: [{ scaleX: direction === "swipe-left" ? 1 : -1 }],
      }}
    >
      <Svg viewBox="0 0 24 24" width="100%" height="100%">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </PlainView>
  );
}

interface HotspotFlashProps {
  box: HotspotBox;
  layout: ScreenLayout;
  scrollOffset: number;
}

/** Fills its hotspot. A swipe also shows its direction. */
export function HotspotFlash({ box, layout, scrollOffset }: HotspotFlashProps): ReactNode {
  const { hotspot } = box;
  const style = {
    ...FLASH_STYLE,
    ...(!isScreenSwipe(hotspot) && MARK_STYLE),
    borderRadius: REVEAL.markRadius,
  };
  if (hotspot.target.type === "none") return null;
  return (
    <Animated.View testID="hotspot-flash" pointerEvents="none" style={style}>
      {isSwipeTrigger(hotspot.trigger) && (
        <SwipeArrow
          direction={hotspot.trigger}
          position={getArrowPosition(layout, scrollOffset, box)}
        />
      )}
    </Animated.View>
  );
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
