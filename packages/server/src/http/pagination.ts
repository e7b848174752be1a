import type { Page } from "@taptrail/protocol/route";

const PAGE_SIZE = 500;

/** Pages in-memory rows by id, so that concurrent writes neither repeat nor skip a row. */
export function paginateById<Item extends { id: string }>(rows: Item[], cursor = ""): Page<Item> {
  const remainingRows = rows
    .filter((row) => row.id > cursor)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const items = remainingRows.slice(0, PAGE_SIZE);
  return {
    items,
    nextCursor: remainingRows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null,
  };
}
