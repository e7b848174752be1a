import type { ApiFile } from "@taptrail/core/api-docs/import/apply-limits";
import { ApiError } from "@taptrail/protocol/errors";
import { IMPORT_LIMITS, UNREADABLE_FILE_MESSAGE } from "@taptrail/protocol/routes/api-docs";
import pLimit from "p-limit";
import type { Logger } from "pino";
import { createWorkerPool } from "../worker-pool";
import type { ReadOutcome } from "./read-api-file.worker";

const MAX_QUEUE_LENGTH = 32;
const QUEUE_RETRY_SECONDS = 30;

interface ReaderLimits {
  timeoutMs: number;
  maxHeapMb: number;
}

/** The YAML parser needs about 1 GB for a 20 MB file. */
const DEFAULT_LIMITS: ReaderLimits = { timeoutMs: IMPORT_LIMITS.timeoutMs, maxHeapMb: 1536 };

export interface ApiFileReader {
  /** Rejects with an `invalid` ApiError for a file that cannot be read within the limits. */
  readFile(filePath: string, cancellation: AbortSignal): Promise<ApiFile[]>;
  close(): Promise<void>;
}

function createUnreadableError(detail: string): ApiError {
  return new ApiError("invalid", UNREADABLE_FILE_MESSAGE, { field: "file", detail });
}

/** Reads one file at a time on a worker thread, which starts with the first file. */
export function createApiFileReader(logger: Logger, limits = DEFAULT_LIMITS): ApiFileReader {
  const pool = createWorkerPool<string, ReadOutcome>("read-api-file", logger, {
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: limits.maxHeapMb },
  });
  // Files wait here and not in the pool, so that waiting does not count against the timeout.
  const runExclusively = pLimit(1);

  async function runWorker(filePath: string, cancellation: AbortSignal): Promise<ReadOutcome> {
    const timeout = AbortSignal.timeout(limits.timeoutMs);
    try {
      return await pool.run(filePath, { signal: AbortSignal.any([timeout, cancellation]) });
    } catch (error) {
      if (cancellation.aborted) return { type: "refused", cause: "The import was cancelled." };
      logger.warn({ err: error }, "import worker failed");
      const cause = timeout.aborted ? "Reading it took too long." : "It is too complex to read.";
      return {
        type: "refused",
        cause: `${cause} Split it into smaller files, or save it as JSON.`,
      };
    }
  }

  return {
    async readFile(filePath, cancellation) {
      if (runExclusively.pendingCount >= MAX_QUEUE_LENGTH) {
        throw new ApiError(
          "rate_limited",
          "The server is busy with other imports. Try again soon.",
          { retryAfter: QUEUE_RETRY_SECONDS },
        );
      }
      const outcome = await runExclusively(runWorker, filePath, cancellation);
      if (outcome.type === "refused") throw createUnreadableError(outcome.cause);
      return outcome.files;
    },
    close: () => pool.destroy(),
  };
}
