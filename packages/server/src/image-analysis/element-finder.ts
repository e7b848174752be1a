import { json } from "node:stream/consumers";
import { getAnalysisSize, type ImageBoxes } from "@taptrail/core/image-analysis/find-elements";
import { rectSchema, type Rect } from "@taptrail/protocol/entities/hotspot";
import pLimit from "p-limit";
import { z } from "zod";
import type { ServerContext } from "../context";
import { getImagePrefix } from "../media/image-paths";
import type { ImageRow } from "../media/image-rows";
import { writeDerivedFile } from "../media/write-derived-file";
import { createWorkerPool } from "../worker-pool";
import { decodeOriginal } from "./decode-rgb";
import type { ElementTask } from "./find-elements.worker";

const CONCURRENCY = 2;
/** Raise this when the analysis changes, so that stored results are computed again. */
const RESULT_VERSION = 4;

const storedBoxesSchema = z.object({
  elements: rectSchema.array(),
  alternatives: rectSchema.array(),
});

export interface ElementFinder {
  /** Analyses an image once, and afterwards reads the stored result. */
  loadBoxes(image: ImageRow): Promise<ImageBoxes>;
  listElements(image: ImageRow): Promise<Rect[]>;
  close(): Promise<void>;
}

function getResultPath({ orgId, key }: ImageRow, version = RESULT_VERSION): string {
  return `${getImagePrefix({ orgId, imageKey: key })}/elements-${version}.json`;
}

export function createElementFinder(context: ServerContext): ElementFinder {
  const { mediaStore, logger } = context;
  const limitAnalysis = pLimit(CONCURRENCY);
  const activeRequests = new Map<string, Promise<ImageBoxes>>();
  const pool = createWorkerPool<ElementTask, ImageBoxes>("find-elements", logger, {
    maxThreads: CONCURRENCY,
  });

  async function replaceStoredResult(row: ImageRow, boxes: ImageBoxes): Promise<void> {
    // Deleting comes first, so that a failure is retried by the next analysis.
    for (let version = 1; version < RESULT_VERSION; version++)
      await mediaStore.deleteObject(getResultPath(row, version));
    const content = Buffer.from(JSON.stringify(boxes));
    await writeDerivedFile(context, row.key, getResultPath(row), content);
  }

  async function analyzeImage(row: ImageRow): Promise<ImageBoxes> {
    const image = await decodeOriginal(mediaStore, row, getAnalysisSize(row));
    const boxes = await pool.run({
      image,
      sourceSize: { width: row.width, height: row.height },
    });
    await replaceStoredResult(row, boxes).catch((error: unknown) =>
      logger.warn({ err: error }, "storing elements failed"),
    );
    return boxes;
  }

  async function readOrAnalyze(row: ImageRow): Promise<ImageBoxes> {
    const storedResult = await mediaStore.readObject(getResultPath(row));
    return storedResult
      ? storedBoxesSchema.parse(await json(storedResult.stream))
      : limitAnalysis(() => analyzeImage(row));
  }

  function loadBoxes(row: ImageRow): Promise<ImageBoxes> {
    const request =
      activeRequests.get(row.key) ??
      readOrAnalyze(row).finally(() => activeRequests.delete(row.key));
    activeRequests.set(row.key, request);
    return request;
  }

  return {
    loadBoxes,
    listElements: async (row) => (await loadBoxes(row)).elements,
    close: () => pool.destroy(),
  };
}
