import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { clampRect, type Size } from "@taptrail/core/geometry/rect";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Pill } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";

const MIN_TOUCH_SIZE = 44;
const MAX_LABEL_WIDTH = 120;
/** Appended to a hex colour. */
const FILL_ALPHA = "24";

interface MarkProps {
  rect: Rect;
  /** The size of the picture that `rect` is a fraction of. */
  picture: Size;
  color: string;
  isDashed?: boolean;
  testID?: string;
}

function getOutlineStyle({ rect, picture, color, isDashed }: MarkProps): ViewStyle {
  return {
    width: rect.w * picture.width,
    height: rect.h * picture.height,
    borderWidth: 2,
    borderRadius: 4,
    borderStyle: isDashed ? "dashed" : "solid",
    borderColor: color,
    backgroundColor: color + FILL_ALPHA,
    boxShadow: `0 0 0 1px ${MARK_COLORS.halo}`,
  };
}

export function Mark(props: MarkProps): ReactNode {
  const { rect, picture, testID } = props;
  const position = { left: rect.x * picture.width, top: rect.y * picture.height };
  return (
    <PlainView
      testID={testID}
      pointerEvents="none"
      style={{ position: "absolute", ...position, ...getOutlineStyle(props) }}
    />
  );
}

interface DraggableMarkProps extends MarkProps {
  label: string;
  onMove(rect: Rect): void;
}

/** It stays where it was dropped, so remount it when `rect` changes. */
export function DraggableMark(props: DraggableMarkProps): ReactNode {
  const { rect, picture, testID, label, onMove } = props;
  const start = useSharedValue({ x: 0, y: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  function commitMove(x: number, y: number): void {
    onMove(clampRect({ ...rect, x: rect.x + x / picture.width, y: rect.y + y / picture.height }));
  }

  const pan = Gesture.Pan()
    .withTestId("draggable-mark")
    .minDistance(2)
    // An event's translation omits the distance moved before the gesture became active.
    .onBegin(({ absoluteX, absoluteY }) => start.set({ x: absoluteX, y: absoluteY }))
    .onUpdate(({ absoluteX, absoluteY }) =>
      offset.set({ x: absoluteX - start.get().x, y: absoluteY - start.get().y }),
    )
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(commitMove, offset.get().x, offset.get().y);
      else offset.set({ x: 0, y: 0 });
    });
  const shorterSide = Math.min(rect.w * picture.width, rect.h * picture.height);
  const padding = Math.max(MIN_TOUCH_SIZE - shorterSide, 0) / 2;
  const touchAreaStyle: ViewStyle = {
    position: "absolute",
    left: rect.x * picture.width - padding,
    top: rect.y * picture.height - padding,
    padding,
    zIndex: 1,
    cursor: "pointer",
    // On Android, gesture-handler passes touches through a view with no background.
    backgroundColor: "rgba(0, 0, 0, 0.004)",
  };
  // The label extends towards the picture's middle, so that it stays inside.
  const labelStyle: ViewStyle = {
    position: "absolute",
    top: padding + rect.h * picture.height + 2,
    width: MAX_LABEL_WIDTH,
    ...(rect.x < 0.5 ? { left: padding } : { right: padding, alignItems: "flex-end" }),
  };
  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID={testID} style={[touchAreaStyle, animatedStyle]}>
        <PlainView style={getOutlineStyle(props)} />
        <PlainView pointerEvents="none" style={labelStyle}>
          <Pill label={label} tone="warning" />
        </PlainView>
      </Animated.View>
    </GestureDetector>
  );
}
