import { formatTestLink } from "@taptrail/core/recording/test-link";
import type { Test } from "@taptrail/protocol/entities/test";
import type { ReactNode } from "react";
import { useAccount } from "@/data/account";
import { LinkCard } from "@/features/share/link-card";
import { Card, CardBody, LabeledGroup } from "@/ui/card";
import { Text } from "@/ui/text";
import { useFrozenPrototype } from "./results-queries";

export function useTestUrl({ linkToken }: Test): string {
  return formatTestLink({ serverUrl: useAccount().serverUrl, linkToken: linkToken ?? "" });
}

export function TestLinkCard({ test }: { test: Test }): ReactNode {
  return <LinkCard url={useTestUrl(test)} title={test.title} />;
}

interface TaskCardProps {
  test: Test;
  screens: readonly { id: string; name: string }[];
}

export function TaskCard({ test, screens }: TaskCardProps): ReactNode {
  const getName = (screenId: string | null): string =>
    screens.find(({ id }) => id === screenId)?.name ?? "…";
  const settings = [
    test.startScreenId ? `Starts on ${getName(test.startScreenId)}` : "No start screen",
    test.goalScreenId ? `Goal: ${getName(test.goalScreenId)}` : "No goal",
    `Voice ${test.voiceEnabled ? "on" : "off"}`,
    `Tap hints ${test.showHints ? "on" : "off"}`,
  ];
  return (
    <LabeledGroup title="Task">
      <Card>
        <CardBody>
          <Text selectable>{test.task}</Text>
          <Text size="small" tone="muted">
            {settings.join(" · ")}
          </Text>
        </CardBody>
      </Card>
    </LabeledGroup>
  );
}

/** The task, with the screens' names at the time of publishing. */
export function PublishedTaskCard({ test }: { test: Test }): ReactNode {
  const prototype = useFrozenPrototype(test).data;
  return <TaskCard test={test} screens={prototype?.screens ?? []} />;
}
