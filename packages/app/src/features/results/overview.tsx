import { findScreen } from "@taptrail/core/play/prototype";
import { listOverviewFigures, type Figure } from "@taptrail/core/results/figures";
import { describeHints, findHardestTask, getStudyHeadline } from "@taptrail/core/results/headlines";
import { describeParticipation } from "@taptrail/core/results/participation";
import {
  getCompletion,
  getNumberedTaskLabel,
  getTaskLabel,
} from "@taptrail/core/results/task-findings";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { Card } from "@/ui/card";
import { Touchable } from "@/ui/controls/touchable";
import { useIsLandscapePhone, useIsLargeText } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { NoteList } from "./excerpts/note-list";
import { Headline } from "./headline";
import { OutcomeBar, OutcomeLegend } from "./outcome-marks";
import { PathFlow } from "./path-flow";
import { getPathThumbnailSize } from "./path-strip";
import { useBaseline } from "./rounds/use-rounds";
import { listTaskStudies, type Study, type TaskStudy } from "./study";
import { StudyButtons } from "./study-buttons";
import { useIsSplitLayout } from "./use-is-split-layout";
import { useSection } from "./use-section";

interface TaskRowProps {
  study: TaskStudy;
  figures: Figure[];
  onPress(): void;
}

function TaskRow({ study, figures, onPress }: TaskRowProps): ReactNode {
  const { test, task, prototype, results } = study;
  const isLandscape = useIsLandscapePhone();
  const isLargeText = useIsLargeText();
  const isSplit = (useIsSplitLayout() || isLandscape) && !isLargeText;
  const label = getNumberedTaskLabel(task);
  const screen = findScreen(prototype, task.goalScreenIds[0] ?? task.startScreenId);
  const caption =
    getCompletion(study).total > 0 ? describeHints(study, test.showHints) : "No answer yet";
  const chevron = <Icon icon={ChevronRight} tone="muted" size={16} />;
  const figureTexts = figures.map((figure) => `${figure.label}: ${figure.value}, ${figure.detail}`);
  return (
    <Touchable
      label={[label, ...figureTexts, caption].join(". ")}
      onPress={onPress}
      style={styles.row(isSplit)}
    >
      <Row gap={16} fill={isSplit}>
        {screen && <FramedThumbnail image={screen} {...getPathThumbnailSize(prototype, "small")} />}
        <Column gap={6} fill>
          <Text numberOfLines={2}>{label}</Text>
          <OutcomeBar counts={results.outcomeCounts} />
          <OutcomeLegend counts={results.outcomeCounts} />
          <Text size="caption" tone="muted">
            {caption}
          </Text>
        </Column>
        {!isSplit && chevron}
      </Row>
      <Row gap={16} fill={isSplit} style={styles.figures(isLargeText)}>
        {figures.map((figure) => (
          <View key={figure.label} style={!isLargeText && styles.figure}>
            <Text size="caption" tone="muted">
              {figure.label}
            </Text>
            <Text size="heading">{figure.value}</Text>
            <Text size="caption" tone="muted">
              {figure.detail}
            </Text>
          </View>
        ))}
      </Row>
      {isSplit && chevron}
    </Touchable>
  );
}

/** All tasks side by side, the route of the hardest one, and the notes. */
export function Overview({ study }: { study: Study }): ReactNode {
  const { test, prototype, results } = study;
  const { openTask } = useSection(test);
  const baseline = useBaseline(test);
  const baselineTasks = baseline ? listTaskStudies(baseline) : null;
  const taskStudies = listTaskStudies(study);
  const hardest = findHardestTask(taskStudies);
  const sentences = [
    describeParticipation(results),
    results.excludedCount > 0 && `${results.excludedCount} excluded.`,
    baseline && `Compared with round ${baseline.test.round}.`,
  ];
  return (
    <>
      <Column gap={16}>
        <Headline
          title={getStudyHeadline(taskStudies)}
          description={sentences.filter(Boolean).join(" ")}
        />
        <StudyButtons test={test} />
        <Card>
          {taskStudies.map((taskStudy) => (
            <TaskRow
              key={taskStudy.task.id}
              study={taskStudy}
              figures={listOverviewFigures(taskStudy, baselineTasks)}
              onPress={() => openTask(taskStudy.task)}
            />
          ))}
        </Card>
      </Column>
      {hardest && (
        <PathFlow title={`Where people went in “${getTaskLabel(hardest.task)}”`} study={hardest} />
      )}
      <NoteList test={test} prototype={prototype} />
    </>
  );
}

const styles = StyleSheet.create({
  row: (isSplit: boolean) => ({
    flexDirection: isSplit ? "row" : "column",
    alignItems: isSplit ? "center" : "stretch",
    gap: isSplit ? 24 : 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    _web: { outlineOffset: -2 },
  }),
  figures: (isStacked: boolean) => ({
    flexDirection: isStacked ? "column" : "row",
    alignItems: "flex-start",
  }),
  figure: { flex: 1 },
});
