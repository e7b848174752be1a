import type { CameraView } from "@taptrail/core/camera/frame";
import { getMapScale, type MapLayout } from "@taptrail/core/flow/camera";
import { getCaptionStyle } from "@taptrail/core/flow/caption-style";
import type { FlowEdge, FlowLayout } from "@taptrail/core/flow/layout";
import type { FlowNode } from "@taptrail/core/flow/node-layout";
import { getMapRegion, listTileOrigins, splitMountedNodes } from "@taptrail/core/flow/tiles";
import { memo, useDeferredValue, useMemo, type ReactNode } from "react";
import { Pill } from "@/ui/pill";
import { PlainView } from "@/ui/plain-view";
import { MapNode } from "./map-node";
import { MapTile } from "./map-tile";
import type { NodeHandlers } from "./use-node-interaction";

const ORPHAN_HEADING_OFFSET = 64;
const NO_NODES: FlowNode[] = [];

interface MapContentProps {
  layout: FlowLayout;
  view: CameraView<MapLayout>;
  /** The screen whose ways in and out are highlighted. */
  activeId: string | null;
  focusedId: string | null;
  showsRepeats: boolean;
  handlers: NodeHandlers;
}

export const MapContent = memo(function MapContent({
  layout,
  view,
  activeId,
  focusedId,
  showsRepeats,
  handlers,
}: MapContentProps): ReactNode {
  const scale = getMapScale(view);
  // The first paint has only what is in view.
  const overscanFraction = useDeferredValue(1, 0);
  const region = getMapRegion(view, overscanFraction);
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

  const { thumbnailNodes, outlineNodes } = useMemo(
    () => splitMountedNodes(layout.nodes, view, overscanFraction),
    [layout, view, overscanFraction],
  );
  const mountedNodes = layout.nodes.filter(
    (node) => thumbnailNodes.has(node) || node.screen.id === focusedId,
  );
  const firstIsolatedNode = layout.nodes.find((node) => node.isIsolated);

  const renderTiles = (tileEdges: FlowEdge[], tileNodes: FlowNode[]): ReactNode =>
    listTileOrigins(region).map(({ x, y }) => (
      <MapTile
        key={`${x} ${y}`}
        x={x}
        y={y}
        scale={scale}
        edges={tileEdges}
        nodes={tileNodes}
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
          spacing={layout.spacing}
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
        {renderTiles(edges, outlineNodes.length > 0 ? outlineNodes : NO_NODES)}
      </PlainView>
      <PlainView
        testID="highlighted-flow-edges"
        style={{ position: "absolute", pointerEvents: "none" }}
      >
        {hasHighlight && renderTiles(highlightedEdges, NO_NODES)}
      </PlainView>
      {firstIsolatedNode && getCaptionStyle(scale, layout.spacing) && (
        <PlainView
          style={{
            position: "absolute",
            top: firstIsolatedNode.y * scale - ORPHAN_HEADING_OFFSET,
            left: firstIsolatedNode.x * scale,
            width: 320,
          }}
        >
          <Pill tone="warning" label="Not reachable from the start screen" />
        </PlainView>
      )}
    </PlainView>
  );
});
