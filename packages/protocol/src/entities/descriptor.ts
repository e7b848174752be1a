import type { Permission } from "../roles";
import * as z from "../zod";

/** Parents precede children, so this is also a valid insertion order. */
export const ENTITY_NAMES = [
  "folder",
  "project",
  "section",
  "screen",
  "hotspot",
  "test",
  "endpoint",
  "pin",
  "environment",
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];

/** A field that holds another row's id. That row may be a tombstone, but must be in the document. */
export interface Reference {
  entity: EntityName;
  /** What a purge of the referenced row does: delete this row, set the field to null, or nothing. */
  onPurge: "delete" | "clear" | "keep";
  /** True when the referenced row contains this one, so an undo of its creation leaves it alone. */
  isContainer?: true;
}

export interface EntityDescriptor<Row, Create, Patch, Defaults> {
  schemas: {
    row: z.ZodType<Row>;
    create: z.ZodType<Create, Create>;
    patch: z.ZodType<Patch, Patch>;
  };
  /**
   * The values of the fields that a create omits. They also complete a row that an earlier release
   * cached or sent, so every added field needs one.
   */
  defaults: Defaults;
  references: { [Field in keyof Row]?: Reference };
  /** Fields that merge, conflict and undo as one value. Any other field is a group of its own. */
  mergeGroups: Record<string, readonly (keyof Row & string)[]>;
  /** The kind of document that holds the rows. */
  scopeKind: "org" | "project";
  writePermission: Permission;
  /** How long a tombstone is stored. */
  retention: "restore-window" | "permanent";
  /** Live rows per document. */
  maxRowCount: number;
}

export function defineEntity<Row, Create, Patch, DefaultField extends keyof Row = never>(
  descriptor: EntityDescriptor<Row, Create, Patch, Pick<NoInfer<Row>, DefaultField>>,
): EntityDescriptor<Row, Create, Patch, Pick<Row, DefaultField>> {
  const { schemas, defaults } = descriptor;
  const addDefaults = (row: unknown): unknown =>
    typeof row === "object" ? { ...defaults, ...row } : row;
  return { ...descriptor, schemas: { ...schemas, row: z.preprocess(addDefaults, schemas.row) } };
}
