import { useQuery } from "@tanstack/react-query";
import { createQueryClient } from "@taptrail/client/query-client";
import {
  findInterruptedSession,
  type StoredSession,
} from "@taptrail/core/recording/stored-sessions";
import { createTestLink, formatTestLink, type TestLink } from "@taptrail/core/recording/test-link";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import {
  CLOSED_STEP,
  UNKNOWN_LINK_STEP,
  type StepContent,
} from "@taptrail/core/recording/tester-text";
import { ApiError } from "@taptrail/protocol/errors";
import { getTesterTestRoute } from "@taptrail/protocol/routes/tester";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useAuthStore } from "@/data/auth-store";
import { useServices, type Services } from "@/data/services";
import { RemoteImageProvider } from "@/features/images/image-source";
import { goBack } from "@/layout/go-back";
import { generateId } from "@/platform/generate-id";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { storeClip } from "./clip-files";
import { createMicrophone } from "./microphone";
import { createOutboxPorts } from "./outbox-ports";
import { StepScreen } from "./step-screen";
import { TesterFrame } from "./tester-frame";
import { TesterScreens, useTesterFlow } from "./tester-screens";
import { useTestImages } from "./use-test-images";

const LOADING_STEP: StepContent = { icon: "spinner", title: "Opening the test…" };

function closePage(): void {
  goBack("/");
}

function MessageScreen({
  content,
  children,
}: {
  content: StepContent;
  children?: ReactNode;
}): ReactNode {
  return (
    <TesterFrame>
      <StepScreen content={content} onClose={closePage}>
        {children}
      </StepScreen>
    </TesterFrame>
  );
}

function findSessionToResume(services: Services, link: TestLink): StoredSession | undefined {
  const session = findInterruptedSession(createOutboxPorts(services).storage);
  const isSameLink = session?.linkToken === link.linkToken && session.serverUrl === link.serverUrl;
  const isSameParticipant = !link.participant || link.participant === session?.participant;
  return isSameLink && isSameParticipant ? session : undefined;
}

interface RecordedTestProps {
  test: TesterTest;
  link: TestLink;
  resumedSession: StoredSession | undefined;
}

function RecordedTest({ test, link, resumedSession }: RecordedTestProps): ReactNode {
  const ports = {
    ...createOutboxPorts(useServices()),
    microphone: createMicrophone(),
    storeClip,
    generateId,
  };
  const flow = useTesterFlow(test, link, ports, resumedSession);
  const getImageUrl = useTestImages(test, formatTestLink(link), flow.sessionId);
  return (
    <RemoteImageProvider getUrl={getImageUrl}>
      <TesterScreens flow={flow} test={test} onClose={closePage} />
    </RemoteImageProvider>
  );
}

function LinkedTest({ link }: { link: TestLink }): ReactNode {
  const services = useServices();
  const [resumedSession] = useState(() => findSessionToResume(services, link));
  // The account's client is replaced when the account opens, which must not restart the test.
  const [queryClient] = useState(createQueryClient);
  const {
    data: test,
    error,
    refetch,
  } = useQuery(
    {
      queryKey: ["tester-test"],
      // A running session's token also opens a test that has been closed since.
      queryFn: () =>
        services
          .createBackend(resumedSession ?? link)
          .call(getTesterTestRoute, { params: { token: link.linkToken } }),
      staleTime: Infinity,
    },
    queryClient,
  );
  if (test) return <RecordedTest test={test} link={link} resumedSession={resumedSession} />;
  if (!error) return <MessageScreen content={LOADING_STEP} />;
  if (error instanceof ApiError && error.status < 500) {
    const content = error.code === "gone" ? CLOSED_STEP : UNKNOWN_LINK_STEP;
    return <MessageScreen content={content} />;
  }
  return (
    <MessageScreen
      content={{
        icon: "alert",
        title: "Couldn't open the test",
        description: getErrorMessage(error),
      }}
    >
      <Button fill variant="primary" label="Try again" onPress={refetch} />
    </MessageScreen>
  );
}

/** Opened by `taptrail://t/<token>?server=<address>`, or by a pasted link. */
export function TesterPage(): ReactNode {
  const { token, server, participant } = useLocalSearchParams<{
    token: string;
    server?: string;
    participant?: string;
  }>();
  const accountServerUrl = useStore(useAuthStore(), (state) => state.serverUrl);
  const link = createTestLink(
    String(server ?? accountServerUrl ?? ""),
    token,
    participant?.toString(),
  );
  if (!link) return <MessageScreen content={UNKNOWN_LINK_STEP} />;
  return <LinkedTest key={formatTestLink(link)} link={link} />;
}
