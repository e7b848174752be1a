import { FRAME_MS, SAMPLES_PER_MS, type PcmSamples } from "./pcm";

const FRAMES_PER_CLIP = 10;

/** A frame that is later than this follows lost audio, so it starts a clip of its own. */
const MAX_FRAME_DELAY_MS = 40;

interface ClipBuilder {
  /** `t` is the session time of the frame's first sample. */
  addFrame(samples: PcmSamples, t: number): void;
  flush(): void;
}

function joinFrames(frames: PcmSamples[]): PcmSamples {
  const samples = new Int16Array(frames.length * FRAME_MS * SAMPLES_PER_MS);
  frames.forEach((frame, index) => samples.set(frame, index * frame.length));
  return samples;
}

/** Joins frames into clips of one second. A stamp can be late but never early, so the earliest wins. */
export function createClipBuilder(onClip: (samples: PcmSamples, t: number) => void): ClipBuilder {
  let frames: PcmSamples[] = [];
  let startT = Infinity;

  function flush(): void {
    if (frames.length === 0) return;
    const samples = joinFrames(frames);
    const t = Math.max(startT, 0);
    frames = [];
    startT = Infinity;
    onClip(samples, t);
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
