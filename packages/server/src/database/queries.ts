import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Executor } from "./connection";

/**
 * Calls `prepareQuery` once per executor. Building and planning a query by key takes longer than
 * running it, so this is for the queries that most requests make.
 */
export function memoizeQuery<Query>(
  prepareQuery: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queriesByExecutor = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queriesByExecutor.get(executor) ?? prepareQuery(executor);
    queriesByExecutor.set(executor, query);
    return query;
  };
}

/** One row of JSON arrays reaches Node several times faster than the rows that it aggregates. */
export function aggregateColumn<Value>(column: SQLWrapper): SQL<Value[]> {
  return sql<Value[]>`coalesce(json_agg(${column}), '[]')`;
}
