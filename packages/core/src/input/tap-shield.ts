/**
 * When a press replaces what is on screen, its position is covered for a moment, so that the second
 * tap of a double tap does not act on what has appeared there.
 */
export const TAP_SHIELD = {
  durationMs: 350,
  /** A press that is older than this did not cause the change. */
  maxPressAgeMs: 1000,
  touchRadius: 24,
  mouseRadius: 4,
} as const;
