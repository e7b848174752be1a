import type { OverlayKind, SwipeTrigger } from "@taptrail/protocol/interactions";
import type { Transition } from "@taptrail/protocol/transitions";

/** `x` and `y` are offsets in fractions of the viewport. */
export interface Pose {
  x: number;
  y: number;
  opacity: number;
  scale: number;
}

/** A transition that a designer chose, or the natural motion of an overlay kind or a swipe. */
export type MotionName = Transition | Exclude<OverlayKind, "full"> | SwipeTrigger;

export interface Motion {
  transition: MotionName;
  durationMs: number;
  isReversed: boolean;
}

export const REST_POSE: Pose = { x: 0, y: 0, opacity: 1, scale: 1 };
export const HIDDEN_POSE: Pose = { ...REST_POSE, opacity: 0 };

export const NO_MOTION: Motion = { transition: "none", durationMs: 0, isReversed: false };

/** The control points of a cubic Bézier curve. */
export const TRANSITION_EASING = [0.3, 0.6, 0.2, 1] as const;

/**
 * The new screen lies on top and moves from `enterFrom` to rest, while the old one moves from rest
 * to `exitTo`. Back runs the same movement in reverse.
 */
export const TRANSITION_POSES: Record<MotionName, { enterFrom: Pose; exitTo: Pose }> = {
  push: { enterFrom: { ...REST_POSE, x: 1 }, exitTo: { ...REST_POSE, x: -0.3 } },
  "slide-left": { enterFrom: { ...REST_POSE, x: 1 }, exitTo: REST_POSE },
  "slide-right": { enterFrom: { ...REST_POSE, x: -1 }, exitTo: REST_POSE },
  "slide-up": { enterFrom: { ...REST_POSE, y: 1 }, exitTo: REST_POSE },
  fade: { enterFrom: HIDDEN_POSE, exitTo: REST_POSE },
  none: { enterFrom: HIDDEN_POSE, exitTo: REST_POSE },
  "swipe-left": { enterFrom: { ...REST_POSE, x: 1 }, exitTo: { ...REST_POSE, x: -1 } },
  "swipe-right": { enterFrom: { ...REST_POSE, x: -1 }, exitTo: { ...REST_POSE, x: 1 } },
  dialog: { enterFrom: { ...HIDDEN_POSE, scale: 1.06 }, exitTo: HIDDEN_POSE },
  sheet: { enterFrom: { ...REST_POSE, y: 1 }, exitTo: HIDDEN_POSE },
  "drawer-left": { enterFrom: { ...REST_POSE, x: -1 }, exitTo: HIDDEN_POSE },
  "drawer-right": { enterFrom: { ...REST_POSE, x: 1 }, exitTo: HIDDEN_POSE },
  menu: { enterFrom: { ...HIDDEN_POSE, y: -0.008 }, exitTo: HIDDEN_POSE },
  toast: { enterFrom: { ...HIDDEN_POSE, y: 0.02 }, exitTo: HIDDEN_POSE },
};

export function interpolatePose(start: Pose, end: Pose, progress: number): Pose {
  const interpolate = (key: keyof Pose): number => start[key] + (end[key] - start[key]) * progress;
  return {
    x: interpolate("x"),
    y: interpolate("y"),
    opacity: interpolate("opacity"),
    scale: interpolate("scale"),
  };
}

/** Replaces movement with a fade, for people who have asked for reduced motion. */
export function reduceMotion(motion: Motion): Motion {
  return motion.transition === "none" ? motion : { ...motion, transition: "fade" };
}
