import type { Screen } from "@taptrail/protocol/entities/screen";
import { clamp, type PixelPoint, type Size } from "../geometry/rect";
import type { FlowLink } from "./links";

const ORIGIN_INSET = 5;
/** Keeps ports off a thumbnail's rounded corners. */
const CORNER_INSET = 10;
const PORT_SPACING = 18;

export type Side = "left" | "right";

/** Where edges cross the side of a node, measured from the node's top. */
export interface Port {
  y: number;
}

/** The point of a link's hotspot that is nearest to `side`, relative to the node's top left corner. */
export function getOrigin(
  { hotspot }: FlowLink,
  screen: Screen,
  side: Side,
  node: Size,
): PixelPoint {
  const { x, w } = hotspot ?? { x: 0, w: 1 };
  const offsetX = (side === "left" ? x : x + w) * node.width;
  const offsetY = hotspot
    ? ((hotspot.y + hotspot.h / 2) * node.width * screen.height) / screen.width
    : node.height / 2;
  return { x: clamp(offsetX, ORIGIN_INSET, node.width - ORIGIN_INSET), y: offsetY };
}

/** Moves the `ports` that face one gap apart, in order, so that no two edges cross it along one line. */
export function spreadPorts(ports: Port[], nodeHeight: number): void {
  const spacing = Math.min(PORT_SPACING, (nodeHeight - 2 * CORNER_INSET) / ports.length);
  let minY = CORNER_INSET;
  [...ports]
    .sort((first, second) => first.y - second.y)
    .forEach((port, index) => {
      const maxY = nodeHeight - CORNER_INSET - (ports.length - 1 - index) * spacing;
      port.y = clamp(port.y, minY, maxY);
      minY = port.y + spacing;
    });
}
