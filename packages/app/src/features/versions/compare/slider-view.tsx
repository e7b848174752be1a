import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { clamp } from "@taptrail/core/geometry/rect";
import type { Screen } from "@taptrail/protocol/entities/screen";
import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import { useState, type ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createKeyProps } from "@/ui/controls/key-handler";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import type { Comparison } from "./comparison";
import { getPictureSize, PictureFrame, type PictureLayout } from "./picture-frame";

const HANDLE_SIZE = 36;
const MAX_HANDLE_TOP = 180;
const STEP_PERCENT = 5;

const LAYER_STYLE: ViewStyle = {
  position: "absolute",
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  overflow: "hidden",
};
const DIVIDER_STYLE: ViewStyle = {
  position: "absolute",
  top: 0,
  bottom: 0,
  left: -1,
  width: 2,
  alignItems: "center",
  backgroundColor: MARK_COLORS.hotspot,
  boxShadow: `0 0 0 1px ${MARK_COLORS.halo}`,
};
const HANDLE_STYLE: ViewStyle = {
  width: HANDLE_SIZE,
  height: HANDLE_SIZE,
  alignItems: "center",
  justifyContent: "center",
  borderWidth: 2,
  borderRadius: HANDLE_SIZE / 2,
  borderColor: MARK_COLORS.halo,
  backgroundColor: MARK_COLORS.hotspot,
};

interface SliderViewProps extends PictureLayout {
  comparison: Comparison;
  before: Screen;
  after: Screen;
}

/** Shows `before` to the left of a draggable divider, and `after` to its right. */
export function SliderView({ comparison, before, after, ...layout }: SliderViewProps): ReactNode {
  const { width } = layout;
  const height = Math.max(...[before, after].map((row) => getPictureSize(row, width).height));
  const [percent, setPercent] = useState(50);
  const fraction = useSharedValue(0.5);
  const beforeStyle = useAnimatedStyle(() => ({ right: (1 - fraction.get()) * width }));
  const afterStyle = useAnimatedStyle(() => ({ left: fraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * width }],
  }));

  function moveDivider(stepCount: number): void {
    const nextPercent = clamp(percent + stepCount * STEP_PERCENT, 0, 100);
    fraction.set(nextPercent / 100);
    setPercent(nextPercent);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => fraction.set(Math.min(Math.max(x / width, 0), 1)))
    .onEnd(() => scheduleOnRN(setPercent, Math.round(fraction.get() * 100)));

  return (
    <PlainView style={{ width, gap: 6 }}>
      <PlainView style={{ flexDirection: "row", justifyContent: "space-between", gap: 16 }}>
        {[comparison.before, comparison.after].map(({ title }, index) => (
          <Text key={index} size="caption" tone="muted" numberOfLines={1}>
            {title}
          </Text>
        ))}
      </PlainView>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <PlainView
          accessible
          role="slider"
          tabIndex={0}
          collapsable={false}
          aria-label="Divider"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveDivider(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          {...createKeyProps({
            ArrowLeft: () => moveDivider(-1),
            ArrowRight: () => moveDivider(1),
          })}
          style={{ width, height, cursor: "pointer" }}
        >
          <Animated.View style={[LAYER_STYLE, { alignItems: "flex-start" }, beforeStyle]}>
            <PictureFrame {...layout} screen={before} title={comparison.before.title} />
          </Animated.View>
          <Animated.View style={[LAYER_STYLE, { alignItems: "flex-end" }, afterStyle]}>
            <PictureFrame {...layout} screen={after} title={comparison.after.title} />
          </Animated.View>
          <Animated.View pointerEvents="none" style={[DIVIDER_STYLE, dividerStyle]}>
            <PlainView style={{ ...HANDLE_STYLE, top: Math.min(height / 2, MAX_HANDLE_TOP) }}>
              <ChevronsLeftRight color={MARK_COLORS.halo} size={18} />
            </PlainView>
          </Animated.View>
        </PlainView>
      </GestureDetector>
    </PlainView>
  );
}
