import type { Transition } from "@taptrail/protocol/transitions";

/** `x` and `y` are offsets in fractions of the viewport. */
export interface Pose {
  x: number;
  y: number;
  opacity: number;
}

export interface Motion {
  transition: Transition;
  durationMs: number;
  isReversed: boolean;
}

export const REST_POSE: Pose = { x: 0, y: 0, opacity: 1 };
export const HIDDEN_POSE: Pose = { x: 0, y: 0, opacity: 0 };

export const NO_MOTION: Motion = { transition: "none", durationMs: 0, isReversed: false };

/** The control points of a cubic Bézier curve. */
export const TRANSITION_EASING = [0.3, 0.6, 0.2, 1] as const;

/**
 * The new screen lies on top and moves from `enterFrom` to rest, while the old one moves from rest
 * to `exitTo`. Back runs the same movement in reverse.
 */
export const TRANSITION_POSES: Record<Transition, { enterFrom: Pose; exitTo: Pose }> = {
  push: { enterFrom: { ...REST_POSE, x: 1 }, exitTo: { ...REST_POSE, x: -0.3 } },
  "slide-left": { enterFrom: { ...REST_POSE, x: 1 }, exitTo: REST_POSE },
  "slide-right": { enterFrom: { ...REST_POSE, x: -1 }, exitTo: REST_POSE },
  "slide-up": { enterFrom: { ...REST_POSE, y: 1 }, exitTo: REST_POSE },
  fade: { enterFrom: HIDDEN_POSE, exitTo: REST_POSE },
  none: { enterFrom: HIDDEN_POSE, exitTo: REST_POSE },
};

/** Replaces movement with a fade, for people who have asked for reduced motion. */
export function reduceMotion(motion: Motion): Motion {
  return motion.transition === "none" ? motion : { ...motion, transition: "fade" };
}
