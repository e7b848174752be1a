import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { Touchable } from "@/ui/controls/touchable";
import { Icon } from "@/ui/icon";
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
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
        style={styles.header}
      >
        <Column fill>
          <Text size="label">{title}</Text>
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={16} />
      </Touchable>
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
  header: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    _web: { outlineOffset: -2 },
  },
  lines: { paddingHorizontal: 16, paddingBottom: 12 },
});
