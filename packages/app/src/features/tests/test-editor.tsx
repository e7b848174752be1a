import {
  describeProblem,
  listPublishProblems,
  listPublishWarnings,
  type PublishProblem,
} from "@taptrail/core/recording/publishing";
import { findTask } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import { publishTestRoute } from "@taptrail/protocol/routes/results";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Eye from "lucide-react-native/icons/eye";
import Info from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useIsOnline } from "@/data/account";
import { useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { Page } from "@/layout/page";
import { listTabLinks } from "@/layout/parent-links";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { confirmAction } from "@/ui/overlays/confirm";
import { MenuButton } from "@/ui/overlays/menu";
import { showErrorToast } from "@/ui/overlays/toast";
import { ScrollColumn } from "@/ui/scroll-column";
import { Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { StatusPill } from "./status-pill";
import { StepList } from "./step-list";
import { TestFields } from "./test-fields";
import { useStatusChange } from "./use-status-change";
import { useTestCommands } from "./use-test-commands";
import { listDraftSteps, useTestDraft } from "./use-test-draft";

function DraftActions({ test }: { test: Test }): ReactNode {
  const commands = useTestCommands(test, () => router.dismissTo(paths.tests(test.projectId)));
  return (
    <Row gap={4}>
      <StatusPill test={test} />
      <MenuButton title={test.title} label="Test actions" commands={[commands.delete]} />
    </Row>
  );
}

function PublishNotice(): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <Notice
        icon={CloudOff}
        tone="warning"
        message="You can keep writing offline. Publishing needs a connection."
      />
    );
  return (
    <Notice
      icon={Info}
      message="Publishing freezes the screens as they are now, so later edits can't change the results."
    />
  );
}

/** Text that is missing is no fault while the test is being written. */
function isUnwritten({ field }: PublishProblem): boolean {
  return field === "task" || field === "question" || field === "choices";
}

/** `test` is undefined until a new test has been saved. */
export function TestEditor({ testId, test }: { testId: string; test?: Test }): ReactNode {
  const view = useProjectView();
  const { project } = view;
  const isCompact = useIsCompact();
  const publishing = useStatusChange(publishTestRoute, testId);
  const draft = useTestDraft(testId);
  const { values } = useStore(draft.state);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const steps = listDraftSteps(values);
  // An only step stays open when a colleague adds a second one.
  const [openStepId, setOpenStepId] = useState(steps.length === 1 ? (steps[0]?.id ?? null) : null);
  const problems = listPublishProblems(view, steps);
  const visibleProblems = problems.filter((problem) => isSubmitted || !isUnwritten(problem));

  function showProblem(problem: PublishProblem): void {
    setOpenStepId(steps[problem.stepIndex]?.id ?? null);
    if (steps.length > 1 || !isUnwritten(problem))
      showErrorToast(describeProblem(problem, steps.length));
  }

  /** Returns false after showing why the test cannot be used. */
  function submitFields(isBlocking: (problem: PublishProblem) => boolean): boolean {
    setIsSubmitted(true);
    const refusal = draft.finishEditing();
    const problem = problems.find(isBlocking);
    if (refusal) showErrorToast(refusal);
    else if (problem) showProblem(problem);
    return !refusal && !problem;
  }

  function previewTest(): void {
    const hasNoStart = ({ stepIndex }: PublishProblem): boolean =>
      !view.screensById.has(findTask(steps, stepIndex)?.startScreenId ?? "");
    if (submitFields((problem) => isUnwritten(problem) || hasNoStart(problem)))
      router.push(paths.testPreview(project.id, testId));
  }

  async function publishTest(): Promise<void> {
    if (!submitFields((problem) => !problem.isWarning)) return;
    for (const warning of listPublishWarnings(view, steps))
      if (!(await confirmAction({ ...warning, confirmLabel: "Publish anyway" }))) return;
    publishing.mutate();
  }

  const buttons = (
    <>
      <Button icon={Eye} label="Preview" fill={isCompact} onPress={previewTest} />
      <Button
        variant="primary"
        label="Publish"
        fill={isCompact}
        isPending={publishing.isPending}
        onPress={publishTest}
      />
    </>
  );
  const title = test?.title ?? "New test";
  return (
    <Page
      title={test && test.round > 1 ? `${title} · Round ${test.round}` : title}
      compactTitle={title}
      parents={listTabLinks(project, "tests")}
      backHref={paths.tests(project.id)}
      dock={isCompact && buttons}
      actions={
        <>
          {test && <DraftActions test={test} />}
          {!isCompact && buttons}
        </>
      }
    >
      <ScrollColumn>
        <TestFields draft={draft}>
          <StepList
            testId={testId}
            draft={draft}
            steps={steps}
            problems={visibleProblems}
            openStepId={openStepId}
            onOpenChange={setOpenStepId}
          />
        </TestFields>
        <PublishNotice />
      </ScrollColumn>
    </Page>
  );
}
