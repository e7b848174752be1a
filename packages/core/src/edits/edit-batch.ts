import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import type { EntityName, Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { findLiveRow, type ContentDocument, type Tables } from "../documents/document";
import { forkMap, type ForkedMap } from "../documents/layered-map";

/** The net effect of a batch of edits on one row. */
export interface RowWrite<E extends EntityName = EntityName> {
  entity: E;
  /** Null when the batch created the row. */
  before: Row<E> | null;
  after: Row<E>;
  /** Every editable field that was assigned, whether or not its value changed. */
  fields: ReadonlySet<string>;
}

type MutableTables<Entities extends EntityName = EntityName> = {
  [E in Entities]?: ForkedMap<Row<E>>;
};

/** A copy-on-write view of a document that journals what one batch of edits writes. */
export class EditBatch {
  readonly scope: Scope;
  readonly tables: Tables;
  readonly initialTables: Tables;
  readonly timestamp: string;
  private readonly editCount: number;
  private readonly copiedTables: MutableTables = {};
  private readonly writes = new Map<string, RowWrite>();
  private readonly explicitFields = new Set<string>();

  constructor(document: ContentDocument, edits: readonly Edit[], timestamp: string) {
    this.scope = document.scope;
    this.tables = { ...document.tables };
    this.initialTables = document.tables;
    this.timestamp = timestamp;
    this.editCount = edits.length;
    for (const edit of edits) {
      if (edit.op !== "update") continue;
      for (const field of Object.keys(edit.payload)) this.explicitFields.add(`${edit.id}.${field}`);
    }
  }

  /** True when an update in this batch assigns `field` itself, so no rule should derive it. */
  isExplicit(id: string, field: string): boolean {
    return this.explicitFields.has(`${id}.${field}`);
  }

  requireRow<E extends EntityName>(entity: E, id: string): Row<E> {
    const row = findLiveRow<Row<E>>(this.tables[entity], id);
    if (!row) throw new ApiError("invalid", `This ${entity} no longer exists`);
    return row;
  }

  insertRow<E extends EntityName>(entity: E, row: Row<E>): void {
    this.putRow(entity, row, []);
  }

  updateRow<E extends EntityName>(entity: E, row: Row<E>, values: Partial<Row<E>>): Row<E> {
    const updatedRow = { ...row, ...values };
    this.putRow(entity, updatedRow, Object.keys(values));
    return updatedRow;
  }

  /** Stores `row` and journals `fields`, which lists editable fields and omits derived ones. */
  putRow<E extends EntityName>(entity: E, row: Row<E>, fields: readonly string[]): void {
    const key = `${entity}.${row.id}`;
    const previousWrite = this.writes.get(key);
    const table = this.getMutableTable(entity);
    this.writes.set(key, {
      entity,
      before: previousWrite ? previousWrite.before : (table.get(row.id) ?? null),
      after: row,
      fields: new Set([...(previousWrite?.fields ?? []), ...fields]),
    });
    table.set(row.id, row);
  }

  listWrites(): RowWrite[] {
    return [...this.writes.values()];
  }

  private getMutableTable<E extends EntityName>(entity: E): ForkedMap<Row<E>> {
    const copiedTables: MutableTables<E> = this.copiedTables;
    const tables: Tables<E> = this.tables;
    const table = copiedTables[entity] ?? forkMap<Row<E>>(tables[entity], this.editCount);
    copiedTables[entity] = table;
    tables[entity] = table;
    return table;
  }
}

export function isWriteOf<E extends EntityName>(
  write: RowWrite,
  entity: E,
): write is RowWrite & RowWrite<E> {
  return write.entity === entity;
}
