import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import type { OpenTrackPlayer } from "./track-source";

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener("playbackStatusUpdate", ({ isLoaded, error }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
    if (player.isLoaded) resolve();
  });
}

export const openTrackPlayer: OpenTrackPlayer = async (source, signal) => {
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let pendingSeek: { positionMs: number } | null = null;
  let hasEnded = false;
  player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
    if (didJustFinish || error) hasEnded = true;
  });
  signal.addEventListener("abort", () => {
    pendingSeek = null;
    player.release();
  });
  await Promise.all([waitUntilLoaded(player), setAudioModeAsync({ playsInSilentMode: true })]);

  return {
    async play(positionMs, speed) {
      const seek = { positionMs };
      pendingSeek = seek;
      hasEnded = false;
      // Without zero tolerances, iOS seeks to a nearby position.
      await player.seekTo(positionMs / 1000, 0, 0);
      if (pendingSeek !== seek) return;
      pendingSeek = null;
      player.setPlaybackRate(speed, "high");
      player.play();
    },
    pause() {
      pendingSeek = null;
      player.pause();
    },
    getPosition: () => (hasEnded ? null : (pendingSeek?.positionMs ?? player.currentTime * 1000)),
  };
};
