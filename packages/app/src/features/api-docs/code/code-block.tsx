import type { CodeLanguage } from "@taptrail/core/api-docs/highlight";
import { formatCount } from "@taptrail/core/text/format";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { CopyButton } from "@/ui/controls/copy-button";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useEnvironments } from "../environments/use-environments";
import { CodeTokens } from "./code-tokens";

const MAX_UNFOLDED_LINE_COUNT = 32;
const FOLDED_LINE_COUNT = 20;
/** A phone draws a text view as one bitmap, so a longer line wraps and does not scroll. */
const MAX_SCROLLED_LINE_LENGTH = 300;

interface CodeBlockProps {
  title: string;
  caption?: string;
  code: string;
  /** What Copy takes, when `code` hides a secret. */
  copyText?: string;
  language: CodeLanguage;
}

export function CodeBlock({
  title,
  caption,
  code,
  copyText = code,
  language,
}: CodeBlockProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { variables } = useEnvironments();
  const lines = code.split("\n");
  const isFoldable = lines.length > MAX_UNFOLDED_LINE_COUNT;
  const visibleLines = isFoldable && !isExpanded ? lines.slice(0, FOLDED_LINE_COUNT) : lines;
  const isWrapped =
    language === "text" || visibleLines.some((line) => line.length > MAX_SCROLLED_LINE_LENGTH);
  const content = (
    <Text size="small" font="mono" selectable style={styles.code}>
      <CodeTokens code={visibleLines.join("\n")} language={language} variables={variables} />
    </Text>
  );
  return (
    <View role="group" aria-label={title} style={styles.block}>
      <Row style={styles.header}>
        <Row fill>
          <Text role="heading" aria-level={3} size="small" font="medium" style={styles.title}>
            {title}
          </Text>
          <Text size="small" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
        </Row>
        <CopyButton variant="ghost" tone="muted" text={copyText} />
      </Row>
      <View style={styles.well}>
        {isWrapped ? (
          content
        ) : (
          <ScrollView horizontal tabIndex={0}>
            {content}
          </ScrollView>
        )}
      </View>
      {isFoldable && (
        <Button
          variant="ghost"
          tone="accent"
          label={isExpanded ? "Show less" : `Show all ${formatCount(lines.length, "line")}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  header: { paddingLeft: 16, paddingRight: 4, paddingVertical: 2 },
  title: { flexShrink: 0 },
  well: { backgroundColor: theme.colors.canvas },
  code: { paddingHorizontal: 16, paddingVertical: 12, lineHeight: 20 },
}));
