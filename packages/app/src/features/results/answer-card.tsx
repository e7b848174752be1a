import { createAnswerChart, type AnswerChart } from "@taptrail/core/results/answers";
import type { Test } from "@taptrail/protocol/entities/test";
import type { AnswerResult } from "@taptrail/protocol/results";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, CardBody } from "@/ui/card";
import { useIsCompact, useIsLargeText } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { QuoteList } from "./excerpts/quote-list";

const BAR_HEIGHT = 12;
const BAR_RADIUS = 4;
/** On a phone, a longer label goes above its bar. */
const MAX_INLINE_LABEL_LENGTH = 16;

function BarRow({
  bar,
  isStacked,
}: {
  bar: AnswerChart["bars"][number];
  isStacked: boolean;
}): ReactNode {
  const track = (
    <View style={styles.track}>
      <PlainView style={{ width: `${100 * bar.fraction}%` }}>
        <View style={styles.bar} />
      </PlainView>
    </View>
  );
  return (
    <Column accessible gap={4}>
      <Row>
        <Text size="label" style={isStacked ? styles.stackedLabel : styles.label}>
          {bar.label}
        </Text>
        {!isStacked && <Column fill>{track}</Column>}
        <Text size="caption" tone="muted" isTabular style={styles.value}>
          {bar.value}
        </Text>
      </Row>
      {isStacked && track}
    </Column>
  );
}

/** The answers to one question: a bar per rating or choice, and what people wrote. */
export function AnswerCard({ test, result }: { test: Test; result: AnswerResult }): ReactNode {
  const { title, caption, bars } = createAnswerChart(test.steps, result);
  const isCompact = useIsCompact();
  const hasLongLabel = bars.some(({ label }) => label.length > MAX_INLINE_LABEL_LENGTH);
  const isStacked = useIsLargeText() || (isCompact && hasLongLabel);
  return (
    <Card>
      <CardBody>
        <Column gap={2}>
          <Text role="heading" aria-level={2} font="medium">
            {title}
          </Text>
          <Text size="small" tone="muted">
            {caption}
          </Text>
        </Column>
        {bars.length > 0 && (
          <Column gap={isStacked ? 12 : 6}>
            {bars.map((bar, index) => (
              <BarRow key={index} bar={bar} isStacked={isStacked} />
            ))}
          </Column>
        )}
      </CardBody>
      {result.quoteCount > 0 && <QuoteList test={test} result={result} />}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: { width: "34%", maxWidth: 200 },
  stackedLabel: { flex: 1 },
  track: { borderRadius: BAR_RADIUS, backgroundColor: theme.colors.field },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_RADIUS, backgroundColor: theme.colors.accent },
  value: { minWidth: 72, textAlign: "right" },
}));
