import { formatTestLink } from "@taptrail/core/recording/test-link";
import { hasChoices } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import type { QuestionStep, TestStep } from "@taptrail/protocol/test-steps";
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

const FORMAT_LABELS: Record<QuestionStep["format"], string> = {
  scale: "Scale of 1 to 7",
  single: "Single choice",
  multiple: "Multiple choice",
  text: "Open text",
};

function describeStep(step: TestStep, screens: TaskCardProps["screens"]): string {
  if (step.type === "question")
    return [FORMAT_LABELS[step.format], ...(hasChoices(step) ? step.choices : [])].join(" · ");
  const getName = (screenId: string): string =>
    screens.find(({ id }) => id === screenId)?.name ?? "…";
  const goalNames = step.goalScreenIds.map(getName).join(" or ");
  const start = step.startScreenId ? `Starts on ${getName(step.startScreenId)}` : "No start screen";
  return `${start} · ${goalNames ? `Goal: ${goalNames}` : "No goal"}`;
}

/** A test's steps and settings, as text. */
export function TaskCard({ test, screens }: TaskCardProps): ReactNode {
  return (
    <LabeledGroup title={test.steps.length > 1 ? "Steps" : "Task"}>
      <Card>
        {test.steps.map((step) => (
          <CardBody key={step.id}>
            <Text selectable>{step.text}</Text>
            <Text size="small" tone="muted">
              {describeStep(step, screens)}
            </Text>
          </CardBody>
        ))}
      </Card>
      <Text size="small" tone="muted">
        {`Voice ${test.voiceEnabled ? "on" : "off"} · Tap hints ${test.showHints ? "on" : "off"}`}
      </Text>
    </LabeledGroup>
  );
}

/** The steps, with the screens' names at the time of publishing. */
export function PublishedTaskCard({ test }: { test: Test }): ReactNode {
  const prototype = useFrozenPrototype(test).data;
  return <TaskCard test={test} screens={prototype?.screens ?? []} />;
}
