import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Page } from "@playwright/test";
import { layOutWav } from "@taptrail/server/usability/wav";
import { LAUNCH_OPTIONS, TOUCH_DEVICE } from "./devices";

const SAMPLES_PER_MS = 16;
const BEEP_PERIOD_MS = 1500;
const BEEP_MS = 150;
const BEEP_THRESHOLD = 0.1;

/** A separate Chromium whose fake microphone beeps every 1.5 s, and which grants it unasked. */
export async function launchWithMicrophone() {
  const samples = Int16Array.from({ length: BEEP_PERIOD_MS * SAMPLES_PER_MS }, (_, index) =>
    index < BEEP_MS * SAMPLES_PER_MS ? 20_000 * Math.sin(index / 4) : 0,
  );
  const clip = {
    t: 0,
    byteCount: samples.byteLength,
    readBytes: async () => Buffer.from(samples.buffer),
  };
  const directory = await mkdtemp(join(tmpdir(), "taptrail-microphone-"));
  const filePath = join(directory, "beep.wav");
  await writeFile(filePath, await Promise.all(layOutWav([clip]).map((part) => part.readBytes())));
  const browser = await chromium.launch({
    ...LAUNCH_OPTIONS,
    args: [
      ...LAUNCH_OPTIONS.args,
      "--use-fake-ui-for-media-stream",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${filePath}`,
    ],
  });
  return {
    page: await (await browser.newContext(TOUCH_DEVICE)).newPage(),
    close: () => browser.close().then(() => rm(directory, { recursive: true })),
  };
}

/** Makes the permission prompt take `delayMs`, and exposes the granted track to `tapOnBeep`. */
export function delayPermission(page: Page, delayMs: number) {
  return page.addInitScript((promptMs) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      await new Promise((resolve) => setTimeout(resolve, promptMs));
      const stream = await getUserMedia(constraints);
      window.microphoneTracks = stream.getTracks();
      return stream;
    };
  }, delayMs);
}

/**
 * Taps an empty area at the moment a beep starts. It listens to the track directly, not through the
 * page's recorder, and skips a beep that a busy machine delivered late.
 */
export function tapOnBeep(page: Page) {
  return page.evaluate(async (threshold) => {
    const track = window.microphoneTracks[0].clone();
    const surface = document.querySelector("[data-testid=play-surface]")!;
    let [silentMs, minDelayMs] = [0, Infinity];
    for await (const frame of new MediaStreamTrackProcessor({ track, maxBufferSize: 500 })
      .readable) {
      const samples = new Float32Array(frame.numberOfFrames);
      frame.copyTo(samples, { planeIndex: 0 });
      const delayMs = performance.now() - frame.timestamp / 1000;
      const isLoud = samples.some((sample) => Math.abs(sample) > threshold);
      minDelayMs = Math.min(minDelayMs, delayMs);
      if (isLoud && silentMs > 500 && delayMs - minDelayMs < 15) {
        const touch = { clientX: 195, clientY: 450, detail: 1, bubbles: true };
        for (const type of ["pointerdown", "pointerup", "click"])
          surface.dispatchEvent(new PointerEvent(type, touch));
        break;
      }
      silentMs = isLoud ? 0 : silentMs + frame.duration / 1000;
      frame.close();
    }
    track.stop();
  }, BEEP_THRESHOLD);
}

/** The time in milliseconds at which each beep starts. */
export function listBeepTimes(samples: Int16Array) {
  const times: number[] = [];
  let lastLoudIndex = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < BEEP_THRESHOLD * 32_767) return;
    if (index - lastLoudIndex > 2 * BEEP_MS * SAMPLES_PER_MS) times.push(index / SAMPLES_PER_MS);
    lastLoudIndex = index;
  });
  return times;
}
