import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import { describeProblems, formatPeople } from "@taptrail/core/results/describe";
import { getSeverityScore } from "@taptrail/core/results/summarize";
import { formatCount } from "@taptrail/core/text/format";
import type { PathResult } from "@taptrail/protocol/results";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { PathStrip } from "./path-strip";
import type { TaskStudy } from "./study";

const SHOWN_COUNT = 3;

interface FindingsProps {
  study: TaskStudy;
  onShowHeatmap(screenId: string): void;
}

export function ProblemScreens({ study, onShowHeatmap }: FindingsProps): ReactNode {
  const resultsWithProblems = study.results.screens.filter(
    (result) => getSeverityScore(result) > 0,
  );
  if (resultsWithProblems.length === 0) return null;
  return (
    <LabeledGroup title="Screens with most trouble">
      <Card>
        {resultsWithProblems.slice(0, SHOWN_COUNT).map((result) => {
          const screen = findScreen(study.prototype, result.screenId);
          if (!screen) return null;
          return (
            <CardRow
              key={screen.id}
              title={screen.name}
              description={describeProblems(result)}
              leading={<SmallThumbnail image={screen} />}
              onPress={() => onShowHeatmap(screen.id)}
            />
          );
        })}
      </Card>
    </LabeledGroup>
  );
}

function PathRow({ prototype, result }: { prototype: Prototype; result: PathResult }): ReactNode {
  return (
    <>
      <Row style={styles.pathTitle}>
        <Text>{formatPeople(result.participantCount)}</Text>
        <Text size="small" tone={result.reachesGoal ? "success" : "muted"}>
          {result.reachesGoal
            ? `got there in ${formatCount(result.pathLength - 1, "step")}`
            : `ended on ${findScreen(prototype, result.lastScreenId)?.name}`}
        </Text>
      </Row>
      <PathStrip prototype={prototype} screenPath={result} />
    </>
  );
}

export function CommonestPaths({ study: { prototype, results } }: { study: TaskStudy }): ReactNode {
  if (results.paths.length === 0) return null;
  return (
    <LabeledGroup title="Commonest paths">
      <Card>
        {results.paths.slice(0, SHOWN_COUNT).map((result, index) => (
          <PathRow key={index} prototype={prototype} result={result} />
        ))}
      </Card>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  pathTitle: { flexWrap: "wrap", paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8 },
});
