import { findScreen } from "@taptrail/core/play/prototype";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { LabeledGroup } from "@/ui/card";
import { Column } from "@/ui/stack";
import { AnswerCard } from "./answer-card";
import { NoteList } from "./excerpts/note-list";
import { CommonestPaths, ProblemScreens } from "./findings";
import { HeatmapPanel } from "./heatmap/heatmap-panel";
import { ParticipantList } from "./participant-list";
import { PathFlow } from "./path-flow";
import { RESULTS_WIDTH, ResultsTabs } from "./results-tabs";
import type { TaskStudy } from "./study";
import { TaskSummary } from "./task-summary";
import { useIsSplitLayout } from "./use-is-split-layout";

const TAB_OPTIONS = [
  { value: "summary", label: "Summary" },
  { value: "participants", label: "Participants" },
  { value: "heatmaps", label: "Heatmaps" },
] as const;

/** One task's summary, participants and heatmaps. */
export function TaskView({ study }: { study: TaskStudy }): ReactNode {
  const { test, task, prototype, results } = study;
  const isSplit = useIsSplitLayout();
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]["value"]>("summary");
  const [screenId, setScreenId] = useState(results.screens[0]?.screenId ?? task.startScreenId);
  const screen = findScreen(prototype, screenId);

  function showHeatmap(id: string): void {
    setScreenId(id);
    setTab("heatmaps");
  }

  const heatmap = screen && (
    <HeatmapPanel study={study} screen={screen} onScreenChange={setScreenId} />
  );
  const summary = (
    <>
      <TaskSummary study={study} />
      <ProblemScreens study={study} onShowHeatmap={showHeatmap} />
      <PathFlow title="Where people went" study={study} />
      <CommonestPaths study={study} />
      {[results.ease, results.giveUp]
        .filter(({ answerCount }) => answerCount > 0)
        .map((result) => (
          <AnswerCard key={result.kind} test={test} result={result} />
        ))}
      <NoteList test={test} prototype={prototype} stepIndex={task.stepIndex} />
    </>
  );
  if (isSplit) {
    const header = (
      <Column gap={24}>
        {summary}
        <LabeledGroup title="Participants">
          <View />
        </LabeledGroup>
      </Column>
    );
    return (
      <View style={styles.split}>
        <Column fill>
          <ParticipantList study={study} stepIndex={task.stepIndex} header={header} />
        </Column>
        <View style={styles.heatmapColumn(prototype.viewport.kind === "phone")}>{heatmap}</View>
      </View>
    );
  }
  return (
    <>
      <ResultsTabs
        label="Results"
        options={TAB_OPTIONS}
        value={tab}
        onChange={(value) => setTab(value)}
      />
      {tab === "summary" && <RefreshableColumn width={RESULTS_WIDTH}>{summary}</RefreshableColumn>}
      {tab === "participants" && <ParticipantList study={study} stepIndex={task.stepIndex} />}
      {tab === "heatmaps" && heatmap}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  split: { flex: 1, flexDirection: "row" },
  heatmapColumn: (isPhonePrototype: boolean) => ({
    width: isPhonePrototype ? "36%" : "45%",
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  }),
}));
