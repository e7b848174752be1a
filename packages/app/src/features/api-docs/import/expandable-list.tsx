import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { DisclosureRow } from "@/ui/controls/disclosure-row";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

const MAX_INITIALLY_EXPANDED_COUNT = 4;
const PAGE_SIZE = 50;

export function ExpandableList({
  title,
  lines,
}: {
  title: string;
  lines: readonly string[];
}): ReactNode {
  const [visibleCount, setVisibleCount] = useState(
    lines.length > MAX_INITIALLY_EXPANDED_COUNT ? 0 : PAGE_SIZE,
  );
  const isExpanded = visibleCount > 0;
  return (
    <>
      <DisclosureRow
        label={title}
        isExpanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {isExpanded && (
        <Column gap={4} style={styles.lines}>
          {lines.slice(0, visibleCount).map((line, index) => (
            <Text key={index} size="small" font="mono" tone="muted">
              {line}
            </Text>
          ))}
          {lines.length > visibleCount && (
            <Button
              variant="ghost"
              tone="accent"
              label="Show more"
              onPress={() => setVisibleCount(2 * visibleCount)}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: 16, paddingBottom: 12 },
});
