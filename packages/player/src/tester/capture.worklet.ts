import { createResampler, SAMPLES_PER_MS } from "@taptrail/core/recording/pcm";
import { FRAME_MS, PROCESSOR_NAME, type CapturedFrame } from "./captured-frame";

// TypeScript's DOM library lacks the globals of AudioWorkletGlobalScope.
declare const sampleRate: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

class CaptureProcessor extends AudioWorkletProcessor {
  private readonly samples = new Int16Array(FRAME_MS * SAMPLES_PER_MS);
  private sampleCount = 0;
  private readonly resample = createResampler(sampleRate, (sample) => this.appendSample(sample));

  process(inputs: Float32Array[][]): boolean {
    const channel = inputs[0]?.[0];
    if (channel) this.resample(channel);
    return true;
  }

  private appendSample(sample: number): void {
    this.samples[this.sampleCount] = sample;
    this.sampleCount = (this.sampleCount + 1) % this.samples.length;
    if (this.sampleCount > 0) return;
    const frame: CapturedFrame = { samples: this.samples, endTime: Date.now() };
    this.port.postMessage(frame);
  }
}

registerProcessor(PROCESSOR_NAME, CaptureProcessor);
