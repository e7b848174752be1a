import type { Point } from "../geometry/rect";

export const PIN_SIZE = 28;
export const PIN_TARGET_SIZE = 44;
export const PIN_TIP_RADIUS = 3;

interface PinShape {
  /** The top left corner of the touch target. */
  left: number;
  top: number;
  cornerRadii: Record<`border${"Top" | "Bottom"}${"Left" | "Right"}Radius`, number>;
}

/** A pin's tip is at `point`. Its head is above and to the right, unless an edge would cut it off. */
export function getPinShape(point: Point, areaWidth: number): PinShape {
  const isBelow = point.y < PIN_SIZE;
  const isOnLeft = point.x > areaWidth - PIN_SIZE;
  const margin = (PIN_TARGET_SIZE - PIN_SIZE) / 2;
  const getRadius = (isTip: boolean): number => (isTip ? PIN_TIP_RADIUS : PIN_SIZE / 2);
  return {
    left: point.x - margin - (isOnLeft ? PIN_SIZE : 0),
    top: point.y - margin - (isBelow ? 0 : PIN_SIZE),
    cornerRadii: {
      borderTopLeftRadius: getRadius(isBelow && !isOnLeft),
      borderTopRightRadius: getRadius(isBelow && isOnLeft),
      borderBottomLeftRadius: getRadius(!isBelow && !isOnLeft),
      borderBottomRightRadius: getRadius(!isBelow && isOnLeft),
    },
  };
}
