import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import { describeTaskStatus } from "@taptrail/core/recording/tester-text";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { Button } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useTesterState } from "./use-tester-state";
import { VoiceButton } from "./voice-button";

export function TaskText({ flow, test }: { flow: TesterFlow; test: TesterTest }): ReactNode {
  const status = useTesterState(flow, (state) => describeTaskStatus(state, test));
  const hasReachedGoal = useTesterState(flow, (state) => state.hasReachedGoal);
  const text = useTesterState(flow, (state) => test.steps[state.stepIndex]?.text);
  return (
    <Column gap={4}>
      <Text size="label" font="medium" tone={hasReachedGoal ? "success" : "muted"}>
        {status}
      </Text>
      <Text size="title">{text}</Text>
    </Column>
  );
}

interface TaskButtonsProps {
  flow: TesterFlow;
  /** Set in a sheet, whose last button returns to the prototype. */
  onClose?(): void;
}

export function TaskButtons({ flow, onClose }: TaskButtonsProps): ReactNode {
  const isStuck = useTesterState(flow, (state) => state.isStuck);
  const hasReachedGoal = useTesterState(flow, (state) => state.hasReachedGoal);
  const mainAction = onClose
    ? { label: "Continue", onPress: onClose }
    : { label: "Finish", onPress: () => flow.endTask("finished") };

  function restartTask(): void {
    flow.getEngine().restart();
    onClose?.();
  }

  function toggleStuck(): void {
    flow.setStuck(!isStuck);
    if (isStuck) onClose?.();
  }

  return (
    <Column>
      <VoiceButton flow={flow} />
      <Row>
        <Button fill icon={RotateCcw} label="Restart" onPress={restartTask} />
        {!hasReachedGoal && (
          <Button fill label={isStuck ? "Keep trying" : "I'm stuck"} onPress={toggleStuck} />
        )}
      </Row>
      <Button
        variant={onClose || hasReachedGoal || isStuck ? "primary" : "secondary"}
        {...(isStuck ? { label: "Give up", onPress: () => flow.endTask("gave-up") } : mainAction)}
      />
    </Column>
  );
}
