import type { ScreenReader } from "@taptrail/server/screen-reading/screen-reader";
import { EMPTY_READING } from "@taptrail/protocol/screen-reading";
import { vi } from "vitest";

/** A stand-in for text recognition. Each call stays pending until the test completes it. */
export function createManualReader() {
  const pendingCalls = [];
  const screenReader: ScreenReader = {
    readScreen: ({ sourceSize }) =>
      new Promise((resolve) => pendingCalls.push({ sourceSize, resolve })),
    close: async () => {},
  };
  const waitForCall = () => vi.waitUntil(() => pendingCalls[0], { timeout: 30_000 });
  return {
    screenReader,
    waitForCall,
    /** Answers the next call with `reading`, and returns the size of its image. */
    async completeCall(reading = EMPTY_READING) {
      await waitForCall();
      const { sourceSize, resolve } = pendingCalls.shift();
      resolve(reading);
      return sourceSize;
    },
  };
}
