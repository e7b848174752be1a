import { Platform } from "react-native";

export const requestRecordingPermissionsAsync = jest.fn(async () => ({
  granted: true,
  status: "granted",
}));

export const setAudioModeAsync = jest.fn(async () => {});

const BUFFER_MS = 100;

/** `sampleRate` is what the hardware delivers, which may differ from the requested rate. */
export const audioHardware = { isInCall: false, isInUse: false, sampleRate: 48_000, sample: 0.25 };

/** A call stops iOS's stream until it is restarted, and makes Android's deliver zeros. */
class AudioStream {
  listeners = [];
  timer;

  addListener(_eventName, listener) {
    this.listeners.push(listener);
  }

  removeAllListeners() {
    this.listeners = [];
  }

  emitBuffer() {
    const { isInCall, sampleRate, sample } = audioHardware;
    if (isInCall && Platform.OS === "ios") return clearInterval(this.timer);
    const samples = new Float32Array((sampleRate * BUFFER_MS) / 1000).fill(isInCall ? 0 : sample);
    for (const listener of this.listeners)
      listener({ data: samples.buffer, sampleRate, channels: 1 });
  }

  async start() {
    if (this.timer) return;
    if (audioHardware.isInCall && Platform.OS === "ios")
      throw new Error("Session activation failed");
    audioHardware.isInUse = true;
    this.timer = setInterval(() => this.emitBuffer(), BUFFER_MS);
  }

  stop() {
    clearInterval(this.timer);
    this.timer = undefined;
    audioHardware.isInUse = false;
  }
}

export const AudioModule = { AudioStream };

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
