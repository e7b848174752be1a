import type {
  CreatePayload,
  Defaults,
  EntityName,
  Patch,
  Row,
} from "@taptrail/protocol/entities/registry";
import type { EditBatch } from "../edit-batch";

/** The identity of a new row, with its entity's defaults. */
type BaseRow<E extends EntityName> = Pick<Row, "id" | "version" | "deletedAt"> & Defaults<E>;

/** Each rule throws an `invalid` ApiError to refuse an edit. */
export interface EntityRules<E extends EntityName> {
  createRow(batch: EditBatch, baseRow: BaseRow<E>, payload: CreatePayload<E>): void;
  updateRow(batch: EditBatch, row: Row<E>, patch: Patch<E>): void;
  /** Runs on each written live row after the whole batch, so a batch may pass through invalid states. */
  validateRow?(batch: EditBatch, row: Row<E>): void;
}
