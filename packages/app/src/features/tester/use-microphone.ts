import { convertDecibelsToLevel } from "@taptrail/core/recording/pcm";
import type { Microphone, RecordingListener } from "@taptrail/core/recording/ports";
import { LEVEL_INTERVAL_MS, PCM_SAMPLE_RATE } from "@taptrail/protocol/session-limits";
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { useMemo } from "react";
import { keepRecording } from "./recording-files";

/** A recording that falls this far behind the session clock was interrupted, as by a call. */
const MAX_LAG_MS = 1000;

/** AAC in M4A on both platforms. An hour takes about 14 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: PCM_SAMPLE_RATE,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

/** Returns a function that stops the recording and hands it over. */
async function startRecording(
  recorder: AudioRecorder,
  listener: RecordingListener,
): Promise<() => Promise<void>> {
  // Without options, iOS would record over the previous file.
  await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
  recorder.record();
  const t = listener.getSessionTime();
  const levels: number[] = [];
  const levelTimer = setInterval(() => {
    const { metering = -Infinity, durationMillis, isRecording } = recorder.getStatus();
    const level = convertDecibelsToLevel(metering);
    const elapsedMs = listener.getSessionTime() - t;
    while (levels.length < Math.floor(elapsedMs / LEVEL_INTERVAL_MS)) levels.push(level);
    listener.onLevel(level);
    if (isRecording && elapsedMs - durationMillis > MAX_LAG_MS) listener.onFailure();
  }, LEVEL_INTERVAL_MS);

  return async () => {
    clearInterval(levelTimer);
    // stop() resets the duration.
    const { durationMillis } = recorder.getStatus();
    const durationMs = Math.min(Math.round(durationMillis), listener.getSessionTime() - t);
    await recorder.stop();
    if (recorder.uri)
      listener.onClip({ location: await keepRecording(recorder.uri), t, durationMs, levels });
  };
}

function createMicrophone(recorder: AudioRecorder): Microphone {
  let stopRecording: (() => Promise<void>) | undefined;
  return {
    async open() {
      const { granted, status } = await requestRecordingPermissionsAsync();
      if (!granted) throw new Error(`The recording permission has status "${status}"`);
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    },
    async start(listener) {
      stopRecording = undefined;
      stopRecording = await startRecording(recorder, listener);
    },
    stop: async () => stopRecording?.(),
    close: () => void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
  };
}

/** Creating the recorder neither prompts nor opens the microphone; `open` does. */
export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(() => createMicrophone(recorder), [recorder]);
}
