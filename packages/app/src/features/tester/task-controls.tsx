import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { isVoiceOn } from "@taptrail/core/recording/tester-state";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button, IconButton } from "@/ui/controls/button";
import { Touchable } from "@/ui/controls/touchable";
import { Tooltip } from "@/ui/overlays/tooltip";
import { useDensity } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { Row } from "@/ui/stack";
import { RADIUS } from "@/ui/theme/tokens";
import { useTesterState } from "./use-tester-state";

/** How far each bar of the level meter grows at full level, in points. */
const BAR_RANGES = [10, 16, 22, 16, 10];
const BAR_WIDTH = 3;

function VoiceButton({ flow }: { flow: TesterFlow }): ReactNode {
  const { controlHeight } = useDensity();
  const level = useTesterState(flow, (state) => state.level);
  const isRecording = useTesterState(flow, (state) => state.voice === "recording");
  return (
    <Tooltip text="Stop recording">
      <Touchable
        label="Stop recording"
        onPress={flow.stopVoice}
        style={styles.voice(controlHeight)}
      >
        <View style={[styles.stopMark, styles.fill(isRecording)]} />
        {BAR_RANGES.map((range, index) => (
          <PlainView key={index} style={{ height: BAR_WIDTH + (range * level) / 100 }}>
            <View style={[styles.levelBar, styles.fill(isRecording)]} />
          </PlainView>
        ))}
      </Touchable>
    </Tooltip>
  );
}

export function TaskControls({ flow }: { flow: TesterFlow }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const canStopVoice = useTesterState(flow, isVoiceOn);
  const isStuck = useTesterState(flow, (state) => state.isStuck);
  const hasReachedGoal = useTesterState(flow, (state) => state.hasReachedGoal);
  return (
    <Row gap={6} style={styles.controls(bottom)}>
      {canStopVoice && <VoiceButton flow={flow} />}
      <IconButton
        variant="secondary"
        icon={RotateCcw}
        label="Restart"
        onPress={flow.engine.restart}
      />
      {!hasReachedGoal && (
        <Button
          label={isStuck ? "Keep trying" : "I'm stuck"}
          onPress={() => flow.setStuck(!isStuck)}
          style={styles.wideButton}
        />
      )}
      <Button
        variant={hasReachedGoal || isStuck ? "primary" : "secondary"}
        label={isStuck ? "Give up" : "Finish"}
        onPress={() => flow.endTask(isStuck ? "gave-up" : "finished")}
        style={styles.wideButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: (bottomInset: number) => ({
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: Math.max(bottomInset, 8),
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  }),
  wideButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  voice: (height: number) => ({
    height,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.outline,
  }),
  stopMark: {
    width: 10,
    height: 10,
    marginRight: 4,
    borderRadius: 2,
  },
  levelBar: { flex: 1, width: BAR_WIDTH, borderRadius: 2 },
  fill: (isRecording: boolean) => ({
    backgroundColor: isRecording ? theme.colors.danger : theme.colors.muted,
  }),
}));
