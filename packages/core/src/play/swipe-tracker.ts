import type { SwipeTrigger } from "@taptrail/protocol/interactions";
import type { Point } from "../geometry/rect";

/** A swipe is recognised no later than Android starts to scroll. */
const SWIPE_SLOP = 8;
/** A horizontal swipe is this much wider than high, so that a slanted scroll stays a scroll. */
const MIN_SWIPE_ASPECT_RATIO = 1.3;
const VELOCITY_WINDOW_MS = 100;

export type SwipeDirection = SwipeTrigger | "swipe-down";

/** A swipe in progress. Distances are points along its direction. */
export interface Swipe {
  move(distance: number): void;
  /** `velocity` is in points per millisecond. A `distance` of 0 cancels the swipe. */
  release(distance: number, velocity: number): void;
}

/** Turns a pointer's positions into the distance and velocity of a swipe. */
export interface SwipeTracker {
  /** `offset` is from the start of the press. */
  move(offset: Point): void;
  finish(isCancelled: boolean): void;
}

export function getSwipeDirection({ x, y }: Point): SwipeDirection | null {
  if (Math.hypot(x, y) < SWIPE_SLOP) return null;
  if (Math.abs(x) > Math.abs(y) * MIN_SWIPE_ASPECT_RATIO)
    return x < 0 ? "swipe-left" : "swipe-right";
  return y > Math.abs(x) ? "swipe-down" : null;
}

export function trackSwipe(swipe: Swipe, direction: SwipeDirection): SwipeTracker {
  let samples: { time: number; distance: number }[] = [];
  const isRecent = ({ time }: { time: number }): boolean => Date.now() - time <= VELOCITY_WINDOW_MS;
  return {
    move({ x, y }) {
      const distance = { "swipe-left": -x, "swipe-right": x, "swipe-down": y }[direction];
      samples = [...samples.filter(isRecent), { time: Date.now(), distance }];
      swipe.move(distance);
    },
    finish(isCancelled) {
      const last = samples.at(-1);
      if (isCancelled || !last) return swipe.release(0, 0);
      const first = samples.find(isRecent) ?? last;
      swipe.release(
        last.distance,
        (last.distance - first.distance) / Math.max(Date.now() - first.time, 1),
      );
    },
  };
}
