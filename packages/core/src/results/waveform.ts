import { LEVEL_INTERVAL_MS } from "@taptrail/protocol/session-limits";

interface LevelClip {
  t: number;
  levels: readonly number[];
}

/** Lays the clips' levels on the session clock, with silence between them. */
export function mergeLevels(clips: readonly LevelClip[], durationMs: number): number[] {
  const levelCount = clips.length === 0 ? 0 : Math.ceil(durationMs / LEVEL_INTERVAL_MS);
  const mergedLevels = new Uint8Array(levelCount);
  for (const { t, levels } of clips) {
    const startIndex = Math.min(Math.round(t / LEVEL_INTERVAL_MS), levelCount);
    mergedLevels.set(levels.slice(0, levelCount - startIndex), startIndex);
  }
  return [...mergedLevels];
}

/** The peak level of each of `barCount` equal spans. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  const levelsPerBar = levels.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * levelsPerBar);
    const endIndex = Math.max(Math.floor((barIndex + 1) * levelsPerBar), startIndex + 1);
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
}
