import { formatClock } from "@taptrail/core/results/describe";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { createKeyProps } from "@/ui/controls/key-handler";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";
import { useReplayState } from "./use-replay-player";
import { BAR_PITCH, Waveform, WAVEFORM_HEIGHT, type Recording } from "./waveform";

const SKIP_MS = 5000;

export function skipReplay(player: ReplayPlayer, direction: 1 | -1): void {
  player.seek(player.getState().t + direction * SKIP_MS);
}

/** The waveform as a slider: press or drag to scrub. */
export function Timeline({
  player,
  recording,
}: {
  player: ReplayPlayer;
  recording: Recording;
}): ReactNode {
  const { durationMs } = recording;
  const [barCount, setBarCount] = useState(0);
  const width = barCount * BAR_PITCH;
  const playheadX = useReplayState(player, ({ t }) => Math.round((t / durationMs) * width));
  const second = useReplayState(player, ({ t }) => Math.floor(t / 1000));
  const seekToPointer = ({ x }: { x: number }): void => player.seek((x / width) * durationMs);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(seekToPointer)
    .onUpdate(seekToPointer);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        collapsable={false}
        aria-label="Timeline"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={second}
        aria-valuetext={`${formatClock(second * 1000)} of ${formatClock(durationMs)}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          skipReplay(player, nativeEvent.actionName === "increment" ? 1 : -1)
        }
        {...createKeyProps({
          ArrowLeft: () => skipReplay(player, -1),
          ArrowRight: () => skipReplay(player, 1),
          Home: () => player.seek(0),
          End: () => player.seek(durationMs),
        })}
        onLayout={({ nativeEvent }) =>
          setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))
        }
        style={styles.timeline}
      >
        <PlainView pointerEvents="none" style={{ position: "absolute" }}>
          <Waveform
            recording={recording}
            barCount={barCount}
            playedBarCount={Math.round(playheadX / BAR_PITCH)}
          />
        </PlainView>
        <PlainView pointerEvents="none" style={{ position: "absolute", left: playheadX - 1 }}>
          <View style={styles.playhead} />
        </PlainView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  timeline: { height: WAVEFORM_HEIGHT, borderRadius: RADIUS.control, cursor: "pointer" },
  playhead: {
    width: 2,
    height: WAVEFORM_HEIGHT - 12,
    marginTop: 6,
    borderRadius: 1,
    backgroundColor: theme.colors.text,
  },
}));
