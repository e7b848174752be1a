export type StorageWrite =
  | { type: "put"; key: string; value: string }
  | { type: "delete"; key: string }
  | { type: "delete-prefix"; prefix: string };

export interface StorageEntry {
  key: string;
  value: string;
}

/** Durable storage for one user on one server. Calls take effect in the order that they are made. */
export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  /** Sorted by key. */
  list(prefix: string): Promise<StorageEntry[]>;
  /** Atomic. */
  write(writes: StorageWrite[]): Promise<void>;
}
