import { listPublishProblems } from "@taptrail/core/recording/publishing";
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
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { showErrorToast } from "@/ui/overlays/toast";
import { ScrollColumn } from "@/ui/scroll-column";
import { Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { StatusPill } from "./status-pill";
import { TestFields } from "./test-fields";
import { useStatusChange } from "./use-status-change";
import { useTestCommands } from "./use-test-commands";
import { useTestDraft } from "./use-test-draft";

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

/** `test` is undefined until a new test has been saved. */
export function TestEditor({ testId, test }: { testId: string; test?: Test }): ReactNode {
  const view = useProjectView();
  const { project } = view;
  const isCompact = useIsCompact();
  const publishing = useStatusChange(publishTestRoute, testId);
  const draft = useTestDraft(testId);
  const { values } = useStore(draft.state);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [problem = null] = listPublishProblems(view, [
    {
      id: testId,
      type: "task",
      name: "",
      asksEase: false,
      text: values.task,
      startScreenId: values.startScreenId,
      goalScreenIds: values.goalScreenId ? [values.goalScreenId] : [],
    },
  ]);
  // An empty task is no fault while the test is being written.
  const visibleProblem = problem?.field === "task" && !isSubmitted ? null : problem;

  /** Returns false when a field shows why the test cannot be used. */
  function submitFields(): boolean {
    setIsSubmitted(true);
    const refusal = draft.finishEditing();
    return !refusal && problem?.field !== "task";
  }

  function previewTest(): void {
    if (!submitFields()) return;
    if (values.task && view.screensById.has(values.startScreenId ?? ""))
      router.push(paths.testPreview(project.id, testId));
    else showErrorToast(problem?.message);
  }

  function publishTest(): void {
    if (!submitFields()) return;
    if (problem) showErrorToast(problem.message);
    else publishing.mutate();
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
  return (
    <Page
      title={test?.title ?? "New test"}
      subtitle={project.name}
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
        <TestFields draft={draft} problem={visibleProblem} />
        <PublishNotice />
      </ScrollColumn>
    </Page>
  );
}
