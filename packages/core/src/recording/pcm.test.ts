import { expect, test } from "vitest";
import { createResampler, listLevels } from "./pcm";

function resampleTone(inputRate: number, hertz: number) {
  const output: number[] = [];
  const tone = Float32Array.from({ length: inputRate }, (_, index) =>
    Math.cos((2 * Math.PI * hertz * index) / inputRate),
  );
  const resample = createResampler(inputRate, (sample) => output.push(sample));
  for (let start = 0; start < tone.length; start += 128)
    resample(tone.subarray(start, start + 128));
  return output;
}

test.each([8000, 16_000, 44_100, 48_000, 96_000])(
  "a tone at %i Hz keeps its length and pitch",
  (rate) => {
    const samples = resampleTone(rate, 440);
    const cycleCount = samples.filter(
      (sample, index) => sample < 0 && samples[index + 1] >= 0,
    ).length;
    expect([samples.length, cycleCount]).toEqual([16_000, 440]);
  },
);

test("levels run from silence to full scale, one per 100 ms", () => {
  const samples = new Int16Array(4800).fill(1036, 1600).fill(32_767, 3200);
  expect(listLevels(samples)).toEqual([0, 50, 100]);
});
