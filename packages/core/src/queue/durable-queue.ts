import { isUnauthorized } from "@taptrail/protocol/errors";
import { getRetryDelay } from "./backoff";

/** An item with no attempt is waiting for its turn. A stalled one waits for `retryNow`. */
export type Attempt =
  | { phase: "sending"; fraction: number }
  | { phase: "backoff" | "stalled"; error: unknown };

export type Attempts = ReadonlyMap<string, Attempt>;

export interface DeliveryOptions {
  /** Aborted when the queue stops. */
  signal: AbortSignal;
  onUploadProgress(fraction: number): void;
}

interface DurableQueueOptions<Item> {
  /** The stored items that may be sent now, in order. A strictly ordered queue lists only its head. */
  listItems(): readonly Item[];
  getKey(item: Item): string;
  /** Resolves once `item` is no longer listed, as sent or as refused. Rejects to have it retried. */
  deliverItem(item: Item, options: DeliveryOptions): Promise<void>;
  /** Runs `drain` in the one tab that may send. */
  runExclusive?(drain: () => Promise<void>): Promise<void>;
  workerCount?: number;
  maxAttemptCount?: number;
  maxBackoffMs?: number;
  onAttemptsChange?(attempts: Attempts): void;
  /** Receives the error of an item's last attempt. */
  onStalled?(error: unknown): void;
}

export interface DurableQueue {
  startSending(): void;
  /** Gives every failed item a new series of attempts, starting now. */
  retryNow(): void;
  /** Final. A 401 also stops the queue. The items stay stored. */
  stop(): void;
}

/** Sends stored items until each is delivered, with backoff and the server's `retryAfter`. */
export function createDurableQueue<Item>(options: DurableQueueOptions<Item>): DurableQueue {
  const { getKey, workerCount = 1, maxAttemptCount = Infinity } = options;
  const { runExclusive = (drain) => drain() } = options;
  const attempts = new Map<string, Attempt>();
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const activeSends = new Set<Promise<void>>();
  const stopController = new AbortController();
  const { signal } = stopController;
  let lockState: "released" | "requested" | "held" = "released";

  function setAttempt(key: string, attempt: Attempt | null): void {
    if (attempt) attempts.set(key, attempt);
    else attempts.delete(key);
    options.onAttemptsChange?.(new Map(attempts));
  }

  function findNextItem(): Item | undefined {
    if (signal.aborted) return undefined;
    return options.listItems().find((item) => !attempts.has(getKey(item)));
  }

  function handleFailure(key: string, error: unknown): void {
    if (isUnauthorized(error)) stop();
    if (signal.aborted) return setAttempt(key, null);
    const failureCount = (failureCounts.get(key) ?? 0) + 1;
    failureCounts.set(key, failureCount);
    if (failureCount >= maxAttemptCount) {
      setAttempt(key, { phase: "stalled", error });
      options.onStalled?.(error);
      return;
    }

    setAttempt(key, { phase: "backoff", error });
    const delayMs = getRetryDelay(error, failureCount, options.maxBackoffMs);
    const timer = setTimeout(() => {
      backoffTimers.delete(key);
      setAttempt(key, null);
      startSending();
    }, delayMs);
    backoffTimers.set(key, timer);
  }

  async function attemptDelivery(item: Item): Promise<void> {
    const key = getKey(item);
    setAttempt(key, { phase: "sending", fraction: 0 });
    const onUploadProgress = (fraction: number): void => {
      // axios throttles progress events, so the last one can arrive after the request has failed.
      if (attempts.get(key)?.phase === "sending") setAttempt(key, { phase: "sending", fraction });
    };
    try {
      await options.deliverItem(item, { signal, onUploadProgress });
      failureCounts.delete(key);
      setAttempt(key, null);
    } catch (error) {
      handleFailure(key, error);
    }
  }

  function fillWorkers(): void {
    while (activeSends.size < workerCount) {
      const item = findNextItem();
      if (item === undefined) return;
      const send = attemptDelivery(item).finally(() => {
        activeSends.delete(send);
        fillWorkers();
      });
      activeSends.add(send);
    }
  }

  async function drainQueue(): Promise<void> {
    lockState = "held";
    fillWorkers();
    while (activeSends.size > 0) await Promise.all(activeSends);
    lockState = "released";
  }

  function startSending(): void {
    if (lockState === "held") fillWorkers();
    const item = findNextItem();
    if (lockState !== "released" || item === undefined) return;
    lockState = "requested";
    runExclusive(drainQueue).catch((error: unknown) => {
      lockState = "released";
      handleFailure(getKey(item), error);
    });
  }

  function cancelBackoffs(): void {
    for (const timer of backoffTimers.values()) clearTimeout(timer);
    backoffTimers.clear();
  }

  function stop(): void {
    stopController.abort();
    cancelBackoffs();
  }

  return {
    startSending,
    stop,
    retryNow() {
      cancelBackoffs();
      failureCounts.clear();
      for (const [key, { phase }] of attempts) if (phase !== "sending") attempts.delete(key);
      options.onAttemptsChange?.(new Map(attempts));
      startSending();
    },
  };
}
