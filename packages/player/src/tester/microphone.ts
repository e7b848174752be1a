import { measureLevel, SAMPLES_PER_MS } from "@taptrail/core/recording/pcm";
import type { Microphone, RecordingListener } from "@taptrail/core/recording/ports";
import { v4 as generateId } from "uuid";
import { FRAME_MS, PROCESSOR_NAME, type CapturedFrame } from "./captured-frame";
import { createClipBuilder } from "./clip-builder";
import { writeClip } from "./clip-store";

interface CaptureGraph {
  context: AudioContext;
  source: MediaStreamAudioSourceNode;
  worklet: AudioWorkletNode;
}

async function createCaptureGraph(stream: MediaStream, workletUrl: string): Promise<CaptureGraph> {
  // Firefox connects a stream only to a context at the device's rate, so the worklet resamples.
  const context = new AudioContext();
  await context.audioWorklet.addModule(workletUrl);
  const worklet = new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 1,
    channelCountMode: "explicit",
  });
  // The worklet's output is silent. Safari runs only the nodes that lead to the destination.
  worklet.connect(context.destination);
  return { context, worklet, source: context.createMediaStreamSource(stream) };
}

/** Returns a function that stops the capture and hands over the last clip. */
function startCapture(
  { context, source, worklet }: CaptureGraph,
  listener: RecordingListener,
): () => void {
  const builder = createClipBuilder((frames, t) => {
    const location = generateId();
    const durationMs = frames.length * FRAME_MS;
    const samples = new Int16Array(durationMs * SAMPLES_PER_MS);
    frames.forEach((frame, index) => samples.set(frame, index * frame.length));
    writeClip(location, samples.buffer);
    listener.onClip({ location, t, durationMs, levels: [] });
  });
  worklet.port.onmessage = ({ data }: MessageEvent<CapturedFrame>) => {
    const ageMs = Date.now() - data.endTime + FRAME_MS;
    builder.addFrame(data.samples, listener.getSessionTime() - ageMs);
    listener.onLevel(measureLevel(data.samples));
  };
  const listeners = new AbortController();
  const { signal } = listeners;
  for (const track of source.mediaStream.getTracks())
    track.addEventListener("ended", listener.onFailure, { signal });
  // After an interruption, such as a call, iOS resumes audio only in a gesture.
  document.addEventListener("pointerup", () => context.resume(), { signal });
  void context.resume();
  source.connect(worklet);
  return () => {
    source.disconnect();
    worklet.port.onmessage = null;
    listeners.abort();
    builder.flush();
  };
}

export function createMicrophone(workletUrl: string): Microphone {
  let stream: MediaStream | undefined;
  let graph: CaptureGraph | undefined;
  let stopCapture: (() => void) | undefined;

  function close(): void {
    stream?.getTracks().forEach((track) => track.stop());
    void graph?.context.suspend();
  }

  return {
    close,
    async open() {
      stream = await navigator.mediaDevices.getUserMedia({ audio: { echoCancellation: false } });
      try {
        graph = await createCaptureGraph(stream, workletUrl);
      } catch (error) {
        close();
        throw error;
      }
    },
    async start(listener) {
      stopCapture = graph && startCapture(graph, listener);
    },
    stop: async () => stopCapture?.(),
  };
}
