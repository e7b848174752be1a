import {
  applyChange,
  createDocument,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import { measureDocument } from "@taptrail/core/documents/document-size";
import { LRUCache } from "lru-cache";
import type { Transaction } from "../database/connection";
import { listChanges } from "./change-log";
import type { DocumentHead } from "./document-head";
import { readRows } from "./row-store";

/** Two documents of the largest size, or hundreds of ordinary ones. */
const MAX_CACHED_BYTES = 208 * 1024 * 1024;
const EMPTY_DOCUMENT_BYTES = 8192;
const MAX_REPLAYED_CHANGES = 50;

/**
 * Keeps recent documents in memory, so that an edit reads one version number and not a project.
 * Every read names the version that PostgreSQL holds, so the cache is never stale across processes.
 */
export interface DocumentCache {
  find(head: DocumentHead): ContentDocument | undefined;
  /** `transaction` must hold the document's lock or be a snapshot. */
  load(transaction: Transaction, head: DocumentHead): Promise<ContentDocument>;
  /** Call only after `document` is committed. */
  store(orgId: string, document: ContentDocument): void;
}

function estimateSize({ tables }: ContentDocument): number {
  // lru-cache rejects a larger entry, and every edit would then read the whole project.
  return Math.min(EMPTY_DOCUMENT_BYTES + measureDocument(tables).totalBytes, MAX_CACHED_BYTES);
}

function getCacheKey({ orgId, scope }: Omit<DocumentHead, "version">): string {
  return `${orgId}/${scope.kind}/${scope.id}`;
}

async function refreshDocument(
  transaction: Transaction,
  head: DocumentHead,
  cached?: ContentDocument,
): Promise<ContentDocument> {
  const missingCount = cached ? head.version - cached.version : Infinity;
  if (cached && missingCount === 0) return cached;
  if (cached && missingCount <= MAX_REPLAYED_CHANGES) {
    const missingChanges = await listChanges(transaction, head, cached.version + 1);
    if (missingChanges.length === missingCount) return missingChanges.reduce(applyChange, cached);
  }
  return createDocument({
    scope: head.scope,
    version: head.version,
    rows: await readRows(transaction, head.scope),
  });
}

export function createDocumentCache(): DocumentCache {
  const cache = new LRUCache<string, ContentDocument>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: estimateSize,
  });

  function store(orgId: string, document: ContentDocument): void {
    cache.set(getCacheKey({ orgId, scope: document.scope }), document);
  }

  return {
    store,
    find(head) {
      const document = cache.get(getCacheKey(head));
      return document?.version === head.version ? document : undefined;
    },
    async load(transaction, head) {
      const document = await refreshDocument(transaction, head, cache.get(getCacheKey(head)));
      store(head.orgId, document);
      return document;
    },
  };
}
