import type { StoredSession } from "@taptrail/core/recording/stored-sessions";
import type { TestLink } from "@taptrail/core/recording/test-link";
import {
  createTesterFlow,
  type TesterFlow,
  type TesterPorts,
} from "@taptrail/core/recording/tester-flow";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import {
  describeStep,
  type StepAction,
  type StepContent,
} from "@taptrail/core/recording/tester-text";
import { Stack } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { usePreloadImages } from "@/features/images/image-source";
import { useIsForeground } from "@/features/play/use-is-foreground";
import { useDocumentTitle } from "@/layout/use-document-title";
import { Button } from "@/ui/controls/button";
import { useTapShield } from "@/ui/use-tap-shield";
import { StepScreen } from "./step-screen";
import { TaskScreen } from "./task-screen";
import { useTesterState } from "./use-tester-state";

/** A flow that follows the app into the background, and ends when its page closes. */
export function useTesterFlow(
  test: TesterTest,
  link: TestLink,
  ports: TesterPorts,
  resumedSession?: StoredSession,
): TesterFlow {
  const [flow] = useState(() => createTesterFlow({ test, link, ports, resumedSession }));
  const isForeground = useIsForeground();
  useEffect(() => flow.setHidden(!isForeground), [flow, isForeground]);
  useEffect(() => flow.leave, [flow]);
  return flow;
}

interface TesterScreensProps {
  flow: TesterFlow;
  test: TesterTest;
  /** Replaces the last step. */
  thanks?: StepContent;
  onClose(): void;
}

function ActionButton({ action, flow }: { action: StepAction; flow: TesterFlow }): ReactNode {
  const { label, variant, command, delayMs } = action;
  const [isDisabled, setIsDisabled] = useState(delayMs !== undefined);
  useEffect(() => {
    if (delayMs === undefined) return;
    const timer = setTimeout(() => setIsDisabled(false), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return <Button label={label} variant={variant} disabled={isDisabled} onPress={flow[command]} />;
}

function CurrentStep({ flow, test, thanks, onClose }: TesterScreensProps): ReactNode {
  const state = useTesterState(flow, (wholeState) => wholeState);
  const content = (state.step === "thanks" && thanks) || describeStep(state, test);
  return (
    content && (
      <StepScreen content={content} onClose={onClose}>
        {content.actions?.map((action) => (
          <ActionButton key={action.command} action={action} flow={flow} />
        ))}
        {state.step === "thanks" && <Button label="Done" onPress={onClose} />}
      </StepScreen>
    )
  );
}

export function TesterScreens(props: TesterScreensProps): ReactNode {
  const { flow, test } = props;
  const isTask = useTesterState(flow, (state) => state.step === "task");
  const { screens, startScreenId } = test.prototype;
  usePreloadImages(screens.filter((screen) => screen.id === startScreenId));
  useTapShield(useTesterState(flow, (state) => state.step));
  useDocumentTitle(test.title);
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !isTask }} />
      {isTask ? <TaskScreen flow={flow} test={test} /> : <CurrentStep {...props} />}
    </>
  );
}
