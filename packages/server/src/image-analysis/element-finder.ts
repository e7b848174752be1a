import { json } from "node:stream/consumers";
import { getAnalysisSize } from "@taptrail/core/image-analysis/find-elements";
import { rectSchema, type Rect } from "@taptrail/protocol/entities/hotspot";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { getImagePrefix } from "../media/image-paths";
import type { ImageRow } from "../media/image-rows";
import { writeDerivedFile } from "../media/write-derived-file";
import { createWorkerPool } from "../worker-pool";
import { decodeOriginal } from "./decode-rgb";
import type { ElementTask } from "./find-elements.worker";

const CONCURRENCY = 2;

export interface ElementFinder {
  /** Analyses an image once, and afterwards reads the stored result. */
  listElements(image: ImageRow): Promise<Rect[]>;
  close(): Promise<void>;
}

// Raise the number when the analysis changes, so that stored results are computed again.
function getResultPath({ orgId, key }: ImageRow): string {
  return `${getImagePrefix({ orgId, imageKey: key })}/elements-1.json`;
}

export function createElementFinder(context: ServerContext): ElementFinder {
  const { mediaStore, logger } = context;
  const limitAnalysis = pLimit(CONCURRENCY);
  const activeRequests = new Map<string, Promise<Rect[]>>();
  const pool = createWorkerPool<ElementTask, Rect[]>("find-elements", logger, {
    maxThreads: CONCURRENCY,
  });

  async function analyzeImage(row: ImageRow): Promise<Rect[]> {
    const image = await decodeOriginal(mediaStore, row, getAnalysisSize(row));
    const elements = await pool.run({
      image,
      sourceSize: { width: row.width, height: row.height },
    });
    const content = Buffer.from(JSON.stringify(elements));
    await writeDerivedFile(context, row.key, getResultPath(row), content).catch((error: unknown) =>
      logger.warn({ err: error }, "storing elements failed"),
    );
    return elements;
  }

  async function loadElements(row: ImageRow): Promise<Rect[]> {
    const storedResult = await mediaStore.readObject(getResultPath(row));
    return storedResult
      ? rectSchema.array().parse(await json(storedResult.stream))
      : limitAnalysis(() => analyzeImage(row));
  }

  return {
    listElements(row) {
      const request =
        activeRequests.get(row.key) ??
        loadElements(row).finally(() => activeRequests.delete(row.key));
      activeRequests.set(row.key, request);
      return request;
    },
    close: () => pool.destroy(),
  };
}
