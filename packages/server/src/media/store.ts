import type { Readable } from "node:stream";

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredObject {
  stream: Readable;
  /** The size of the whole object, also when a range was read. */
  size: number;
}

/** Every path is slash-separated and starts with the owning org's id. */
export interface MediaStore {
  /** Atomic: a failed write leaves no partial object. */
  writeObject(path: string, content: Buffer | Readable): Promise<void>;
  readObject(path: string, range?: ByteRange): Promise<StoredObject | null>;
  /** The size in bytes, or null for a missing object. */
  measureObject(path: string): Promise<number | null>;
  /** Idempotent. */
  deleteObject(path: string): Promise<void>;
  /** Deletes every object below the directory `prefix`. Idempotent. */
  deletePrefix(prefix: string): Promise<void>;
}
