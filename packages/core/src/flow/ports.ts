import type { Screen } from "@taptrail/protocol/entities/screen";
import { clamp, type PixelPoint, type Size } from "../geometry/rect";
import type { FlowLink } from "./links";

const ORIGIN_INSET = 5;
const PORT_SPACING = 9;

export type Side = "left" | "right";

/** Where an edge leaves its node, relative to the node's top left corner. */
export interface Port {
  origin: PixelPoint;
  /** The edge crosses the node's side at this height. */
  exitY: number;
  /** True when the hotspot lies below the part of a tall screen that its thumbnail shows. */
  isBelowThumbnail: boolean;
}

export function createPort({ hotspot }: FlowLink, screen: Screen, side: Side, node: Size): Port {
  const { x, w } = hotspot ?? { x: 0, w: 1 };
  const offsetY = hotspot
    ? ((hotspot.y + hotspot.h / 2) * node.width * screen.height) / screen.width
    : node.height / 2;
  const offsetX = (side === "left" ? x : x + w) * node.width;
  return {
    origin: { x: clamp(offsetX, ORIGIN_INSET, node.width - ORIGIN_INSET), y: offsetY },
    exitY: offsetY,
    isBelowThumbnail: offsetY > node.height,
  };
}

/** Moves the `ports` of one side apart, in order, so that no two edges leave along one line. */
export function spreadPorts(ports: Port[], nodeHeight: number): void {
  const spacing = Math.min(PORT_SPACING, nodeHeight / ports.length);
  const sortedPorts = [...ports].sort((first, second) => first.origin.y - second.origin.y);
  let minY = 0;
  sortedPorts.forEach((port, index) => {
    const maxY = nodeHeight - (ports.length - 1 - index) * spacing;
    port.exitY = clamp(port.origin.y, minY, maxY);
    minY = port.exitY + spacing;
  });
}
