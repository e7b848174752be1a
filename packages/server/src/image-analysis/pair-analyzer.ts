import { json } from "node:stream/consumers";
import { getPairAnalysisSizes, type DecodedPair } from "@taptrail/core/image-pairs/image-pair";
import {
  changedRegionsSchema,
  type ChangedRegions,
} from "@taptrail/protocol/routes/image-analysis";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { getImagePrefix } from "../media/image-paths";
import type { ImageRow } from "../media/image-rows";
import { writeDerivedFile } from "../media/write-derived-file";
import { createWorkerPool } from "../worker-pool";
import { decodeOriginal } from "./decode-rgb";
import type { LocatedRegions, RegionQuery } from "./locate-regions.worker";

const CONCURRENCY = 2;

/** `source` is the earlier image. */
interface ImageRowPair {
  source: ImageRow;
  target: ImageRow;
}

export interface PairAnalyzer {
  /** To follow a point, pass a small rectangle around it. */
  locateRegions(images: ImageRowPair, query: RegionQuery): Promise<LocatedRegions>;
  /** Compares two images once, and afterwards reads the stored result. */
  listChangedRegions(images: ImageRowPair): Promise<ChangedRegions>;
  close(): Promise<void>;
}

// Raise the number when the analysis changes, so that stored results are computed again.
function getChangesPath({ source, target }: ImageRowPair): string {
  return `${getImagePrefix({ orgId: target.orgId, imageKey: target.key })}/changes-1-${source.imageHash}.json`;
}

export function createPairAnalyzer(context: ServerContext): PairAnalyzer {
  const { mediaStore, logger } = context;
  // Separate limits, so that requests for changed regions never delay the jobs.
  const limitLocating = pLimit(CONCURRENCY);
  const limitComparing = pLimit(CONCURRENCY);
  const limits = { maxThreads: CONCURRENCY };
  const regionPool = createWorkerPool<DecodedPair & RegionQuery, LocatedRegions>(
    "locate-regions",
    logger,
    limits,
  );
  const changePool = createWorkerPool<DecodedPair, ChangedRegions>("find-changes", logger, limits);

  async function decodePair(rows: ImageRowPair): Promise<DecodedPair> {
    const sizes = getPairAnalysisSizes(rows.source, rows.target);
    const [source, target] = await Promise.all([
      decodeOriginal(mediaStore, rows.source, sizes.source),
      decodeOriginal(mediaStore, rows.target, sizes.target),
    ]);
    return { source, target, widthRatio: rows.source.width / rows.target.width };
  }

  return {
    locateRegions: (images, query) =>
      limitLocating(async () => regionPool.run({ ...(await decodePair(images)), ...query })),
    async listChangedRegions(images) {
      const path = getChangesPath(images);
      const storedResult = await mediaStore.readObject(path);
      if (storedResult) return changedRegionsSchema.parse(await json(storedResult.stream));
      const changes = await limitComparing(async () => changePool.run(await decodePair(images)));
      await writeDerivedFile(
        context,
        images.target.key,
        path,
        Buffer.from(JSON.stringify(changes)),
      ).catch((error: unknown) => logger.warn({ err: error }, "storing changed regions failed"));
      return changes;
    },
    async close() {
      await Promise.all([regionPool.destroy(), changePool.destroy()]);
    },
  };
}
