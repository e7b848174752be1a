import type { Point } from "@taptrail/core/geometry/rect";
import { createContext, useMemo, type ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";
import { useRequiredContext } from "@/data/required-context";
import { useEditor } from "../state/editor-context";
import { LAYER_STYLE } from "./layer-style";

type FrameSize = Record<"width" | "height", DerivedValue<number>>;

const FrameSizeContext = createContext<FrameSize | null>(null);

/** Holds `Pinned` views. A pan moves this one view; only a zoom moves each of them. */
export function PinnedLayer({ children }: { children: ReactNode }): ReactNode {
  const { frame } = useEditor().camera;
  const width = useDerivedValue(() => frame.get().width);
  const height = useDerivedValue(() => frame.get().height);
  const frameSize = useMemo(() => ({ width, height }), [width, height]);
  const panStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: frame.get().left }, { translateY: frame.get().top }],
  }));
  return (
    <Animated.View pointerEvents="none" style={[LAYER_STYLE, panStyle]}>
      <FrameSizeContext value={frameSize}>{children}</FrameSizeContext>
    </Animated.View>
  );
}

interface PinnedProps {
  /** In image fractions. */
  point: Point;
  /** Replaces `point` while it is not null. */
  draggedPoint?: DerivedValue<Point | null>;
  /** `left` and `top` are distances from `point`. */
  style: ViewStyle;
  children: ReactNode;
}

/** A view that follows a point of the image and keeps its own size at any zoom. */
export function Pinned({ point: { x, y }, draggedPoint, style, children }: PinnedProps): ReactNode {
  const { width, height } = useRequiredContext(FrameSizeContext, "PinnedLayer");
  const positionStyle = useAnimatedStyle(() => {
    const point = draggedPoint?.get() ?? { x, y };
    return {
      transform: [
        { translateX: Math.round(point.x * width.get()) },
        { translateY: Math.round(point.y * height.get()) },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: "absolute" }, style, positionStyle]}>
      {children}
    </Animated.View>
  );
}
