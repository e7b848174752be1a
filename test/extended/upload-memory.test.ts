import { LIMITS } from "@taptrail/protocol/limits";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { renderImage, uploadImage } from "../support/images";
import { readPeakResidentBytes } from "../support/process-usage";
import { startProductionCluster } from "../support/production-cluster";

const UPLOAD_COUNT = 30;
const MAX_RESIDENT_BYTES = 1e9;

async function renderNoiseFiles() {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  const image = sharp({ create: { width: 2600, height: 2600, channels: 3, noise } });
  return [await image.png().toBuffer()];
}

/** Two in ten have 64 megapixels: the costliest kind to encode, and the costliest to decode. */
async function renderMixedFiles() {
  const create = { width: 8000, height: 8000, channels: 4, background: "#ff000080" };
  return [
    await sharp({ create }).png().toBuffer(),
    await sharp({ create }).jpeg({ progressive: true }).toBuffer(),
    ...Array(8).fill(await renderImage()),
  ];
}

test.runIf(process.platform === "linux").each([
  ["incompressible noise", renderNoiseFiles],
  ["up to 64 megapixels", renderMixedFiles],
])("thirty concurrent 20 MB uploads of %s stay under 1 GB", async (_title, renderFiles) => {
  const cluster = await startProductionCluster(1);
  onTestFinished(cluster.close);
  const admin = await createAdmin(cluster);
  const files = (await renderFiles()).map((bytes) => Buffer.concat([bytes], LIMITS.imageBytes));

  await Promise.all(
    Array.from({ length: UPLOAD_COUNT }, (_, index) =>
      uploadImage(admin, files[index % files.length]),
    ),
  );

  const peakBytes = await readPeakResidentBytes(cluster.processes[0].pid);
  expect(peakBytes).toBeLessThan(MAX_RESIDENT_BYTES);
});
