import type { CreatePayload, EntityName, Patch, Row } from "@taptrail/protocol/entities/registry";
import type { Draft } from "../draft";

export type RowIdentity = Pick<Row, "id" | "version" | "deletedAt">;

export interface Reference {
  field: string;
  entity: EntityName;
  id: string | null;
}

/** Each rule throws an `invalid` ApiError to refuse an edit. */
export interface EntityRules<E extends EntityName> {
  createRow(draft: Draft, identity: RowIdentity, payload: CreatePayload<E>): void;
  updateRow(draft: Draft, row: Row<E>, patch: Patch<E>): void;
  /** Runs on each written live row after the whole batch, so a batch may pass through invalid states. */
  validateRow?(draft: Draft, row: Row<E>): void;
  /** Optional references, which may point at a tombstone but never outside the document. */
  listReferences?(row: Row<E>): Reference[];
}
