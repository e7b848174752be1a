import type { Size } from "@taptrail/core/geometry/rect";
import {
  findClearPosition,
  snapControl,
  TASK_CONTROL,
  type ControlArea,
} from "@taptrail/core/recording/control-position";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { getTaskButtonLabel } from "@taptrail/core/recording/tester-text";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { PlainView } from "@/ui/plain-view";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS, THEMES } from "@/ui/theme/tokens";
import { useTesterState } from "./use-tester-state";

/** With the recording dot, at the default text size. */
const USUAL_WIDTH = 152;
const NO_OFFSET = { x: 0, y: 0 };
/** The control lies on a designer's image, so it is dark in both themes. */
const { text: BACKGROUND_COLOR, success: SUCCESS_COLOR } = THEMES.light.colors;

interface FloatingControlProps {
  flow: TesterFlow;
  viewport: Size;
  onShowTask(): void;
}

/** The one control over the prototype on a phone. It can be dragged along either edge. */
export function FloatingControl({ flow, viewport, onShowTask }: FloatingControlProps): ReactNode {
  const insets = useSafeAreaInsets();
  const area: ControlArea = { viewport, insets, controlWidth: USUAL_WIDTH };
  const engine = flow.getEngine();
  const [position, setPosition] = useState(() =>
    findClearPosition(area, engine.getPrototype(), engine.getCurrentScreen()),
  );
  const [offset, setOffset] = useState(NO_OFFSET);
  const [isDragging, setIsDragging] = useState(false);
  const taskLabel = useTesterState(flow, getTaskButtonLabel);
  const isRecording = useTesterState(flow, (state) => state.voice === "recording");
  const hasReachedGoal = useTesterState(flow, (state) => state.hasReachedGoal);
  const centerX = position.side === "left" ? USUAL_WIDTH / 2 : viewport.width - USUAL_WIDTH / 2;
  // A rotation can leave the stored position below the viewport.
  const { side, top } = snapControl(area, centerX, position.top);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationX: x, translationY: y }) => setOffset({ x, y }))
    .onEnd(({ translationX, translationY }) => {
      setPosition(snapControl(area, centerX + translationX, top + translationY));
      setOffset(NO_OFFSET);
      // In a browser the release also presses the button beneath it.
      setTimeout(() => setIsDragging(false));
    });

  function renderButton(label: string, onPress: () => void, leading?: ReactNode): ReactNode {
    return (
      <Touchable
        label={label}
        feedback="fade"
        onPress={() => isDragging || onPress()}
        style={styles.button}
      >
        {leading}
        <Text size="label" tone="onDestructive">
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <GestureDetector gesture={pan}>
      <PlainView
        testID="task-control"
        collapsable={false}
        style={{
          position: "absolute",
          top,
          [side]: Math.max(insets[side], TASK_CONTROL.edgeMargin),
          transform: [{ translateX: offset.x }, { translateY: offset.y }],
        }}
      >
        <Row gap={0} style={styles.pill(hasReachedGoal)}>
          {renderButton(
            taskLabel,
            onShowTask,
            isRecording && <View testID="recording-dot" style={styles.recordingDot} />,
          )}
          <View style={styles.divider} />
          {renderButton("Finish", () => flow.endTask("finished"))}
        </Row>
      </PlainView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pill: (hasReachedGoal: boolean) => ({
    paddingHorizontal: 4,
    borderRadius: RADIUS.full,
    backgroundColor: hasReachedGoal ? SUCCESS_COLOR : `${BACKGROUND_COLOR}f0`,
    boxShadow: "0 0 0 1px #ffffff40, 0 2px 8px #0000003d",
  }),
  button: {
    minHeight: TASK_CONTROL.height,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
  },
  recordingDot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: "#f87171" },
  divider: { width: 1, height: 18, backgroundColor: "#ffffff59" },
});
