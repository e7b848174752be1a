import type { Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { sortByOrder } from "../documents/document";
import type { EditBatch } from "./edit-batch";

export const ORDERED_ENTITIES = ["section", "screen"] as const;

export type OrderedEntity = (typeof ORDERED_ENTITIES)[number];

// Sparse values let a move write one row. Siblings are renumbered only when a gap is exhausted.
const ORDER_GAP = 1024;

function renumberRows<E extends OrderedEntity>(batch: EditBatch, entity: E): void {
  sortByOrder<Row<E>>(batch.tables[entity].values()).forEach((row, index) =>
    batch.putRow(entity, { ...row, order: (index + 1) * ORDER_GAP }, []),
  );
}

export function getNextOrder(batch: EditBatch, entity: OrderedEntity): number {
  let maxOrder = 0;
  for (const row of batch.tables[entity].values()) maxOrder = Math.max(maxOrder, row.order);
  return maxOrder + ORDER_GAP;
}

/** An unused `order` directly after `afterId`, or null when the gap there is exhausted. */
function findFreeOrder(
  batch: EditBatch,
  entity: OrderedEntity,
  afterId: string | null,
): number | null {
  const rows = batch.tables[entity];
  const lowerBound = afterId === null ? 0 : rows.get(afterId)?.order;
  if (lowerBound === undefined)
    throw new ApiError("invalid", `That ${entity} isn't in this project`, { field: "afterId" });
  let upperBound = lowerBound + 2 * ORDER_GAP;
  for (const { order } of rows.values())
    if (order > lowerBound) upperBound = Math.min(upperBound, order);
  return upperBound - lowerBound > 1 ? Math.floor((lowerBound + upperBound) / 2) : null;
}

/** Tombstones keep their position, so a restored row returns to where it was. */
export function moveRow<E extends OrderedEntity>(
  batch: EditBatch,
  entity: E,
  id: string,
  afterId: string | null,
): void {
  if (afterId === id) return;
  const order = findFreeOrder(batch, entity, afterId);
  if (order === null) {
    renumberRows(batch, entity);
    moveRow(batch, entity, id, afterId);
  } else {
    batch.putRow(entity, { ...batch.requireRow(entity, id), order }, ["afterId"]);
  }
}
