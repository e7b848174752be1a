import type { CapturedFrame, Microphone } from "@taptrail/core/recording/ports";
import { PROCESSOR_NAME } from "./processor-name";

interface CaptureGraph {
  context: AudioContext;
  worklet: AudioWorkletNode;
}

async function createCaptureGraph(workletUrl: string): Promise<CaptureGraph> {
  // Firefox connects a stream only to a context at the device's rate, so the worklet resamples.
  const context = new AudioContext();
  await context.audioWorklet.addModule(workletUrl);
  const worklet = new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 1,
    channelCountMode: "explicit",
  });
  // The worklet's output is silent. Safari runs only the nodes that lead to the destination.
  worklet.connect(context.destination);
  return { context, worklet };
}

/** A track that a call has muted, or that has ended, still feeds silence to the graph. */
function isCapturing(stream: MediaStream): boolean {
  return stream.getTracks().some(({ readyState, muted }) => readyState === "live" && !muted);
}

export function createMicrophone(workletUrl: string): Microphone {
  let stream: MediaStream | undefined;
  let graph: CaptureGraph | undefined;
  let source: MediaStreamAudioSourceNode | undefined;

  function close(): void {
    source?.disconnect();
    stream?.getTracks().forEach((track) => track.stop());
    stream = undefined;
    void graph?.context.suspend();
  }

  async function acquireInput(): Promise<CaptureGraph & { input: MediaStream }> {
    const input = stream?.active
      ? stream
      : await navigator.mediaDevices.getUserMedia({ audio: { echoCancellation: false } });
    stream = input;
    try {
      graph ??= await createCaptureGraph(workletUrl);
      return { ...graph, input };
    } catch (error) {
      close();
      throw error;
    }
  }

  // After a reload or a call, a browser may resume audio only in a gesture.
  for (const type of ["pointerup", "keyup"])
    document.addEventListener(type, () => stream && graph?.context.resume(), { capture: true });

  return {
    close,
    open: async () => void (await acquireInput()),
    async start(onFrame) {
      const { context, worklet, input } = await acquireInput();
      worklet.port.onmessage = ({ data }: MessageEvent<CapturedFrame>) => {
        if (isCapturing(input)) onFrame(data);
      };
      source?.disconnect();
      source = context.createMediaStreamSource(input);
      source.connect(worklet);
      void context.resume();
    },
  };
}
