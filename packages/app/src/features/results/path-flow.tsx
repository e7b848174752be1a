import type { Size } from "@taptrail/core/geometry/rect";
import { listFlowNodes, type FlowNode } from "@taptrail/core/results/task-findings";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { Card, CardBody, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { useFontScale, useIsCompact } from "@/ui/density";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { getPathThumbnailSize } from "./path-strip";
import type { TaskStudy } from "./study";

const MIN_LINK_WIDTH = 56;
/** The room after a final screen that has no link, for its name. */
const END_WIDTH = 20;
/** The thickest band, as a fraction of the thumbnail's height. */
const MAX_BAND_FRACTION = 0.35;
const MIN_BAND_HEIGHT = 2;
const COLLAPSED_NODE_COUNT = 12;

function describeNode({ label, bypassText, dropOffText, outflow }: FlowNode): string {
  return [label, bypassText, dropOffText, outflow && `${outflow.count} went on`]
    .filter(Boolean)
    .join(", ");
}

/** The width of each of `nodes`. A route that fits one row spans it; a longer one wraps in columns. */
function listStepWidths(
  nodes: FlowNode[],
  availableWidth: number,
  thumbnailWidth: number,
  fontScale: number,
): number[] {
  const minStepWidth = thumbnailWidth + MIN_LINK_WIDTH * fontScale;
  const lastNode = nodes.at(-1);
  const lastWidth =
    lastNode?.outflow || lastNode?.dropOffText ? minStepWidth : thumbnailWidth + END_WIDTH;
  const spreadWidth = Math.floor((availableWidth - lastWidth) / (nodes.length - 1));
  if (nodes.length > 1 && spreadWidth >= minStepWidth)
    return nodes.map((node) => (node === lastNode ? lastWidth : spreadWidth));
  const maxColumnCount = Math.max(Math.floor(availableWidth / minStepWidth), 1);
  const columnCount = Math.ceil(nodes.length / Math.ceil(nodes.length / maxColumnCount));
  return nodes.map(() => Math.floor(availableWidth / columnCount));
}

function Band({
  count,
  fraction,
  maxHeight,
}: NonNullable<FlowNode["outflow"]> & { maxHeight: number }): ReactNode {
  return (
    <PlainView
      style={{
        height: Math.max(maxHeight * fraction, MIN_BAND_HEIGHT),
        justifyContent: "center",
      }}
    >
      <View style={styles.band} />
      <Text size="label" isCentered isTabular style={styles.bandLabel}>
        {count.toLocaleString("en")}
      </Text>
    </PlainView>
  );
}

function FlowStep({ node, size }: { node: FlowNode; size: Size }): ReactNode {
  return (
    <Column accessible role="img" aria-label={describeNode(node)} gap={4}>
      <View style={styles.node}>
        <FramedThumbnail image={node.screen} {...size} />
        <Column gap={8} fill>
          <Column fill />
          {node.outflow && <Band {...node.outflow} maxHeight={size.height * MAX_BAND_FRACTION} />}
          <Column fill>
            <Text size="caption" tone="danger" isCentered style={styles.dropOff}>
              {node.dropOffText}
            </Text>
          </Column>
        </Column>
      </View>
      <Column gap={0} style={styles.labels}>
        <Text size="caption" numberOfLines={3}>
          {node.label}
        </Text>
        {node.bypassText ? (
          <Text size="caption" tone="muted">
            {node.bypassText}
          </Text>
        ) : null}
      </Column>
    </Column>
  );
}

/** A task's main route, with a band as thick as the share that went on. It wraps like text. */
export function PathFlow({ title, study }: { title: string; study: TaskStudy }): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCompact = useIsCompact();
  const fontScale = useFontScale();
  const allNodes = listFlowNodes(study.prototype, study);
  if (allNodes.length === 0) return null;
  const nodes = isExpanded ? allNodes : allNodes.slice(0, COLLAPSED_NODE_COUNT);
  const size = getPathThumbnailSize(study.prototype, isCompact ? "medium" : "large");
  // A browser rounds the measured width, which may then exceed the real one.
  const stepWidths = listStepWidths(nodes, availableWidth - 1, size.width, fontScale);
  return (
    <LabeledGroup title={title}>
      <Card>
        <CardBody>
          <PlainView
            style={{ minHeight: size.height, flexDirection: "row", flexWrap: "wrap", rowGap: 16 }}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.width > 0 && setAvailableWidth(layout.width)
            }
          >
            {availableWidth > 0 &&
              nodes.map((node, index) => (
                <PlainView key={node.screen.id} style={{ width: stepWidths[index] }}>
                  <FlowStep node={node} size={size} />
                </PlainView>
              ))}
          </PlainView>
          {nodes.length < allNodes.length && (
            <Button
              variant="ghost"
              label={`Show all ${allNodes.length} screens`}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </CardBody>
      </Card>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create((theme) => ({
  node: { flexDirection: "row" },
  band: { position: "absolute", inset: 0, opacity: 0.18, backgroundColor: theme.colors.accent },
  bandLabel: { position: "absolute", left: 0, right: 0 },
  dropOff: { paddingHorizontal: 4 },
  labels: { paddingRight: 8 },
}));
