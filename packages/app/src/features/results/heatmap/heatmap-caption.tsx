import type { UseQueryResult } from "@tanstack/react-query";
import { formatClock } from "@taptrail/core/results/describe";
import type { Heatmap } from "@taptrail/protocol/results";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import type { TaskStudy } from "../study";
import { HeatmapLegend } from "./heatmap-legend";

function describeVisits({ results }: TaskStudy, screenId: string): string {
  const result = results.screens.find((candidate) => candidate.screenId === screenId);
  if (!result) return "Not seen during the task";
  const median =
    result.medianDurationMs > 0 ? ` · median ${formatClock(result.medianDurationMs)}` : "";
  return `Seen by ${result.visitorCount.toLocaleString("en")}${median}`;
}

interface HeatmapCaptionProps {
  study: TaskStudy;
  screenId: string;
  query: UseQueryResult<Heatmap>;
  showsDots: boolean;
}

export function HeatmapCaption({
  study,
  screenId,
  query,
  showsDots,
}: HeatmapCaptionProps): ReactNode {
  const { data: heatmap, error, refetch } = query;
  if (error && !heatmap) {
    return (
      <Row style={styles.failure}>
        <Text size="caption" tone="warning">
          Couldn't load the taps.
        </Text>
        <Button label="Retry" onPress={refetch} />
      </Row>
    );
  }
  return (
    <Column gap={2} style={styles.caption}>
      <Text size="caption">{describeVisits(study, screenId)}</Text>
      {heatmap ? (
        <HeatmapLegend heatmap={heatmap} showsDots={showsDots} />
      ) : (
        <Skeleton width={120} height={16} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: "flex-start" },
  failure: { flexWrap: "wrap" },
});
