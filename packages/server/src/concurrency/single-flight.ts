type SingleFlight<Result> = (key: string, load: () => Promise<Result>) => Promise<Result>;

/** Concurrent calls with the same `key` share one run of `load`. */
export function createSingleFlight<Result>(): SingleFlight<Result> {
  const pendingByKey = new Map<string, Promise<Result>>();
  return (key, load) => {
    const pending = pendingByKey.get(key) ?? load().finally(() => pendingByKey.delete(key));
    pendingByKey.set(key, pending);
    return pending;
  };
}
