import { createFrameBuilder, FRAME_MS } from "@taptrail/core/recording/pcm";
import type { CapturedFrame, Microphone } from "@taptrail/core/recording/ports";
import { PCM_SAMPLE_RATE } from "@taptrail/protocol/session-limits";
import {
  AudioModule,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioStream,
  type AudioStreamBuffer,
} from "expo-audio";

/** Floats, because iOS delivers them whatever was requested when it has no converter. */
const STREAM_OPTIONS = { sampleRate: PCM_SAMPLE_RATE, channels: 1, encoding: "float32" };

/** Stamps frames by counting samples: a buffer can arrive late, and iOS's `timestamp` is not in seconds. */
function createBufferListener(
  onFrame: (frame: CapturedFrame) => void,
): (buffer: AudioStreamBuffer) => void {
  let appendSamples: ((input: Float32Array) => void) | undefined;
  let startTime = Infinity;
  let capturedMs = 0;
  let frameCount = 0;
  return ({ data, sampleRate, channels }) => {
    const input = new Float32Array(data).filter((_, index) => index % channels === 0);
    capturedMs += (1000 * input.length) / sampleRate;
    startTime = Math.min(startTime, Math.round(Date.now() - capturedMs));
    appendSamples ??= createFrameBuilder(sampleRate, (samples) => {
      frameCount += 1;
      // During a call Android delivers zeros, whereas a live microphone always has some noise.
      const isMuted = samples.every((sample) => sample === 0);
      if (!isMuted) onFrame({ samples, endTime: startTime + frameCount * FRAME_MS });
    });
    appendSamples(input);
  };
}

/** Creating it neither prompts nor opens the device. */
export function createMicrophone(): Microphone {
  let stream: AudioStream | undefined;
  return {
    async open() {
      const { granted, status } = await requestRecordingPermissionsAsync();
      if (!granted) throw new Error(`The recording permission has status "${status}"`);
    },
    async start(onFrame) {
      stream ??= new AudioModule.AudioStream(STREAM_OPTIONS);
      // An interrupted stream still counts as streaming, and would ignore start().
      stream.stop();
      stream.removeAllListeners("audioStreamBuffer");
      stream.addListener("audioStreamBuffer", createBufferListener(onFrame));
      // It rejects for as long as a call holds the microphone, and the recorder then tries again.
      await stream.start().catch(() => {});
    },
    close() {
      stream?.stop();
      // The stream leaves iOS's audio session in a category that plays nothing.
      setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(() => {});
    },
  };
}
