import {
  applyChange,
  createEmptyDocument,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import type { EntityName } from "@taptrail/protocol/entities/registry";
import { and, eq, gt } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { createSingleFlight } from "../concurrency/single-flight";
import { isLogComplete } from "../content/change-log";
import { findDocumentHead, type DocumentHead } from "../content/document-head";
import { ENTITY_TABLES, getScopeColumn } from "../content/row-store";
import { runTransaction, type Database, type Transaction } from "../database/connection";

/** The entities that `createPrototype` reads. No other row is loaded for a visitor. */
const PLAY_ENTITIES: EntityName[] = ["project", "section", "screen", "hotspot"];
const MAX_CACHED_ROWS = 150_000;

/** Reads a project's play rows at `head` or a later version. Null for a purged project. */
export type PlayDocumentReader = (head: DocumentHead) => Promise<ContentDocument | null>;

function countRows({ tables }: ContentDocument): number {
  return PLAY_ENTITIES.reduce((rowCount, entity) => rowCount + tables[entity].size, 0);
}

async function applyNewerRows(
  transaction: Transaction,
  document: ContentDocument,
  { scope, version }: DocumentHead,
): Promise<ContentDocument> {
  const entries = [];
  for (const entity of PLAY_ENTITIES) {
    const table = ENTITY_TABLES[entity];
    const isNewer = and(eq(getScopeColumn(entity), scope.id), gt(table.version, document.version));
    entries.push([entity, await transaction.select().from(table).where(isNewer)]);
  }
  return applyChange(document, { scope, version, rows: Object.fromEntries(entries) });
}

export function createPlayDocumentReader(database: Database): PlayDocumentReader {
  const cache = new LRUCache<string, ContentDocument>({
    maxSize: MAX_CACHED_ROWS,
    sizeCalculation: countRows,
  });
  const shareLoad = createSingleFlight<ContentDocument | null>();
  const getCacheKey = ({ orgId, scope }: DocumentHead): string => `${orgId}/${scope.id}`;

  async function refreshDocument(
    transaction: Transaction,
    { orgId, scope }: DocumentHead,
  ): Promise<ContentDocument | null> {
    const head = await findDocumentHead(transaction, scope);
    if (head?.orgId !== orgId) return null;
    const cached = cache.get(getCacheKey(head));
    // A purge removes rows, which no row version reveals. It leaves a gap in the change log.
    const isReusable = cached && (await isLogComplete(transaction, head, cached.version + 1));
    const base = isReusable ? cached : createEmptyDocument(scope);
    const document = await applyNewerRows(transaction, base, head);
    cache.set(getCacheKey(head), document);
    return document;
  }

  return async (head) => {
    const cached = cache.get(getCacheKey(head));
    if (cached?.version === head.version) return cached;
    return shareLoad(`${getCacheKey(head)}/${head.version}`, () =>
      runTransaction(database, (transaction) => refreshDocument(transaction, head), "snapshot"),
    );
  };
}
