import { createTestPrototype } from "@taptrail/core/recording/publishing";
import type { TesterPorts } from "@taptrail/core/recording/tester-flow";
import { formatFinishUrl } from "@taptrail/core/recording/test-link";
import { createTesterTest } from "@taptrail/core/recording/tester-test";
import type { StepContent } from "@taptrail/core/recording/tester-text";
import type { Test } from "@taptrail/protocol/entities/test";
import { Redirect, router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useOrg, useProjectSettings, useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { leavePlayerPage } from "@/features/play/use-system-back";
import { useRouteTest } from "@/features/tests/use-route-test";
import { generateId } from "@/platform/generate-id";
import { Button } from "@/ui/controls/button";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { TesterScreens, useTesterFlow } from "./tester-screens";

async function ignoreCall(): Promise<void> {}

/** A preview stores nothing, sends nothing and never opens the microphone. */
const DISCARDING_PORTS: TesterPorts = {
  generateId,
  storage: { getItem: () => null, setItem: ignoreCall },
  microphone: {
    open: () => Promise.reject(new Error("A preview has no microphone")),
    start: ignoreCall,
    close: ignoreCall,
  },
  storeClip: () => "",
  transport: {
    startSession: async () => "",
    sendEvents: ignoreCall,
    sendClip: ignoreCall,
    sendEnding: ignoreCall,
    discardClip: ignoreCall,
  },
};

const PREVIEW_THANKS: StepContent = {
  icon: "check",
  title: "Thanks",
  description: "That's the end for a tester. Nothing from this preview was saved.",
};

function Preview({ draft }: { draft: Test }): ReactNode {
  const view = useProjectView();
  const org = useOrg();
  const [test] = useState(() =>
    createTesterTest(draft, createTestPrototype(view, draft.steps), org.name),
  );
  const flow = useTesterFlow(test, { serverUrl: "", linkToken: "" }, DISCARDING_PORTS);
  const exitPreview = (): void =>
    leavePlayerPage(() => router.dismissTo(paths.test(draft.projectId, draft.id)));
  const banner = (
    <Row style={styles.banner}>
      <Text size="label" tone="accent">
        Preview. Nothing is recorded.
      </Text>
      <Button variant="ghost" tone="accent" label="Exit preview" onPress={exitPreview} />
    </Row>
  );
  return (
    <TesterScreens
      flow={flow}
      test={test}
      preview={{
        thanks: PREVIEW_THANKS,
        finishUrl: draft.finishUrl && formatFinishUrl(draft.finishUrl),
        banner,
      }}
      onClose={exitPreview}
    />
  );
}

export function PreviewPage(): ReactNode {
  const project = useProjectSettings();
  const test = useRouteTest();
  return test ? <Preview draft={test} /> : <Redirect href={paths.tests(project.id)} />;
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    justifyContent: "space-between",
    paddingLeft: 16,
    paddingRight: 4,
    backgroundColor: theme.colors.accentTint,
  },
}));
