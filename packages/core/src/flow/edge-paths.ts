import type { PixelPoint } from "../geometry/rect";
import { formatCoordinates } from "../geometry/svg-path";
import type { EdgeRoute } from "./edge-routing";

const ARROW_LENGTH = 8;
const DOT_RADIUS = 4;
const CORNER_RADIUS = 14;

/** SVG path data, in pixels. */
export interface EdgePaths {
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
  const arrowLength = ARROW_LENGTH * markerScale;
  const start = { x: route.start.x * scale, y: route.start.y * scale };
  const tip = { x: route.end.x * scale, y: route.end.y * scale };
  const exit = { x: route.exit.x * scale, y: route.exit.y * scale };
  const lead = `M${formatPoint(start)}${formatCurve(start, exit)}`;
  const dot = formatCircle(start, DOT_RADIUS * markerScale);
  if (route.shape === "curve") {
    const base = { x: tip.x - arrowLength, y: tip.y };
    return { line: lead + formatCurve(exit, base), arrowhead: formatArrowhead(base, tip), dot };
  }
  const gapX = route.gapX * scale;
  const isElbow = route.shape === "elbow";
  const gapY = isElbow ? tip.y : route.gapY * scale;
  const base = isElbow
    ? { x: tip.x - arrowLength, y: tip.y }
    : { x: tip.x, y: tip.y + arrowLength };
  const laneCorners = gapY === exit.y ? [] : [exit.y, gapY].map((y) => ({ x: gapX, y }));
  const points = [exit, ...laneCorners, ...(isElbow ? [] : [{ x: tip.x, y: gapY }]), base];
  const line = lead + formatRoundedPolyline(points, CORNER_RADIUS * scale);
  return { line, arrowhead: formatArrowhead(base, tip), dot };
}
