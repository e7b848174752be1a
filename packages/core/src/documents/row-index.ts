import type { Row } from "@taptrail/protocol/entities/registry";
import { groupBy } from "../collections/group-by";
import { getLayers, LayeredMap } from "./layered-map";

type RowIndex<R> = ReadonlyMap<string, R[]>;

/** Caches the results of `compute` for as long as their argument is referenced. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = results.get(argument) ?? compute(argument);
    results.set(argument, result);
    return result;
  };
}

/**
 * Returns a function that groups a table's live rows by `getKey`, omitting those whose key is null.
 * After an edit it regroups only the keys in the table's overlay. The table must not change later.
 */
export function createRowIndexer<R extends Row>(
  getKey: (row: R) => string | null,
): (table: ReadonlyMap<string, R>) => RowIndex<R> {
  function groupRows(rows: Iterable<R>): Map<string, R[]> {
    const groups = new Map<string, R[]>();
    for (const [key, group] of groupBy(rows, getKey)) if (key !== null) groups.set(key, group);
    return groups;
  }

  const isLive = (row: R): boolean => row.deletedAt === null;
  const indexBase = memoizeByIdentity((base: ReadonlyMap<string, R>) => {
    // Tombstones are indexed too, so that a restored row returns to its position.
    const groups = groupRows(base.values());
    const liveGroups = new Map([...groups].map(([key, rows]) => [key, rows.filter(isLive)]));
    return { groups, liveGroups };
  });

  return memoizeByIdentity((table) => {
    const { base, overlay } = getLayers(table);
    const { groups, liveGroups } = indexBase(base);
    const replacedRows = [...overlay.keys()].flatMap((id) => base.get(id) ?? []);
    const index = new LayeredMap(liveGroups, []);
    for (const [key, writtenRows] of groupRows([...replacedRows, ...overlay.values()])) {
      const candidates = [...(groups.get(key) ?? []), ...writtenRows];
      const rows = new Set(candidates.map((row) => overlay.get(row.id) ?? row));
      index.set(
        key,
        [...rows].filter((row) => isLive(row) && getKey(row) === key),
      );
    }
    return index;
  });
}
