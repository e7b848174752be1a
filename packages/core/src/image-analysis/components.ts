import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { GradientMap } from "./gradient-map";

/** A horizontal run of pixels from `start` to just before `end`. */
export interface Run {
  y: number;
  start: number;
  end: number;
  isEdge: boolean;
}

/** Connected pixels that are all above the gradient threshold (edges) or all at or below it. */
export interface Component {
  bounds: Rect;
  isEdge: boolean;
  runs: Run[];
}

interface RunNode extends Run {
  parent: RunNode | null;
  component: Component | null;
}

export function listRowRuns(
  { width, magnitudes }: GradientMap,
  y: number,
  threshold: number,
): RunNode[] {
  const runs: RunNode[] = [];
  let start = 0;
  let isEdge = (magnitudes[y * width] ?? 0) > threshold;
  for (let x = 1; x <= width; x++) {
    if (x < width && (magnitudes[y * width + x] ?? 0) > threshold === isEdge) continue;
    runs.push({ y, start, end: x, isEdge, parent: null, component: null });
    start = x;
    isEdge = !isEdge;
  }
  return runs;
}

/** Union-find lookup with path halving. */
function findRoot(run: RunNode): RunNode {
  let node = run;
  while (node.parent) {
    node.parent = node.parent.parent ?? node.parent;
    node = node.parent;
  }
  return node;
}

function joinRows(upperRuns: RunNode[], lowerRuns: RunNode[]): void {
  let upperIndex = 0;
  for (const lowerRun of lowerRuns) {
    for (let upperRun = upperRuns[upperIndex]; upperRun; upperRun = upperRuns[upperIndex]) {
      if (upperRun.isEdge === lowerRun.isEdge) {
        const upperRoot = findRoot(upperRun);
        const lowerRoot = findRoot(lowerRun);
        if (upperRoot !== lowerRoot) lowerRoot.parent = upperRoot;
      }
      if (upperRun.end <= lowerRun.end) upperIndex += 1;
      if (upperRun.end >= lowerRun.end) break;
    }
  }
}

function addRun({ bounds, runs }: Component, run: Run): void {
  const right = Math.max(bounds.x + bounds.w, run.end);
  bounds.x = Math.min(bounds.x, run.start);
  bounds.w = right - bounds.x;
  bounds.h = run.y + 1 - bounds.y;
  runs.push(run);
}

export function findComponents(map: GradientMap, threshold: number): Component[] {
  const rows = Array.from({ length: map.height }, (_, y) => listRowRuns(map, y, threshold));
  rows.forEach((runs, y) => joinRows(rows[y - 1] ?? [], runs));

  const components: Component[] = [];
  for (const runs of rows) {
    for (const run of runs) {
      const root = findRoot(run);
      if (!root.component) {
        root.component = {
          bounds: { x: run.start, y: run.y, w: 0, h: 0 },
          isEdge: run.isEdge,
          runs: [],
        };
        components.push(root.component);
      }
      addRun(root.component, run);
    }
  }
  return components;
}
