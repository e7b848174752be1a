import type { PixelPoint } from "../geometry/rect";
import { formatCoordinates } from "../geometry/svg-path";
import type { EdgeRoute } from "./edge-routing";

const ARROW_LENGTH = 8;
const DOT_RADIUS = 4;
const CORNER_RADIUS = 14;

/** SVG path data, in pixels. */
export interface EdgePaths {
  /** From the hotspot to the side of its thumbnail. */
  lead: string;
  line: string;
  arrowhead: string;
  dot: string;
}

function formatPoint({ x, y }: PixelPoint): string {
  return formatCoordinates(x, y);
}

/** Moves `point` by `distance` toward `target`, but no more than halfway. */
function moveToward(point: PixelPoint, target: PixelPoint, distance: number): PixelPoint {
  const fraction = Math.min(distance / Math.hypot(target.x - point.x, target.y - point.y), 0.5);
  return {
    x: point.x + (target.x - point.x) * fraction,
    y: point.y + (target.y - point.y) * fraction,
  };
}

/** Continues a path that is at the first of `points`. */
function formatRoundedPolyline(points: PixelPoint[], radius: number): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous) return "";
    if (!next) return `L${formatPoint(point)}`;
    const cornerStart = formatPoint(moveToward(point, previous, radius));
    return `L${cornerStart}Q${formatPoint(point)} ${formatPoint(moveToward(point, next, radius))}`;
  });
  return commands.join("");
}

function formatCurve(start: PixelPoint, end: PixelPoint): string {
  const middleX = (start.x + end.x) / 2;
  const curvePoints = [{ x: middleX, y: start.y }, { x: middleX, y: end.y }, end];
  return `C${curvePoints.map(formatPoint).join(" ")}`;
}

function formatArrowhead(base: PixelPoint, tip: PixelPoint): string {
  const normal = { x: (base.y - tip.y) / 2, y: (tip.x - base.x) / 2 };
  const corners = [1, -1].map((sign) => ({
    x: base.x + sign * normal.x,
    y: base.y + sign * normal.y,
  }));
  return `M${[tip, ...corners].map(formatPoint).join("L")}Z`;
}

function formatCircle({ x, y }: PixelPoint, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

export function formatEdgePaths(route: EdgeRoute, scale: number): EdgePaths {
  // Arrowheads and dots shrink more slowly than the map, so that they stay legible.
  const markerScale = Math.sqrt(scale);
  const scalePoint = ({ x, y }: PixelPoint): PixelPoint => ({ x: x * scale, y: y * scale });
  const start = scalePoint(route.start);
  const exit = scalePoint(route.points[0]);
  const corners = route.points.map(scalePoint);
  const tip = corners.pop() ?? exit;
  const base = moveToward(tip, corners.at(-1) ?? exit, ARROW_LENGTH * markerScale);
  return {
    lead: `M${formatPoint(start)}${formatCurve(start, exit)}`,
    line: `M${formatPoint(exit)}${formatRoundedPolyline([...corners, base], CORNER_RADIUS * scale)}`,
    arrowhead: formatArrowhead(base, tip),
    dot: formatCircle(start, DOT_RADIUS * markerScale),
  };
}
