import { describeOutcomeCount, listFinalOutcomes } from "@taptrail/core/results/outcomes";
import type { OutcomeCounts } from "@taptrail/protocol/results";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsNarrow } from "@/layout/use-is-narrow";
import { Pill, type PillTone } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { OUTCOME_TONES, type SessionStatus } from "./session-status";

export function OutcomePill({ status }: { status: SessionStatus }): ReactNode {
  const { label, shortLabel = label, tone } = status;
  return <Pill label={useIsNarrow() ? shortLabel : label} tone={tone} />;
}

/** A dot in the colour of each outcome, with its label. */
export function OutcomeList({ statuses }: { statuses: SessionStatus[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {statuses.map(({ label, shortLabel = label, tone }, index) => (
        <Row key={index} gap={6}>
          <View style={styles.mark(tone)} />
          <Text size="caption" tone="muted">
            {shortLabel}
          </Text>
        </Row>
      ))}
    </View>
  );
}

/** The participants as one bar, split by outcome. */
export function OutcomeBar({ counts }: { counts: OutcomeCounts }): ReactNode {
  return (
    <Row aria-hidden gap={2}>
      {listFinalOutcomes(counts).map((outcome) => (
        <PlainView key={outcome} style={{ flexGrow: counts[outcome] }}>
          <View style={styles.mark(OUTCOME_TONES[outcome])} />
        </PlainView>
      ))}
    </Row>
  );
}

export function OutcomeLegend({ counts }: { counts: OutcomeCounts }): ReactNode {
  const statuses = listFinalOutcomes(counts).map((outcome) => ({
    label: describeOutcomeCount(counts, outcome),
    tone: OUTCOME_TONES[outcome],
  }));
  return <OutcomeList statuses={statuses} />;
}

const styles = StyleSheet.create((theme) => ({
  mark: (tone: PillTone) => ({
    minWidth: 8,
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors[tone === "muted" ? "fieldOutline" : tone],
  }),
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 2 },
}));
