import { createFrameBuilder } from "@taptrail/core/recording/pcm";
import type { CapturedFrame } from "@taptrail/core/recording/ports";
import { PROCESSOR_NAME } from "./processor-name";

// TypeScript's DOM library lacks the globals of AudioWorkletGlobalScope.
declare const sampleRate: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

class CaptureProcessor extends AudioWorkletProcessor {
  private readonly appendSamples = createFrameBuilder(sampleRate, (samples) => {
    // Stamped on the audio thread, which a busy page does not delay.
    const frame: CapturedFrame = { samples, endTime: Date.now() };
    this.port.postMessage(frame);
  });

  process(inputs: Float32Array[][]): boolean {
    const channel = inputs[0]?.[0];
    if (channel) this.appendSamples(channel);
    return true;
  }
}

registerProcessor(PROCESSOR_NAME, CaptureProcessor);
