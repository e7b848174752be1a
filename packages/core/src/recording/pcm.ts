import { LEVEL_INTERVAL_MS, PCM_SAMPLE_RATE } from "@taptrail/protocol/session-limits";
import { clamp } from "../geometry/rect";

export const SAMPLES_PER_MS = PCM_SAMPLE_RATE / 1000;

/** A microphone delivers its audio in frames of this length. */
export const FRAME_MS = 100;

export type PcmSamples = Int16Array<ArrayBuffer>;

const MAX_SAMPLE = 32_767;
const SILENCE_DBFS = -60;

/** Converts a Web Audio sample, from -1 to 1. */
export function quantizeSample(sample: number): number {
  return Math.round(clamp(sample, -1, 1) * MAX_SAMPLE);
}

/** Maps decibels below full scale to a waveform level from 0 to 100. */
function convertDecibelsToLevel(dbfs: number): number {
  return Math.round(100 * clamp(1 - dbfs / SILENCE_DBFS, 0, 1));
}

export function measureLevel(samples: Int16Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return convertDecibelsToLevel(10 * Math.log10(meanSquare / MAX_SAMPLE ** 2));
}

export function listLevels(samples: Int16Array): number[] {
  const windowLength = LEVEL_INTERVAL_MS * SAMPLES_PER_MS;
  return Array.from({ length: Math.ceil(samples.length / windowLength) }, (_, index) =>
    measureLevel(samples.subarray(index * windowLength, (index + 1) * windowLength)),
  );
}

/** Returns a function that takes samples at `inputRate` and emits PCM, averaging as it decimates. */
export function createResampler(
  inputRate: number,
  emitSample: (sample: number) => void,
): (input: Float32Array) => void {
  let sum = 0;
  let count = 0;
  let phase = 0;
  return (input) => {
    for (const sample of input) {
      sum += sample;
      count += 1;
      phase += PCM_SAMPLE_RATE;
      if (phase < inputRate) continue;
      for (; phase >= inputRate; phase -= inputRate) emitSample(quantizeSample(sum / count));
      sum = 0;
      count = 0;
    }
  };
}

/** Returns a function that takes samples at `inputRate` and emits whole frames of PCM. */
export function createFrameBuilder(
  inputRate: number,
  emitFrame: (samples: PcmSamples) => void,
): (input: Float32Array) => void {
  const samples = new Int16Array(FRAME_MS * SAMPLES_PER_MS);
  let sampleCount = 0;
  return createResampler(inputRate, (sample) => {
    samples[sampleCount] = sample;
    sampleCount = (sampleCount + 1) % samples.length;
    if (sampleCount === 0) emitFrame(samples.slice());
  });
}
