import { compareTask, type Comparison, type Verdict } from "@taptrail/core/results/figures";
import { getNumberedTaskLabel } from "@taptrail/core/results/task-findings";
import { joinWords } from "@taptrail/core/text/format";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Card, CardBody } from "@/ui/card";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import type { TaskStudy } from "../study";
import { HeatmapPair } from "./heatmap-pair";

const VERDICT_LABELS: Record<Verdict, string> = {
  unmeasured: "Not measured in both",
  same: "No change",
  insignificant: "Too few people to be sure",
  significant: "A clear change",
};

interface TaskComparisonProps {
  study: TaskStudy;
  baseline: TaskStudy;
}

/** What differs between the rounds, beside the design, and could explain a change. */
function listChangedConditions({ study, baseline }: TaskComparisonProps): string[] {
  const getGoalKey = ({ task }: TaskStudy): string => [...task.goalScreenIds].sort().join();
  return [
    study.task.text !== baseline.task.text && "the wording",
    study.task.startScreenId !== baseline.task.startScreenId && "the start screen",
    getGoalKey(study) !== getGoalKey(baseline) && "the goals",
    study.test.showHints !== baseline.test.showHints && "tap hints",
  ].flatMap((condition) => condition || []);
}

function MetricRow({
  study,
  baseline,
  comparison,
}: TaskComparisonProps & { comparison: Comparison }): ReactNode {
  const { verdict } = comparison;
  const columns = [
    { test: baseline.test, figure: comparison.baselineFigure },
    { test: study.test, figure: comparison.figure },
  ];
  return (
    <CardBody>
      <Row style={styles.titleLine}>
        <Text font="medium">{comparison.figure.label}</Text>
        <Pill
          label={VERDICT_LABELS[verdict]}
          tone={verdict === "significant" ? "accent" : "muted"}
        />
      </Row>
      <Row gap={16} style={styles.figures}>
        {columns.map(({ test, figure }) => (
          <Column key={test.id} accessible gap={0} fill>
            <Text size="heading">{figure.value}</Text>
            <Text size="caption" tone="muted">{`Round ${test.round} · ${figure.detail}`}</Text>
          </Column>
        ))}
      </Row>
    </CardBody>
  );
}

/** One task's success, time, ease and heatmaps in two rounds. */
export function TaskComparison(props: TaskComparisonProps): ReactNode {
  const { study, baseline } = props;
  const changedConditions = listChangedConditions(props);
  return (
    <Column gap={12}>
      <Text role="heading" aria-level={2} size="title" font="medium">
        {getNumberedTaskLabel(study.task)}
      </Text>
      {changedConditions.length > 0 && (
        <Notice
          tone="warning"
          message={`The rounds also differ in ${joinWords(changedConditions)}.`}
        />
      )}
      <Card>
        {compareTask(study, baseline).map((comparison) => (
          <MetricRow key={comparison.figure.label} {...props} comparison={comparison} />
        ))}
        <HeatmapPair study={study} baseline={baseline} />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexWrap: "wrap", justifyContent: "space-between" },
  figures: { alignItems: "flex-start" },
});
