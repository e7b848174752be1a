import {
  parseMarkdown,
  type MarkdownBlock,
  type MarkdownSpan,
} from "@taptrail/core/api-docs/markdown";
import { useMemo, useState, type ReactNode } from "react";
import { Text as NativeText, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openUrl } from "@/platform/open-url";
import { Button } from "@/ui/controls/button";
import { showErrorToast } from "@/ui/overlays/toast";
import { Column, Row } from "@/ui/stack";
import { Text, type TextProps } from "@/ui/text";
import { FONT_FAMILIES } from "@/ui/theme/font-families";
import { RADIUS } from "@/ui/theme/tokens";

const MAX_UNFOLDED_BLOCK_COUNT = 8;
const FOLDED_BLOCK_COUNT = 5;
const MAX_INDENT_DEPTH = 4;
const INDENT_WIDTH = 24;
const MIN_CELL_WIDTH = 140;

type TextStyle = Pick<TextProps, "size" | "tone">;

function renderSpan({ text, href, ...span }: MarkdownSpan, index: number): ReactNode {
  const link = href !== undefined && {
    role: "link" as const,
    onPress: () => void openUrl(href).catch(showErrorToast),
  };
  return (
    <NativeText
      key={index}
      {...link}
      style={[
        span.isStrong && styles.strong,
        span.isEmphasized && styles.emphasized,
        span.isStruck && styles.struck,
        span.isCode && styles.inlineCode,
        link && styles.link,
      ]}
    >
      {text}
    </NativeText>
  );
}

function Table({ rows }: { rows: MarkdownSpan[][][] }): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      contentContainerStyle={{ width: "100%", minWidth: MIN_CELL_WIDTH * (rows[0]?.length ?? 0) }}
    >
      <Column gap={0} fill>
        {rows.map((cells, rowIndex) => (
          <Row key={rowIndex} gap={12} style={styles.tableRow}>
            {cells.map((spans, cellIndex) => (
              <Column key={cellIndex} fill>
                <Text size="small" font={rowIndex === 0 ? "medium" : "regular"} selectable>
                  {spans.map(renderSpan)}
                </Text>
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}

function BlockContent({ block, ...textStyle }: TextStyle & { block: MarkdownBlock }): ReactNode {
  if (block.kind === "table") return <Table rows={block.rows} />;
  if (block.kind === "code") {
    return (
      <Text size="small" font="mono" selectable style={styles.code}>
        {block.text}
      </Text>
    );
  }
  return (
    <Text
      {...textStyle}
      font={block.kind === "heading" ? "semibold" : "regular"}
      selectable
      style={styles.text}
    >
      {block.spans.map(renderSpan)}
    </Text>
  );
}

/** A description. It shows no HTML and loads no image. */
export function Markdown({ text, ...textStyle }: TextStyle & { text: string }): ReactNode {
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (blocks.length === 0) return null;
  const isFoldable = blocks.length > MAX_UNFOLDED_BLOCK_COUNT;
  const visibleBlocks = isFoldable && !isExpanded ? blocks.slice(0, FOLDED_BLOCK_COUNT) : blocks;
  return (
    <Column>
      {visibleBlocks.map((block, index) => (
        <Row key={index} gap={0} style={styles.block}>
          {block.depth > 0 && (
            <View style={styles.indent(Math.min(block.depth, MAX_INDENT_DEPTH))}>
              <Text {...textStyle} tone="muted">
                {block.marker}
              </Text>
            </View>
          )}
          <Column fill>
            <BlockContent block={block} {...textStyle} />
          </Column>
        </Row>
      ))}
      {isFoldable && (
        <Row>
          <Button
            label={isExpanded ? "Show less" : "Show more"}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: { alignItems: "flex-start" },
  indent: (depth: number) => ({
    minWidth: depth * INDENT_WIDTH,
    alignItems: "flex-end",
    paddingRight: 8,
  }),
  text: { _web: { overflowWrap: "anywhere" } },
  strong: { fontFamily: FONT_FAMILIES.semibold },
  emphasized: { fontStyle: "italic" },
  struck: { textDecorationLine: "line-through" },
  inlineCode: {
    fontFamily: FONT_FAMILIES.mono,
    backgroundColor: theme.colors.canvas,
    borderRadius: 3,
  },
  link: { color: theme.colors.accent, textDecorationLine: "underline" },
  code: {
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: theme.colors.canvas,
    _web: { overflowWrap: "anywhere" },
  },
  tableRow: {
    alignItems: "flex-start",
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
}));
