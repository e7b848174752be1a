import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import { describeTroubles, formatPeople } from "@taptrail/core/results/describe";
import { getTroubleScore } from "@taptrail/core/results/summarize";
import { formatCount } from "@taptrail/core/text/format";
import type { PathResult } from "@taptrail/protocol/results";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Touchable } from "@/ui/controls/touchable";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { describeScreenPath, PathStrip } from "./path-strip";
import type { Study } from "./study";

const SHOWN_COUNT = 3;

interface FindingsProps {
  study: Study;
  onShowHeatmap(screenId: string): void;
}

function TroubledScreens({ study, onShowHeatmap }: FindingsProps): ReactNode {
  const troubledResults = study.results.screens.filter((result) => getTroubleScore(result) > 0);
  if (troubledResults.length === 0) return null;
  return (
    <View style={styles.group}>
      <LabeledGroup title="Screens with most trouble">
        <Card>
          {troubledResults.slice(0, SHOWN_COUNT).map((result) => {
            const screen = findScreen(study.prototype, result.screenId);
            if (!screen) return null;
            return (
              <CardRow
                key={screen.id}
                title={screen.name}
                description={describeTroubles(result)}
                leading={<SmallThumbnail image={screen} />}
                onPress={() => onShowHeatmap(screen.id)}
              />
            );
          })}
        </Card>
      </LabeledGroup>
    </View>
  );
}

/** A press unfolds the names of the path's screens. */
function PathRow({ prototype, result }: { prototype: Prototype; result: PathResult }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const people = formatPeople(result.participantCount);
  const names = describeScreenPath(prototype, result);
  return (
    <Touchable
      label={`${people}: ${names}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.pathRow}
    >
      <Row>
        <Text>{people}</Text>
        <Column fill>
          <Text size="small" tone={result.reachesGoal ? "success" : "muted"} numberOfLines={1}>
            {result.reachesGoal
              ? `got there in ${formatCount(result.pathLength - 1, "step")}`
              : `ended on ${findScreen(prototype, result.lastScreenId)?.name}`}
          </Text>
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={16} />
      </Row>
      <PathStrip prototype={prototype} screenPath={result} height={30} />
      {isExpanded && (
        <Text size="small" tone="muted">
          {names}
        </Text>
      )}
    </Touchable>
  );
}

/** The troubled screens and the commonest paths, side by side where they fit. */
export function Findings({ study, onShowHeatmap }: FindingsProps): ReactNode {
  const { prototype, results } = study;
  if (results.paths.length === 0) return null;
  return (
    <View style={styles.findings}>
      <TroubledScreens study={study} onShowHeatmap={onShowHeatmap} />
      <View style={styles.group}>
        <LabeledGroup title="Commonest paths">
          <Card>
            {results.paths.slice(0, SHOWN_COUNT).map((result, index) => (
              <PathRow key={index} prototype={prototype} result={result} />
            ))}
          </Card>
        </LabeledGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  findings: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 24 },
  group: { flexBasis: 280, flexGrow: 1, flexShrink: 1, minWidth: 0 },
  pathRow: { gap: 2, paddingHorizontal: 16, paddingVertical: 8, _web: { outlineOffset: -2 } },
});
