/** The stretch of a gap that the edges with one key share. */
export interface Track {
  start: number;
  end: number;
  /** Of two overlapping tracks, the one with the lower priority is nearer to the nodes. */
  priority: number;
  lane: number;
}

/** The tracks on one side of each row or column, by its index and then by key. */
export type Gaps = Map<number, Map<object, Track>>;

/** Extends the track of `key` in the gap `gapIndex` over `positions`. */
export function reserveTrack(
  gaps: Gaps,
  gapIndex: number,
  key: object,
  positions: [number, number],
  priority: number,
): Track {
  const tracks = gaps.get(gapIndex) ?? new Map<object, Track>();
  const track = tracks.get(key) ?? { start: Infinity, end: -Infinity, priority, lane: 0 };
  track.start = Math.min(track.start, positions[0], positions[1]);
  track.end = Math.max(track.end, positions[0], positions[1]);
  gaps.set(gapIndex, tracks.set(key, track));
  return track;
}

/** Gives overlapping tracks different lanes, and returns the lane count of each gap. */
export function assignLanes(gaps: Gaps): Map<number, number> {
  const laneCounts = new Map<number, number>();
  for (const [gapIndex, tracksByKey] of gaps) {
    const tracks = [...tracksByKey.values()].sort(
      (first, second) => first.priority - second.priority,
    );
    for (const track of tracks) {
      for (const other of tracks) {
        if (other === track) break;
        if (other.start <= track.end && other.end >= track.start)
          track.lane = Math.max(track.lane, other.lane + 1);
      }
    }
    laneCounts.set(gapIndex, Math.max(...tracks.map(({ lane }) => lane)) + 1);
  }
  return laneCounts;
}
