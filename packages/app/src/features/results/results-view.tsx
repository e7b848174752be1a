import { findScreen } from "@taptrail/core/play/prototype";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { LabeledGroup } from "@/ui/card";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Answer } from "./answer";
import { Findings } from "./findings";
import { HeatmapPanel } from "./heatmap/heatmap-panel";
import { ParticipantList } from "./participant-list";
import type { Study } from "./study";

/** The sidebar, the results and the heatmap fit side by side from this window width. */
const MIN_SPLIT_WIDTH = 1240;

const TAB_OPTIONS = [
  { value: "summary", label: "Summary" },
  { value: "participants", label: "Participants" },
  { value: "heatmaps", label: "Heatmaps" },
] as const;

export function useIsSplitLayout(): boolean {
  return useWindowDimensions().width >= MIN_SPLIT_WIDTH;
}

export function ResultsView({ study }: { study: Study }): ReactNode {
  const { prototype, results } = study;
  const isCompact = useIsCompact();
  const isSplit = useIsSplitLayout();
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]["value"]>("summary");
  const [screenId, setScreenId] = useState(results.screens[0]?.screenId ?? prototype.startScreenId);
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
      <Answer study={study} />
      <Findings study={study} onShowHeatmap={showHeatmap} />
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
          <ParticipantList study={study} header={header} />
        </Column>
        <View style={styles.heatmapColumn(prototype.viewport.kind === "phone")}>{heatmap}</View>
      </View>
    );
  }
  return (
    <>
      <View style={styles.tabs(isCompact)}>
        <SegmentedControl
          label="Results"
          options={TAB_OPTIONS}
          value={tab}
          onChange={(value) => setTab(value)}
        />
      </View>
      {tab === "summary" && <RefreshableColumn>{summary}</RefreshableColumn>}
      {tab === "participants" && <ParticipantList study={study} />}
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
  tabs: (isCompact: boolean) => ({
    paddingHorizontal: isCompact ? 16 : 32,
    paddingTop: isCompact ? 0 : 12,
    paddingBottom: 8,
  }),
}));
