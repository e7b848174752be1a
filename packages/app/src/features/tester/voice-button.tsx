import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { isVoiceOn } from "@taptrail/core/recording/tester-state";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useTesterState } from "./use-tester-state";

/** How far each bar of the level meter grows at full level, in points. */
const BAR_RANGES = [10, 16, 22, 16, 10];
const BAR_WIDTH = 3;

export function VoiceButton({ flow }: { flow: TesterFlow }): ReactNode {
  const { controlHeight } = useDensity();
  const level = useTesterState(flow, (state) => state.level);
  const isRecording = useTesterState(flow, (state) => state.voice === "recording");
  if (!useTesterState(flow, isVoiceOn)) return null;
  return (
    <Touchable label="Stop recording" onPress={flow.stopVoice} style={styles.voice(controlHeight)}>
      <View style={[styles.stopMark, styles.fill(isRecording)]} />
      {BAR_RANGES.map((range, index) => (
        <PlainView key={index} style={{ height: BAR_WIDTH + (range * level) / 100 }}>
          <View style={[styles.levelBar, styles.fill(isRecording)]} />
        </PlainView>
      ))}
      <Text style={styles.label}>Stop recording</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  voice: (height: number) => ({
    height,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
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
  label: { marginLeft: 6 },
  levelBar: { flex: 1, width: BAR_WIDTH, borderRadius: 2 },
  fill: (isRecording: boolean) => ({
    backgroundColor: isRecording ? theme.colors.danger : theme.colors.muted,
  }),
}));
