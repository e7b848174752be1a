export const TRANSITIONS = [
  "push",
  "slide-left",
  "slide-right",
  "slide-up",
  "fade",
  "none",
] as const;

export type Transition = (typeof TRANSITIONS)[number];

export const DEFAULT_TRANSITION_MS = 300;
