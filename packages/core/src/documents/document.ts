import type { Change, Rows, Scope } from "@taptrail/protocol/changes";
import { ENTITY_NAMES, type EntityName, type Row } from "@taptrail/protocol/entities/registry";
import { forkMap } from "./layered-map";

export type Table<E extends EntityName> = ReadonlyMap<string, Row<E>>;

/** Rows by entity and id, tombstones included. An unchanged table keeps its identity. */
export type Tables<Entities extends EntityName = EntityName> = { [E in Entities]: Table<E> };

export interface ContentDocument {
  scope: Scope;
  version: number;
  tables: Tables;
}

/** Builds an object with one entry per entity from a function that is generic in the entity. */
function createTables(createTable: <E extends EntityName>(entity: E) => Table<E>): Tables {
  return {
    folder: createTable("folder"),
    project: createTable("project"),
    section: createTable("section"),
    screen: createTable("screen"),
    hotspot: createTable("hotspot"),
    test: createTable("test"),
    endpoint: createTable("endpoint"),
    pin: createTable("pin"),
    environment: createTable("environment"),
  };
}

export function createEmptyDocument(scope: Scope): ContentDocument {
  return { scope, version: 0, tables: createTables(() => new Map()) };
}

/** Collects the non-empty results of `listRows` for every entity. */
export function collectRows(listRows: <E extends EntityName>(entity: E) => Row<E>[]): Rows {
  const entries = ENTITY_NAMES.map((entity) => [entity, listRows(entity)] as const);
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}

/** Writes `rows` over `tables`. A row never replaces one with a higher version. */
export function mergeRows(tables: Tables, rows: Rows): Tables {
  return createTables(<E extends EntityName>(entity: E): Table<E> => {
    const incomingRows: Row<E>[] | undefined = rows[entity];
    if (!incomingRows) return tables[entity];
    const table = forkMap<Row<E>>(tables[entity], incomingRows.length);
    for (const row of incomingRows) {
      if (row.version >= (table.get(row.id)?.version ?? 0)) table.set(row.id, row);
    }
    return table;
  });
}

export function applyChange(document: ContentDocument, change: Change): ContentDocument {
  return { ...document, version: change.version, tables: mergeRows(document.tables, change.rows) };
}

export function createDocument(snapshot: Change): ContentDocument {
  return applyChange(createEmptyDocument(snapshot.scope), snapshot);
}

export function createSnapshot({ scope, version, tables }: ContentDocument): Change {
  return { scope, version, rows: collectRows((entity) => [...tables[entity].values()]) };
}

export function findLiveRow<R extends Row>(
  table: ReadonlyMap<string, R>,
  id: string | null,
): R | undefined {
  const row = id === null ? undefined : table.get(id);
  return row?.deletedAt === null ? row : undefined;
}

export function listLiveRows<R extends Row>(table: ReadonlyMap<string, R>): R[] {
  return [...table.values()].filter((row) => row.deletedAt === null);
}

export function sortByOrder<R extends { order: number }>(rows: Iterable<R>): R[] {
  return [...rows].sort((first, second) => first.order - second.order);
}
