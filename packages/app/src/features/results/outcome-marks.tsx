import { OUTCOME_LABELS } from "@taptrail/core/results/outcomes";
import type { OutcomeCounts } from "@taptrail/protocol/results";
import { OUTCOMES, type Outcome, type Session } from "@taptrail/protocol/sessions";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsNarrow } from "@/layout/use-is-narrow";
import { Pill, type PillTone } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";

const OUTCOME_TONES: Record<Outcome, PillTone> = {
  direct: "success",
  indirect: "accent",
  completed: "success",
  elsewhere: "shared",
  "gave-up": "danger",
  left: "muted",
  active: "warning",
};

const SHORT_OUTCOME_LABELS = { ...OUTCOME_LABELS, elsewhere: "Elsewhere" };

function listFinalOutcomes(counts: OutcomeCounts): Outcome[] {
  return OUTCOMES.filter((outcome) => outcome !== "active" && counts[outcome] > 0);
}

export function OutcomePill({ session }: { session: Session }): ReactNode {
  const labels = useIsNarrow() ? SHORT_OUTCOME_LABELS : OUTCOME_LABELS;
  if (session.isExcluded) return <Pill label="Excluded" />;
  return <Pill label={labels[session.outcome]} tone={OUTCOME_TONES[session.outcome]} />;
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
  return (
    <View style={styles.legend}>
      {listFinalOutcomes(counts).map((outcome) => (
        <Row key={outcome} gap={6}>
          <View style={styles.mark(OUTCOME_TONES[outcome])} />
          <Text size="small">
            {`${counts[outcome].toLocaleString("en")} ${OUTCOME_LABELS[outcome].toLowerCase()}`}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: (tone: PillTone) => ({
    minWidth: 8,
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors[tone === "muted" ? "fieldOutline" : tone],
  }),
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 4 },
}));
