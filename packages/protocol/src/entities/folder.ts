import { idSchema, nameSchema } from "../fields";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { rowSchema } from "./row";

const editableFields = { name: nameSchema, parentId: idSchema.nullable() };

export const folderSchema = rowSchema.extend({ ...editableFields, orgId: idSchema });
const folderPatchSchema = z.object(editableFields).partial();
const folderCreateSchema = folderPatchSchema.extend({ orgId: idSchema, name: nameSchema });

export type Folder = z.infer<typeof folderSchema>;

export const folderEntity = defineEntity({
  schemas: { row: folderSchema, create: folderCreateSchema, patch: folderPatchSchema },
  defaults: { parentId: null },
  references: { parentId: { entity: "folder", onPurge: "keep" } },
  mergeGroups: {},
  scopeKind: "org",
  writePermission: "content.write",
  // A deleted folder's former contents are found through its tombstone.
  retention: "permanent",
  maxRowCount: 1000,
});
