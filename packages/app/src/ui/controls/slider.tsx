import { clamp } from "@taptrail/core/geometry/rect";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { useDensity } from "../density";
import { PlainView } from "../plain-view";
import { RADIUS } from "../theme/tokens";
import { createKeyProps } from "./key-handler";

const THUMB_SIZE = 18;

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called once, when the gesture ends. */
  onCommit(value: number): void;
  /** Called with each value during the gesture, then with null. */
  onPreview?(value: number | null): void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  onCommit,
  onPreview,
}: SliderProps): ReactNode {
  const { controlHeight } = useDensity();
  const [width, setWidth] = useState(0);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const fraction = ((draggedValue ?? value) - min) / (max - min);
  const commitSteps = (stepCount: number): void =>
    onCommit(clamp(value + stepCount * step, min, max));

  function getValueAt(x: number): number {
    const rawValue = min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min);
    return clamp(Math.round(rawValue / step) * step, min, max);
  }

  function previewValue(nextValue: number | null): void {
    setDraggedValue(nextValue);
    onPreview?.(nextValue);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onUpdate(({ x }) => previewValue(getValueAt(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && onCommit(getValueAt(x)))
    .onFinalize(() => previewValue(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }, isCompleted) => isCompleted && onCommit(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        collapsable={false}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          commitSteps(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        {...createKeyProps({ ArrowLeft: () => commitSteps(-1), ArrowRight: () => commitSteps(1) })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider(controlHeight)}
      >
        <PlainView style={{ flexGrow: fraction }}>
          <View style={[styles.track, styles.filledTrack]} />
        </PlainView>
        <View style={styles.thumb} />
        <PlainView style={{ flexGrow: 1 - fraction }}>
          <View style={styles.track} />
        </PlainView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  slider: (height: number) => ({
    height,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.control,
  }),
  track: { height: 4, borderRadius: 2, backgroundColor: theme.colors.outline },
  filledTrack: { backgroundColor: theme.colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: theme.colors.fieldOutline,
    backgroundColor: "#ffffff",
  },
}));
