import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, type Size } from "../geometry/rect";
import { getArea, getOverlap } from "../geometry/rect-math";
import { layOutScreen, projectBox } from "../play/layout";
import { listNearestScreens } from "../play/nearest-screens";
import type { Prototype, PrototypeScreen } from "../play/prototype";

/** The control that floats over the prototype on a phone, in points. */
export const TASK_CONTROL = { height: 44, edgeMargin: 6 };

const PREFERRED_TOP_FRACTION = 0.3;
const CANDIDATE_SPACING = 4;
const NEARBY_SCREEN_COUNT = 10;
/** Covering a hotspot of the first screen costs more than covering any number of later ones. */
const FIRST_SCREEN_WEIGHT = 10_000;
/** The cost of a viewport's height from the preferred position, and of the left edge. */
const DISTANCE_WEIGHT = 0.05;

export interface ControlPosition {
  side: "left" | "right";
  top: number;
}

/** All lengths are points. */
export interface ControlArea {
  viewport: Size;
  controlWidth: number;
  /** What the system's bars cover. */
  insets: { top: number; bottom: number };
}

function getTopRange({ viewport, insets }: ControlArea): [number, number] {
  const { height, edgeMargin } = TASK_CONTROL;
  return [insets.top + edgeMargin, viewport.height - insets.bottom - edgeMargin - height];
}

/** The position on the nearer edge for a control whose centre is at `centerX`. */
export function snapControl(area: ControlArea, centerX: number, top: number): ControlPosition {
  const side = centerX < area.viewport.width / 2 ? "left" : "right";
  return { side, top: clamp(top, ...getTopRange(area)) };
}

function getControlRect({ viewport, controlWidth }: ControlArea, position: ControlPosition): Rect {
  const { height, edgeMargin } = TASK_CONTROL;
  const x = position.side === "left" ? edgeMargin : viewport.width - edgeMargin - controlWidth;
  return { x, y: position.top, w: controlWidth, h: height };
}

/** The position on an edge that covers the least of the hotspots of `screen` and of those near it. */
export function findClearPosition(
  area: ControlArea,
  prototype: Prototype,
  screen: PrototypeScreen | undefined,
): ControlPosition {
  const { viewport } = area;
  const screens = screen
    ? [screen, ...listNearestScreens(prototype, screen, NEARBY_SCREEN_COUNT)]
    : [];
  const hotspots = screens.flatMap((nearbyScreen) => {
    const layout = layOutScreen(nearbyScreen, viewport, prototype.viewport);
    const weight = nearbyScreen === screen ? FIRST_SCREEN_WEIGHT : 1;
    return layout.boxes.map((box) => ({ rect: projectBox(layout, 0, box), weight }));
  });

  function getCost(position: ControlPosition): number {
    const controlRect = getControlRect(area, position);
    const offset = Math.abs(position.top / viewport.height - PREFERRED_TOP_FRACTION);
    return hotspots.reduce(
      (cost, { rect, weight }) =>
        cost + (weight * getArea(getOverlap(rect, controlRect))) / getArea(rect),
      DISTANCE_WEIGHT * (offset + Number(position.side === "left")),
    );
  }

  const [minTop, maxTop] = getTopRange(area);
  let best = { position: snapControl(area, viewport.width, minTop), cost: Infinity };
  for (const side of ["right", "left"] as const) {
    for (let top = minTop; top <= maxTop; top += CANDIDATE_SPACING) {
      const cost = getCost({ side, top });
      if (cost < best.cost) best = { position: { side, top }, cost };
    }
  }
  return best.position;
}
