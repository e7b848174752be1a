import { z } from "zod";
import type { Feature, ServerContext } from "../context";
import { handleJob } from "../jobs/queue";
import { purgeReceipts } from "./purge-receipts";
import { purgeTombstones } from "./purge-tombstones";

const purgeTombstonesJob = {
  name: "purge-tombstones",
  dataSchema: z.object({}),
  schedule: "0 3 * * *",
};

const purgeReceiptsJob = {
  name: "purge-receipts",
  dataSchema: z.object({}),
  schedule: "20 3 * * *",
};

export function createRetentionFeature(context: ServerContext): Feature {
  return {
    routes: [],
    jobs: [
      handleJob(purgeTombstonesJob, () => purgeTombstones(context)),
      handleJob(purgeReceiptsJob, () => purgeReceipts(context)),
    ],
  };
}
