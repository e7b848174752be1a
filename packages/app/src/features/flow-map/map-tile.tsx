import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { formatEdgePaths } from "@taptrail/core/flow/edge-paths";
import type { FlowEdge } from "@taptrail/core/flow/layout";
import type { FlowNode } from "@taptrail/core/flow/node-layout";
import { isInRegion, listSegmentBounds, TILE_SIZE } from "@taptrail/core/flow/tiles";
import { clamp } from "@taptrail/core/geometry/rect";
import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { PlainView } from "@/ui/plain-view";
import { ThemeColors } from "@/ui/theme-colors";

const HIGHLIGHTED_STROKE_WIDTH = 2.25;
/** Edges that lead back are fainter, so that the forward flow reads first. */
const RETURN_EDGE_OPACITY = 0.45;
/** The part of an edge that lies on its source's thumbnail must not hide the picture. */
const LEAD_OPACITY = 0.3;

const EDGE_KINDS: FlowEdge["kind"][] = ["shared", "hotspot", "timer", "swipe", "toggle"];

const DASH_ARRAYS: Partial<Record<FlowEdge["kind"], string>> = {
  timer: "5 4",
  swipe: "14 4",
  toggle: "1.5 3",
};

interface EdgeGroupProps {
  edges: FlowEdge[];
  scale: number;
  color: string;
  dashArray: string | undefined;
  isHighlighted: boolean;
}

/** Edges of one style share their path elements. A hollow dot marks a hotspot below the thumbnail. */
function EdgeGroup({ edges, scale, color, dashArray, isHighlighted }: EdgeGroupProps): ReactNode {
  if (edges.length === 0) return null;
  const data = {
    leads: "",
    forwardLines: "",
    returnLines: "",
    arrowheads: "",
    dots: "",
    hollowDots: "",
  };
  for (const { route, isForward, startsBelowThumbnail } of edges) {
    const { lead, line, arrowhead, dot } = formatEdgePaths(route, scale);
    data.leads += lead;
    data[isForward ? "forwardLines" : "returnLines"] += line;
    data.arrowheads += arrowhead;
    data[startsBelowThumbnail ? "hollowDots" : "dots"] += dot;
  }
  const lineProps = {
    fill: "none",
    stroke: color,
    strokeWidth: isHighlighted ? HIGHLIGHTED_STROKE_WIDTH : clamp(3 * scale, 0.75, 1.5),
    strokeDasharray: dashArray,
  };
  return (
    <>
      <Path
        d={data.leads}
        fill="none"
        stroke={color}
        strokeOpacity={isHighlighted ? 1 : LEAD_OPACITY}
      />
      <Path
        testID="edge-lines"
        d={data.returnLines}
        {...lineProps}
        strokeOpacity={isHighlighted ? 1 : RETURN_EDGE_OPACITY}
      />
      <Path testID="edge-lines" d={data.forwardLines} {...lineProps} />
      <Path d={data.arrowheads} fill={color} />
      <Path d={data.dots} fill={color} stroke={MARK_COLORS.halo} />
      <Path d={data.hollowDots} fill={MARK_COLORS.halo} stroke={color} strokeWidth={1.5} />
    </>
  );
}

function formatRects(nodes: FlowNode[], scale: number): string {
  return nodes
    .map(({ x, y, w, h }) => `M${x * scale} ${y * scale}h${w * scale}v${h * scale}h${-w * scale}Z`)
    .join("");
}

interface MapTileProps {
  x: number;
  y: number;
  scale: number;
  edges: FlowEdge[];
  /** Nodes to draw as plain rectangles. */
  nodes: FlowNode[];
  isHighlighted: boolean;
}

/** Draws the part of `edges` and `nodes` that lies in the tile at (`x`, `y`). */
export const MapTile = memo(function MapTile({
  x,
  y,
  scale,
  edges,
  nodes,
  isHighlighted,
}: MapTileProps): ReactNode {
  const region = { x, y, w: TILE_SIZE, h: TILE_SIZE };
  const tileEdges = edges.filter((edge) =>
    listSegmentBounds(edge.route).some((bounds) => isInRegion(bounds, scale, region)),
  );
  const tileNodes = nodes.filter((node) => isInRegion(node, scale, region));
  if (tileEdges.length === 0 && tileNodes.length === 0) return null;
  return (
    <PlainView aria-hidden style={{ position: "absolute", left: x, top: y }}>
      <ThemeColors>
        {(colors) => (
          <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={`${x} ${y} ${TILE_SIZE} ${TILE_SIZE}`}>
            {EDGE_KINDS.map((kind) => (
              <EdgeGroup
                key={kind}
                edges={tileEdges.filter((edge) => edge.kind === kind)}
                scale={scale}
                color={kind === "shared" ? colors.shared : colors.accent}
                isHighlighted={isHighlighted}
                dashArray={DASH_ARRAYS[kind]}
              />
            ))}
            {tileNodes.length > 0 && (
              <>
                <Path d={formatRects(tileNodes, scale)} fill={colors.fieldOutline} />
                <Path
                  d={formatRects(
                    tileNodes.filter((node) => node.isOrphan),
                    scale,
                  )}
                  fill="none"
                  stroke={colors.warning}
                />
              </>
            )}
          </Svg>
        )}
      </ThemeColors>
    </PlainView>
  );
});
