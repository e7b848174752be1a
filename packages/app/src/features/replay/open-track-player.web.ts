import type { OpenTrackPlayer } from "./track-source";

/** An audio element sends no headers, so the track is fetched as a blob. */
export const openTrackPlayer: OpenTrackPlayer = async ({ uri, headers }, signal) => {
  const response = await fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`The audio request failed with status ${response.status}`);
  const blobUrl = URL.createObjectURL(await response.blob());
  const audio = new Audio(blobUrl);
  let isBlocked = false;
  signal.addEventListener("abort", () => {
    audio.pause();
    URL.revokeObjectURL(blobUrl);
  });
  await new Promise((resolve, reject) => {
    audio.addEventListener("loadedmetadata", resolve);
    audio.addEventListener("error", reject);
  });

  return {
    play(positionMs, speed) {
      isBlocked = false;
      audio.currentTime = positionMs / 1000;
      audio.playbackRate = speed;
      // A pause() that interrupts play() rejects it with AbortError.
      audio.play().catch((error: DOMException) => (isBlocked = error.name !== "AbortError"));
    },
    pause: () => audio.pause(),
    getPosition: () => (audio.ended || audio.error || isBlocked ? null : audio.currentTime * 1000),
  };
};
