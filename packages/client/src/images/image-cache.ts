import type { Size } from "@taptrail/core/geometry/rect";
import { listRenditionNames, type RenditionName } from "@taptrail/core/images/renditions";
import pLimit from "p-limit";
import type { FileContent, FileStore } from "../storage/file-store";
import type { KeyValueStore } from "../storage/key-value-store";
import type { SyncClient } from "../sync-client";
import type { DownloadedRendition, DownloadRendition } from "./download-rendition";

const CACHE_DIRECTORY = "cache";
const OWNER_KEY_PREFIX = "cached-image/";
const MAX_DOWNLOAD_COUNT = 4;
/** Less than MAX_DOWNLOAD_COUNT, so that a visible image never queues behind a whole project. */
const MAX_PREFETCH_COUNT = 2;

type CacheableImage = Size & { imageKey: string };

interface Download {
  content: Promise<FileContent>;
  /** Settles after the write to disk. Rejects only when the download failed. */
  completion: Promise<void>;
}

function getRenditionPath(imageKey: string, name: RenditionName): string {
  return `${CACHE_DIRECTORY}/${imageKey}/${name}.webp`;
}

function createDataUri({ bytes, mediaType }: FileContent): string {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  return `data:${mediaType};base64,${btoa(binaryText)}`;
}

/** Renditions on disk. A key is written once, so an entry never goes stale. */
export class ImageCache {
  private readonly storage: KeyValueStore;
  private readonly files: FileStore;
  private readonly downloadRendition: DownloadRendition;
  private readonly limitDownloads = pLimit(MAX_DOWNLOAD_COUNT);
  private readonly downloadsByPath = new Map<string, Download>();
  private readonly requestedLoads = new Set<Promise<string>>();
  private readonly urisByPath = new Map<string, string>();
  private readonly prefetchedKeys = new Set<string>();
  private readonly closeController = new AbortController();

  constructor(
    client: Pick<SyncClient, "storage" | "orgRemoved">,
    files: FileStore,
    downloadRendition: DownloadRendition,
  ) {
    this.storage = client.storage;
    this.files = files;
    this.downloadRendition = downloadRendition;
    client.orgRemoved.subscribe((orgId) => void this.evictOrg(orgId));
  }

  /** The URI of a rendition that was loaded earlier in this session. */
  getLoadedUri(imageKey: string, name: RenditionName): string | null {
    return this.urisByPath.get(getRenditionPath(imageKey, name)) ?? null;
  }

  /** Looks on disk only. */
  async findUri(imageKey: string, name: RenditionName): Promise<string | null> {
    const path = getRenditionPath(imageKey, name);
    const uri = this.urisByPath.get(path) ?? (await this.files.findUri(path));
    if (uri) this.urisByPath.set(path, uri);
    return uri;
  }

  loadUri(imageKey: string, name: RenditionName): Promise<string> {
    const load = this.findOrDownloadUri(imageKey, name);
    this.requestedLoads.add(load);
    return load.finally(() => this.requestedLoads.delete(load));
  }

  /** Resolves when no call of `loadUri` is pending. Background downloads wait for it. */
  async waitForRequestedImages(): Promise<void> {
    while (this.requestedLoads.size > 0) await Promise.allSettled(this.requestedLoads);
  }

  /** Downloads the missing renditions of `images`, in order. Stops at the first failure. */
  async prefetchImages(images: readonly CacheableImage[], signal?: AbortSignal): Promise<void> {
    const limitPrefetches = pLimit(MAX_PREFETCH_COUNT);
    const prefetchImage = async (image: CacheableImage): Promise<void> => {
      for (const name of listRenditionNames(image)) {
        await this.waitForRequestedImages();
        if (signal?.aborted) return;
        const isCached = await this.files.hasFile(getRenditionPath(image.imageKey, name));
        if (!isCached) await this.startDownload(image.imageKey, name).completion;
      }
      this.prefetchedKeys.add(image.imageKey);
    };
    const remainingImages = images.filter(({ imageKey }) => !this.prefetchedKeys.has(imageKey));
    try {
      await Promise.all(remainingImages.map((image) => limitPrefetches(prefetchImage, image)));
    } finally {
      limitPrefetches.clearQueue();
    }
  }

  async measureBytes(): Promise<number> {
    const entries = await this.files.listFiles(CACHE_DIRECTORY);
    return entries.reduce((byteCount, entry) => byteCount + entry.size, 0);
  }

  /** Unsent uploads are in another directory, so they are untouched. */
  async clear(): Promise<void> {
    await this.storage.write([{ type: "delete-prefix", prefix: OWNER_KEY_PREFIX }]);
    await this.files.deletePath(CACHE_DIRECTORY);
    this.resetIndex();
  }

  close(): void {
    this.closeController.abort();
  }

  private resetIndex(): void {
    this.urisByPath.clear();
    this.prefetchedKeys.clear();
  }

  private async evictOrg(orgId: string): Promise<void> {
    await Promise.allSettled(
      Array.from(this.downloadsByPath.values(), ({ completion }) => completion),
    );
    const prefix = `${OWNER_KEY_PREFIX}${orgId}/`;
    for (const { value: imageKey } of await this.storage.list(prefix))
      await this.files.deletePath(`${CACHE_DIRECTORY}/${imageKey}`);
    await this.storage.write([{ type: "delete-prefix", prefix }]);
    this.resetIndex();
  }

  private async findOrDownloadUri(imageKey: string, name: RenditionName): Promise<string> {
    const cachedUri = await this.findUri(imageKey, name);
    if (cachedUri) return cachedUri;
    const download = this.startDownload(imageKey, name);
    const content = await download.content;
    const path = getRenditionPath(imageKey, name);
    const memoryUri = this.files.createMemoryUri?.(path, content);
    if (memoryUri) {
      this.urisByPath.set(path, memoryUri);
      return memoryUri;
    }
    await download.completion;
    // On a full disk nothing was cached, and the image is shown from memory.
    return (await this.findUri(imageKey, name)) ?? createDataUri(content);
  }

  private startDownload(imageKey: string, name: RenditionName): Download {
    const path = getRenditionPath(imageKey, name);
    const runningDownload = this.downloadsByPath.get(path);
    if (runningDownload) return runningDownload;
    const { signal } = this.closeController;
    const content = this.limitDownloads(() => this.downloadRendition(imageKey, name, signal));
    const completion = content
      .then(async (rendition) => {
        if (!signal.aborted) await this.storeRendition(imageKey, path, rendition).catch(() => {});
      })
      .finally(() => this.downloadsByPath.delete(path));
    // A caller that awaits only `content` gets the same error there.
    completion.catch(() => {});
    this.downloadsByPath.set(path, { content, completion });
    return { content, completion };
  }

  private async storeRendition(
    imageKey: string,
    path: string,
    rendition: DownloadedRendition,
  ): Promise<void> {
    const key = `${OWNER_KEY_PREFIX}${rendition.orgId}/${imageKey}`;
    await this.storage.write([{ type: "put", key, value: imageKey }]);
    await this.files.writeFile(path, rendition);
  }
}
