import { createAnswerChart, type AnswerChart } from "@taptrail/core/results/answers";
import type { Test } from "@taptrail/protocol/entities/test";
import type { AnswerResult } from "@taptrail/protocol/results";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, CardBody } from "@/ui/card";
import { PlainView } from "@/ui/plain-view";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { QuoteList } from "./excerpts/quote-list";

const BAR_HEIGHT = 12;
const BAR_RADIUS = 4;

function BarRow({ label, value, fraction }: AnswerChart["bars"][number]): ReactNode {
  return (
    <Row accessible>
      <Text size="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        <PlainView style={{ width: `${100 * fraction}%` }}>
          <View style={styles.bar} />
        </PlainView>
      </View>
      <Text size="caption" tone="muted" isTabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** The answers to one question: a bar per rating or choice, and what people wrote. */
export function AnswerCard({ test, result }: { test: Test; result: AnswerResult }): ReactNode {
  const { title, caption, bars } = createAnswerChart(test.steps, result);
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
          <Column gap={6}>
            {bars.map((bar, index) => (
              <BarRow key={index} {...bar} />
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
  track: { flex: 1, borderRadius: BAR_RADIUS, backgroundColor: theme.colors.field },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_RADIUS, backgroundColor: theme.colors.accent },
  value: { width: 72, textAlign: "right" },
}));
