import { listTaskFigures } from "@taptrail/core/results/figures";
import {
  describeConditions,
  describeHints,
  describeMainProblem,
  getTaskHeadline,
} from "@taptrail/core/results/headlines";
import { getCompletion } from "@taptrail/core/results/task-findings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, CardBody } from "@/ui/card";
import { useIsCompact, useIsLargeText } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Headline } from "./headline";
import { OutcomeBar, OutcomeLegend } from "./outcome-marks";
import type { TaskStudy } from "./study";
import { StudyButtons } from "./study-buttons";

/** A task's result in one sentence, and the figures behind it. */
export function TaskSummary({ study }: { study: TaskStudy }): ReactNode {
  const { test, prototype } = study;
  const isCompact = useIsCompact();
  const isStacked = useIsLargeText() && isCompact;
  const counts = study.results.outcomeCounts;
  const conditions = describeConditions(study, study.excludedCount);
  const header = (
    <>
      <Headline
        title={getTaskHeadline(study)}
        description={describeMainProblem(prototype, study)}
      />
      {test.steps.length === 1 && <StudyButtons test={test} />}
    </>
  );
  if (getCompletion(study).total === 0) {
    return (
      <Column gap={16}>
        {header}
        <Text tone="muted">{conditions}</Text>
      </Column>
    );
  }
  const figures = listTaskFigures(study).map(({ label, value, detail }, index) => (
    <View
      key={label}
      accessible
      style={[styles.figure(isCompact), !isStacked && styles.column(index > 0)]}
    >
      <Text size="caption" tone="muted" font="medium">
        {label}
      </Text>
      <Text size="display">{value}</Text>
      <Text size="caption" tone="muted">
        {detail}
      </Text>
    </View>
  ));
  return (
    <Column gap={16}>
      {header}
      <Card>
        {isStacked ? figures : <View style={styles.figures}>{figures}</View>}
        <CardBody>
          <OutcomeBar counts={counts} />
          <OutcomeLegend counts={counts} />
          <Text size="label">{describeHints(study, test.showHints)}</Text>
          <Text size="caption" tone="muted">
            {conditions}
          </Text>
        </CardBody>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: { flexDirection: "row" },
  figure: (isCompact: boolean) => ({
    paddingVertical: isCompact ? 12 : 16,
    paddingLeft: isCompact ? 12 : 16,
    paddingRight: 4,
  }),
  column: (hasDivider: boolean) => ({
    flex: 1,
    borderLeftWidth: hasDivider ? 1 : 0,
    borderColor: theme.colors.divider,
  }),
}));
