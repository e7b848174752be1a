export const PROCESSOR_NAME = "capture";

export const FRAME_MS = 100;

/** The worklet's message. It is stamped on the audio thread, which a busy page does not delay. */
export interface CapturedFrame {
  samples: Int16Array<ArrayBuffer>;
  /** Milliseconds since the Unix epoch. */
  endTime: number;
}
