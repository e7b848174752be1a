import { File, Paths } from "expo-file-system";
import { useState } from "react";

export const RecordingPresets = { HIGH_QUALITY: { extension: ".m4a" } };

export const requestRecordingPermissionsAsync = jest.fn(async () => ({
  granted: true,
  status: "granted",
}));

let isRecordingAllowed = false;

export const setAudioModeAsync = jest.fn(async ({ allowsRecording = false }) => {
  isRecordingAllowed = allowsRecording;
});

/** Like the native recorders, it needs the recording mode, and forgets its duration on stop. */
function createRecorder() {
  let startTime: number | null = null;
  const file = new File(Paths.cache, "recording.m4a");
  return {
    uri: file.uri,
    prepareToRecordAsync: async () => file.create({ intermediates: true, overwrite: true }),
    record() {
      if (!isRecordingAllowed) throw new Error("Recording needs allowsRecording: true");
      startTime = Date.now();
    },
    getStatus: () => ({
      isRecording: startTime !== null,
      durationMillis: startTime === null ? 0 : Date.now() - startTime,
      metering: -30,
    }),
    async stop() {
      startTime = null;
    },
  };
}

export function useAudioRecorder() {
  return useState(createRecorder)[0];
}

export const createAudioPlayer = jest.fn(() => {
  const player = {
    isLoaded: true,
    currentTime: 0,
    seekTo: jest.fn(async (seconds: number) => void (player.currentTime = seconds)),
    play: jest.fn(),
    pause() {},
    release() {},
    setPlaybackRate() {},
    addListener: () => ({ remove() {} }),
  };
  return player;
});
