import { DEFAULT_TRANSITION_MS } from "./transitions";

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  orgNameLength: 60,
  nameLength: 120,
  fileNameLength: 255,
  urlLength: 2048,
  taskLength: 1000,
  imageBytes: 20 * MEGABYTE,
  imagePixels: 64_000_000,
  /** Enough for `imageBytes` at 300 kbit/s. */
  uploadTimeoutMs: 600_000,
  transitionMs: { min: 100, max: 1000, default: DEFAULT_TRANSITION_MS },
  timerMs: { min: 500, max: 30_000, loadingDefault: 1500 },
  folderDepth: 20,
  restoreDays: 30,
  editsPerBatch: 50_000,
  jsonBodyBytes: 2 * MEGABYTE,
  jsonBodyValueCount: 50_000,
  batchBodyBytes: 32 * MEGABYTE,
  batchBodyValueCount: 2_000_000,
  /** A document's rows as JSON: the live ones, and those with the tombstones. */
  documentBytes: { live: 50 * MEGABYTE, total: 100 * MEGABYTE },
} as const;
