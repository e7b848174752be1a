import { FRAME_MS } from "./captured-frame";

const FRAMES_PER_CLIP = 10;

/** A frame that is later than this follows lost audio, so it starts a clip of its own. */
const MAX_FRAME_DELAY_MS = 40;

type Samples = Int16Array<ArrayBuffer>;

interface ClipBuilder {
  /** `t` is the session time of the frame's first sample. */
  addFrame(samples: Samples, t: number): void;
  flush(): void;
}

/** Joins frames into clips of one second. A stamp can be late but never early, so the earliest wins. */
export function createClipBuilder(onClip: (frames: Samples[], t: number) => void): ClipBuilder {
  let frames: Samples[] = [];
  let startT = Infinity;

  function flush(): void {
    if (frames.length > 0) onClip(frames, Math.max(startT, 0));
    frames = [];
    startT = Infinity;
  }

  return {
    flush,
    addFrame(samples, t) {
      if (t > startT + frames.length * FRAME_MS + MAX_FRAME_DELAY_MS) flush();
      startT = Math.min(startT, t - frames.length * FRAME_MS);
      frames.push(samples);
      if (frames.length === FRAMES_PER_CLIP) flush();
    },
  };
}
