import { createPlayEngine, type PlayEngine } from "@taptrail/core/play/engine";
import { describePrompt } from "@taptrail/core/recording/step-prompt";
import type { StoredSession } from "@taptrail/core/recording/stored-sessions";
import type { TestLink } from "@taptrail/core/recording/test-link";
import {
  createTesterFlow,
  type TesterFlow,
  type TesterPorts,
} from "@taptrail/core/recording/tester-flow";
import { isSessionRunning } from "@taptrail/core/recording/tester-state";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import {
  describeStep,
  getFinishLinkLabel,
  type StepAction,
  type StepContent,
} from "@taptrail/core/recording/tester-text";
import { Stack } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useIsForeground } from "@/features/play/use-is-foreground";
import { useDocumentTitle } from "@/layout/use-document-title";
import { openUrl } from "@/platform/open-url";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { confirmAction } from "@/ui/overlays/confirm";
import { showErrorToast } from "@/ui/overlays/toast";
import { useTapShield } from "@/ui/use-tap-shield";
import { PromptScreen } from "./prompt-screen";
import { StepScreen } from "./step-screen";
import { TaskScreen } from "./task-screen";
import { TesterFrame } from "./tester-frame";
import { useTesterState } from "./use-tester-state";

const LEAVE_CONFIRMATION = {
  title: "Leave the test?",
  message: "What you've done so far is kept, but you can't come back to this step.",
  confirmLabel: "Leave",
  cancelLabel: "Stay",
};

/** A flow that follows the app into the background, and ends when its page closes. */
export function useTesterFlow(
  test: TesterTest,
  link: TestLink,
  ports: TesterPorts,
  resumedSession?: StoredSession,
): TesterFlow<PlayEngine> {
  const [flow] = useState(() =>
    createTesterFlow({ test, link, ports, resumedSession, createEngine: createPlayEngine }),
  );
  const isForeground = useIsForeground();
  useEffect(() => flow.setHidden(!isForeground), [flow, isForeground]);
  useEffect(() => flow.leave, [flow]);
  return flow;
}

interface TesterScreensProps {
  flow: TesterFlow<PlayEngine>;
  test: TesterTest;
  /** `thanks` replaces the last step. `banner` shows wherever the prototype keeps its height. */
  preview?: { thanks: StepContent; finishUrl: string | null; banner: ReactNode };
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
  return (
    <Button fill label={label} variant={variant} disabled={isDisabled} onPress={flow[command]} />
  );
}

function FinishButton({ label, finishUrl }: { label: string; finishUrl: string }): ReactNode {
  const openFinishUrl = (): Promise<void> =>
    openUrl(finishUrl).catch(() => showErrorToast("No app on this device can open that link"));
  return <Button fill variant="primary" label={label} onPress={openFinishUrl} />;
}

function CurrentStep({ flow, test, preview, onClose }: TesterScreensProps): ReactNode {
  const state = useTesterState(flow, (wholeState) => wholeState);
  const isThanks = state.step === "thanks";
  const { finishUrl } = preview ?? state;
  const content = (isThanks && preview?.thanks) || describeStep(state, test);
  return (
    content && (
      <StepScreen content={content} onClose={preview ? undefined : onClose}>
        {content.actions?.map((action) => (
          <ActionButton key={action.command} action={action} flow={flow} />
        ))}
        {isThanks && finishUrl && test.finishUrl ? (
          <FinishButton label={getFinishLinkLabel(test.finishUrl)} finishUrl={finishUrl} />
        ) : null}
        {isThanks && <Button fill label="Done" onPress={onClose} />}
      </StepScreen>
    )
  );
}

export function TesterScreens(props: TesterScreensProps): ReactNode {
  const { flow, test, preview, onClose } = props;
  const step = useTesterState(flow, (state) => state.step);
  const stepIndex = useTesterState(flow, (state) => state.stepIndex);
  const isRunning = useTesterState(flow, isSessionRunning);
  const isEdgeToEdge = useIsCompact() && step === "task";
  const prompt = describePrompt({ step, stepIndex }, test);
  const pageKey = `${step} ${stepIndex}`;
  useTapShield(pageKey);
  useDocumentTitle(test.title);

  async function leaveTest(): Promise<void> {
    if (preview || (await confirmAction(LEAVE_CONFIRMATION))) onClose();
  }

  return (
    <TesterFrame isEdgeToEdge={isEdgeToEdge}>
      <Stack.Screen options={{ gestureEnabled: !isRunning }} />
      {!isEdgeToEdge && preview?.banner}
      {step === "task" && (
        <TaskScreen
          key={pageKey}
          flow={flow}
          test={test}
          leaveLabel={preview ? "Exit preview" : "Leave the test"}
          onLeave={leaveTest}
        />
      )}
      {prompt && (
        <PromptScreen
          key={pageKey}
          flow={flow}
          prompt={prompt}
          stepCount={test.steps.length}
          hasLeaveButton={!preview}
          onLeave={leaveTest}
        />
      )}
      {!isRunning && <CurrentStep {...props} />}
    </TesterFrame>
  );
}
