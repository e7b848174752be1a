import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { UnreachableError } from "@taptrail/client/transport/backend";
import { buildPages } from "@taptrail/core/export/build-pages";
import type { Shape } from "@taptrail/core/export/page-model";
import { canReadCanvas } from "@taptrail/core/play/browser/read-pixels";
import { ApiError } from "@taptrail/protocol/errors";
import { proxy, wrap, type Remote } from "comlink";
import { Asset } from "expo-asset";
import type { ExportJob } from "../export-job";
import { encodeJpeg } from "./canvas.web";
import type { CreatePdfWriter, EncodedShape } from "./pdf-worker.web";
import { rasterizeText } from "./text-raster.web";

/** The browser decodes images off the main thread, so several pages are in progress at once. */
const CONCURRENT_PAGE_COUNT = 3;

const CANVAS_BLOCKED_MESSAGE =
  "This browser blocks access to canvas data, which the PDF's images need. Allow it for this site, or use another browser.";

/** `web/build.mts` bundles the worker, and `web/rewrite-page.ts` gives its URL a content hash. */
function getWorkerUrl(): string {
  const meta = document.querySelector<HTMLMetaElement>("meta[name=pdf-worker]");
  if (!meta) throw new Error("index.html has no meta element named pdf-worker");
  return meta.content;
}

async function fetchFont(assetModule: number): Promise<ArrayBuffer> {
  return (await fetch(Asset.fromModule(assetModule).uri)).arrayBuffer();
}

async function encodeShape(shape: Shape, { account }: ExportJob): Promise<EncodedShape> {
  if (shape.type !== "image") return shape;
  const tileUri = await account.imageCache.loadUri(shape.imageKey, shape.tileName);
  return { ...shape, jpeg: await encodeJpeg(shape, tileUri) };
}

async function writePages(createWriter: Remote<CreatePdfWriter>, job: ExportJob): Promise<Blob> {
  const { view, signal, onProgress } = job;
  const pageCount = view.screens.length;
  const [regular, bold] = await Promise.all([
    fetchFont(Inter_400Regular),
    fetchFont(Inter_600SemiBold),
  ]);
  const options = { title: view.project.name, pageCount, fonts: { regular, bold } };
  const writer = await createWriter(options, proxy(rasterizeText));

  const remainingPages = buildPages(view);
  let startedCount = 0;
  let finishedCount = 0;
  async function paintRemainingPages(): Promise<void> {
    for (const shapes of remainingPages) {
      signal.throwIfAborted();
      const pageIndex = startedCount++;
      const encodedShapes: EncodedShape[] = [];
      for (const shape of shapes) encodedShapes.push(await encodeShape(shape, job));
      await writer.paintPage(pageIndex, encodedShapes);
      onProgress(++finishedCount / pageCount);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, paintRemainingPages));
  return writer.saveFile();
}

/** Encodes the images here, and runs pdf-lib in a worker so that the page stays responsive. */
export async function writePdf(job: ExportJob): Promise<Blob> {
  if (!canReadCanvas()) throw new ApiError("unavailable", CANVAS_BLOCKED_MESSAGE);
  const worker = new Worker(getWorkerUrl());
  // Comlink never settles a call to a worker whose script failed to load.
  const loadFailure = new Promise<never>((_resolve, reject) =>
    worker.addEventListener("error", (cause) => reject(new UnreachableError({ cause }))),
  );
  try {
    return await Promise.race([writePages(wrap<CreatePdfWriter>(worker), job), loadFailure]);
  } finally {
    worker.terminate();
  }
}
