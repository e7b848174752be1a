import { findScreen } from "@taptrail/core/play/prototype";
import {
  describeCompletion,
  formatClock,
  formatPeople,
  listTroubles,
} from "@taptrail/core/results/describe";
import {
  countCompleted,
  countParticipants,
  estimateSuccessInterval,
} from "@taptrail/core/results/outcomes";
import { formatCount, formatPercent } from "@taptrail/core/text/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, CardBody } from "@/ui/card";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { OutcomeBar, OutcomeLegend } from "./outcome-marks";
import type { Study } from "./study";

interface Figure {
  label: string;
  value: string;
  detail: string;
}

const NO_VALUE = "–";

function getCompletionFigure({ test, results: { outcomeCounts } }: Study): Figure {
  const [completed, total] = [countCompleted(outcomeCounts), countParticipants(outcomeCounts)];
  if (test.goalScreenId === null)
    return { label: "Completed", value: completed.toLocaleString("en"), detail: "pressed Finish" };
  return {
    label: "Success",
    value: formatPercent(completed / total),
    detail: `${outcomeCounts.direct} direct, ${outcomeCounts.indirect}\u00a0indirect`,
  };
}

function listFigures(study: Study): Figure[] {
  const { duration, tapCount, missCount } = study.results;
  return [
    getCompletionFigure(study),
    {
      label: "Median time",
      value: duration ? formatClock(duration.medianMs) : NO_VALUE,
      detail: duration
        ? `${formatClock(duration.minMs)} to ${formatClock(duration.maxMs)}`
        : "nobody completed",
    },
    {
      label: "Missed taps",
      value: tapCount > 0 ? formatPercent(missCount / tapCount) : NO_VALUE,
      detail: `${missCount.toLocaleString("en")} of ${formatCount(tapCount, "tap")}`,
    },
  ];
}

function describeMainTrouble({ prototype, results }: Study): string {
  const [screen] = results.screens;
  const [trouble] = screen ? listTroubles(screen) : [];
  if (!trouble) return "Nobody missed a tap, turned back or stopped early.";
  return `Most trouble was on ${findScreen(prototype, screen?.screenId)?.name}, where ${formatPeople(trouble.count)} ${trouble.action}.`;
}

/** How far the figures can be trusted, and what they leave out. */
function describeConditions({ test, results: { outcomeCounts, excludedCount } }: Study): string {
  const { low, high } = estimateSuccessInterval(outcomeCounts);
  const people = formatPeople(countParticipants(outcomeCounts));
  const sentences = [
    test.goalScreenId === null
      ? "This test has no goal screen, so it has no success rate."
      : `With ${people}, the true success rate is probably between ${formatPercent(low)} and ${formatPercent(high)}.`,
    `Tap hints were ${test.showHints ? "on" : "off"}.`,
    outcomeCounts.active > 0 && `Not counted yet: ${outcomeCounts.active} in progress.`,
    excludedCount > 0 && `${formatCount(excludedCount, "session")} excluded.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

function Headline({ title, description }: { title: string; description: string }): ReactNode {
  return (
    <Column gap={4}>
      <Text role="heading" aria-level={2} size="heading">
        {title}
      </Text>
      <Text tone="muted">{description}</Text>
    </Column>
  );
}

/** The result in one sentence, and the figures behind it. */
export function Answer({ study }: { study: Study }): ReactNode {
  const isCompact = useIsCompact();
  const counts = study.results.outcomeCounts;
  const goalName = findScreen(study.prototype, study.test.goalScreenId)?.name ?? null;
  if (countParticipants(counts) === 0) {
    const reason =
      counts.active > 0
        ? `${formatPeople(counts.active)} in progress.`
        : "Every session is excluded.";
    return <Headline title="No answer yet" description={reason} />;
  }
  return (
    <Column gap={16}>
      <Headline
        title={describeCompletion(counts, goalName)}
        description={describeMainTrouble(study)}
      />
      <Card>
        <View style={styles.figures}>
          {listFigures(study).map(({ label, value, detail }, index) => (
            <View key={label} accessible style={styles.figure(isCompact, index > 0)}>
              <Text size="caption" tone="muted" font="medium">
                {label}
              </Text>
              <Text size="display">{value}</Text>
              <Text size="caption" tone="muted">
                {detail}
              </Text>
            </View>
          ))}
        </View>
        <CardBody>
          <OutcomeBar counts={counts} />
          <OutcomeLegend counts={counts} />
          <Text size="caption" tone="muted">
            {describeConditions(study)}
          </Text>
        </CardBody>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: { flexDirection: "row" },
  figure: (isCompact: boolean, hasDivider: boolean) => ({
    flex: 1,
    paddingVertical: isCompact ? 12 : 16,
    paddingLeft: isCompact ? 12 : 16,
    paddingRight: 4,
    borderLeftWidth: hasDivider ? 1 : 0,
    borderColor: theme.colors.divider,
  }),
}));
