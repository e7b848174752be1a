import {
  REST_POSE,
  TRANSITION_EASING,
  TRANSITION_POSES,
  type Pose,
} from "@taptrail/core/play/transitions";
import type { Size } from "@taptrail/core/geometry/rect";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import type { Transition } from "@taptrail/protocol/transitions";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { RADIUS } from "@/ui/theme/tokens";

const PAUSE_MS = 350;
const REPEAT_COUNT = 3;

interface PreviewLayerProps {
  image: ScreenImage | undefined;
  size: Size;
  from: Pose;
  to: Pose;
  progress: SharedValue<number>;
}

function PreviewLayer({ image, size, from, to, progress }: PreviewLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const interpolate = (key: keyof Pose): number =>
      from[key] + (to[key] - from[key]) * progress.get();
    return {
      position: "absolute",
      opacity: interpolate("opacity"),
      transform: [
        { translateX: interpolate("x") * size.width },
        { translateY: interpolate("y") * size.height },
      ],
    };
  });
  return (
    <Animated.View style={animatedStyle}>
      <View style={styles.screen(size.width, size.height, image !== undefined)}>
        {image && <ScreenThumbnail image={image} {...size} />}
      </View>
    </Animated.View>
  );
}

interface TransitionPreviewProps {
  transition: Transition;
  durationMs: number;
  source: ScreenImage;
  /** Without one, a plain colour stands for the target. */
  target: ScreenImage | undefined;
  size: Size;
}

/** Plays the transition a few times in miniature, and again whenever it changes. */
export function TransitionPreview({
  transition,
  durationMs,
  source,
  target,
  size,
}: TransitionPreviewProps): ReactNode {
  const progress = useSharedValue(0);
  const { enterFrom, exitTo } = TRANSITION_POSES[transition];

  useEffect(() => {
    const duration = transition === "none" ? 0 : durationMs;
    const play = withTiming(1, { duration, easing: Easing.bezier(...TRANSITION_EASING) });
    const hold = withTiming(1, { duration: PAUSE_MS });
    const cycle = withSequence(withTiming(0, { duration: 0 }), withDelay(PAUSE_MS, play), hold);
    progress.set(withRepeat(cycle, REPEAT_COUNT));
  }, [progress, transition, durationMs, target?.imageKey]);

  return (
    <View aria-hidden style={styles.frame(size.width, size.height)}>
      <PreviewLayer image={source} size={size} from={REST_POSE} to={exitTo} progress={progress} />
      <PreviewLayer
        image={target}
        size={size}
        from={enterFrom}
        to={REST_POSE}
        progress={progress}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (width: number, height: number) => ({
    width: width + 2,
    height: height + 2,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.outline,
  }),
  screen: (width: number, height: number, hasImage: boolean) => ({
    width,
    height,
    backgroundColor: hasImage ? theme.colors.field : theme.colors.accent,
    boxShadow: "0 0 3px rgba(0, 0, 0, 0.4)",
  }),
}));
