import { createKeyedSemaphore, type SemaphoreOptions } from "../concurrency/keyed-semaphore";

export interface PooledUpload {
  senderKey: string;
  /** A counter that grows with the body. Null once no more of the body is expected. */
  getReceivedByteCount(): number | null;
  /** Closes the connection, which must make the upload's task settle. */
  abort(): void;
}

interface UploadPoolOptions extends SemaphoreOptions {
  /** How often a queued upload looks for a running one to preempt. */
  preemptionIntervalMs: number;
  /** An upload that receives less than this in one interval can be preempted by any other. */
  minBytesPerInterval: number;
}

type UploadPool = <Result>(upload: PooledUpload, task: () => Promise<Result>) => Promise<Result>;

type ByteCounts = Map<PooledUpload, number>;

/**
 * Bounds the uploads that run at once. A client decides how long its upload holds a permit, so a
 * queued upload preempts one that is too slow, or whose sender holds more than a fair share.
 */
export function createUploadPool(options: UploadPoolOptions): UploadPool {
  const limitUploads = createKeyedSemaphore<null>(options);
  const runningUploads = new Set<PooledUpload>();

  function readByteCounts(): ByteCounts {
    const byteCounts: ByteCounts = new Map();
    for (const upload of runningUploads) {
      const byteCount = upload.getReceivedByteCount();
      if (byteCount !== null) byteCounts.set(upload, byteCount);
    }
    return byteCounts;
  }

  function countPermits({ senderKey }: PooledUpload): number {
    return [...runningUploads].filter((upload) => upload.senderKey === senderKey).length;
  }

  /** The slowest preemptible upload among those that ran for the whole interval. */
  function findPreemptibleUpload(
    queuedUpload: PooledUpload,
    earlierByteCounts: ByteCounts,
  ): PooledUpload | undefined {
    const fairPermitCount = countPermits(queuedUpload) + 1;
    const candidates = [...readByteCounts()].flatMap(([upload, byteCount]) => {
      const earlierByteCount = earlierByteCounts.get(upload);
      if (earlierByteCount === undefined) return [];
      const recentByteCount = byteCount - earlierByteCount;
      const isTooSlow = recentByteCount < options.minBytesPerInterval;
      return isTooSlow || countPermits(upload) > fairPermitCount ? { upload, recentByteCount } : [];
    });
    candidates.sort((first, second) => first.recentByteCount - second.recentByteCount);
    return candidates[0]?.upload;
  }

  return async (upload, task) => {
    let byteCounts = readByteCounts();
    const preemptionTimer = setInterval(() => {
      findPreemptibleUpload(upload, byteCounts)?.abort();
      byteCounts = readByteCounts();
    }, options.preemptionIntervalMs);
    try {
      return await limitUploads(null, () => {
        clearInterval(preemptionTimer);
        runningUploads.add(upload);
        return task();
      });
    } finally {
      clearInterval(preemptionTimer);
      runningUploads.delete(upload);
    }
  };
}
