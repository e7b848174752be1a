import { isWriteOf, type RowWrite } from "@taptrail/core/edits/edit-batch";
import type { Rows, Scope } from "@taptrail/protocol/changes";
import {
  ENTITIES,
  ENTITY_NAMES,
  type EntityName,
  type Row,
} from "@taptrail/protocol/entities/registry";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Transaction } from "../database/connection";
import {
  endpoints,
  environments,
  folders,
  hotspots,
  pins,
  projects,
  screens,
  sections,
  tests,
} from "./tables";

export const ENTITY_TABLES = {
  folder: folders,
  project: projects,
  section: sections,
  screen: screens,
  hotspot: hotspots,
  test: tests,
  endpoint: endpoints,
  pin: pins,
  environment: environments,
} satisfies { [E in EntityName]: { $inferSelect: Row<E> } };

/** The column that holds the id of the document to which a row of `entity` belongs. */
export function getScopeColumn(entity: EntityName): AnyPgColumn<{ data: string; notNull: true }> {
  if (entity === "project") return projects.id;
  const table = ENTITY_TABLES[entity];
  return "projectId" in table ? table.projectId : table.orgId;
}

export async function readRows(transaction: Transaction, { kind, id }: Scope): Promise<Rows> {
  const entries = [];
  for (const entity of ENTITY_NAMES.filter((name) => ENTITIES[name].scopeKind === kind)) {
    const isInScope = eq(getScopeColumn(entity), id);
    entries.push([entity, await transaction.select().from(ENTITY_TABLES[entity]).where(isInScope)]);
  }
  return Object.fromEntries(entries);
}

/** Passes `rows` as one JSON parameter, since a statement takes at most 65,535 parameters. */
async function insertRows(
  transaction: Transaction,
  table: PgTable,
  rows: Row[],
  onConflict: "fail" | "update",
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const recordType = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);
  await transaction.execute(sql`
    insert into ${table} (${sql.raw(columnNames.join())})
    select * from json_to_recordset(${JSON.stringify(rows)}) as record(${sql.raw(recordType.join())})
    ${sql.raw(onConflict === "update" ? `on conflict (id) do update set ${assignments.join()}` : "")}`);
}

/** A created row must fail on a duplicate id, which may belong to another org. */
export async function writeRows(
  transaction: Transaction,
  writes: RowWrite[],
  version: number,
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const createdRows: Row[] = [];
    const updatedRows: Row[] = [];
    for (const { before, after } of writes.filter((write) => isWriteOf(write, entity))) {
      (before ? updatedRows : createdRows).push({ ...after, version });
    }
    await insertRows(transaction, ENTITY_TABLES[entity], createdRows, "fail");
    await insertRows(transaction, ENTITY_TABLES[entity], updatedRows, "update");
  }
}
