import { createSubstitute } from "@taptrail/core/api-docs/variables";
import type { DocumentedEntry } from "@taptrail/protocol/entities/endpoint";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, LabeledGroup } from "@/ui/card";
import { useIsCompact } from "@/ui/density";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useEnvironments } from "../environments/use-environments";
import { InlineCode } from "./inline-code";
import { Markdown } from "./markdown";

type TableEntry = DocumentedEntry & { isSecret?: boolean };

function EntryValue({ value, isSecret }: Pick<TableEntry, "value" | "isSecret">): ReactNode {
  if (isSecret) return <Pill icon={Lock} label="Secret" />;
  if (value) return <InlineCode tone="muted" code={value} />;
  return (
    <Text size="small" tone="muted">
      No value
    </Text>
  );
}

/** Names and values, with the selected environment's variables substituted, but for its secrets. */
export function KeyValueTable({
  title,
  entries,
}: {
  title: string;
  entries: readonly TableEntry[];
}): ReactNode {
  const isCompact = useIsCompact();
  const substitute = createSubstitute(useEnvironments().visibleVariables);
  if (entries.length === 0) return null;
  return (
    <LabeledGroup title={title}>
      <Card>
        {entries.map((entry, index) => (
          <View key={index} style={styles.row(isCompact)}>
            <Row gap={6} style={[styles.name, !isCompact && styles.nameColumn]}>
              <InlineCode code={substitute(entry.key)} />
              {entry.isRequired && <Pill label="Required" />}
              {entry.isDeprecated && <Pill tone="warning" label="Deprecated" />}
            </Row>
            <Column gap={4} fill={!isCompact}>
              {entry.description ? <Markdown size="label" text={entry.description} /> : null}
              <EntryValue value={substitute(entry.value)} isSecret={entry.isSecret} />
            </Column>
          </View>
        ))}
      </Card>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  row: (isCompact: boolean) => ({
    flexDirection: isCompact ? "column" : "row",
    gap: isCompact ? 4 : 16,
    paddingHorizontal: 16,
    paddingVertical: 10,
  }),
  name: { flexWrap: "wrap" },
  nameColumn: { width: "32%", alignSelf: "flex-start" },
});
