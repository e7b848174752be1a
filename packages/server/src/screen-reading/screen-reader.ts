import type { ScreenInput } from "@taptrail/core/screen-reading/read-screen";
import { EMPTY_READING, type ScreenReading } from "@taptrail/protocol/screen-reading";
import type { Logger } from "pino";
import { createWorkerPool } from "../worker-pool";

const READ_TIMEOUT_MS = 150_000;

export interface ScreenReader {
  /** One call at a time. An image that takes too long gives an empty reading. */
  readScreen(input: ScreenInput): Promise<ScreenReading>;
  close(): Promise<void>;
}

/** Runs Tesseract on one thread, which starts with the first screen and exits when it is idle. */
export function createScreenReader(logger: Logger): ScreenReader {
  const pool = createWorkerPool<ScreenInput, ScreenReading>("read-screen", logger, {
    maxThreads: 1,
  });
  return {
    async readScreen(input) {
      const signal = AbortSignal.timeout(READ_TIMEOUT_MS);
      try {
        return await pool.run(input, { signal });
      } catch (error) {
        if (!signal.aborted) throw error;
        logger.warn(
          { ...input.sourceSize, timeoutMs: READ_TIMEOUT_MS },
          "reading a screen timed out",
        );
        return EMPTY_READING;
      }
    },
    close: () => pool.destroy(),
  };
}
