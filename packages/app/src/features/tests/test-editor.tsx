import { findPublishProblem } from "@taptrail/core/recording/publishing";
import type { Test } from "@taptrail/protocol/entities/test";
import { publishTestRoute } from "@taptrail/protocol/routes/results";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Eye from "lucide-react-native/icons/eye";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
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
import { useTestForm } from "./use-test-form";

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
  const testForm = useTestForm(testId, test);
  const { control, handleSubmit } = testForm.form;
  const [startScreenId, goalScreenId] = useWatch({
    control,
    name: ["startScreenId", "goalScreenId"],
  });
  const problem = findPublishProblem(view, { startScreenId, goalScreenId });

  const previewTest = handleSubmit(() => {
    testForm.saveChanges();
    if (view.screensById.has(startScreenId ?? ""))
      router.push(paths.testPreview(project.id, testId));
    else showErrorToast(problem?.message);
  });
  const publishTest = handleSubmit(() => {
    testForm.saveChanges();
    if (problem) showErrorToast(problem.message);
    else publishing.mutate();
  });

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
        <TestFields testForm={testForm} problem={problem} />
        <PublishNotice />
      </ScrollColumn>
    </Page>
  );
}
