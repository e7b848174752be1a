import { expect, test } from "vitest";
import { createClipBuilder } from "./clip-builder";

function buildClips(stamps: number[]) {
  const clips = [];
  const builder = createClipBuilder((samples, t) =>
    clips.push({ t, frameCount: samples.length / 1600 }),
  );
  for (const t of stamps) builder.addFrame(new Int16Array(1600), t);
  builder.flush();
  return clips;
}

test("joins frames into clips of one second", () => {
  expect(buildClips(Array.from({ length: 12 }, (_, index) => 500 + index * 100))).toEqual([
    { t: 500, frameCount: 10 },
    { t: 1500, frameCount: 2 },
  ]);
});

test("starts a new clip after lost audio", () => {
  expect(buildClips([0, 100, 900, 1000])).toEqual([
    { t: 0, frameCount: 2 },
    { t: 900, frameCount: 2 },
  ]);
});

test("corrects the stamps of frames that were processed late", () => {
  expect(buildClips([0, 290, 295, 300])).toEqual([
    { t: 0, frameCount: 1 },
    { t: 100, frameCount: 3 },
  ]);
});
