import { describeTimer } from "@taptrail/core/editor/descriptions";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { TOUCH_BLOCKING_COLOR } from "@/ui/overlays/backdrop";
import { Pill } from "@/ui/pill";
import { RADIUS } from "@/ui/theme/tokens";
import { useEditor } from "../state/editor-context";

/** Centred, so that the button leaves the image's corners free for drawing. */
const ROW_STYLE = { position: "absolute", left: 0, top: -28, alignItems: "center" } as const;

/** The pill above a screen that moves on by itself. It opens the timer's fields. */
export function TimerButton({ canvasWidth }: { canvasWidth: number }): ReactNode {
  const view = useProjectView();
  const { screen, store, camera } = useEditor();
  const { isTouch } = useDensity();
  const { frame } = camera;
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, width } = frame.get();
    return { transform: [{ translateX: Math.round(left + width / 2) }, { translateY: top }] };
  });
  if (screen.timerMs === null && !screen.isLoading) return null;

  const description = describeTimer(view, screen);
  const hasTarget = screen.timerMs !== null && view.screensById.has(screen.timerTargetId ?? "");
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[ROW_STYLE, { width: canvasWidth, marginLeft: -canvasWidth / 2 }, positionStyle]}
    >
      <Touchable
        label={description}
        accessibilityHint="Opens the timer's settings"
        feedback="fade"
        onPress={store.openTimerFields}
        style={styles.button(isTouch)}
      >
        <Pill tone={hasTarget ? "accent" : "danger"} icon={Timer} label={description} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: (isTouch: boolean) => ({
    maxWidth: "90%",
    minHeight: isTouch ? 44 : 28,
    paddingTop: 4,
    borderRadius: RADIUS.control,
    backgroundColor: TOUCH_BLOCKING_COLOR,
  }),
});
