import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, LabeledGroup } from "@/ui/card";
import { useIsCompact } from "@/ui/density";
import { Text } from "@/ui/text";
import { useDisplaySubstitute } from "../environments/use-environments";
import { InlineCode } from "./inline-code";

/** Names and values, with the selected environment's variables substituted. */
export function KeyValueTable({
  title,
  entries,
}: {
  title: string;
  entries: readonly KeyValue[];
}): ReactNode {
  const isCompact = useIsCompact();
  const substitute = useDisplaySubstitute();
  if (entries.length === 0) return null;
  return (
    <LabeledGroup title={title}>
      <Card>
        {entries.map(({ key, value }, index) => (
          <View key={index} style={styles.row(isCompact)}>
            <View style={!isCompact && styles.keyColumn}>
              <InlineCode code={substitute(key)} />
            </View>
            {value ? (
              <InlineCode tone="muted" code={substitute(value)} />
            ) : (
              <Text size="small" tone="muted">
                No value
              </Text>
            )}
          </View>
        ))}
      </Card>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  row: (isCompact: boolean) => ({
    flexDirection: isCompact ? "column" : "row",
    gap: isCompact ? 2 : 16,
    paddingHorizontal: 16,
    paddingVertical: 10,
  }),
  keyColumn: { width: "32%" },
});
