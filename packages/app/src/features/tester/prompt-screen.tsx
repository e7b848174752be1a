import {
  CONTROL_HINT,
  getPromptButtonLabel,
  type StepPrompt,
} from "@taptrail/core/recording/step-prompt";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { describeRecordingProblem } from "@taptrail/core/recording/tester-text";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, BackHandler, Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { ScrollColumn } from "@/ui/scroll-column";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { AnswerFields } from "./answer-fields";
import { useTesterState } from "./use-tester-state";
import { VoiceButton } from "./voice-button";

function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  return (
    <Row accessible role="img" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} gap={4}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={styles.segment(index <= stepIndex)} />
      ))}
    </Row>
  );
}

interface PromptScreenProps {
  flow: TesterFlow;
  prompt: StepPrompt;
  stepCount: number;
  hasLeaveButton: boolean;
  onLeave(): void;
}

/** A task's brief or a question. */
export function PromptScreen({
  flow,
  prompt,
  stepCount,
  hasLeaveButton,
  onLeave,
}: PromptScreenProps): ReactNode {
  const { caption, title } = prompt;
  const isCompact = useIsCompact();
  const stepIndex = useTesterState(flow, (state) => state.stepIndex);
  const isBrief = useTesterState(flow, (state) => state.step === "brief");
  const buttonLabel = useTesterState(flow, getPromptButtonLabel);
  const problem = useTesterState(flow, describeRecordingProblem);
  const description = isBrief && isCompact ? CONTROL_HINT : prompt.description;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onLeave();
      return true;
    });
    return () => subscription.remove();
  }, [onLeave]);
  return (
    <ScrollColumn>
      <Column role="main" gap={12} style={styles.page}>
        {stepCount > 1 && <StepProgress stepIndex={stepIndex} stepCount={stepCount} />}
        <Row style={styles.topRow}>
          {hasLeaveButton && (
            <Button variant="ghost" tone="muted" label="Leave" onPress={onLeave} />
          )}
          <VoiceButton flow={flow} />
        </Row>
        <Column gap={12} style={styles.content(isCompact)}>
          {caption ? <Text tone="muted">{caption}</Text> : null}
          <Text role="heading" size="display">
            {title}
          </Text>
          {description ? <Text tone="muted">{description}</Text> : null}
          <AnswerFields flow={flow} prompt={prompt} />
        </Column>
        <Column style={!isCompact && styles.wideActions}>
          {problem ? (
            <Text role="status" tone="muted">
              {problem}
            </Text>
          ) : null}
          <Button
            variant={buttonLabel === "Skip" ? "secondary" : "primary"}
            label={buttonLabel}
            onPress={isBrief ? flow.startTask : flow.submitAnswer}
          />
        </Column>
      </Column>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { flexGrow: 1, alignSelf: "center", width: "100%", maxWidth: 496, padding: 8 },
  topRow: { justifyContent: "space-between", marginLeft: -12 },
  segment: (isReached: boolean) => ({
    flex: 1,
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: isReached ? theme.colors.accent : theme.colors.divider,
  }),
  content: (isCompact: boolean) => ({ marginTop: "auto", marginBottom: isCompact ? "auto" : 12 }),
  wideActions: { marginBottom: "auto" },
}));
