import { parseJson } from "@taptrail/protocol/parse-json";
import * as z from "@taptrail/protocol/zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore, StorageWrite } from "../storage/key-value-store";

export const DRAFT_KEY_PREFIX = "draft/";

const draftFieldSchema = z.object({
  name: z.string(),
  valueJson: z.string(),
  /** The saved value and the document version that editing began from. */
  baseJson: z.string(),
  baseVersion: z.int(),
});

/** Changing the stored form needs a new `format` and a migration from this one. */
const storedDraftSchema = z.object({
  format: z.literal(1),
  /** The id of the document that the draft edits. */
  scopeId: z.string().optional(),
  fields: z.array(draftFieldSchema),
});

export type DraftField = z.infer<typeof draftFieldSchema>;

export type DraftStatus = "saved" | "saving" | "refused";

/** Typed values that are not in the edit queue yet. They survive a reload. */
export interface DraftStore {
  /** The status of each open draft that saves by itself, by key. */
  statuses: StoreApi<Record<string, DraftStatus>>;
  readFields(key: string): DraftField[];
  writeFields(key: string, fields: DraftField[], scopeId?: string): void;
  /** Deletes the drafts of those documents, or only the ones whose key starts with `keyPrefix`. */
  deleteScopes(scopeIds: ReadonlySet<string>, keyPrefix?: string): void;
}

export async function openDraftStore(storage: KeyValueStore): Promise<DraftStore> {
  const entries = await storage.list(DRAFT_KEY_PREFIX);
  const textsByKey = new Map(entries.map(({ key, value }) => [key, value]));

  function writeText(key: string, value: string | null): void {
    if (value === null && !textsByKey.has(key)) return;
    if (value === null) textsByKey.delete(key);
    else textsByKey.set(key, value);
    const write: StorageWrite =
      value === null ? { type: "delete", key } : { type: "put", key, value };
    // The fields stay in memory, and the edit queue reports failing storage once they are saved.
    storage.write([write]).catch(() => {});
  }

  return {
    statuses: createStore(() => ({})),
    readFields: (key) =>
      parseJson(storedDraftSchema, textsByKey.get(DRAFT_KEY_PREFIX + key) ?? "")?.fields ?? [],
    writeFields(key, fields, scopeId) {
      const draft = storedDraftSchema.parse({ format: 1, scopeId, fields });
      writeText(DRAFT_KEY_PREFIX + key, fields.length > 0 ? JSON.stringify(draft) : null);
    },
    deleteScopes(scopeIds, keyPrefix = "") {
      for (const [key, text] of textsByKey) {
        if (!key.startsWith(DRAFT_KEY_PREFIX + keyPrefix)) continue;
        if (scopeIds.has(parseJson(storedDraftSchema, text)?.scopeId ?? "")) writeText(key, null);
      }
    },
  };
}
