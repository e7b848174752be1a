import { findScreen } from "@taptrail/core/play/prototype";
import { formatClock, formatPeople, listTroubles } from "@taptrail/core/results/describe";
import { getTroubleScore } from "@taptrail/core/results/summarize";
import type { ReactNode } from "react";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { Card, CardBody, CardRow, LabeledGroup } from "@/ui/card";
import { useIsCompact } from "@/ui/density";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { describeScreenPath, PathStrip } from "./path-strip";
import type { Study } from "./study";

const SHOWN_COUNT = 3;

interface TroubledScreensProps {
  study: Study;
  onShowHeatmap(screenId: string): void;
}

export function TroubledScreens({ study, onShowHeatmap }: TroubledScreensProps): ReactNode {
  const isCompact = useIsCompact();
  const troubledResults = study.results.screens.filter((result) => getTroubleScore(result) > 0);
  if (troubledResults.length === 0) return null;
  return (
    <LabeledGroup title="Screens with most trouble">
      <Card>
        {troubledResults.slice(0, SHOWN_COUNT).map((result) => {
          const screen = findScreen(study.prototype, result.screenId);
          if (!screen) return null;
          return (
            <CardRow
              key={screen.id}
              title={screen.name}
              description={listTroubles(result).join("\n")}
              leading={<SmallThumbnail image={screen} />}
              detail={
                !isCompact && (
                  <Text size="small" tone="muted" isTabular>
                    {`Seen by ${result.visitorCount} · median ${formatClock(result.medianDurationMs)}`}
                  </Text>
                )
              }
              onPress={() => onShowHeatmap(screen.id)}
            />
          );
        })}
      </Card>
    </LabeledGroup>
  );
}

export function CommonestPaths({ study: { prototype, results } }: { study: Study }): ReactNode {
  if (results.paths.length === 0) return null;
  return (
    <LabeledGroup title="Commonest paths">
      <Card>
        {results.paths.slice(0, SHOWN_COUNT).map((result, index) => (
          <CardBody key={index}>
            <Column gap={6}>
              <Row>
                <Column fill>
                  <PathStrip prototype={prototype} screenPath={result} height={44} />
                </Column>
                <Column gap={2} style={{ alignItems: "flex-end" }}>
                  <Text size="label">{formatPeople(result.participantCount)}</Text>
                  {result.reachesGoal && <Pill label="Reached goal" tone="success" />}
                </Column>
              </Row>
              <Text size="caption" tone="muted" numberOfLines={2}>
                {describeScreenPath(prototype, result)}
              </Text>
            </Column>
          </CardBody>
        ))}
      </Card>
    </LabeledGroup>
  );
}
