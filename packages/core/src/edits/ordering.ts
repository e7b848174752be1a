import type { Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { sortByOrder } from "../documents/document";
import type { Draft } from "./draft";

export type OrderedEntity = "section" | "screen";

// Sparse values let a move write one row. Siblings are renumbered only when a gap is exhausted.
const ORDER_GAP = 1024;

function renumberRows<E extends OrderedEntity>(draft: Draft, entity: E, rows: Row<E>[]): void {
  rows.forEach((row, index) =>
    draft.putRow(entity, { ...row, order: (index + 1) * ORDER_GAP }, []),
  );
}

export function getNextOrder(draft: Draft, entity: OrderedEntity): number {
  let maxOrder = 0;
  for (const row of draft.tables[entity].values()) maxOrder = Math.max(maxOrder, row.order);
  return maxOrder + ORDER_GAP;
}

function findFreeOrder(siblings: { order: number }[], index: number): number | null {
  const lowerBound = siblings[index - 1]?.order ?? 0;
  const upperBound = siblings[index]?.order ?? lowerBound + 2 * ORDER_GAP;
  return upperBound - lowerBound > 1 ? Math.floor((lowerBound + upperBound) / 2) : null;
}

/** Tombstones keep their position, so a restored row returns to where it was. */
export function moveRow<E extends OrderedEntity>(
  draft: Draft,
  entity: E,
  id: string,
  afterId: string | null,
): void {
  if (afterId === id) return;
  const siblings = sortByOrder<Row<E>>(draft.tables[entity].values()).filter(
    (row) => row.id !== id,
  );
  const index = siblings.findIndex((row) => row.id === afterId) + 1;
  if (afterId !== null && index === 0) {
    throw new ApiError("invalid", `That ${entity} isn't in this project`, { field: "afterId" });
  }
  let order = findFreeOrder(siblings, index);
  if (order === null) {
    renumberRows(draft, entity, siblings);
    order = (index + 0.5) * ORDER_GAP;
  }
  draft.putRow(entity, { ...draft.requireRow(entity, id), order }, ["afterId"]);
}
