import {
  ENTITIES,
  ENTITY_NAMES,
  type CreatePayload,
  type EntityName,
  type Patch,
} from "./entities/registry";
import { idSchema, versionSchema } from "./fields";
import type { Permission } from "./roles";
import * as z from "./zod";

export interface CreateEdit<E extends EntityName> {
  op: "create";
  entity: E;
  id: string;
  payload: CreatePayload<E>;
}

export interface UpdateEdit<E extends EntityName> {
  op: "update";
  entity: E;
  id: string;
  payload: Patch<E>;
  /** The row version that the author saw. Without it no conflict is reported. */
  version?: number;
  /** False leaves the other rows of a shared hotspot alone. Undo sets each row itself. */
  propagate?: boolean;
}

interface TombstoneEdit<E extends EntityName> {
  op: "delete" | "restore";
  entity: E;
  id: string;
  /** Refuses to delete a test that has been published. */
  onlyIfDraft?: boolean;
}

export type EntityEdit<E extends EntityName> = CreateEdit<E> | UpdateEdit<E> | TombstoneEdit<E>;

export type Edit<E extends EntityName = EntityName> = { [K in E]: EntityEdit<K> }[E];

function createEditSchema<E extends EntityName>(entity: E) {
  const { create, patch } = ENTITIES[entity].schemas;
  const identity = { entity: z.literal(entity), id: idSchema };
  return z.discriminatedUnion("op", [
    z.object({ ...identity, op: z.literal("create"), payload: create }),
    z.object({
      ...identity,
      op: z.literal("update"),
      payload: patch,
      version: versionSchema.optional(),
      propagate: z.boolean().optional(),
    }),
    z.object({
      ...identity,
      op: z.enum(["delete", "restore"]),
      onlyIfDraft: z.boolean().optional(),
    }),
  ]);
}

function createEditUnionSchema(): z.ZodType<Edit, Edit>;
function createEditUnionSchema(): z.ZodType {
  const [firstEntity, ...otherEntities] = ENTITY_NAMES;
  return z.discriminatedUnion("entity", [
    createEditSchema(firstEntity),
    ...otherEntities.map(createEditSchema),
  ]);
}

export const editSchema = createEditUnionSchema();

/** The distinct permissions that applying `edits` requires. */
export function listWritePermissions(edits: readonly Edit[]): Permission[] {
  return [...new Set(edits.map(({ entity }) => ENTITIES[entity].writePermission))];
}
