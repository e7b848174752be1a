import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter, type Point } from "../geometry/rect";
import { createRectFromCorners, getBounds } from "../geometry/rect-math";
import { removeDuplicateRects, scaleRect } from "./box-math";
import type { GradientMap } from "./gradient-map";

/** Low, because the track of a switch that is off is nearly the colour of the page. */
const EDGE_THRESHOLD = 5;
/** In knob radii. Material 2 has the thinnest track, and Material 3 the smallest knob. */
const TRACK_RADIUS = { min: 0.55, max: 2.1 };
/** In knob radii, from the centre of the knob to that of the track's far end. */
const TRAVEL = { min: 1.1, max: 3.8 };
const END_ANGLES = [-75, -55, -35, -15, 0, 15, 35, 55, 75].map(
  (degrees) => (degrees * Math.PI) / 180,
);
/** In pixels. No edge lies this far outside the end of a track. */
const END_CLEARANCE = 5;

/** Whether there is an edge at a point, in pixels from the knob's centre towards the track's end. */
type EdgeTest = (x: number, y: number) => boolean;

function createEdgeTest(map: GradientMap, origin: Point, direction: number): EdgeTest {
  return (x, y) => {
    const offset = Math.floor(origin.y + y) * map.width + Math.floor(origin.x + direction * x);
    return (map.magnitudes[offset] ?? 0) > EDGE_THRESHOLD;
  };
}

function isTrackEnd(isEdge: EdgeTest, travel: number, trackRadius: number): boolean {
  const countEdges = (radius: number): number =>
    END_ANGLES.filter((angle) =>
      isEdge(travel + radius * Math.cos(angle), radius * Math.sin(angle)),
    ).length;
  return (
    countEdges(trackRadius) === END_ANGLES.length && countEdges(trackRadius + END_CLEARANCE) <= 2
  );
}

/** The far corner of the track: two straight sides that leave the knob and meet in a half circle. */
function findTrackCorner(isEdge: EdgeTest, knobRadius: number): Point | undefined {
  const maxRadius = TRACK_RADIUS.max * knobRadius;
  for (let radius = maxRadius; radius >= TRACK_RADIUS.min * knobRadius; radius -= 0.5) {
    for (let travel = knobRadius; travel <= TRAVEL.max * knobRadius; travel++) {
      if (!isEdge(travel, -radius) || !isEdge(travel, radius)) break;
      if (travel >= TRAVEL.min * knobRadius && isTrackEnd(isEdge, travel, radius))
        return { x: travel + radius, y: radius };
    }
  }
  return undefined;
}

/** The switches whose knobs are among `discs`, in points. */
export function findSwitches(map: GradientMap, pixelsPerPoint: number, discs: Rect[]): Rect[] {
  const switches = discs.flatMap((disc) => {
    const knob = scaleRect(disc, pixelsPerPoint);
    const center = getCenter(knob);
    return [-1, 1].flatMap((direction) => {
      const corner = findTrackCorner(createEdgeTest(map, center, direction), knob.h / 2);
      if (!corner) return [];
      const track = createRectFromCorners(
        { x: center.x - direction * corner.y, y: center.y - corner.y },
        { x: center.x + direction * corner.x, y: center.y + corner.y },
      );
      return scaleRect(getBounds([knob, track]), 1 / pixelsPerPoint);
    });
  });
  return removeDuplicateRects(switches);
}
