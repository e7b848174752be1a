import type { FlowEdge, FlowLayout } from "@taptrail/core/flow/layout";
import type { FlowNode } from "@taptrail/core/flow/node-layout";
import { isInRegion, listTileOrigins } from "@taptrail/core/flow/tiles";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { useMemo, type ReactNode } from "react";
import { Pill } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";
import { MapNode, MIN_CAPTION_SCALE } from "./map-node";
import { MapTile } from "./map-tile";
import type { NodeHandlers } from "./use-node-interaction";

/** Beyond this many nodes in view, they are drawn as plain rectangles without their thumbnails. */
const MAX_THUMBNAIL_COUNT = 200;
const ORPHAN_HEADING_OFFSET = 56;
const NO_NODES: FlowNode[] = [];

interface MapContentProps {
  layout: FlowLayout;
  scale: number;
  /** The part to mount, in pixels at `scale`. */
  region: Rect;
  /** The screen whose ways in and out are highlighted. */
  activeId: string | null;
  focusedId: string | null;
  showsRepeats: boolean;
  handlers: NodeHandlers;
}

export function MapContent({
  layout,
  scale,
  region,
  activeId,
  focusedId,
  showsRepeats,
  handlers,
}: MapContentProps): ReactNode {
  const edges = useMemo(
    () => layout.edges.filter((edge) => showsRepeats || !edge.isRepeat),
    [layout, showsRepeats],
  );
  const highlightedEdges = useMemo(
    () => layout.edges.filter((edge) => edge.sourceId === activeId || edge.targetId === activeId),
    [layout, activeId],
  );
  const linkedIds = new Set(highlightedEdges.flatMap((edge) => [edge.sourceId, edge.targetId]));
  const hasHighlight = highlightedEdges.length > 0;

  const visibleNodes = new Set(layout.nodes.filter((node) => isInRegion(node, scale, region)));
  const isOverview = visibleNodes.size > MAX_THUMBNAIL_COUNT;
  const mountedNodes = layout.nodes.filter(
    (node) => (!isOverview && visibleNodes.has(node)) || node.screen.id === focusedId,
  );
  const firstOrphan = layout.nodes.find((node) => node.isOrphan);

  const renderTiles = (tileEdges: FlowEdge[], outlineNodes: FlowNode[]): ReactNode =>
    listTileOrigins(region).map(({ x, y }) => (
      <MapTile
        key={`${x} ${y}`}
        x={x}
        y={y}
        scale={scale}
        edges={tileEdges}
        nodes={outlineNodes}
        isHighlighted={tileEdges === highlightedEdges}
      />
    ));
  return (
    <PlainView
      pointerEvents="box-none"
      style={{ width: layout.width * scale, height: layout.height * scale }}
    >
      {mountedNodes.map((node) => (
        <MapNode
          key={node.screen.id}
          node={node}
          scale={scale}
          isStart={node === layout.nodes[0]}
          isActive={node.screen.id === activeId}
          isFocused={node.screen.id === focusedId}
          isDimmed={hasHighlight && !linkedIds.has(node.screen.id)}
          handlers={handlers}
        />
      ))}
      <PlainView
        testID="flow-edges"
        style={{ position: "absolute", pointerEvents: "none", opacity: hasHighlight ? 0.15 : 1 }}
      >
        {renderTiles(edges, isOverview ? layout.nodes : NO_NODES)}
      </PlainView>
      <PlainView
        testID="highlighted-flow-edges"
        style={{ position: "absolute", pointerEvents: "none" }}
      >
        {hasHighlight && renderTiles(highlightedEdges, NO_NODES)}
      </PlainView>
      {firstOrphan && scale >= MIN_CAPTION_SCALE && (
        <PlainView
          style={{
            position: "absolute",
            top: firstOrphan.y * scale - ORPHAN_HEADING_OFFSET,
            left: -4,
            width: 320,
          }}
        >
          <Pill tone="warning" label="Not reachable from the start screen" />
        </PlainView>
      )}
    </PlainView>
  );
}
