import { createHash } from "node:crypto";
import type { Prototype } from "@taptrail/core/play/prototype";
import { LRUCache } from "lru-cache";
import { createSingleFlight } from "../concurrency/single-flight";
import { createSharedBody, measureSharedBody, type SharedBody } from "./shared-body";

const MAX_CACHED_BYTES = 96 * 1024 * 1024;
const MAX_SOURCE_COUNT = 10_000;
const MAX_VERSION = 2 ** 31 - 1;

/** All that visitors' requests need of one prototype. */
export interface PublicPrototype {
  /** Derived from the content hash, so equal content has one version in every process. Never 0. */
  version: number;
  /** The JSON of a `PrototypeVersion`. */
  body: SharedBody;
  prototype: Prototype;
  screenIds: ReadonlySet<string>;
  imageKeys: ReadonlySet<string>;
}

/** A `sourceKey` must name every input of its result, so that no entry is ever stale. */
export interface PublicCache {
  /** Runs `build` once per `sourceKey`. Sources with equal content share one result. */
  readPrototype(sourceKey: string, build: () => Promise<Prototype>): Promise<PublicPrototype>;
  /** Runs `render` once per `sourceKey`, for a page or reply that embeds a whole prototype. */
  readBody(sourceKey: string, render: () => Promise<string>): Promise<SharedBody>;
}

async function encodePrototype(
  prototype: Prototype,
  json: string,
  contentHash: string,
): Promise<PublicPrototype> {
  const version = (Number.parseInt(contentHash.slice(0, 12), 16) % MAX_VERSION) + 1;
  return {
    version,
    body: await createSharedBody(`{"version":${version},"prototype":${json}}`),
    prototype,
    screenIds: new Set(prototype.screens.map((screen) => screen.id)),
    imageKeys: new Set(prototype.screens.map((screen) => screen.imageKey)),
  };
}

export function createPublicCache(): PublicCache {
  const hashesBySource = new LRUCache<string, string>({ max: MAX_SOURCE_COUNT });
  const prototypesByHash = new LRUCache<string, PublicPrototype>({
    maxSize: MAX_CACHED_BYTES,
    // The prototype's objects take about as much memory as its JSON.
    sizeCalculation: ({ body }) => measureSharedBody(body) + body.identity.length,
  });
  const bodiesBySource = new LRUCache<string, SharedBody>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: measureSharedBody,
  });
  const sharePrototypeLoad = createSingleFlight<PublicPrototype>();
  const shareBodyLoad = createSingleFlight<SharedBody>();

  async function storePrototype(sourceKey: string, prototype: Prototype): Promise<PublicPrototype> {
    const json = JSON.stringify(prototype);
    const contentHash = createHash("sha256").update(json).digest("hex");
    const publicPrototype =
      prototypesByHash.get(contentHash) ?? (await encodePrototype(prototype, json, contentHash));
    prototypesByHash.set(contentHash, publicPrototype);
    hashesBySource.set(sourceKey, contentHash);
    return publicPrototype;
  }

  async function storeBody(sourceKey: string, text: string): Promise<SharedBody> {
    const body = await createSharedBody(text);
    bodiesBySource.set(sourceKey, body);
    return body;
  }

  return {
    readPrototype: async (sourceKey, build) =>
      prototypesByHash.get(hashesBySource.get(sourceKey) ?? "") ??
      sharePrototypeLoad(sourceKey, async () => storePrototype(sourceKey, await build())),
    readBody: async (sourceKey, render) =>
      bodiesBySource.get(sourceKey) ??
      shareBodyLoad(sourceKey, async () => storeBody(sourceKey, await render())),
  };
}
