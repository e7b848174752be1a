import type { PixelPoint } from "../geometry/rect";
import type { FlowNode } from "./node-layout";

/**
 * The node that an arrow key moves to: the next one in the same column, or the nearest one in the
 * adjacent column. `direction` is a unit vector along one axis.
 */
export function findNeighbour(
  nodes: FlowNode[],
  origin: FlowNode,
  direction: PixelPoint,
): FlowNode | undefined {
  const getRowDistance = (node: FlowNode): number => Math.abs(node.row - origin.row);
  return nodes
    .filter((node) => node.column === origin.column + direction.x)
    .filter((node) => direction.y === 0 || Math.sign(node.row - origin.row) === direction.y)
    .sort((first, second) => getRowDistance(first) - getRowDistance(second))[0];
}
