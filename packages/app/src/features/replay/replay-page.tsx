import type { Test } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import { router, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { OutcomePill } from "@/features/results/outcome-marks";
import { useFrozenPrototype } from "@/features/results/results-queries";
import { getSessionStatus } from "@/features/results/session-status";
import { useSessionCommands } from "@/features/results/use-session-commands";
import { MissingTestPage } from "@/features/tests/missing-test-page";
import { useRouteTest } from "@/features/tests/use-route-test";
import { MissingItemPage } from "@/layout/missing-item-page";
import { Page } from "@/layout/page";
import { getTestLink } from "@/layout/parent-links";
import { PendingState } from "@/layout/pending-page";
import { IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { useSessionDetails, useSessionEvents, type SessionDetails } from "./replay-queries";
import { ReplayView } from "./replay-view";

const NEIGHBORS = [
  {
    id: "previous-participant",
    label: "Previous participant",
    icon: ChevronLeft,
    field: "previousSessionId",
  },
  { id: "next-participant", label: "Next participant", icon: ChevronRight, field: "nextSessionId" },
] as const;

function ReplayActions({ test, session }: { test: Test; session: SessionDetails }): ReactNode {
  const isCompact = useIsCompact();
  const showResults = (): void => router.dismissTo(paths.test(test.projectId, test.id));
  const sessionCommands = useSessionCommands(session, showResults);
  const neighborCommands = NEIGHBORS.map(({ field, ...command }) => ({
    ...command,
    isDisabled: session[field] === null,
    run: () => router.setParams({ sessionId: session[field] ?? session.id, t: undefined }),
  }));
  return (
    <>
      <OutcomePill status={getSessionStatus(test, session)} />
      {!isCompact &&
        neighborCommands.map(({ id, label, icon, isDisabled, run }) => (
          <IconButton key={id} label={label} icon={icon} disabled={isDisabled} onPress={run} />
        ))}
      <MenuButton
        title={session.testerLabel}
        commands={[...(isCompact ? neighborCommands : []), ...sessionCommands]}
      />
    </>
  );
}

function SessionReplay({ test, sessionId }: { test: Test; sessionId: string }): ReactNode {
  const params = useLocalSearchParams<{ t?: string }>();
  const queries = [
    useSessionDetails(sessionId),
    useSessionEvents(sessionId),
    useFrozenPrototype(test),
  ] as const;
  const [{ data: session }, { data: events }, { data: prototype }] = queries;
  const error = queries.find((query) => query.error)?.error;
  const isDeleted = error instanceof ApiError && error.code === "not_found";
  const resultsHref = paths.test(test.projectId, test.id);
  // A failed refetch keeps the earlier data, which must not keep a deleted session playing.
  if (isDeleted)
    return <MissingItemPage noun="replay" parentHref={resultsHref} actionLabel="Show results" />;
  return (
    <Page
      title={session?.testerLabel ?? "Replay"}
      parents={[getTestLink(test)]}
      backHref={resultsHref}
      actions={session && <ReplayActions test={test} session={session} />}
    >
      {session && events && prototype ? (
        <ReplayView
          // Deleting the voice mounts the replay afresh, without it.
          key={session.audioKey}
          session={session}
          events={events}
          prototype={prototype}
          test={test}
          initialT={Number(params.t) || 0}
        />
      ) : (
        <PendingState error={error} onRetry={() => queries.forEach((query) => query.refetch())} />
      )}
    </Page>
  );
}

export function ReplayPage(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const test = useRouteTest();
  return test ? (
    <SessionReplay key={sessionId} test={test} sessionId={sessionId} />
  ) : (
    <MissingTestPage />
  );
}
